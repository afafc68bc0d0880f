import { signInInput, signUpInput } from '@kettlehour/rules/inputs/accounts';
import { profileInput } from '@kettlehour/rules/inputs/profile';
import { Refusal, ruleRefusal } from '@kettlehour/rules/refusal';
import { boxFor } from '../access.js';

const EMAIL_TAKEN = 'That address has an account already. Sign in, or reset its password';

const accountOf = ({ password, token, ...account }) => account;

const loginOf = (user) => ({ token: user.token, refreshToken: `refresh-${user.id}`, user: accountOf(user) });

const signUp = ({ world, body, now }) => {
  if (world.users.some(({ email }) => email === body.email)) {
    throw ruleRefusal('email_taken', EMAIL_TAKEN, { email: EMAIL_TAKEN });
  }
  const id = world.newId();
  const user = {
    id,
    emailProved: false,
    photoUrl: null,
    weightUnit: 'kg',
    clock: '24h',
    dateOrder: 'day_first',
    ...body,
    createdAt: now,
    token: `token-${id}`,
  };
  world.users.push(user);
  return loginOf(user);
};

const signIn = ({ world, body }) => {
  const user = world.users.find(({ email, password }) => email === body.email && password === body.password);
  if (!user) throw new Refusal(401, 'wrong_sign_in', 'That e-mail address and password do not match');
  return loginOf(user);
};

const showMe = ({ world, user }) => ({
  user: accountOf(user),
  boxes: world.members.filter(({ userId }) => userId === user.id).map((boxMember) => boxFor(world, boxMember)),
});

export default {
  'GET /health': { open: true, handle: () => ({ ok: true }) },
  'POST /auth/sign-up': { open: true, body: signUpInput, handle: signUp },
  'POST /auth/sign-in': { open: true, body: signInInput, handle: signIn },
  'POST /auth/sign-out': { open: true, handle: () => {} },
  'GET /me': { handle: showMe },
  'PATCH /me': { body: profileInput, handle: ({ user, body }) => accountOf(Object.assign(user, body)) },
};
