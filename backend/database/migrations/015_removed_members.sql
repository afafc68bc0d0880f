-- Whom an admin has removed. The row bars that account from joining again.
CREATE TABLE removed_members (
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  removed_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, box_id)
);
CREATE INDEX removed_members_in_order ON removed_members (box_id, removed_at, user_id);
