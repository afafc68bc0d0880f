import { phoneInput } from '@kettlehour/rules/inputs/reports';
import { Sheet, SubmitButton, Text, TextField } from '../../../components';
import { useSavePerson } from '../../../src/hooks/addedPeople';
import { useInputForm } from '../../../src/hooks/forms';
import { useWords } from '../../../src/i18n/words';

/** Asks for the number of someone who is to be called. */
const PhoneSheet = ({ member, onSaved, onClose }) => {
  const t = useWords();
  const saving = useSavePerson(member);
  const form = useInputForm(phoneInput, { phone: '' }, async (details) => {
    const { phone } = await saving.send(details);
    onClose();
    onSaved(phone);
  });
  return (
    <Sheet title={t('reports.slipping.addPhone')} dirty={form.dirty} onClose={onClose}>
      <Text variant="detail" tone="inkSoft">
        {t('reports.slipping.noPhone', { name: member.name })}
      </Text>
      <TextField
        form={form}
        name="phone"
        label={t('reports.slipping.phone')}
        icon="phone-outline"
        keyboard="phone"
        last
      />
      <SubmitButton form={form} title={t('reports.slipping.saveAndCall')} />
    </Sheet>
  );
};

export default PhoneSheet;
