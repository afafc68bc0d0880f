import { EventEmitter, once } from 'node:events';
import { EVENTS, SUBJECTS } from '@kettlehour/rules/events';
import { MINUTE_MS } from '@kettlehour/rules/time';
import { Server } from 'socket.io';
import { lastCommit } from '../database/commits.js';
import { createSharedAdapter } from './adapter.js';
import { batchEvents } from './batches.js';
import { serveConnections } from './connections.js';
import { recheckSockets, roomsOf } from './rooms.js';

export const createRealtime = async (context) => {
  const { pool, log } = context;
  const link = new EventEmitter();
  const adapter = createSharedAdapter(pool, log, () => link.emit('up'));
  const io = new Server({ serveClient: false, maxHttpBufferSize: 100_000, adapter });
  serveConnections(io, context);

  const recheckHere = (rooms) => {
    const sockets = [...io.sockets.sockets.values()];
    const affected = rooms ? sockets.filter((socket) => rooms.some((room) => socket.rooms.has(room))) : sockets;
    return recheckSockets(context, affected).catch((error) => log.warn({ err: error }, 'Sockets were not rechecked'));
  };
  io.on('recheck', recheckHere);
  // Word from another process can be lost.
  const sweep = setInterval(recheckHere, MINUTE_MS);

  await once(link, 'up');
  // Sockets stay connected through a database outage, so they must be told that they may have missed events.
  link.on('up', () => {
    recheckHere();
    for (const subject of Object.values(SUBJECTS)) io.local.emit(EVENTS.changed, { subject });
  });

  const emitHere = (batch) => {
    for (const [rooms, ...message] of batch) io.local.to(rooms).emit(...message);
  };
  io.on('events', (json) => emitHere(JSON.parse(json)));
  // Each message to the other processes costs a statement, so a whole batch is one. The adapter packs a large
  // message in a format that turns undefined into null, which JSON text is safe from.
  const addToBatch = batchEvents((batch) => {
    io.serverSideEmit('events', JSON.stringify(batch));
    emitHere(batch);
  });

  const announce = (audience, event, payload) => {
    const rooms = roomsOf(audience);
    // To Socket.IO, no rooms means everybody.
    if (rooms.length > 0) addToBatch(rooms, event, payload, lastCommit());
  };

  return {
    attach: (httpServer) => io.attach(httpServer),
    announce,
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
