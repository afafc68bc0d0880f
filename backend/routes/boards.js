import { dayBoardQuery, dayBoardsQuery, recordsQuery } from '@kettlehour/rules/inputs/boards';
import { showDayBoard, showDayBoards } from '../controllers/dayBoards.js';
import { showRecords } from '../controllers/records.js';
import { member } from '../middleware/access.js';

export default {
  'GET /boxes/:id/day-boards': { access: member(), query: dayBoardsQuery, handle: showDayBoards },
  'GET /boxes/:id/day-board': { access: member(), query: dayBoardQuery, handle: showDayBoard },
  'GET /boxes/:id/records': { access: member(), query: recordsQuery, handle: showRecords },
};
