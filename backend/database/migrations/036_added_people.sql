-- Someone whom staff added has no account: no sign-in address and no password. They belong to that box and go with it.
ALTER TABLE users
  ALTER email DROP NOT NULL,
  ALTER password_hash DROP NOT NULL,
  ADD owner_box_id uuid REFERENCES boxes ON DELETE CASCADE,
  ADD CONSTRAINT users_account_or_box CHECK (
    num_nonnulls(email, password_hash) = CASE WHEN owner_box_id IS NULL THEN 2 ELSE 0 END);
CREATE INDEX users_by_owner ON users (owner_box_id) WHERE owner_box_id IS NOT NULL;

-- What the box knows of a person. It stays when an account takes the person over.
ALTER TABLE box_members
  -- The name that they had before that.
  ADD contact_name text,
  ADD contact_email text,
  ADD contact_phone text,
  -- Stands before joined_at, which for an added person is when they were added.
  ADD member_since date,
  -- They trained here before the box kept its records in the app.
  ADD is_veteran boolean NOT NULL DEFAULT false,
  ADD is_guest boolean NOT NULL DEFAULT false;
CREATE INDEX guests_by_box ON box_members (box_id) WHERE is_guest;

-- An invitation is to contact_email. That it was declined is kept from the box, since it takes an account to decline.
ALTER TABLE box_members ADD invitation_id uuid, ADD invited_at timestamptz, ADD declined_at timestamptz;
CREATE UNIQUE INDEX invitations_by_id ON box_members (invitation_id) WHERE invitation_id IS NOT NULL;
CREATE INDEX invitations_by_address ON box_members (contact_email) WHERE invitation_id IS NOT NULL;

-- The last day's invitations. They count against the box and the sender, whatever has become of the other.
CREATE TABLE invitation_counts (
  box_id uuid REFERENCES boxes ON DELETE SET NULL,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  count integer NOT NULL,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON invitation_counts (box_id);
CREATE INDEX ON invitation_counts (sender_id);

-- Came with a merge or a take-over, and so earns no points and no place on a public board.
ALTER TABLE bookings ADD is_carried boolean NOT NULL DEFAULT false;
ALTER TABLE results ADD is_carried boolean NOT NULL DEFAULT false;
DROP INDEX bookings_attended;
CREATE INDEX bookings_attended ON bookings (box_id, starts_at) INCLUDE (user_id, is_carried) WHERE status = 'checked_in';
