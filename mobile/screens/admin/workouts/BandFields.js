import { LOAD_UNITS } from '@kettlehour/rules/sets';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, Column, DurationField, Field, FieldPair, TextField } from '../../../components';
import { formBandUnit } from './workoutValues';

const BANDS = ['elite', 'advanced'];
const UNITS = LOAD_UNITS.map((value) => ({ value, title: value }));

/** The two thresholds under the form's `name`. */
const Thresholds = ({ form, name, unit }) => {
  const { t } = useTranslation();
  const fieldOf = (band) => ({ form, name: `${name}.${band}`, label: t(`common.bands.${band}`) });
  if (unit === 'seconds') {
    return (
      <Column gap={12}>
        {BANDS.map((band) => (
          <DurationField tenths key={band} {...fieldOf(band)} />
        ))}
      </Column>
    );
  }
  const keyboard = LOAD_UNITS.includes(unit) ? 'decimal' : 'whole';
  return (
    <FieldPair>
      {BANDS.map((band) => (
        <TextField key={band} {...fieldOf(band)} unit={t(`results.units.${unit}`)} keyboard={keyboard} />
      ))}
    </FieldPair>
  );
};

const BandFields = ({ form }) => {
  const { t } = useTranslation();
  const [scoreType, bandUnit] = useWatch({ control: form.control, name: ['scoreType', 'bandUnit'] });
  const unit = formBandUnit({ scoreType, bandUnit });
  if (!unit) return <Field hint={t('admin.workoutForm.bandsHint.none')} />;
  return (
    <Field hint={t(`admin.workoutForm.bandsHint.${scoreType}`)}>
      <Thresholds form={form} name="bands" unit={unit} />
      {scoreType === 'load' && (
        <ChoiceField form={form} name="bandUnit" label={t('admin.workoutForm.bandUnit')} options={UNITS} />
      )}
    </Field>
  );
};

export default BandFields;
