import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { at, book, createClass, gymWith } from '../../test/support/classes.js';
import { inboxOf, mailOf } from '../../test/support/inbox.js';
import { requestPlan } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const remove = ({ box, admin }, person, body) => admin.delete(`/boxes/${box.id}/members/${person.id}`, body);
const letBack = ({ box, admin }, person) => admin.delete(`/boxes/${box.id}/removed-members/${person.id}`);
const join = (person, { joinCode }) => person.post('/boxes/join', { code: joinCode });
const boxOf = async (person) => (await person.get('/me')).boxes[0];

const removedFrom = async ({ box, admin }) =>
  (await admin.get(`/boxes/${box.id}/removed-members`)).items.map(({ name }) => name);

test('a removed person is told in the inbox and by e-mail, with the bookings that it cancelled', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  for (const time of ['07:00', '18:00']) await book(ann, await createClass(gym, { start: at(time) }));
  await remove(gym, ann);

  const title = `You're no longer in ${gym.box.name}`;
  assert.deepEqual(await inboxOf(ann), [
    `${title}: An admin removed you. Your 2 bookings are cancelled. Any membership you had there has ended.`,
  ]);
  assert.deepEqual(
    (await mailOf(server, ann)).map(({ subject }) => subject),
    [title],
  );
});

test('a removed account cannot join that box until an admin lets it back', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const other = await server.createGym();
  await remove(gym, ann);
  await letBack(other, ann);
  await assert.rejects(join(ann, gym.box), { status: 403, code: 'removed_from_box' });
  assert.equal((await join(ann, other.box)).id, other.box.id);
  assert.deepEqual([await removedFrom(gym), await removedFrom(other)], [['Ann'], []]);

  await Promise.all([letBack(gym, ann), letBack(gym, ann)]);
  assert.deepEqual(await removedFrom(gym), []);
  assert.equal((await join(ann, gym.box)).role, 'member');
});

test('a removal replaces the join code when asked to, and only if it goes through', async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  await remove(gym, ann);
  await assert.rejects(remove(gym, gym.admin, { replaceJoinCode: true }), { code: 'last_admin' });
  assert.equal((await boxOf(gym.admin)).joinCode, gym.box.joinCode);

  await remove(gym, bo, { replaceJoinCode: true });
  await assert.rejects(join(await server.signUp('Bo again'), gym.box), { code: 'unknown_code' });
  await assert.rejects(join(bo, await boxOf(gym.admin)), { code: 'removed_from_box' });
});

test('someone who leaves, or an admin who removes themselves, is neither barred nor told', async () => {
  const gym = await server.createGym();
  const second = await server.addMember(gym.box, { role: 'admin' });
  await gym.member.post(`/boxes/${gym.box.id}/leave`);
  await remove({ ...gym, admin: second }, second);
  for (const person of [gym.member, second]) {
    assert.deepEqual(await inboxOf(person), []);
    assert.equal((await join(person, gym.box)).role, 'member');
  }
});

test("a former admin's inbox no longer says who asked for a plan", async () => {
  const gym = await server.createGym();
  const second = await server.addMember(gym.box, { role: 'admin' });
  await requestPlan(gym, gym.member);
  await gym.admin.patch(`/boxes/${gym.box.id}/members/${second.id}`, { role: 'member' });
  assert.deepEqual([(await inboxOf(gym.admin)).length, (await inboxOf(second)).length], [1, 0]);
});

test('a removed person is not told that their class was cancelled, and a stranger learns nothing of it', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const session = await createClass(gym);
  const { id } = await book(ann, session);
  await remove(gym, ann);
  const outside = { status: 404, code: 'not_in_box', message: 'You are no longer in that box' };
  await assert.rejects(ann.get(`/classes/${session.id}`), outside);
  await assert.rejects(ann.post(`/bookings/${id}/cancel`), outside);
  await assert.rejects(ann.post('/results', { sessionId: session.id, scoreSec: 307, rx: true }), outside);
  const { admin: stranger } = await server.createGym();
  await assert.rejects(stranger.get(`/classes/${session.id}`), { code: 'not_found' });
});
