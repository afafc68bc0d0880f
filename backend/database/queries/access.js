import { identifier, sql } from '../sql.js';

/** How `userId` stands in the box that owns row `id` of `table`; null for an outsider. */
const boxAccess = (userId, { table, id }) => sql`(
  SELECT json_build_object(
    'id', b.id, 'name', b.name, 'timeZone', b.time_zone, 'bookingWindowDays', b.booking_window_days,
    'role', m.role, 'leaderboardOptIn', m.leaderboard_opt_in, 'monthlyOptIn', m.monthly_opt_in)
  FROM box_members m JOIN boxes b ON b.id = m.box_id
  WHERE m.user_id = ${userId}
    AND m.box_id = ${table === 'boxes' ? id : sql`(SELECT box_id FROM ${identifier(table)} WHERE id = ${id})`})`;

export const findBoxAccess = async (db, userId, row) => (await db.one`SELECT ${boxAccess(userId, row)} AS box`).box;

const firstReply = (userId, keyHash) => sql`(
  SELECT json_build_object('status', status, 'body', body) FROM idempotency_keys
  WHERE user_id = ${userId} AND key_hash = ${keyHash})`;

/** All that admits a request, in one statement. */
export const findCaller = (db, { tokenHash, now, row, keyHash }) => db.one`
  SELECT l.user_id, l.id AS login_id,
    ${row ? boxAccess(sql`l.user_id`, row) : sql`NULL`} AS box,
    ${keyHash ? firstReply(sql`l.user_id`, keyHash) : sql`NULL`} AS first_reply
  FROM login_tokens t JOIN logins l ON l.id = t.login_id
  WHERE t.token_hash = ${tokenHash} AND t.token_expires_at > ${now}`;

export const findReply = async (db, userId, keyHash) =>
  (await db.one`SELECT ${firstReply(userId, keyHash)} AS reply`).reply;

/** Fails, and so undoes its transaction, when that key has a reply already. */
export const insertReply = (db, { userId, keyHash, reply, now }, onConflict = sql``) => db.run`
  INSERT INTO idempotency_keys (user_id, key_hash, status, body, created_at)
  VALUES (${userId}, ${keyHash}, ${reply.status}, ${reply.body}, ${now}) ${onConflict}`;

export const insertReplyIfNew = (db, entry) => insertReply(db, entry, sql`ON CONFLICT DO NOTHING`);

const keyColumns = (calls) =>
  sql`${calls.map(({ user }) => user.id)}::uuid[], ${calls.map(({ keyHash }) => keyHash)}::bytea[]`;

/** A reply or null for each of `calls`, in their order. */
export const listFirstReplies = async (db, calls) => {
  const rows = await db.all`
    SELECT ${firstReply(sql`asked.user_id`, sql`asked.key_hash`)} AS reply
    FROM unnest(${keyColumns(calls)}) WITH ORDINALITY asked (user_id, key_hash, place) ORDER BY place`;
  return rows.map(({ reply }) => reply);
};

export const insertFirstReplies = (db, calls, now) => db.run`
  INSERT INTO idempotency_keys (user_id, key_hash, status, body, created_at)
  SELECT *, ${now} FROM unnest(${keyColumns(calls)},
    ${calls.map(({ reply }) => reply.status)}::smallint[], ${calls.map(({ reply }) => reply.body)}::text[])`;

export const listLiveLogins = (db, loginIds, now) => db.all`
  SELECT l.id, ARRAY(SELECT box_id FROM box_members WHERE user_id = l.user_id) AS box_ids
  FROM logins l WHERE l.id = ANY(${loginIds}) AND l.expires_at > ${now}`;
