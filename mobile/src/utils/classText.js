import { dateIn } from '@kettlehour/rules/time';
import { joinWithDots } from './joinWithDots';

export const classTitle = ({ type, workoutTitle }) => joinWithDots(type, workoutTitle);

/** "18:00 WOD" */
export const classAtTime = ({ type, start }, timeZone, formats) => `${formats.timeIn(start, timeZone)} ${type}`;

/** "Mon 1 Mar · 18:00 WOD" */
export const classOnDay = (session, timeZone, formats) =>
  joinWithDots(formats.shortDay(dateIn(session.start, timeZone)), classAtTime(session, timeZone, formats));

/** "Warm-up + Back squat + Fran", or undefined for none. */
export const partsTitle = (parts) => parts.map(({ title }) => title).join(' + ') || undefined;
