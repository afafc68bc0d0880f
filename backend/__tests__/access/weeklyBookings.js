import { createSeries, readSchedule } from '../../../test/support/classes.js';
import { bookWeekly, day } from '../../../test/support/weekly.js';

const AWAY = { from: day(3), to: day(9) };

// The benchmark repeats this in one box, so each series gets a type of its own.
const recurringClass = async (gym) => {
  const series = await createSeries(gym, { type: gym.member.id, weekdays: [1, 3], until: day(21) });
  return (await readSchedule(gym, gym.admin)).find(({ seriesId }) => seriesId === series.id);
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
