import { forbidden, notFound } from '@kettlehour/rules/refusal';
import { membershipView, mostUrgent } from '@kettlehour/rules/renewals';
import { dateIn } from '@kettlehour/rules/time';
import { findMembership, listMemberships } from '../database/queries/memberships.js';

export const readMemberships = async (db, box, userId, now) => {
  const today = dateIn(now, box.timeZone);
  const memberships = await listMemberships(db, box, userId, now);
  return {
    items: memberships.map((each) => membershipView(each, today)),
    reminderId: mostUrgent(memberships, today)?.id ?? null,
  };
};

export const readMembership = async (db, box, { id, userId }, now) =>
  (await readMemberships(db, box, userId, now)).items.find((each) => each.id === id);

export const requireMembership = async (db, id) => {
  const membership = await findMembership(db, id);
  if (!membership) throw notFound('membership');
  return membership;
};

export const requireOwnMembership = async (db, user, id) => {
  const membership = await requireMembership(db, id);
  if (membership.userId !== user.id) throw forbidden('That membership is not yours');
  return membership;
};
