import { changePasswordInput } from '@kettlehour/rules/inputs/accounts';
import { Sheet, SubmitButton, TextField } from '../../../components';
import { useChangePassword } from '../../../src/hooks/account';
import { useInputForm } from '../../../src/hooks/forms';
import { useWords } from '../../../src/i18n/words';
import NewPassword from '../../common/NewPassword';

const PasswordSheet = ({ onClose }) => {
  const t = useWords();
  const change = useChangePassword();
  const form = useInputForm(changePasswordInput, { currentPassword: '', password: '' }, (values) =>
    change.send(values).then(onClose),
  );

  return (
    <Sheet title={t('account.password.title')} dirty={form.dirty} onClose={onClose}>
      <TextField
        form={form}
        name="currentPassword"
        label={t('account.password.current')}
        icon="lock-outline"
        keyboard="password"
        autoComplete="current-password"
        next="password"
      />
      <NewPassword form={form} label={t('auth.newPassword')} />
      <SubmitButton form={form} title={t('common.save')} />
    </Sheet>
  );
};

export default PasswordSheet;
