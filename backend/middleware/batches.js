import { Refusal } from '@kettlehour/rules/refusal';
import { insertFirstReplies, listFirstReplies } from '../database/queries/access.js';
import { refusalReply, replyOf } from './replies.js';

const MAX_BATCH = 50;
const KEPT_STATUSES = [200, 409];

const answerTogether = async (tx, route, calls) => {
  // A copy of a request may have been answered while this one waited for the lock.
  const firstReplies = await listFirstReplies(tx, calls);
  const fresh = calls.filter((_, index) => !firstReplies[index]);
  const [{ box, params }] = calls;
  const answers = await route.handleBatch({ tx, box, params, users: fresh.map(({ user }) => user) });

  const replies = calls.map((call, index) => {
    if (firstReplies[index]) return firstReplies[index];
    const answer = answers[fresh.indexOf(call)];
    return answer instanceof Refusal ? refusalReply(answer) : replyOf(answer);
  });
  const kept = fresh
    .map((call) => ({ ...call, reply: replies[calls.indexOf(call)] }))
    .filter(({ keyHash, reply }) => keyHash && KEPT_STATUSES.includes(reply.status));
  tx.sendAhead(insertFirstReplies(tx, kept, tx.now));
  return replies;
};

/**
 * Gives `replyTo(call)` for a route with `handleBatch`. Calls on one row that arrive while the first of them waits for
 * the box's lock share its transaction, in order of arrival, so a rush waits for a few commits and not for hundreds.
 */
export const writeInBatches = ({ write }, route) => {
  const forming = new Map();

  const openBatch = ({ box, params }) => {
    const batch = { calls: [] };
    const close = () => forming.get(params.id) === batch && forming.delete(params.id);
    forming.set(params.id, batch);
    batch.replies = write(
      async (tx) => {
        await tx.lockBox(box.id);
        close();
        return answerTogether(tx, route, batch.calls);
      },
      [box.id],
    ).finally(close);
    return batch;
  };

  return async (call) => {
    const open = forming.get(call.params.id);
    const hasRoom = open && open.calls.length < MAX_BATCH && open.calls.every(({ user }) => user.id !== call.user.id);
    const batch = hasRoom ? open : openBatch(call);
    const place = batch.calls.push(call) - 1;
    return (await batch.replies)[place];
  };
};
