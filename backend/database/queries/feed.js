import { hasAccount, isHiddenFrom, personWith } from '../people.js';
import { sql } from '../sql.js';
import { IS_MAIN_RESULT, SCORE } from './results.js';

// Asked at every read, so that opting out also hides what was posted before.
const shownTo = (viewerId, now) => sql`f.at <= ${now} AND NOT f.withdrawn AND NOT f.removed
  AND NOT ${isHiddenFrom(viewerId, sql`f.user_id`)} AND (f.kind = 'checkin' OR (
    SELECT CASE f.kind WHEN 'champion' THEN m.monthly_opt_in ELSE m.leaderboard_opt_in END
    FROM box_members m WHERE m.box_id = f.box_id AND m.user_id = f.user_id))`;

const CLASS_FIELDS = sql`'sessionId', c.id, 'type', c.type, 'start', iso(c.starts_at)`;

const ATTENDING = sql`FROM bookings b WHERE b.session_id = c.id AND b.status = 'checked_in'`;

const payloadFor = (viewerId) => sql`CASE f.kind
  WHEN 'podium' THEN (
    SELECT json_build_object(${CLASS_FIELDS}, 'place', f.place,
      'workoutTitle', (SELECT title FROM workouts WHERE id = c.workout_id),
      'score', (SELECT ${SCORE} FROM results r WHERE ${IS_MAIN_RESULT} AND r.user_id = f.user_id))
    FROM classes c WHERE c.id = f.session_id)
  WHEN 'checkin' THEN (
    SELECT json_build_object(${CLASS_FIELDS}, 'coach', ${personWith(sql`c.coach_id`)},
      'count', (SELECT count(*) ${ATTENDING}),
      'faces', ARRAY(SELECT ${personWith(sql`b.user_id`)} ${ATTENDING}
        AND ${hasAccount(sql`b.user_id`)} IS NOT false AND NOT ${isHiddenFrom(viewerId, sql`b.user_id`)}
        ORDER BY b.arrival LIMIT 3))
    FROM classes c WHERE c.id = f.session_id)
  WHEN 'pr' THEN (
    SELECT json_build_object('kind', p.kind, 'date', p.date, 'value', p.value, 'unit', p.unit, 'margin', p.margin,
      'movement', (SELECT json_build_object('name', name, 'category', category) FROM movements WHERE id = p.movement_id))
    FROM scoring_prs p WHERE p.entry_id = f.pr_entry_id)
  WHEN 'champion' THEN (
    SELECT json_build_object('month', month, 'points', points, 'checkIns', check_ins, 'podiums', podiums, 'prs', prs)
    FROM closed_months WHERE box_id = f.box_id AND month = f.month)
  END`;

const cheerColumns = (viewerId) => sql`
  LATERAL (SELECT count(*) AS cheers, count(*) FILTER (WHERE user_id = ${viewerId}) > 0 AS cheered
    FROM cheers WHERE item_id = f.id AND NOT ${isHiddenFrom(viewerId, sql`cheers.user_id`)}) applause`;

export const listFeed = (db, { boxId, viewerId, now, cursor, size }) => db.all`
  SELECT f.id, f.box_id, f.user_id, f.kind, iso(f.at) AS at, ${personWith(sql`f.user_id`)} AS athlete,
    ${payloadFor(viewerId)} AS payload, applause.*
  FROM (
    SELECT * FROM feed_items f
    WHERE f.box_id = ${boxId} AND ${shownTo(viewerId, now)}
      ${cursor ? sql`AND (f.at, f.id) < (${cursor[0]}, ${cursor[1]})` : sql``}
    ORDER BY f.at DESC, f.id DESC LIMIT ${size + 1}
  ) f, ${cheerColumns(viewerId)}
  ORDER BY f.at DESC, f.id DESC`;

/** What one of an athlete's cards says. */
export const findCard = (db, id, { boxId, userId, viewerId, now }) => db.one`
  SELECT f.kind, iso(f.at) AS at, ${payloadFor(viewerId)} AS payload FROM feed_items f
  WHERE f.id = ${id} AND (f.box_id = ${boxId} AND f.user_id = ${userId} AND ${shownTo(viewerId, now)}) IS TRUE`;

/** The card cannot be deleted until the transaction ends. */
export const lockCard = (db, id, viewerId, now) => db.one`
  SELECT f.id, f.kind, f.user_id FROM feed_items f WHERE f.id = ${id} AND ${shownTo(viewerId, now)} FOR KEY SHARE`;

export const insertCheer = (db, itemId, userId) =>
  db.run`INSERT INTO cheers (item_id, user_id) VALUES (${itemId}, ${userId}) ON CONFLICT DO NOTHING`;

export const deleteCheer = (db, itemId, userId) =>
  db.run`DELETE FROM cheers WHERE item_id = ${itemId} AND user_id = ${userId}`;

export const countCheers = (db, itemId, viewerId) =>
  db.one`SELECT applause.* FROM feed_items f, ${cheerColumns(viewerId)} WHERE f.id = ${itemId}`;
