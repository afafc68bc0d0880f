import { Refusal, ruleRefusal } from '@kettlehour/rules/refusal';
import { listMyBoxes } from '../database/queries/boxes.js';
import { listMyInvitations } from '../database/queries/invitations.js';
import { findCredentials, findUser, insertUser, lockUserWithPassword } from '../database/queries/users.js';
import { hashSecret, matchesSecret } from '../secrets.js';
import { openLogin } from '../services/logins.js';

const EMAIL_TAKEN = 'That address has an account already. Sign in, or reset its password';

const wrongSignIn = () => new Refusal(401, 'wrong_sign_in', 'That e-mail address and password do not match');

export const checkSignUp = ({ limits, network, body }) =>
  limits.inTurn(async () => {
    await limits.count({ signUpsPerNetwork: network });
    return { passwordHash: await hashSecret(body.password) };
  });

export const signUp = async ({ tx, body, passwordHash, now }) => {
  const { password, ...account } = body;
  const user = await insertUser(tx, { ...account, passwordHash, createdAt: now });
  if (!user) throw ruleRefusal('email_taken', EMAIL_TAKEN, { email: EMAIL_TAKEN });
  return openLogin(tx, user);
};

export const checkSignIn = async ({ db, limits, network, body: { email, password } }) => {
  const credentials = await findCredentials(db, email);
  // Guesses are at one password, so a new one ends the lockout on every network.
  const target = `${email} ${credentials?.passwordHash}`;
  const counted = {
    passwordsPerAccountAndNetwork: `${target} ${network}`,
    passwordsPerAccount: target,
    passwordsPerNetwork: network,
  };
  return limits.guess(counted, async () => {
    if (!(await matchesSecret(credentials?.passwordHash, password))) throw wrongSignIn();
    return { credentials };
  });
};

export const signIn = async ({ tx, credentials }) => {
  // The password may have been reset while it was being checked.
  const user = await lockUserWithPassword(tx, credentials.id, credentials.passwordHash);
  if (!user) throw wrongSignIn();
  return openLogin(tx, user);
};

export const showMe = async ({ db, user: { id } }) => {
  const [user, boxes, invitations] = await Promise.all([
    findUser(db, id),
    listMyBoxes(db, id),
    listMyInvitations(db, id),
  ]);
  return { user, boxes, ...(invitations.length > 0 && { invitations }) };
};
