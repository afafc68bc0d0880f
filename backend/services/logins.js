import { DAY_MS, epochMs, MINUTE_MS } from '@kettlehour/rules/time';
import { insertLogin, insertTokens } from '../database/queries/logins.js';
import { digest, newToken } from '../secrets.js';

const TOKEN_LIFE_MS = 60 * MINUTE_MS;
const IDLE_LOGIN_LIFE_MS = 180 * DAY_MS;

export const loginExpiry = (now) => new Date(epochMs(now) + IDLE_LOGIN_LIFE_MS);

export const issueTokens = async (tx, loginId, generation) => {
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
