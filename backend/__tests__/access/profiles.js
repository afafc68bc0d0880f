import { PASSWORD } from '../../../test/support/people.js';
import { anyPhotoForm } from '../../../test/support/photos.js';

export default {
  'PATCH /me': { allow: 'signedIn', request: () => ({ body: { name: 'Mia T.', weightUnit: 'lb' } }) },
  'GET /me/export': { allow: 'signedIn' },
  'PUT /me/photo': { allow: 'signedIn', request: async () => ({ body: await anyPhotoForm() }) },
  'DELETE /me/photo': { allow: 'signedIn' },
  'GET /photos/:id': {
    allow: 'anyone',
    request: async ({ member }) => {
      const { photoUrl } = await member.put('/me/photo', await anyPhotoForm());
      return { params: { id: photoUrl.split('/').pop() } };
    },
  },
  'GET /boxes/:id/info': { allow: 'member' },
  'PATCH /boxes/:id/coach-profile': { allow: 'staff', request: () => ({ body: { specialty: 'Rowing' } }) },
  'PUT /boxes/:id/coach-profile': { allow: 'staff', request: () => ({ body: { specialty: 'Rowing', bio: 'Hello.' } }) },

  'GET /me/hand-overs': { allow: 'signedIn' },
  'POST /boxes/:id/leave': { allow: 'member', request: ({ coach }) => ({ body: { successorId: coach.id } }) },
  'POST /boxes/:id/close': { allow: 'admin', request: ({ box }) => ({ body: { name: box.name } }) },
  'DELETE /me': {
    allow: 'signedIn',
    request: async ({ actor }) => {
      const { items = [] } = (await actor.send('GET', '/me/hand-overs')).body;
      return { body: { password: PASSWORD, boxes: items.map(({ id, name }) => ({ boxId: id, name })) } };
    },
  },
};
