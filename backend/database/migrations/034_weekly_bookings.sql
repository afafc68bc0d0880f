-- One row for each weekday. rules/src/weekly/periods.js describes the fields.
CREATE TABLE weekly_bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Seats are given in this order.
  arrival bigint GENERATED ALWAYS AS IDENTITY,
  box_id uuid NOT NULL,
  user_id uuid NOT NULL,
  weekday integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
  periods jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  due_at timestamptz NOT NULL DEFAULT 'epoch',
  reached_through date,
  ends_on date,
  lapses_on date,
  refusals jsonb NOT NULL DEFAULT '[]',
  told jsonb NOT NULL DEFAULT '[]',
  stopped_by jsonb,
  FOREIGN KEY (box_id, user_id) REFERENCES box_members ON DELETE CASCADE
);
CREATE INDEX weekly_bookings_by_member ON weekly_bookings (user_id, box_id);
CREATE INDEX weekly_bookings_by_box ON weekly_bookings (box_id, due_at);
CREATE INDEX weekly_bookings_due ON weekly_bookings (due_at) WHERE stopped_by IS NULL;

CREATE TABLE away_ranges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  from_date date NOT NULL,
  to_date date NOT NULL CHECK (to_date >= from_date),
  UNIQUE (user_id, from_date, to_date)
);

-- How each series has moved and split. A weekly booking that is made before such a week has come still has to follow.
CREATE TABLE series_edits (
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  edit jsonb NOT NULL,
  PRIMARY KEY (box_id, position)
);

-- Cancelled by the member or by staff, and not by a rule. No weekly booking takes that class again.
ALTER TABLE bookings ADD COLUMN is_given_up boolean NOT NULL DEFAULT false;
UPDATE bookings SET is_given_up = true WHERE status = 'cancelled';
