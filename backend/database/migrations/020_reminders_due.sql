-- The renewal job finds what is running out without reading every box's memberships.
CREATE INDEX memberships_unreminded_by_end ON memberships (end_date)
  WHERE status = 'active' AND reminder_sent_at IS NULL AND reminder_dismissed_at IS NULL;

CREATE INDEX memberships_unreminded_by_classes ON memberships (classes_left, coalesce(end_date, 'infinity'))
  WHERE status = 'active' AND reminder_sent_at IS NULL AND reminder_dismissed_at IS NULL AND classes_left IS NOT NULL;
