import { Refusal } from '@kettlehour/rules/refusal';
import { pingDatabase } from '../database/queries/health.js';
import { isQueueServed } from '../database/queries/jobRunners.js';

export const checkHealth = async ({ db }) => {
  await pingDatabase(db);
  return { ok: true };
};

export const checkJobs = async ({ db }) => {
  if (!(await isQueueServed(db))) throw new Refusal(503, 'jobs_stopped', 'No process is running jobs');
  return { ok: true };
};
