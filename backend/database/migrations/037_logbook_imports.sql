CREATE TABLE logbook_imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  app text NOT NULL,
  file_name text NOT NULL,
  added integer NOT NULL,
  created_at timestamptz NOT NULL,
  arrival bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON logbook_imports (user_id, arrival);

ALTER TABLE logbook_entries
  ADD import_id uuid REFERENCES logbook_imports ON DELETE CASCADE,
  -- By which a later file's row is known to be there already.
  ADD import_key text;
CREATE INDEX logbook_by_import ON logbook_entries (import_id) WHERE import_id IS NOT NULL;
