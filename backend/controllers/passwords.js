import { lockUserWithPassword } from '../database/queries/users.js';
import { hashSecret } from '../secrets.js';
import { confirmPassword, setPassword, wrongPassword } from '../services/passwords.js';

export const checkPasswordChange = async ({ body, ...call }) => ({
  currentHash: await confirmPassword(call, body.currentPassword, 'currentPassword'),
  passwordHash: await hashSecret(body.password),
});

export const changePassword = async ({ tx, user, currentHash, passwordHash }) => {
  if (!(await lockUserWithPassword(tx, user.id, currentHash))) throw wrongPassword('currentPassword');
  await setPassword(tx, user.id, passwordHash, user.loginId);
};
