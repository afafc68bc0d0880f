import { block, flag } from '../../../test/support/moderation.js';
import { anyPhotoForm } from '../../../test/support/photos.js';

const addPictured = async ({ server, box }) => {
  const person = await server.addMember(box, { name: 'Rex Vandal' });
  return person.put('/me/photo', await anyPhotoForm());
};

const onFlag = async (gym) => {
  const person = await addPictured(gym);
  await flag(gym, gym.member, person, { kind: 'photo' });
  return { params: await gym.server.db.one`SELECT id AS flag_id FROM flags WHERE person_id = ${person.id}` };
};

export default {
  'GET /me/blocked-people': { allow: 'signedIn' },
  'PUT /me/blocked-people/:userId': {
    allow: 'member',
    request: async ({ server, box }) => ({ params: { userId: (await server.addMember(box)).id } }),
  },
  'DELETE /me/blocked-people/:userId': {
    allow: 'signedIn',
    request: async ({ member, coach }) => {
      await block(member, coach);
      return { params: { userId: coach.id } };
    },
  },
  'POST /boxes/:id/flags': {
    allow: 'member',
    request: async (gym) => {
      const { id, photoUrl } = await addPictured(gym);
      return { body: { userId: id, kind: 'photo', seen: photoUrl, note: 'Not fit for a gym' } };
    },
  },
  'GET /boxes/:id/flags': { allow: 'admin' },
  'DELETE /boxes/:id/flags/:flagId': { allow: 'admin', request: onFlag },
  'POST /boxes/:id/flags/:flagId/remove': { allow: 'admin', request: onFlag },
};
