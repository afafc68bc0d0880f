import { daysBetween } from '@kettlehour/rules/time';
import i18n from '../i18n';
import { formatDate, formatShortDay } from './dateText';
import { joinWithDots } from './joinWithDots';

const HALF_A_YEAR = 182;

const say = (key, values) => i18n.t(`memberships.${key}`, values);

const dayText = (date, today) =>
  Math.abs(daysBetween(today, date)) < HALF_A_YEAR ? formatShortDay(date) : formatDate(date);

/** "10 classes · 90 days" */
export const planSummary = ({ classCount, durationDays }) =>
  joinWithDots(
    classCount && say('classes', { count: classCount }),
    durationDays ? say('days', { count: durationDays }) : say('noExpiry'),
  );

/** "1 Mar 2027 to 30 Mar 2027" */
export const datesText = ({ start, end }) =>
  say(end ? 'fromTo' : 'from', { start: formatDate(start), end: end && formatDate(end) });

/** "Ends Fri 15 Jan", or whichever date matters in its phase. */
export const periodText = ({ phase, start, end, endedOn }, today) => {
  if (phase === 'upcoming') return say('starts', { day: dayText(start, today) });
  if (phase === 'used_up') return say('allUsed');
  if (phase === 'ended' || phase === 'expired') return say('endedOn', { day: dayText(endedOn ?? end, today) });
  return end ? say('ends', { day: dayText(end, today) }) : say('noExpiry');
};

/** "3 left, 2 reserved"; nothing where classes are not counted or none can be used. */
export const balanceText = ({ status, classesLeft, reserved }) =>
  status === 'active' &&
  classesLeft > 0 &&
  say(reserved > 0 ? 'leftAndReserved' : 'left', { left: classesLeft, reserved });
