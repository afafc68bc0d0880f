import nodemailer from 'nodemailer';

/** A mailer is `{ send({ to, subject, text, html }) }`. It rejects when the message was not taken. */
export const createSmtpMailer = ({ smtpUrl, mailFrom }) => {
  const transport = nodemailer.createTransport(
    { url: smtpUrl, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 },
    { from: mailFrom },
  );
  const send = (message) =>
    transport.sendMail(message).catch((error) => {
      // A refusal quotes the address, and the error goes into the log and the job queue.
      throw new Error(error.message.replaceAll(message.to, 'recipient'));
    });
  return { send };
};
