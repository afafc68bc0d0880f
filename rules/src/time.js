import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

// A date is a YYYY-MM-DD string. An instant is an ISO string, a Date or epoch milliseconds.
const midnightUtc = (date) => Date.parse(date);
const utcDate = (ms) => new Date(ms).toISOString().slice(0, 10);

export const epochMs = (instant) => new Date(instant).getTime();

export const timeZoneNames = () => moment.tz.names();

/** The zone's own spelling, or undefined when there is no such zone. */
export const canonicalZone = (name) => timeZoneNames().find((known) => known.toLowerCase() === name.toLowerCase());

export const zoneCity = (timeZone) => timeZone.split('/').pop().replace(/_/g, ' ');

export const offsetMinutes = (instant, timeZone) => 0 - moment.tz.zone(timeZone).utcOffset(epochMs(instant));

/** The instants at which a zone's clock `changes` in a period, and its `offsets` in minutes before, between and after. */
export const zoneOffsets = (timeZone, { from, before }) => {
  const [fromMs, beforeMs] = [from, before].map(epochMs);
  const changes = moment.tz.zone(timeZone).untils.filter((ms) => ms > fromMs && ms < beforeMs);
  return { changes, offsets: [from, ...changes].map((instant) => offsetMinutes(instant, timeZone)) };
};

const wallClock = (instant, timeZone) =>
  new Date(epochMs(instant) + offsetMinutes(instant, timeZone) * MINUTE_MS).toISOString();

export const dateIn = (instant, timeZone) => wallClock(instant, timeZone).slice(0, 10);

export const timeIn = (instant, timeZone) => wallClock(instant, timeZone).slice(11, 16);

export const dateTimeIn = (instant, timeZone) => wallClock(instant, timeZone).slice(0, 16);

/** A time that a clock change skips moves forward; one that it repeats takes the first. */
export const instantAt = (date, time, timeZone) => {
  const wallMs = Date.parse(`${date}T${time}Z`);
  return new Date(wallMs + moment.tz.zone(timeZone).parse(wallMs) * MINUTE_MS).toJSON();
};

export const startOfDay = (date, timeZone) => instantAt(date, '00:00', timeZone);

export const addDays = (date, days) => utcDate(midnightUtc(date) + days * DAY_MS);

export const daysBetween = (from, to) => Math.round((midnightUtc(to) - midnightUtc(from)) / DAY_MS);

/** A range of days includes both its `from` and its `to`. */
export const includesDay = ({ from, to }, date) => from <= date && date <= to;

export const sharesDays = (one, other) => one.from <= other.to && other.from <= one.to;

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date) => new Date(midnightUtc(date)).getUTCDay() || 7;

export const mondayOf = (date) => addDays(date, 1 - weekdayOf(date));

export const datesFrom = (first, count) => Array.from({ length: count }, (_, index) => addDays(first, index));

export const monthOf = (date) => date.slice(0, 7);

export const addMonths = (month, count) => moment.utc(month, 'YYYY-MM').add(count, 'months').format('YYYY-MM');

/** That day of a month, or its last day if it is too short. */
export const dayInMonth = (month, day) => {
  const first = moment.utc(month, 'YYYY-MM');
  return first.date(Math.min(day, first.daysInMonth())).format('YYYY-MM-DD');
};

export const monthRange = (month) => ({ from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) });
