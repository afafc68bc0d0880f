import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components';

const RxField = ({ form, hint }) => {
  const { t } = useTranslation();
  const options = [
    { value: true, title: t('results.score.rx') },
    { value: false, title: t('results.score.scaled') },
  ];
  return (
    <ChoiceField segmented form={form} name="rx" label={t('results.fields.standard')} hint={hint} options={options} />
  );
};

export default RxField;
