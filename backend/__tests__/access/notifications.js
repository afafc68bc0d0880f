import { sendNotice } from '../../services/notices.js';

export default {
  'GET /notifications': { allow: 'signedIn' },
  'GET /notifications/unread': { allow: 'signedIn' },
  'POST /notifications/read': { allow: 'signedIn' },
  'POST /notifications/:id/read': {
    allow: ['member'],
    request: async ({ server, box, member }) => {
      const notice = { userIds: [member.id], boxId: box.id, kind: 'champion', data: { month: '2027-02' } };
      await server.write((tx) => sendNotice(tx, notice));
      return { params: { id: (await member.get('/notifications')).items[0].id } };
    },
  },
  'GET /me/notification-prefs': { allow: 'signedIn' },
  'PATCH /me/notification-prefs': {
    allow: 'signedIn',
    request: () => ({
      body: { classReminder: false, waitlist: true, renewal: false, community: true, announcements: false },
    }),
  },
  'PUT /me/device': { allow: 'signedIn', request: () => ({ body: { pushToken: 'a-token' } }) },
  'DELETE /me/device': { allow: 'signedIn' },
};
