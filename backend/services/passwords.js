import { Refusal } from '@kettlehour/rules/refusal';
import { deleteEmailRequest } from '../database/queries/emails.js';
import { revokeLogins } from '../database/queries/logins.js';
import { findPasswordHash, updateUser } from '../database/queries/users.js';
import { matchesSecret } from '../secrets.js';

// Not a 401, which would tell the app that its login has ended.
export const wrongPassword = (field) => {
  const message = 'That password is not right';
  return new Refusal(403, 'wrong_password', message, { [field]: message });
};

/** For a `prepare` step: refuses at `field` unless the caller's password is this, or one of these. Gives its hash. */
export const confirmPassword = async ({ db, limits, user }, password, field = 'password') => {
  const passwordHash = await findPasswordHash(db, user.id);
  return limits.guess({ passwordsPerAccount: `${user.id} ${passwordHash}` }, async () => {
    for (const typed of [password].flat()) if (await matchesSecret(passwordHash, typed)) return passwordHash;
    throw wrongPassword(field);
  });
};

/** Signs out every device but the one of `keptLoginId`. */
export const setPassword = async (tx, userId, passwordHash, keptLoginId = null) => {
  await updateUser(tx, userId, { passwordHash });
  await revokeLogins(tx, { userId, reason: 'password_changed', keptLoginId });
  await deleteEmailRequest(tx, userId);
  tx.recheckSockets({ user: userId });
};
