import { randomUUID } from 'node:crypto';
import { ruleRefusal } from '@kettlehour/rules/refusal';
import {
  consumeEmailCode,
  countEmailCodeAttempt,
  insertFormerEmail,
  lockEmail,
  saveEmailRequest,
} from '../database/queries/emails.js';
import { deleteCodes } from '../database/queries/signInCodes.js';
import { findCredentials, findUser, lockUserWithPassword, updateUser } from '../database/queries/users.js';
import { matchesSecret } from '../secrets.js';
import { codeExpiry, enqueueCode, MAX_CODE_TRIES, wrongCode } from '../services/codes.js';
import { confirmPassword, wrongPassword } from '../services/passwords.js';
import { publishProfile } from '../services/profiles.js';

// Not a 401, which would tell the app that its login has ended.
const WRONG_CODE_STATUS = 403;

// An address shares its count with sign-in codes, so asking both ways sends it no more.
const limitCodeMails = async ({ limits, network, user }, email) => {
  await limits.count({ codeMailsPerAccount: user.id });
  await limits.count({ codeMailsPerAccount: email, codeMailsPerNetwork: network });
};

export const checkConfirmation = async (call) => {
  const { email } = await findUser(call.db, call.user.id);
  await limitCodeMails(call, email);
};

export const checkEmailChange = async ({ body, ...call }) => {
  const passwordHash = await confirmPassword(call, body.password);
  await limitCodeMails(call, body.email);
  return { passwordHash };
};

const sendCodeTo = async (tx, userId, email) => {
  await saveEmailRequest(tx, { userId, email, expiresAt: codeExpiry(tx.now) });
  await enqueueCode(tx, 'mailEmailCode', userId);
  return { email };
};

export const requestConfirmation = async ({ tx, user }) =>
  sendCodeTo(tx, user.id, (await lockEmail(tx, user.id)).email);

/** Answers alike whether or not the address has an account. */
export const requestEmailChange = async ({ tx, user, body, passwordHash }) => {
  if (!(await lockUserWithPassword(tx, user.id, passwordHash))) throw wrongPassword('password');
  return sendCodeTo(tx, user.id, body.email);
};

export const checkEmailCode = ({ db, limits, network, now, user, body: { email, code } }) =>
  limits.guess({ codesPerAccount: email, codesPerNetwork: network }, async () => {
    const live = await countEmailCodeAttempt(db, { userId: user.id, email, now, maxTries: MAX_CODE_TRIES });
    if (!(await matchesSecret(live?.codeHash, code))) throw wrongCode(WRONG_CODE_STATUS);
    return live;
  });

/** Nothing that was mailed to the old address works afterwards. */
const moveAccount = async (tx, userId, former, email) => {
  if (await findCredentials(tx, email)) throw ruleRefusal('email_taken', 'That address has an account of its own now');
  await updateUser(tx, userId, { email, unsubscribeToken: randomUUID() });
  await deleteCodes(tx, userId);
  await tx.enqueue('mailFormerEmail', await insertFormerEmail(tx, { userId, ...former, changedAt: tx.now }));
};

export const confirmEmail = async ({ tx, user, body: { email }, codeHash }) => {
  const former = await lockEmail(tx, user.id);
  if (!(await consumeEmailCode(tx, user.id, codeHash))) throw wrongCode(WRONG_CODE_STATUS);
  const isMoving = email !== former.email;
  if (isMoving) await moveAccount(tx, user.id, former, email);
  await updateUser(tx, user.id, { emailProved: true });
  return publishProfile(tx, user.id, { isPublic: isMoving });
};
