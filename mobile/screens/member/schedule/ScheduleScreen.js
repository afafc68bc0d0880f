import { addDays, dateIn, mondayOf } from '@kettlehour/rules/time';
import { useState } from 'react';
import { Deferred, Empty, Loaded } from '../../../components';
import { useSchedule } from '../../../src/hooks/classes';
import { useNow } from '../../../src/hooks/clock';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { openScreen } from '../../../src/stores/place';
import { phoneDate, phoneTime } from '../../../src/utils/dateText';
import { bookingLook } from '../../common/classes/bookingLook';
import ClosedDay from '../../common/classes/ClosedDay';
import DayStrip from '../../common/classes/DayStrip';
import ZoneNote from '../../common/classes/ZoneNote';
import Page from '../../common/Page';
import ScheduleBanner from '../banners/ScheduleBanner';
import MembershipNotes from '../memberships/MembershipNotes';
import DayClasses from './DayClasses';
import ScheduleFilters, { passesFilters } from './ScheduleFilters';

const dotsOf = (sessions, timeZone, now) => {
  const dots = {};
  for (const session of sessions) {
    const look = bookingLook(session, now);
    if (look) (dots[dateIn(session.start, timeZone)] ??= []).push(look.tone);
  }
  return dots;
};

const savedWhen = (savedAt, now, formats) =>
  phoneDate(savedAt) === phoneDate(now) ? formats.time(phoneTime(savedAt)) : formats.shortDay(phoneDate(savedAt));

const ScheduleScreen = ({ route: { params } }) => {
  const t = useWords();
  const formats = useFormats();
  const { box } = useMe();
  const now = useNow();
  const today = useBoxToday();
  // A day picked here holds until another screen sends new params.
  const [picked, setPicked] = useState(null);
  const date = (picked && picked.params === params ? picked.date : params?.date) ?? today;
  const setDate = (day) => setPicked({ params, date: day === today ? undefined : day });
  const [filters, setFilters] = useState({});
  const { week, day } = useSchedule(box, date);
  const sessions = week.data ?? [];
  const shown = day.filter((session) => passesFilters(session, filters));

  const wayOn = () => {
    const next = sessions.map(({ start }) => dateIn(start, box.timeZone)).find((other) => other > date);
    if (next) return { title: t('schedule.empty.next', { day: formats.shortDay(next) }), onPress: () => setDate(next) };
    if (box.role === 'admin') {
      return { title: t('schedule.empty.add'), onPress: () => openScreen('AdminHome', undefined, { mode: 'coach' }) };
    }
    return { title: t('schedule.empty.nextWeek'), onPress: () => setDate(addDays(mondayOf(date), 7)) };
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
    return <DayClasses key={date} shown={shown} sameDay={day} box={box} />;
  };

  return (
    <Page
      onRefresh={week.refetch}
      offlineNote={week.data && t('schedule.offline', { when: savedWhen(week.dataUpdatedAt, now, formats) })}
    >
      <ScheduleBanner />
      <DayStrip date={date} onChange={setDate} dots={dotsOf(sessions, box.timeZone, now)} />
      <Deferred>
        <ScheduleFilters sessions={sessions} filters={filters} onChange={setFilters} />
        <ZoneNote date={date} timeZone={box.timeZone} />
        <MembershipNotes date={date} />
        <Loaded query={week}>
          {() => (
            <ClosedDay date={date} isEmpty={day.length === 0} onGoTo={setDate}>
              {renderDay()}
            </ClosedDay>
          )}
        </Loaded>
      </Deferred>
    </Page>
  );
};

export default ScheduleScreen;
