import { searchKey } from '@kettlehour/rules/typed';
import { assigned, inserted, sql } from '../sql.js';

/** Workout `w`. */
export const WORKOUT = sql`json_build_object(
  'id', w.id, 'boxId', w.box_id, 'title', w.title, 'format', w.format, 'scoreType', w.score_type,
  'description', w.description,
  'bands', CASE WHEN w.elite IS NOT NULL THEN json_build_object('elite', w.elite, 'advanced', w.advanced) END,
  'capSec', w.cap_sec, 'rounds', w.rounds, 'workSec', w.work_sec, 'restSec', w.rest_sec,
  'repsPerRound', w.reps_per_round)`;

const rowOf = ({ bands, description, ...fields }) => ({
  ...fields,
  description: description ?? '',
  searchKey: searchKey(`${fields.title}/${description ?? ''}`),
  elite: bands?.elite ?? null,
  advanced: bands?.advanced ?? null,
});

const current = (boxId) =>
  sql`SELECT ${WORKOUT} AS workout, w.position FROM workouts w WHERE w.box_id = ${boxId} AND NOT w.archived`;

/** Rows of `workout` and `position`, newest first. */
export const listWorkouts = (db, boxId, { search, cursor }, size) => db.all`
  ${current(boxId)}
    ${search ? sql`AND strpos(w.search_key, ${searchKey(search)}) > 0` : sql``}
    ${cursor ? sql`AND w.position < ${cursor[0]}` : sql``}
  ORDER BY w.position DESC LIMIT ${size + 1}`;

export const findWorkout = async (db, boxId, id) => (await db.one`${current(boxId)} AND w.id = ${id}`)?.workout;

export const insertWorkout = async (db, workout) =>
  (await db.one`INSERT INTO workouts AS w ${inserted(rowOf(workout))} RETURNING ${WORKOUT} AS workout`).workout;

export const updateWorkout = async (db, id, workout) =>
  (await db.one`UPDATE workouts w SET ${assigned(rowOf(workout))} WHERE id = ${id} RETURNING ${WORKOUT} AS workout`)
    .workout;

export const archiveWorkout = (db, id) => db.run`UPDATE workouts SET archived = true WHERE id = ${id}`;
