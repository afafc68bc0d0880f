import { identifier, sql } from '../sql.js';

const box = sql`(SELECT name FROM boxes WHERE id = t.box_id) AS box`;
const session = sql`(
  SELECT json_build_object('type', type, 'start', iso(starts_at)) FROM classes WHERE id = t.session_id) AS class`;
const workout = sql`(SELECT title FROM workouts WHERE id = t.workout_id) AS workout`;
const movement = sql`(SELECT name FROM movements WHERE id = t.movement_id) AS movement`;

/**
 * The tables of an export, with every column. `named` spells out the ids that would mean nothing outside the app,
 * and `owned` picks the person's rows where `user_id` does not. A test fails for a table that is missing here.
 */
export const PERSONAL_TABLES = {
  boxes: { table: 'box_members', order: 'joined_at', named: box },
  removals: { table: 'removed_members', order: 'removed_at', named: box },
  memberships: { table: 'memberships', order: 'created_at', named: box },
  membershipUsage: {
    table: 'membership_ledger',
    order: 'position',
    named: session,
    owned: (userId) => sql`membership_id IN (SELECT id FROM memberships WHERE user_id = ${userId})`,
  },
  bookings: { table: 'bookings', order: 'starts_at', named: sql`${box}, ${session}` },
  classesCoached: { table: 'classes', order: 'starts_at', named: box, owned: (userId) => sql`coach_id = ${userId}` },
  results: { table: 'results', order: 'created_at', named: sql`${session}, ${workout}` },
  reviews: { table: 'reviews', order: 'created_at', named: session },
  timerSessions: { table: 'timer_sessions', order: 'at' },
  daysTrainedInClosedBoxes: { table: 'kept_training_days', order: 'date' },
  movements: { table: 'movements', order: 'name' },
  prEntries: { table: 'pr_entries', order: 'date', named: movement },
  bodyMetrics: { table: 'body_metrics', order: 'date' },
  feedItems: { table: 'feed_items', order: 'at', named: box },
  cheers: { table: 'cheers', order: 'item_id' },
  monthsWon: { table: 'closed_months', order: 'month', named: box },
  notifications: { table: 'notifications', order: 'created_at' },
  notificationPrefs: { table: 'notification_prefs', order: 'user_id' },
};

export const listPersonalRows = (db, { table, order, named, owned }, userId) => db.all`
  SELECT t.* ${named ? sql`, ${named}` : sql``} FROM ${identifier(table)} t
  WHERE ${owned?.(userId) ?? sql`user_id = ${userId}`} ORDER BY t.${identifier(order)}`;

export const findOwnPhoto = (db, userId) => db.one`SELECT jpeg FROM photos WHERE user_id = ${userId}`;
