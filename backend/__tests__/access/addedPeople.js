import { addPerson, inviteAccount } from '../../../test/support/addedPeople.js';

const DETAILS = { name: 'Nora Berg', email: 'nora@example.com', phone: '555 0100', memberSince: '2020-01-06' };

const onPerson = (more) => ({
  allow: 'admin',
  request: async (gym) => ({ params: { userId: (await addPerson(gym, DETAILS.name, DETAILS)).id }, ...more?.(gym) }),
});

const onInvitation = {
  allow: ['member'],
  request: async (gym) => ({ params: { id: (await inviteAccount(gym, gym.member)).id } }),
};

export default {
  'POST /boxes/:id/members': { allow: 'admin', request: () => ({ body: DETAILS }) },
  'PATCH /boxes/:id/members/:userId/details': onPerson(() => ({ body: DETAILS })),
  'GET /boxes/:id/members/:userId/merge-impact': onPerson(({ member }) => ({ query: { intoId: member.id } })),
  'POST /boxes/:id/members/:userId/merge': onPerson(({ member }) => ({ body: { intoId: member.id } })),
  'POST /boxes/:id/invitations': { allow: 'admin' },
  'POST /boxes/:id/members/:userId/invitation': onPerson(),
  'DELETE /boxes/:id/members/:userId/invitation': onPerson(),
  'GET /invitations/:id': onInvitation,
  'POST /invitations/:id/accept': onInvitation,
  'POST /invitations/:id/decline': { ...onInvitation, allow: 'signedIn' },
};
