import { profileInput } from '@kettlehour/rules/inputs/profile';
import { useTranslation } from 'react-i18next';
import { Sheet, SubmitButton, TextField } from '../../../components';
import { useEditProfile } from '../../../src/hooks/account';
import { useInputForm } from '../../../src/hooks/forms';
import { useMe } from '../../../src/hooks/me';

const NameSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { name } = useMe().user;
  const edit = useEditProfile();
  const form = useInputForm(profileInput, { name }, (values) => edit.send(values).then(onClose));

  return (
    <Sheet title={t('account.profile.nameTitle')} dirty={form.dirty} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('account.profile.name')}
        hint={t('account.profile.nameHint')}
        icon="account-outline"
        keyboard="name"
        autoComplete="name"
        last
      />
      <SubmitButton form={form} title={t('common.save')} />
    </Sheet>
  );
};

export default NameSheet;
