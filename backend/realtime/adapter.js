import { createAdapter } from '@socket.io/postgres-adapter';

/** Shares events between processes through PostgreSQL. */
export const createSharedAdapter = (pool, log) => {
  // The adapter reconnects after losing its LISTEN connection, but never gives the dead one back.
  const connect = async () => {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    return client;
  };
  return createAdapter(
    { connect, query: pool.query.bind(pool) },
    { errorHandler: (error) => pool.ending || log.warn({ err: error }, 'An event did not reach the other processes') },
  );
};
