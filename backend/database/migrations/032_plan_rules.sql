ALTER TABLE plans
  ADD COLUMN duration_months integer CHECK (duration_months > 0),
  DROP CONSTRAINT plans_check,
  ADD CONSTRAINT plans_run_out CHECK (num_nonnulls(duration_days, duration_months, class_count) > 0),
  ADD CONSTRAINT plans_one_length CHECK (duration_days IS NULL OR duration_months IS NULL);

ALTER TABLE memberships
  ADD COLUMN duration_months integer,
  -- The day of the month that its months count from, which a short month hides. NULL: the day after end_date.
  ADD COLUMN anchor_day integer CHECK (anchor_day BETWEEN 1 AND 31);
