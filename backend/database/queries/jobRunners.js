import { sql } from '../sql.js';

// These go by the database's clock, as the queue's locks do.
const GIVEN_UP = sql`now() - interval '30 seconds'`;

export const saveHeartbeat = (db, id, msSincePoll) => db.run`
  INSERT INTO job_runners (id, seen_at, polled_at) VALUES (${id}, now(), now() - ${msSincePoll} * interval '1 ms')
  ON CONFLICT (id) DO UPDATE SET seen_at = excluded.seen_at, polled_at = excluded.polled_at`;

export const isQueueServed = async (db) =>
  (await db.run`SELECT FROM job_runners WHERE seen_at > ${GIVEN_UP} AND polled_at > now() - interval '1 minute'`) > 0;

/** Frees the jobs that a runner still holds, except those that it finished and could not record. */
export const deleteRunner = (tx, id, finishedJobIds) =>
  Promise.all([
    tx.run`SELECT graphile_worker.force_unlock_workers(ARRAY[${id}])`,
    tx.run`SELECT FROM graphile_worker.complete_jobs(${finishedJobIds})`,
    tx.run`DELETE FROM job_runners WHERE id = ${id}`,
  ]);

/** Left alone, the jobs of a killed process stay locked for four hours. */
export const deleteDeadRunners = (db) => db.run`
  WITH dead AS (DELETE FROM job_runners WHERE seen_at <= ${GIVEN_UP})
  SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by])
  FROM graphile_worker.jobs
  WHERE locked_at <= ${GIVEN_UP} AND locked_by NOT IN (SELECT id FROM job_runners WHERE seen_at > ${GIVEN_UP})
  GROUP BY locked_by`;
