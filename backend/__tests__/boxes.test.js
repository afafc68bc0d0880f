import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

test('whoever creates a box is its admin and sees its join code', async () => {
  const owner = await server.signUp();
  const box = await owner.post('/boxes', { name: 'Fjord Barbell', timeZone: 'europe/oslo', lat: '59,913', lng: 10.75 });
  assert.deepEqual([box.role, box.timeZone, box.lat, box.bookingWindowDays], ['admin', 'Europe/Oslo', 59.913, null]);
  assert.match(box.joinCode, /^[2-9A-HJKMNP-Y]{8}$/);
  assert.deepEqual((await owner.get('/me')).boxes, [box]);
});

test('a new box takes a whole pin or none', async () => {
  const owner = await server.signUp();
  await assert.rejects(owner.post('/boxes', { name: 'Fjord Barbell', timeZone: 'UTC', lat: 59.9 }), {
    fields: { lng: 'Enter both latitude and longitude, or neither' },
  });
});

test('a join code works in any case, with spaces and dashes, and stays hidden from members', async () => {
  const [{ box }, person] = await Promise.all([server.createGym(), server.signUp()]);
  const code = ` ${box.joinCode.slice(0, 4)} – ${box.joinCode.slice(4)}`.toLowerCase();
  const joined = await person.post('/boxes/join', { code });
  const { joinCode, ...shared } = box;
  assert.deepEqual(joined, {
    ...shared,
    role: 'member',
    leaderboardOptIn: false,
    monthlyOptIn: false,
    optInAsked: false,
  });
  assert.deepEqual((await person.get('/me')).boxes, [joined]);
});

test('joining again keeps the role', async () => {
  const { box, coach } = await server.createGym();
  assert.equal((await coach.post('/boxes/join', { code: box.joinCode })).role, 'coach');
});

test('each opt-in is set alone, in one box, and even a no counts as asked', async () => {
  const [{ box, member }, other] = await Promise.all([server.createGym(), server.createGym()]);
  await server.join(other.box, member);
  const choose = (choice) => member.patch(`/boxes/${box.id}/me`, choice);
  assert.equal((await choose({ leaderboardOptIn: false })).optInAsked, true);
  await choose({ monthlyOptIn: true });
  assert.deepEqual(await choose({ leaderboardOptIn: true, role: 'admin' }), {
    boxId: box.id,
    userId: member.id,
    role: 'member',
    leaderboardOptIn: true,
    monthlyOptIn: true,
    optInAsked: true,
    division: null,
  });
  const elsewhere = (await member.get('/me')).boxes.find(({ id }) => id === other.box.id);
  assert.deepEqual([elsewhere.leaderboardOptIn, elsewhere.optInAsked], [false, false]);
  await assert.rejects(choose({}), { status: 400 });
});

test('joining the month leaves the leaderboard question open', async () => {
  const { box, member } = await server.createGym();
  assert.equal((await member.patch(`/boxes/${box.id}/me`, { monthlyOptIn: true })).optInAsked, false);
});

test('a division is chosen for one box, opts nobody in, and is in the export', async () => {
  const [{ box, member }, other] = await Promise.all([server.createGym(), server.createGym()]);
  server.clock.advance(1000);
  await server.join(other.box, member);
  const choose = (division) => member.patch(`/boxes/${box.id}/me`, { division });
  const divisionsIn = async (path) => (await member.get(path)).boxes.map(({ division }) => division);

  const { division, leaderboardOptIn, optInAsked } = await choose('women');
  assert.deepEqual([division, leaderboardOptIn, optInAsked], ['women', false, false]);
  await member.patch(`/boxes/${box.id}/me`, { monthlyOptIn: true });
  assert.deepEqual(await divisionsIn('/me'), ['women', null]);
  assert.deepEqual(await divisionsIn('/me/export'), ['women', null]);
  await assert.rejects(choose('masters'), { status: 400, fields: { division: 'Choose "women", "men" or neither' } });
  assert.equal((await choose(null)).division, null);
});
