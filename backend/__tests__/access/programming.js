import { MONDAY } from '../../../test/support/classes.js';

const COPY = { from: MONDAY, to: '2027-03-08', days: 7 };

export default {
  'GET /boxes/:id/programming': { allow: 'staff', request: () => ({ query: { from: MONDAY } }) },
  'GET /boxes/:id/programming/copy-impact': { allow: 'staff', request: () => ({ query: COPY }) },
  'POST /boxes/:id/programming/copy': { allow: 'staff', request: () => ({ body: { ...COPY, impactToken: 'seen' } }) },
};
