-- One per job runner that is alive, under the name with which it locks jobs.
CREATE TABLE job_runners (
  id text PRIMARY KEY,
  seen_at timestamptz NOT NULL,
  -- When it last looked in the queue. NULL while it takes no jobs.
  polled_at timestamptz
);
