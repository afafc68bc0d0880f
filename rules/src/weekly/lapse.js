import { membershipsOf } from '../booking/lookups.js';
import { isLive } from '../memberships.js';
import { coversType } from '../planRules.js';
import { addDays, dateIn } from '../time.js';

/** How long a weekly booking waits for a late renewal. Someone who comes back after that may want other classes. */
const LAPSE_DAYS = 30;

/** The day on which a weekly booking stops unless its member gets another membership for it; null with no end in sight. */
export const lapseDayOf = (state, { userId, series, lapsesOn }) => {
  const today = dateIn(state.now, state.box.timeZone);
  const ends = membershipsOf(state, userId)
    .filter((membership) => isLive(membership, today) && coversType(membership, series.type))
    .map(({ end }) => end);
  if (ends.length > 0) return ends.every(Boolean) ? addDays(ends.sort().pop(), LAPSE_DAYS + 1) : null;
  const latest = addDays(today, LAPSE_DAYS);
  return lapsesOn && lapsesOn < latest ? lapsesOn : latest;
};

export const hasLapsed = ({ lapsesOn }, { box, now }) => lapsesOn !== null && lapsesOn <= dateIn(now, box.timeZone);
