import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components';
import { rxOptions } from '../../../src/utils/scoreText';

const RxField = ({ form, hint }) => {
  const { t } = useTranslation();
  return (
    <ChoiceField
      segmented
      form={form}
      name="rx"
      label={t('results.fields.standard')}
      hint={hint}
      options={rxOptions()}
    />
  );
};

export default RxField;
