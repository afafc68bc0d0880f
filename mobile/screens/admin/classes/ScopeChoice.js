import { useTranslation } from 'react-i18next';
import { Segments } from '../../../components';

const ScopeChoice = ({ scopes, ...choice }) => {
  const { t } = useTranslation();
  const options = scopes.map((scope) => ({ value: scope, title: t(`admin.classForm.scopes.${scope}`) }));
  return <Segments label={t('admin.classForm.scope')} options={options} {...choice} />;
};

export default ScopeChoice;
