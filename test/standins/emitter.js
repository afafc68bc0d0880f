import { byId } from '@kettlehour/rules/booking/decide';
import { changedEvents } from '@kettlehour/rules/events';
import { memberOf } from './access.js';

/** Socket.IO's part, in process: rooms per box, class and person, open only to that box's people. */
export const createEmitter = (world) => {
  const connected = new Set();

  const hears = (client, kind, id) => {
    if (kind === 'user') return id === client.userId;
    const boxId = kind === 'box' ? id : byId(world.classes, id)?.boxId;
    return (
      memberOf(world, boxId, client.userId) && [...client.rooms].some((room) => room.kind === kind && room.id === id)
    );
  };

  const deliver = (client, event, payload) => {
    for (const listener of [...client.listeners]) if (listener.event === event) listener.handler(payload);
  };

  const announce = (audience, event, payload) => {
    for (const client of connected) {
      const isAddressed = Object.entries(audience).some(([kind, ids]) =>
        [ids].flat().some((id) => hears(client, kind, id)),
      );
      if (isAddressed) deliver(client, event, payload);
    }
  };

  const changed = (audience, ...subjects) => {
    for (const event of changedEvents(audience, subjects)) announce(...event);
  };

  const realtimeWith = (getToken) => {
    const client = { userId: null, rooms: new Set(), listeners: new Set() };
    const keep = (set, entry) => {
      set.add(entry);
      return () => void set.delete(entry);
    };
    return {
      connect: () => {
        if (connected.has(client)) return;
        client.userId = world.userWith(getToken())?.id;
        if (!client.userId) return;
        connected.add(client);
        // Like a socket, it reports after the caller has had the chance to listen.
        Promise.resolve().then(() => connected.has(client) && deliver(client, 'connect'));
      },
      disconnect: () => {
        if (connected.delete(client)) deliver(client, 'disconnect');
      },
      on: (event, handler) => keep(client.listeners, { event, handler }),
      join: (kind, id) => keep(client.rooms, { kind, id }),
    };
  };

  return { announce, changed, realtimeWith };
};
