import { ruleRefusal } from '@kettlehour/rules/refusal';
import { deleteLink } from '../database/queries/calendarLinks.js';
import { consumeCode, refundCodeAttempt } from '../database/queries/signInCodes.js';
import { updateUser } from '../database/queries/users.js';
import { hashSecret } from '../secrets.js';
import { wrongCode } from '../services/codes.js';
import { openLogin } from '../services/logins.js';
import { setPassword } from '../services/passwords.js';
import { enqueueCodeTo, guessCode } from '../services/signInCodes.js';

export const limitCodeMails = ({ limits, network, body }) =>
  limits.count({ codeMailsPerAccount: body.email, codeMailsPerNetwork: network });

export const requestCode = async ({ tx, body }) => {
  await enqueueCodeTo(tx, 'mailSignInCode', body.email);
  return { ok: true };
};

export const checkCode = async ({ body: { email, code, password }, ...call }) => {
  const stored = await guessCode(call, { email, code, purpose: 'sign_in' }, 401);
  if (!password && !stored.emailProved) {
    await refundCodeAttempt(call.db, stored);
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
