import { createAdapter } from '@socket.io/postgres-adapter';

// A large message passes through a table and can hold a notice's words. It is deleted within two of these.
const CLEAN_UP_MS = 5000;
// The most that NOTIFY takes. The adapter's default is one more, and a message of that size would be lost.
const MOST_NOTIFY_BYTES = 7999;

/** Shares events between processes through PostgreSQL. `onListening` runs at the start and after each outage. */
export const createSharedAdapter = (pool, log, onListening) => {
  const connect = async () => {
    const client = await pool.connect();
    // The adapter reconnects after losing its LISTEN connection, but never gives the dead one back.
    client.once('end', () => client.release(true));
    client.once('drain', onListening);
    return client;
  };
  return createAdapter(
    { connect, query: pool.query.bind(pool) },
    {
      cleanupInterval: CLEAN_UP_MS,
      payloadThreshold: MOST_NOTIFY_BYTES,
      errorHandler: (error) => pool.ending || log.warn({ err: error }, 'An event did not reach the other processes'),
    },
  );
};
