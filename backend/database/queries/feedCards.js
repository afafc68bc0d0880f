import { isClosed } from '../closed.js';
import { inserted, sql } from '../sql.js';

// With no month, a card earns no points.
const WITHDRAW = sql`UPDATE feed_items SET withdrawn = true, month = NULL WHERE NOT withdrawn`;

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
    ${WITHDRAW} AND session_id = ANY(${sessionIds}) AND kind = 'podium'
      AND (session_id, user_id) NOT IN (SELECT "sessionId", "userId" FROM wanted)
    RETURNING session_id
  ), posted AS (
    INSERT INTO feed_items AS f (box_id, kind, session_id, user_id, place, at, month)
    SELECT ${boxId}, 'podium', * FROM wanted
    ON CONFLICT (session_id, user_id) DO UPDATE
      SET (place, at, month, withdrawn) = (excluded.place, excluded.at, excluded.month, false)
      WHERE f.withdrawn OR (f.place, f.at, f.month) <> (excluded.place, excluded.at, excluded.month)
    RETURNING session_id
  )
  SELECT * FROM withdrawn UNION SELECT * FROM posted`;

/** The places cannot change until the transaction ends. */
export const lockPodiumCards = (db, sessionId) => db.all`
  SELECT user_id, place FROM feed_items WHERE session_id = ${sessionId} AND kind = 'podium' AND NOT withdrawn FOR SHARE`;

/** Gives the notices with these keys their `places` ({key, userId, place}), and deletes the rest. Lists whose changed. */
export const correctPodiumNotices = (db, keys, places) => db.all`
  WITH podium AS (
    SELECT * FROM json_to_recordset(${JSON.stringify(places)}) AS podium (key text, "userId" uuid, place jsonb)
  ), lost AS (
    DELETE FROM notifications WHERE key = ANY(${keys}) AND (key, user_id) NOT IN (SELECT key, "userId" FROM podium)
    RETURNING user_id
  ), moved AS (
    UPDATE notifications n SET data = jsonb_set(n.data, '{rank}', podium.place) FROM podium
    WHERE n.key = ANY(${keys}) AND n.key = podium.key AND n.user_id = podium."userId" AND n.data -> 'rank' <> podium.place
    RETURNING n.user_id
  )
  SELECT * FROM lost UNION SELECT * FROM moved`;

/** Each of these classes has a card exactly while someone is checked in. */
export const syncCheckInCards = (db, sessionIds, now) => db.run`
  WITH attended AS (
    SELECT DISTINCT box_id, session_id, starts_at FROM bookings
    WHERE session_id = ANY(${sessionIds}) AND status = 'checked_in'
  ), withdrawn AS (
    ${WITHDRAW} AND session_id = ANY(${sessionIds}) AND kind = 'checkin'
      AND session_id NOT IN (SELECT session_id FROM attended)
  )
  INSERT INTO feed_items AS f (box_id, kind, session_id, at)
  SELECT box_id, 'checkin', session_id, least(starts_at, ${now}) FROM attended
  ON CONFLICT (session_id) WHERE kind = 'checkin' DO UPDATE SET withdrawn = false, at = excluded.at WHERE f.withdrawn`;

const PR_KEY = sql`concat_ws('/', p.movement_id,
  CASE WHEN p.unit IN ('kg', 'lb') THEN 'load' ELSE p.kind END, to_char(p.date, 'YYYY-MM-DD'))`;

/** Those whose PR no longer scores. Gives their number. */
export const withdrawPrCards = (db, userId) =>
  db.run`${WITHDRAW} AND user_id = ${userId} AND kind = 'pr' AND pr_entry_id IS NULL`;

const passOnPrCards = (db, userId, entryIds) => db.run`
  UPDATE feed_items card SET pr_entry_id = heir.entry_id, at = heir.logged_at, withdrawn = false
  FROM (
    SELECT DISTINCT ON (f.box_id, p.entry_id) f.id, p.entry_id, p.logged_at
    FROM feed_items f JOIN box_members m USING (box_id, user_id)
      JOIN scoring_prs p ON p.entry_id = ANY(${entryIds}) AND ${PR_KEY} = f.pr_key AND p.logged_at >= m.joined_at
    WHERE f.user_id = ${userId} AND f.kind = 'pr' AND f.pr_entry_id IS NULL
      AND NOT EXISTS (SELECT FROM feed_items WHERE pr_entry_id = p.entry_id AND box_id = f.box_id)
    ORDER BY f.box_id, p.entry_id, f.at DESC
  ) heir WHERE card.id = heir.id`;

const insertPrCards = (db, userId, entryIds) => db.all`
  WITH my_boxes AS (
    SELECT * FROM box_members WHERE user_id = ${userId} AND NOT ${isClosed(sql`box_id`)} FOR KEY SHARE
  ), posted AS (
    INSERT INTO feed_items AS f (box_id, kind, user_id, pr_entry_id, pr_key, at, month)
    SELECT m.box_id, 'pr', p.user_id, p.entry_id, ${PR_KEY}, p.logged_at, to_char(p.date, 'YYYY-MM')
    FROM my_boxes m JOIN scoring_prs p ON p.entry_id = ANY(${entryIds}) AND p.logged_at >= m.joined_at
    ON CONFLICT (pr_entry_id, box_id) DO UPDATE SET (month, pr_key) = (excluded.month, excluded.pr_key)
      WHERE (f.month, f.pr_key) IS DISTINCT FROM (excluded.month, excluded.pr_key)
  )
  SELECT box_id FROM my_boxes WHERE leaderboard_opt_in OR monthly_opt_in`;

/**
 * Gives each of these scoring PRs a card in every box that its athlete had joined by then: that of the same day's PR that it
 * replaces, or a new one. Lists the boxes that show any of it.
 */
export const postPrCards = async (tx, userId, entryIds) =>
  (await Promise.all([passOnPrCards(tx, userId, entryIds), insertPrCards(tx, userId, entryIds)])).pop();

export const markCardRemoved = (db, id) => db.one`UPDATE feed_items SET removed = true WHERE id = ${id} RETURNING kind`;

export const insertCard = (db, card) => db.run`INSERT INTO feed_items ${inserted(card)}`;
