import Papa from 'papaparse';

// Without it Excel reads the file in the system's old encoding, and breaks every accent.
const BYTE_ORDER_MARK = '\ufeff';

// Papa's own pattern misses text of several lines. Apostrophes count too, so that a reader can always take one off.
const FORMULA = /^'*[=+\-@\t\r]/;

// Some spreadsheets split at all of these at once.
const hasSeparator = (cell) => /[,;\t]/.test(cell);

const withDecimalComma = (cell) =>
  typeof cell === 'number' && !Number.isInteger(cell) ? String(cell).replace('.', ',') : cell;

const STYLES = {
  comma: { delimiter: ',', cellsOf: (row) => row },
  semicolon: { delimiter: ';', cellsOf: (row) => row.map(withDecimalComma) },
};

/** The text of a CSV file, from `pages` of rows. A cell is text, a number or nothing. */
export async function* writeCsv(pages, separator) {
  const { delimiter, cellsOf } = STYLES[separator];
  yield BYTE_ORDER_MARK;
  for await (const rows of pages) {
    if (rows.length === 0) continue;
    yield `${Papa.unparse(rows.map(cellsOf), { delimiter, escapeFormulae: FORMULA, quotes: hasSeparator })}\r\n`;
  }
}
