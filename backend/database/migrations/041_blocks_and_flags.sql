-- `user_id` has blocked `blocked_id`, and neither sees the other in any box.
CREATE TABLE blocked_people (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (blocked_id <> user_id),
  -- As it was then, so that a new name cannot reach the blocker.
  name text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, blocked_id)
);

CREATE INDEX blocked_people_by_blocked ON blocked_people (blocked_id, user_id);

-- A name, photo or card that was reported to a box's admins, as it was then. Closing a flag deletes it.
CREATE TABLE flags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  box_id uuid NOT NULL,
  person_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('name', 'photo', 'card')),
  -- The name, the photo's digest or the card's id. Reports of the same thing share a flag.
  target text NOT NULL,
  name text NOT NULL,
  photo_id uuid UNIQUE,
  jpeg bytea,
  card jsonb,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (box_id, person_id, kind, target),
  FOREIGN KEY (box_id, person_id) REFERENCES box_members ON DELETE CASCADE
);

CREATE INDEX flags_in_order ON flags (box_id, created_at, id);

CREATE TABLE flag_senders (
  flag_id uuid NOT NULL REFERENCES flags ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  note text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (flag_id, user_id)
);

CREATE INDEX flag_senders_by_user ON flag_senders (user_id);

-- Taken off the feed by an admin. Unlike a withdrawn card, it keeps its points and never comes back.
ALTER TABLE feed_items ADD removed boolean NOT NULL DEFAULT false;
