import { groupBy } from '../lists.js';
import { lastDay } from '../memberships.js';
import { searchable } from '../search.js';

export const contactKey = (nameKey, email) => `${nameKey} ${email ?? ''}`;

/** Without the country code, which one row may have and another lack. */
export const phoneKey = (phone) => phone?.replace(/\D/g, '').slice(-7) ?? '';

const contactsOf = ({ nameKey, email, contactName, contactEmail }) => [
  contactKey(nameKey, email ?? contactEmail),
  ...(contactName ? [contactKey(searchable(contactName), contactEmail)] : []),
];

// The surest first, so that a namesake never takes another's place.
const WAYS = [
  ['ownId', ({ id }) => [id]],
  ['importKey', ({ importKeys }) => importKeys ?? []],
  ['contact', contactsOf],
];

const indexBy = (members, keysOf) => {
  const index = new Map();
  for (const member of members) {
    for (const key of keysOf(member)) {
      if (!index.has(key)) index.set(key, [member]);
      else if (index.get(key).at(-1) !== member) index.get(key).push(member);
    }
  }
  return index;
};

/**
 * A file's `people`, each with the `match` that they have among the box's `known` people. One who could be any of
 * several `isUnsure`, and a new one who shares only a name with somebody `hasNamesake`. One who is only among
 * the `removed` `isRemoved`.
 */
export const matchPeople = (people, known, removed = []) => {
  const [matches, taken] = [new Map(), new Set()];
  for (const [way, keysOf] of WAYS) {
    const byKey = indexBy(known, keysOf);
    for (const person of people.filter((each) => !matches.has(each) && byKey.has(each[way]))) {
      // Two people of one file may since have been merged into one.
      const found = byKey.get(person[way]).filter((member) => way !== 'contact' || !taken.has(member));
      matches.set(person, found);
      taken.add(found[0]);
    }
  }
  const otherNames = new Set(known.filter((member) => !taken.has(member)).map(({ nameKey }) => nameKey));
  const removedBy = WAYS.map(([way, keysOf]) => [way, indexBy(removed, keysOf)]);
  return people.map((person) => {
    const { details, rows, importKey, nameKey } = person;
    const [match, another] = matches.get(person) ?? [];
    const hasNamesake = !match && otherNames.has(nameKey);
    const isRemoved = !match && removedBy.some(([way, byKey]) => byKey.has(person[way]));
    return { details, rows, importKey, match, isUnsure: Boolean(another), hasNamesake, isRemoved };
  });
};

const isSamePeriod = (row, held, today) =>
  (row.start ?? (row.end < today ? row.end : today)) <= (held.endedOn ?? lastDay(held)) &&
  held.start <= lastDay(row) &&
  // A renewal can start on the day that the period before it ends.
  (row.start === held.start || row.start !== held.end);

/**
 * A Map from some of a person's `rows` to their membership that stands for it: one that came from such a row, or is
 * of that plan at that time. `planIdOf` takes a row's membership.
 */
export const heldRows = (rows, memberships, { planIdOf, today }) => {
  const byKey = groupBy(memberships, ({ importKey }) => importKey);
  const held = new Map();
  for (const row of rows) {
    const imported = row.membership && byKey.get(row.membership.importKey)?.pop();
    if (imported) held.set(row, imported);
  }
  const others = [...byKey.values()].flat();
  for (const row of rows.filter((each) => each.membership && !held.has(each))) {
    const { membership } = row;
    const planId = planIdOf(membership);
    const index = others.findIndex(
      (each) => (each.planId === planId || each.name === membership.plan) && isSamePeriod(membership, each, today),
    );
    if (index >= 0) held.set(row, others.splice(index, 1)[0]);
  }
  return held;
};
