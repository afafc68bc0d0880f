import { byId } from '@kettlehour/rules/booking/decide';
import { dayBoardFor, dayBoardsFor } from '@kettlehour/rules/dayBoards';
import { isInDivision } from '@kettlehour/rules/divisions';
import { dayBoardQuery, dayBoardsQuery, recordsQuery } from '@kettlehour/rules/inputs/boards';
import { compareText, groupBy } from '@kettlehour/rules/lists';
import { classBestsOf, recordWorkouts, sortRecords } from '@kettlehour/rules/records';
import { scoreFrom } from '@kettlehour/rules/scores';
import { dateIn } from '@kettlehour/rules/time';
import { member } from '../access.js';
import { findDays } from './programming.js';
import { CATALOGUE } from './progress.js';
import { boardEntriesIn } from './results.js';

const showDay = (boardsFor) => (call) => {
  const day = findDays(call, call.query.date, 1);
  return boardsFor(call.user.id, { ...day, results: boardEntriesIn(call.world, day.classes) }, call.query);
};

const showRecords = ({ world, box, query }) => {
  const classes = world.classes.filter(({ boxId }) => boxId === box.id);
  const bests = classBestsOf(boardEntriesIn(world, classes), recordWorkouts(world.workouts, CATALOGUE))
    .map(({ result, ...best }) => ({ ...result, ...best, start: byId(classes, result.sessionId).start }))
    .sort((one, other) => one.standing - other.standing || compareText(one.start, other.start));
  const ranked = bests.filter((best) => isInDivision(best, query.division));
  const records = [...groupBy(ranked, ({ movementId }) => movementId)].map(([id, [best]]) => ({
    movement: { id, name: byId(CATALOGUE, id).name },
    score: scoreFrom(best),
    athlete: best.athlete,
    date: dateIn(best.start, box.timeZone),
  }));
  return { items: sortRecords(records) };
};

export default {
  'GET /boxes/:id/day-boards': { access: member(), query: dayBoardsQuery, handle: showDay(dayBoardsFor) },
  'GET /boxes/:id/day-board': { access: member(), query: dayBoardQuery, handle: showDay(dayBoardFor) },
  'GET /boxes/:id/records': { access: member(), query: recordsQuery, handle: showRecords },
};
