import { headingKey } from '../../files/table.js';
import { badInput } from '../../refusal.js';
import { btwb } from './btwb.js';
import { hevy } from './hevy.js';
import { strong } from './strong.js';
import { sugarwod } from './sugarwod.js';

/**
 * How each app lays out its export.
 *
 * columns                  the heading keys of each field of a row
 * needs                    the fields that it is known by
 * orders, isRow            the fields by position, for headings in another language, and a test that a row fits them
 * dateOrder                where the app has only one
 * rowsAtATime              the fewest that `read` needs to see together, where an entry has several
 * read(rows, file)         gives drafts: { lines, date, title, figures?, scoreText, rx, note }, and what
 *                          `movementMatcher` takes, or { lines, reason }. `file` has the `headings` and `askUnit()`.
 */
const LAYOUTS = [sugarwod, btwb, strong, hevy];

export const LOGBOOK_HEADINGS = LAYOUTS.flatMap(({ columns }) => Object.values(columns).flat());

const rowReader = (layout, placeOf) => {
  const places = Object.keys(layout.columns).map((field) => [field, placeOf(field)]);
  return ({ line, cells }) => {
    const row = { line };
    for (const [field, place] of places) row[field] = cells[place] ?? '';
    return row;
  };
};

const byHeadings = (layout, { header }) => {
  const keys = header.cells.map(headingKey);
  const placeOf = (field) => keys.findIndex((key) => layout.columns[field].includes(key));
  return layout.needs.every((field) => placeOf(field) >= 0) && rowReader(layout, placeOf);
};

const byOrder = (layout, { header, top }) =>
  layout.orders
    ?.filter((order) => order.length === header.cells.filter(Boolean).length)
    .map((order) => rowReader(layout, (field) => order.indexOf(field)))
    .find((rowOf) => top.some((row) => layout.isRow(rowOf(row))));

/** The `layout` of a table, and `rowOf(row)`, which gives a row's cells by field. */
export const recognise = (table) => {
  for (const find of [byHeadings, byOrder]) {
    for (const layout of LAYOUTS) {
      const rowOf = find(layout, table);
      if (rowOf) return { layout, rowOf };
    }
  }
  throw badInput({ file: 'That file does not have the headings of an export from SugarWOD, btwb, Strong or Hevy' });
};
