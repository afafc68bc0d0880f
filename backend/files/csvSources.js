import Papa from 'papaparse';

// On a tie the first wins, which keeps "Smith, Jo" whole in a file of one column.
const SEPARATORS = ['\t', ';', ',', '|'];

const breaksIn = (cells) => cells.reduce((sum, cell) => sum + (cell.match(/\n/g)?.length ?? 0), 0);

const sourceBy = (text, delimiter) => (take) => {
  let line = 1;
  const step = ({ data: cells, errors }, parser) => {
    const breaks = breaksIn(cells);
    // A stray quotation mark swallows the lines after it.
    const flaw = errors.length > 0 && breaks > 0 && 'has a quotation mark that is not closed. Mend it and try again';
    if (!take(line, cells, flaw)) parser.abort();
    line += 1 + breaks;
  };
  Papa.parse(text, { delimiter, newline: '\n', fastMode: false, step });
};

/** The ways to read a CSV text, for `tableOf`. */
export const csvSources = (text) => {
  const lines = text.replace(/\r\n?/g, '\n');
  return SEPARATORS.map((separator) => sourceBy(lines, separator));
};
