import { DAY_MS, epochMs } from '@kettlehour/rules/time';
import { deleteFormerEmail, findEmailRequest, findFormerEmail, saveEmailCode } from '../database/queries/emails.js';
import { deliver, sendToAddress } from '../mail/send.js';
import { isTooLate, makeCode } from './codes.js';

const TAKEN = {
  subject: 'This address has a Kettlehour account already',
  heading: 'This address is in use',
  paragraphs: [
    'Someone asked to move another Kettlehour account to this address. It has an account already, so there is no code and nothing has changed.',
    'If that was you, sign in to this address\'s account with "Forgot password?". Use that one, or delete it and ask again.',
  ],
  footer: 'If it was not you, you can ignore this message.',
};

// The old address may be a stranger's, so the new one is not named.
const CHANGED = {
  subject: 'Your Kettlehour address has changed',
  heading: 'Your address has changed',
  paragraphs: [
    'The Kettlehour account that used this address now signs in with another one, and its mail goes there.',
    'If the account is yours and you did not do this, someone knows your password. On a phone that is still signed in, open Profile, change the password, then change the address back.',
  ],
  footer: 'If you have no Kettlehour account, someone had mistyped their address. There is nothing to do.',
};

/** That an address is taken is told only to whoever reads its mail. */
export const mailEmailCode = async (context) => {
  const { db, now, payload } = context;
  const request = await findEmailRequest(db, payload.userId);
  if (!request || isTooLate(context)) return;
  const { email, isTaken } = request;
  if (isTaken) return deliver(context, email, TAKEN);
  const { letter, ...code } = await makeCode(now, 'in the app to confirm this address');
  if (await saveEmailCode(db, { userId: payload.userId, email, ...code })) await deliver(context, email, letter);
};

/** No inbox repeats this warning, so it waits for the next day when the address has had its fill. */
export const mailFormerEmail = async ({ payload: { id }, ...context }) => {
  const former = await findFormerEmail(context.db, id);
  if (!former) return;
  if (await sendToAddress(context, former, { id, ...CHANGED })) return deleteFormerEmail(context.db, id);
  await context.write((tx) => tx.enqueue('mailFormerEmail', { id }, { runAt: new Date(epochMs(tx.now) + DAY_MS) }));
};
