import { dayBoardFor, dayBoardsFor } from '@kettlehour/rules/dayBoards';
import { dayBoardQuery, dayBoardsQuery } from '@kettlehour/rules/inputs/boards';
import { member } from '../access.js';
import { findDays } from './programming.js';
import { boardEntriesIn } from './results.js';

const showDay = (boardsFor) => (call) => {
  const day = findDays(call, call.query.date, 1);
  return boardsFor(call.user.id, { ...day, results: boardEntriesIn(call.world, day.classes) }, call.query);
};

export default {
  'GET /boxes/:id/day-boards': { access: member(), query: dayBoardsQuery, handle: showDay(dayBoardsFor) },
  'GET /boxes/:id/day-board': { access: member(), query: dayBoardQuery, handle: showDay(dayBoardFor) },
};
