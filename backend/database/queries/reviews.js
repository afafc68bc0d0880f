import { personWith } from '../people.js';
import { inserted, sql } from '../sql.js';

const REVIEW = sql`id, session_id, user_id, coach_id, stars, text, created_at`;

/** Review `r` counts while its author has a seat in the class and is not its coach. Either can be corrected later. */
export const REVIEW_COUNTS = sql`r.user_id IS DISTINCT FROM r.coach_id
  AND (SELECT status FROM bookings WHERE session_id = r.session_id AND user_id = r.user_id AND status <> 'cancelled')
    IN ('booked', 'checked_in')`;

export const findReview = (db, sessionId, userId) =>
  db.one`SELECT ${REVIEW} FROM reviews WHERE session_id = ${sessionId} AND user_id = ${userId}`;

export const upsertReview = (db, review) => db.one`
  INSERT INTO reviews ${inserted(review)}
  ON CONFLICT (session_id, user_id) DO UPDATE SET (stars, text) = (excluded.stars, excluded.text)
  RETURNING ${REVIEW}`;

export const deleteReview = (db, sessionId, userId) =>
  db.run`DELETE FROM reviews WHERE session_id = ${sessionId} AND user_id = ${userId}`;

/** Gives its author, its text and its class. */
export const deleteBoxReview = (db, boxId, id) => db.one`
  DELETE FROM reviews r USING classes c WHERE r.id = ${id} AND c.id = r.session_id AND c.box_id = ${boxId}
  RETURNING r.user_id, r.text, r.session_id, c.type, c.starts_at AS start`;

export const deleteClassReviews = (db, sessionIds) => db.run`DELETE FROM reviews WHERE session_id = ANY(${sessionIds})`;

/** The last class that someone attended in a box, if it started after `since` and is theirs to review still. */
export const findClassToReview = (db, { boxId, userId, since, now }) => db.one`
  SELECT c.id, c.type, c.starts_at AS start, ${personWith(sql`c.coach_id`)} AS coach
  FROM classes c
  WHERE c.id = (
      SELECT session_id FROM bookings
      WHERE user_id = ${userId} AND starts_at > ${since} AND ends_at <= ${now}
        AND box_id = ${boxId} AND status = 'checked_in'
      ORDER BY starts_at DESC LIMIT 1)
    AND c.coach_id IS DISTINCT FROM ${userId}
    AND NOT EXISTS (SELECT FROM reviews WHERE session_id = c.id AND user_id = ${userId})`;

export const followClassCoaches = (db, sessionIds) => db.run`
  UPDATE reviews r SET coach_id = c.coach_id FROM classes c
  WHERE c.id = r.session_id AND r.session_id = ANY(${sessionIds}) AND r.coach_id IS DISTINCT FROM c.coach_id`;
