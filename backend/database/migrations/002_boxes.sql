CREATE TABLE boxes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  time_zone text NOT NULL,
  address text,
  phone text,
  email text,
  website text,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  terms_text text NOT NULL DEFAULT '',
  join_code text NOT NULL UNIQUE,
  booking_window_days integer CHECK (booking_window_days >= 0),
  created_at timestamptz NOT NULL
);

CREATE TABLE box_members (
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'coach', 'admin')),
  leaderboard_opt_in boolean NOT NULL DEFAULT false,
  monthly_opt_in boolean NOT NULL DEFAULT false,
  opt_in_asked boolean NOT NULL DEFAULT false,
  specialty text NOT NULL DEFAULT '',
  bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 300),
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (box_id, user_id)
);
CREATE INDEX ON box_members (user_id);
CREATE INDEX box_members_by_joining ON box_members (box_id, joined_at, user_id);
CREATE INDEX box_staff ON box_members (box_id) WHERE role <> 'member';
