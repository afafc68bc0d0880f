import { useTranslation } from 'react-i18next';
import { Field, Segments } from '../../../components';

const ScopeChoice = ({ scopes, hint, ...choice }) => {
  const { t } = useTranslation();
  const options = scopes.map((scope) => ({ value: scope, title: t(`admin.classForm.scopes.${scope}`) }));
  return (
    <Field hint={hint}>
      <Segments label={t('admin.classForm.scope')} options={options} {...choice} />
    </Field>
  );
};

export default ScopeChoice;
