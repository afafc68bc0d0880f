import { io } from 'socket.io-client';
import { useAccount } from '../stores/account';

const AFTER_REFUSAL_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

export const createRealtime = (serverUrl, renewTokens) => {
  const rooms = new Set();
  let socket;
  let wanted = false;
  let refusals = 0;
  let inRooms;

  // Socket.IO backs off by itself, except after the server has turned it away.
  const reconnect = async () => {
    if (socket.active || !wanted) return;
    await renewTokens().catch(() => {});
    setTimeout(() => wanted && socket.connect(), Math.min(AFTER_REFUSAL_MS * (2 ** refusals++ - 1), LONGEST_WAIT_MS));
  };

  // Built on first use, which keeps Socket.IO's code out of a phone's launch.
  const prepare = () => {
    if (socket) return;
    socket = io(serverUrl, {
      autoConnect: false,
      transports: ['websocket'],
      reconnectionDelayMax: LONGEST_WAIT_MS,
      auth: (send) => send({ token: useAccount.getState().token }),
    });
    socket.on('connect_error', reconnect);
    socket.on('disconnect', reconnect);
    socket.on('connect', () => {
      refusals = 0;
      inRooms = Promise.allSettled([...rooms].map(({ kind, id }) => socket.emitWithAck(`${kind}:join`, id)));
    });
  };

  return {
    /** Also cuts a backoff short. */
    connect: () => {
      prepare();
      wanted = true;
      if (!socket.connected) socket.disconnect().connect();
    },
    disconnect: () => {
      wanted = false;
      socket?.disconnect();
    },
    on: (event, handler) => {
      prepare();
      // Connected means back in the rooms, so that nothing falls between a fresh read and the first event.
      const listener = event === 'connect' ? () => inRooms.then(() => socket.connected && handler()) : handler;
      socket.on(event, listener);
      return () => void socket.off(event, listener);
    },
    join: (kind, id) => {
      const room = { kind, id };
      rooms.add(room);
      if (socket?.connected) socket.emit(`${kind}:join`, id);
      return () => {
        rooms.delete(room);
        if (socket?.connected && ![...rooms].some((other) => other.id === id)) socket.emit(`${kind}:leave`, id);
      };
    },
  };
};
