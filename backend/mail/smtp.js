import nodemailer from 'nodemailer';

/** The mail server will never take mail for this address. */
export class AddressRefused extends Error {}

// RFC 3463: a bad destination address, or a fault of the mailbox.
const BLAMES_RECIPIENT = /^5\d\d[ -]5\.(1\.([12346]|10)|2\.[12])\b/;
// Many servers wait for the recipient before they refuse the sender, its login or relaying.
const NAMES_SENDER = /sender|relay|auth|quota|limit|helo|client|spam|(black|block)list/i;
const SERVER_STATUS = /^5\d\d[ -]5\.([357]\.|1\.[78]\b|4\.5\b)/;
// Some give such a status for a missing mailbox too.
const NAMES_MAILBOX = /no such user|user unknown|unknown user|mailbox (unavailable|not found)/i;

const blamesOurSide = (reply) => NAMES_SENDER.test(reply) || (SERVER_STATUS.test(reply) && !NAMES_MAILBOX.test(reply));

const refusesAddress = ({ command, responseCode }, reply) =>
  (['RCPT TO', 'DATA'].includes(command) && BLAMES_RECIPIENT.test(reply)) ||
  (command === 'RCPT TO' && [550, 551, 553, 556].includes(responseCode) && !blamesOurSide(reply));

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
