import { Refusal } from '@kettlehour/rules/refusal';
import ipaddr from 'ipaddr.js';
import pLimit from 'p-limit';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createQueues } from './queues.js';
import { digest } from './secrets.js';

const QUARTER_HOUR = 900;
const DAY = 86_400;
const AT_ONCE = 2;
const MOST_WAITING = 500;

// Counted in PostgreSQL, across processes. A whole gym can share one network, so the tight limits are per account.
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

// Counted per account in each process's memory, so that a call costs no statement more.
export const RATES = {
  writes: { points: 3000, duration: 300, things: 'changes' },
  photos: { points: 30, duration: QUARTER_HOUR, things: 'photos' },
  exports: { points: 30, duration: QUARTER_HOUR, things: 'exports' },
  imports: { points: 120, duration: QUARTER_HOUR, things: 'files' },
  blocks: { points: 120, duration: QUARTER_HOUR, things: 'blocks' },
};

/** An IPv6 subscriber holds a whole /64, so that is what counts as one network. */
export const networkOf = (address = '') => {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv6' ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
};

const tooMany = (waitMs, things = 'tries') => {
  const minutes = Math.max(2, Math.ceil(waitMs / 60_000));
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} minutes`;
  const refusal = new Refusal(429, 'too_many_tries', `Too many ${things}. Try again in ${wait}`);
  return Object.assign(refusal, { retryAfterSec: Math.ceil(waitMs / 1000) });
};

const consume = (limiter, key, things) =>
  limiter.consume(key).catch((error) => {
    throw error instanceof RateLimiterRes ? tooMany(error.msBeforeNext, things) : error;
  });

const limitersOf = (limits, create) =>
  Object.fromEntries(Object.entries(limits).map(([name, limit]) => [name, create({ ...limit, keyPrefix: name })]));

/** A network has only a few calls in the queues that everyone shares, so its flood makes nobody else wait long. */
const queuePerNetwork = () => {
  const queues = createQueues(AT_ONCE);
  return async (network, work) => {
    if (queues.lengthOf(network) < MOST_WAITING) return queues.run(network, work);
    const refusal = new Refusal(429, 'busy', 'Many people on this network are signing in. Try again in a moment');
    throw Object.assign(refusal, { retryAfterSec: 5 });
  };
};

/** `keys` maps names in LIMITS to who is counted, the narrowest first: whom it stops cannot use up the wider ones. */
export const createLimits = (pool) => {
  const store = { storeClient: pool, tableName: 'rate_limits', tableCreated: true, clearExpiredByTimeout: false };
  const limiters = limitersOf(LIMITS, (limit) => new RateLimiterPostgres({ ...store, ...limit }));
  const rates = limitersOf(RATES, (rate) => new RateLimiterMemory(rate));
  const countersOf = (keys) => Object.entries(keys).map(([name, key]) => [limiters[name], digest(key).toString('hex')]);
  // A crowd on one network all wait for one row, and would hold every connection meanwhile.
  const [countInTurn, guessInTurn] = [pLimit(AT_ONCE), pLimit(AT_ONCE)];
  const inTurnOf = queuePerNetwork();

  const count = async (keys) => {
    for (const [limiter, key] of countersOf(keys)) await consume(limiter, key);
  };

  const requireUnspent = async (keys) => {
    for (const [limiter, key] of countersOf(keys)) {
      // Adding nothing, unlike reading, waits its turn behind the wrong guesses that are being counted.
      const { remainingPoints, msBeforeNext } = await limiter.penalty(key, 0);
      if (remainingPoints === 0) throw tooMany(msBeforeNext);
    }
  };

  const guess = async (keys, check) => {
    await requireUnspent(keys);
    const outcome = await check().catch(async (error) => {
      if (error instanceof Refusal) await count(keys);
      throw error;
    });
    await requireUnspent(keys);
    return outcome;
  };

  return {
    forNetwork: (network) => ({
      count: (keys) => countInTurn(count, keys),
      /**
       * Counts a guess only if `check` refuses it. Once the limit is reached, right and wrong ones that were under way
       * get the same 429, so parallel guesses gain nothing.
       */
      guess: (keys, check) => inTurnOf(network, () => guessInTurn(guess, keys, check)),
      /** For a hash that no guess comes before. */
      inTurn: (work) => inTurnOf(network, work),
    }),
    countCall: (rate, userId) => consume(rates[rate], userId, RATES[rate].things),
  };
};
