import { fileTooLarge, MAX_FILE_BYTES } from '@kettlehour/rules/files/limits';
import { unzipSync } from 'fflate';
// This build unpacks each part into the size that the archive declares, so a false size gains nothing.
import readExcelFile from 'read-excel-file/universal';

const unpackedSize = (bytes) => {
  let size = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => void (size += originalSize) });
  return size;
};

/** A cell that holds only a time lies on the first day of Excel's calendar. */
const dateText = (date) => {
  const text = new Date(Math.round(date / 1000) * 1000).toISOString();
  return text < '1900' ? text.slice(11, 19) : text.slice(0, 19).replace('T00:00:00', '').replace('T', ' ');
};

const cellText = (value) => {
  if (value instanceof Date) return dateText(value);
  // Excel shows 15 digits, which hides the error of a binary fraction.
  return String(typeof value === 'number' ? Number(value.toPrecision(15)) : (value ?? ''));
};

/** Rows wait as JSON: their cells take several times the memory, and hold on to the sheet's whole XML. */
const sourceOf = ({ data: rows }) => {
  rows.forEach((cells, index) => (rows[index] = JSON.stringify(cells.map(cellText))));
  return (take) => rows.every((row, index) => take(index + 1, JSON.parse(row)));
};

/** The sheets of a workbook, for `openTable`. */
export const excelSources = async (bytes) => {
  if (unpackedSize(bytes) > MAX_FILE_BYTES) throw fileTooLarge();
  return (await readExcelFile(bytes)).map(sourceOf);
};
