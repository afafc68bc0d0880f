import { passClassesOn, withdrawBookings } from '../controllers/bookingUpkeep.js';

export default {
  memberLeft: async (tx, leaver) => {
    await withdrawBookings(tx, leaver);
    await passClassesOn(tx, leaver);
  },
};
