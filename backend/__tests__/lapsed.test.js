import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { LAPSE_DAYS } from '@kettlehour/rules/boxPeople';
import { DAY_MS } from '@kettlehour/rules/time';
import { MONDAY } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { grantPlan, MONTHLY, PASS, requestPlan } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

let gym;
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  const admin = await server.signUp('Admin');
  gym = { admin, box: await server.createBox(admin) };
});

const addOld = (name, role) => server.addMember(gym.box, { name, role, joinedAt: '2025-01-06T09:00:00Z' });
const namesOf = ({ items }) => items.map(({ name }) => name).sort();
const readLapsed = (query, reader = gym.admin) =>
  reader.get(`/boxes/${gym.box.id}/lapsed-members?${new URLSearchParams(query)}`);
const bothLists = async () => [await gym.admin.get(`/boxes/${gym.box.id}/members`), await readLapsed()].map(namesOf);

test('a member lapses 90 days after joining or last holding a membership, however it ended', async () => {
  const openPass = { ...PASS, durationDays: undefined };
  await Promise.all([addOld('Coach', 'coach'), addOld('Gone'), server.addMember(gym.box, { name: 'New' })]);
  await requestPlan(gym, await addOld('Asking'));
  await grantPlan(gym, await addOld('Holding'), openPass);
  await grantPlan(gym, await addOld('Ran out'), MONTHLY, { end: MONDAY });
  const ended = await grantPlan(gym, await addOld('Ended'), MONTHLY);
  await gym.admin.post(`/memberships/${ended.id}/end`);
  const usedUp = await grantPlan(gym, await addOld('Used up'), openPass);
  await gym.admin.patch(`/memberships/${usedUp.id}`, { classesLeft: 0 });

  const [staying, lapsing] = [
    ['Admin', 'Asking', 'Coach', 'Holding'],
    ['Ended', 'New', 'Ran out', 'Used up'],
  ];
  server.clock.advance(LAPSE_DAYS * DAY_MS);
  assert.deepEqual(await bothLists(), [[...staying, ...lapsing].sort(), ['Gone']]);
  server.clock.advance(DAY_MS);
  assert.deepEqual(await bothLists(), [staying, ['Gone', ...lapsing].sort()]);
});

test('lapsed members come in pages that hold each of them once', async () => {
  const names = Array.from({ length: 35 }, (_, index) => `Member ${index}`);
  await Promise.all(names.map((name) => addOld(name)));
  const first = await readLapsed();
  const second = await readLapsed({ cursor: first.nextCursor });
  assert.deepEqual([first.items.length, second.nextCursor], [30, null]);
  assert.deepEqual(namesOf({ items: [...first.items, ...second.items] }), names.sort());
});

test("a search takes a name as people type it, an address only from admins, and finds only the box's own", async () => {
  const [zoe, coach] = await Promise.all([addOld('Zoë Sørensen'), addOld('Coach', 'coach'), addOld('Ben Ito')]);
  await server.addMember((await server.createGym()).box, { name: 'Zoe Sorensen', joinedAt: '2025-01-06T09:00:00Z' });
  const found = async (search, reader) => namesOf(await readLapsed({ search }, reader));
  for (const search of [' ZOE sor', 'z', zoe.email]) assert.deepEqual(await found(search), [zoe.name]);
  for (const search of ['%', 'zoe%sen', 'zoe\\']) assert.deepEqual(await found(search), []);
  assert.deepEqual(await found(zoe.email, coach), []);
  assert.doesNotMatch(JSON.stringify(await readLapsed({}, coach)), /@/);

  await zoe.patch('/me', { name: 'Zoë Núñez' });
  assert.deepEqual([await found('nunez', coach), await found('sorensen')], [['Zoë Núñez'], []]);
});

test('an admin opens a lapsed member, brings them back with a plan, or hands them the box', async () => {
  const [ann, ben] = await Promise.all([addOld('Ann'), addOld('Ben')]);
  const open = ({ id }) => gym.admin.get(`/boxes/${gym.box.id}/members/${id}`);
  assert.equal((await gym.admin.get('/me/hand-overs')).items[0].hasOthers, true);
  assert.equal((await open(ann)).email, ann.email);
  await assert.rejects(open(await server.signUp()), { status: 404 });

  await grantPlan(gym, ann, MONTHLY);
  assert.deepEqual([(await open(ann)).planName, (await open(ben)).planName], [MONTHLY.name, null]);
  assert.deepEqual(await bothLists(), [['Admin', 'Ann'], ['Ben']]);
  await gym.admin.post(`/boxes/${gym.box.id}/leave`, { successorId: ben.id });
  assert.equal((await ben.get('/me')).boxes[0].role, 'admin');
});
