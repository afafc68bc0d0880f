import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { badInput, Refusal } from '@kettlehour/rules/refusal';
import { csvSources } from './csvSources.js';
import { encodingOf, requireWestern, WESTERN } from './encodings.js';
import { excelSources } from './excelSources.js';

const neither = () => badInput({ file: 'That is not a CSV or Excel file. Save it as .csv or .xlsx, and try again' });

const isZip = (bytes) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Notes can hold a few control characters. Pictures and old .xls files are full of them. */
const isText = (start) => !start.startsWith('%PDF') && start.replace(/[\P{Cc}\s]/gu, '').length <= start.length / 20;

const textSources = (bytes) => {
  const decoder = new TextDecoder(encodingOf(bytes));
  if (!isText(decoder.decode(bytes.subarray(0, 1000)))) throw neither();
  if (decoder.encoding.startsWith('utf-16')) return csvSources(decoder.decode(bytes));
  // Split first and decoded by the cell, since one emoji or curly quote doubles the memory of a whole text.
  const latin1 = bytes.toString('latin1').replace(/^\xef\xbb\xbf/, '');
  if (decoder.encoding === WESTERN) requireWestern(latin1);
  return csvSources(latin1, (cell) => (/[\x80-\xff]/.test(cell) ? decoder.decode(Buffer.from(cell, 'latin1')) : cell));
};

/** The ways to read a CSV or Excel file, whatever its name says. */
export const sourcesOf = async (bytes) =>
  isZip(bytes)
    ? excelSources(bytes).catch((error) => Promise.reject(error instanceof Refusal ? error : neither()))
    : textSources(bytes);
