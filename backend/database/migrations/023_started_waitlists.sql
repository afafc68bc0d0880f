-- A waitlist place blocks nothing once its class has started. A constraint cannot read the clock, so it guards seats.
ALTER TABLE bookings
  DROP CONSTRAINT bookings_never_overlap,
  ADD CONSTRAINT bookings_never_overlap EXCLUDE USING gist (user_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status IN ('booked', 'checked_in')) DEFERRABLE INITIALLY DEFERRED,
  -- What it takes to undo a wrong walk-in.
  ADD COLUMN is_walk_in boolean NOT NULL DEFAULT false,
  ADD COLUMN has_added_spot boolean NOT NULL DEFAULT false;
