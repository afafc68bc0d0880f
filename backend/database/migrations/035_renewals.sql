ALTER TABLE memberships
  -- Set where an admin marked that one as paid again. Only such a renewal can be undone.
  ADD COLUMN renews_id uuid REFERENCES memberships ON DELETE SET NULL,
  -- Undoing it brings the request back.
  ADD COLUMN was_requested boolean NOT NULL DEFAULT false;

CREATE INDEX memberships_by_renewed ON memberships (renews_id) WHERE renews_id IS NOT NULL;

-- A walk-in who was let in with no plan. An open debt is owed while they are checked in and no membership has paid.
ALTER TABLE bookings ADD COLUMN debt text CHECK (debt IN ('open', 'waived'));

CREATE INDEX bookings_owed ON bookings (box_id, starts_at)
  WHERE debt = 'open' AND status = 'checked_in' AND membership_id IS NULL;
