import { id, instant, optional, paragraph } from '@kettlehour/rules/inputs/fields';
import { timerMode, timerSessionInput } from '@kettlehour/rules/inputs/timer';
import {
  removeTimerSession,
  saveTimerSession,
  showTimerSessions,
  showTimerSummary,
} from '../controllers/timerSessions.js';
import { signedIn } from '../middleware/access.js';
import { pageQuery } from '../paging.js';

const historyQuery = pageQuery(instant(), id()).extend({
  mode: optional(timerMode()),
  workoutKey: optional(paragraph(4000)),
});

export default {
  'GET /timer-sessions': { access: signedIn, query: historyQuery, handle: showTimerSessions },
  'GET /timer-sessions/summary': { access: signedIn, handle: showTimerSummary },
  'PUT /timer-sessions/:id': { access: signedIn, body: timerSessionInput, keyed: true, handle: saveTimerSession },
  'DELETE /timer-sessions/:id': { access: signedIn, keyed: true, handle: removeTimerSession },
};
