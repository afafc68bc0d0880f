-- Analytics counts a period's athletes in one pass, not class by class.
CREATE INDEX bookings_expected ON bookings (box_id, starts_at, session_id) INCLUDE (status)
  WHERE status IN ('booked', 'checked_in', 'absent');

-- In the whole order of the review lists, so that a page never sorts a coach's history.
DROP INDEX reviews_by_box, reviews_by_coach;
CREATE INDEX reviews_by_box ON reviews (box_id, created_at, id);
CREATE INDEX reviews_by_coach ON reviews (coach_id, created_at, id);
