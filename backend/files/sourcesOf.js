import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { badInput, Refusal } from '@kettlehour/rules/refusal';
import { csvSources } from './csvSources.js';
import { excelSources } from './excelSources.js';

const neither = () => badInput({ file: 'That is not a CSV or Excel file. Save it as .csv or .xlsx, and try again' });

const isZip = (bytes) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Notes can hold a few control characters. Pictures and old .xls files are full of them. */
const isText = (text) => {
  const start = text.slice(0, 1000);
  return !start.startsWith('%PDF') && start.replace(/[\P{Cc}\s]/gu, '').length <= start.length / 20;
};

/** The ways to read a CSV or Excel file, whatever its name says. */
export const sourcesOf = async (bytes) => {
  if (isZip(bytes))
    return excelSources(bytes).catch((error) => Promise.reject(error instanceof Refusal ? error : neither()));
  // A byte-order mark names its own encoding. Detectors that guess among code pages misspell names.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (!isText(text)) throw neither();
  return csvSources(text);
};
