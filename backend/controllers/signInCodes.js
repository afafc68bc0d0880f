import { ruleRefusal } from '@kettlehour/rules/refusal';
import { deleteLink } from '../database/queries/calendarLinks.js';
import { refundCodeAttempt, countCodeAttempt, consumeCode } from '../database/queries/signInCodes.js';
import { findCredentials, updateUser } from '../database/queries/users.js';
import { hashSecret, matchesSecret } from '../secrets.js';
import { enqueueCode, MAX_CODE_TRIES, wrongCode } from '../services/codes.js';
import { openLogin } from '../services/logins.js';
import { setPassword } from '../services/passwords.js';

export const limitCodeMails = ({ limits, network, body }) =>
  limits.count({ codeMailsPerAccount: body.email, codeMailsPerNetwork: network });

export const requestCode = async ({ tx, body }) => {
  // An unknown address gets a job too, so that the reply takes as long.
  const userId = (await findCredentials(tx, body.email))?.id ?? null;
  await enqueueCode(tx, 'mailSignInCode', userId);
  return { ok: true };
};

export const checkCode = async ({ db, limits, network, now, body: { email, code, password } }) => {
  const stored = await limits.guess({ codesPerAccount: email, codesPerNetwork: network }, async () => {
    const live = await countCodeAttempt(db, { email, now, maxTries: MAX_CODE_TRIES });
    if (!(await matchesSecret(live?.codeHash, code))) throw wrongCode(401);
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
  if (!(await consumeCode(tx, stored))) throw wrongCode(401);
  if (passwordHash) {
    await setPassword(tx, user.id, passwordHash);
    // Whoever had the account before must not go on reading where its owner trains.
    await deleteLink(tx, user.id);
  }
  return openLogin(tx, user);
};
