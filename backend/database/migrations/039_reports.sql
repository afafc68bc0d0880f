-- NULL for what is no sale: a request, an imported membership, or one given by mistake.
ALTER TABLE memberships ADD sold_at timestamptz;

-- A ledger line or a notice tells when an older one was activated. Failing those, one that renews another was sold
-- when it was asked for. None was sold after its first day, in which 10:00 UTC lies for nearly every zone.
UPDATE memberships m SET sold_at = least(
  start_date + timetz '10:00+00',
  coalesce(
    (SELECT min(at) FROM membership_ledger WHERE membership_id = m.id AND reason IN ('activated', 'granted')),
    (SELECT max(created_at) FROM notifications
      WHERE user_id = m.user_id AND created_at BETWEEN m.created_at AND m.start_date + 2
        AND kind = 'membership_activated' AND data ->> 'membershipId' = m.id::text),
    (SELECT m.created_at FROM memberships
      WHERE user_id = m.user_id AND plan_id = m.plan_id AND end_date = m.start_date - 1 LIMIT 1)))
WHERE status <> 'pending' AND import_key IS NULL;

UPDATE memberships m SET sold_at = NULL
WHERE ended_on <= sold_at::date AND NOT EXISTS (SELECT FROM bookings WHERE membership_id = m.id AND status = 'checked_in');

CREATE INDEX memberships_by_sale ON memberships (box_id, sold_at) INCLUDE (currency, price_minor);
CREATE INDEX memberships_by_start ON memberships (box_id, start_date, id);
CREATE INDEX memberships_paused ON memberships (box_id, coalesce(end_date, 'infinity')) WHERE pauses <> '[]';

-- What a box's figures keep of the memberships of someone who has been deleted.
CREATE TABLE kept_memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  box_id uuid NOT NULL REFERENCES boxes ON DELETE CASCADE,
  -- Random. It only says which rows were one person's.
  holder_id uuid NOT NULL,
  name text NOT NULL,
  price_minor bigint NOT NULL,
  currency text NOT NULL,
  sold_at timestamptz,
  duration_days integer,
  class_count integer,
  classes_left integer,
  once_per_person boolean NOT NULL,
  start_date date NOT NULL,
  end_date date,
  ended_on date,
  member_from date,
  used_at timestamptz
);
CREATE INDEX kept_memberships_by_sale ON kept_memberships (box_id, sold_at);
CREATE INDEX kept_memberships_by_start ON kept_memberships (box_id, start_date, id);
CREATE INDEX kept_memberships_by_end ON kept_memberships (box_id, coalesce(ended_on, end_date));

-- When an admin last reached out to a member who was slipping.
ALTER TABLE box_members ADD contacted_at timestamptz, ADD contacted_by uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX box_members_by_contacter ON box_members (contacted_by) WHERE contacted_by IS NOT NULL;

-- After a merge, when the box had added the person who became part of this one.
ALTER TABLE box_members ADD added_at timestamptz;
CREATE INDEX box_veterans ON box_members (box_id) WHERE is_veteran OR member_since IS NOT NULL;
