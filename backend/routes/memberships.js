import { adjustInput, agreedInput, grantInput, pauseInput, requestInput } from '@kettlehour/rules/inputs/memberships';
import {
  activateMembership,
  adjustMembership,
  declineRequest,
  endMembership,
  grantMembership,
  listRequests,
  requestMembership,
  withdrawRequest,
} from '../controllers/membershipChanges.js';
import { dismissReminder, listMyMemberships, listPersonMemberships, readLedger } from '../controllers/memberships.js';
import { pauseMembership, previewPause, previewResumption, resumeMembership } from '../controllers/pauses.js';
import { admin, member } from '../middleware/access.js';

const membershipMember = member('memberships', 'membership');
const membershipAdmin = admin('memberships', 'membership');

export default {
  'GET /boxes/:id/memberships': { access: member(), handle: listMyMemberships },
  'POST /boxes/:id/memberships': { access: member(), body: requestInput, handle: requestMembership },
  'GET /memberships/:id/ledger': { access: membershipMember, handle: readLedger },
  'POST /memberships/:id/withdraw': { access: membershipMember, handle: withdrawRequest },
  'POST /memberships/:id/dismiss-reminder': { access: membershipMember, handle: dismissReminder },

  'GET /boxes/:id/membership-requests': { access: admin(), handle: listRequests },
  'GET /boxes/:id/members/:userId/memberships': { access: admin(), handle: listPersonMemberships },
  'POST /boxes/:id/members/:userId/memberships': { access: admin(), body: grantInput, handle: grantMembership },
  'POST /memberships/:id/activate': { access: membershipAdmin, handle: activateMembership },
  'POST /memberships/:id/decline': { access: membershipAdmin, handle: declineRequest },
  'PATCH /memberships/:id': { access: membershipAdmin, body: adjustInput, handle: adjustMembership },
  'POST /memberships/:id/end': { access: membershipAdmin, handle: endMembership },

  'POST /memberships/:id/pauses': { access: membershipAdmin, body: pauseInput, handle: pauseMembership },
  'POST /memberships/:id/pause-impact': { access: membershipAdmin, body: pauseInput, handle: previewPause },
  'POST /memberships/:id/pauses/:pauseId/end': { access: membershipAdmin, body: agreedInput, handle: resumeMembership },
  'POST /memberships/:id/pauses/:pauseId/end-impact': { access: membershipAdmin, handle: previewResumption },
};
