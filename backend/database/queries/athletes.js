import { localTime } from '../localTime.js';
import { person } from '../people.js';
import { sql } from '../sql.js';
import { NOTED_SCORE } from './results.js';
import { WORKOUT } from './workouts.js';

export const listVisitors = (db, { box, from, before, recentFrom }) => db.all`
  SELECT user_id, ${localTime(sql`max(starts_at)`, box.timeZone, { from, before })}::date AS last_visit,
    count(*) FILTER (WHERE starts_at >= ${recentFrom}) AS recent_visits
  FROM bookings WHERE box_id = ${box.id} AND status = 'checked_in' AND starts_at >= ${from} AND starts_at < ${before}
  GROUP BY user_id HAVING user_id IS NOT NULL`;

export const findAthlete = (db, { box, userId, from, before, now }) => db.one`
  SELECT ${person('u')} AS athlete, m.role, m.division, m.joined_at, m.member_since,
    m.is_guest AS guest, m.is_veteran AS veteran,
    (SELECT b.starts_at FROM bookings b
      WHERE b.user_id = m.user_id AND b.starts_at < ${before} AND b.box_id = m.box_id AND b.status = 'checked_in'
      ORDER BY b.starts_at DESC LIMIT 1) AS last_visit_at,
    to_json(ARRAY(
      SELECT json_build_object(
        'date', ${localTime(sql`b.starts_at`, box.timeZone, { from, before })}::date, 'attended', b.status = 'checked_in')
      FROM bookings b
      WHERE b.user_id = m.user_id AND b.starts_at >= ${from} AND b.starts_at < ${before} AND b.box_id = m.box_id
        AND (b.status IN ('checked_in', 'absent') OR b.status = 'booked' AND b.ends_at <= ${now}))) AS visits,
    to_json(ARRAY(
      SELECT json_build_object('sessionId', r.session_id, 'start', iso(b.starts_at), 'score', ${NOTED_SCORE},
        'workout', (SELECT ${WORKOUT} FROM workouts w WHERE w.id = r.workout_id))
      FROM results r
      JOIN bookings b ON b.session_id = r.session_id AND b.user_id = r.user_id AND b.status = 'checked_in'
      WHERE r.user_id = m.user_id AND r.box_id = m.box_id ORDER BY r.created_at DESC LIMIT 6)) AS results
  FROM box_members m JOIN users u ON u.id = m.user_id WHERE m.box_id = ${box.id} AND m.user_id = ${userId}`;
