ALTER TABLE timer_sessions
  DROP CONSTRAINT timer_sessions_mode_check,
  ADD CHECK (mode IN ('for_time', 'amrap', 'emom', 'tabata', 'rft', 'stopwatch', 'countdown', 'intervals')),
  ADD round_reps integer[] NOT NULL DEFAULT '{}',
  -- For each split of a plan, its step, counted from 0 through all rounds.
  ADD split_steps integer[] NOT NULL DEFAULT '{}',
  -- The part of the class that it is or was linked to. It is only ever compared, so it needs no foreign key.
  ADD workout_id uuid;

UPDATE timer_sessions t SET workout_id = c.workout_id FROM classes c WHERE c.id = t.session_id;

-- A plan's key can be too long for an index entry.
CREATE INDEX timer_sessions_by_workout ON timer_sessions (user_id, md5(workout_key), at, id)
  WHERE workout_key IS NOT NULL;

ALTER TABLE workouts
  DROP CONSTRAINT workouts_format_check,
  ADD CHECK (format IN ('for_time', 'amrap', 'emom', 'tabata', 'rft', 'intervals', 'strength', 'untimed')),
  ADD blocks json;
