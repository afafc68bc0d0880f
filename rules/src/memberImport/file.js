import { dateReader } from '../files/dates.js';
import { tooLarge } from '../files/limits.js';
import { memoised } from '../files/memoised.js';
import { openTable } from '../files/table.js';
import { groupBy } from '../lists.js';
import { badInput } from '../refusal.js';
import { ASSIGNABLE, hasNames, MEMBER_HEADINGS, recogniseColumns } from './columns.js';
import { phoneKey } from './matching.js';
import { rowReader } from './row.js';

// What a members file says, whatever box it goes into.

export const MOST_MEMBERS = 5000;

const DATE_FIELDS = ['memberSince', 'start', 'end', 'cancelledOn'];
const LONGEST_EXAMPLE = 40;
const NO_NAMES = 'No column is headed Name, or First name and Last name. Add that heading, and try again';

/** A first row with an address or a long number in it is a person. */
const withoutFalseHeader = ({ header, top, eachRow }) => {
  if (header.known > 0) return { headings: header.cells, eachRow };
  if (!header.cells.some((cell) => /@|\d{4}/.test(cell))) return { headings: header.cells, eachRow, guessed: header };
  return {
    headings: header.cells.map(() => ''),
    eachRow: (take) => {
      for (const row of top.filter(({ line }) => line <= header.line)) take(row);
      eachRow(take);
    },
  };
};

/**
 * No row can be read before every date has been seen. Until then, only its cells in the `used` columns are kept, and
 * each text once. `examples` has the first text of every column.
 */
const keepRows = ({ eachRow }, used) => {
  const shared = memoised((text) => text);
  const [rows, examples] = [[], []];
  eachRow(({ line, cells }) => {
    cells.forEach((text, column) => (examples[column] ||= text));
    rows.push({ line, cells: used.map((column) => shared(cells[column] ?? '')) });
  });
  return { rows, examples };
};

/** What tells apart people of one name and address. Other programs can list one person under two ids. */
const tagOf = ({ ownId, clientId, details: { email, phone } }) => ownId || (email ? '' : clientId || phoneKey(phone));

const splitNamesakes = (rows) => {
  let tag = rows.map(({ person }) => tagOf(person)).find(Boolean) ?? '';
  return [...groupBy(rows, ({ person }) => (tag = tagOf(person) || tag))];
};

/** Only our own file is trusted to mean two memberships by two equal rows. */
const withoutRepeats = (rows, skipped) => {
  const firstLines = new Map();
  return rows.filter(({ line, membership, hasLeft }) => {
    const { importKey, classesLeft, status, cancelledOn, sold } = membership ?? {};
    const key = [importKey, classesLeft, status, cancelledOn, hasLeft].join();
    const isRepeat = firstLines.has(key) && !sold;
    if (isRepeat) skipped.push({ line, reason: `It repeats line ${firstLines.get(key)}` });
    else firstLines.set(key, line);
    return !isRepeat;
  });
};

const peopleIn = (rows, skipped) =>
  [...groupBy(rows, ({ person }) => person.contact)].flatMap(([contact, alike]) =>
    splitNamesakes(alike).map(([tag, own]) => {
      const given = (field) => own.map(({ person }) => person.details[field]).filter(Boolean);
      const { details, nameKey, ownId } = own[0].person;
      const { name, email, guest } = details;
      return {
        details: { name, email, guest, phone: given('phone')[0], memberSince: given('memberSince').sort()[0] },
        nameKey,
        contact,
        ownId,
        importKey: `${contact} ${tag}`,
        rows: withoutRepeats(own, skipped).map(({ line, membership, hasLeft }) => ({ line, membership, hasLeft })),
      };
    }),
  );

/**
 * The `people` in a file's `sources`, each with their `details` and their `rows`, as { line, membership?, hasLeft? }.
 * `skipped` and `warnings` are lists of { line, reason }.
 */
export const readMembers = (sources, { columns: assigned, dateOrder }) => {
  const table = withoutFalseHeader(openTable(sources, { headings: MEMBER_HEADINGS }));
  const columns = { ...recogniseColumns(table.headings), ...assigned };
  // Whoever assigns columns gets the file's own, to choose from.
  if (!assigned && !hasNames(columns)) throw badInput({ file: NO_NAMES });

  const fields = Object.keys(columns).filter((field) => columns[field] !== null);
  const places = new Map(fields.map((field, place) => [field, place]));
  const used = fields.map((field) => columns[field]);
  const { rows, examples } = keepRows(table, used);
  const cellOf = ({ cells }, field) => (places.has(field) ? cells[places.get(field)] : '');
  const dates = DATE_FIELDS.flatMap((field) => [...new Set(rows.map((row) => cellOf(row, field)))]);
  const readRow = rowReader(dateReader(dates, dateOrder));

  const [read, skipped] = [[], []];
  const warnings = table.guessed ? [{ line: table.guessed.line, reason: 'It is taken for the headings' }] : [];
  for (const row of rows) {
    const { line } = row;
    const { problem, person, membership, hasLeft, warnings: doubts = [] } = readRow((field) => cellOf(row, field));
    if (problem) skipped.push({ line, reason: problem });
    else read.push({ line, person, membership, hasLeft });
    warnings.push(...doubts.map((reason) => ({ line, reason })));
  }

  const people = peopleIn(read, skipped);
  if (people.length > MOST_MEMBERS) throw tooLarge(`${MOST_MEMBERS.toLocaleString('en')} members`);
  return {
    headings: table.headings.map((heading, column) => ({
      heading: heading.slice(0, LONGEST_EXAMPLE),
      example: examples[column]?.slice(0, LONGEST_EXAMPLE) ?? '',
    })),
    columns: Object.fromEntries(ASSIGNABLE.map((field) => [field, columns[field] ?? null])),
    people,
    skipped,
    warnings,
  };
};
