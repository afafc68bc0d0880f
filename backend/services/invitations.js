import { SUBJECTS } from '@kettlehour/rules/events';
import { findInvitationToMail } from '../database/queries/invitations.js';
import { sendToAddress } from '../mail/send.js';

const letterOf = ({ boxName, name, email }) => ({
  subject: `${boxName} invites you to Kettlehour`,
  heading: `Join ${boxName}`,
  paragraphs: [
    `${boxName} books its classes in the Kettlehour app, and has a place ready for ${name}, with any membership, visits and results so far.`,
    `New to Kettlehour? Get the app, create an account with ${email}, and tap "Invited by e-mail?". You need no join code.`,
    'If you have an account with this address, the invitation is above your schedule, once you have confirmed the address under Profile.',
  ],
  footer: `Sent by Kettlehour for ${boxName}. Nothing happens unless you say yes in the app, so you can ignore this message.`,
});

/** The address is matched to an account only here, where no admin can time it. */
export const mailInvitation = async ({ payload: { id, mailId }, ...context }) => {
  const invitation = await findInvitationToMail(context.db, id);
  if (!invitation) return;
  const { email, accountId } = invitation;
  if (accountId) await context.write((tx) => tx.changed({ user: accountId }, SUBJECTS.me));
  await sendToAddress(context, { email }, { id: mailId, allowance: 'invitations', ...letterOf(invitation) });
};
