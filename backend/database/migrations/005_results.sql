-- Results of classes. A solo result is kept with its timer session.
CREATE TABLE results (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Equal scores rank in this order.
  arrival bigint GENERATED ALWAYS AS IDENTITY,
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  workout_id uuid NOT NULL REFERENCES workouts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  score_type text NOT NULL,
  score_sec integer,
  rounds integer,
  reps integer,
  capped boolean NOT NULL DEFAULT false,
  rx boolean NOT NULL,
  entered_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (session_id, user_id),
  CHECK ((score_sec IS NOT NULL) = (score_type = 'time' AND NOT capped)),
  CHECK ((rounds IS NOT NULL) = (score_type = 'rounds_reps')),
  CHECK ((reps IS NULL) = (score_sec IS NOT NULL))
);

CREATE INDEX results_by_athlete ON results (user_id, created_at);
CREATE INDEX results_by_workout ON results (workout_id, user_id);
CREATE INDEX results_by_enterer ON results (entered_by);
CREATE INDEX results_by_box ON results (box_id);
