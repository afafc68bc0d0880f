import { refuseFuture } from '@kettlehour/rules/inputs/progress';
import { dateIn } from '@kettlehour/rules/time';

// The phone may be anywhere, so a date is in the future only when it has begun nowhere.
export const latestToday = (now) => dateIn(now, 'Pacific/Kiritimati');

export const requirePastOrToday = (entry, now) => refuseFuture(entry, latestToday(now));
