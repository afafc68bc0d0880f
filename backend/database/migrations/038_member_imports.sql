-- How imported files named a person. By these, a file still knows someone who has been renamed, merged or removed.
ALTER TABLE box_members ADD import_keys text[];
ALTER TABLE removed_members ADD import_keys text[];

-- Their file said that they had left, so being added does not make them current.
ALTER TABLE box_members ADD is_former boolean NOT NULL DEFAULT false;

-- The plan and dates of the row that it came from. Such a membership was sold elsewhere.
ALTER TABLE memberships ADD import_key text;

ALTER TABLE membership_ledger
  DROP CONSTRAINT membership_ledger_reason_check,
  ADD CONSTRAINT membership_ledger_reason_check CHECK (
    reason IN ('activated', 'granted', 'imported', 'adjusted', 'check_in', 'check_in_undone', 'paused', 'resumed'));
