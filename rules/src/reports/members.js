import { compareText, groupBy } from '../lists.js';
import { lastDay, pauseOn } from '../memberships.js';
import { isDropIn } from '../renewalsDue.js';
import { addDays, daysBetween, includesDay } from '../time.js';

// Who counts as a member, and when. A membership here also has its `holderId`, `usedOn` (the day on which a pass's
// balance last changed), and `memberFrom` if its holder was a member before the box's records began.

/** Someone who pays this late has not left and come back. */
export const LONGEST_GAP_DAYS = 14;

const IDLE_PASS_DAYS = 90;
export const LONGEST_VISIT_DAYS = 7;

const isForVisitors = (membership) =>
  membership.oncePerPerson || isDropIn(membership) || (membership.durationDays ?? Infinity) <= LONGEST_VISIT_DAYS;

const earlier = (one, other) => (other && other < one ? other : one);

const lastDayHeld = (membership) => {
  const { end, endedOn, classesLeft, usedOn } = membership;
  const last = earlier(lastDay(membership), endedOn && addDays(endedOn, -1));
  if (classesLeft === 0) return earlier(last, usedOn);
  return end ? last : earlier(last, addDays(usedOn ?? membership.start, IDLE_PASS_DAYS));
};

const spanOf = (membership) => {
  const { start, memberFrom } = membership;
  const to = lastDayHeld(membership);
  return isForVisitors(membership) || to < start ? null : { from: earlier(start, memberFrom), to };
};

/** The unbroken runs of days, `{ from, to }` in order, on which the holder of these memberships was a member. */
export const spellsOf = (memberships) => {
  const spans = memberships
    .map(spanOf)
    .filter(Boolean)
    .sort((one, other) => compareText(one.from, other.from));
  const spells = [];
  for (const span of spans) {
    const last = spells.at(-1);
    if (!last || daysBetween(last.to, span.from) - 1 > LONGEST_GAP_DAYS) spells.push(span);
    else if (span.to > last.to) last.to = span.to;
  }
  return spells;
};

export const anyIncludes = (spans, date) => spans.some((span) => includesDay(span, date));

/**
 * For each period of days, how many were members on its last day, and how many `joined` and `lapsed` in it. The first
 * is the count of the day before it, plus the second, less the third. `steady` more were members on all those days.
 */
export const countMembers = (memberships, periods, steady = 0) => {
  const people = [...groupBy(memberships, ({ holderId }) => holderId).values()];
  const allSpells = people.map(spellsOf);
  return periods.map(({ from, to }) => {
    const dayBefore = addDays(from, -1);
    const counts = { active: steady, paused: 0, joined: 0, lapsed: 0 };
    allSpells.forEach((spells, index) => {
      if (!spells.some((spell) => spell.from <= to && spell.to >= dayBefore)) return;
      const isActive = anyIncludes(spells, to);
      counts[isActive ? 'active' : 'lapsed'] += 1;
      if (!anyIncludes(spells, dayBefore)) counts.joined += 1;
      if (isActive && people[index].some((membership) => pauseOn(membership, to))) counts.paused += 1;
    });
    return counts;
  });
};
