import Papa from 'papaparse';

// On a tie the first wins, which keeps "Smith, Jo" whole in a file of one column.
const SEPARATORS = ['\t', ';', ',', '|'];

// Under the wrong separator, one quotation mark can make a cell of the whole file.
const TOP_LENGTH = 100_000;

const breaksIn = (cell) => {
  let count = 0;
  for (let at = cell.indexOf('\n'); at >= 0; at = cell.indexOf('\n', at + 1)) count += 1;
  return count;
};

const sourceBy =
  (text, delimiter, decode) =>
  (take, { topOnly } = {}) => {
    let line = 1;
    const step = ({ data: cells, errors }, parser) => {
      const breaks = cells.reduce((sum, cell) => sum + breaksIn(cell), 0);
      // A stray quotation mark swallows the lines after it.
      const flaw = errors.length > 0 && breaks > 0 && 'has a quotation mark that is not closed. Mend it and try again';
      if (!take(line, cells.map(decode), flaw)) parser.abort();
      line += 1 + breaks;
    };
    Papa.parse(topOnly ? text.slice(0, TOP_LENGTH) : text, { delimiter, newline: '\n', fastMode: false, step });
  };

/** The ways to read a CSV text, for `openTable`. */
export const csvSources = (text, decode = (cell) => cell) => {
  const lines = text.replace(/\r(?!\n)/g, '\n');
  return SEPARATORS.map((separator) => sourceBy(lines, separator, decode));
};
