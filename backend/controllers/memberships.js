import { SUBJECTS } from '@kettlehour/rules/events';
import { needsRenewal } from '@kettlehour/rules/renewals';
import { dateIn } from '@kettlehour/rules/time';
import { listLedger, updateMembership } from '../database/queries/memberships.js';
import { readMembership, readMemberships, requireMembership, requireOwnMembership } from '../services/memberships.js';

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
    await updateMembership(tx, membership, { reminderDismissedAt: now });
  }
  tx.changed({ user: user.id }, SUBJECTS.memberships);
};
