import { badInput } from '../refusal.js';
import { searchKey } from '../typed.js';
import { MAX_FILE_ROWS, tooManyRows } from './limits.js';

// The table in a file as people save it: under a title, between empty rows, above its totals.

const HEADER_WITHIN_ROWS = 30;
const LONGEST_HEADING = 80;
const MOST_COLUMNS = 500;

/** A heading without case, accents, spaces or punctuation: "weightkg" for "Weight (kg)". */
export const headingKey = (text) => searchKey(text).replace(/[^\p{L}\p{N}]/gu, '');

/** Exports put an apostrophe before text that a spreadsheet would take for a formula. */
const cleanCell = (text) =>
  text
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .replace(/\u00a0/g, ' ')
    .normalize()
    .trim()
    .replace(/^'(?='*[=+\-@])/, '');

// Most cells are plain, and need only trimming.
const NOT_PLAIN = /[^\n -~]|'/;

const rowOf = (line, cells) => {
  const cleaned = cells.slice(0, MOST_COLUMNS).map((cell) => (NOT_PLAIN.test(cell) ? cleanCell(cell) : cell.trim()));
  return cleaned.some(Boolean) ? { line, cells: cleaned } : undefined;
};

const TOTAL = /^(grand |sub ?)?(totals?|totaal|totale|totalt|sum|summe|summa|gesamt|count)$/;
const COUNTED = /\b(number|of|active|members?|memberships?|clients?|customers?|people|records?|rows?|entries)\b/g;

const wordsIn = (cell) =>
  cell
    .toLowerCase()
    .replace(COUNTED, '')
    .replace(/\P{L}+/gu, ' ')
    .trim();

/** A label such as "Total clients:", with only figures beside it. */
const isTotals = ({ cells }) => {
  const [label, ...figures] = cells.filter(Boolean);
  return TOTAL.test(wordsIn(label)) && figures.every((cell) => wordsIn(cell).length <= (/\d/.test(cell) ? 3 : 0));
};

const asHeader = (row, headings) => {
  const keys = row.cells.filter((cell) => cell.length <= LONGEST_HEADING && /\p{L}/u.test(cell)).map(headingKey);
  return { ...row, known: new Set(keys.filter((key) => headings.includes(key))).size, worded: keys.length };
};

const topOf = (source) => {
  const rows = [];
  source(
    (line, cells) => {
      const row = rowOf(line, cells);
      return !row || rows.push(row) < HEADER_WITHIN_ROWS;
    },
    { topOnly: true },
  );
  return rows;
};

/** The first row with the most known headings, and then with the most words, however the file is read. */
const findHeader = (sources, headings) =>
  sources
    .flatMap((source) => topOf(source).map((row, _index, top) => ({ source, top, ...asHeader(row, headings) })))
    .sort((one, other) => other.known - one.known || other.worded - one.worded)[0];

/**
 * `sources` are the ways to read a file: by each separator, or each sheet. `source(take)` calls
 * `take(line, cells, flaw)` for each row until that gives false. `headings` are the keys of those that are expected.
 * Gives the `header`, the file's `top` rows, and `eachRow(take)`, which goes through the table and keeps none of it.
 */
export const openTable = (sources, { headings }) => {
  const header = findHeader(sources, headings);
  if (!header) throw badInput({ file: 'That file is empty' });
  const isHeader = ({ cells }) => header.cells.every((cell, index) => cell === (cells[index] ?? ''));
  const eachRow = (take) => {
    let count = 0;
    header.source((line, cells, flaw) => {
      if (flaw) throw badInput({ file: `Line ${line} ${flaw}` });
      const row = line > header.line && rowOf(line, cells);
      if (!row || isTotals(row) || isHeader(row)) return true;
      if ((count += 1) > MAX_FILE_ROWS) throw tooManyRows();
      take(row);
      return true;
    });
  };
  const { line, cells, known, top } = header;
  return { header: { line, cells, known }, top, eachRow };
};
