import { findMyBox, listMyBoxes } from '../database/queries/boxes.js';
import { listInstructors, updateCoachProfile } from '../database/queries/profiles.js';
import { findUser, updateUser } from '../database/queries/users.js';

// The reads in which one person shows to others.
const SHOWING_PEOPLE = ['schedule', 'class', 'people', 'boxInfo', 'roster', 'leaderboard', 'feed', 'month'];

export const announcePerson = (tx, boxes) => {
  for (const { id } of boxes) tx.changed({ box: id }, ...SHOWING_PEOPLE);
};

/** Gives the user after a change, and tells their other devices. With `isPublic`, their boxes too. */
export const publishProfile = async (tx, userId, { isPublic }) => {
  tx.changed({ user: userId }, 'me');
  if (isPublic) announcePerson(tx, await listMyBoxes(tx, userId));
  return findUser(tx, userId);
};

export const editProfile = async ({ tx, user, body }) => {
  if (Object.keys(body).length > 0) await updateUser(tx, user.id, body);
  return publishProfile(tx, user.id, { isPublic: 'name' in body });
};

export const editCoachProfile = ({ tx, box, user, body }) => {
  tx.changed({ box: box.id }, 'boxInfo', 'class');
  return updateCoachProfile(tx, box.id, user.id, body);
};

export const showBoxInfo = async ({ db, box, user }) => {
  const [details, instructors] = await Promise.all([findMyBox(db, user.id, box.id), listInstructors(db, box.id)]);
  return { ...details, instructors };
};
