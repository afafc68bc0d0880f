import { dateIn } from '@kettlehour/rules/time';
import { openBoxIdsOf } from '../closed.js';
import { personWith } from '../people.js';
import { sql } from '../sql.js';
import { LOOK_BACK, TALLY } from './bookings.js';
import { IS_MAIN_RESULT, NOTED_SCORE } from './results.js';

const MOST_UPCOMING = 300;

/** Whether booking `mine` is a live one of that person, in a box that they still belong to. */
export const isOnCalendar = (userId, now) => sql`
  mine.user_id = ${userId} AND mine.status <> 'cancelled' AND (mine.status <> 'waitlisted' OR mine.ends_at > ${now})
  AND array_position(${openBoxIdsOf(userId)}, mine.box_id) IS NOT NULL`;

// OFFSET 0 keeps the planner from trading these look-ups by key for a scan of every class.
const myClasses = (userId, now, range) => sql`
  SELECT c.id, c.box_id, c.type, c.coach_id, iso(c.starts_at) AS start, c.duration_min, c.capacity, c.workout_id,
    to_json(c.workout_ids) AS workout_ids, c.version, ${TALLY} AS tally,
    (SELECT time_zone FROM boxes WHERE id = c.box_id) AS time_zone,
    w.title AS workout_title, w.score_type,
    ${personWith(sql`c.coach_id`)} AS coach,
    (SELECT ${NOTED_SCORE} FROM results r WHERE ${IS_MAIN_RESULT} AND r.user_id = mine.user_id) AS result,
    json_build_object('id', mine.id, 'sessionId', c.id, 'status', mine.status, 'waitPos', (
      SELECT nullif(count(*), 0) FROM bookings ahead
      WHERE mine.status = 'waitlisted' AND ahead.session_id = c.id AND ahead.status = 'waitlisted'
        AND ahead.arrival <= mine.arrival)) AS my_booking
  FROM bookings mine, LATERAL (SELECT * FROM classes WHERE id = mine.session_id OFFSET 0) c
    LEFT JOIN LATERAL (SELECT title, score_type FROM workouts WHERE id = c.workout_id OFFSET 0) w ON true
  WHERE ${isOnCalendar(userId, now)} AND ${range}
  ORDER BY mine.starts_at`;

export const listMyClasses = (db, { userId, from, before, now }) =>
  db.all`${myClasses(userId, now, sql`mine.starts_at >= ${from} AND mine.starts_at < ${before}`)}`;

export const listMyUpcoming = (db, userId, now) => db.all`
  ${myClasses(userId, now, sql`mine.starts_at > ${now}::timestamptz - ${LOOK_BACK} AND mine.ends_at > ${now}`)}
  LIMIT ${MOST_UPCOMING}`;

/** Results need no look of their own: one for a class checks its athlete in, and a solo one has a timer session. */
export const listTrainingDays = async (db, userId) => {
  const { visits, dates } = await db.one`
    SELECT
      to_json(ARRAY(
        SELECT json_build_object('timeZone', (SELECT time_zone FROM boxes WHERE id = box_id),
          'starts', json_agg(date_part('epoch', starts_at) * 1000))
        FROM bookings WHERE user_id = ${userId} AND status = 'checked_in' GROUP BY box_id)) AS visits,
      to_json(ARRAY(
        SELECT date FROM kept_training_days WHERE user_id = ${userId}
        UNION SELECT date FROM timer_sessions WHERE user_id = ${userId})) AS dates`;
  const classDates = visits.flatMap(({ timeZone, starts }) => starts.map((start) => dateIn(start, timeZone)));
  return [...new Set([...classDates, ...dates])];
};
