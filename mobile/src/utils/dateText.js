import { daysBetween, epochMs, MINUTE_MS, offsetMinutes, zoneCity } from '@kettlehour/rules/time';
import moment from 'moment';
import i18n from '../i18n';

/** One day or a range, with the year where that is not this one. A line breaks only between its days. */
export const formatDays = ({ from, to }, formats) => {
  const last = to.startsWith(moment().year()) ? formats.shortDay(to) : formats.dayAndYear(to);
  return (from === to ? [last] : [formats.shortDay(from), last]).map((day) => day.replace(/ /g, '\u00a0')).join(' – ');
};

export const phoneDate = (instant) => moment(instant).format('YYYY-MM-DD');
export const phoneTime = (instant) => moment(instant).format('HH:mm');

const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

/** "Yesterday", "Today" or "Tomorrow"; undefined for other days. */
export const nearDay = (date, today) => {
  const key = NEAR_DAYS[daysBetween(today, date)];
  return key && i18n.t(key);
};

export const formatSince = (instant, now, formats) => {
  const minutes = Math.floor((now - epochMs(instant)) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return i18n.t('common.since.now');
  if (hours < 1) return i18n.t('common.since.minutes', { count: minutes });
  if (hours < 24) return i18n.t('common.since.hours', { count: hours });
  if (hours < 24 * 7) return i18n.t('common.since.days', { count: Math.floor(hours / 24) });
  return formats.date(phoneDate(instant));
};

/** The zone's city when its clocks differ from the phone's at that instant; otherwise undefined. */
export const foreignZone = (instant, timeZone) =>
  offsetMinutes(instant, timeZone) === moment(instant).utcOffset() ? undefined : zoneCity(timeZone);
