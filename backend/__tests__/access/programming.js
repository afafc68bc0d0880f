import { MONDAY } from '../../../test/support/classes.js';

const COPY = { from: MONDAY, to: '2027-03-08', days: 7 };

export default {
  'GET /boxes/:id/programming': { allow: 'staff', request: () => ({ query: { from: MONDAY } }) },
  'GET /boxes/:id/programming/copy-impact': { allow: 'staff', request: () => ({ query: COPY }) },
  'POST /boxes/:id/programming/copy': {
    allow: 'staff',
    request: async ({ box, admin }) => {
      const { token } = await admin.get(`/boxes/${box.id}/programming/copy-impact?${new URLSearchParams(COPY)}`);
      return { body: { ...COPY, impactToken: token } };
    },
  },
};
