import { compareText, groupBy } from '../lists.js';
import { searchable, searchStems, stemOf } from '../search.js';
import { ENTRY_KINDS, KINDS, MOVEMENT_KINDS } from './kinds.js';
import { bestOf, markPrs, prsOf, sortValueOf } from './prs.js';

export const CATEGORIES = ['barbell', 'gymnastics', 'conditioning'];

const withAnd = (text) => text.replace(/[&+]/g, 'and');

export const nameKey = (text) => withAnd(searchable(text));

/** Every word of the query is in the movement's name, or starts a word of one of its other names. */
export const matchesMovement = ({ name, aliases }, query) => {
  const startsAlias = (word) =>
    aliases.flatMap((alias) => [alias, ...alias.split(/[ -]/)]).some((other) => `${nameKey(other)}s`.startsWith(word));
  return searchStems(query)
    .map(withAnd)
    .every((word) => nameKey(name).includes(word) || startsAlias(word));
};

// "Carry" and "calorie" lose their endings, as their plurals do.
export const nameStem = (name) => stemOf(nameKey(name)).replace(/(ie|y)$/, '');

export const isSameName = (one, other) => nameStem(one) === nameStem(other);

/**
 * A movement with its `marks` in `logs` by kind, its `prs`, and as `best` that of its most usual kind. A kind that it
 * does not offer is there while it has marks.
 */
export const withMarks = (movement, marks) => {
  const marked = markPrs(marks);
  const logs = Object.fromEntries(groupBy(marked, ({ kind }) => kind));
  const kinds = [...new Set([...movement.kinds, ...MOVEMENT_KINDS.filter((kind) => logs[kind])])];
  const usual = kinds.find((kind) => logs[kind]);
  return { ...movement, kinds, logs, prs: prsOf(marked), best: usual && bestOf(logs[usual]) };
};

// Padding the numbers puts "500 m Row" before "2,000 m Row".
const alphabetKey = ({ name }) => nameKey(name).replace(/\d+/g, (digits) => digits.padStart(6, '0'));

// Weights, reps and times cannot be compared with each other, so they follow one another.
const typeRank = ({ kind }) => ENTRY_KINDS.findIndex((known) => KINDS[known].scoreType === KINDS[kind].scoreType);

const byBest = (compare) => (one, other) =>
  one.best && other.best ? compare(one.best, other.best) : Number(!one.best) - Number(!other.best);

const ORDERS = {
  name: () => 0,
  date: byBest((one, other) => compareText(other.date, one.date)),
  best: byBest((one, other) => typeRank(one) - typeRank(other) || sortValueOf(other) - sortValueOf(one)),
};

export const MOVEMENT_ORDERS = Object.keys(ORDERS);

/** By category, then by `order`, then by name. */
export const sortMovements = (movements, order) => {
  const names = new Map(movements.map((movement) => [movement, alphabetKey(movement)]));
  return [...movements].sort(
    (one, other) =>
      CATEGORIES.indexOf(one.category) - CATEGORIES.indexOf(other.category) ||
      ORDERS[order](one, other) ||
      compareText(names.get(one), names.get(other)),
  );
};
