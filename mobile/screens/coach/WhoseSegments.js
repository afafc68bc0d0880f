import { QuickSegments } from '../../components';
import { useWords } from '../../src/i18n/words';

const WhoseSegments = (segments) => {
  const t = useWords();
  const options = ['mine', 'all'].map((value) => ({ value, title: t(`coach.whose.${value}`) }));
  return <QuickSegments label={t('coach.whose.label')} options={options} {...segments} />;
};

export default WhoseSegments;
