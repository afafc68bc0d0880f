-- A closed box is gone for everyone, while a job clears its rows. It has no join code.
ALTER TABLE boxes ADD closed boolean NOT NULL DEFAULT false, ALTER join_code DROP NOT NULL;

CREATE INDEX boxes_closed ON boxes (id) WHERE closed;
