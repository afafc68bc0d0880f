import { settleInput, undoRenewalInput } from '@kettlehour/rules/inputs/renewals';
import {
  listPaidRenewals,
  listRenewalsDue,
  renewMembership,
  settleVisit,
  undoRenewal,
  waiveVisit,
} from '../controllers/renewals.js';
import { admin } from '../middleware/access.js';

const membershipAdmin = admin('memberships', 'membership');
const bookingAdmin = admin('bookings', 'booking');

export default {
  'GET /boxes/:id/renewals': { access: admin(), handle: listRenewalsDue },
  'GET /boxes/:id/renewals/paid': { access: admin(), handle: listPaidRenewals },
  'POST /memberships/:id/renew': { access: membershipAdmin, handle: renewMembership },
  'POST /memberships/:id/undo-renewal': { access: membershipAdmin, body: undoRenewalInput, handle: undoRenewal },
  'POST /bookings/:id/waive': { access: bookingAdmin, handle: waiveVisit },
  'POST /bookings/:id/settle': { access: bookingAdmin, body: settleInput, handle: settleVisit },
};
