import { splitBy } from '@kettlehour/rules/lists';
import { forbidden, notFound } from '@kettlehour/rules/refusal';
import { mostUrgent, needsRenewal, standingOn } from '@kettlehour/rules/renewals';
import { dateIn } from '@kettlehour/rules/time';
import {
  findMembership,
  listHeld,
  listLedger,
  listReminderCandidates,
  markReminderSent,
  updateMembership,
} from '../database/queries/memberships.js';

const readWallet = async (db, box, userId, now) => {
  const today = dateIn(now, box.timeZone);
  const held = await listHeld(db, box, userId, now);
  return { items: held.map((each) => standingOn(each, today)), reminderId: mostUrgent(held, today)?.id ?? null };
};

export const readStanding = async (db, box, { id, userId }, now) =>
  (await readWallet(db, box, userId, now)).items.find((each) => each.id === id);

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

export const listMyMemberships = ({ db, box, user, now }) => readWallet(db, box, user.id, now);

export const listPersonMemberships = ({ db, box, params, now }) => readWallet(db, box, params.userId, now);

export const readLedger = async ({ db, box, user, params, now }) => {
  const stored = await (box.role === 'admin'
    ? requireMembership(db, params.id)
    : requireOwnMembership(db, user, params.id));
  const [membership, items] = await Promise.all([readStanding(db, box, stored, now), listLedger(db, stored.id)]);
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
  const { items, reminderId } = await readWallet(tx, box, userId, tx.now);
  if (!reminderId || !(await markReminderSent(tx, reminderId, tx.now))) return;
  const { name, end, daysLeft, classesLeft } = items.find(({ id }) => id === reminderId);
  const data = { membershipId: reminderId, planName: name, end, daysLeft, classesLeft };
  await tx.raise('notice', { userIds: [userId], boxId: box.id, kind: 'renewal', data });
  tx.changed({ user: userId }, 'memberships');
};

/** Tells each member of their most urgent membership, once a period. Only a box with someone to tell is locked. */
export const sendRenewalReminders = async ({ db, now, write }) => {
  const wallets = splitBy(await listReminderCandidates(db, now), ({ boxId, userId }) => `${boxId} ${userId}`);
  for (const held of wallets.values()) {
    const [{ boxId, userId, timeZone }] = held;
    const urgent = mostUrgent(held, dateIn(now, timeZone));
    if (urgent && !urgent.reminderSentAt) await write((tx) => remind(tx, { id: boxId, timeZone }, userId), [boxId]);
  }
};
