import { readCoordinates } from '@kettlehour/rules/coordinates';
import { useWatch } from 'react-hook-form';
import { TextField } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { useServices } from '../../../src/services/ServicesContext';
import { themedStyles } from '../../../src/theme';

/** The box's coordinates, over a map on which a wrong pin shows before it is saved. */
const PinField = ({ form }) => {
  const t = useWords();
  const styles = useStyles();
  const { BoxMap } = useServices().views;
  const [name, location] = useWatch({ control: form.control, name: ['name', 'location'] });
  const pin = readCoordinates(location);
  return (
    <>
      <TextField
        form={form}
        name="location"
        label={t('admin.box.pin')}
        placeholder={t('admin.box.pinPlaceholder')}
        hint={t('admin.box.pinHint')}
        icon="crosshairs-gps"
        keyboard="punctuated"
      />
      {BoxMap && pin && <BoxMap {...pin} title={t('boxInfo.map', { name })} style={styles.map} />}
    </>
  );
};

const useStyles = themedStyles(({ radii }) => ({ map: { height: 150, borderRadius: radii.card, overflow: 'hidden' } }));

export default PinField;
