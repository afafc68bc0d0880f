import { EVENTS } from '@kettlehour/rules/events';

const QUIET_MS = 40;

const identityOf = (event, payload) =>
  JSON.stringify([event, event === EVENTS.availability ? payload.sessionId : payload]);

/**
 * Gives `add(rooms, event, payload, mark)`, and calls `send` with lists of those: the first at once, and one for all
 * that follow closely. Equal events merge under the last mark, and of a class's `availability` only the newest stays.
 */
export const batchEvents = (send) => {
  const waiting = new Map();
  let isIdle = true;

  const flush = () => {
    isIdle = waiting.size === 0;
    if (isIdle) return;
    const batch = Array.from(waiting.values(), ({ rooms, event, payload, mark }) => [[...rooms], event, payload, mark]);
    waiting.clear();
    setTimeout(flush, QUIET_MS);
    send(batch);
  };

  return (rooms, event, payload, mark) => {
    const identity = identityOf(event, payload);
    if (!waiting.has(identity)) waiting.set(identity, { rooms: new Set(), event, payload });
    const entry = waiting.get(identity);
    entry.mark = mark;
    for (const room of rooms) entry.rooms.add(room);
    if (event === EVENTS.availability && payload.version > entry.payload.version) entry.payload = payload;
    if (isIdle) setImmediate(flush);
    isIdle = false;
  };
};
