-- A movement with no user is in everyone's catalogue. Its usual kind comes first in `kinds`.
CREATE TABLE movements (
  id uuid PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  category text NOT NULL CHECK (category IN ('barbell', 'gymnastics', 'conditioning')),
  kinds text[] NOT NULL CHECK (cardinality(kinds) > 0 AND kinds <@ '{1rm,max_weight,max_reps,time}'),
  aliases text[] NOT NULL DEFAULT '{}',
  description text NOT NULL DEFAULT ''
);
CREATE INDEX ON movements (user_id);

-- `arrival` orders the entries of one day. An edit changes neither it nor `logged_at`.
CREATE TABLE pr_entries (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  movement_id uuid NOT NULL REFERENCES movements ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('1rm', 'max_weight', 'max_reps', 'time')),
  value numeric NOT NULL CHECK (value > 0),
  unit text NOT NULL CHECK (unit IN ('kg', 'lb', 'reps', 's')),
  date date NOT NULL,
  note text,
  logged_at timestamptz NOT NULL,
  arrival bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON pr_entries (user_id, arrival);
CREATE INDEX ON pr_entries (movement_id, user_id);

-- The PRs that earn points and a feed card, worked out again whenever their movement's entries change.
-- `margin` is in `unit`.
CREATE TABLE scoring_prs (
  entry_id uuid PRIMARY KEY REFERENCES pr_entries ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  movement_id uuid NOT NULL,
  kind text NOT NULL,
  date date NOT NULL,
  value numeric NOT NULL,
  unit text NOT NULL,
  margin numeric NOT NULL CHECK (margin > 0),
  logged_at timestamptz NOT NULL
);
CREATE INDEX ON scoring_prs (user_id, date);

CREATE TABLE body_metrics (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('weight', 'body_fat', 'other')),
  label text CHECK ((label IS NOT NULL) = (kind = 'other')),
  value numeric NOT NULL CHECK (value > 0),
  unit text NOT NULL,
  date date NOT NULL,
  arrival bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON body_metrics (user_id, arrival);

-- Ids come from the names, so they are the same on every server.
CREATE FUNCTION pg_temp.catalogue(category text, kinds text[], VARIADIC movements text[]) RETURNS void LANGUAGE sql AS $$
  INSERT INTO movements (id, name, category, kinds, aliases, description)
  SELECT md5('movement ' || part[1])::uuid, part[1], category, kinds,
    string_to_array(coalesce(part[2], ''), ', '), coalesce(part[3], '')
  FROM unnest(movements) AS movement, regexp_split_to_array(movement, ' *\| *') AS part
$$;

-- Name | other names | description
SELECT pg_temp.catalogue('barbell', '{1rm,max_weight,max_reps}',
  'Back Squat | BS',
  'Front Squat | FS',
  'Overhead Squat | OHS',
  'Box Squat',
  'Deadlift | DL',
  'Sumo Deadlift | SDL',
  'Romanian Deadlift | RDL',
  'Sumo Deadlift High Pull | SDHP, SDLHP',
  'Bench Press | BP',
  'Strict Press | OHP, Shoulder Press, Overhead Press, Military Press',
  'Push Press | PP, S2OH, STOH',
  'Push Jerk | PJ, S2OH, STOH',
  'Split Jerk | SJ',
  'Clean | Squat Clean',
  'Power Clean | PC',
  'Hang Clean | HC, HSC, Hang Squat Clean',
  'Hang Power Clean | HPC',
  'Clean and Jerk | CJ, C&J, CnJ',
  'Clean Pull',
  'Snatch | Squat Snatch',
  'Power Snatch | PS',
  'Hang Snatch | HSS, Hang Squat Snatch',
  'Hang Power Snatch | HPS',
  'Muscle Snatch',
  'Snatch Balance',
  'Thruster',
  'Cluster | Squat Clean Thruster',
  'Bent-over Row | BOR, Barbell Row, Pendlay Row',
  'Front Rack Lunge',
  'Hip Thrust');

SELECT pg_temp.catalogue('gymnastics', '{max_reps,max_weight}',
  'Pull-ups | PU, Kipping Pull-ups',
  'Strict Pull-ups | Weighted Pull-ups',
  'Chin-ups',
  'Ring Dips',
  'Bar Dips',
  'Push-ups | Press-ups',
  'Pistols | Single-leg Squats, Pistol Squats');

SELECT pg_temp.catalogue('gymnastics', '{max_reps}',
  'Chest-to-bar Pull-ups | C2B, CTB',
  'Bar Muscle-ups | BMU',
  'Ring Muscle-ups | RMU',
  'Toes-to-bar | T2B, TTB',
  'Knees-to-elbows | K2E, KTE',
  'Handstand Push-ups | HSPU',
  'Strict Handstand Push-ups | SHSPU, Strict HSPU',
  'Wall Walks | WW',
  'Rope Climbs | RC',
  'Ring Rows',
  'GHD Sit-ups',
  'Sit-ups | | As many as you can in 2 minutes',
  'Air Squats | | As many as you can in 2 minutes');

SELECT pg_temp.catalogue('conditioning', '{time}',
  '500 m Row | Rowing, Erg',
  '1,000 m Row | 1k, 1 km, Rowing, Erg',
  '2,000 m Row | 2k, 2 km, Rowing, Erg',
  '5,000 m Row | 5k, 5 km, Rowing, Erg',
  '400 m Run | Running',
  '800 m Run | Running',
  '1 Mile Run | 1600 m, Running',
  '5 km Run | 5000 m, Running',
  '10 km Run | 10000 m, Running',
  '1,000 m Ski | 1k, 1 km, SkiErg',
  '50 cal Air Bike | Assault Bike, Echo Bike',
  '100 Burpees',
  'Fran | | 21-15-9 thrusters at 43 / 29 kg (95 / 65 lb) and pull-ups',
  'Diane | | 21-15-9 deadlifts at 102 / 70 kg (225 / 155 lb) and handstand push-ups',
  'Elizabeth | | 21-15-9 cleans at 61 / 43 kg (135 / 95 lb) and ring dips',
  'Grace | | 30 clean and jerks at 61 / 43 kg (135 / 95 lb)',
  'Isabel | | 30 snatches at 61 / 43 kg (135 / 95 lb)',
  'Karen | | 150 wall balls at 9 / 6 kg (20 / 14 lb)',
  'Annie | | 50-40-30-20-10 double-unders and sit-ups',
  'Jackie | | 1,000 m row, 50 thrusters at 20 / 15 kg (45 / 35 lb), 30 pull-ups',
  'Nancy | | 5 rounds: 400 m run, 15 overhead squats at 43 / 29 kg (95 / 65 lb)',
  'Helen | | 3 rounds: 400 m run, 21 kettlebell swings at 24 / 16 kg (53 / 35 lb), 12 pull-ups',
  'Murph | | 1 mile run, 100 pull-ups, 200 push-ups, 300 squats, 1 mile run',
  'DT | | 5 rounds at 70 / 48 kg (155 / 105 lb): 12 deadlifts, 9 hang power cleans, 6 push jerks');

SELECT pg_temp.catalogue('conditioning', '{max_reps}',
  'Double-unders | DU, Dubs, Jump Rope, Skipping',
  'Wall Balls | WB, WBS',
  'Kettlebell Swings | KBS, KB Swings',
  'Cindy | | AMRAP 20: 5 pull-ups, 10 push-ups, 15 squats. A round counts 30 reps.',
  'Chelsea | | EMOM 30: 5 pull-ups, 10 push-ups, 15 squats. A round counts 30 reps.',
  'Mary | | AMRAP 20: 5 handstand push-ups, 10 pistols, 15 pull-ups. A round counts 30 reps.');

DROP FUNCTION pg_temp.catalogue;
