import anyAscii from 'any-ascii';

// Values as people type them. A reader gives undefined for text that it cannot take safely.

/** With full-width forms made plain, and without the invisible marks that pasting brings along. */
export const tidy = (text) =>
  text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFKC')
    .trim();

/** A number pad types the digits of the phone's language. */
export const tidyNumber = (text) => tidy(text).replace(/\p{Nd}+/gu, anyAscii);

/** "1,250" and "1.250" mean different numbers in different countries. */
export const isAmbiguousNumber = (text) => /^[1-9]\d{0,2}[.,]\d{3}$/.test(tidyNumber(text));

export const readNumber = (text) => {
  const typed = tidyNumber(text).replace('−', '-');
  if (isAmbiguousNumber(typed)) return undefined;
  if (/^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(typed)) return Number(typed.replace(',', '.'));
  // Lakhs and crores: "1,20,000".
  if (/^[1-9]\d?(,\d\d)+,\d{3}(\.\d+)?$/.test(typed)) return Number(typed.replace(/,/g, ''));
  const grouped = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(typed);
  return grouped ? Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`) : undefined;
};

/** "507" or "9": as a time, that could be minutes, seconds or both. */
export const isBareNumber = (text) => /^\d+$/.test(tidyNumber(text));

/**
 * Seconds from "5:07", "1:02:03" or a bare count of seconds. Number pads have no colon, so "5.07" and "5,07" do too.
 * Tenths can follow minutes and seconds: "1:38.4", "1:38,4" or "1.38.4".
 */
export const readDuration = (text) => {
  const tidied = tidyNumber(text).replace(/\s*:\s*/g, ':');
  const [, clock = tidied, tenths = 0] = /^(.*[:.,]\d\d)[.,](\d)$/.exec(tidied) ?? [];
  const typed = clock.replace(/^(\d+)[.,](\d+)$/, '$1:$2');
  if (!/^(\d+(:[0-5]\d){0,2}|:[0-5]\d)$/.test(typed)) return undefined;
  return (typed.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0) * 10 + Number(tenths)) / 10;
};

/** "06:00" from "6:00", "6.00", "0600", "6h" or "6 am". */
export const readTimeOfDay = (text) => {
  const parts = /^(\d{1,2})[:.h]?([0-5]\d)?\s*(?:([ap])\.?m\.?)?$/.exec(tidyNumber(text).toLowerCase());
  if (!parts) return undefined;
  const [, typedHour, minute = '00', half] = parts;
  if (Number(typedHour) > (half ? 12 : 23)) return undefined;
  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : Number(typedHour);
  return `${String(hour).padStart(2, '0')}:${minute}`;
};

export const formatDuration = (seconds) => {
  const twoDigits = (value) => String(value).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  const head = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${head}:${twoDigits(Math.floor(seconds % 60))}`;
};

/** A score's time, with tenths if it has any: "5:07" or "1:38.4". */
export const formatTime = (seconds) => {
  const tenths = Math.round(seconds * 10);
  return formatDuration(tenths / 10) + (tenths % 10 ? `.${tenths % 10}` : '');
};

const MARKS = /[\p{Diacritic}\p{Extender}\p{Script=Inherited}\p{Default_Ignorable_Code_Point}]/gu;
// Other scripts stay as they are: in Latin letters, 李 would be part of "Alice".
const SPELT_IN_LATIN = /[\p{Cased}\p{Script=Hiragana}\p{Script=Katakana}\p{Nd}\p{P}]+/gu;

/**
 * Text with no case, accents, spaces or joining marks, for search and for telling names apart.
 * The server stores these keys, so a change here needs a migration that writes them again.
 */
export const searchKey = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(SPELT_IN_LATIN, anyAscii)
    .toLowerCase()
    .replace(/[\s'`._-]/g, '');
