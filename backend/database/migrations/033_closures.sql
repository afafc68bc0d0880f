CREATE TABLE closures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  from_date date NOT NULL,
  to_date date NOT NULL CHECK (to_date >= from_date),
  reason text NOT NULL
);
CREATE INDEX closures_by_box ON closures (box_id, to_date);

-- A closed class is hidden, not deleted, so that it follows its series and comes back whole.
ALTER TABLE classes ADD COLUMN closed boolean NOT NULL DEFAULT false;

ALTER TABLE bookings ADD COLUMN cancelled_by_closure boolean NOT NULL DEFAULT false;

CREATE TABLE announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  arrival bigint GENERATED ALWAYS AS IDENTITY,
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  -- Null for one to the whole box.
  session_id uuid REFERENCES classes ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null once it is taken down. The row still counts towards the daily limit.
  text text,
  until_date date,
  email boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX announcements_by_box ON announcements (box_id, created_at);
CREATE INDEX announcements_by_class ON announcements (session_id) WHERE session_id IS NOT NULL;
CREATE INDEX announcements_by_author ON announcements (user_id);

ALTER TABLE notification_prefs ADD COLUMN announcements boolean NOT NULL DEFAULT true;
