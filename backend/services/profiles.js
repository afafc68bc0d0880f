import { SUBJECTS } from '@kettlehour/rules/events';
import { isStaff } from '@kettlehour/rules/roles';
import { listMyBoxes } from '../database/queries/boxes.js';
import { findUser } from '../database/queries/users.js';
import { announcePerson } from './events.js';

/** Gives the user after a change, and tells their other devices. With `isPublic`, their boxes too. */
export const publishProfile = async (tx, userId, { isPublic }) => {
  tx.changed({ user: userId }, SUBJECTS.me);
  for (const { id: boxId, role } of isPublic ? await listMyBoxes(tx, userId) : []) {
    await announcePerson(tx, { boxId, userId });
    // Calendars and the question after a class name its coach.
    if (isStaff(role)) tx.changed({ box: boxId }, SUBJECTS.calendar, SUBJECTS.reviews);
  }
  return findUser(tx, userId);
};
