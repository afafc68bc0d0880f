-- A line now also records a change of dates, which a membership with no balance can have too.
ALTER TABLE membership_ledger
  ALTER COLUMN balance DROP NOT NULL,
  -- {from: {start, end}, to: {start, end}}. NULL: the dates stayed.
  ADD COLUMN dates jsonb;
