import { useTranslation } from 'react-i18next';
import { TextField } from '../../components';

const EmailField = (field) => {
  const { t } = useTranslation();
  return <TextField name="email" label={t('auth.email')} icon="email-outline" keyboard="email" {...field} />;
};

export default EmailField;
