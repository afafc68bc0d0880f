import { EVENTS } from '@kettlehour/rules/events';
import { Refusal } from '@kettlehour/rules/refusal';
import { MINUTE_MS } from '@kettlehour/rules/time';
import pLimit from 'p-limit';
import { Server } from 'socket.io';
import { createSharedAdapter } from './adapter.js';
import { thinAvailability } from './availability.js';
import { identify, joinRoom, leaveRoom, recheckSockets, roomsOf } from './rooms.js';

export const createRealtime = (context) => {
  const { pool, log } = context;
  const io = new Server({ serveClient: false, maxHttpBufferSize: 16_384, adapter: createSharedAdapter(pool, log) });

  const describe = (error) => {
    if (error instanceof Refusal) return { code: error.code, message: error.message };
    log.error({ err: error }, 'A socket request failed');
    return { code: 'server_error', message: 'Something went wrong on our side. Try again' };
  };

  io.use((socket, next) =>
    identify(context, socket).then(next, (error) => {
      const data = describe(error);
      next(Object.assign(new Error(data.message), { data }));
    }),
  );

  io.on('connection', (socket) => {
    socket.join(roomsOf({ user: socket.data.userId }));
    // In order, so that a leave never overtakes the join before it.
    const inTurn = pLimit(1);
    const answer = (event, act) =>
      socket.on(event, async (...args) => {
        const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
        const outcome = await inTurn(act, args[0]).then(
          () => ({ ok: true }),
          (error) => ({ error: describe(error) }),
        );
        acknowledge?.(outcome);
      });
    for (const kind of ['box', 'class']) {
      answer(`${kind}:join`, (id) => joinRoom(context, socket, kind, id));
      answer(`${kind}:leave`, (id) => leaveRoom(socket, kind, id));
    }
  });

  const recheckHere = (rooms) => {
    const sockets = [...io.sockets.sockets.values()];
    const affected = rooms ? sockets.filter((socket) => rooms.some((room) => socket.rooms.has(room))) : sockets;
    return recheckSockets(context, affected).catch((error) => log.warn({ err: error }, 'Sockets were not rechecked'));
  };
  io.on('recheck', recheckHere);
  // Word from another process can be lost.
  const sweep = setInterval(recheckHere, MINUTE_MS);

  const emit = (audience, event, payload) => {
    const rooms = roomsOf(audience);
    // To Socket.IO, no rooms means everybody.
    if (rooms.length > 0) io.to(rooms).emit(event, payload);
  };
  const emitAvailability = thinAvailability((audience, payload) => emit(audience, EVENTS.availability, payload));

  return {
    attach: (httpServer) => io.attach(httpServer),
    announce: (audience, event, payload) =>
      event === EVENTS.availability ? emitAvailability(audience, payload) : emit(audience, event, payload),
    recheck: (audience) => {
      io.serverSideEmit('recheck', roomsOf(audience));
      return recheckHere(roomsOf(audience));
    },
    close: () => {
      clearInterval(sweep);
      return io.close();
    },
  };
};
