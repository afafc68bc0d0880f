// Values as people type them. A reader gives undefined for text that it cannot take safely.

const compact = (text) => text.normalize('NFKC').trim();

/** "1,250" and "1.250" mean different numbers in different countries. */
export const isAmbiguousNumber = (text) => /^[1-9]\d{0,2}[.,]\d{3}$/.test(compact(text));

export const readNumber = (text) => {
  const typed = compact(text).replace('−', '-');
  if (isAmbiguousNumber(typed)) return undefined;
  if (/^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(typed)) return Number(typed.replace(',', '.'));
  const grouped = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(typed);
  return grouped ? Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`) : undefined;
};

/** Seconds from "5:07", "1:02:03" or a bare count of seconds. */
export const readDuration = (text) => {
  const typed = compact(text).replace(/\s*:\s*/g, ':');
  if (!/^(\d+(:[0-5]\d){0,2}|:[0-5]\d)$/.test(typed)) return undefined;
  return typed.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
};

/** "06:00" from "6:00", "6.00", "0600", "6h" or "6 am". */
export const readTimeOfDay = (text) => {
  const parts = /^(\d{1,2})[:.h]?([0-5]\d)?\s*(?:([ap])\.?m\.?)?$/.exec(compact(text).toLowerCase());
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

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Text with no case, accents, spaces or joining marks, for search and for telling names apart. */
export const searchKey = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[øłđıßæœ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[\u0300-\u036f]|[\s\u2010-\u2015'’._-]/g, '');

export const matchesSearch = (text, query) => searchKey(text).includes(searchKey(query));
