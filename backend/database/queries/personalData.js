import { isClosed } from '../closed.js';
import { identifier, sql } from '../sql.js';

const boxId = sql`t.box_id`;
const box = sql`(SELECT name FROM boxes WHERE id = t.box_id) AS box`;
const session = sql`(
  SELECT json_build_object('type', type, 'start', iso(starts_at)) FROM classes WHERE id = t.session_id) AS class`;
const workout = sql`(SELECT title FROM workouts WHERE id = t.workout_id) AS workout`;
const movement = sql`(SELECT name FROM movements WHERE id = t.movement_id) AS movement`;

const LOGBOOK = { table: 'logbook_entries', order: 'date', pagedBy: 'id', named: movement };

/**
 * The tables of an export, whole unless `columns` leaves a secret out. `named` spells out the ids that would mean
 * nothing outside the app, and `owned` picks the person's rows where `user_id` does not. A table that grows large has
 * `pagedBy`, a UUID that is unique among them, and one whose rows go with a box has `boxId`. A test fails for a table
 * that is missing here.
 */
export const PERSONAL_TABLES = {
  boxes: { table: 'box_members', order: 'joined_at', boxId, named: box },
  removals: { table: 'removed_members', order: 'removed_at', boxId, named: box },
  memberships: { table: 'memberships', order: 'created_at', pagedBy: 'id', boxId, named: box },
  membershipUsage: {
    table: 'membership_ledger',
    order: 'position',
    pagedBy: 'id',
    boxId: sql`(SELECT box_id FROM memberships WHERE id = t.membership_id)`,
    named: session,
    owned: (userId) => sql`membership_id IN (SELECT id FROM memberships WHERE user_id = ${userId})`,
  },
  bookings: { table: 'bookings', order: 'starts_at', pagedBy: 'id', boxId, named: sql`${box}, ${session}` },
  weeklyBookings: { table: 'weekly_bookings', order: 'arrival', boxId, named: box },
  daysAway: { table: 'away_ranges', order: 'from_date' },
  classesCoached: {
    table: 'classes',
    order: 'starts_at',
    pagedBy: 'id',
    boxId,
    named: box,
    owned: (userId) => sql`coach_id = ${userId} AND NOT closed`,
  },
  results: { table: 'results', order: 'created_at', pagedBy: 'id', boxId, named: sql`${session}, ${workout}` },
  reviews: { table: 'reviews', order: 'created_at', pagedBy: 'id', boxId, named: session },
  timerSessions: {
    table: 'timer_sessions',
    order: 'at',
    pagedBy: 'id',
    columns: sql`t.user_id, t.id, t.mode, t.config, t.at, t.date, t.elapsed_sec, t.rounds_done, t.reps_done,
      t.round_reps, t.splits, t.split_steps, t.title, t.workout_key, t.session_id, t.workout_id, t.result`,
  },
  savedTimers: { table: 'saved_timers', order: 'title' },
  daysTrainedInClosedBoxes: { table: 'kept_training_days', order: 'date' },
  movements: { table: 'movements', order: 'name' },
  prEntries: {
    ...LOGBOOK,
    columns: sql`t.id, t.user_id, t.movement_id, t.kind, t.value, t.unit, t.rx, t.date, t.note, t.logged_at,
      t.arrival`,
    owned: (userId) => sql`user_id = ${userId} AND source = 'typed'`,
  },
  logbook: {
    ...LOGBOOK,
    columns: sql`t.id, t.source, t.date, t.title, t.movement_id, t.score, t.score_text, t.reps_per_round, t.note,
      coalesce((t.score -> 'rx')::boolean, t.rx) AS rx, t.import_id`,
    owned: (userId) => sql`user_id = ${userId} AND source <> 'typed'`,
  },
  logbookImports: { table: 'logbook_imports', order: 'arrival' },
  bodyMetrics: { table: 'body_metrics', order: 'date', pagedBy: 'id' },
  feedItems: { table: 'feed_items', order: 'at', pagedBy: 'id', boxId, named: box },
  cheers: {
    table: 'cheers',
    order: 'item_id',
    pagedBy: 'item_id',
    boxId: sql`(SELECT box_id FROM feed_items WHERE id = t.item_id)`,
  },
  blockedPeople: { table: 'blocked_people', order: 'created_at' },
  flagsSent: {
    table: 'flag_senders',
    order: 'created_at',
    boxId: sql`(SELECT box_id FROM flags WHERE id = t.flag_id)`,
    named: sql`(SELECT json_build_object('kind', kind, 'name', name) FROM flags WHERE id = t.flag_id) AS about`,
  },
  monthsWon: { table: 'closed_months', order: 'month', boxId, named: box },
  announcementsSent: { table: 'announcements', order: 'arrival', pagedBy: 'id', boxId, named: sql`${box}, ${session}` },
  notifications: { table: 'notifications', order: 'created_at', pagedBy: 'id', boxId },
  notificationPrefs: { table: 'notification_prefs', order: 'user_id' },
  pendingEmails: { table: 'email_codes', order: 'user_id', columns: sql`t.email, t.expires_at` },
  formerEmails: { table: 'former_emails', order: 'changed_at' },
};

const columnsOf = ({ columns = sql`t.*`, named }) => sql`${columns} ${named ? sql`, ${named}` : sql``}`;

const ownRows = ({ table, owned }, userId) =>
  sql`${identifier(table)} t WHERE ${owned?.(userId) ?? sql`user_id = ${userId}`}`;

const exportedRows = (source, userId) => sql`
  ${ownRows(source, userId)} ${source.boxId ? sql`AND NOT ${isClosed(source.boxId)}` : sql``}
  ORDER BY t.${identifier(source.order)}`;

export const listPersonalRows = (db, source, userId) =>
  db.all`SELECT ${columnsOf(source)} FROM ${exportedRows(source, userId)}`;

export const listPersonalKeys = async (db, source, userId) =>
  (
    await db.one`SELECT to_json(ARRAY(SELECT t.${identifier(source.pagedBy)} FROM ${exportedRows(source, userId)})) AS keys`
  ).keys;

export const listPersonalPage = (db, source, userId, keys) => db.all`
  SELECT ${columnsOf(source)} FROM unnest(${keys}::uuid[]) WITH ORDINALITY wanted (key, place),
    LATERAL (SELECT * FROM ${ownRows(source, userId)} AND t.${identifier(source.pagedBy)} = wanted.key OFFSET 0) t
  ORDER BY wanted.place`;

export const findOwnPhoto = (db, userId) => db.one`SELECT jpeg FROM photos WHERE user_id = ${userId}`;
