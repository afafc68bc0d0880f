import { Refusal, ruleRefusal } from '@kettlehour/rules/refusal';
import { deleteLink } from '../database/queries/calendarLinks.js';
import { refundCodeAttempt, countCodeAttempt, consumeCode } from '../database/queries/signInCodes.js';
import { findCredentials, updateUser } from '../database/queries/users.js';
import { hashSecret, matchesSecret } from '../secrets.js';
import { openLogin } from '../services/logins.js';
import { setPassword } from '../services/passwords.js';

const MAX_TRIES = 5;

const wrongCode = () => {
  const message = 'That code is wrong or has expired. Check it, or ask for a new one';
  return new Refusal(401, 'wrong_code', message, { code: message });
};

export const limitCodeMails = ({ limits, network, body }) =>
  limits.count({ codeMailsPerAccount: body.email, codeMailsPerNetwork: network });

export const requestCode = async ({ tx, body }) => {
  // An unknown address gets a job too, so that the reply takes as long.
  const userId = (await findCredentials(tx, body.email))?.id ?? null;
  await tx.enqueue('mailSignInCode', { userId }, { key: `signInCode:${userId}` });
  return { ok: true };
};

export const checkCode = async ({ db, limits, network, now, body: { email, code, password } }) => {
  const stored = await limits.guess({ codesPerAccount: email, codesPerNetwork: network }, async () => {
    const live = await countCodeAttempt(db, { email, now, maxTries: MAX_TRIES });
    if (!(await matchesSecret(live?.codeHash, code))) throw wrongCode();
    return live;
  });
  if (!password && !stored.emailProved) {
    await refundCodeAttempt(db, stored);
    throw ruleRefusal('password_required', 'Choose a new password to confirm that this account is yours');
  }
  return { stored, passwordHash: password && (await hashSecret(password)) };
};

export const redeemCode = async ({ tx, stored, passwordHash }) => {
  const user = await updateUser(tx, stored.userId, { emailProved: true });
  if (!(await consumeCode(tx, stored))) throw wrongCode();
  if (passwordHash) {
    await setPassword(tx, user.id, passwordHash);
    // Whoever had the account before must not go on reading where its owner trains.
    await deleteLink(tx, user.id);
  }
  return openLogin(tx, user);
};
