import { changedEvents } from '@kettlehour/rules/events';
import { createQueues } from '../queues.js';
import { countCommit } from './commits.js';
import { PRIORITY } from './jobPriorities.js';
import { createDb } from './sql.js';

// One writer holds the box's lock and one waits at it. The rest wait here, holding no connection,
// so a rush on one box leaves the pool to everyone else.
const WRITERS_PER_BOX = 2;

// Closing a box or deleting an account cascades through rows that a cheer or a PR locks in the other order.
const DEADLOCK = '40P01';
const MOST_TRIES = 3;

const lockBox = (tx, boxId) => tx.run`SELECT pg_advisory_xact_lock(uuid_hash_extended(${boxId}, 0))`;

/** Gives `write(work, boxIds)`, which runs `work(tx)` in one transaction that holds those boxes' locks. */
export const createWriter = ({ pool, clock, realtime }) => {
  const boxQueues = createQueues(WRITERS_PER_BOX);

  const transactionOn = (connection, boxIds, unanswered, afterCommit) => {
    const tx = {
      ...createDb(connection),
      now: clock.now(),
      requireLock: (boxId) => {
        if (!boxIds.includes(boxId)) throw new Error("Seats and balances change only under their box's lock");
      },
      sendAhead: (statement) => {
        unanswered.push(
          statement.then(
            () => undefined,
            (error) => error,
          ),
        );
      },
      announce: (audience, event, payload) => {
        afterCommit.push(() => realtime.announce(audience, event, payload));
      },
      changed: (audience, ...subjects) => {
        for (const event of changedEvents(audience, subjects)) tx.announce(...event);
      },
      recheckSockets: (audience) => {
        afterCommit.push(() => realtime.recheck(audience));
      },
      enqueue: (name, payload = {}, { runAt = null, key = null, priority = PRIORITY.usual } = {}) => tx.run`
        SELECT FROM graphile_worker.add_job(
          ${name}, ${JSON.stringify(payload)}, run_at => ${runAt}, job_key => ${key}, priority => ${priority})`,
      enqueueEach: (identifier, payloads, { priority = PRIORITY.usual } = {}) => tx.run`
        SELECT FROM graphile_worker.add_jobs(ARRAY(SELECT json_populate_recordset(NULL::graphile_worker.job_spec,
          ${JSON.stringify(payloads.map((payload) => ({ identifier, payload, priority })))})))`,
    };
    return tx;
  };

  const transact = async (work, boxIds, afterCommit) => {
    const client = await pool.connect();
    let isOpen = true;
    let brokenBy;
    // A straggler must not run outside the transaction, or inside the connection's next one.
    const query = (statement) =>
      isOpen ? client.query(statement) : Promise.reject(new Error('The transaction has ended'));
    const unanswered = [];
    const firstFailure = async () => (await Promise.all(unanswered)).find(Boolean);
    const tx = transactionOn({ query }, boxIds, unanswered, afterCommit);
    try {
      tx.sendAhead(query('BEGIN'));
      for (const boxId of boxIds) tx.sendAhead(lockBox(tx, boxId));
      const outcome = await work(tx);
      isOpen = false;
      const { command } = await client.query('COMMIT');
      // After a failed statement PostgreSQL answers COMMIT with ROLLBACK, and no error.
      if (command !== 'COMMIT') throw new Error('The transaction was rolled back by an earlier failure');
      return outcome;
    } catch (error) {
      isOpen = false;
      await client.query('ROLLBACK').catch((failure) => (brokenBy = failure));
      throw (await firstFailure()) ?? error;
    } finally {
      client.release(brokenBy);
    }
  };

  return async (work, boxIds = []) => {
    const inLockOrder = boxIds.toSorted();
    const afterCommit = [];
    const run = (tries = 1) =>
      transact(work, inLockOrder, afterCommit).catch((error) => {
        if (error.code !== DEADLOCK || tries === MOST_TRIES) throw error;
        afterCommit.length = 0;
        return run(tries + 1);
      });
    const outcome = await (inLockOrder.length > 0 ? boxQueues.run(inLockOrder[0], run) : run());
    countCommit();
    await Promise.all(afterCommit.map((effect) => effect()));
    return outcome;
  };
};
