import { closureInput } from '@kettlehour/rules/inputs/closures';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, Sheet, SubmitButton, TextField } from '../../../components';
import { useCloseDays } from '../../../src/hooks/closures';
import { useInputForm } from '../../../src/hooks/forms';
import { useBoxToday } from '../../../src/hooks/me';
import { writeIfAgreed } from '../../../src/utils/writeIfAgreed';
import { confirmClosing } from './confirmClosing';

const ClosureSheet = ({ onClose }) => {
  const { t } = useTranslation(undefined, { keyPrefix: 'closures.form' });
  const today = useBoxToday();
  const calls = useCloseDays();
  const form = useInputForm(closureInput, { from: '', to: '', reason: '' }, async (closure) => {
    const isDone = await writeIfAgreed(calls, closure, (impact, isAgain) => confirmClosing(closure, impact, isAgain));
    return isDone && onClose();
  });

  // One day takes one pick.
  const { getValues, setValue } = form;
  const from = form.watch('from');
  useEffect(() => {
    if (getValues('to') < from) setValue('to', from, { shouldValidate: true });
  }, [from, getValues, setValue]);

  return (
    <Sheet title={t('title')} dirty={form.dirty} onClose={onClose}>
      <DateField form={form} name="from" label={t('from')} placeholder={t('choose')} min={today} />
      <DateField form={form} name="to" label={t('to')} placeholder={t('choose')} min={from || today} />
      <TextField form={form} name="reason" label={t('reason')} hint={t('reasonHint')} last />
      <SubmitButton form={form} title={t('review')} />
    </Sheet>
  );
};

export default ClosureSheet;
