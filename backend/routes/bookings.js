import { statusInput, switchInput, walkInInput } from '@kettlehour/rules/inputs/bookings';
import {
  addWalkIn,
  bookClass,
  cancelBooking,
  checkInBooking,
  setBookingStatus,
  switchBooking,
} from '../controllers/bookings.js';
import { member, staff } from '../middleware/access.js';

const ownBooking = { access: member('bookings', 'booking'), lock: true };

export default {
  'POST /classes/:id/bookings': { access: member('classes', 'class'), handleBatch: bookClass },
  'POST /bookings/:id/cancel': { ...ownBooking, handle: cancelBooking },
  'POST /bookings/:id/switch': { ...ownBooking, body: switchInput, handle: switchBooking },
  'POST /bookings/:id/check-in': { ...ownBooking, handle: checkInBooking },
  'PUT /bookings/:id/status': {
    access: staff('bookings', 'booking'),
    lock: true,
    body: statusInput,
    handle: setBookingStatus,
  },
  'POST /classes/:id/walk-ins': { access: staff('classes', 'class'), lock: true, body: walkInInput, handle: addWalkIn },
};
