import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { QUOTAS } from '@kettlehour/rules/quotas';
import { addPerson, merge } from '../../test/support/addedPeople.js';
import { tellClass } from '../../test/support/announcements.js';
import { at, bookAll, createClass, lineUpOf, MONDAY, readSchedule } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import {
  addRivals,
  countNotices,
  feedLines,
  rankingLines,
  readBoard,
  readFeed,
  runClass,
} from '../../test/support/community.js';
import { overhear } from '../../test/support/events.js';
import { grantPlan } from '../../test/support/memberships.js';
import { block, namesBlockedBy, unblock } from '../../test/support/moderation.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

let gym, ann, bo, cy;
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  gym = await server.createGym();
  [ann, bo, cy] = await addRivals(server, gym, 'Ann', 'Bo', 'Cy');
});

/** Bo wins, ahead of Ann and Cy. */
const finishClass = async () => {
  const session = await runClass(gym, [bo, ann, cy], [200, 300, 400]);
  server.clock.set(at('06:20'));
  return session;
};

const cardOf = async (person, viewer = gym.admin) =>
  (await readFeed(gym, viewer)).find(({ userId }) => userId === person.id);

const cheer = async (giver, person) => giver.put(`/feed-items/${(await cardOf(person)).id}/cheer`);

const attendeesFor = async (person, session) =>
  (await person.get(`/classes/${session.id}`)).attendees.map((row) => [row.person.name, row.waitPos]);

test('neither shows in any read of the other until the block is undone, and nobody else sees a change', async () => {
  const session = await finishClass();
  await Promise.all([cheer(ann, bo), cheer(bo, ann)]);
  const inBox = ['feed', 'month', 'records', `schedule?from=${MONDAY}&to=${MONDAY}`];
  const ofDay = ['boards', 'day-boards', 'day-board'].map((read) => `${read}?date=${MONDAY}`);
  const paths = [
    ...[...inBox, ...ofDay].map((read) => `/boxes/${gym.box.id}/${read}`),
    `/classes/${session.id}`,
    `/classes/${session.id}/leaderboard`,
    '/notifications',
  ];
  const readAll = (person) => Promise.all(paths.map((path) => person.get(path)));
  const pathsShowing = async (viewer, { id }) => {
    const answers = await readAll(viewer);
    return paths.filter((_, index) => JSON.stringify(answers[index]).includes(id));
  };
  const before = await Promise.all([ann, bo, cy].map(readAll));
  assert.deepEqual(await pathsShowing(ann, bo), paths);

  for (const [blocker, blocked] of [
    [ann, bo],
    [bo, ann],
  ]) {
    await block(blocker, blocked);
    assert.deepEqual([await pathsShowing(ann, bo), await pathsShowing(bo, ann)], [[], []]);
    assert.deepEqual(await readAll(cy), before[2]);
    await unblock(blocker, blocked);
    assert.deepEqual(await Promise.all([ann, bo, cy].map(readAll)), before);
  }
});

test('their cheers are not counted, told or taken', async () => {
  await finishClass();
  await Promise.all([cheer(bo, ann), cheer(cy, ann), cheer(bo, cy)]);
  const unread = await ann.get('/notifications/unread');
  await block(ann, bo);

  assert.deepEqual([(await cardOf(ann, ann)).cheers, (await cardOf(ann, cy)).cheers], [1, 2]);
  assert.deepEqual(await cheer(ann, cy), { cheers: 1, cheered: true });
  assert.equal(await countNotices(ann, 'cheer'), 1);
  assert.deepEqual(await ann.get('/notifications/unread'), { count: unread.count - 1 });
  await assert.rejects(cheer(bo, ann), { status: 404, message: 'That card was not found' });
  await assert.rejects(cheer(ann, bo), { status: 404 });
});

test('ranks close up, but places, points and the title go to those who won them', async () => {
  const session = await finishClass();
  await runClass(gym, [bo], [200], { start: at('06:30') });
  await block(ann, bo);
  const { items } = await readBoard(ann, session);
  assert.deepEqual(
    items.map(({ athlete, rank, place }) => `${athlete.name} ${rank} ${place}`),
    ['Ann 1 2', 'Cy 2 3'],
  );
  assert.deepEqual(await feedLines(gym, ann), ['checkin 1', 'podium Ann 2', 'podium Cy 3', 'checkin 3']);
  assert.deepEqual(await rankingLines(gym, ann), ['Ann 5', 'Cy 5']);

  server.clock.set(at('00:20', '2027-04-01'));
  await server.runJob('closeMonths');
  const championsFor = async (person) =>
    (await person.get(`/boxes/${gym.box.id}/hall-of-fame`)).items.map(({ athlete }) => athlete.name);
  assert.deepEqual([await championsFor(ann), await championsFor(cy)], [[], ['Bo']]);
});

test('seats and places in the line stay true', async () => {
  const [di] = await addRivals(server, gym, 'Di');
  const session = await createClass(gym, { capacity: 2 });
  await bookAll([bo, cy, di, ann], session);
  await Promise.all([block(ann, bo), block(di, ann)]);
  const [{ faces, spotsLeft, waitlistCount, myBooking }] = await readSchedule(gym, ann, MONDAY);
  assert.deepEqual([faces.map(({ name }) => name), spotsLeft, waitlistCount, myBooking.waitPos], [['Cy'], 0, 2, 2]);
  assert.deepEqual(await attendeesFor(ann, session), [
    ['Cy', null],
    ['Ann', 2],
  ]);
});

test('a block holds in a box that both join later', async () => {
  await block(ann, bo);
  const other = await server.createGym();
  for (const person of [ann, bo]) await server.join(other.box, person);
  await grantPlan(other, ann);
  const session = await createClass(other);
  await bookAll([ann], session);
  assert.deepEqual([await attendeesFor(bo, session), await attendeesFor(other.member, session)], [[], [['Ann', null]]]);
});

test('staff keep their rosters, and a blocked coach still leads the class and is heard', async () => {
  const session = await createClass(gym, { coachId: gym.admin.id });
  await bookAll([ann, bo], session);
  await Promise.all([block(ann, gym.admin), block(gym.admin, bo)]);
  await tellClass(gym.admin, session, 'Bring a rope');
  assert.deepEqual(await lineUpOf(gym, session), ['Ann booked', 'Bo booked']);
  assert.equal((await ann.get(`/classes/${session.id}`)).coach.id, gym.admin.id);
  assert.equal(await countNotices(ann, 'announcement'), 1);
});

test('both phones read again, and the other person is told nothing and cannot undo it', async () => {
  const exported = await bo.get('/me/export');
  const [anns, bos, cys] = await overhear(server, gym, [ann, bo, cy], () => block(ann, bo));
  const { id } = gym.box;
  const keys = ['feed', 'schedule', 'class', 'records', 'hallOfFame', 'inbox'].map((name) => queryKeys[name](id));
  assert.ok(keys.every((key) => anns.stales(key) && bos.stales(key)));
  assert.deepEqual(cys.events, []);
  assert.doesNotMatch(JSON.stringify(bos.events), new RegExp(`${ann.id}|block`));
  assert.deepEqual(await bo.get('/me/export'), exported);

  await block(bo, ann);
  await unblock(bo, ann);
  assert.deepEqual([await namesBlockedBy(ann), await namesBlockedBy(bo)], [['Bo'], []]);
});

test('the list keeps the name that was blocked, once, and only someone met in a box can be blocked', async () => {
  await finishClass();
  await Promise.all([block(ann, bo), block(ann, bo)]);
  await bo.patch('/me', { name: 'Talk to me, Ann' });
  await block(ann, bo);
  await cy.post(`/boxes/${gym.box.id}/leave`);
  await block(ann, cy);
  assert.deepEqual(await namesBlockedBy(ann), ['Bo', 'Cy']);

  await assert.rejects(block(ann, ann), { status: 400 });
  for (const unknown of [await server.signUp(), { id: randomUUID() }]) {
    await assert.rejects(block(ann, unknown), { status: 404 });
  }
});

test('a block of someone without an account follows them into a merge', async () => {
  const added = await addPerson(gym, 'Bobby');
  await Promise.all([block(ann, added), block(bo, added), block(cy, added), block(cy, bo)]);
  await merge(gym, added, bo);
  assert.deepEqual(await Promise.all([ann, bo, cy].map(namesBlockedBy)), [['Bobby'], [], ['Bo']]);
  await finishClass();
  assert.equal(await cardOf(bo, ann), undefined);
});

test('past the quota nobody new is blocked, and a repeat still works', async () => {
  await block(ann, bo);
  await server.db.run`
    WITH crowd AS (
      INSERT INTO users (name, name_key, email, email_key, password_hash, created_at)
      SELECT 'X', 'x', gen_random_uuid() || '@example.com', 'x', 'x', now()
      FROM generate_series(2, ${QUOTAS.blockedPeople.most}) RETURNING id)
    INSERT INTO blocked_people SELECT ${ann.id}, id, 'X', now() FROM crowd`;
  await assert.rejects(block(ann, cy), { code: 'quota_reached' });
  await block(ann, bo);
});
