import pg from 'pg';

const CHECK_EVERY_MS = 3000;
const CHECKS_BEFORE_ASKING = 3;

// A session that waits for its client has lost it. One that has just finished may have its answer on the way.
const WORKING_SESSIONS = `
  SELECT pid FROM pg_stat_activity
  WHERE usename = session_user
    AND (state = 'active' AND wait_event_type IS DISTINCT FROM 'Client' OR state_change > now() - interval '2 seconds')`;

/** Asks on a new connection, and gives a test of whether the database is still working for a session. */
const askWhoIsWorking = async (connectionString) => {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 8000, query_timeout: 4000 });
  // The call under way fails with the same error.
  client.on('error', () => {});
  try {
    await client.connect();
    const { rows } = await client.query(WORKING_SESSIONS);
    return (pid) => rows.some((row) => row.pid === pid);
  } catch (error) {
    // A database that has no room for one more connection is still there.
    return () => error.code === '53300';
  } finally {
    client.end();
  }
};

/**
 * A failover leaves connections open that never answer, and a timeout cannot tell those from long work.
 * So a quiet connection is pinged, and one that stays quiet is closed unless the database says that it is working for it.
 * Gives `watch(client)`, whose result takes the session's `pid`.
 */
export const watchForSilence = (connectionString) => {
  const watched = new Set();
  let timer;
  let isAsking = false;

  const hasSpoken = ({ socket, bytesRead }) => socket.bytesRead !== bytesRead;

  const closeSilent = async (suspects) => {
    isAsking = true;
    const isWorking = await askWhoIsWorking(connectionString);
    isAsking = false;
    for (const suspect of suspects) {
      if (!hasSpoken(suspect) && !isWorking(suspect.pid)) suspect.socket.destroy(new Error('The database went silent'));
    }
  };

  const check = () => {
    for (const connection of watched) {
      connection.quietChecks = hasSpoken(connection) ? 0 : connection.quietChecks + 1;
      connection.bytesRead = connection.socket.bytesRead;
      // An empty statement is answered in any state, even in a failed transaction.
      if (connection.quietChecks === 1) connection.client.query('').catch(() => {});
    }
    const suspects = [...watched].filter(({ quietChecks }) => quietChecks >= CHECKS_BEFORE_ASKING);
    if (suspects.length > 0 && !isAsking) closeSilent(suspects);
  };

  return (client) => {
    const connection = { client, socket: client.connection.stream };
    if (watched.size === 0) timer = setInterval(check, CHECK_EVERY_MS).unref();
    watched.add(connection);
    client.once('end', () => {
      watched.delete(connection);
      if (watched.size === 0) clearInterval(timer);
    });
    return connection;
  };
};
