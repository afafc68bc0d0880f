import { startsWithin } from '@kettlehour/rules/classTimes';
import { dayBoardFor, dayBoardsFor } from '@kettlehour/rules/dayBoards';
import { listBoardEntriesBetween } from '../database/queries/leaderboards.js';
import { findProgramming } from '../database/queries/programming.js';

const findDay = async ({ db, box, user, query: { date, workoutId } }) => {
  const period = startsWithin(date, date, box.timeZone);
  const [programming, results] = await Promise.all([
    findProgramming(db, box.id, period),
    listBoardEntriesBetween(db, box.id, period, { workoutId, viewerId: user.id }),
  ]);
  return { ...programming, results };
};

export const showDayBoards = async (call) => dayBoardsFor(call.user.id, await findDay(call), call.query);

export const showDayBoard = async (call) => dayBoardFor(call.user.id, await findDay(call), call.query);
