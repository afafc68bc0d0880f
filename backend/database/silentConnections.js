import pg from 'pg';

const CHECK_EVERY_MS = 3000;
const CHECKS_BEFORE_ASKING = 3;

// A session that waits for its client has lost it. One that has just finished may have its answer on the way.
const WORKING_SESSIONS = `
  SELECT pid, wait_event_type = 'Lock' AS blocked FROM pg_stat_activity
  WHERE usename = session_user
    AND (state = 'active' AND wait_event_type IS DISTINCT FROM 'Client' OR state_change > now() - interval '2 seconds')`;

// After a failover a pid can be someone else's, but hardly with a transaction as old as the silence.
const END_SESSIONS = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE pid = ANY($1) AND usename = session_user AND xact_start < now() - interval '5 seconds'`;

const hasSpoken = ({ socket, bytesRead }) => socket.bytesRead !== bytesRead;

const lostAmong = (suspects, working) => {
  const sessionOf = ({ pid }) => working.find((session) => session.pid === pid);
  const quiet = suspects.filter((suspect) => !hasSpoken(suspect));
  // With one lost, those that wait for a lock likely are too, and would each hold it in turn until found out.
  return quiet.every(sessionOf) ? [] : quiet.filter((suspect) => !sessionOf(suspect) || sessionOf(suspect).blocked);
};

/** On a new connection, finds the suspects that are lost and ends their sessions, which frees their locks. */
const endLostSessions = async (connectionString, suspects) => {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 8000, query_timeout: 4000 });
  // The call under way fails with the same error.
  client.on('error', () => {});
  try {
    await client.connect();
    const lost = lostAmong(suspects, (await client.query(WORKING_SESSIONS)).rows);
    if (lost.length > 0) await client.query(END_SESSIONS, [lost.map(({ pid }) => pid)]);
    return lost;
  } catch (error) {
    // A database that has no room for one more connection is still there.
    return error.code === '53300' ? [] : lostAmong(suspects, []);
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

  const closeSilent = async (suspects) => {
    isAsking = true;
    const lost = await endLostSessions(connectionString, suspects);
    isAsking = false;
    for (const { socket } of lost) socket.destroy(new Error('The database went silent'));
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
