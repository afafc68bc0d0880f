import { useTranslation } from 'react-i18next';
import { TextField } from '../../components';

const NewPassword = (field) => {
  const { t } = useTranslation();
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
