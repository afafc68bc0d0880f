import { searchable, searchStems } from '@kettlehour/rules/search';
import { hasWordsSql, suitsTrigrams } from '../search.js';
import { assigned, inserted, sql } from '../sql.js';

/** Workout `w`. */
export const WORKOUT = sql`json_build_object(
  'id', w.id, 'boxId', w.box_id, 'title', w.title, 'format', w.format, 'scoreType', w.score_type,
  'description', w.description,
  'bands', CASE WHEN w.elite IS NOT NULL THEN json_build_object('elite', w.elite, 'advanced', w.advanced) END,
  'divisionBands', w.division_bands,
  'capSec', w.cap_sec, 'rounds', w.rounds, 'workSec', w.work_sec, 'restSec', w.rest_sec, 'blocks', w.blocks,
  'repsPerRound', w.reps_per_round, 'bandUnit', w.band_unit, 'movementId', w.movement_id, 'sets', w.sets)`;

/** The workouts of class `c`, in order. */
export const PARTS = sql`to_json(ARRAY(
  SELECT (SELECT ${WORKOUT} FROM workouts w WHERE w.id = part.id) FROM unnest(c.workout_ids) WITH ORDINALITY part (id, place)
  ORDER BY part.place))`;

const rowOf = ({ bands, description, sets, blocks, ...fields }) => ({
  ...fields,
  description: description ?? '',
  searchKey: searchable(`${fields.title}/${description ?? ''}`),
  sets: sets && JSON.stringify(sets),
  blocks: blocks && JSON.stringify(blocks),
  elite: bands?.elite ?? null,
  advanced: bands?.advanced ?? null,
});

const current = (boxId) => sql`workouts w WHERE w.box_id = ${boxId} AND NOT w.archived`;

const PAGES_TRIED_FIRST = 10;

/** A common word fills its page from the newest workouts. Only a rarer one has the index find every match. */
const enoughMatches = (workouts, matches, size) => sql`
  WITH newest AS (
    SELECT * FROM (${workouts} ORDER BY w.position DESC LIMIT ${size * PAGES_TRIED_FIRST}) w
    WHERE ${matches} ORDER BY w.position DESC LIMIT ${size + 1})
  SELECT * FROM newest WHERE (SELECT count(*) FROM newest) > ${size}
  UNION ALL (${workouts} AND ${matches} AND (SELECT count(*) FROM newest) <= ${size} OFFSET 0)`;

/** Rows of `workout` and `position`, newest first. */
export const listWorkouts = (db, boxId, { search, cursor }, size) => {
  const workouts = sql`SELECT * FROM ${current(boxId)} ${cursor ? sql`AND w.position < ${cursor[0]}` : sql``}`;
  const words = searchStems(search ?? '');
  const matches = hasWordsSql(sql`w.search_key`, words);
  const found = words.some(suitsTrigrams) ? enoughMatches(workouts, matches, size) : sql`${workouts} AND ${matches}`;
  return db.all`
    SELECT ${WORKOUT} AS workout, w.position
    FROM (SELECT * FROM (${found}) w ORDER BY w.position DESC LIMIT ${size + 1}) w ORDER BY w.position DESC`;
};

export const findWorkout = async (db, boxId, id) =>
  (await db.one`SELECT ${WORKOUT} AS workout FROM ${current(boxId)} AND w.id = ${id}`)?.workout;

/** Deleted ones too, which a class may still have. */
export const listWorkoutKinds = (db, boxId, ids) => db.all`
  SELECT w.id, w.score_type, w.archived FROM unnest(${ids}::uuid[]) wanted (id),
    LATERAL (SELECT * FROM workouts WHERE id = wanted.id OFFSET 0) w
  WHERE w.box_id = ${boxId}`;

export const insertWorkout = async (db, workout) =>
  (await db.one`INSERT INTO workouts AS w ${inserted(rowOf(workout))} RETURNING ${WORKOUT} AS workout`).workout;

export const updateWorkout = async (db, id, workout) =>
  (await db.one`UPDATE workouts w SET ${assigned(rowOf(workout))} WHERE id = ${id} RETURNING ${WORKOUT} AS workout`)
    .workout;

export const archiveWorkout = (db, id) => db.run`UPDATE workouts SET archived = true WHERE id = ${id}`;
