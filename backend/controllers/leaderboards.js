import { startsWithin } from '@kettlehour/rules/classTimes';
import { boardFor, summaryFor, withMyNote } from '@kettlehour/rules/leaderboard';
import { notFound } from '@kettlehour/rules/refusal';
import {
  findClassWorkout,
  listScoredClasses,
  listBoardEntries,
  listBoardEntriesByClass,
} from '../database/queries/leaderboards.js';

export const showLeaderboard = async ({ db, user, params, query: { workoutId } }) => {
  const [scored, results] = await Promise.all([
    findClassWorkout(db, { sessionId: params.id, workoutId, userId: user.id }),
    listBoardEntries(db, params.id, { workoutId, viewerId: user.id }),
  ]);
  if (workoutId && !scored) throw notFound('workout');
  const board = boardFor(user.id, scored ? results : [], scored?.workout, { hasPodium: scored?.isMain });
  return withMyNote(board, scored?.note);
};

export const showBoards = async ({ db, box, user, query }) => {
  const classes = await listScoredClasses(db, box.id, startsWithin(query.date, query.date, box.timeZone));
  const sessionIds = classes.map(({ id }) => id);
  const entries = await listBoardEntriesByClass(db, sessionIds, user.id);
  const summarise = (session) => ({ ...session, ...summaryFor(user.id, entries.get(session.id), session.workout) });
  return { items: classes.map(summarise) };
};
