import { addDays, dateIn, mondayOf } from '@kettlehour/rules/time';
import { useState } from 'react';
import { Empty, Loaded } from '../../../components';
import { useSchedule } from '../../../src/hooks/classes';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { openScreen } from '../../../src/stores/place';
import ClosedDay from '../../common/classes/ClosedDay';
import ZoneNote from '../../common/classes/ZoneNote';
import MembershipNotes from '../memberships/MembershipNotes';
import DayClasses from './DayClasses';
import ScheduleFilters, { passesFilters } from './ScheduleFilters';

/** One day's filters, notes and classes. */
const DaySchedule = ({ date, onGoTo }) => {
  'use memo';
  const t = useWords();
  const formats = useFormats();
  const { box } = useMe();
  const [filters, setFilters] = useState({});
  const { week, sessions, day } = useSchedule(box, date);
  const shown = day.filter((session) => passesFilters(session, filters));

  const wayOn = () => {
    const next = sessions.map(({ start }) => dateIn(start, box.timeZone)).find((other) => other > date);
    if (next) return { title: t('schedule.empty.next', { day: formats.shortDay(next) }), onPress: () => onGoTo(next) };
    if (box.role === 'admin') {
      return { title: t('schedule.empty.add'), onPress: () => openScreen('AdminHome', undefined, { mode: 'coach' }) };
    }
    return { title: t('schedule.empty.nextWeek'), onPress: () => onGoTo(addDays(mondayOf(date), 7)) };
  };

  const renderDay = () => {
    if (day.length === 0) {
      return (
        <Empty
          icon="calendar-blank-outline"
          title={t('schedule.empty.title')}
          hint={t('schedule.empty.hint')}
          action={wayOn()}
        />
      );
    }
    if (shown.length === 0) {
      const action = { title: t('schedule.noMatch.clear'), onPress: () => setFilters({}) };
      return (
        <Empty
          icon="filter-outline"
          title={t('schedule.noMatch.title')}
          hint={t('schedule.noMatch.hint', { count: day.length })}
          action={action}
        />
      );
    }
    return <DayClasses date={date} shown={shown} sameDay={day} box={box} />;
  };

  return (
    <>
      <ScheduleFilters sessions={sessions} filters={filters} setFilters={setFilters} />
      <ZoneNote date={date} timeZone={box.timeZone} />
      <MembershipNotes date={date} />
      <Loaded query={week}>
        {() => (
          <ClosedDay date={date} isEmpty={day.length === 0} onGoTo={onGoTo}>
            {renderDay()}
          </ClosedDay>
        )}
      </Loaded>
    </>
  );
};

export default DaySchedule;
