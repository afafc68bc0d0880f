import { adjustInput, grantInput, requestInput } from '@kettlehour/rules/inputs/memberships';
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
import { admin, member } from '../middleware/access.js';

const holder = member('memberships', 'membership');
const byAdmin = { access: admin('memberships', 'membership'), lock: true };

export default {
  'GET /boxes/:id/memberships': { access: member(), handle: listMyMemberships },
  'POST /boxes/:id/memberships': { access: member(), lock: true, body: requestInput, handle: requestMembership },
  'GET /memberships/:id/ledger': { access: holder, handle: readLedger },
  'POST /memberships/:id/withdraw': { access: holder, lock: true, handle: withdrawRequest },
  'POST /memberships/:id/dismiss-reminder': { access: holder, lock: true, handle: dismissReminder },

  'GET /boxes/:id/membership-requests': { access: admin(), handle: listRequests },
  'GET /boxes/:id/members/:userId/memberships': { access: admin(), handle: listPersonMemberships },
  'POST /boxes/:id/members/:userId/memberships': {
    access: admin(),
    lock: true,
    body: grantInput,
    handle: grantMembership,
  },
  'POST /memberships/:id/activate': { ...byAdmin, handle: activateMembership },
  'POST /memberships/:id/decline': { ...byAdmin, handle: declineRequest },
  'PATCH /memberships/:id': { ...byAdmin, body: adjustInput, handle: adjustMembership },
  'POST /memberships/:id/end': { ...byAdmin, handle: endMembership },
};
