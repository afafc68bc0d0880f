import { timetableEvents } from '@kettlehour/rules/booking/events';
import { aboutClasses, changedEvents, EVENTS, SHOWING_BALANCES, SUBJECTS } from '@kettlehour/rules/events';
import { dateIn } from '@kettlehour/rules/time';
import { listBookedUserIds } from '../database/queries/bookings.js';
import { listStaffIds } from '../database/queries/boxPeople.js';
import { listClassTimes } from '../database/queries/feedCards.js';
import { listClassesWithWorkout } from '../database/queries/schedule.js';

export const announceAll = (tx, events) => {
  for (const event of events) tx.announce(...event);
};

/** Tells a box's staff, and nobody else, whose `subjects` changed. */
export const announceToStaff = async (tx, { boxId, userIds }, ...subjects) =>
  announceAll(tx, changedEvents({ user: await listStaffIds(tx, boxId) }, subjects, { boxId, userIds }));

export const announceNewClasses = async (tx, boxId, sessionIds) => {
  const classes = await listClassTimes(tx, sessionIds);
  if (classes.length > 0) announceAll(tx, timetableEvents(boxId, aboutClasses(classes, classes[0].timeZone)));
};

export const announceWorkoutEdit = async (tx, box, workoutId) => {
  tx.changed({ box: box.id }, SUBJECTS.workouts);
  const classes = await listClassesWithWorkout(tx, workoutId);
  if (classes.length === 0) return;
  const about = { boxId: box.id, ...aboutClasses(classes, box.timeZone) };
  const sessionIds = classes.map(({ id }) => id);
  announceAll(tx, timetableEvents(box.id, about));
  announceAll(tx, changedEvents({ user: await listBookedUserIds(tx, sessionIds) }, [SUBJECTS.calendar], about));
  tx.changed({ box: box.id }, SUBJECTS.feed);
};

/** Whatever makes or withdraws a card also moves the month's points. */
export const announceFeed = (tx, boxId) => {
  tx.announce({ box: boxId }, EVENTS.feed, { boxId });
  tx.changed({ box: boxId }, SUBJECTS.month);
};

/** Takes `listResultsByClass`. A private result shows only to its athlete, and in the staff's rosters and analytics. */
export const announceResults = async (tx, boxId, scored) => {
  const byClass = new Map(scored.map((each) => [each.sessionId, each]));
  const [staffIds, classes] = await Promise.all([listStaffIds(tx, boxId), listClassTimes(tx, [...byClass.keys()])]);
  for (const { id: sessionId, start, timeZone } of classes) {
    const { isPublic, userIds } = byClass.get(sessionId);
    const audience = isPublic ? { box: boxId, class: sessionId } : { user: [...userIds, ...staffIds] };
    tx.announce(audience, EVENTS.leaderboard, { boxId, sessionId, date: dateIn(start, timeZone) });
    announceAll(tx, changedEvents({ user: staffIds }, [SUBJECTS.analytics], { boxId, userIds }));
  }
};

export const announceWithdrawal = (tx, boxId) => tx.announce({ box: boxId }, EVENTS.withdrawn, { boxId });

// The reads in which one person shows to others.
const SHOWING_PEOPLE = [
  SUBJECTS.schedule,
  SUBJECTS.class,
  SUBJECTS.people,
  SUBJECTS.boxInfo,
  SUBJECTS.roster,
  SUBJECTS.leaderboard,
  SUBJECTS.feed,
  SUBJECTS.month,
  SUBJECTS.analytics,
  SUBJECTS.notes,
  SUBJECTS.drafts,
];

export const announcePerson = async (tx, { boxId, userId }) => {
  tx.changed({ box: boxId }, ...SHOWING_PEOPLE);
  await announceToStaff(tx, { boxId, userIds: [userId] }, ...SHOWING_BALANCES);
};
