import { TextField } from '../../components';
import { useWords } from '../../src/i18n/words';

const NewPassword = (field) => {
  const t = useWords();
  return (
    <TextField
      name="password"
      hint={t('auth.passwordHint')}
      icon="lock-outline"
      keyboard="password"
      autoComplete="new-password"
      last
      {...field}
    />
  );
};

export default NewPassword;
