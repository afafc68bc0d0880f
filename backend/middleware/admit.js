import { id } from '@kettlehour/rules/inputs/fields';
import { notFound, signedOut } from '@kettlehour/rules/refusal';
import { limitFunction } from 'p-limit';
import { findCaller } from '../database/queries/access.js';
import { digest } from '../secrets.js';
import { checkAccess } from './access.js';
import { idempotencyKeyOf } from './idempotency.js';
import { sendReply } from './replies.js';

// The rest of a rush on one route waits here, and not in the pool's queue ahead of everyone's reads.
const WRITERS_AT_ONCE = 3;

const uuid = id();

/** A malformed id becomes null. */
const readParams = (params) =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      name === 'id' || name.endsWith('Id') ? (uuid.safeParse(value).data ?? null) : value,
    ]),
  );

const tokenOf = (request) => {
  const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  if (!token) throw signedOut();
  return token;
};

/** Settles who is calling and whether they may, before any of the body is read. */
export const admit = ({ db, clock }, access) => {
  const findWriter = limitFunction(findCaller, { concurrency: WRITERS_AT_ONCE });
  return async (request, response, next) => {
    const params = readParams(request.params);
    const admitted = { params, now: clock.now() };
    if (!access.open) {
      const keyHash = idempotencyKeyOf(request);
      const row = access.table && { table: access.table, id: params.id };
      const find = request.method === 'GET' ? findCaller : findWriter;
      const caller = await find(db, { tokenHash: digest(tokenOf(request)), now: admitted.now, row, keyHash });
      if (!caller) throw signedOut();
      if (caller.firstReply) return sendReply(response, caller.firstReply);
      admitted.user = { id: caller.userId, loginId: caller.loginId };
      admitted.box = row && checkAccess(access, caller.box);
      admitted.keyHash = keyHash;
    }
    if (Object.values(params).includes(null)) throw notFound('item');
    response.locals.admitted = admitted;
    next();
  };
};
