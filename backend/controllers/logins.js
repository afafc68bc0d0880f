import { signedOut } from '@kettlehour/rules/refusal';
import { DAY_MS, epochMs, MINUTE_MS } from '@kettlehour/rules/time';
import {
  deleteLogin,
  extendLogin,
  insertLogin,
  insertTokens,
  retireEarlierTokens,
} from '../database/queries/logins.js';
import { digest, newToken } from '../secrets.js';

const TOKEN_LIFE_MS = 60 * MINUTE_MS;
const IDLE_LOGIN_LIFE_MS = 180 * DAY_MS;

const loginExpiry = (now) => new Date(epochMs(now) + IDLE_LOGIN_LIFE_MS);

const issueTokens = async (tx, loginId, generation) => {
  const [token, refreshToken] = [newToken(), newToken()];
  await insertTokens(tx, {
    loginId,
    generation,
    tokenHash: digest(token),
    refreshHash: digest(refreshToken),
    tokenExpiresAt: new Date(epochMs(tx.now) + TOKEN_LIFE_MS),
  });
  return { token, refreshToken };
};

export const openLogin = async (tx, user) => {
  const login = await insertLogin(tx, { userId: user.id, expiresAt: loginExpiry(tx.now) });
  return { ...(await issueTokens(tx, login.id, 0)), user };
};

export const limitRefreshes = ({ limits, body }) => limits.count({ refreshesPerToken: body.refreshToken });

export const refresh = async ({ tx, body, now }) => {
  const refreshHash = digest(body.refreshToken);
  const login = await extendLogin(tx, { refreshHash, now, expiresAt: loginExpiry(now) });
  const used = login && (await retireEarlierTokens(tx, refreshHash));
  if (!used) throw signedOut();
  return issueTokens(tx, login.id, used.generation + 1);
};

export const signOut = async ({ tx, body }) => {
  const login = await deleteLogin(tx, digest(body.refreshToken));
  if (login) tx.recheckSockets({ user: login.userId });
};
