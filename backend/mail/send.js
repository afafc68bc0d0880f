import { findUser } from '../database/queries/users.js';
import { renderMail } from './layout.js';

/** The address is read at sending time, so nothing goes to an account that was deleted meanwhile. */
export const sendMail = async ({ db, mailer }, userId, letter) => {
  const user = await findUser(db, userId);
  if (user) await mailer.send({ to: user.email, subject: letter.subject, ...renderMail(letter) });
};
