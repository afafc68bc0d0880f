import { addressCode, unsubscribeToken } from '../../../test/support/accounts.js';

const withLink = async ({ server, member }) => ({
  params: { token: await unsubscribeToken(server, member), toggle: 'renewal' },
});

export default {
  'POST /me/email/request-code': { allow: 'signedIn' },
  'POST /me/email/request-change': {
    allow: 'signedIn',
    request: ({ actor }) => ({ body: { email: `new.${actor.email}`, password: actor.password } }),
  },
  'POST /me/email/confirm': {
    allow: 'signedIn',
    request: async ({ server, actor }) => ({ body: { email: actor.email, code: await addressCode(server, actor) } }),
  },
  'GET /unsubscribe/:token/:toggle': { allow: 'anyone', request: withLink },
  'GET /unsubscribe/:token': { allow: 'anyone', request: withLink },
  'POST /unsubscribe/:token/:toggle': { allow: 'anyone', request: withLink },
};
