import { Segments, useAnswerFirst } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const ScopeChoice = ({ scopes, ...choice }) => {
  const t = useWords();
  const options = scopes.map((scope) => ({ value: scope, title: t(`admin.classForm.scopes.${scope}`) }));
  return <Segments label={t('admin.classForm.scope')} options={options} {...useAnswerFirst(choice)} />;
};

export default ScopeChoice;
