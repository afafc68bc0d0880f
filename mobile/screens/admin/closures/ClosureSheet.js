import { closureInput } from '@kettlehour/rules/inputs/closures';
import { Sheet, SubmitButton, TextField } from '../../../components';
import { useCloseDays } from '../../../src/hooks/closures';
import { useInputForm } from '../../../src/hooks/forms';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { writeIfAgreed } from '../../../src/utils/writeIfAgreed';
import DayRangeFields from '../../common/DayRangeFields';
import { confirmClosing } from './confirmClosing';

const ClosureSheet = ({ onClose }) => {
  const t = useWords('closures.form');
  const formats = useFormats();
  const calls = useCloseDays();
  const form = useInputForm(closureInput, { from: '', to: '', reason: '' }, async (closure) => {
    const isDone = await writeIfAgreed(calls, closure, (impact, isAgain) =>
      confirmClosing(closure, impact, isAgain, formats),
    );
    return isDone && onClose();
  });

  return (
    <Sheet title={t('title')} dirty={form.dirty} onClose={onClose}>
      <DayRangeFields form={form} />
      <TextField form={form} name="reason" label={t('reason')} hint={t('reasonHint')} last />
      <SubmitButton form={form} title={t('review')} />
    </Sheet>
  );
};

export default ClosureSheet;
