import { createSeries, MONDAY } from '../../../test/support/classes.js';
import { bookWeekly, classOn, day } from '../../../test/support/weekly.js';

const AWAY = { from: day(3), to: day(9) };

const recurringClass = async (gym) => {
  await createSeries(gym, { weekdays: [1, 3], until: day(21) });
  return classOn(gym, MONDAY);
};

export default {
  'GET /weekly-bookings': { allow: 'signedIn' },
  'POST /classes/:id/weekly-booking': {
    allow: 'member',
    request: async (gym) => ({ params: { id: (await recurringClass(gym)).id }, body: { weekdays: [1, 3] } }),
  },
  'DELETE /weekly-bookings/:id': {
    allow: ['member'],
    request: async (gym) => {
      const { id } = await bookWeekly(gym.member, await recurringClass(gym));
      return { params: { id }, query: { booked: 'cancel' } };
    },
  },
  'POST /me/away': { allow: 'signedIn', request: () => ({ body: AWAY }) },
  'DELETE /me/away/:id': {
    allow: 'signedIn',
    request: async ({ member }) => ({ params: { id: (await member.post('/me/away', AWAY)).id } }),
  },
};
