import { epochMs } from '../time.js';
import { noticesAbout } from './news.js';
import { isWeekOf } from './periods.js';

const ABSENCES_IN_A_ROW = 3;

/** How far back absences count: enough for three with a long holiday or an injury between them. */
export const ABSENCE_DAYS = 180;

const isAbsent = ({ status }) => status === 'absent';

export const changesAbsence = ({ userId, from, to }) => Boolean(userId) && (from === 'absent' || to === 'absent');

/** The ids of the first absences in a row that are enough, if any. */
const runAmong = (seats) =>
  seats
    .map((_, index) => seats.slice(index, index + ABSENCES_IN_A_ROW))
    .find((run) => run.length === ABSENCES_IN_A_ROW && run.every(isAbsent))
    ?.map(({ id }) => id);

/**
 * After a mark was made or corrected. Three absences in a row on one weekday stop that day, and three across a
 * member's weekly classes, with no visit between them, stop them all. Correcting one of the three undoes it.
 * Gives the weekly bookings that `changed`, and their `notices`.
 *
 * @param weeklies One member's, in one box.
 * @param seats That member's bookings there by start, less cancelled ones and waitlist places, each with its class's
 *   `seriesId` and `slot`.
 * @param bookingId The one that was marked.
 */
export const reviewAbsences = (weeklies, seats, bookingId) => {
  const running = weeklies.filter(({ stoppedBy }) => !stoppedBy || stoppedBy.includes(bookingId));
  const counts = (weekly, seat) => isWeekOf(weekly, seat) && epochMs(seat.start) > epochMs(weekly.createdAt);
  const sharedRun = runAmong(
    seats.filter((seat) => seat.status === 'checked_in' || running.some((weekly) => counts(weekly, seat))),
  );

  const [changed, stopped, resumed] = [[], [], []];
  for (const weekly of running) {
    const stoppedBy = sharedRun ?? runAmong(seats.filter((seat) => counts(weekly, seat))) ?? null;
    if (stoppedBy || weekly.stoppedBy) changed.push({ ...weekly, stoppedBy });
    if (stoppedBy && !weekly.stoppedBy) stopped.push(weekly);
    if (!stoppedBy && weekly.stoppedBy) resumed.push(weekly);
  }
  return { changed, notices: [...noticesAbout('weekly_stopped', stopped), ...noticesAbout('weekly_resumed', resumed)] };
};
