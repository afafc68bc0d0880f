ALTER TABLE plans
  ADD COLUMN duration_months integer CHECK (duration_months > 0),
  ADD COLUMN classes_per_week integer CHECK (classes_per_week > 0),
  -- NULL: every type.
  ADD COLUMN class_types text[] CHECK (cardinality(class_types) > 0),
  ADD COLUMN once_per_person boolean NOT NULL DEFAULT false,
  ADD COLUMN listed boolean NOT NULL DEFAULT true,
  DROP CONSTRAINT plans_check,
  ADD CONSTRAINT plans_run_out CHECK (num_nonnulls(duration_days, duration_months, class_count) > 0),
  ADD CONSTRAINT plans_one_length CHECK (duration_days IS NULL OR duration_months IS NULL);

ALTER TABLE memberships
  -- The plan's rules as they were sold.
  ADD COLUMN duration_months integer,
  ADD COLUMN classes_per_week integer,
  ADD COLUMN class_types text[],
  ADD COLUMN once_per_person boolean NOT NULL DEFAULT false,
  -- The day of the month that its months count from, which a short month hides. It holds while end_date is anchor_end.
  ADD COLUMN anchor_day integer CHECK (anchor_day BETWEEN 1 AND 31),
  ADD COLUMN anchor_end date,
  -- [{id, from, to, note}] by date. They are in the row because every booking reads them.
  ADD COLUMN pauses jsonb NOT NULL DEFAULT '[]';

ALTER TABLE membership_ledger
  DROP CONSTRAINT membership_ledger_reason_check,
  ADD CONSTRAINT membership_ledger_reason_check CHECK (
    reason IN ('activated', 'granted', 'adjusted', 'check_in', 'check_in_undone', 'paused', 'resumed')),
  -- {from, to}: the days that were paused, or that are no longer.
  ADD COLUMN pause jsonb;
