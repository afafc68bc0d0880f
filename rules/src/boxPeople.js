import { memberSinceOf } from './addedPeople.js';
import { compareText, groupBy } from './lists.js';
import { byPayingOrder, isLive, isValidOn, pauseOn } from './memberships.js';
import { isUnusedDropIn, phaseOf } from './renewals.js';
import { addDays, daysBetween } from './time.js';

export const LAPSE_DAYS = 90;

/** A member who joined before this date, and has had no membership since, has lapsed. */
export const currentSince = (today) => addDays(today, -LAPSE_DAYS);

export const NEWCOMER_DAYS = 14;

export const isNewcomer = (person, today, timeZone) => {
  const since = memberSinceOf(person, timeZone);
  return since !== null && daysBetween(since, today) < NEWCOMER_DAYS;
};

export const byLatestJoined = (a, b) => compareText(b.joinedAt, a.joinedAt);

/**
 * What a list of people says of one person's memberships: the one in use, or else one that is paused or starts later.
 * They are `expiring` when all that they hold, a drop-in aside, is running out and they have asked for nothing new.
 */
export const membershipSummary = (memberships, today) => {
  const live = memberships.filter((membership) => isLive(membership, today)).sort(byPayingOrder);
  const shown = live.find((membership) => isValidOn(membership, today)) ?? live[0];
  const requested = memberships.some(({ status }) => status === 'pending');
  const renewable = live.filter((membership) => !isUnusedDropIn(membership));
  return {
    planName: shown?.name ?? null,
    classesLeft: shown?.classesLeft ?? null,
    end: shown?.end ?? null,
    expiring: !requested && renewable.length > 0 && renewable.every((each) => phaseOf(each, today) === 'expiring'),
    requested,
    pausedUntil: (shown && pauseOn(shown, today)?.to) ?? null,
  };
};

/** A Map from each holder's id to their memberships. */
export const membershipsByPerson = (memberships) => groupBy(memberships, ({ userId }) => userId);
