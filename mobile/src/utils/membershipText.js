import { pauseOn } from '@kettlehour/rules/memberships';
import { daysBetween } from '@kettlehour/rules/time';
import i18n from '../i18n';
import { joinWithDots } from './joinWithDots';

const HALF_A_YEAR = 182;

const say = (key, values) => i18n.t(`memberships.${key}`, values);

const dayText = (date, today, formats) =>
  Math.abs(daysBetween(today, date)) < HALF_A_YEAR ? formats.shortDay(date) : formats.date(date);

/** "90 days", "1 month" or "No expiry" */
export const lengthText = ({ durationDays, durationMonths }) => {
  if (durationMonths) return say('months', { count: durationMonths });
  return durationDays ? say('days', { count: durationDays }) : say('noExpiry');
};

/** "Open Gym only"; nothing where every type is covered. */
export const typesText = ({ classTypes }) => classTypes && say('rules.only', { types: classTypes.join(', ') });

/** "10 classes · 90 days" */
export const planSummary = (plan) =>
  joinWithDots(
    plan.classCount && say('classes', { count: plan.classCount }),
    plan.classesPerWeek && say('rules.perWeek', { count: plan.classesPerWeek }),
    typesText(plan),
    lengthText(plan),
  );

/** "1 Mar 2027 to 30 Mar 2027" */
export const datesText = ({ start, end }, formats) =>
  say(end ? 'fromTo' : 'from', { start: formats.date(start), end: end && formats.date(end) });

/** "Paused until Fri 19 Mar", with its first day too while that is ahead. */
export const pauseText = ({ from, to }, today, formats) => {
  const days = { from: dayText(from, today, formats), to: dayText(to, today, formats) };
  if (from <= today) return say('pause.until', days);
  return say(from === to ? 'pause.on' : 'pause.ahead', days);
};

/** "Ends Fri 15 Jan", or whichever date matters in its phase. */
export const periodText = (membership, today, formats) => {
  const { phase, start, end, endedOn } = membership;
  if (phase === 'paused') return pauseText(pauseOn(membership, today), today, formats);
  if (phase === 'upcoming') return say('starts', { day: dayText(start, today, formats) });
  if (phase === 'used_up') return say('allUsed');
  if (phase === 'ended' || phase === 'expired') return say('endedOn', { day: dayText(endedOn ?? end, today, formats) });
  return end ? say('ends', { day: dayText(end, today, formats) }) : say('noExpiry');
};

/** "3 left, 2 reserved"; nothing where classes are not counted or none can be used. */
export const balanceText = ({ status, classesLeft, reserved }) =>
  status === 'active' &&
  classesLeft > 0 &&
  say(reserved > 0 ? 'leftAndReserved' : 'left', { left: classesLeft, reserved });

/** "2 of 3 this week"; nothing with no weekly limit, or where it cannot be used today. */
export const weekText = ({ phase, thisWeek, classesPerWeek }) =>
  (phase === 'active' || phase === 'expiring') &&
  classesPerWeek &&
  say('week.this', { used: thisWeek, limit: classesPerWeek });
