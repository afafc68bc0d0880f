import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { balanceOf, createClass, gymWith, lineUpOf } from '../../test/support/classes.js';
import { grantPlan, PASS } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';
import { updateMembership } from '../database/queries/memberships.js';
import { bookMembers } from '../services/bookings.js';

const server = await startTestServer();
after(server.stop);

const NEEDS_LOCK = /only under their box's lock/;
const NAMES = ['Ann', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal'];

test("a job books for members under their box's lock, and under no other", async () => {
  const [[gym, ...athletes], other] = await Promise.all([gymWith(server, ...NAMES), server.createGym()]);
  const session = await createClass(gym, { capacity: 1 });
  const bookFor = ({ id }, boxIds) =>
    server.write((tx) => bookMembers(tx, gym.box.id, [{ sessionId: session.id, userId: id }]), boxIds);

  for (const boxIds of [[], [other.box.id]]) {
    await Promise.all(athletes.map((athlete) => assert.rejects(bookFor(athlete, boxIds), NEEDS_LOCK)));
  }
  assert.deepEqual(await lineUpOf(gym, session), []);

  const bookings = (await Promise.all(athletes.map((athlete) => bookFor(athlete, [gym.box.id])))).flat();
  assert.deepEqual(bookings.map(({ waitPos }) => waitPos ?? 0).sort(), [0, 1, 2, 3, 4, 5, 6, 7]);
});

test('a balance does not change without the lock', async () => {
  const gym = await server.createGym();
  const pass = await grantPlan(gym, gym.member, PASS, { classesLeft: 3 });
  await assert.rejects(
    server.write((tx) => updateMembership(tx, pass, { classesLeft: 9 })),
    NEEDS_LOCK,
  );
  assert.deepEqual(await balanceOf(gym, gym.member), [3, 0]);
});
