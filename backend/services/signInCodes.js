import { replaceCode } from '../database/queries/signInCodes.js';
import { findUser } from '../database/queries/users.js';
import { deliver } from '../mail/send.js';
import { isTooLate, makeCode } from './codes.js';

export const mailSignInCode = async (context) => {
  const { db, now, payload } = context;
  const { userId } = payload;
  if (isTooLate(context) || !(await findUser(db, userId))) return;
  const { letter, ...code } = await makeCode(now, 'sign in or to set a new password');
  await replaceCode(db, { userId, ...code });
  // Read last: a change of address voids only the codes stored before it.
  const user = await findUser(db, userId);
  if (user) await deliver(context, user.email, letter);
};
