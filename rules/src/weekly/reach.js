import { nextWeekday } from '../series/lines.js';
import { isAmong, weeklyTimesOf } from '../series/slots.js';
import { addDays, dateIn, startOfDay } from '../time.js';
import { lastPeriod } from './periods.js';

const REACH_DAYS = 14;

/** How many days ahead a box's weekly classes are booked. */
export const reachOf = (box) => Math.min(REACH_DAYS, box.bookingWindowDays ?? REACH_DAYS);

export const lastDayInReach = ({ box, now }) => addDays(dateIn(now, box.timeZone), reachOf(box));

export const isInReach = (session, at) => dateIn(session.start, at.box.timeZone) <= lastDayInReach(at);

/** The midnight at which a date comes into reach. */
export const reachedAt = (date, box) => startOfDay(addDays(date, -reachOf(box)), box.timeZone);

export const nextWeekReachedAt = ({ weekday }, lastDay, box) =>
  reachedAt(nextWeekday(addDays(lastDay, 1), weekday), box);

/** Whether its series no longer has its weekday and time. Earlier weeks may still have their classes. */
export const isDropped = (weekly) =>
  !isAmong(weeklyTimesOf(weekly.series))({ weekday: weekly.weekday, time: lastPeriod(weekly).time });

export const isEnding = (weekly, { box, now }) => {
  const { until } = weekly.series;
  return isDropped(weekly) || (until !== null && until <= addDays(dateIn(now, box.timeZone), REACH_DAYS));
};
