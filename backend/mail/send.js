import { DAY_MS, epochMs } from '@kettlehour/rules/time';
import { countOtherUnprovedMail, findRecipient, saveUnprovedMail } from '../database/queries/mail.js';
import { digest } from '../secrets.js';
import { renderMail } from './layout.js';
import { AddressRefused } from './smtp.js';

const UNPROVED_PER_DAY = 10;
const LAST_ONE =
  'This address is not confirmed, so e-mails like this one pause for a day. Confirm it under Profile in the app to get them all.';

// RFC 8058. Some mail programs cannot read the address once its line is folded.
const oneClickHeaders = (url) => ({
  'List-Unsubscribe': { prepared: true, value: `<${url}>` },
  'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
});

/** Outside the daily allowance, so only for mail with a limit of its own, such as a code. */
export const deliver = async ({ mailer, log }, to, letter) => {
  const headers = letter.unsubscribeUrl && oneClickHeaders(letter.unsubscribeUrl);
  try {
    await mailer.send({ to, subject: letter.subject, headers, ...renderMail(letter) });
  } catch (error) {
    if (!(error instanceof AddressRefused)) throw error;
    log.warn({ reason: error.message }, 'The mail server refused an address');
  }
};

/** How many the address could still get, this one included. A retry keeps the place of its first try. */
const claimAllowance = async (tx, mail) => {
  const left = UNPROVED_PER_DAY - (await countOtherUnprovedMail(tx, mail, new Date(epochMs(tx.now) - DAY_MS)));
  if (left > 0) tx.sendAhead(saveUnprovedMail(tx, { ...mail, sentAt: tx.now }));
  return left;
};

/**
 * Anyone can sign up with a stranger's address, so one that is not proved gets ten a day of each `allowance`.
 * Gives false when that is used up.
 */
export const sendToAddress = async (context, { email, emailProved }, { id, allowance = 'other', ...letter }) => {
  const claim = (tx) => claimAllowance(tx, { addressHash: digest(email), allowance, mailId: id });
  const left = emailProved ? Infinity : await context.write(claim);
  if (left <= 0) return false;
  const paragraphs = left === 1 ? [...letter.paragraphs, LAST_ONE] : letter.paragraphs;
  await deliver(context, email, { ...letter, paragraphs });
  return true;
};

/** The account is read at sending time, so nothing goes to one that was deleted, or turned `toggle` off, meanwhile. */
export const sendMail = async (context, userId, { toggle, ...letter }) => {
  const recipient = await findRecipient(context.db, userId, toggle);
  if (!recipient) return;
  const unsubscribeUrl =
    toggle && new URL(`${context.settings.publicUrl}/api/unsubscribe/${recipient.unsubscribeToken}/${toggle}`).href;
  await sendToAddress(context, recipient, { ...letter, unsubscribeUrl });
};
