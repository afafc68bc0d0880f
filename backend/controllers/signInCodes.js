import { Refusal, ruleRefusal } from '@kettlehour/rules/refusal';
import { epochMs, MINUTE_MS } from '@kettlehour/rules/time';
import { replaceCode, refundCodeAttempt, countCodeAttempt, consumeCode } from '../database/queries/signInCodes.js';
import { findCredentials, findUser, updateUser } from '../database/queries/users.js';
import { sendMail } from '../mail/send.js';
import { hashSecret, matchesSecret, newSignInCode } from '../secrets.js';
import { openLogin } from './logins.js';
import { setPassword } from './passwords.js';

const CODE_MINUTES = 15;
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

/** The code is made as it is sent, so it never rests in the job queue and a late mail still has its full time. */
export const mailCode = async ({ payload: { userId }, db, mailer, now }) => {
  if (!(await findUser(db, userId))) return;
  const code = newSignInCode();
  const expiresAt = new Date(epochMs(now) + CODE_MINUTES * MINUTE_MS);
  await replaceCode(db, { userId, codeHash: await hashSecret(code), expiresAt });
  await sendMail({ db, mailer }, userId, {
    subject: 'Your Kettlehour code',
    heading: 'Here is your code',
    figure: code,
    paragraphs: [
      `Enter it in the app to sign in or to set a new password. It works once, for ${CODE_MINUTES} minutes.`,
    ],
    footer: 'If you did not ask for a code, you can ignore this message. Never pass the code on.',
  });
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
    await tx.raise('passwordReset', { userId: user.id });
  }
  return openLogin(tx, user);
};
