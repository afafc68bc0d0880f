import { parseInput } from '@kettlehour/rules/refusal';
import { lastCommit } from '../database/commits.js';
import { networkOf } from '../limits.js';
import { isRead } from './admission.js';
import { writeInBatches } from './batches.js';
import { replyOf, sendReply } from './replies.js';
import { replyAfterFailure, runWrite } from './writes.js';

const withInput = (route, request, call) => ({
  ...call,
  params: { ...call.params, ...(route.params && parseInput(route.params, call.params)) },
  query: route.query && parseInput(route.query, request.query),
  body: route.body && parseInput(route.body, request.body ?? {}),
  file: request.file,
});

/** Checks a request's input and runs its controller: a read on the pool, a write in one transaction. */
export const dispatch = (context, route) => {
  const { db, write, limits, settings } = context;
  const work = (tx, calls) => runWrite(tx, route, calls);
  const writeAlone = async (call) => (await write((tx) => work(tx, [call]), call.boxIds))[0];
  const transact = route.handleBatch ? writeInBatches(write, work) : writeAlone;

  const limitsFor = (network) => ({ network, limits: limits.forNetwork(network) });

  const answerRead = async (call) => replyOf(await route.handle({ ...call, db }));

  const answerWrite = async (input, request) => {
    const prepared = await route.prepare?.({ ...input, db, ...limitsFor(networkOf(request.ip)) });
    const call = { ...input, boxIds: input.box ? [input.box.id] : [], ...prepared };
    return transact(call).catch((error) => replyAfterFailure(context, route, call, error));
  };

  return async (request, response) => {
    const answer = isRead(request) ? answerRead : answerWrite;
    const reply = await answer(withInput(route, request, { ...response.locals.call, settings }), request);
    // A replay may be of another process's commit.
    if (!isRead(request) && !reply.isReplay) response.setHeader('Commit-Mark', lastCommit());
    await sendReply(response, reply);
  };
};
