import { epochMs, MINUTE_MS } from '@kettlehour/rules/time';
import { replaceCode } from '../database/queries/signInCodes.js';
import { findUser } from '../database/queries/users.js';
import { sendMail } from '../mail/send.js';
import { hashSecret, newSignInCode } from '../secrets.js';

const CODE_MINUTES = 15;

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
