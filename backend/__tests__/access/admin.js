const someone = async ({ server, box }) => ({ userId: (await server.addMember(box)).id });

export default {
  'GET /boxes/:id/overview': { allow: 'admin' },
  'GET /boxes/:id/members': { allow: 'staff' },
  'GET /boxes/:id/lapsed-members': { allow: 'staff', request: () => ({ query: { search: 'ann' } }) },
  'GET /boxes/:id/members/:userId': { allow: 'admin', request: async (gym) => ({ params: await someone(gym) }) },
  'PATCH /boxes/:id/members/:userId': {
    allow: 'admin',
    request: async (gym) => ({ params: await someone(gym), body: { role: 'coach', successorId: gym.coach.id } }),
  },
  'DELETE /boxes/:id/members/:userId': {
    allow: 'admin',
    request: async (gym) => ({ params: await someone(gym), body: { replaceJoinCode: false } }),
  },
  'GET /boxes/:id/removed-members': { allow: 'admin' },
  'DELETE /boxes/:id/removed-members/:userId': {
    allow: 'admin',
    request: async (gym) => ({ params: await someone(gym) }),
  },
};
