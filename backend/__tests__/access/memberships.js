import { createPlan, grantPlan, PASS, pause, requestPlan } from '../../../test/support/memberships.js';

const planRules = { classesPerWeek: 3, classTypes: ['WOD'], oncePerPerson: true, listed: false };
const planBody = { ...PASS, ...planRules, price: '150', terms: 'Not transferable.' };
const period = { start: '2027-03-01', end: '2027-04-15', classesLeft: 4, note: 'From the paper card' };

const on = (arrange, body) => async (gym) => ({ params: { id: (await arrange(gym)).id }, body });

const membersRequest = (gym) => requestPlan(gym, gym.member);
const membersPass = (gym) => grantPlan(gym, gym.member, PASS);
const away = { from: '2027-03-10', to: '2027-03-19', note: 'Holiday' };
const onPause = async (gym) => {
  const { id, pauses } = await pause(gym, await membersPass(gym), away.from, away.to);
  return { params: { id, pauseId: pauses[0].id } };
};

export default {
  'GET /boxes/:id/plans': { allow: 'member' },
  'GET /boxes/:id/plans/all': { allow: 'admin' },
  'POST /boxes/:id/plans': { allow: 'admin', request: () => ({ body: planBody }) },
  'PATCH /plans/:id': { allow: 'admin', request: on(createPlan, planBody) },
  'PUT /plans/:id': { allow: 'admin', request: on(createPlan, planBody) },
  'DELETE /plans/:id': { allow: 'admin', request: on(createPlan) },
  'POST /plans/:id/restore': { allow: 'admin', request: on(createPlan) },

  'GET /boxes/:id/memberships': { allow: 'member' },
  'POST /boxes/:id/memberships': {
    allow: 'member',
    request: async (gym) => ({ body: { planId: (await createPlan(gym)).id } }),
  },
  'GET /memberships/:id/ledger': { allow: ['member', 'admin'], request: on(membersPass) },
  'POST /memberships/:id/withdraw': { allow: ['member'], request: on(membersRequest) },
  'POST /memberships/:id/dismiss-reminder': { allow: ['member'], request: on(membersPass) },

  'GET /boxes/:id/membership-requests': { allow: 'admin' },
  'GET /boxes/:id/members/:userId/memberships': {
    allow: 'admin',
    request: ({ member }) => ({ params: { userId: member.id } }),
  },
  'POST /boxes/:id/members/:userId/memberships': {
    allow: 'admin',
    request: async (gym) => ({
      params: { userId: gym.member.id },
      body: { planId: (await createPlan(gym, PASS)).id, ...period },
    }),
  },
  'POST /memberships/:id/activate': { allow: 'admin', request: on(membersRequest) },
  'POST /memberships/:id/decline': { allow: 'admin', request: on(membersRequest) },
  'PATCH /memberships/:id': { allow: 'admin', request: on(membersPass, period) },
  'POST /memberships/:id/end': { allow: 'admin', request: on(membersPass) },

  'POST /memberships/:id/pauses': { allow: 'admin', request: on(membersPass, away) },
  'POST /memberships/:id/pause-impact': { allow: 'admin', request: on(membersPass, away) },
  'POST /memberships/:id/pauses/:pauseId/end': { allow: 'admin', request: onPause },
  'POST /memberships/:id/pauses/:pauseId/end-impact': { allow: 'admin', request: onPause },
};
