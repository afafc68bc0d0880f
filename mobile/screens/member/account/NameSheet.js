import { profileInput } from '@kettlehour/rules/inputs/profile';
import { Sheet, SubmitButton, TextField } from '../../../components';
import { useEditProfile } from '../../../src/hooks/account';
import { useEditForm } from '../../../src/hooks/forms';
import { useReadAgain } from '../../../src/hooks/freshness';
import { useMe, useMeQuery } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';

const NameSheet = ({ onClose }) => {
  const t = useWords();
  const { name } = useMe().user;
  useReadAgain(useMeQuery());
  const edit = useEditProfile();
  const form = useEditForm(profileInput, { name }, { save: (changes) => edit.send(changes), onDone: onClose });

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
