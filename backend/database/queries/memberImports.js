import { groupBy } from '@kettlehour/rules/lists';

export const listKnownPeople = (db, boxId) => db.all`
  SELECT u.id, u.name_key, u.email, u.email IS NOT NULL AS has_account, m.contact_name, m.contact_email, m.import_keys
  FROM box_members m, LATERAL (SELECT * FROM users WHERE id = m.user_id OFFSET 0) u
  WHERE m.box_id = ${boxId} ORDER BY m.user_id`;

export const listRemovedAccounts = (db, boxId) => db.all`
  SELECT u.id, u.name_key, u.email, r.import_keys FROM removed_members r JOIN users u ON u.id = r.user_id
  WHERE r.box_id = ${boxId}`;

export const listHeldMemberships = (db, boxId, userIds) => db.all`
  SELECT user_id, plan_id, name, start_date AS start, end_date AS end, ended_on, classes_left, import_key
  FROM unnest(${userIds}::uuid[]) person, LATERAL (SELECT * FROM memberships WHERE user_id = person OFFSET 0) m
  WHERE box_id = ${boxId} AND status <> 'pending' ORDER BY start_date, id`;

export const listIdsWithOpenBookings = async (db, userIds, now) =>
  (
    await db.all`
      SELECT id FROM unnest(${userIds}::uuid[]) person (id) WHERE EXISTS (
        SELECT FROM bookings WHERE user_id = person.id AND ends_at > ${now} AND status <> 'cancelled' OFFSET 0)`
  ).map(({ id }) => id);

/** Of someone who was there already, it fills in only what the box did not know. */
export const markImported = (db, boxId, people) => db.run`
  UPDATE box_members SET import_keys = ARRAY(SELECT DISTINCT unnest(import_keys || "importKeys")),
    contact_phone = coalesce(contact_phone, phone), member_since = coalesce(member_since, "memberSince"),
    is_veteran = is_veteran OR veteran, is_guest = is_guest AND guest, is_former = former AND import_keys IS NOT NULL
  FROM json_to_recordset(${JSON.stringify(people)}) AS person (
    id uuid, "importKeys" text[], phone text, "memberSince" date, veteran boolean, guest boolean, former boolean)
  WHERE box_id = ${boxId} AND user_id = ANY(${people.map(({ id }) => id)}) AND user_id = person.id`;

/** With the first line of each balance's ledger. */
export const insertImportedMemberships = (tx, boxId, memberships, adminId) => {
  tx.requireLock(boxId);
  const sales = [...groupBy(memberships, ({ sold }) => sold)].map(([sold, rows]) => ({
    ...sold,
    memberships: rows.map((row) => ({ ...row, sold: undefined })),
  }));
  return tx.run`
    WITH stored AS (
      INSERT INTO memberships (
        name, price_minor, currency, duration_days, duration_months, class_count, classes_per_week, class_types,
        once_per_person, terms, id, user_id, plan_id, status, start_date, end_date, anchor_day, anchor_end,
        classes_left, ended_on, pauses, import_key, box_id, created_at)
      SELECT sold.*, m.*, ${boxId}, ${tx.now}
      FROM jsonb_array_elements(${JSON.stringify(sales)}) sale,
        jsonb_to_record(sale) AS sold (
          name text, "priceMinor" bigint, currency text, "durationDays" int, "durationMonths" int, "classCount" int,
          "classesPerWeek" int, "classTypes" text[], "oncePerPerson" boolean, terms text),
        jsonb_to_recordset(sale -> 'memberships') AS m (
          id uuid, "userId" uuid, "planId" uuid, status text, start date, "end" date, "anchorDay" int,
          "anchorEnd" date, "classesLeft" int, "endedOn" date, pauses jsonb, "importKey" text)
      RETURNING id, classes_left, created_at)
    INSERT INTO membership_ledger (membership_id, at, reason, change, balance, by_user_id)
    SELECT id, created_at, 'imported', classes_left, classes_left, ${adminId} FROM stored WHERE classes_left IS NOT NULL`;
};
