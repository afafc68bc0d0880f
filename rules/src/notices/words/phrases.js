import moment from 'moment-timezone';
import { dateIn, timeIn } from '../../time.js';

export const formatDate = (date, pattern) => moment.utc(Date.parse(date)).format(pattern);

export const dayOf = (instant, timeZone) => formatDate(dateIn(instant, timeZone), 'ddd D MMM');

export const when = (instant, timeZone) => `${dayOf(instant, timeZone)} at ${timeIn(instant, timeZone)}`;

export const describeClass = ({ type, start }, timeZone) => `${type} on ${when(start, timeZone)}`;

export const sentences = (...parts) => parts.filter(Boolean).join(' ');
