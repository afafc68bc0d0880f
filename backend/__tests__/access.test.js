import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { accessTable, allowedCallers, arrangeCall, CALLERS, sendCall } from '../../test/support/accessTable.js';
import { startTestServer } from '../../test/support/server.js';
import { routes } from '../routes/index.js';

const server = await startTestServer();
after(server.stop);

test('the table has a row for every route, and no others', () => {
  const unmatched = Object.keys({ ...routes, ...accessTable }).filter((key) => !(routes[key] && accessTable[key]));
  assert.deepEqual(unmatched, []);
});

for (const signature of Object.keys(accessTable)) {
  const allowed = allowedCallers(signature);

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
