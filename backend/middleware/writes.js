import { Refusal } from '@kettlehour/rules/refusal';
import { findReply, insertReplyIfNew, listCallers } from '../database/queries/access.js';
import { checkCaller, storeReplies } from './idempotency.js';
import { replyOf } from './replies.js';

const asReply = (error) => (error instanceof Refusal ? replyOf(error) : Promise.reject(error));

/**
 * While a body arrived or the lock was waited for, its sender may have lost their role, or a copy may have been
 * answered. Such a call gets its `reply` here, and the others get the `box` as it now stands.
 */
const recheckCallers = async (tx, route, calls) => {
  const { table } = route.access;
  if (!table) return calls;
  const callers = await listCallers(tx, calls, table);
  const recheck = async (call) => ({ ...call, reply: await checkCaller(route, { ...call, db: tx }).catch(asReply) });
  return Promise.all(calls.map((call, index) => recheck({ ...call, ...callers[index] })));
};

const runController = async (tx, route, calls) => {
  const call = { ...calls[0], tx, now: tx.now };
  if (!route.handleBatch) return [await route.handle(call)];
  return route.handleBatch({ ...call, calls });
};

/** The inside of every write's transaction: access, then the controller, then the stored replies. Gives a reply each. */
export const runWrite = async (tx, route, calls) => {
  const checked = await recheckCallers(tx, route, calls);
  const open = checked.filter(({ reply }) => !reply);
  const answers = open.length > 0 ? await runController(tx, route, open) : [];
  const withReplies = (list) => open.map((call, index) => ({ ...call, reply: replyOf(list[index], call.formats) }));
  const replayed = (answer) => (answer instanceof Refusal ? answer : route.replayed(answer));
  const answered = withReplies(answers);
  storeReplies(tx, route.replayed ? withReplies(answers.map(replayed)) : answered);
  return checked.map((call) => call.reply ?? answered[open.indexOf(call)].reply);
};

/** After a rollback, a rule's refusal is stored like a success, and a copy that lost a race gives the winner's reply. */
export const replyAfterFailure = async ({ db }, route, call, error) => {
  if (!call.keyHash) throw error;
  if (error instanceof Refusal && error.status === 409)
    await insertReplyIfNew(db, { ...call, reply: replyOf(error, call.formats) });
  const storedReply = await findReply(db, call.user.id, call.keyHash);
  if (!storedReply) throw error;
  return checkCaller(route, { ...call, db, storedReply });
};
