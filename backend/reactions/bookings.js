import { reassignClasses, recheckBookings, withdrawBookings } from '../controllers/bookingUpkeep.js';

export default {
  membershipsChanged: recheckBookings,
  memberLeft: async (tx, leaver) => {
    await withdrawBookings(tx, leaver);
    await reassignClasses(tx, leaver);
  },
};
