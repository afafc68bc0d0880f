import { agreedInput } from '@kettlehour/rules/inputs/memberships';
import { mergeInput, personInput } from '@kettlehour/rules/inputs/people';
import { addPerson, changeDetails, mergePerson, showMergeImpact } from '../controllers/addedPeople.js';
import { checkBoxReplay } from '../controllers/boxes.js';
import {
  acceptInvitation,
  declineInvitation,
  findInvitingBox,
  inviteAll,
  invitePerson,
  showInvitation,
  withdrawInvitation,
} from '../controllers/invitations.js';
import { admin, signedIn } from '../middleware/access.js';

export default {
  'POST /boxes/:id/members': { access: admin(), body: personInput, handle: addPerson },
  'PATCH /boxes/:id/members/:userId/details': { access: admin(), body: personInput.partial(), handle: changeDetails },
  'GET /boxes/:id/members/:userId/merge-impact': {
    access: admin(),
    query: mergeInput.pick({ intoId: true }),
    handle: showMergeImpact,
  },
  'POST /boxes/:id/members/:userId/merge': { access: admin(), body: mergeInput, handle: mergePerson },
  'POST /boxes/:id/invitations': { access: admin(), handle: inviteAll },
  'POST /boxes/:id/members/:userId/invitation': { access: admin(), handle: invitePerson },
  'DELETE /boxes/:id/members/:userId/invitation': { access: admin(), handle: withdrawInvitation },
  'GET /invitations/:id': { access: signedIn, handle: showInvitation },
  'POST /invitations/:id/accept': {
    access: signedIn,
    body: agreedInput,
    prepare: findInvitingBox,
    checkReplay: checkBoxReplay,
    handle: acceptInvitation,
  },
  'POST /invitations/:id/decline': { access: signedIn, handle: declineInvitation },
};
