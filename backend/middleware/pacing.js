import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

const WRITES_PER_TURN = 4;

/**
 * Lets a few writes in on each turn of the event loop, in order of arrival. Hundreds that started together would
 * fill the loop and the pool's queue, and every read would wait behind all of them.
 */
export const paceWrites = () => {
  const inTurn = pLimit(WRITES_PER_TURN);
  return (request, _response, next) => {
    if (request.method === 'GET') return next();
    return inTurn(() => {
      next();
      return nextTurn();
    });
  };
};
