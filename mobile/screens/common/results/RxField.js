import { ChoiceField } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { rxOptions } from '../../../src/utils/scoreText';

const RxField = ({ form, hint }) => {
  const t = useWords();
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
