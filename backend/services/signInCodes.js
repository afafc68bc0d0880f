import { countCodeAttempt, replaceCode } from '../database/queries/signInCodes.js';
import { findCredentials, findUser } from '../database/queries/users.js';
import { deliver } from '../mail/send.js';
import { matchesSecret } from '../secrets.js';
import { enqueueCode, isTooLate, makeCode, MAX_CODE_TRIES, wrongCode } from './codes.js';

/** An unknown address gets a job too, so that the reply takes as long. */
export const enqueueCodeTo = async (tx, job, email) =>
  enqueueCode(tx, job, (await findCredentials(tx, email))?.id ?? null);

/** For a `prepare` step: counts the try, and gives the stored code if this is it. */
export const guessCode = ({ db, limits, network, now }, { email, code, purpose }, wrongStatus) =>
  limits.guess({ codesPerAccount: email, codesPerNetwork: network }, async () => {
    const live = await countCodeAttempt(db, { email, purpose, now, maxTries: MAX_CODE_TRIES });
    if (!(await matchesSecret(live?.codeHash, code))) throw wrongCode(wrongStatus);
    return live;
  });

const mailCode = async (context, { purpose, use, ...words }) => {
  const { db, now, payload } = context;
  const { userId } = payload;
  if (isTooLate(context) || !(await findUser(db, userId))) return;
  const { letter, ...code } = await makeCode(now, use);
  await replaceCode(db, { userId, purpose, ...code });
  // Read last: a change of address voids only the codes stored before it.
  const user = await findUser(db, userId);
  if (user) await deliver(context, user.email, { ...letter, ...words });
};

export const mailSignInCode = (context) =>
  mailCode(context, { purpose: 'sign_in', use: 'in the app to sign in or to set a new password' });

export const mailDeletionCode = (context) =>
  mailCode(context, {
    purpose: 'deletion',
    use: 'on the page where you asked for it, to delete your account and its data for good',
    subject: 'Your code to delete your Kettlehour account',
    heading: 'Delete your account?',
  });
