-- A row per athlete, so that two devices merge and a deleted account takes its own scores along.
CREATE TABLE draft_entries (
  box_id uuid NOT NULL,
  session_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  coach_id uuid NOT NULL,
  athlete_id uuid NOT NULL,
  -- NULL: posted or discarded.
  typed jsonb,
  edited_at timestamptz NOT NULL,
  PRIMARY KEY (session_id, coach_id, athlete_id),
  FOREIGN KEY (box_id, coach_id) REFERENCES box_members ON DELETE CASCADE,
  FOREIGN KEY (box_id, athlete_id) REFERENCES box_members ON DELETE CASCADE
);

CREATE INDEX draft_entries_open ON draft_entries (box_id, coach_id) WHERE typed IS NOT NULL;
CREATE INDEX draft_entries_by_coach ON draft_entries (box_id, coach_id);
CREATE INDEX draft_entries_by_athlete ON draft_entries (box_id, athlete_id);

CREATE TABLE coach_notes (
  id uuid PRIMARY KEY,
  arrival bigint GENERATED ALWAYS AS IDENTITY,
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  athlete_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  coach_id uuid REFERENCES users ON DELETE SET NULL,
  text text NOT NULL,
  at timestamptz NOT NULL
);

CREATE INDEX coach_notes_by_athlete ON coach_notes (athlete_id, box_id, arrival);
CREATE INDEX coach_notes_by_coach ON coach_notes (coach_id);
CREATE INDEX coach_notes_by_box ON coach_notes (box_id);
