import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { accessTable, arrangeCall, routes, sendCall } from '../../test/support/accessTable.js';
import { startTestServer } from '../../test/support/server.js';

// The outsider is the admin of another box.
const CALLERS = ['stranger', 'outsider', 'member', 'coach', 'admin'];
const LEVELS = ['anyone', 'signedIn', 'member', 'staff', 'admin'];

const server = await startTestServer();
after(server.stop);

test('the table has a row for every route, and no others', () => {
  assert.deepEqual(Object.keys(accessTable).sort(), Object.keys(routes).sort());
});

for (const [signature, { allow }] of Object.entries(accessTable)) {
  const allowed = Array.isArray(allow) ? allow : CALLERS.slice(LEVELS.indexOf(allow));

  test(`${signature} is open to ${allowed.join(', ')}`, async () => {
    const start = server.clock.now();
    for (const name of CALLERS) {
      const { caller, request } = await arrangeCall(server, signature, name);
      const { status, body } = await sendCall(caller, signature, request);
      server.clock.set(start);
      const refusals = name === 'stranger' ? [401] : [403, 404];
      const expected = allowed.includes(name) ? [200, 204] : refusals;
      assert.ok(expected.includes(status), `The ${name} got ${status} ${JSON.stringify(body?.error ?? '')}`);
    }
  });
}
