import { isClosed } from '../closed.js';
import { inserted, sql } from '../sql.js';

export const listClassTimes = (db, sessionIds) => db.all`
  SELECT c.id, c.box_id, c.type, c.starts_at AS start, c.duration_min,
    (SELECT time_zone FROM boxes WHERE id = c.box_id)
  FROM classes c WHERE c.id = ANY(${sessionIds})`;

/** Makes `cards` the only podium cards of these classes. Gives the classes whose cards changed. */
export const replacePodiumCards = (db, boxId, sessionIds, cards) => db.all`
  WITH wanted AS (
    SELECT * FROM json_to_recordset(${JSON.stringify(cards)})
      AS card ("sessionId" uuid, "userId" uuid, place integer, at timestamptz, month text)
  ), withdrawn AS (
    DELETE FROM feed_items
    WHERE session_id = ANY(${sessionIds}) AND kind = 'podium'
      AND (session_id, user_id) NOT IN (SELECT "sessionId", "userId" FROM wanted)
    RETURNING session_id
  ), posted AS (
    INSERT INTO feed_items AS f (box_id, kind, session_id, user_id, place, at, month)
    SELECT ${boxId}, 'podium', * FROM wanted
    ON CONFLICT (session_id, user_id) DO UPDATE SET (place, at, month) = (excluded.place, excluded.at, excluded.month)
      WHERE (f.place, f.at, f.month) <> (excluded.place, excluded.at, excluded.month)
    RETURNING session_id
  )
  SELECT * FROM withdrawn UNION SELECT * FROM posted`;

export const listPodiumCards = (db, sessionId) =>
  db.all`SELECT user_id, place FROM feed_items WHERE session_id = ${sessionId} AND kind = 'podium'`;

/** Each of these classes has a card exactly while someone is checked in. */
export const syncCheckInCards = (db, sessionIds, now) => db.run`
  WITH attended AS (
    SELECT DISTINCT box_id, session_id, starts_at FROM bookings
    WHERE session_id = ANY(${sessionIds}) AND status = 'checked_in'
  ), withdrawn AS (
    DELETE FROM feed_items
    WHERE session_id = ANY(${sessionIds}) AND kind = 'checkin' AND session_id NOT IN (SELECT session_id FROM attended)
  )
  INSERT INTO feed_items (box_id, kind, session_id, at)
  SELECT box_id, 'checkin', session_id, least(starts_at, ${now}) FROM attended
  ON CONFLICT DO NOTHING`;

/** Each PR that scores has a card in every box that its athlete had joined by then. Gives those that show any of it. */
export const syncPrCards = (db, userId) => db.all`
  WITH my_boxes AS (
    SELECT * FROM box_members WHERE user_id = ${userId} AND NOT ${isClosed(sql`box_id`)} FOR KEY SHARE
  ), posted AS (
    INSERT INTO feed_items AS f (box_id, kind, user_id, pr_entry_id, at, month)
    SELECT m.box_id, 'pr', p.user_id, p.entry_id, p.logged_at, to_char(p.date, 'YYYY-MM')
    FROM my_boxes m JOIN scoring_prs p ON p.user_id = ${userId} AND p.logged_at >= m.joined_at
    ON CONFLICT (pr_entry_id, box_id) DO UPDATE SET month = excluded.month WHERE f.month <> excluded.month
  )
  SELECT box_id FROM my_boxes WHERE leaderboard_opt_in OR monthly_opt_in`;

export const insertCard = (db, card) => db.run`INSERT INTO feed_items ${inserted(card)}`;
