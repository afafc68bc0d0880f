import { passClassesOn, recoverBookings, withdrawBookings } from '../controllers/bookingUpkeep.js';

export default {
  membershipsChanged: recoverBookings,
  memberLeft: async (tx, leaver) => {
    await withdrawBookings(tx, leaver);
    await passClassesOn(tx, leaver);
  },
};
