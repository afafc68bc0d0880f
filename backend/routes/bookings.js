import { withoutEffects } from '@kettlehour/rules/booking/effects';
import { cancelInput, statusInput, switchInput, walkInInput } from '@kettlehour/rules/inputs/bookings';
import {
  addWalkIn,
  bookClass,
  cancelBooking,
  checkInBooking,
  setBookingStatus,
  setRosterStatus,
  switchBooking,
} from '../controllers/bookings.js';
import { member, staff } from '../middleware/access.js';

const ownBooking = { access: member('bookings', 'booking'), replayed: withoutEffects };

export default {
  'POST /classes/:id/bookings': {
    access: member('classes', 'class'),
    replayed: withoutEffects,
    handleBatch: bookClass,
  },
  'POST /bookings/:id/cancel': { ...ownBooking, body: cancelInput, handle: cancelBooking },
  'POST /bookings/:id/switch': { ...ownBooking, body: switchInput, handle: switchBooking },
  'POST /bookings/:id/check-in': { ...ownBooking, handle: checkInBooking },
  'PUT /bookings/:id/status': {
    access: staff('bookings', 'booking'),
    body: statusInput,
    keyed: true,
    handle: setBookingStatus,
  },
  'PUT /classes/:id/roster/:userId': {
    access: staff('classes', 'class'),
    body: statusInput,
    keyed: true,
    handle: setRosterStatus,
  },
  'POST /classes/:id/walk-ins': { access: staff('classes', 'class'), body: walkInInput, handle: addWalkIn },
};
