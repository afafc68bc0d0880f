import { hasEnded } from '../classTimes.js';
import { differs } from '../edits.js';
import { aboutClasses, changedEvents, EVENTS, MOST_CLASSES_NAMED, SHOWING_BALANCES, SUBJECTS } from '../events.js';
import { userIdsOf } from '../lists.js';
import { dateIn } from '../time.js';
import { sessionById } from './lookups.js';
import { countsOf } from './seats.js';

const CLASS_SUBJECTS = [SUBJECTS.class, SUBJECTS.roster, SUBJECTS.admin, SUBJECTS.analytics, SUBJECTS.drafts];
const TIMETABLE_SUBJECTS = [SUBJECTS.schedule, SUBJECTS.leaderboard, ...CLASS_SUBJECTS];

/** The classes that `about` names were made, edited or deleted. */
export const timetableEvents = (boxId, about) => changedEvents({ box: boxId }, TIMETABLE_SUBJECTS, about);

export const changesAttendance = ({ from, to }) => (from === 'checked_in') !== (to === 'checked_in');

const availabilityEvents = ({ now, boxId, timeZone, sessions }) =>
  sessions.map((session) => [
    { box: boxId, class: session.id },
    EVENTS.availability,
    { boxId, sessionId: session.id, date: dateIn(session.start, timeZone), ...countsOf(session, now) },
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

// Whoever asked is told too, since their other phones show the same schedule, calendar and reminders. By the
// classes' `versions`, the phone that asked knows the change for its own.
const personalEvents = ({ now, boxId, timeZone, sessions, bookings, editedBookings }) => {
  const byUser = new Map();
  const add = ({ userId, sessionId, start }, subjects) => {
    if (!userId) return;
    if (!byUser.has(userId)) byUser.set(userId, { subjects: new Set(), classes: [] });
    byUser.get(userId).classes.push({ id: sessionId, start });
    for (const subject of subjects) byUser.get(userId).subjects.add(subject);
  };
  for (const booking of bookings) add(booking, subjectsOfBooking(booking, now));
  for (const booking of editedBookings) add(booking, [SUBJECTS.calendar]);

  const versionOf = new Map(sessions.map(({ id, version }) => [id, version]));
  return [...byUser].flatMap(([user, { subjects, classes }]) => {
    const about = aboutClasses(classes, timeZone);
    const versions = about.sessionIds?.map((id) => versionOf.get(id) ?? null);
    return changedEvents({ user }, [...subjects], { boxId, ...about, versions });
  });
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

/**
 * The classes whose `listings`, the fields that are the same for every viewer, tell the whole of an outcome's edits.
 * They do not for a finished class, which gets its lapsed waitlist back if it is moved ahead.
 */
export const relistedIdsOf = ({ now, editedIds, removedIds, formerSessions }) => {
  const isWhole = removedIds.length === 0 && !formerSessions.some((former) => hasEnded(former, now));
  return isWhole && editedIds.length <= MOST_CLASSES_NAMED ? editedIds : [];
};

const BOARD_FIELDS = ['type', 'start', 'durationMin', 'workoutId', 'workoutIds'];

const altersBoards = ({ state, removedIds, formerSessions }) =>
  removedIds.length > 0 ||
  formerSessions.some((former) =>
    BOARD_FIELDS.some((field) => differs(former[field], sessionById(state, former.id)[field])),
  );

const editEvents = (outcome, listed) => {
  const { boxId, timeZone, sessions, editedIds, formerSessions } = outcome;
  if (formerSessions.length === 0) return [];
  const edited = new Set(editedIds);
  const classes = [...formerSessions, ...sessions.filter(({ id }) => edited.has(id))];
  const about = aboutClasses(classes, timeZone);
  const listings = listed.map((listing) => ({ ...listing, date: dateIn(listing.start, timeZone) }));
  const isListed = listings.length === formerSessions.length;
  return [
    ...changedEvents({ box: boxId }, [SUBJECTS.schedule], { ...about, ...(isListed && { listings }) }),
    ...changedEvents({ box: boxId }, CLASS_SUBJECTS.concat(altersBoards(outcome) ? SUBJECTS.leaderboard : []), about),
  ];
};

/** For an outcome of `decide`, with its box's `staffIds`, and the `listings` of its `relistedIdsOf`. */
export const eventsOf = (outcome, listings = []) => [
  ...availabilityEvents(outcome),
  ...promotionEvents(outcome),
  ...personalEvents(outcome),
  ...staffEvents(outcome),
  ...missedEvents(outcome),
  ...editEvents(outcome, listings),
];
