import { insertReplies } from '../database/queries/access.js';
import { digest } from '../secrets.js';
import { checkAccess } from './access.js';

const STORED_STATUSES = [200, 204, 409];

export const idempotencyKeyOf = (route, { method, path, headers }) => {
  const key = headers['idempotency-key'];
  if (key && method === 'POST') return digest(`${path} ${key}`);
  return key && route.keyed ? digest(`${method} ${path} ${key}`) : undefined;
};

/** Refuses a caller who may not make this call, and gives the stored reply if it is a repeat. */
export const checkCaller = async (route, call) => {
  const { db, user, params, box, storedReply } = call;
  // An empty reply gives nothing away, and its write may be what ended the access, as leaving a box does.
  if (storedReply?.status === 204) return storedReply;
  if (route.access.table) await checkAccess(db, user.id, route.access, params.id, box);
  if (storedReply?.status === 200) await route.checkReplay?.(call, JSON.parse(storedReply.body));
  return storedReply;
};

/** Fails, and so undoes its transaction, when a copy of one of these calls has stored its reply first. */
export const storeReplies = (tx, calls) => {
  const kept = calls.filter(({ keyHash, reply }) => keyHash && STORED_STATUSES.includes(reply.status));
  if (kept.length > 0) tx.sendAhead(insertReplies(tx, kept, tx.now));
};
