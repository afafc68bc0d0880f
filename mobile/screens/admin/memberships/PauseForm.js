import { pauseInput } from '@kettlehour/rules/inputs/memberships';
import { lastDay } from '@kettlehour/rules/memberships';
import { DateField, SubmitButton, Text, TextField } from '../../../components';
import { useInputForm } from '../../../src/hooks/forms';
import { useBoxToday } from '../../../src/hooks/me';
import { usePause } from '../../../src/hooks/memberships';
import { useWords } from '../../../src/i18n/words';
import { useConfirmedPause } from './useConfirmedPause';

export const usePauseForm = (membership, noAccount, onDone) => {
  const [, nearestDay] = [membership.start, useBoxToday(), lastDay(membership)].sort();
  const pause = useConfirmedPause('add', usePause(membership.id), noAccount);
  const blank = { from: nearestDay, to: '', note: '' };
  return useInputForm(pauseInput, blank, async (values) => (await pause(values)) && onDone());
};

const PauseForm = ({ form, membership: { start, end } }) => {
  const t = useWords('memberships');
  return (
    <>
      <Text variant="detail" tone="inkSoft">
        {t(end ? 'pause.hint' : 'pause.hintNoEnd')}
      </Text>
      <DateField form={form} name="from" label={t('pause.from')} min={start} max={end ?? undefined} />
      <DateField form={form} name="to" label={t('pause.to')} min={form.watch('from')} />
      <TextField form={form} name="note" label={t('manage.note')} hint={t('manage.noteHint')} last />
      <SubmitButton form={form} title={t('pause.submit')} />
    </>
  );
};

export default PauseForm;
