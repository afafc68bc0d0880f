import { parseCronItems, run } from 'graphile-worker';
import { workerLogger } from './log.js';

export const startWorker = ({ pool, log, jobs, runJob }) => {
  const names = Object.keys(jobs);
  const timetable = names
    .filter((name) => jobs[name].cron)
    // The key keeps a failing job from piling up, and the priority puts it ahead of a backlog of mail.
    .map((name) => ({ task: name, match: jobs[name].cron, options: { jobKey: `cron:${name}`, priority: -1 } }));
  return run({
    pgPool: pool,
    logger: workerLogger(log),
    concurrency: 3,
    noHandleSignals: true,
    // Only batched outcomes are saved again after a lost connection. Unbatched, that loss ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(names.map((name) => [name, async (payload) => void (await runJob(name, payload))])),
    parsedCronItems: parseCronItems(timetable),
  });
};
