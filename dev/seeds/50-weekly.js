import { addDays, dateIn } from '@kettlehour/rules/time';
import { addAwayRange } from '../../backend/controllers/awayRanges.js';
import { startWeeklyBooking } from '../../backend/controllers/weeklyBookings.js';
import { NORTHSIDE } from './gym/boxes.js';
import { MAYA } from './gym/people.js';

const box = NORTHSIDE;

/** Maya has Gymnastics on Tuesdays and Thursdays, and a holiday ahead. It waits until the crowd has booked. */
export const topUp = async ({ tx, now, since }) => {
  if (since) return;
  const { id: seriesId } = box.timetable.find(({ type }) => type === 'Gymnastics');
  const next = await tx.one`
    SELECT id FROM classes WHERE series_id = ${seriesId} AND starts_at > ${now} ORDER BY slot LIMIT 1`;
  const [from, to] = [24, 31].map((days) => addDays(dateIn(now, box.timeZone), days));
  await startWeeklyBooking({ tx, now, box, user: MAYA, params: next, body: { weekdays: [2, 4] } });
  await addAwayRange({ tx, now, user: MAYA, boxIds: [box.id], body: { from, to } });
};
