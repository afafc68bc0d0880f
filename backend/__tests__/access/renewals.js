import { createClass } from '../../../test/support/classes.js';
import { createPlan, grantPlan } from '../../../test/support/memberships.js';
import { letInOwing, renew } from '../../../test/support/renewals.js';

const held = (gym) => grantPlan(gym, gym.member);
const owed = async (gym) => ({
  id: (await letInOwing(gym, await gym.server.addMember(gym.box), await createClass(gym))).id,
});

export default {
  'GET /boxes/:id/renewals': { allow: 'admin' },
  'GET /boxes/:id/renewals/paid': { allow: 'admin' },
  'POST /memberships/:id/renew': { allow: 'admin', request: async (gym) => ({ params: { id: (await held(gym)).id } }) },
  'POST /memberships/:id/undo-renewal': {
    allow: 'admin',
    request: async (gym) => ({
      params: { id: (await renew(gym, await held(gym))).id },
      body: { cancelBookings: true },
    }),
  },
  'POST /bookings/:id/waive': { allow: 'admin', request: async (gym) => ({ params: await owed(gym) }) },
  'POST /bookings/:id/settle': {
    allow: 'admin',
    request: async (gym) => ({ params: await owed(gym), body: { planId: (await createPlan(gym)).id } }),
  },
};
