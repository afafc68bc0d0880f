import { isClosed } from '../closed.js';
import { localTime } from '../localTime.js';
import { sql } from '../sql.js';
import { awayRangesOf } from './awayRanges.js';

const COUNTED = {
  boxes: ({ userId }) => sql`box_members WHERE user_id = ${userId} AND NOT ${isClosed(sql`box_id`)}`,
  members: ({ boxId }) => sql`box_members WHERE box_id = ${boxId}`,
  upcomingClasses: ({ boxId, now }) => sql`classes WHERE box_id = ${boxId} AND starts_at > ${now}`,
  awayRanges: ({ userId, now }) => sql`(${awayRangesOf(userId, now)}) ahead`,
  plans: ({ boxId }) => sql`plans WHERE box_id = ${boxId}`,
  requests: ({ boxId, userId }) =>
    sql`memberships WHERE user_id = ${userId} AND box_id = ${boxId} AND status = 'pending'`,
  memberships: ({ boxId, userId }) => sql`memberships WHERE user_id = ${userId} AND box_id = ${boxId}`,
  notes: ({ boxId, userId }) => sql`coach_notes WHERE athlete_id = ${userId} AND box_id = ${boxId}`,
  flags: ({ boxId, userId }) =>
    sql`flag_senders WHERE user_id = ${userId} AND (SELECT box_id FROM flags WHERE id = flag_id) = ${boxId}`,
  blockedPeople: ({ userId }) => sql`blocked_people WHERE user_id = ${userId}`,
  timerSessions: ({ userId }) => sql`timer_sessions WHERE user_id = ${userId}`,
  savedTimers: ({ userId }) => sql`saved_timers WHERE user_id = ${userId}`,
  movements: ({ userId }) => sql`movements WHERE user_id = ${userId}`,
  logbookEntries: ({ userId }) => sql`logbook_entries WHERE user_id = ${userId}`,
  logbookImports: ({ userId }) => sql`logbook_imports WHERE user_id = ${userId}`,
  bodyMetrics: ({ userId }) => sql`body_metrics WHERE user_id = ${userId}`,
};

/** The `count` of a quota's rows, and whether row `id` `isStored` among them. */
export const findUsage = (db, name, { id, ...owner }) => {
  const rows = COUNTED[name](owner);
  return db.one`
    SELECT count(*), ${id ? sql`EXISTS (SELECT FROM ${rows} AND id = ${id})` : sql`false`} AS is_stored FROM ${rows}`;
};

export const listDailyCounts = (db, box, period) => db.all`
  SELECT ${localTime(sql`starts_at`, box.timeZone, period)}::date AS date, count(*) FROM classes
  WHERE box_id = ${box.id} AND starts_at >= ${period.from} AND starts_at < ${period.before} GROUP BY 1`;

/** Of the box's other series that have not ended. */
export const countWeeklyClasses = async (db, { id, boxId }, today) =>
  (
    await db.one`
    SELECT coalesce(sum(cardinality(weekdays) * cardinality(times)), 0) AS count FROM class_series
    WHERE box_id = ${boxId} AND id <> ${id} AND coalesce(until_date, 'infinity') >= ${today}`
  ).count;
