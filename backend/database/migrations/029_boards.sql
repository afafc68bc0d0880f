ALTER TABLE box_members ADD division text CHECK (division IN ('women', 'men'));

-- { women, men }, each { elite, advanced } or null. They replace the workout's own for that division.
ALTER TABLE workouts ADD division_bands jsonb;

-- In each class, the best public Rx result of each benchmark or lift and division. They are worked out again whenever
-- that class's boards change, so a box's record is the first of them, and passes to the next when that one goes.
CREATE TABLE class_bests (
  result_id uuid PRIMARY KEY REFERENCES results ON DELETE CASCADE,
  session_id uuid NOT NULL,
  box_id uuid NOT NULL,
  movement_id uuid NOT NULL,
  -- Empty for none.
  division text NOT NULL,
  -- Lower is better. The next two settle a tie.
  standing double precision NOT NULL,
  starts_at timestamptz NOT NULL,
  arrival bigint NOT NULL
);

CREATE INDEX class_bests_by_class ON class_bests (session_id);
CREATE INDEX class_bests_in_order ON class_bests (box_id, movement_id, division, standing, starts_at, arrival);

-- Results so far are times and reps, and the logbook has just matched them to their benchmarks.
INSERT INTO class_bests
SELECT DISTINCT ON (r.session_id) r.id, r.session_id, r.box_id, e.movement_id, '', standing, c.starts_at, r.arrival
FROM results r
  JOIN classes c ON c.id = r.session_id
  JOIN box_members m ON m.box_id = r.box_id AND m.user_id = r.user_id AND m.leaderboard_opt_in
  JOIN logbook_entries e ON e.origin_id = r.id AND e.user_id = r.user_id AND e.movement_id IS NOT NULL,
  LATERAL (SELECT coalesce(r.score_sec, -(r.rounds * e.reps_per_round + least(r.reps, e.reps_per_round - 1)), -r.reps))
    score (standing)
WHERE r.rx AND NOT r.capped AND standing <> 0
ORDER BY r.session_id, standing, r.arrival;
