-- A class's workouts, in order. workout_id is the main one. A workout is archived, and deleted only with its box.
ALTER TABLE classes ADD workout_ids uuid[] NOT NULL DEFAULT '{}';

UPDATE classes SET workout_ids = ARRAY[workout_id] WHERE workout_id IS NOT NULL;

-- The workout that an entry was typed for, which may have left the class since. NULL if the class had none.
ALTER TABLE draft_entries ADD workout_id uuid;

UPDATE draft_entries d SET workout_id = c.workout_id FROM classes c WHERE c.id = d.session_id;

ALTER TABLE classes ADD CONSTRAINT classes_main_is_a_part CHECK (
  CASE WHEN workout_id IS NULL THEN workout_ids = '{}' ELSE workout_id = ANY(workout_ids) END);

CREATE INDEX classes_by_part ON classes USING gin (workout_ids) WITH (fastupdate = off);

ALTER TABLE results
  DROP CONSTRAINT results_session_id_user_id_key,
  ADD UNIQUE (session_id, user_id, workout_id);

ALTER TABLE draft_entries
  DROP CONSTRAINT draft_entries_pkey,
  ADD UNIQUE NULLS NOT DISTINCT (session_id, coach_id, athlete_id, workout_id);
