-- The days of check-ins in boxes that have closed since. A streak is the person's, and outlives the box.
CREATE TABLE kept_training_days (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  PRIMARY KEY (user_id, date)
);
