import pLimit from 'p-limit';

const WRITES_AT_ONCE = 4;

export const isRead = ({ method }) => method === 'GET' || method === 'HEAD';

/**
 * Lets a few writes at a time between `enter` and `leave`, in order of arrival. Hundreds that had their tokens checked
 * together would fill the event loop and the pool's queue, and every read would wait behind all of them.
 */
export const createAdmission = () => {
  const inTurn = pLimit(WRITES_AT_ONCE);

  const admit = (response, next) =>
    new Promise((leave) => {
      if (response.closed) return leave();
      response.locals.leaveAdmission = leave;
      response.once('close', leave);
      next();
    });

  return {
    enter: (request, response, next) => (isRead(request) ? next() : inTurn(admit, response, next)),
    leave: (_request, response, next) => {
      response.locals.leaveAdmission?.();
      next();
    },
  };
};
