import { byName, groupBy } from '../lists.js';
import { rounded } from '../progress/units.js';
import { addDays, datesFrom } from '../time.js';
import { anyIncludes, spellsOf } from './members.js';

const RECENT_DAYS = 21;
const HABIT_DAYS = 63;

// Fewer days on which they could have trained say nothing, and so does a habit of under three visits in four weeks.
const FEWEST_RECENT_DAYS = 10;
const FEWEST_HABIT_DAYS = 28;
const FEWEST_A_WEEK = 0.75;

/** The first days of the habit and of the recent weeks. */
export const slippingWindow = (today) => ({
  habitFrom: addDays(today, -RECENT_DAYS - HABIT_DAYS),
  recentFrom: addDays(today, -RECENT_DAYS),
});

const perWeek = (visits, days) => (7 * visits) / days;

/**
 * Those of `people` who come half as often as they did, or less, with their `usual` and `lately` visits a week.
 * Each has `habitVisits` and `recentVisits` (today's too), the day `since` which the box has known them, and their
 * pauses and days away as `breaks`.
 */
export const findSlipping = (people, closures, today) => {
  const { habitFrom, recentFrom } = slippingWindow(today);
  const openDays = [datesFrom(habitFrom, HABIT_DAYS), datesFrom(recentFrom, RECENT_DAYS)].map((dates) =>
    dates.filter((date) => !anyIncludes(closures, date)),
  );
  return people.flatMap(({ id, habitVisits, recentVisits, since, breaks }) => {
    const [habitDays, recentDays] = openDays.map((dates) =>
      since <= habitFrom && breaks.length === 0
        ? dates.length
        : dates.filter((date) => date >= since && !anyIncludes(breaks, date)).length,
    );
    if (anyIncludes(breaks, today) || habitDays < FEWEST_HABIT_DAYS || recentDays < FEWEST_RECENT_DAYS) return [];
    const usual = perWeek(habitVisits, habitDays);
    if (usual < FEWEST_A_WEEK || 2 * recentVisits * habitDays > habitVisits * recentDays) return [];
    return [{ id, usual: rounded(usual, 1), lately: rounded(perWeek(recentVisits, recentDays), 1) }];
  });
};

/** A Contacted mark, `{ date, by }`, holds for as long as it is in the recent weeks. */
export const holdingMark = (mark, today) => (mark && mark.date >= slippingWindow(today).recentFrom ? mark : null);

// A mark of today moves no row, so that none slides under the finger.
const isDone = ({ contacted }, today) => contacted !== null && contacted.date < today;

/** Those who still need a word come first, and of them whoever has lost the most visits. */
const byNeed = (today) => (one, other) =>
  isDone(one, today) - isDone(other, today) ||
  rounded(other.usual - other.lately - (one.usual - one.lately), 1) ||
  byName(one, other);

/** The `contacts` of those who are `slipping` and still members. */
export const slippingList = (slipping, { contacts, memberships }, today) => {
  const rates = new Map(slipping.map((person) => [person.id, person]));
  const held = groupBy(memberships, ({ holderId }) => holderId);
  return contacts
    .filter(({ id }) => rates.has(id) && anyIncludes(spellsOf(held.get(id) ?? []), today))
    .map((contact) => ({ ...contact, ...rates.get(contact.id), contacted: holdingMark(contact.contacted, today) }))
    .sort(byNeed(today));
};
