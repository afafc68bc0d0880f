import { id, instant } from '@kettlehour/rules/inputs/fields';
import { flagInput, reviewRemovalInput } from '@kettlehour/rules/inputs/moderation';
import { blockPerson, showBlockedPeople, unblockPerson } from '../controllers/blockedPeople.js';
import { closeFlag, raiseFlag, removeFlagged, showFlags } from '../controllers/flags.js';
import { takeReviewDown } from '../controllers/reviews.js';
import { admin, member, signedIn } from '../middleware/access.js';
import { pageQuery } from '../paging.js';

export default {
  'GET /me/blocked-people': { access: signedIn, handle: showBlockedPeople },
  'PUT /me/blocked-people/:userId': { access: signedIn, rate: 'blocks', handle: blockPerson },
  'DELETE /me/blocked-people/:userId': { access: signedIn, handle: unblockPerson },
  'POST /boxes/:id/flags': { access: member(), body: flagInput, handle: raiseFlag },
  'GET /boxes/:id/flags': { access: admin(), query: pageQuery(instant(), id()), handle: showFlags },
  'DELETE /boxes/:id/flags/:flagId': { access: admin(), handle: closeFlag },
  'POST /boxes/:id/flags/:flagId/remove': { access: admin(), handle: removeFlagged },
  'DELETE /boxes/:id/reviews/:reviewId': { access: admin(), body: reviewRemovalInput, handle: takeReviewDown },
};
