import { ACCOUNT_DELETED, signedOut } from '@kettlehour/rules/refusal';
import { deleteLogin, extendLogin, findRevokeReason, retireEarlierTokens } from '../database/queries/logins.js';
import { digest } from '../secrets.js';
import { issueTokens, loginExpiry } from '../services/logins.js';

const WHY_SIGNED_OUT = {
  password_changed: 'Your password was changed on another device. Sign in with the new one',
  account_deleted: ACCOUNT_DELETED,
  expired: 'Your sign-in on this device has expired. Sign in again',
};

export const limitRefreshes = ({ limits, body }) => limits.count({ refreshesPerToken: body.refreshToken });

export const refresh = async ({ tx, body, now }) => {
  const refreshHash = digest(body.refreshToken);
  const login = await extendLogin(tx, { refreshHash, now, expiresAt: loginExpiry(now) });
  const used = login && (await retireEarlierTokens(tx, refreshHash));
  if (!used) throw signedOut(WHY_SIGNED_OUT[(await findRevokeReason(tx, refreshHash)) ?? 'expired']);
  return issueTokens(tx, login.id, used.generation + 1);
};

export const signOut = async ({ tx, body }) => {
  const login = await deleteLogin(tx, digest(body.refreshToken));
  if (login) tx.recheckSockets({ user: login.userId });
};
