import { DATE_ORDERS } from '../inputs/files.js';
import { badInput } from '../refusal.js';
import { addDays } from '../time.js';
import { searchKey, tidyNumber } from '../typed.js';

// Dates as files spell them.

const MONTH_LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'sv', 'da', 'nb', 'pl', 'tr', 'ru'];
const SPREADSHEET_EPOCH = '1899-12-30';

const namesOfMonth = (month) =>
  MONTH_LANGUAGES.flatMap((language) =>
    ['long', 'short'].map((length) => {
      const format = new Intl.DateTimeFormat(language, { day: 'numeric', month: length, timeZone: 'UTC' });
      return searchKey(/\p{L}{3,}/u.exec(format.format(Date.UTC(2000, month)))[0]);
    }),
  );

let monthNames;

/** From 1 to 12, by a name or its start, or 0. */
const monthNamed = (word) => {
  monthNames ??= Array.from({ length: 12 }, (_, month) => namesOfMonth(month));
  const key = searchKey(word);
  return monthNames.findIndex((names) => names.some((name) => name.startsWith(key))) + 1;
};

const TIME =
  /(?:t|,? (?:at |- )?)\d{1,2}[:.]\d\d(?:[:.]\d\d(?:\.\d+)?)?(?: ?[ap]\.? ?m\.?)?(?: ?[a-z]{0,4}(?:[+-][\d:]+)?)$/;
const WEEKDAY = '^(?:[\\p{L}-]+[., ]+)?';
const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th|er)?';
const MONTH = '(?<name>\\p{L}{3,})';
const YEAR = "'?(?<year>\\d{4}|\\d\\d)";
const GAP = '[-/., ]+(?:of |de )?';

const SPELLINGS = [
  `^(?<year>\\d{4})${GAP}(?:(?<month>\\d{1,2})|${MONTH})${GAP}${DAY}\\.?$`,
  '^(?<year>\\d{4})(?<month>\\d\\d)(?<day>\\d\\d)$',
  `${WEEKDAY}(?<first>\\d{1,2})(?<mark>[-/. ]) ?(?<second>\\d{1,2})\\k<mark> ?${YEAR}\\.?$`,
  `${WEEKDAY}${DAY}(?:${GAP})?${MONTH}(?:${GAP})?${YEAR}$`,
  `${WEEKDAY}${MONTH}${GAP}${DAY}${GAP}${YEAR}$`,
  '^(?<serial>[3-5]\\d{4})(?:[.,]\\d+)?$',
].map((pattern) => new RegExp(pattern, 'u'));

const LONGEST_DATE = 60;

const partsOf = (text) => {
  if (!text || text.length > LONGEST_DATE) return {};
  const date = tidyNumber(text).toLowerCase().replace(/\s+/g, ' ').replace(TIME, '');
  return SPELLINGS.find((spelling) => spelling.test(date))?.exec(date).groups ?? {};
};

const dateFrom = (typedYear, month, day) => {
  const year = typedYear.length === 2 ? `${typedYear < '70' ? 20 : 19}${typedYear}` : typedYear;
  const date = new Date(Date.UTC(year, month - 1, day));
  const isReal = year >= '1970' && year < '2200' && date.getUTCMonth() === month - 1;
  return isReal ? date.toISOString().slice(0, 10) : undefined;
};

/** What a text means in each order. They differ only where both day and month are figures before the year. */
const readingsOf = (text) => {
  const { year, month, name, day, first, second, mark, serial } = partsOf(text);
  if (first) return { text, mark, dmy: dateFrom(year, second, first), mdy: dateFrom(year, first, second) };
  // A spreadsheet's count of days shows where a date cell has lost its format.
  const date = serial
    ? addDays(SPREADSHEET_EPOCH, Number(serial))
    : year && dateFrom(year, month ?? monthNamed(name), day);
  return { dmy: date, mdy: date };
};

const settleOrder = (readings, given) => {
  const telling = readings.filter(({ dmy, mdy }) => dmy !== mdy);
  const fitting = DATE_ORDERS.filter((order) => telling.every((reading) => reading[order]));
  if (fitting.length === 1) return fitting[0];
  if (given) return given;
  // No country writes the month first with full stops.
  if (fitting.length === 2 && telling.every(({ mark }) => mark === '.')) return 'dmy';
  const { text } = telling.find(({ dmy, mdy }) => dmy && mdy) ?? telling[0];
  throw badInput({ dateOrder: `Say whether the day or the month comes first in dates like ${text}` });
};

/**
 * Settles the order of day and month from all the dates of a file, and takes the `given` one where they cannot.
 * Gives a function from one of those texts to its YYYY-MM-DD, or to undefined where it is no date.
 */
export const dateReader = (texts, given) => {
  const readings = new Map([...new Set(texts)].map((text) => [text, readingsOf(text)]));
  const order = settleOrder([...readings.values()], given);
  return (text) => (readings.get(text) ?? readingsOf(text))[order];
};
