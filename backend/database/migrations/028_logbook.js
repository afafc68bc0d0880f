import { fieldsFromWorkout, movementOf } from '@kettlehour/rules/logbook/matching';
import { dateIn } from '@kettlehour/rules/time';

const TABLES = `
  ALTER TABLE movements
    DROP CONSTRAINT movements_kinds_check,
    ADD CHECK (cardinality(kinds) > 0 AND kinds <@ '{1rm,max_weight,max_reps,time,hold,distance,calories}');

  INSERT INTO movements (id, name, category, kinds, aliases)
  SELECT md5('movement ' || name)::uuid, name, 'gymnastics', '{hold}', aliases::text[] FROM (VALUES
    ('Plank', '{}'), ('Wall Sit', '{}'), ('Dead Hang', '{Bar Hang}'), ('L-sit', '{}'),
    ('Handstand Hold', '{}'), ('Hollow Hold', '{Hollow Body}')) AS hold (name, aliases);

  -- A typed entry has a kind, a value and a unit. Any other has a score, or only the text of one.
  ALTER TABLE pr_entries RENAME TO logbook_entries;
  ALTER TABLE logbook_entries
    ALTER id SET DEFAULT gen_random_uuid(),
    ALTER movement_id DROP NOT NULL,
    ALTER kind DROP NOT NULL,
    ALTER value DROP NOT NULL,
    ALTER unit DROP NOT NULL,
    -- With none, an entry earns no card and no points.
    ALTER logged_at DROP NOT NULL,
    DROP CONSTRAINT pr_entries_kind_check,
    DROP CONSTRAINT pr_entries_unit_check,
    ADD source text NOT NULL DEFAULT 'typed',
    -- The result or timer session. These three are no foreign keys, because an entry outlives its box.
    ADD origin_id uuid,
    ADD session_id uuid,
    ADD workout_id uuid,
    ADD title text,
    -- Of a typed entry. A score has its own.
    ADD rx boolean NOT NULL DEFAULT true,
    ADD score jsonb,
    ADD score_text text,
    ADD reps_per_round integer,
    -- Known to be no better than an earlier entry, so that later ones can be judged without it.
    ADD outdone boolean NOT NULL DEFAULT false,
    -- Counts one person's changes, with their removals.
    ADD version bigint,
    ADD CHECK (num_nonnulls(kind, value, unit) = CASE source WHEN 'typed' THEN 3 ELSE 0 END);

  -- Tells phones that an entry was deleted, or has left this movement or workout for another.
  CREATE TABLE logbook_removals (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    version bigint NOT NULL,
    entry_id uuid NOT NULL,
    arrival bigint NOT NULL,
    movement_id uuid,
    workout_id uuid,
    PRIMARY KEY (user_id, version)
  );

  -- Stays when a session loses its class, whose entry stands for both while their scores agree.
  ALTER TABLE timer_sessions ADD last_session_id uuid;
  UPDATE timer_sessions SET last_session_id = session_id WHERE session_id IS NOT NULL;
  CREATE INDEX timer_sessions_unlinked ON timer_sessions (last_session_id)
    WHERE session_id IS NULL AND last_session_id IS NOT NULL;

  UPDATE feed_items SET pr_key = regexp_replace(pr_key, '/(1rm|max_weight)/', '/load/') WHERE pr_key IS NOT NULL;
  CREATE INDEX feed_without_pr ON feed_items (user_id) WHERE kind = 'pr' AND pr_entry_id IS NULL`;

const MATCH = 'title text, "movementId" uuid, "repsPerRound" integer';

const CLASS_ENTRIES = `
  INSERT INTO logbook_entries
    (user_id, source, origin_id, session_id, workout_id, date, title, movement_id, reps_per_round, note, score)
  SELECT r.user_id, 'class', r.id, c.id, w.id, c.date, w.title, w."movementId", w."repsPerRound", r.note,
    jsonb_build_object('scoreType', r.score_type, 'rx', r.rx, 'capped', r.capped, 'scoreSec', r.score_sec,
      'rounds', r.rounds, 'reps', r.reps, 'sets', r.sets, 'calories', r.calories, 'meters', r.meters)
  FROM results r
  JOIN json_to_recordset($1) AS c (id uuid, date date) ON c.id = r.session_id
  JOIN json_to_recordset($2) AS w (id uuid, ${MATCH}) ON w.id = r.workout_id
  JOIN bookings b ON b.session_id = r.session_id AND b.user_id = r.user_id AND b.status = 'checked_in'
  ORDER BY b.starts_at, r.arrival`;

const SOLO_ENTRIES = `
  INSERT INTO logbook_entries (user_id, source, origin_id, date, title, movement_id, reps_per_round, note, score)
  SELECT t.user_id, 'solo', t.id, t.date, t.title, w."movementId", w."repsPerRound", t.result ->> 'note', t.result - 'note'
  FROM timer_sessions t
  LEFT JOIN json_to_recordset($1) AS w ("scoreType" text, ${MATCH})
    ON w.title = t.title AND w."scoreType" = t.result ->> 'scoreType'
  WHERE t.result IS NOT NULL AND t.session_id IS NULL ORDER BY t.at`;

const OWN_CANDIDATES = `
  SELECT e.title, e.score ->> 'scoreType' AS "scoreType", json_agg(e.id) AS ids, own.movements
  FROM logbook_entries e JOIN (
    SELECT user_id, jsonb_agg(jsonb_build_object('id', id, 'name', name, 'kinds', kinds, 'own', true) ORDER BY id) AS movements
    FROM movements GROUP BY user_id) own USING (user_id)
  WHERE e.movement_id IS NULL GROUP BY 1, 2, own.movements`;

const OWN_MATCHES = `
  UPDATE logbook_entries e SET movement_id = found."movementId"
  FROM json_to_recordset($1) AS found (id uuid, "movementId" uuid) WHERE e.id = found.id`;

const VERSIONS_AND_INDEXES = `
  UPDATE logbook_entries e SET version = counted.version
  FROM (SELECT id, row_number() OVER (PARTITION BY user_id ORDER BY arrival) AS version FROM logbook_entries) counted
  WHERE counted.id = e.id;
  ALTER TABLE logbook_entries ALTER version SET NOT NULL, ADD UNIQUE (user_id, version);

  DROP INDEX pr_entries_user_id_arrival_idx, pr_entries_movement_id_user_id_idx;
  CREATE UNIQUE INDEX logbook_by_origin ON logbook_entries (origin_id, user_id) WHERE origin_id IS NOT NULL;
  CREATE INDEX logbook_by_date ON logbook_entries (user_id, date, arrival);
  CREATE INDEX logbook_by_movement ON logbook_entries (movement_id, user_id, date, arrival) WHERE movement_id IS NOT NULL;
  CREATE INDEX logbook_leaders ON logbook_entries (movement_id, user_id, date) WHERE movement_id IS NOT NULL AND NOT outdone;
  CREATE INDEX logbook_by_title ON logbook_entries (user_id, title) WHERE movement_id IS NULL;
  CREATE INDEX logbook_typed ON logbook_entries (user_id, arrival) WHERE source = 'typed'`;

// Stored results become entries. Their dates and benchmarks come from the rules.
export const up = async ({ db }) => {
  await db.query(TABLES);
  const catalogue = await db.select('SELECT id, name, kinds FROM movements WHERE user_id IS NULL');
  const matched = async (query) =>
    JSON.stringify(
      (await db.select(query)).map((workout) => ({ ...workout, ...fieldsFromWorkout(workout, catalogue) })),
    );

  const classes = await db.select(`
    SELECT c.id, iso(c.starts_at) AS start, b.time_zone AS zone FROM classes c JOIN boxes b ON b.id = c.box_id
    WHERE c.id IN (SELECT session_id FROM results)`);
  await db.query(CLASS_ENTRIES, [
    JSON.stringify(classes.map(({ id, start, zone }) => ({ id, date: dateIn(start, zone) }))),
    await matched(`
      SELECT id, title, score_type AS "scoreType", movement_id AS "movementId", reps_per_round AS "repsPerRound"
      FROM workouts WHERE id IN (SELECT workout_id FROM results)`),
  ]);
  await db.query(SOLO_ENTRIES, [
    await matched(`SELECT DISTINCT title, result ->> 'scoreType' AS "scoreType" FROM timer_sessions`),
  ]);
  const ownMatches = (await db.select(OWN_CANDIDATES)).flatMap(({ ids, movements, ...workout }) => {
    const movement = movementOf(workout, movements);
    return movement ? ids.map((id) => ({ id, movementId: movement.id })) : [];
  });
  await db.query(OWN_MATCHES, [JSON.stringify(ownMatches)]);
  await db.query(VERSIONS_AND_INDEXES);
};
