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

const bookingMember = member('bookings', 'booking');

export default {
  'POST /classes/:id/bookings': { access: member('classes', 'class'), handleBatch: bookClass },
  'POST /bookings/:id/cancel': { access: bookingMember, body: cancelInput, handle: cancelBooking },
  'POST /bookings/:id/switch': { access: bookingMember, body: switchInput, handle: switchBooking },
  'POST /bookings/:id/check-in': { access: bookingMember, handle: checkInBooking },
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
