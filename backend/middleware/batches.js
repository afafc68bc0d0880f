import { pingDatabase } from '../database/queries/health.js';

const MAX_BATCH = 50;

/**
 * Calls on one box that arrive while the first of them waits for the box's lock share its transaction, in order of
 * arrival, so a rush waits for a few commits and not for hundreds. `work(tx, calls)` gives a reply for each.
 */
export const writeInBatches = (write, work) => {
  const forming = new Map();

  const openBatch = ({ boxIds, box }) => {
    const batch = { calls: [] };
    const close = () => forming.get(box.id) === batch && forming.delete(box.id);
    forming.set(box.id, batch);
    batch.replies = write(async (tx) => {
      // A first statement is answered only once the lock is won.
      await pingDatabase(tx);
      close();
      return work(tx, batch.calls);
    }, boxIds).finally(close);
    return batch;
  };

  return async (call) => {
    const open = forming.get(call.box.id);
    const hasRoom = open && open.calls.length < MAX_BATCH && open.calls.every(({ user }) => user.id !== call.user.id);
    const batch = hasRoom ? open : openBatch(call);
    const place = batch.calls.push(call) - 1;
    return (await batch.replies)[place];
  };
};
