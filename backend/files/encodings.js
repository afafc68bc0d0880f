import { isUtf8 } from 'node:buffer';
import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { badInput } from '@kettlehour/rules/refusal';

export const WESTERN = 'windows-1252';

export const encodingOf = (bytes) => {
  // With no byte-order mark, UTF-16 shows by the zero beside each plain letter.
  const start = [...bytes.subarray(0, 4)].map((byte) => (byte ? 'x' : '_')).join('');
  return getBOMEncoding(bytes) ?? { x_x_: 'utf-16le', _x_x: 'utf-16be' }[start] ?? (isUtf8(bytes) ? 'utf-8' : WESTERN);
};

// Words of other code pages, read as Latin-1. No Western language spells so.
const GARBLED = [
  /(?:([\x80-\xff])(?!\1)){6}|[À-ÿ]{5}|(?<![A-Za-zÀ-ÿ])[À-Ý][à-ÿ]{3,}(?![a-zà-ÿ])/, // Other scripts
  /[A-Za-z][aeiouyó]³|[A-Za-z][³¹¿¾][a-z]|£[a-zó]{3}|i\x9c/, // Polish, Slovak
  /[a-z][èv]iæ(?![a-z])|ø[áí]|è[áí]|Èe|[dmnN]ì[ckm]/, // Croatian, Czech
  /ý[a-zðþ]*ý|Yý|ý[kmzþ](?![a-zà-ÿ])|oðlu\b|[aeiyü]þe?(?![a-zà-ÿ])/, // Turkish
  /Ã[¡-ª¬-º¼]|â\x80[\x93-\x9d]/, // UTF-8 among other bytes
];

/** Nothing in a file names its code page, and a guess would misspell names. So only the Western one is read. */
export const requireWestern = (latin1) => {
  const pattern = GARBLED.find((garbled) => garbled.test(latin1));
  if (!pattern) return;
  const line = latin1.slice(0, latin1.search(pattern)).split(/\r\n?|\n/).length;
  throw badInput({
    file: `Line ${line} has letters that cannot be read. Save the file as CSV UTF-8 or .xlsx, and try again`,
  });
};
