import { groupBy } from '@kettlehour/rules/lists';
import { forbidden, notFound } from '@kettlehour/rules/refusal';
import { mostUrgent, needsRenewal, membershipView } from '@kettlehour/rules/renewals';
import { dateIn } from '@kettlehour/rules/time';
import {
  findMembership,
  listMemberships,
  listLedger,
  listReminderCandidates,
  markReminderSent,
  updateMembership,
} from '../database/queries/memberships.js';

const readMemberships = async (db, box, userId, now) => {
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

export const listMyMemberships = ({ db, box, user, now }) => readMemberships(db, box, user.id, now);

export const listPersonMemberships = ({ db, box, params, now }) => readMemberships(db, box, params.userId, now);

export const readLedger = async ({ db, box, user, params, now }) => {
  const stored = await (box.role === 'admin'
    ? requireMembership(db, params.id)
    : requireOwnMembership(db, user, params.id));
  const [membership, items] = await Promise.all([readMembership(db, box, stored, now), listLedger(db, stored.id)]);
  return { membership, items };
};

export const dismissReminder = async ({ tx, box, user, params, now }) => {
  const membership = await requireOwnMembership(tx, user, params.id);
  // A swipe on a banner that an extension has overtaken must not silence the next period.
  if (needsRenewal(membership, [], dateIn(now, box.timeZone))) {
    await updateMembership(tx, membership.id, { reminderDismissedAt: now });
  }
  tx.changed({ user: user.id }, 'memberships');
};

const remind = async (tx, box, userId) => {
  const { items, reminderId } = await readMemberships(tx, box, userId, tx.now);
  if (!reminderId || !(await markReminderSent(tx, reminderId, tx.now))) return;
  const { name, end, daysLeft, classesLeft } = items.find(({ id }) => id === reminderId);
  const data = { membershipId: reminderId, planName: name, end, daysLeft, classesLeft };
  await tx.raise('notice', { userIds: [userId], boxId: box.id, kind: 'renewal', data });
  tx.changed({ user: userId }, 'memberships');
};

/** Tells each member of their most urgent membership, once a period. Only a box with someone to tell is locked. */
export const sendRenewalReminders = async ({ db, now, write }) => {
  const wallets = groupBy(await listReminderCandidates(db, now), ({ boxId, userId }) => `${boxId} ${userId}`);
  for (const memberships of wallets.values()) {
    const [{ boxId, userId, timeZone }] = memberships;
    const urgent = mostUrgent(memberships, dateIn(now, timeZone));
    if (urgent && !urgent.reminderSentAt) await write((tx) => remind(tx, { id: boxId, timeZone }, userId), [boxId]);
  }
};
