import { person } from '../people.js';
import { inserted, sql } from '../sql.js';

/** Note `n` with its author. */
export const NOTE = sql`json_build_object(
  'id', n.id, 'athleteId', n.athlete_id, 'coachId', n.coach_id, 'text', n.text, 'at', iso(n.at),
  'coach', (SELECT ${person('author')} FROM users author WHERE author.id = n.coach_id))`;

export const listNotes = async (db, boxId, athleteId) =>
  (
    await db.all`
      SELECT ${NOTE} AS note FROM coach_notes n
      WHERE n.athlete_id = ${athleteId} AND n.box_id = ${boxId} ORDER BY n.arrival DESC`
  ).map(({ note }) => note);

/** Gives nothing where the id is that of another author's, box's or athlete's note. */
export const upsertNote = async (db, note) =>
  (
    await db.one`
      INSERT INTO coach_notes AS n ${inserted(note)}
      ON CONFLICT (id) DO UPDATE SET text = excluded.text
      WHERE (n.box_id, n.coach_id, n.athlete_id) = (excluded.box_id, excluded.coach_id, excluded.athlete_id)
      RETURNING ${NOTE} AS note`
  )?.note;

export const deleteNote = (db, id) => db.one`DELETE FROM coach_notes WHERE id = ${id} RETURNING coach_id, athlete_id`;
