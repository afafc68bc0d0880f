import { splitBy } from './lists.js';
import { byPayingOrder, isLive, isValidOn } from './memberships.js';
import { phaseOf } from './renewals.js';
import { addDays } from './time.js';

export const LAPSE_DAYS = 90;

/** A member who joined before this date, and has held no membership since, has lapsed. */
export const currentSince = (today) => addDays(today, -LAPSE_DAYS);

/**
 * What a list of people says of one person's memberships: the one in use, or else one that starts later.
 * They are `expiring` when all that they hold is running out and they have asked for nothing new.
 */
export const membershipSummary = (held, today) => {
  const live = held.filter((membership) => isLive(membership, today)).sort(byPayingOrder);
  const shown = live.find((membership) => isValidOn(membership, today)) ?? live[0];
  const requested = held.some(({ status }) => status === 'pending');
  return {
    planName: shown?.name ?? null,
    classesLeft: shown?.classesLeft ?? null,
    end: shown?.end ?? null,
    expiring: !requested && live.length > 0 && live.every((membership) => phaseOf(membership, today) === 'expiring'),
    requested,
  };
};

/** A Map from each holder's id to their memberships. */
export const heldByPerson = (memberships) => splitBy(memberships, ({ userId }) => userId);
