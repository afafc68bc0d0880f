import { openBoxIdsOf } from '../closed.js';
import { identifier, sql } from '../sql.js';

// A class on a closed day is as good as deleted, until the day is reopened.
const boxIdOf = ({ table, id }) => {
  if (table === 'boxes') return id;
  const isShown = table === 'classes' ? sql`AND NOT closed` : sql``;
  return sql`(SELECT box_id FROM ${identifier(table)} WHERE id = ${id} ${isShown})`;
};

/** The box that owns a `row` ({table, id}), with the role that `userId` has in it; null for an outsider. */
const boxAccess = (userId, row) => sql`(
  SELECT json_build_object(
    'id', b.id, 'name', b.name, 'timeZone', b.time_zone, 'bookingWindowDays', b.booking_window_days,
    'role', m.role, 'leaderboardOptIn', m.leaderboard_opt_in, 'monthlyOptIn', m.monthly_opt_in)
  FROM box_members m JOIN boxes b ON b.id = m.box_id
  WHERE m.user_id = ${userId} AND NOT b.closed
    AND m.box_id = ${boxIdOf(row)})`;

export const findBoxAccess = async (db, userId, row) => (await db.one`SELECT ${boxAccess(userId, row)} AS box`).box;

/** Whether an outsider to the box that owns `row` was removed from it, or has booked there. */
export const wasInBox = async (db, userId, row) =>
  Boolean(
    await db.one`
    SELECT box_id FROM removed_members WHERE user_id = ${userId} AND box_id = ${boxIdOf(row)}
    UNION ALL SELECT box_id FROM bookings WHERE user_id = ${userId} AND box_id = ${boxIdOf(row)} LIMIT 1`,
  );

const storedReply = (userId, keyHash) => sql`(
  SELECT json_build_object('status', status, 'body', body, 'isReplay', true) FROM idempotency_keys
  WHERE user_id = ${userId} AND key_hash = ${keyHash})`;

/** All that admits a request, in one statement. */
export const findCaller = (db, { tokenHash, now, row, keyHash }) => db.one`
  SELECT l.user_id, l.id AS login_id, u.clock, u.date_order,
    ${row ? boxAccess(sql`l.user_id`, row) : sql`NULL`} AS box,
    ${keyHash ? storedReply(sql`l.user_id`, keyHash) : sql`NULL`} AS stored_reply
  FROM login_tokens t JOIN logins l ON l.id = t.login_id JOIN users u ON u.id = l.user_id
  WHERE t.token_hash = ${tokenHash} AND t.token_expires_at > ${now}`;

export const findReply = async (db, userId, keyHash) =>
  (await db.one`SELECT ${storedReply(userId, keyHash)} AS reply`).reply;

const keyColumns = (calls) =>
  sql`${calls.map(({ user }) => user.id)}::uuid[], ${calls.map(({ keyHash }) => keyHash)}::bytea[]`;

/** The `box` and `storedReply` of each of `calls`, in their order. Their paths name rows of `table`. */
export const listCallers = (db, calls, table) => db.all`
  SELECT ${boxAccess(sql`asked.user_id`, { table, id: sql`asked.row_id` })} AS box,
    ${storedReply(sql`asked.user_id`, sql`asked.key_hash`)} AS stored_reply
  FROM unnest(${keyColumns(calls)}, ${calls.map(({ params }) => params.id)}::uuid[])
    WITH ORDINALITY asked (user_id, key_hash, row_id, place)
  ORDER BY place`;

export const insertReplies = (db, calls, now, onConflict = sql``) => db.run`
  INSERT INTO idempotency_keys (user_id, key_hash, status, body, created_at)
  SELECT *, ${now} FROM unnest(${keyColumns(calls)},
    ${calls.map(({ reply }) => reply.status)}::smallint[], ${calls.map(({ reply }) => reply.body)}::text[])
  ${onConflict}`;

export const insertReplyIfNew = (db, call) => insertReplies(db, [call], call.now, sql`ON CONFLICT DO NOTHING`);

export const listLiveLogins = (db, loginIds, now) => db.all`
  SELECT l.id, ${openBoxIdsOf(sql`l.user_id`)} AS box_ids
  FROM logins l WHERE l.id = ANY(${loginIds}) AND l.expires_at > ${now}`;
