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
