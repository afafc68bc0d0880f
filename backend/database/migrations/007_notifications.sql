-- The words are made when a row is read, so it holds nobody's name.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  arrival bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  box_id uuid REFERENCES boxes ON DELETE CASCADE,
  -- Whom the message names.
  person_id uuid REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  data jsonb NOT NULL,
  -- A person is told once per key.
  key text,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX notifications_in_order ON notifications (user_id, created_at, arrival);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE read_at IS NULL;
CREATE UNIQUE INDEX notifications_once ON notifications (key, user_id) WHERE key IS NOT NULL;
CREATE INDEX notifications_by_box ON notifications (box_id);
CREATE INDEX notifications_by_person ON notifications (person_id) WHERE person_id IS NOT NULL;

-- With no row, every toggle is on.
CREATE TABLE notification_prefs (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  class_reminder boolean NOT NULL DEFAULT true,
  waitlist boolean NOT NULL DEFAULT true,
  renewal boolean NOT NULL DEFAULT true,
  community boolean NOT NULL DEFAULT true
);

-- A signed-in phone that shows class reminders itself.
CREATE TABLE devices (
  login_id uuid PRIMARY KEY REFERENCES logins ON DELETE CASCADE,
  push_token text
);

CREATE TABLE calendar_links (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- New with each link, so a phone can tell whether the address that it kept still works.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE
);

CREATE INDEX classes_by_start ON classes (starts_at);
CREATE INDEX bookings_trained ON bookings (user_id, box_id, starts_at) WHERE status = 'checked_in';
