import { Refusal } from '@kettlehour/rules/refusal';
import pLimit from 'p-limit';
import { serverError } from '../middleware/errors.js';
import { authenticateSocket, joinRoom, leaveRoom, roomsOf } from './rooms.js';

const MAX_WAITING_REQUESTS = 250;

/** Admits sockets and answers what they ask. */
export const serveConnections = (io, context) => {
  const describe = (error) => {
    if (!(error instanceof Refusal)) context.log.error({ err: error }, 'A socket request failed');
    const { code, message } = error instanceof Refusal ? error : serverError();
    return { code, message };
  };

  io.use((socket, next) =>
    authenticateSocket(context, socket).then(next, (error) => {
      const data = describe(error);
      next(Object.assign(new Error(data.message), { data }));
    }),
  );

  io.on('connection', (socket) => {
    socket.join(roomsOf({ user: socket.data.userId }));

    // One at a time, so that a leave never overtakes the join before it.
    const queue = pLimit(1);
    const inTurn = async (act, input) => {
      if (queue.pendingCount >= MAX_WAITING_REQUESTS)
        throw new Refusal(429, 'too_many_tries', 'Too many requests at once');
      await queue(act, input);
      return { ok: true };
    };

    const answer = (event, act) =>
      socket.on(event, async (...args) => {
        const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
        const outcome = await inTurn(act, args[0]).catch((error) => ({ error: describe(error) }));
        acknowledge?.(outcome);
      });

    for (const kind of ['box', 'class']) {
      answer(`${kind}:join`, (id) => joinRoom(context, socket, kind, id));
      answer(`${kind}:leave`, (id) => leaveRoom(socket, kind, id));
    }
  });
};
