import { EventEmitter, once } from 'node:events';
import { EVENTS, SUBJECTS } from '@kettlehour/rules/events';
import { MINUTE_MS } from '@kettlehour/rules/time';
import { Server } from 'socket.io';
import { createSharedAdapter } from './adapter.js';
import { throttleAvailability } from './availability.js';
import { serveConnections } from './connections.js';
import { batchRecipients } from './batchRecipients.js';
import { recheckSockets, roomsOf } from './rooms.js';

const LIVE_SUBJECTS = [
  SUBJECTS.schedule,
  SUBJECTS.class,
  SUBJECTS.roster,
  SUBJECTS.leaderboard,
  SUBJECTS.feed,
  SUBJECTS.inbox,
];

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
    for (const subject of LIVE_SUBJECTS) io.local.emit(EVENTS.changed, { subject });
  });

  const emit = (audience, event, payload) => {
    const rooms = roomsOf(audience);
    // To Socket.IO, no rooms means everybody.
    if (rooms.length > 0) io.to(rooms).emit(event, payload);
  };
  const emitAvailability = throttleAvailability((audience, payload) => emit(audience, EVENTS.availability, payload));
  // Every booking of a rush changes someone's calendar, and every event costs a statement.
  const emitToPeople = batchRecipients((user, payload) => emit({ user }, EVENTS.changed, payload));

  const announce = (audience, event, payload) => {
    if (event === EVENTS.availability) emitAvailability(audience, payload);
    else if (event === EVENTS.changed && !audience.box && !audience.class) emitToPeople(audience.user, payload);
    else emit(audience, event, payload);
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
