ALTER TABLE workouts
  DROP CONSTRAINT workouts_format_check,
  ADD CONSTRAINT workouts_format_check
    CHECK (format IN ('for_time', 'amrap', 'emom', 'tabata', 'rft', 'strength', 'untimed')),
  DROP CONSTRAINT workouts_score_type_check,
  ADD CONSTRAINT workouts_score_type_check
    CHECK (score_type IN ('time', 'rounds_reps', 'reps', 'load', 'calories', 'distance', 'hold', 'none')),
  ALTER elite TYPE numeric,
  ALTER advanced TYPE numeric,
  -- Of a load's bands. Null counts as kg.
  ADD band_unit text CHECK (band_unit IN ('kg', 'lb')),
  -- The lift or benchmark, from the catalogue.
  ADD movement_id uuid REFERENCES movements,
  -- [{ reps, percent? }]
  ADD sets jsonb;

CREATE INDEX workouts_by_movement ON workouts (movement_id, box_id);

ALTER TABLE results
  ALTER score_sec TYPE numeric,
  -- [{ reps, load, unit, failed }]
  ADD sets jsonb,
  ADD calories integer,
  ADD meters integer,
  -- For the athlete and the staff only.
  ADD note text,
  DROP CONSTRAINT results_check,
  DROP CONSTRAINT results_check2,
  ADD CONSTRAINT results_time_check CHECK ((score_sec IS NOT NULL) = (score_type IN ('time', 'hold') AND NOT capped)),
  ADD CONSTRAINT results_reps_check CHECK ((reps IS NOT NULL) = (score_type IN ('rounds_reps', 'reps') OR capped)),
  ADD CONSTRAINT results_sets_check CHECK ((sets IS NOT NULL) = (score_type = 'load')),
  ADD CONSTRAINT results_calories_check CHECK ((calories IS NOT NULL) = (score_type = 'calories')),
  ADD CONSTRAINT results_meters_check CHECK ((meters IS NOT NULL) = (score_type = 'distance'));

UPDATE timer_sessions SET result = result || jsonb_build_object(
  'scoreType', CASE
    WHEN result ->> 'capped' = 'true' OR result ->> 'scoreSec' IS NOT NULL THEN 'time'
    WHEN result ->> 'rounds' IS NOT NULL THEN 'rounds_reps'
    ELSE 'reps' END,
  'sets', NULL, 'calories', NULL, 'meters', NULL)
WHERE result IS NOT NULL;
