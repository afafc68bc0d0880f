import { lockUserWithPassword } from '../database/queries/users.js';
import { hashSecret } from '../secrets.js';
import { confirmPassword, setPassword, wrongPassword } from '../services/passwords.js';

export const checkPasswordChange = async ({ body, ...call }) => ({
  // A change whose reply was lost is sent again, and finds the new password already in place.
  currentHash: await confirmPassword(call, [body.currentPassword, body.password], 'currentPassword'),
  passwordHash: await hashSecret(body.password),
});

export const changePassword = async ({ tx, user, currentHash, passwordHash }) => {
  if (!(await lockUserWithPassword(tx, user.id, currentHash))) throw wrongPassword('currentPassword');
  await setPassword(tx, user.id, passwordHash, user.loginId);
};
