CREATE TABLE saved_timers (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Made on the device, so it is only trusted to be unique for its owner.
  id uuid NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  mode text NOT NULL,
  config jsonb NOT NULL,
  PRIMARY KEY (user_id, id)
);
