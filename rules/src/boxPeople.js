import { byPayingOrder, isLive, isValidOn } from './memberships.js';
import { needsRenewal } from './renewals.js';

/** What a list of people says of one person's memberships: the one in use, or else the next to start. */
export const membershipSummary = (held, today) => {
  const live = held.filter((membership) => isLive(membership, today)).sort(byPayingOrder);
  const shown = live.find((membership) => isValidOn(membership, today)) ?? live[0];
  return {
    planName: shown?.name ?? null,
    classesLeft: shown?.classesLeft ?? null,
    end: shown?.end ?? null,
    expiring: held.some((membership) => needsRenewal(membership, held, today)),
    requested: held.some(({ status }) => status === 'pending'),
  };
};

/** A Map from each holder's id to their memberships. */
export const heldByPerson = (memberships) => {
  const held = new Map();
  for (const membership of memberships)
    held.set(membership.userId, [...(held.get(membership.userId) ?? []), membership]);
  return held;
};
