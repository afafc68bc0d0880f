import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MONTHLY } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const KEY = { 'Idempotency-Key': 'key' };

const gymWithTwoAdmins = async () => {
  const gym = await server.createGym();
  await server.setRole(gym.box, gym.coach, 'admin');
  const path = `/boxes/${gym.box.id}/members/${gym.admin.id}`;
  return { ...gym, remove: () => gym.coach.delete(path), demote: () => gym.coach.patch(path, { role: 'member' }) };
};

/** Sends the head of a request, lets the server admit it, and sends the body only after `meanwhile`. */
const sendLate = async (person, method, path, body, meanwhile) => {
  const arrival = once(server.httpServer, 'request');
  const headers = { Authorization: `Bearer ${person.token}`, 'Content-Type': 'application/json' };
  const call = request(`${server.url}/api${path}`, { method, headers });
  call.flushHeaders();
  const [, { locals }] = await arrival;
  while (!locals.call) await sleep(5);
  await meanwhile();
  const [response] = await once(call.end(JSON.stringify(body)), 'response');
  return response.resume().statusCode;
};

for (const [method, subject, body] of [
  ['POST', 'plans', MONTHLY],
  ['POST', 'workouts', { title: 'Fran', format: 'for_time', scoreType: 'time' }],
  ['PUT', 'coach-profile', { specialty: 'Rings', bio: '' }],
]) {
  test(`${subject}: a body that arrives after its sender lost their place is refused`, async () => {
    for (const [loss, status] of Object.entries({ remove: 404, demote: 403 })) {
      const gym = await gymWithTwoAdmins();
      assert.equal(await sendLate(gym.admin, method, `/boxes/${gym.box.id}/${subject}`, body, gym[loss]), status);
    }
  });
}

test("a removed or demoted admin's repeated key no longer gives the join code", async () => {
  for (const [loss, status] of Object.entries({ remove: 404, demote: 403 })) {
    const gym = await gymWithTwoAdmins();
    const replace = () => gym.admin.post(`/boxes/${gym.box.id}/join-code`, {}, KEY);
    const { joinCode } = await replace();
    const join = () => gym.admin.post('/boxes/join', { code: joinCode }, KEY);
    assert.deepEqual([(await replace()).joinCode, (await join()).joinCode], [joinCode, joinCode]);
    await gym[loss]();
    await assert.rejects(replace(), { status });
    await assert.rejects(join(), { status });
  }
});

test('a repeat of the write that ended the access still succeeds', async () => {
  const { box, member } = await server.createGym();
  const leave = async (headers) => (await member.send('POST', `/boxes/${box.id}/leave`, {}, headers)).status;
  assert.deepEqual([await leave(KEY), await leave(KEY), await leave()], [204, 204, 404]);
});
