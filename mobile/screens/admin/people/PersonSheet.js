import { isSameName } from '@kettlehour/rules/addedPeople';
import { personInput } from '@kettlehour/rules/inputs/people';
import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField, Link, Sheet, SubmitButton, Text, TextField } from '../../../components';
import { useSavePerson } from '../../../src/hooks/addedPeople';
import { useEditForm } from '../../../src/hooks/forms';
import { useBoxToday } from '../../../src/hooks/me';
import { usePeople } from '../../../src/hooks/people';
import { useWords } from '../../../src/i18n/words';
import EmailField from '../../common/EmailField';

const valuesOf = ({ name, email, phone, memberSince = null } = {}) => ({
  name: name ?? '',
  email: email ?? '',
  phone: phone ?? '',
  memberSince,
});

const NameField = ({ form, personId, isSaving }) => {
  const t = useWords();
  const people = usePeople().data;
  const typed = useDeferredValue(useWatch({ control: form.control, name: 'name' }));
  const hasNamesake = typed !== '' && people?.some(({ id, name }) => id !== personId && isSameName(name, typed));
  return (
    <TextField
      form={form}
      name="name"
      label={t('people.form.name')}
      hint={hasNamesake && !isSaving ? t('people.form.namesake') : undefined}
      icon="account-outline"
      keyboard="name"
      next="email"
    />
  );
};

/** Adds a member who has no account, or edits what the box knows of `person`. */
const PersonSheet = ({ person, onAdded, onImport, onClose }) => {
  const t = useWords();
  const today = useBoxToday();
  const saving = useSavePerson(person);
  const form = useEditForm(personInput, valuesOf(person), {
    isNew: !person,
    save: (changes) => saving.send(changes).then(onAdded),
    onDone: onClose,
  });

  return (
    <Sheet title={t(person ? 'people.form.edit' : 'people.form.add')} dirty={form.dirty} onClose={onClose}>
      {!person && (
        <Text variant="detail" tone="inkSoft">
          {t('people.form.hint')}
        </Text>
      )}
      {(!person || person.noAccount) && (
        <>
          <NameField form={form} personId={person?.id} isSaving={saving.busy} />
          <EmailField
            form={form}
            label={t('people.form.email')}
            hint={person?.invitedAt && t('people.form.emailInvited')}
            autoComplete="off"
            next="phone"
          />
        </>
      )}
      <TextField form={form} name="phone" label={t('people.form.phone')} icon="phone-outline" keyboard="phone" last />
      <DateField
        optional
        form={form}
        name="memberSince"
        label={t('people.form.since')}
        hint={person?.guest ? t('people.form.sinceGuest') : undefined}
        max={today}
      />
      <SubmitButton form={form} title={t(person ? 'common.save' : 'people.form.addYes')} />
      {onImport && !form.dirty && <Link title={t('people.form.import')} onPress={onImport} />}
    </Sheet>
  );
};

export default PersonSheet;
