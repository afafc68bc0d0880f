import { hasEnded } from '../classTimes.js';
import { aboutClasses, changedEvents, EVENTS, SHOWING_BALANCES, SUBJECTS } from '../events.js';
import { userIdsOf } from '../lists.js';
import { dateIn } from '../time.js';
import { availabilityOf } from './seats.js';

const TIMETABLE_SUBJECTS = [
  SUBJECTS.schedule,
  SUBJECTS.class,
  SUBJECTS.roster,
  SUBJECTS.leaderboard,
  SUBJECTS.admin,
  SUBJECTS.analytics,
  SUBJECTS.drafts,
];

/** The classes that `about` names were made, edited or deleted. */
export const timetableEvents = (boxId, about) => changedEvents({ box: boxId }, TIMETABLE_SUBJECTS, about);

export const changesAttendance = ({ from, to }) => (from === 'checked_in') !== (to === 'checked_in');

const availabilityEvents = ({ now, boxId, timeZone, sessions }) =>
  sessions.map((session) => [
    { box: boxId, class: session.id },
    EVENTS.availability,
    {
      boxId,
      sessionId: session.id,
      date: dateIn(session.start, timeZone),
      capacity: session.capacity,
      ...availabilityOf(session, now),
      attendedCount: session.tally.checked_in,
      version: session.version,
    },
  ]);

const promotionEvents = ({ boxId, timeZone, notices }) =>
  notices
    .filter(({ kind }) => kind === 'waitlist_promoted')
    .map(({ userIds, data: { sessionId, start, bookingId } }) => [
      { user: userIds },
      EVENTS.promoted,
      { boxId, sessionId, date: dateIn(start, timeZone), bookingId },
    ]);

const subjectsOfBooking = (booking, now) => {
  const isAttendance = changesAttendance({ from: booking.from, to: booking.status });
  return [
    SUBJECTS.schedule,
    SUBJECTS.calendar,
    SUBJECTS.memberships,
    ...(isAttendance ? [SUBJECTS.streak] : []),
    ...(isAttendance && hasEnded(booking, now) ? [SUBJECTS.reviews] : []),
  ];
};

// Whoever asked is told too, since their other phones show the same schedule, calendar and reminders.
const personalEvents = ({ now, boxId, timeZone, bookings, editedBookings }) => {
  const byUser = new Map();
  const add = ({ userId, sessionId, start }, subjects) => {
    if (!userId) return;
    if (!byUser.has(userId)) byUser.set(userId, { subjects: new Set(), classes: [] });
    byUser.get(userId).classes.push({ id: sessionId, start });
    for (const subject of subjects) byUser.get(userId).subjects.add(subject);
  };
  for (const booking of bookings) add(booking, subjectsOfBooking(booking, now));
  for (const booking of editedBookings) add(booking, [SUBJECTS.calendar]);

  return [...byUser].flatMap(([user, { subjects, classes }]) =>
    changedEvents({ user }, [...subjects], { boxId, ...aboutClasses(classes, timeZone) }),
  );
};

const isMarked = (status) => status === 'checked_in' || status === 'absent';

const staffEvents = ({ boxId, staffIds, bookings, memberships }) => {
  if (bookings.length === 0) return [];
  const changesMarks = bookings.some(({ from, status }) => isMarked(from) || isMarked(status));
  const subjects = new Set([
    SUBJECTS.memberships,
    ...(changesMarks ? [SUBJECTS.roster, SUBJECTS.analytics, SUBJECTS.admin] : []),
    ...(memberships.length > 0 ? SHOWING_BALANCES : []),
  ]);
  const userIds = userIdsOf(bookings);
  return changedEvents({ user: staffIds }, [...subjects], { boxId, userIds });
};

const missedEvents = ({ boxId, timeZone, staffIds, missedBookings }) => {
  if (missedBookings.length === 0) return [];
  const classes = missedBookings.map(({ sessionId: id, start }) => ({ id, start }));
  return changedEvents({ user: staffIds }, [SUBJECTS.roster], { boxId, ...aboutClasses(classes, timeZone) });
};

const editEvents = ({ boxId, timeZone, sessions, editedIds, formerSessions }) => {
  if (formerSessions.length === 0) return [];
  const edited = new Set(editedIds);
  const classes = [...formerSessions, ...sessions.filter(({ id }) => edited.has(id))];
  return timetableEvents(boxId, aboutClasses(classes, timeZone));
};

/** For an outcome of `decide`, with its box's `staffIds`. */
export const eventsOf = (outcome) => [
  ...availabilityEvents(outcome),
  ...promotionEvents(outcome),
  ...personalEvents(outcome),
  ...staffEvents(outcome),
  ...missedEvents(outcome),
  ...editEvents(outcome),
];
