import { Refusal } from '@kettlehour/rules/refusal';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { digest } from './secrets.js';

const QUARTER_HOUR = 900;
const DAY = 86_400;

// A whole gym can share one network, so the tight limits are per account.
export const LIMITS = {
  signUpsPerNetwork: { points: 1500, duration: QUARTER_HOUR },
  passwordsPerAccountAndNetwork: { points: 10, duration: QUARTER_HOUR },
  passwordsPerAccount: { points: 30, duration: QUARTER_HOUR },
  passwordsPerNetwork: { points: 600, duration: QUARTER_HOUR },
  codeMailsPerAccount: { points: 5, duration: QUARTER_HOUR },
  codeMailsPerNetwork: { points: 600, duration: QUARTER_HOUR },
  codesPerAccount: { points: 30, duration: DAY },
  codesPerNetwork: { points: 600, duration: QUARTER_HOUR },
  joinCodesPerAccount: { points: 10, duration: QUARTER_HOUR },
  joinCodesPerNetwork: { points: 600, duration: QUARTER_HOUR },
  refreshesPerToken: { points: 120, duration: QUARTER_HOUR },
  boxesPerAccount: { points: 50, duration: DAY },
};

/** An IPv6 subscriber holds a whole /64, so that is what counts as one network. */
export const networkOf = (address = '') => {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv6' ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
};

const tooMany = (waitMs) => {
  const minutes = Math.max(2, Math.ceil(waitMs / 60_000));
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} minutes`;
  const refusal = new Refusal(429, 'too_many_tries', `Too many tries. Try again in ${wait}`);
  return Object.assign(refusal, { retryAfterSec: Math.ceil(waitMs / 1000) });
};

/** Counters in PostgreSQL, so that they hold across processes. `keys` maps names in LIMITS to who is counted. */
export const createLimits = (pool) => {
  const store = { storeClient: pool, tableName: 'rate_limits', tableCreated: true, clearExpiredByTimeout: false };
  const limiters = Object.fromEntries(
    Object.entries(LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterPostgres({ ...store, ...limit, keyPrefix: name }),
    ]),
  );
  const countersOf = (keys) => Object.entries(keys).map(([name, key]) => [limiters[name], digest(key).toString('hex')]);

  const count = async (keys) => {
    try {
      // In order, so that someone whom a narrow limit stops cannot use up the wider ones.
      for (const [limiter, key] of countersOf(keys)) await limiter.consume(key);
    } catch (error) {
      throw error instanceof RateLimiterRes ? tooMany(error.msBeforeNext) : error;
    }
  };

  /** Counts a guess before it is checked, so parallel guesses gain nothing, and takes it back unless `check` throws. */
  const guess = async (keys, check) => {
    await count(keys);
    const outcome = await check();
    await Promise.all(countersOf(keys).map(([limiter, key]) => limiter.reward(key)));
    return outcome;
  };

  return { count, guess };
};
