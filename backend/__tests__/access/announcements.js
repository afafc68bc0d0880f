import { createClass } from '../../../test/support/classes.js';

const MESSAGE = { text: 'Bring a jump rope', email: true };

const onClass = (body) => async (gym) => ({ params: { id: (await createClass(gym)).id }, body });

export default {
  'GET /boxes/:id/announcements': { allow: 'member' },
  'GET /boxes/:id/announcement-reach': { allow: 'admin' },
  'POST /boxes/:id/announcements': { allow: 'admin', request: () => ({ body: { ...MESSAGE, until: '2027-03-05' } }) },
  'GET /classes/:id/announcements': { allow: 'staff', request: onClass() },
  'GET /classes/:id/announcement-reach': { allow: 'staff', request: onClass() },
  'POST /classes/:id/announcements': { allow: 'staff', request: onClass(MESSAGE) },
  'DELETE /announcements/:id': {
    allow: 'staff',
    request: async (gym) => {
      const { id } = await gym.coach.post(`/classes/${(await createClass(gym)).id}/announcements`, MESSAGE);
      return { params: { id } };
    },
  },
};
