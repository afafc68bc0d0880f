CREATE TABLE closures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  from_date date NOT NULL,
  to_date date NOT NULL CHECK (to_date >= from_date),
  reason text NOT NULL
);
CREATE INDEX closures_by_box ON closures (box_id, to_date);

-- A closed class is hidden, not deleted, so that it follows its series and comes back whole.
ALTER TABLE classes ADD COLUMN closed boolean NOT NULL DEFAULT false;

ALTER TABLE bookings ADD COLUMN cancelled_by_closure boolean NOT NULL DEFAULT false;
