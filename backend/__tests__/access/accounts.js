import { mailedCode, signIn } from '../../../test/support/accounts.js';

const withRefreshToken = async ({ server, actor }) => ({
  body: { refreshToken: (await signIn(server, actor)).refreshToken },
});

export default {
  'POST /auth/sign-up': {
    allow: 'anyone',
    request: ({ actor }) => ({ body: { name: 'Noor Haddad', email: `new.${actor.email}`, password: actor.password } }),
  },
  'POST /auth/sign-in': {
    allow: 'anyone',
    request: ({ actor: { email, password } }) => ({ body: { email, password } }),
  },
  'POST /auth/refresh': { allow: 'anyone', request: withRefreshToken },
  'POST /auth/sign-out': { allow: 'anyone', request: withRefreshToken },
  'POST /auth/request-code': { allow: 'anyone', request: ({ actor }) => ({ body: { email: actor.email } }) },
  'POST /auth/redeem-code': {
    allow: 'anyone',
    request: async ({ server, actor: { email } }) => ({
      body: { email, code: await mailedCode(server, email), password: 'a new password' },
    }),
  },
  'GET /me': { allow: 'signedIn' },
  'POST /me/change-password': {
    allow: 'signedIn',
    request: ({ actor }) => ({ body: { currentPassword: actor.password, password: 'a new password' } }),
  },
};
