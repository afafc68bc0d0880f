import { EventEmitter, once } from 'node:events';
import { MINUTE_MS } from '@kettlehour/rules/time';
import { parseCronItems, run } from 'graphile-worker';
import { PRIORITY } from './database/jobPriorities.js';
import { workerLogger } from './log.js';

const POLLS = ['worker:getJob:empty', 'job:start'];
const FAULTS = ['worker:getJob:error', 'pool:listen:error', 'pool:gracefulShutdown'];
const FINISHED_JOBS_KEPT = 5000;

// The key keeps a failing job from piling up, and makes one run of all that an outage skipped.
const timetableOf = (jobs) =>
  Object.entries(jobs)
    .filter(([, { cron }]) => cron)
    .map(([task, { cron }]) => ({
      task,
      match: cron,
      options: { jobKey: `cron:${task}`, priority: PRIORITY.recurring, backfillPeriod: 60 * MINUTE_MS },
    }));

/** One life of graphile-worker, which is over at its first database fault. worker.js starts the next. */
export const startRunner = async ({ pool, log, jobs, runJob }) => {
  const events = new EventEmitter();
  const firstOf = (names) => Promise.race(names.map((name) => once(events, name)));
  const [created, polled, failed] = [['pool:create'], POLLS, FAULTS].map(firstOf);
  const slots = [];
  const finishedJobIds = [];
  let polledAt;
  for (const name of POLLS) events.on(name, () => (polledAt = performance.now()));
  events.on('worker:create', ({ worker }) => slots.push(worker.promise));
  events.on('job:success', ({ job }) => {
    if (finishedJobIds.push(job.id) > FINISHED_JOBS_KEPT) finishedJobIds.shift();
  });

  const runner = await run({
    pgPool: pool,
    events,
    logger: workerLogger(log),
    concurrency: 3,
    noHandleSignals: true,
    // Unbatched, an outcome that cannot be saved ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(
      Object.keys(jobs).map((name) => [name, async (payload) => void (await runJob(name, payload))]),
    ),
    parsedCronItems: parseCronItems(timetableOf(jobs)),
  });
  const [{ workerPool }] = await created;
  await Promise.race([polled, failed]);

  return {
    id: workerPool.id,
    failed,
    finishedJobIds,
    msSincePoll: () => polledAt && performance.now() - polledAt,
    /** Resolves when no job is running. The library's own stop can go on retrying for minutes, and logs its errors. */
    stop: () => {
      runner.stop().catch(() => {});
      return Promise.allSettled(slots);
    },
  };
};
