import { compareText } from './lists.js';
import { badInput, Refusal } from './refusal.js';
import { dateIn, DAY_MS, epochMs, MINUTE_MS } from './time.js';
import { searchKey } from './typed.js';

// People whom staff added, and who have no account.

export const DAILY_INVITATIONS = 500;
const REPEAT_WINDOW_MS = 10 * MINUTE_MS;

export const isSameName = (one, other) => searchKey(one) === searchKey(other);

/** Whom inviting everyone reaches. A `former` member is left in peace until they hold a plan again. */
export const isUninvited = ({ noAccount, email, invitedAt, former, planName }) =>
  Boolean(noAccount && email) && !invitedAt && !(former && !planName);

export const wasJustInvited = ({ invitedAt }, now) =>
  Boolean(invitedAt) && epochMs(now) - epochMs(invitedAt) < REPEAT_WINDOW_MS;

/** How many more may go, when `count` have in the 24 hours since `firstAt`. Refuses if none may. */
export const invitationsLeft = ({ count, firstAt }, now) => {
  if (count < DAILY_INVITATIONS) return DAILY_INVITATIONS - count;
  const message = `You can send ${DAILY_INVITATIONS} invitations in 24 hours. Send the rest tomorrow`;
  const retryAfterSec = Math.ceil((epochMs(firstAt) + DAY_MS - epochMs(now)) / 1000);
  throw Object.assign(new Refusal(429, 'too_many_invitations', message), { retryAfterSec });
};

/** Whoever is given a `memberSince` is no guest, and is a veteran if that was before the day they were `addedOn`. */
export const withStanding = (details, { addedOn, today }) => {
  if (!details.memberSince) return details;
  if (details.memberSince > today) throw badInput({ memberSince: 'Choose today or an earlier day' });
  return { ...details, guest: false, veteran: details.memberSince < addedOn };
};

/** Null for a guest, and for a veteran whose first day nobody knows. */
export const memberSinceOf = ({ memberSince, joinedAt, guest, veteran }, timeZone) =>
  memberSince ?? (guest || veteran ? null : dateIn(joinedAt, timeZone));

/**
 * What the box knows of `into` once `from` is part of them. An account keeps the name and address that a member was
 * first added under, by which an import knows them again and the rest of their family is not taken for them.
 */
export const mergedDetails = (from, into, timeZone) => {
  const takesContact = into.hasAccount && !into.contactEmail && !(from.guest && into.contactName);
  const since = memberSinceOf(from, timeZone);
  return {
    contactName: takesContact ? from.name : into.contactName,
    email: takesContact ? from.contactEmail : (into.contactEmail ?? from.contactEmail),
    phone: into.phone ?? from.phone,
    memberSince: since ? [since, memberSinceOf(into, timeZone) ?? since].sort(compareText)[0] : into.memberSince,
    veteran: from.veteran || into.veteran,
    guest: from.guest && into.guest,
  };
};

/** An answer about who is told names those who cannot be, if there are any. */
export const withUntold = (answer, untold) => (untold.length > 0 ? { ...answer, untold } : answer);
