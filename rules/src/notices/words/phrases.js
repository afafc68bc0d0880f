import { dateIn } from '../../time.js';

export const dayOf = (instant, { timeZone, formats }) => formats.shortDay(dateIn(instant, timeZone));

export const timeOf = (instant, { timeZone, formats }) => formats.timeIn(instant, timeZone);

export const when = (instant, notice) => `${dayOf(instant, notice)} at ${timeOf(instant, notice)}`;

export const describeClass = ({ type, start }, notice) => `${type} on ${when(start, notice)}`;

export const sentences = (...parts) => parts.filter(Boolean).join(' ');
