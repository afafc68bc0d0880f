import { TextField } from '../../components';
import { useWords } from '../../src/i18n/words';

const EmailField = (field) => {
  const t = useWords();
  return <TextField name="email" label={t('auth.email')} icon="email-outline" keyboard="email" {...field} />;
};

export default EmailField;
