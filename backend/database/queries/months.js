import { isHiddenFrom, person, photoUrl } from '../people.js';
import { inserted, sql } from '../sql.js';
import { boxesWithDates } from './boxDates.js';

const tallies = ({ boxId, viewerId, month, from, before }) => sql`
  SELECT tally.*, m.monthly_opt_in AS takes_part, u.name, ${photoUrl('u')} AS photo_url
  FROM (
    SELECT user_id, coalesce(check_ins, 0) AS check_ins, coalesce(podiums, 0) AS podiums, coalesce(prs, 0) AS prs
    FROM (
      SELECT user_id, count(*) AS check_ins FROM bookings
      WHERE box_id = ${boxId} AND status = 'checked_in' AND starts_at >= ${from} AND starts_at < ${before}
        AND NOT is_carried
      GROUP BY user_id
    ) attended FULL JOIN (
      SELECT user_id, count(*) FILTER (WHERE kind = 'podium') AS podiums, count(*) FILTER (WHERE kind = 'pr') AS prs
      FROM feed_items WHERE box_id = ${boxId} AND month = ${month} AND kind IN ('pr', 'podium')
      GROUP BY user_id
    ) earned USING (user_id)
  ) tally,
    LATERAL (
      SELECT user_id, monthly_opt_in, joined_at FROM box_members WHERE box_id = ${boxId} AND user_id = tally.user_id
        AND (monthly_opt_in OR user_id = ${viewerId}) OFFSET 0) m,
    LATERAL (SELECT name, photo_id FROM users WHERE id = m.user_id OFFSET 0) u
  WHERE NOT ${isHiddenFrom(viewerId, sql`m.user_id`)}
  ORDER BY m.joined_at, m.user_id`;

// Hundreds of people cost less to shape here than as JSON in the statement.
const withAthlete = ({ userId, checkIns, podiums, prs, takesPart, name, photoUrl }) => ({
  userId,
  checkIns,
  podiums,
  prs,
  takesPart,
  athlete: { id: userId, name, photoUrl },
});

/** The month's tallies of those who take part, and of the viewer, in order of joining the box. */
export const listTallies = async (db, wanted) => (await db.all`${tallies(wanted)}`).map(withAthlete);

// A champion who has left has no opt-in to show their name by, and stays as a former member.
export const listChampions = (db, { boxId, viewerId, month, cursor, limit = 1 }) => db.all`
  SELECT c.month, ${person('u')} AS athlete, c.points, c.check_ins, c.podiums, c.prs
  FROM closed_months c
    LEFT JOIN box_members m ON m.box_id = c.box_id AND m.user_id = c.user_id
    LEFT JOIN users u ON u.id = m.user_id
  WHERE c.box_id = ${boxId} ${month ? sql`AND c.month = ${month}` : sql``}
    ${cursor ? sql`AND c.month < ${cursor[0]}` : sql``}
    AND c.points > 0 AND (m.monthly_opt_in IS NOT false OR m.user_id = ${viewerId})
    AND NOT ${isHiddenFrom(viewerId, sql`m.user_id`)}
  ORDER BY c.month DESC LIMIT ${limit}`;

/** The boxes for which `monthsToClose` has any. */
export const listBoxesWithMonthToClose = async (db, now) => db.all`
  SELECT b.id AS box_id FROM ${await boxesWithDates(db, now)} b
  WHERE (b.created_at < b.month_start) IS NOT false
    AND NOT EXISTS (
      SELECT FROM closed_months
      WHERE box_id = b.id AND month >= to_char(b.today - interval '1 month', 'YYYY-MM') OFFSET 0)`;

export const findMonthStatus = (db, boxId) => db.one`
  SELECT b.id, b.time_zone, b.created_at, (SELECT max(month) FROM closed_months WHERE box_id = b.id) AS last_closed
  FROM boxes b WHERE b.id = ${boxId} AND NOT b.closed`;

export const insertClosedMonth = (db, closed) => db.run`INSERT INTO closed_months ${inserted(closed)}`;
