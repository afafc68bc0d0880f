import { coachProfileInput, MAX_BIO } from '@kettlehour/rules/inputs/profile';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Sheet, SubmitButton, Text, TextField } from '../../../components';
import { useBoxInfo, useEditCoachProfile } from '../../../src/hooks/account';
import { useInputForm } from '../../../src/hooks/forms';
import { useMe } from '../../../src/hooks/me';

const CoachProfileSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { user, box } = useMe();
  const info = useBoxInfo();
  const edit = useEditCoachProfile();
  const { specialty = '', bio = '' } = info.data?.instructors.find(({ id }) => id === user.id) ?? {};
  const form = useInputForm(coachProfileInput, { specialty, bio }, (values) => edit.send(values).then(onClose));

  const { reset } = form;
  useEffect(() => reset({ specialty, bio }, { keepDirtyValues: true }), [reset, specialty, bio]);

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
