import { closeDays, EASTER } from '../../../test/support/closures.js';

export default {
  'GET /boxes/:id/closures': { allow: 'member' },
  'POST /boxes/:id/closures': { allow: 'admin', request: () => ({ body: EASTER }) },
  'POST /boxes/:id/closure-impact': { allow: 'admin', request: () => ({ body: EASTER }) },
  'DELETE /closures/:id': { allow: 'admin', request: async (gym) => ({ params: { id: (await closeDays(gym)).id } }) },
};
