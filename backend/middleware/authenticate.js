import { formatsFor } from '@kettlehour/rules/formats';
import { id } from '@kettlehour/rules/inputs/fields';
import { notFound, signedOut } from '@kettlehour/rules/refusal';
import { findCaller } from '../database/queries/access.js';
import { digest } from '../secrets.js';
import { isRead } from './admission.js';
import { checkCaller, idempotencyKeyOf } from './idempotency.js';
import { sendReply } from './replies.js';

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
export const authenticate =
  ({ db, clock, limits }, route) =>
  async (request, response, next) => {
    const { access } = route;
    const call = { params: readParams(request.params), now: clock.now() };
    if (!access.open) {
      const keyHash = idempotencyKeyOf(route, request);
      const row = access.table && { table: access.table, id: call.params.id };
      const caller = await findCaller(db, { tokenHash: digest(tokenOf(request)), now: call.now, row, keyHash });
      if (!caller) throw signedOut();
      Object.assign(call, { user: { id: caller.userId, loginId: caller.loginId }, box: caller.box, keyHash });
      call.formats = formatsFor(caller);
      const storedReply = await checkCaller(route, { ...call, db, storedReply: caller.storedReply });
      if (storedReply) return sendReply(response, storedReply);
      const rate = route.rate ?? (isRead(request) ? null : 'writes');
      if (rate) await limits.countCall(rate, caller.userId);
    }
    if (Object.values(call.params).includes(null)) throw notFound('item');
    response.locals.call = call;
    next();
  };
