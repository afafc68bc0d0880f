import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { fillLogs } from '../../test/support/fullLogs.js';
import { startTestServer } from '../../test/support/server.js';
import { createLog } from '../log.js';

const server = await startTestServer({ log: createLog('silent') });
after(server.stop);

const person = await server.signUp();
await fillLogs(server.db, person.id);

const startExport = () =>
  fetch(`${server.url}/api/me/export`, {
    headers: { Authorization: `Bearer ${person.token}`, 'Accept-Encoding': 'identity' },
  });

test('the largest export has every row once, in order, while other downloads stall or are dropped', async () => {
  const [stalled, dropped] = await Promise.all([startExport(), startExport()]);
  await dropped.body.cancel();
  const { prEntries, bodyMetrics, timerSessions } = await person.get('/me/export');
  await stalled.body.cancel();

  const countIds = (rows) => new Set(rows.map(({ id }) => id)).size;
  assert.deepEqual([prEntries, bodyMetrics, timerSessions].map(countIds), [50_000, 10_000, 20_000]);
  const dates = prEntries.map(({ date }) => date);
  assert.deepEqual(dates, [...new Set(dates)].sort());
  assert.equal(prEntries[0].movement, 'Back Squat');
});

test('an export that fails halfway is cut off, so it cannot pass for a whole one', async (t) => {
  await server.db.run`ALTER TABLE body_metrics RENAME TO out_of_reach`;
  t.after(() => server.db.run`ALTER TABLE out_of_reach RENAME TO body_metrics`);
  await assert.rejects((await startExport()).text(), { message: 'terminated' });

  // Without chunks, an ordinary close would be the end of the file.
  const { port, hostname } = new URL(server.url);
  const proxy = connect(port, hostname);
  proxy.write(`GET /api/me/export HTTP/1.0\r\nAuthorization: Bearer ${person.token}\r\n\r\n`);
  await assert.rejects(text(proxy), { code: 'ECONNRESET' });
  assert.equal((await person.get('/me')).user.id, person.id);
});
