import { compareText, groupBy } from '../lists.js';
import { searchable, searchStems, stemOf } from '../search.js';
import { bestOf, markPrs, sortValueOf, PR_KINDS } from './prs.js';
import { dimensionOf } from './units.js';

export const CATEGORIES = ['barbell', 'gymnastics', 'conditioning'];

const withAnd = (text) => text.replace(/[&+]/g, 'and');

const nameKey = (text) => withAnd(searchable(text));

/** Every word of the query is in the movement's name, or starts a word of one of its other names. */
export const matchesMovement = ({ name, aliases }, query) => {
  const startsAlias = (word) =>
    aliases.flatMap((alias) => [alias, ...alias.split(/[ -]/)]).some((other) => `${nameKey(other)}s`.startsWith(word));
  return searchStems(query)
    .map(withAnd)
    .every((word) => nameKey(name).includes(word) || startsAlias(word));
};

// "Carry" and "calorie" lose their endings, as their plurals do.
const nameStem = (name) => stemOf(nameKey(name)).replace(/(ie|y)$/, '');

export const isSameName = (one, other) => nameStem(one) === nameStem(other);

/**
 * Each movement with its marked `logs` by kind, their `bests`, and as `best` that of its most usual kind.
 * A kind that the movement does not offer is there while it has entries.
 */
export const withLogs = (movements, log) => {
  const byMovement = groupBy(log, ({ movementId }) => movementId);
  return movements.map((movement) => {
    const byKind = groupBy(byMovement.get(movement.id) ?? [], ({ kind }) => kind);
    const kinds = [...new Set([...movement.kinds, ...PR_KINDS.filter((kind) => byKind.has(kind))])];
    const logs = Object.fromEntries(kinds.map((kind) => [kind, markPrs(byKind.get(kind) ?? [])]));
    const bests = kinds.map((kind) => bestOf(logs[kind])).filter(Boolean);
    return { ...movement, kinds, logs, bests, best: bests[0] };
  });
};

// Padding the numbers puts "500 m Row" before "2,000 m Row".
const alphabetKey = ({ name }) => nameKey(name).replace(/\d+/g, (digits) => digits.padStart(6, '0'));

// Weights, reps and times cannot be compared with each other, so they follow one another.
const dimensionRank = ({ unit }) => ['mass', 'reps', 's'].indexOf(dimensionOf(unit));

const byBest = (compare) => (one, other) =>
  one.best && other.best ? compare(one.best, other.best) : Number(!one.best) - Number(!other.best);

const ORDERS = {
  name: () => 0,
  date: byBest((one, other) => compareText(other.date, one.date)),
  best: byBest((one, other) => dimensionRank(one) - dimensionRank(other) || sortValueOf(other) - sortValueOf(one)),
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
