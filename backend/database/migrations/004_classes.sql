-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TABLE workouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  format text NOT NULL CHECK (format IN ('for_time', 'amrap', 'emom', 'tabata', 'rft')),
  score_type text NOT NULL CHECK (score_type IN ('time', 'rounds_reps', 'reps')),
  description text NOT NULL DEFAULT '',
  -- The title and description with no case, accents or spaces.
  search_key text NOT NULL DEFAULT '',
  -- Band thresholds: seconds for a time score, total reps otherwise.
  elite integer,
  advanced integer,
  cap_sec integer,
  rounds integer,
  work_sec integer,
  rest_sec integer,
  reps_per_round integer,
  -- A deleted workout is archived, since past classes and results still show it.
  archived boolean NOT NULL DEFAULT false,
  CHECK ((elite IS NULL) = (advanced IS NULL))
);

CREATE INDEX workouts_by_box ON workouts (box_id, position);
CREATE INDEX workouts_search ON workouts USING gin (box_id, search_key gin_trgm_ops) WITH (fastupdate = off);

-- The pattern from which classes after filled_through are made. Days up to it are never filled again, so a deleted
-- class stays deleted.
CREATE TABLE class_series (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  type text NOT NULL,
  coach_id uuid REFERENCES users ON DELETE SET NULL,
  weekdays integer[] NOT NULL,
  times text[] NOT NULL,
  from_date date NOT NULL,
  until_date date,
  duration_min integer NOT NULL CHECK (duration_min > 0),
  capacity integer NOT NULL CHECK (capacity BETWEEN 1 AND 100),
  filled_through date NOT NULL
);

CREATE INDEX class_series_by_box ON class_series (box_id);

CREATE TABLE classes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  type text NOT NULL,
  coach_id uuid REFERENCES users ON DELETE SET NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  duration_min integer GENERATED ALWAYS AS (extract(epoch FROM ends_at - starts_at) / 60) STORED,
  capacity integer NOT NULL CHECK (capacity BETWEEN 1 AND 100),
  workout_id uuid REFERENCES workouts DEFERRABLE INITIALLY DEFERRED,
  series_id uuid REFERENCES class_series DEFERRABLE INITIALLY DEFERRED,
  -- Its place in the series as local date and time ('2027-03-08T06:00'). Moving this class alone keeps it.
  slot text COLLATE "C",
  -- Rises with every change to the class or its bookings.
  version integer NOT NULL DEFAULT 0,
  UNIQUE (id, box_id, starts_at, ends_at)
);

CREATE INDEX classes_by_box ON classes (box_id, starts_at);
CREATE INDEX classes_by_coach ON classes (coach_id, starts_at);
CREATE INDEX classes_by_series ON classes (series_id, slot);
CREATE INDEX classes_by_workout ON classes (workout_id);

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Waitlist positions are derived from this order.
  arrival bigint GENERATED ALWAYS AS IDENTITY,
  session_id uuid NOT NULL,
  -- Copies of the class's columns, which the foreign key keeps true.
  box_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- A 'waitlisted' row has lapsed once ends_at has passed: reads leave it out.
  status text NOT NULL CHECK (status IN ('booked', 'waitlisted', 'cancelled', 'checked_in', 'absent')),
  membership_id uuid REFERENCES memberships ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (session_id, box_id, starts_at, ends_at) REFERENCES classes (id, box_id, starts_at, ends_at)
    ON UPDATE CASCADE ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  -- Deferred, because a switch or a move passes through an overlap on its way.
  CONSTRAINT bookings_never_overlap EXCLUDE USING gist (user_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status IN ('booked', 'waitlisted', 'checked_in')) DEFERRABLE INITIALLY DEFERRED
);

CREATE UNIQUE INDEX bookings_one_live ON bookings (session_id, user_id) INCLUDE (status) WHERE status <> 'cancelled';
CREATE INDEX bookings_by_class ON bookings (session_id, arrival);
CREATE INDEX bookings_by_member ON bookings (user_id, starts_at);
CREATE INDEX bookings_by_membership ON bookings (membership_id, starts_at);
CREATE INDEX bookings_attended ON bookings (box_id, starts_at) INCLUDE (user_id) WHERE status = 'checked_in';
