import { EVENTS, SUBJECTS } from '@kettlehour/rules/events';

/** Whatever makes or withdraws a card also moves the month's points. */
export const announceFeed = (tx, boxId) => {
  tx.announce({ box: boxId }, EVENTS.feed, { boxId });
  tx.changed({ box: boxId }, SUBJECTS.month);
};

export const announceBoard = (tx, boxId, sessionId) =>
  tx.announce({ box: boxId, class: sessionId }, EVENTS.leaderboard, { boxId, sessionId });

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
];

export const announcePerson = (tx, boxes) => {
  for (const { id } of boxes) tx.changed({ box: id }, ...SHOWING_PEOPLE);
};
