import { FLAG_KINDS, flagForm } from '@kettlehour/rules/inputs/moderation';
import { ChoiceField, Sheet, SubmitButton, TextField } from '../../../components';
import { useInputForm } from '../../../src/hooks/forms';
import { useSendFlag } from '../../../src/hooks/moderation';
import { useWords } from '../../../src/i18n/words';
import { firstNameOf } from '../../../src/utils/personText';

const FlagSheet = ({ person, cardId, boxId, onClose }) => {
  const t = useWords('moderation.report');
  const sendFlag = useSendFlag(boxId);
  const shown = { card: cardId, photo: person.photoUrl, name: person.name };
  const kinds = FLAG_KINDS.filter((kind) => shown[kind]);
  const form = useInputForm(flagForm, { kind: kinds.length === 1 ? kinds[0] : '', note: '' }, async (values) => {
    await sendFlag.send({ ...values, userId: person.id, cardId, seen: shown[values.kind] });
    onClose();
  });

  return (
    <Sheet title={t('title', { name: person.name })} dirty={form.dirty} onClose={onClose}>
      <ChoiceField
        form={form}
        name="kind"
        label={t('kind')}
        options={kinds.map((value) => ({ value, title: t(`kinds.${value}`) }))}
      />
      <TextField
        multiline
        form={form}
        name="note"
        label={t('note')}
        hint={t('readers', { name: firstNameOf(person) })}
      />
      <SubmitButton form={form} title={t('send')} />
    </Sheet>
  );
};

export default FlagSheet;
