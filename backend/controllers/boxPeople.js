import { currentSince, membershipsByPerson, membershipSummary } from '@kettlehour/rules/boxPeople';
import { SUBJECTS } from '@kettlehour/rules/events';
import { ruleRefusal } from '@kettlehour/rules/refusal';
import { isStaff } from '@kettlehour/rules/roles';
import { dateIn } from '@kettlehour/rules/time';
import { listAdminIds } from '../database/queries/boxMembers.js';
import {
  listCurrentMemberships,
  listCurrentPeople,
  listLapsedPeople,
  updateRole,
} from '../database/queries/boxPeople.js';
import { deleteRequestNotices } from '../database/queries/memberships.js';
import { deleteUser } from '../database/queries/profiles.js';
import { deleteRemoval, insertRemoval, listRemovedPeople } from '../database/queries/removedMembers.js';
import { voidUnusedSales } from '../database/queries/reports.js';
import { pageOf } from '../paging.js';
import { checkNotLastAdmin, handOver, readPerson, removeFromBox, requirePerson } from '../services/boxMembers.js';
import { reassignClasses } from '../services/classChanges.js';
import { issueJoinCode } from '../services/joinCodes.js';
import { sendNotice } from '../services/notices.js';

const PAGE_SIZE = 30;

const viewOf = (box, today) => ({ since: currentSince(today), withEmail: box.role === 'admin' });

const summariesByPerson = async (db, boxId, today) => {
  const byPerson = membershipsByPerson(await listCurrentMemberships(db, boxId, today));
  return new Map(Array.from(byPerson, ([userId, memberships]) => [userId, membershipSummary(memberships, today)]));
};

export const showPeople = async ({ db, box, now }) => {
  const today = dateIn(now, box.timeZone);
  const [people, summaries] = await Promise.all([
    listCurrentPeople(db, box, viewOf(box, today)),
    summariesByPerson(db, box.id, today),
  ]);
  const none = membershipSummary([], today);
  return { items: people.map((person) => Object.assign(person, summaries.get(person.id) ?? none)) };
};

export const showLapsedPeople = async ({ db, box, query, now }) => {
  const today = dateIn(now, box.timeZone);
  const people = await listLapsedPeople(db, box, { ...query, ...viewOf(box, today) }, PAGE_SIZE);
  const rows = people.map((person) => ({ ...person, ...membershipSummary([], today), lapsed: true }));
  return pageOf(rows, PAGE_SIZE, ({ joinedAt, id }) => [joinedAt, id]);
};

export const showPerson = ({ db, box, params, now }) => readPerson(db, box, params.userId, now);

export const changeRole = async ({ tx, box, params: { userId }, body: { role, successorId } }) => {
  const { role: previous, name, noAccount } = await requirePerson(tx, box.id, userId);
  if (isStaff(role) && noAccount) throw ruleRefusal('no_account', `${name} needs an account first. Invite them`);
  if (previous === 'admin' && role !== 'admin') {
    if (successorId) await handOver(tx, box, userId, successorId);
    await checkNotLastAdmin(tx, box, userId);
    await deleteRequestNotices(tx, box.id, userId);
  }
  const boxMember = await updateRole(tx, box.id, userId, role);
  if (isStaff(previous) && !isStaff(role)) await reassignClasses(tx, { boxId: box.id, userId });
  tx.changed({ user: userId }, SUBJECTS.me);
  tx.changed({ box: box.id }, SUBJECTS.people, SUBJECTS.admin, SUBJECTS.boxInfo, SUBJECTS.analytics);
  return boxMember;
};

export const removePerson = async ({ tx, box, user, params: { userId }, body }) => {
  const { noAccount } = await requirePerson(tx, box.id, userId);
  // An admin who removes themselves has only left.
  const isShutOut = !noAccount && userId !== user.id;
  if (isShutOut) await insertRemoval(tx, box.id, userId, tx.now);
  const bookings = await removeFromBox(tx, box, userId);
  await voidUnusedSales(tx, box, userId);
  if (body.replaceJoinCode) await issueJoinCode(tx, box.id);
  if (noAccount) await deleteUser(tx, userId);
  if (!isShutOut) return;
  const data = { boxName: box.name, bookings };
  await sendNotice(tx, { userIds: [userId], boxId: null, kind: 'removed_from_box', data });
};

export const showRemovedPeople = async ({ db, box, query }) => {
  const people = await listRemovedPeople(db, box.id, query.cursor, PAGE_SIZE);
  return pageOf(people, PAGE_SIZE, ({ removedAt, id }) => [removedAt, id]);
};

export const letPersonBack = async ({ tx, box, params: { userId } }) => {
  await deleteRemoval(tx, box.id, userId);
  tx.changed({ user: await listAdminIds(tx, box.id) }, SUBJECTS.people);
};
