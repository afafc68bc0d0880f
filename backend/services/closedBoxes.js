import { randomUUID } from 'node:crypto';
import { SUBJECTS } from '@kettlehour/rules/events';
import { chunksOf } from '@kettlehour/rules/lists';
import { listMemberIds } from '../database/queries/boxMembers.js';
import {
  clearAddedPeople,
  clearClasses,
  clearRows,
  deleteBox,
  findClosedBox,
  markClosed,
} from '../database/queries/closedBoxes.js';
import { sendNotice } from './notices.js';

const PEOPLE_PER_STEP = 100;
const CLASSES_PER_STEP = 100;
const ROWS_PER_STEP = 500;

// What grows with a box's age and does not go with its classes. A table stands before those that it refers to.
const LARGE_TABLES = [
  'feed_items',
  'notifications',
  'announcements',
  'coach_notes',
  'memberships',
  'kept_memberships',
  'workouts',
  'class_series',
  'box_members',
];

/** Says whether the box is now gone. */
const clearSome = async (tx, box) => {
  if ((await clearClasses(tx, box, CLASSES_PER_STEP)) === CLASSES_PER_STEP) return false;
  for (const table of LARGE_TABLES) {
    if ((await clearRows(tx, table, box, ROWS_PER_STEP)) === ROWS_PER_STEP) return false;
  }
  if ((await clearAddedPeople(tx, box, PEOPLE_PER_STEP)) === PEOPLE_PER_STEP) return false;
  await deleteBox(tx, box.id);
  return true;
};

/** One bounded step, which queues the next. Needs the box's lock. */
export const clearClosedBox = async (tx, boxId) => {
  const box = await findClosedBox(tx, boxId);
  if (box && !(await clearSome(tx, box))) await tx.enqueue('clearClosedBox', { boxId }, { key: `clear:${boxId}` });
};

export const tellOfClosing = (tx, { userIds, boxName, key }) =>
  sendNotice(tx, { userIds, boxId: null, kind: 'box_closed', data: { boxName }, key });

/** Hides a box from everyone, and takes the first step of telling and of clearing. For a small box that is all. */
export const closeBoxAs = async (tx, box, adminId) => {
  const [memberIds] = await Promise.all([listMemberIds(tx, box.id), markClosed(tx, box.id)]);
  const notice = { boxName: box.name, key: `closed:${randomUUID()}` };
  const others = memberIds.filter((id) => id !== adminId);
  const [first = [], ...later] = chunksOf(others, PEOPLE_PER_STEP);
  await tellOfClosing(tx, { ...notice, userIds: first });
  for (const userIds of later) tx.sendAhead(tx.enqueue('tellOfClosing', { ...notice, userIds }));
  await clearClosedBox(tx, box.id);
  tx.changed({ user: memberIds }, SUBJECTS.me, SUBJECTS.calendar, SUBJECTS.inbox, SUBJECTS.timerSessions);
  tx.recheckSockets({ user: memberIds });
};
