CREATE TABLE plans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  name text NOT NULL,
  price_minor bigint NOT NULL CHECK (price_minor >= 0),
  currency text NOT NULL,
  duration_days integer CHECK (duration_days > 0),
  class_count integer CHECK (class_count > 0),
  terms text NOT NULL DEFAULT '',
  archived boolean NOT NULL DEFAULT false,
  CHECK (duration_days IS NOT NULL OR class_count IS NOT NULL)
);

CREATE INDEX plans_by_box ON plans (box_id);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plan_id uuid NOT NULL REFERENCES plans DEFERRABLE INITIALLY DEFERRED,
  -- The plan as it was sold: later edits to the plan do not reach these.
  name text NOT NULL,
  price_minor bigint NOT NULL,
  currency text NOT NULL,
  duration_days integer,
  class_count integer,
  terms text NOT NULL DEFAULT '',
  -- 'expired' is stored only for one that was ended early. One that ran out stays 'active' here, past its end_date.
  status text NOT NULL CHECK (status IN ('pending', 'active', 'expired')),
  start_date date,
  -- NULL: no expiry.
  end_date date,
  -- NULL: classes are not counted.
  classes_left integer CHECK (classes_left >= 0),
  ended_on date,
  created_at timestamptz NOT NULL,
  reminder_sent_at timestamptz,
  reminder_dismissed_at timestamptz,
  CHECK (status = 'pending' OR start_date IS NOT NULL),
  CHECK (end_date >= start_date)
);

CREATE INDEX memberships_by_member ON memberships (user_id, box_id);
CREATE INDEX memberships_by_box ON memberships (box_id, status, end_date) INCLUDE (user_id);
CREATE INDEX memberships_ended_early ON memberships (box_id, ended_on) WHERE ended_on IS NOT NULL;
CREATE INDEX memberships_by_plan ON memberships (plan_id);
CREATE UNIQUE INDEX memberships_one_request ON memberships (user_id, plan_id) WHERE status = 'pending';

-- One line for every change to memberships.classes_left.
CREATE TABLE membership_ledger (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  at timestamptz NOT NULL,
  reason text NOT NULL CHECK (reason IN ('activated', 'granted', 'adjusted', 'check_in', 'check_in_undone')),
  change integer NOT NULL,
  -- classes_left after the change.
  balance integer NOT NULL,
  by_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The class of a check-in. It has no foreign key, so the line outlives the class.
  session_id uuid,
  note text
);

CREATE INDEX membership_ledger_in_order ON membership_ledger (membership_id, position);
CREATE INDEX membership_ledger_by_user ON membership_ledger (by_user_id);
