import { resultInput } from '@kettlehour/rules/inputs/results';
import { lockResultBox, postResult, removeResult, showMyBest } from '../controllers/results.js';
import { member, signedIn } from '../middleware/access.js';

export default {
  'POST /results': { access: signedIn, body: resultInput, prepare: lockResultBox, handle: postResult },
  'DELETE /classes/:id/results/:userId': { access: member('classes', 'class'), lock: true, handle: removeResult },
  'GET /workouts/:id/my-best': { access: member('workouts', 'workout'), handle: showMyBest },
};
