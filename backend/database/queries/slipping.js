import { groupBy } from '@kettlehour/rules/lists';
import { slippingWindow } from '@kettlehour/rules/reports/slipping';
import { dateIn, startOfDay } from '@kettlehour/rules/time';
import { person, photoUrl } from '../people.js';
import { jsonList, sql } from '../sql.js';
import { staffIdsOf } from './boxPeople.js';

const visitsByMember = (boxId, from, before) => sql`(
  SELECT json_build_array(array_agg(user_id), array_agg(visits)) FROM (
    SELECT user_id, count(*) AS visits FROM bookings
    WHERE box_id = ${boxId} AND status = 'checked_in' AND starts_at >= ${from} AND starts_at < ${before}
    GROUP BY user_id OFFSET 0) counted
  WHERE user_id NOT IN (${staffIdsOf(boxId)}))`;

const asMap = ([ids, values]) => new Map(ids?.map((id, index) => [id, values[index]]));

/** What the rules' `findSlipping` takes. Counting the habit is most of the work, so the rest is read beside it. */
export const listHabits = async (db, { id: boxId, timeZone }, today) => {
  const { habitFrom, recentFrom } = slippingWindow(today);
  const [habit, recent] = [habitFrom, recentFrom].map((date) => startOfDay(date, timeZone));
  const [earlier, { visits, newcomers, breaks }] = await Promise.all([
    db.one`SELECT ${visitsByMember(boxId, habit, recent)} AS visits`,
    db.one`
      SELECT ${visitsByMember(boxId, recent, 'infinity')} AS visits,
        ${jsonList(sql`
          SELECT user_id AS id, iso(least(joined_at, (
            SELECT min(starts_at) FROM bookings
            WHERE user_id = m.user_id AND starts_at >= ${habit} AND (box_id = ${boxId} AND status = 'checked_in') IS TRUE
          ))) AS since
          FROM box_members m WHERE box_id = ${boxId} AND joined_at BETWEEN ${habit} AND 'infinity'`)} AS newcomers,
        ${jsonList(sql`
          SELECT user_id AS id, "from", "to" FROM memberships, jsonb_to_recordset(pauses) pause ("from" date, "to" date)
          WHERE box_id = ${boxId} AND pauses <> '[]' AND coalesce(end_date, 'infinity') >= ${habitFrom}
            AND ended_on IS NULL
          UNION ALL SELECT user_id, from_date, to_date FROM away_ranges
          WHERE to_date >= ${habitFrom} AND user_id IN (SELECT user_id FROM box_members WHERE box_id = ${boxId})`)} AS breaks`,
  ]);
  const recentVisits = asMap(visits);
  const sinceOf = new Map(newcomers.map(({ id, since }) => [id, dateIn(since, timeZone)]));
  const breaksOf = groupBy(breaks, ({ id }) => id);
  return Array.from(asMap(earlier.visits), ([id, habitVisits]) => ({
    id,
    habitVisits,
    recentVisits: recentVisits.get(id) ?? 0,
    since: sinceOf.get(id) ?? habitFrom,
    breaks: breaksOf.get(id) ?? [],
  }));
};

export const listContacts = async (db, { id: boxId, timeZone }, userIds) => {
  const contacts = await db.all`
    SELECT u.id, u.name, ${photoUrl('u')} AS photo_url, coalesce(u.email, contact_email) AS email,
      contact_phone AS phone, contacted_at, (SELECT ${person('admin')} FROM users admin WHERE id = contacted_by) AS by,
      (SELECT iso(starts_at) FROM bookings WHERE user_id = u.id AND (box_id = ${boxId} AND status = 'checked_in') IS TRUE
        ORDER BY starts_at DESC LIMIT 1) AS last_visit
    FROM box_members m, LATERAL (SELECT * FROM users WHERE id = m.user_id OFFSET 0) u
    WHERE m.box_id = ${boxId} AND m.user_id = ANY(${userIds})`;
  return contacts.map(({ lastVisit, contactedAt, by, ...contact }) => ({
    ...contact,
    lastVisit: lastVisit && dateIn(lastVisit, timeZone),
    contacted: contactedAt && { date: dateIn(contactedAt, timeZone), by },
  }));
};

export const saveContacted = (db, boxId, userId, { at, by }) =>
  db.run`UPDATE box_members SET contacted_at = ${at}, contacted_by = ${by} WHERE box_id = ${boxId} AND user_id = ${userId}`;
