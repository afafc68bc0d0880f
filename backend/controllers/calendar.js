import { classView } from '@kettlehour/rules/booking/views';
import { streakSummary } from '@kettlehour/rules/streaks';
import { addDays, dateIn, monthOf, monthRange } from '@kettlehour/rules/time';
import { listMyClasses, listMyUpcoming, listTrainingDays } from '../database/queries/calendar.js';
import { listMyClosures } from '../database/queries/closures.js';

const entriesOf = (sessions, now) =>
  sessions.map((session) => Object.assign(classView(session, now), { date: dateIn(session.start, session.timeZone) }));

export const showCalendar = async ({ db, user, query: { month }, now }) => {
  // Each box's month begins at its own midnight, and none is a whole day from UTC's.
  const range = { from: addDays(`${month}-01`, -1), before: addDays(`${month}-01`, 32) };
  const [sessions, closures] = await Promise.all([
    listMyClasses(db, { userId: user.id, ...range, now }),
    listMyClosures(db, user.id, monthRange(month)),
  ]);
  return { items: entriesOf(sessions, now).filter(({ date }) => monthOf(date) === month), closures };
};

export const showUpcoming = async ({ db, user, now }) => ({
  items: entriesOf(await listMyUpcoming(db, user.id, now), now),
});

export const showStreak = async ({ db, user, query, now }) =>
  streakSummary(await listTrainingDays(db, user.id), dateIn(now, query.timeZone));
