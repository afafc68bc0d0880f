import { SUBJECTS } from '@kettlehour/rules/events';
import { listMyBoxes } from '../database/queries/boxes.js';
import { findUser } from '../database/queries/users.js';
import { announcePerson } from './announcements.js';

/** Gives the user after a change, and tells their other devices. With `isPublic`, their boxes too. */
export const publishProfile = async (tx, userId, { isPublic }) => {
  tx.changed({ user: userId }, SUBJECTS.me);
  if (isPublic) announcePerson(tx, await listMyBoxes(tx, userId));
  return findUser(tx, userId);
};
