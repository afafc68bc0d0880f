import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addGuest, addPerson, changeDetails, invite } from '../../test/support/addedPeople.js';
import { at, createClass, lineUpOf } from '../../test/support/classes.js';
import { readRoster } from '../../test/support/coaching.js';
import { createScoredClass, namesOnBoard, rankingLines, readFeed } from '../../test/support/community.js';
import { grantPlan } from '../../test/support/memberships.js';
import { letInOwing } from '../../test/support/renewals.js';
import { startTestServer } from '../../test/support/server.js';
import { addPeople } from '../services/addedPeople.js';

const server = await startTestServer();
after(server.stop);

test('thousands are added at once, and a family shares its address', async () => {
  const { box, admin } = await server.createGym();
  const family = { email: 'home@example.com', phone: '555 0100', memberSince: '2019-05-01', veteran: true };
  const people = Array.from({ length: 5000 }, (_, index) => ({ name: `Person ${index}`, ...family }));
  const ids = await server.write((tx) => addPeople(tx, box.id, people), [box.id]);
  const added = (await admin.get(`/boxes/${box.id}/members`)).items.filter(({ noAccount }) => noAccount);
  assert.equal(added.length, 5000);
  const { name, email, phone, memberSince, veteran } = added.find(({ id }) => id === ids[7]);
  assert.deepEqual({ name, email, phone, memberSince, veteran }, people[7]);
});

const countAdded = ({ box }) => server.db.run`SELECT FROM users WHERE owner_box_id = ${box.id}`;

test('a guest owes, has a result, and shows on no board, card, record or ranking', async () => {
  const gym = await server.createGym();
  const session = await createScoredClass(gym, []);
  const guest = await addGuest(gym, session);
  await gym.coach.put(`/classes/${session.id}/results/${guest.id}`, { score: { scoreSec: 200, rx: true } });
  assert.equal(guest.booking.owing, true);
  assert.equal((await gym.admin.get(`/boxes/${gym.box.id}/overview`)).members, 3);
  assert.equal((await readRoster(gym, session))[0].result.scoreSec, 200);
  assert.deepEqual([await namesOnBoard(gym.member, session), await rankingLines(gym)], [[], []]);
  const seen = [await readFeed(gym, gym.member), await gym.member.get(`/boxes/${gym.box.id}/records`)];
  assert.equal(seen[0][0].payload.count, 1);
  assert.doesNotMatch(JSON.stringify(seen), /Gus/);
});

test("a refused guest is not stored, and another box's id names nobody", async () => {
  const [gym, other] = await Promise.all([server.createGym(), server.createGym()]);
  const session = await createClass(gym, { capacity: 1 });
  const stranger = { userId: other.member.id, guestName: 'Gus', owing: true };
  await assert.rejects(gym.coach.post(`/classes/${session.id}/walk-ins`, stranger), { status: 404 });
  await addGuest(gym, session);
  await assert.rejects(addGuest(gym, session, 'Second'), { code: 'class_full' });
  assert.equal(await countAdded(gym), 1);
});

test('an admin edits only someone without an account, and a veteran has no first class', async () => {
  const gym = await server.createGym();
  const [nora, session] = await Promise.all([addPerson(gym, ' Nora  Berg ', { phone: '555 0100' }), createClass(gym)]);
  await letInOwing(gym, nora, session);
  assert.equal((await readRoster(gym, session))[0].firstClass, true);
  const changes = { name: 'Nora Borg', email: ' NORA@Example.com', memberSince: '2020-01-06' };
  const { email, phone } = await changeDetails(gym, nora, changes);
  assert.deepEqual([email, phone], ['nora@example.com', '555 0100']);
  assert.deepEqual(await lineUpOf(gym, session), ['Nora Borg checked_in']);
  assert.equal((await readRoster(gym, session))[0].firstClass, false);
  await assert.rejects(changeDetails(gym, nora, { memberSince: '2030-01-01' }), { status: 400 });
  await assert.rejects(changeDetails(gym, gym.member, changes), { code: 'has_account' });
  assert.equal((await changeDetails(gym, gym.member, { phone: '555 0199' })).phone, '555 0199');
});

test('they cannot be staff or take the box over, and get no notice or mail', async () => {
  const admin = await server.signUp();
  const gym = { admin, box: await server.createBox(admin) };
  const path = `/boxes/${gym.box.id}`;
  const nora = await addPerson(gym, 'Nora', { email: 'quiet@example.com' });
  await assert.rejects(admin.patch(`${path}/members/${nora.id}`, { role: 'coach' }), { code: 'no_account' });
  await assert.rejects(admin.post(`${path}/leave`, { successorId: nora.id }), { status: 400 });
  assert.equal((await admin.get('/me/hand-overs')).items[0].hasOthers, false);
  assert.equal((await admin.get(`${path}/announcement-reach`)).people, 0);

  const session = await createClass(gym);
  await grantPlan(gym, nora);
  await admin.post(`/classes/${session.id}/walk-ins`, { userId: nora.id, status: 'booked' });
  await admin.patch(`/classes/${session.id}`, { start: at('19:00') });
  await server.runDueJobs();
  assert.equal(await server.db.run`SELECT FROM notifications WHERE user_id = ${nora.id}`, 0);
  assert.ok(!server.mail.some(({ to }) => to === nora.email));
});

test('they go for good when they are removed, or with their box', async () => {
  const gym = await server.createGym();
  const { box, admin } = gym;
  const session = await createClass(gym, { start: at('03:00') });
  const guest = await addGuest(gym, session);
  await admin.delete(`/boxes/${box.id}/members/${guest.id}`);
  assert.equal((await readRoster(gym, session))[0].athlete, null);
  assert.deepEqual([await countAdded(gym), (await admin.get(`/boxes/${box.id}/removed-members`)).items], [0, []]);

  await server.write((tx) => addPeople(tx, box.id, Array(250).fill({ name: 'Sam' })), [box.id]);
  await admin.post(`/boxes/${box.id}/close`, { name: box.name });
  await server.runDueJobs();
  assert.equal(await countAdded(gym), 0);
});

test('a list of people has only the details that apply, and contacts only for admins', async () => {
  const gym = await server.createGym();
  const nora = await addPerson(gym, 'Nora', {
    email: 'nora@example.com',
    phone: '555 0100',
    memberSince: '2020-01-06',
  });
  await invite(gym, nora);
  const extrasSeenBy = async (viewer) => {
    const { items } = await viewer.get(`/boxes/${gym.box.id}/members`);
    const [added, usual] = [nora, gym.member].map((person) => items.find(({ id }) => id === person.id));
    return Object.fromEntries(Object.entries(added).filter(([field]) => !(field in usual)));
  };
  const standing = { noAccount: true, veteran: true, memberSince: '2020-01-06' };
  assert.deepEqual(await extrasSeenBy(gym.coach), standing);
  assert.deepEqual(await extrasSeenBy(gym.admin), { ...standing, phone: '555 0100', invitedAt: nora.joinedAt });
});

test('staff learn whom a change does not reach, and only an admin their phone', async () => {
  const gym = await server.createGym();
  const [nora, session] = await Promise.all([addPerson(gym, 'Nora', { phone: '555 0100' }), createClass(gym)]);
  for (const person of [nora, gym.member]) await letInOwing(gym, person, session);
  const [named, path] = [{ id: nora.id, name: 'Nora' }, `/classes/${session.id}`];
  assert.deepEqual(await gym.coach.get(`${path}/announcement-reach`), { people: 1, muted: 0, untold: [named] });
  const { people, untold, token } = await gym.admin.post(`${path}/change-impact`, { start: at('19:00') });
  assert.deepEqual([people, untold], [1, [{ ...named, phone: '555 0100' }]]);
  assert.equal((await gym.admin.patch(path, { start: at('19:00'), impactToken: token })).start, at('19:00'));
});
