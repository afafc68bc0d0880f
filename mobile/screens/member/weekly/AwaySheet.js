import { hasStarted } from '@kettlehour/rules/classTimes';
import { awayInput } from '@kettlehour/rules/inputs/weekly';
import { bookedWithin } from '@kettlehour/rules/weekly/views';
import { useWatch } from 'react-hook-form';
import { Callout, Sheet, SubmitButton, Text, toast } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useInputForm } from '../../../src/hooks/forms';
import { useAddAway } from '../../../src/hooks/weekly';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import DayRangeFields from '../../common/DayRangeFields';
import { listDays } from './weeklyText';

const AwaySheet = ({ items, onClose }) => {
  const t = useWords('weekly.away');
  const formats = useFormats();
  const now = useNow();
  const { send } = useAddAway(({ cancelled }) => {
    onClose();
    toast.success(t('told', { count: cancelled }));
  });
  const form = useInputForm(awayInput, { from: '', to: '' }, send);
  const range = useWatch({ control: form.control });
  const classes = range.from ? bookedWithin(items, range).filter((session) => !hasStarted(session, now)) : [];

  return (
    <Sheet title={t('title')} dirty={form.dirty} onClose={onClose}>
      <Text tone="inkSoft">{t('about')}</Text>
      <DayRangeFields form={form} />
      {classes.length > 0 && (
        <Callout
          icon="calendar-remove-outline"
          title={t('cancels', { count: classes.length })}
          detail={t('cancelsHint', { days: listDays(classes, formats) })}
        />
      )}
      <SubmitButton form={form} title={t('save')} />
    </Sheet>
  );
};

export default AwaySheet;
