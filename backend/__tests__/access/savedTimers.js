import { randomUUID } from 'node:crypto';
import { BIKE_SPRINTS, saveTimer } from '../../../test/support/savedTimers.js';

export default {
  'GET /saved-timers': { allow: 'signedIn' },
  'PUT /saved-timers/:id': { allow: 'signedIn', request: () => ({ params: { id: randomUUID() }, body: BIKE_SPRINTS }) },
  'DELETE /saved-timers/:id': {
    allow: ['member'],
    request: async ({ member }) => ({ params: { id: (await saveTimer(member)).id } }),
  },
};
