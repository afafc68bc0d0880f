-- Analytics counts a period's athletes in one pass, not class by class.
CREATE INDEX bookings_expected ON bookings (box_id, starts_at, session_id) INCLUDE (status)
  WHERE status IN ('booked', 'checked_in', 'absent');
