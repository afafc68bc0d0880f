import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { queryOnce } from '../../dev/postgres.js';
import { releasedClock, restoreReleased } from '../../test/support/released.js';
import { startTestServer } from '../../test/support/server.js';
import { findTimerSession } from '../database/queries/timerSessions.js';

let timed;
const restore = async (url) => {
  await restoreReleased(url);
  [timed] = await queryOnce(
    url,
    `INSERT INTO timer_sessions (user_id, id, mode, config, at, date, elapsed_sec, session_id)
    SELECT user_id, id, 'for_time', '{}', created_at, created_at, score_sec, session_id FROM results WHERE score_sec > 0
    RETURNING *`,
  );
};
const server = await startTestServer({ clock: releasedClock(), restore });
after(server.stop);

test('a session that the first release linked to a class still shows its class result', async () => {
  const { classResult } = await findTimerSession(server.db, timed.user_id, timed.id);
  assert.equal(classResult.scoreSec, timed.elapsed_sec);
});
