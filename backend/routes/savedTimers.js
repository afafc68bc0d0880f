import { savedTimerInput } from '@kettlehour/rules/inputs/savedTimers';
import { removeSavedTimer, saveTimer, showSavedTimers } from '../controllers/savedTimers.js';
import { signedIn } from '../middleware/access.js';

export default {
  'GET /saved-timers': { access: signedIn, handle: showSavedTimers },
  'PUT /saved-timers/:id': { access: signedIn, body: savedTimerInput, keyed: true, handle: saveTimer },
  'DELETE /saved-timers/:id': { access: signedIn, keyed: true, handle: removeSavedTimer },
};
