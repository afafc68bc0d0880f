import nodemailer from 'nodemailer';

/** The mail server will never take mail for this address. */
export class AddressRefused extends Error {}

// RFC 3463: a bad destination address, or a fault of the mailbox.
const BLAMES_RECIPIENT = /^5\d\d[ -]5\.(1\.([12346]|10)|2\.[12])\b/;
// Many servers wait for the recipient before they refuse the sender, its login or relaying.
const BLAMES_SENDER = /^5\d\d[ -]5\.([357]\.|1\.[78]\b|4\.5\b)|sender|relay|auth|quota|limit/i;

const refusesAddress = ({ command, responseCode }, reply) =>
  (['RCPT TO', 'DATA'].includes(command) && BLAMES_RECIPIENT.test(reply)) ||
  (command === 'RCPT TO' && [550, 551, 553, 556].includes(responseCode) && !BLAMES_SENDER.test(reply));

// A refusal quotes the address, perhaps in its xn-- spelling, and the error goes into the log and the job queue.
const unnamed = (text = '') => text.replace(/[^\s<]+@[^\s>]+/g, 'recipient');

/** A mailer is `{ send({ to, subject, text, html, headers }) }`. It rejects when the message was not taken. */
export const createSmtpMailer = ({ smtpUrl, mailFrom }) => {
  const transport = nodemailer.createTransport(
    { url: smtpUrl, pool: true, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 },
    { from: mailFrom },
  );
  const send = (message) =>
    transport.sendMail(message).catch((error) => {
      const Failure = refusesAddress(error, unnamed(error.response)) ? AddressRefused : Error;
      throw new Failure(unnamed(error.message));
    });
  return { send };
};
