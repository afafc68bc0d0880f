import { partQuery } from '@kettlehour/rules/inputs/community';
import { resultInput, resultRemovalInput } from '@kettlehour/rules/inputs/results';
import { checkResultReplay, lockResultBox, postResult, removeResult, showMyBest } from '../controllers/results.js';
import { member, signedIn } from '../middleware/access.js';

export default {
  'POST /results': {
    access: signedIn,
    body: resultInput,
    prepare: lockResultBox,
    handle: postResult,
    checkReplay: checkResultReplay,
  },
  'DELETE /classes/:id/results/:userId': {
    access: member('classes', 'class'),
    query: partQuery,
    body: resultRemovalInput,
    keyed: true,
    handle: removeResult,
  },
  'GET /workouts/:id/my-best': { access: member('workouts', 'workout'), handle: showMyBest },
};
