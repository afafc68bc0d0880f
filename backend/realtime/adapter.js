import { createAdapter } from '@socket.io/postgres-adapter';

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
    { errorHandler: (error) => pool.ending || log.warn({ err: error }, 'An event did not reach the other processes') },
  );
};
