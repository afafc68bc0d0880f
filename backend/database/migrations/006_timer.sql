CREATE TABLE timer_sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Made on the device, so it is only trusted to be unique for its owner.
  id uuid NOT NULL,
  mode text NOT NULL CHECK (mode IN ('for_time', 'amrap', 'emom', 'tabata', 'rft', 'stopwatch', 'countdown')),
  config jsonb NOT NULL,
  at timestamptz NOT NULL,
  -- The day on the athlete's phone, which the streak counts.
  date date NOT NULL,
  elapsed_sec integer NOT NULL,
  rounds_done integer NOT NULL DEFAULT 0,
  reps_done integer NOT NULL DEFAULT 0,
  splits integer[] NOT NULL DEFAULT '{}',
  title text,
  -- Equal for sessions whose results can be compared.
  workout_key text COLLATE "C",
  session_id uuid REFERENCES classes ON DELETE SET NULL,
  -- The solo score. A class's is in `results`.
  result jsonb,
  PRIMARY KEY (user_id, id)
);

CREATE INDEX timer_sessions_by_time ON timer_sessions (user_id, at, id);
CREATE INDEX timer_sessions_by_mode ON timer_sessions (user_id, mode, at, id) INCLUDE (elapsed_sec);
CREATE INDEX timer_sessions_by_date ON timer_sessions (user_id, date);
CREATE INDEX timer_sessions_by_class ON timer_sessions (session_id) WHERE session_id IS NOT NULL;
