import { useTranslation } from 'react-i18next';
import { Segments } from '../../components';

const WhoseSegments = (segments) => {
  const { t } = useTranslation();
  const options = ['mine', 'all'].map((value) => ({ value, title: t(`coach.whose.${value}`) }));
  return <Segments label={t('coach.whose.label')} options={options} {...segments} />;
};

export default WhoseSegments;
