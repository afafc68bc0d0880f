CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  coach_id uuid REFERENCES users ON DELETE SET NULL,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL DEFAULT '' CHECK (char_length(text) <= 1000),
  created_at timestamptz NOT NULL,
  UNIQUE (session_id, user_id)
);

CREATE INDEX reviews_by_box ON reviews (box_id, created_at);
CREATE INDEX reviews_by_coach ON reviews (coach_id, created_at);
CREATE INDEX reviews_by_author ON reviews (user_id);

-- One row for every month that has been closed. It has a champion unless its points are 0.
CREATE TABLE closed_months (
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  month text COLLATE "C" NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  points integer NOT NULL DEFAULT 0,
  check_ins integer NOT NULL DEFAULT 0,
  podiums integer NOT NULL DEFAULT 0,
  prs integer NOT NULL DEFAULT 0,
  PRIMARY KEY (box_id, month)
);

CREATE INDEX closed_months_by_champion ON closed_months (user_id);

-- A card points at its cause, and what it says is read from there. It shows from `at` on.
CREATE TABLE feed_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('pr', 'podium', 'checkin', 'champion')),
  at timestamptz(3) NOT NULL,
  user_id uuid,
  session_id uuid REFERENCES classes ON DELETE CASCADE,
  place integer CHECK (place BETWEEN 1 AND 3),
  pr_entry_id uuid REFERENCES scoring_prs ON DELETE CASCADE,
  -- The month that a podium or PR earns points in, or that a champion won.
  month text COLLATE "C",
  FOREIGN KEY (box_id, user_id) REFERENCES box_members ON DELETE CASCADE
);

CREATE INDEX feed_in_order ON feed_items (box_id, at, id);
CREATE INDEX feed_by_athlete ON feed_items (user_id, box_id);
CREATE INDEX feed_points ON feed_items (box_id, month, user_id, kind) WHERE kind IN ('pr', 'podium');
CREATE UNIQUE INDEX feed_one_podium ON feed_items (session_id, user_id);
CREATE UNIQUE INDEX feed_one_checkin ON feed_items (session_id) WHERE kind = 'checkin';
CREATE UNIQUE INDEX feed_one_pr ON feed_items (pr_entry_id, box_id);

CREATE TABLE cheers (
  item_id uuid NOT NULL REFERENCES feed_items ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (item_id, user_id)
);

CREATE INDEX cheers_by_giver ON cheers (user_id);
