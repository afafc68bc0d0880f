import { coachProfileInput, MAX_BIO } from '@kettlehour/rules/inputs/profile';
import { Loaded, Sheet, SubmitButton, Text, TextField } from '../../../components';
import { useBoxInfo, useEditCoachProfile } from '../../../src/hooks/account';
import { useEditForm } from '../../../src/hooks/forms';
import { useReadAgain } from '../../../src/hooks/freshness';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';

const CoachProfileSheet = ({ onClose }) => {
  const t = useWords();
  const { user, box } = useMe();
  const info = useBoxInfo();
  useReadAgain(info);
  const edit = useEditCoachProfile();
  const { specialty = '', bio = '' } = info.data?.instructors.find(({ id }) => id === user.id) ?? {};
  const form = useEditForm(
    coachProfileInput,
    { specialty, bio },
    { save: (changes) => edit.send(changes), onDone: onClose },
  );

  return (
    <Sheet title={t('account.coach.title')} dirty={form.dirty} onClose={onClose}>
      <Text tone="inkSoft">{t('account.coach.where', { name: box.name })}</Text>
      <Loaded query={info} rows={3}>
        {() => (
          <>
            <TextField
              form={form}
              name="specialty"
              label={t('account.coach.specialty')}
              placeholder={t('account.coach.specialtyPlaceholder')}
              next="bio"
            />
            <TextField
              form={form}
              name="bio"
              label={t('account.coach.bio')}
              hint={t('account.coach.length', { length: form.watch('bio').length, max: MAX_BIO })}
              multiline
            />
            <SubmitButton form={form} title={t('common.save')} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
};

export default CoachProfileSheet;
