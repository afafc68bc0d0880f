import { heldByPerson, membershipSummary } from '@kettlehour/rules/boxPeople';
import { notFound } from '@kettlehour/rules/refusal';
import { isStaff } from '@kettlehour/rules/roles';
import { dateIn } from '@kettlehour/rules/time';
import { findRole, listCurrentMemberships, listPeople, updateRole } from '../database/queries/boxPeople.js';
import { passClassesOn } from './bookingUpkeep.js';
import { checkNotLastAdmin, handOver, removeFromBox } from './leaving.js';

export const showPeople = async ({ db, box, now }) => {
  const today = dateIn(now, box.timeZone);
  const [people, memberships] = await Promise.all([
    listPeople(db, box.id, { withEmail: box.role === 'admin' }),
    listCurrentMemberships(db, box.id, today),
  ]);
  const held = heldByPerson(memberships);
  return { items: people.map((person) => Object.assign(person, membershipSummary(held.get(person.id) ?? [], today))) };
};

const roleOf = async (tx, box, userId) => {
  const role = await findRole(tx, box.id, userId);
  if (!role) throw notFound('member');
  return role;
};

export const changeRole = async ({ tx, box, params: { userId }, body: { role, successorId } }) => {
  const previous = await roleOf(tx, box, userId);
  if (previous === 'admin' && role !== 'admin') {
    if (successorId) await handOver(tx, box, userId, successorId);
    await checkNotLastAdmin(tx, box, userId);
  }
  const standing = await updateRole(tx, box.id, userId, role);
  if (isStaff(previous) && !isStaff(role)) await passClassesOn(tx, { boxId: box.id, userId });
  tx.changed({ user: userId }, 'me');
  tx.changed({ box: box.id }, 'people', 'admin', 'boxInfo');
  return standing;
};

export const removePerson = async ({ tx, box, params: { userId } }) => {
  await roleOf(tx, box, userId);
  await removeFromBox(tx, box, userId);
};
