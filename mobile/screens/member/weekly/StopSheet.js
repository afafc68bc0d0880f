import { hasStarted } from '@kettlehour/rules/classTimes';
import { useEffect, useState } from 'react';
import { ActionButton, Field, Sheet, Text, toast } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useStopWeekly } from '../../../src/hooks/weekly';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import WeekdayChips from './WeekdayChips';
import { groupTime, listDays } from './weeklyText';

/** Stops some days of a `group` of weekly bookings, at first those of `weekdays`. */
const StopSheet = ({ group, weekdays, onClose }) => {
  const t = useWords('weekly.stop');
  const formats = useFormats();
  const now = useNow();
  const [ticked, setTicked] = useState(weekdays);
  const stop = useStopWeekly(() => {
    onClose();
    toast.success(t('told'));
  });

  // They can also be stopped from another phone, or by absences.
  const isGone = group.length === 0;
  useEffect(() => void (isGone && onClose()), [isGone, onClose]);
  if (isGone) return null;

  const days = [...new Set(group.map(({ weekday }) => weekday))];
  const chosen = group.filter(({ weekday }) => ticked.includes(weekday));
  const classes = chosen.flatMap(({ booked }) => booked).filter((session) => !hasStarted(session, now));
  const count = classes.length;
  const outcome = count > 0 ? t('booked', { days: listDays(classes, formats) }) : t('noneBooked');

  const buttonFor = (booked) => ({
    title: t(booked, { count }),
    busy: stop.busy && stop.input.booked === booked,
    disabled: stop.busy || chosen.length === 0,
    onPress: () => stop.run({ ids: chosen.map(({ id }) => id), booked }),
  });

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Text variant="cardTitle">{joinWithDots(group[0].type, groupTime(group, formats))}</Text>
      {days.length > 1 && (
        <Field label={t('days')}>
          <WeekdayChips label={t('days')} weekdays={days} value={ticked} onChange={setTicked} />
        </Field>
      )}
      <Text tone="inkSoft">{chosen.length > 0 ? outcome : t('noDay')}</Text>
      {count > 0 && <ActionButton kind="danger" {...buttonFor('cancel')} />}
      <ActionButton kind={count > 0 ? 'plain' : 'danger'} {...buttonFor('keep')} />
    </Sheet>
  );
};

export default StopSheet;
