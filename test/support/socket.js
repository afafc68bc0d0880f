import { io } from 'socket.io-client';

/** A connected socket that keeps what it hears. Rejects with the `connect_error`. */
export const connectSocket = async (url, token) => {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  const heard = [];
  const taken = new Set();
  socket.onAny((event, payload, mark) => heard.push({ event, payload, mark }));
  const closed = new Promise((resolve) => socket.once('disconnect', resolve));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  /** The first such event not yet taken, whether it has come already or is still to come. */
  const next = async (event, matches = () => true) => {
    for (;;) {
      const entry = heard.find((each) => each.event === event && !taken.has(each) && matches(each.payload));
      if (entry) {
        taken.add(entry);
        return entry.payload;
      }
      await new Promise((resolve, reject) => {
        socket.once(event, resolve);
        AbortSignal.timeout(30_000).addEventListener('abort', () => reject(new Error(`No ${event} event came`)));
      });
    }
  };

  return { heard, next, closed, ask: (...args) => socket.emitWithAck(...args), close: () => socket.close() };
};
