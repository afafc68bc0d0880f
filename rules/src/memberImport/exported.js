import { memberSinceOf } from '../addedPeople.js';
import { openPauses } from '../pauses.js';
import { priceText } from '../prices.js';
import { isAmbiguousNumber } from '../typed.js';
import { OWN_HEADINGS } from './columns.js';

const FIELDS = Object.keys(OWN_HEADINGS);

/** A figure, unless its three decimals would pass for thousands. */
const priceCell = (text) => (isAmbiguousNumber(String(Number(text))) ? text : Number(text));

/** A row of our own members file: a person, with one of their memberships or none. `rowReader` reads it back. */
export const memberCells = (row, { timeZone, today, currentIds }) => {
  const cells = {
    ...row,
    ownId: row.id,
    memberSince: memberSinceOf(row, timeZone),
    role: row.guest ? 'guest' : row.role,
    lapsed: currentIds.has(row.id) ? null : 'yes',
    pauses: openPauses(row, today)
      .map(({ from, to }) => `${from} to ${to}`)
      .join('\n'),
    price: row.currency && priceCell(priceText(row)),
    classTypes: row.classTypes?.join('\n'),
    oncePerPerson: row.oncePerPerson ? 'yes' : null,
  };
  return FIELDS.map((field) => cells[field] ?? '');
};
