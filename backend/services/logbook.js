import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { chunksOf, groupBy, idsOf } from '@kettlehour/rules/lists';
import { classEntry, soloEntry } from '@kettlehour/rules/logbook/entries';
import { dateIn } from '@kettlehour/rules/time';
import { deleteEntries, findEntryOf, insertRemovals, moveEntries, upsertEntry } from '../database/queries/logbook.js';
import {
  isLoggedWithClass,
  listAthleteIds,
  listResultsToLog,
  listUnlinkedSessions,
} from '../database/queries/loggedResults.js';
import { listMovementNames } from '../database/queries/movements.js';
import { lockLogs } from '../database/queries/personalLogs.js';
import { rescore } from './prs.js';

const ATHLETES_PER_STEP = 50;

// These three leave `lockLogs` and `rescore` to their caller.

export const storeEntry = (tx, entry, earlier) => {
  const isMoved = earlier && ['movementId', 'workoutId'].some((field) => earlier[field] !== (entry[field] ?? null));
  if (isMoved) tx.sendAhead(insertRemovals(tx, entry.userId, [entry.id]));
  return upsertEntry(tx, entry);
};

export const dropEntries = (tx, userId, entries) =>
  Promise.all([insertRemovals(tx, userId, idsOf(entries)), deleteEntries(tx, idsOf(entries))]);

export const refileEntries = (tx, userId, entries, movementId) =>
  Promise.all([insertRemovals(tx, userId, idsOf(entries)), moveEntries(tx, userId, idsOf(entries), movementId)]);

/** Gives a result or timer session the entry that is `wanted`, or none. Lists what changed, for `rescore`. */
const follow = async (tx, { userId, originId, loggedAt }, wanted) => {
  const earlier = await findEntryOf(tx, userId, originId);
  if (!wanted) {
    if (earlier) await dropEntries(tx, userId, [earlier]);
    return earlier ? [earlier] : [];
  }
  if (!earlier) {
    await storeEntry(tx, { ...wanted, id: randomUUID(), userId, originId, loggedAt });
    return [wanted];
  }
  if (isDeepStrictEqual({ ...earlier, ...wanted }, earlier)) return [];
  // Under another movement it counts as logged now, so renaming an old workout earns no points.
  const isLoggedAnew = earlier.loggedAt && earlier.movementId !== wanted.movementId;
  await storeEntry(tx, { ...wanted, id: earlier.id, userId, loggedAt: isLoggedAnew ? tx.now : undefined }, earlier);
  return [earlier, wanted];
};

const followSession = async (tx, session, movements) => {
  const entry = soloEntry(session, movements);
  const origin = { userId: session.userId, originId: session.id, loggedAt: tx.now };
  return follow(tx, origin, entry && !(await isLoggedWithClass(tx, session)) && entry);
};

const changeLogbook = async (tx, userId, change) => {
  tx.sendAhead(lockLogs(tx, userId));
  const movements = await listMovementNames(tx, userId);
  const changed = await change(movements);
  if (changed.length === 0) return;
  const classIds = changed.flatMap(({ sessionId }) => sessionId ?? []);
  for (const session of await listUnlinkedSessions(tx, userId, classIds)) {
    changed.push(...(await followSession(tx, session, movements)));
  }
  await rescore(tx, userId, changed);
};

const listDatedResults = async (tx, scope) =>
  (await listResultsToLog(tx, scope)).map((result) => ({ ...result, date: dateIn(result.start, result.timeZone) }));

const followResults = async (tx, results) => {
  for (const [userId, own] of groupBy(results, (result) => result.userId)) {
    await changeLogbook(tx, userId, async (movements) => {
      const changes = own.map((result) => {
        const origin = { userId, originId: result.id, loggedAt: result.loggedAt };
        return follow(tx, origin, result.attended && classEntry(result, movements));
      });
      return (await Promise.all(changes)).flat();
    });
  }
};

/** A result has an entry while its athlete is checked in. `scope` is any of `sessionIds`, `workoutId` and `userIds`. */
export const logResults = async (tx, scope) => followResults(tx, await listDatedResults(tx, scope));

/** For a result or a timer session that was deleted. */
export const unlog = (tx, userId, originId) => changeLogbook(tx, userId, () => follow(tx, { userId, originId }, null));

/** Entries follow their class to another day or workout. */
export const logClassEdits = async (tx, sessionIds) => {
  const isMoved = ({ logged, date, workout }) => logged && (logged.date !== date || logged.workoutId !== workout.id);
  await followResults(tx, (await listDatedResults(tx, { sessionIds })).filter(isMoved));
};

/** Entries follow their workout's name and movement. Jobs do it for all but the first athletes. */
export const logWorkoutEdit = async (tx, boxId, before, workout) => {
  if (['title', 'movementId', 'repsPerRound'].every((field) => before[field] === workout[field])) return;
  const workoutId = workout.id;
  const [first = [], ...later] = chunksOf(await listAthleteIds(tx, workoutId), ATHLETES_PER_STEP);
  await logResults(tx, { workoutId, userIds: first });
  for (const userIds of later) tx.sendAhead(tx.enqueue('logWorkoutResults', { boxId, workoutId, userIds }));
};

export const logTimerSession = (tx, session) =>
  changeLogbook(tx, session.userId, (movements) => followSession(tx, session, movements));
