import { parseInput } from '@kettlehour/rules/refusal';
import { networkOf } from '../limits.js';
import { requireAccess } from './access.js';
import { writeInBatches } from './batches.js';
import { writeOnce } from './idempotency.js';
import { replyOf, sendReply } from './replies.js';

const readCall = (route, request, admitted) => ({
  ...admitted,
  params: { ...admitted.params, ...(route.params && parseInput(route.params, admitted.params)) },
  query: route.query && parseInput(route.query, request.query),
  body: route.body && parseInput(route.body, request.body ?? {}),
  file: request.file,
});

/** Checks a request's input and runs its controller: a read on the pool, a write in one transaction. */
export const dispatch = (context, route) => {
  const { db, limits, settings } = context;

  const replyTo = async (call) => replyOf(await route.handle(call));

  const read = (input) => replyTo({ ...input, settings, db });

  const writeAlone = async (input, request) => {
    const prepared = await route.prepare?.({ ...input, settings, db, limits, network: networkOf(request.ip) });
    const call = { ...input, settings, boxIds: route.lock ? [input.box.id] : [], ...prepared };
    return writeOnce(context, call, async (tx) => {
      // The caller may have left the box, or lost a role, while waiting for its lock. That is asked in
      // the same round trip as the controller's first statement, and a "no" undoes the controller's work.
      const [access, answer] = await Promise.allSettled([
        route.lock && requireAccess(tx, call.user.id, route.access, call.params.id),
        replyTo({ ...call, tx, now: tx.now }),
      ]);
      if (access.reason ?? answer.reason) throw access.reason ?? answer.reason;
      return answer.value;
    });
  };

  const write = route.handleBatch ? writeInBatches(context, route) : writeAlone;

  return async (request, response) => {
    const run = request.method === 'GET' || request.method === 'HEAD' ? read : write;
    sendReply(response, await run(readCall(route, request, response.locals.admitted), request));
  };
};
