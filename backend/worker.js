import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { deleteDeadRunners, deleteRunner, saveHeartbeat } from './database/queries/jobRunners.js';
import { startRunner } from './jobRunner.js';

const HEARTBEAT_MS = 5000;
const RETRY_MS = 1000;

/**
 * Keeps a job runner going. After a database fault graphile-worker gives up, or holds locks that it does not know of,
 * so the runner is replaced and its jobs are handed back.
 */
export const startWorker = async (context) => {
  const { db, write, log } = context;
  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort');
  const lives = new Set();
  const report = (error) => log.warn({ reason: error.message }, 'Jobs are waiting for the database');
  const pause = () => sleep(RETRY_MS, true, { signal: stopping.signal }).catch(() => false);

  /** Gives undefined if the worker is stopped first. */
  const keepTrying = async (attempt) => {
    do {
      try {
        return await attempt();
      } catch (error) {
        report(error);
      }
    } while (await pause());
  };

  const lookAfter = async (runner) => {
    let isTakingJobs = true;
    const beat = async () => {
      await saveHeartbeat(db, runner.id, isTakingJobs ? runner.msSincePoll() : null);
      // Not straight after an outage, when every process looks dead.
      if (isTakingJobs) await deleteDeadRunners(db);
    };
    const heartbeat = setInterval(() => beat().catch(report), HEARTBEAT_MS);
    await Promise.race([runner.failed, stopped]);
    isTakingJobs = false;
    await runner.stop();
    await keepTrying(() => write((tx) => deleteRunner(tx, runner.id, runner.finishedJobIds)));
    clearInterval(heartbeat);
  };

  const start = async () => {
    const runner = await startRunner(context);
    await saveHeartbeat(db, runner.id, runner.msSincePoll()).catch(report);
    const life = lookAfter(runner).then(() => lives.delete(life));
    lives.add(life);
    return runner;
  };

  const replaceAfterFaults = async (first) => {
    for (let runner = first; runner; runner = await keepTrying(start)) {
      log.info('Jobs are running');
      await Promise.race([runner.failed, stopped]);
      // The next one starts once the database takes writes again.
      if (!(await pause()) || !(await keepTrying(() => saveHeartbeat(db, runner.id, null)))) return;
    }
  };
  const replacing = replaceAfterFaults(await start());

  return {
    stop: async () => {
      stopping.abort();
      await replacing;
      await Promise.all(lives);
    },
  };
};
