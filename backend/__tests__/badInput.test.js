import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { accessTable, allowedCallers, arrangeCall, sendCall } from '../../test/support/accessTable.js';
import { nested, ODD_VALUES, spoiledRequests } from '../../test/support/badInput.js';
import { startTestServer } from '../../test/support/server.js';
import { connectSocket } from '../../test/support/socket.js';
import { createLog } from '../log.js';

const failures = [];
const server = await startTestServer({ log: createLog('error', { write: (line) => failures.push(JSON.parse(line)) }) });
after(server.stop);
const start = server.clock.now();

const arrange = (signature) => {
  server.clock.set(start);
  return arrangeCall(server, signature, allowedCallers(signature).at(-1));
};

const faultIn = ({ status, body }, mustRefuse) => {
  // What only PostgreSQL refuses is answered with a 4xx but logged, and a schema should have caught it.
  if (failures.length > 0) return failures.splice(0)[0].err.message;
  if (status >= 500 || (status < 400 && mustRefuse)) return `status ${status}`;
  if (status >= 400 && !(body.error.code && body.error.message)) return 'a refusal with no reason';
};

for (const signature of Object.keys(accessTable)) {
  test(`${signature} refuses bad input cleanly`, async () => {
    const faults = [];
    let call = await arrange(signature);
    for (const { name, spoil, mustRefuse } of spoiledRequests(signature, call.request)) {
      const response = await sendCall(call.caller, signature, spoil(call.request));
      const fault = faultIn(response, mustRefuse);
      if (fault) faults.push(`${name}: ${fault}`);
      // An accepted write or a spent limit would hide what the next value does.
      if (response.status === 429 || (response.status < 400 && !signature.startsWith('GET'))) {
        call = await arrange(signature);
      }
    }
    assert.deepEqual(faults, []);
  });
}

const ODD_SOCKET_VALUES = [...ODD_VALUES, 'a\0b', Buffer.from('bytes'), JSON.parse(nested(500))];

test('every socket event refuses bad input and goes on answering', async () => {
  const { box, member } = await server.createGym();
  const socket = await server.connect(member);
  for (const event of ['box:join', 'box:leave', 'class:join', 'class:leave']) {
    assert.equal((await socket.ask(event)).error.code, 'bad_input');
    for (const value of ODD_SOCKET_VALUES) assert.equal((await socket.ask(event, value)).error.code, 'bad_input');
  }
  assert.deepEqual(await socket.ask('box:join', box.id), { ok: true });
});

test('a socket with a malformed token is refused', async () => {
  for (const token of ODD_VALUES)
    await assert.rejects(connectSocket(server.url, token), { message: 'Sign in to continue' });
});

test('an oversized socket message closes that socket only', async () => {
  const { box, member } = await server.createGym();
  const [noisy, quiet] = await Promise.all([server.connect(member), server.connect(member)]);
  await assert.rejects(noisy.ask('box:join', 'x'.repeat(200_000)));
  assert.deepEqual(await quiet.ask('box:join', box.id), { ok: true });
});
