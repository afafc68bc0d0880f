import { QuickSegments } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const ScopeChoice = ({ scopes, ...choice }) => {
  const t = useWords();
  const options = scopes.map((scope) => ({ value: scope, title: t(`admin.classForm.scopes.${scope}`) }));
  return <QuickSegments label={t('admin.classForm.scope')} options={options} {...choice} />;
};

export default ScopeChoice;
