import { EVENTS } from '@kettlehour/rules/events';

const QUIET_MS = 40;

const identityOf = (event, payload) =>
  JSON.stringify([event, event === EVENTS.availability ? payload.sessionId : payload]);

/**
 * Gives `add(rooms, event, payload)`, and calls `send` with lists of those: the first at once, and one for all that
 * follow closely. Equal events merge, and of a class's `availability` only the newest stays.
 */
export const batchEvents = (send) => {
  const waiting = new Map();
  let isIdle = true;

  const flush = () => {
    isIdle = waiting.size === 0;
    if (isIdle) return;
    const batch = Array.from(waiting.values(), ({ rooms, event, payload }) => [[...rooms], event, payload]);
    waiting.clear();
    setTimeout(flush, QUIET_MS);
    send(batch);
  };

  return (rooms, event, payload) => {
    const identity = identityOf(event, payload);
    if (!waiting.has(identity)) waiting.set(identity, { rooms: new Set(), event, payload });
    const entry = waiting.get(identity);
    for (const room of rooms) entry.rooms.add(room);
    if (event === EVENTS.availability && payload.version > entry.payload.version) entry.payload = payload;
    if (isIdle) setImmediate(flush);
    isIdle = false;
  };
};
