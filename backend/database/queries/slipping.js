import { slippingWindow } from '@kettlehour/rules/reports/slipping';
import { dateIn, startOfDay } from '@kettlehour/rules/time';
import { person, photoUrl } from '../people.js';
import { staffIdsOf } from './boxPeople.js';

/**
 * What the rules' `findSlipping` takes. Nobody with more than half as many recent visits as earlier ones can be
 * slipping, since the habit counts more days.
 */
export const listHabits = async (db, { id: boxId, timeZone }, today) => {
  const { habitFrom, recentFrom } = slippingWindow(today);
  const [habit, recent] = [habitFrom, recentFrom].map((date) => startOfDay(date, timeZone));
  const people = await db.all`
    SELECT user_id AS id, visits - recent_visits AS habit_visits, recent_visits, pauses,
      CASE WHEN joined_at IS NOT NULL THEN least(joined_at, first_visit) END AS since,
      (SELECT json_agg(json_build_object('from', from_date, 'to', to_date)) FROM away_ranges
        WHERE user_id = habits.user_id AND to_date >= ${habitFrom}) AS away
    FROM (
      SELECT user_id, count(*) AS visits, count(*) FILTER (WHERE starts_at >= ${recent}) AS recent_visits,
        min(starts_at) AS first_visit
      FROM bookings WHERE box_id = ${boxId} AND status = 'checked_in' AND starts_at BETWEEN ${habit} AND 'infinity'
      GROUP BY user_id
    ) habits
    LEFT JOIN (
      SELECT user_id, joined_at FROM box_members WHERE box_id = ${boxId} AND joined_at BETWEEN ${habit} AND 'infinity'
    ) newcomers USING (user_id)
    LEFT JOIN (
      SELECT user_id, jsonb_agg(pauses) AS pauses FROM memberships
      WHERE box_id = ${boxId} AND pauses <> '[]' AND coalesce(end_date, 'infinity') >= ${habitFrom} AND ended_on IS NULL
      GROUP BY user_id
    ) paused USING (user_id)
    WHERE 3 * recent_visits <= visits AND user_id NOT IN (${staffIdsOf(boxId)})`;
  return people.map(({ id, habitVisits, recentVisits, since, pauses, away }) => ({
    id,
    habitVisits,
    recentVisits,
    since: since ? dateIn(since, timeZone) : habitFrom,
    breaks: [...(pauses?.flat() ?? []), ...(away ?? [])],
  }));
};

export const listContacts = async (db, { id: boxId, timeZone }, userIds) => {
  const contacts = await db.all`
    SELECT u.id, u.name, ${photoUrl('u')} AS photo_url, coalesce(u.email, contact_email) AS email,
      contact_phone AS phone, contacted_at, (SELECT ${person('admin')} FROM users admin WHERE id = contacted_by) AS by,
      (SELECT starts_at FROM bookings WHERE user_id = u.id AND (box_id = ${boxId} AND status = 'checked_in') IS TRUE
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
