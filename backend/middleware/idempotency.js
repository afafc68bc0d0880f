import { Refusal } from '@kettlehour/rules/refusal';
import { findReply, insertReply, insertReplyIfNew } from '../database/queries/access.js';
import { digest } from '../secrets.js';
import { refusalReply } from './replies.js';

export const idempotencyKeyOf = ({ method, path, headers }) => {
  const key = headers['idempotency-key'];
  return method === 'POST' && key ? digest(`${path} ${key}`) : undefined;
};

/**
 * Runs a write and keeps its reply in the same transaction. Of two copies that race, the one that
 * finds the key taken is rolled back and gives the other's reply.
 */
export const writeOnce = async ({ db, write }, { user, keyHash, boxIds, now }, work) => {
  if (!keyHash) return write(work, boxIds);
  const key = { userId: user.id, keyHash, now };
  try {
    return await write(async (tx) => {
      const reply = await work(tx);
      tx.sendAhead(insertReply(tx, { ...key, reply }));
      return reply;
    }, boxIds);
  } catch (error) {
    if (error instanceof Refusal && error.status === 409)
      await insertReplyIfNew(db, { ...key, reply: refusalReply(error) });
    const reply = await findReply(db, user.id, keyHash);
    if (!reply) throw error;
    return reply;
  }
};
