import { closeBoxInput, deleteAccountInput, leaveBoxInput } from '@kettlehour/rules/inputs/profile';
import { checkDeletion, closeBox, deleteMyAccount, leaveBox, listHandOvers } from '../controllers/leaving.js';
import { admin, member, signedIn } from '../middleware/access.js';

export default {
  'GET /me/hand-overs': { access: signedIn, handle: listHandOvers },
  'POST /boxes/:id/leave': { access: member(), body: leaveBoxInput, handle: leaveBox },
  'POST /boxes/:id/close': { access: admin(), body: closeBoxInput, handle: closeBox },
  'DELETE /me': { access: signedIn, body: deleteAccountInput, prepare: checkDeletion, handle: deleteMyAccount },
};
