import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { addPerson, merge, previewMerge } from '../../test/support/addedPeople.js';
import { addAthlete, at, MONDAY } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { fileForm } from '../../test/support/files.js';
import { createPlan, grantPlan, PASS, pause } from '../../test/support/memberships.js';
import {
  contactedPath,
  memberCounts,
  readReport,
  readSlipping,
  train,
  trainTwelveWeeks,
  YEARLY,
} from '../../test/support/reports.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

const deleteAccount = (person) => person.delete('/me', { password: person.password, boxes: [] });

test('someone who leaves or deletes their account lapses then, and earlier months stay as they were', async () => {
  const gym = await server.createGym();
  const [ann, bo] = await Promise.all([1, 2].map(() => addAthlete(server, gym, { plan: YEARLY })));
  await train(gym, server.clock, MONDAY, [ann, bo]);
  server.clock.set(at('12:00', '2027-04-10'));
  const march = await readReport(gym, '2027-03');

  await ann.post(`/boxes/${gym.box.id}/leave`, {});
  await deleteAccount(bo);
  assert.deepEqual(await readReport(gym, '2027-03'), march);
  assert.deepEqual(await memberCounts(gym), [0, 0, 2]);
  assert.deepEqual([march.current.plansSold, march.current.visits], [2, 2]);
});

test('imported people have neither joined nor bought, unless they are members since this month', async () => {
  const gym = await server.createGym();
  await createPlan(gym);
  server.clock.set(at('12:00', '2027-03-10'));
  const file = `Name,Plan,Start,End,Member since
    Ann,Unlimited Monthly,2027-03-05,2027-04-04,
    Bo,Unlimited Monthly,2027-03-05,2027-04-04,2019-06-01
    Cy,Unlimited Monthly,2027-03-05,2027-04-04,2027-03-05
    Di,,,,`;
  await gym.admin.post(`/boxes/${gym.box.id}/member-imports`, fileForm(file));
  assert.deepEqual(await memberCounts(gym), [3, 1, 0]);
  assert.equal((await readReport(gym)).current.plansSold, 0);

  const { items } = await gym.admin.get(`/boxes/${gym.box.id}/members`);
  await grantPlan(
    gym,
    items.find(({ name }) => name === 'Di'),
  );
  assert.deepEqual(await memberCounts(gym), [4, 1, 0]);
});

test('a plan that is given and ended on one day, unused, made no sale and no member', async () => {
  const gym = await server.createGym();
  const [mistaken, used] = [await addAthlete(server, gym), await addAthlete(server, gym)];
  await train(gym, server.clock, MONDAY, [used]);
  await gym.admin.post(`/memberships/${mistaken.membership.id}/end`);
  assert.deepEqual(await memberCounts(gym), [1, 1, 0]);
  await gym.admin.post(`/memberships/${used.membership.id}/end`);
  assert.equal((await readReport(gym)).current.plansSold, 1);
});

test('a pass ends with its last class, or with no expiry 90 days after its last use', async () => {
  const gym = await server.createGym();
  const spent = await addAthlete(server, gym, { classesLeft: 1 });
  const idle = await addAthlete(server, gym, { plan: { ...PASS, durationDays: null } });
  await train(gym, server.clock, '2027-03-10', [spent, idle]);
  server.clock.set(at('12:00', '2027-06-08'));
  assert.deepEqual(
    [await memberCounts(gym, '2027-03'), await memberCounts(gym)],
    [
      [1, 2, 1],
      [1, 0, 0],
    ],
  );
  server.clock.set(at('12:00', '2027-06-09'));
  assert.deepEqual(await memberCounts(gym), [0, 0, 1]);
});

test("a month begins at the box's midnight", async () => {
  const gym = await server.createGym({ timeZone: 'America/Vancouver' });
  await addAthlete(server, gym);
  const { month, firstMonth, current } = await readReport(gym);
  assert.deepEqual([month, firstMonth, current.to, current.plansSold], ['2027-02', '2027-02', '2027-02-28', 1]);
});

test('days away that are over still excuse, and a mark outlives the admin who made it', async () => {
  const gym = await server.createGym();
  const [back, stopped] = await Promise.all([1, 2].map(() => addAthlete(server, gym, { plan: YEARLY })));
  await back.post('/me/away', { from: '2027-05-03', to: '2027-05-18' });
  await trainTwelveWeeks(gym, server.clock, MONDAY, (week) => (week < 9 ? [back, stopped] : []));
  await server.runJob('cleanUp');

  const other = await server.addMember(gym.box, { role: 'admin' });
  await other.put(contactedPath(gym, stopped));
  await deleteAccount(other);
  assert.deepEqual(
    (await readSlipping(gym)).map(({ email, contacted }) => [email, contacted]),
    [[stopped.email, { date: '2027-05-24', by: null }]],
  );
  assert.ok((await stopped.get('/me/export')).boxes[0].contactedAt);
  await assert.rejects(gym.admin.put(contactedPath(gym, await server.signUp())), { status: 404 });
});

test('a merge keeps the habit and the mark', async () => {
  const gym = await server.createGym();
  const added = await addPerson(gym);
  await grantPlan(gym, added, YEARLY);
  await trainTwelveWeeks(gym, server.clock, MONDAY, (week) => (week < 9 ? [added] : []));
  const mark = await gym.admin.put(contactedPath(gym, added));

  const account = await server.addMember(gym.box);
  await merge(gym, added, account, (await previewMerge(gym, added, account)).token);
  assert.deepEqual(
    (await readSlipping(gym)).map(({ id, usual, contacted }) => [id, usual, contacted]),
    [[account.id, 2, mark]],
  );
});

test('a pass that was imported empty makes no member, and so no lapse', async () => {
  const gym = await server.createGym();
  await createPlan(gym, PASS);
  const file = `Name,Plan,Start,End,Classes left
    Ann,10-Class Pass,2027-01-05,2027-04-04,0
    Bo,10-Class Pass,2027-01-05,2027-04-04,2`;
  await gym.admin.post(`/boxes/${gym.box.id}/member-imports`, fileForm(file));
  server.clock.set(at('12:00', '2027-03-10'));
  assert.deepEqual(await memberCounts(gym), [1, 0, 0]);
});

test("a deleted account's memberships keep no pause, and no id that was theirs", async () => {
  const gym = await server.createGym();
  const ann = await addAthlete(server, gym, { name: 'Ann Vale', plan: YEARLY });
  await pause(gym, ann.membership, '2027-03-08', '2027-03-12');
  await deleteAccount(ann);
  const kept = await server.db.all`SELECT * FROM kept_memberships WHERE box_id = ${gym.box.id}`;
  assert.equal(kept.length, 1);
  assert.doesNotMatch(JSON.stringify(kept), new RegExp(`Vale|2027-03-08|${ann.id}|${ann.membership.id}`));
});

test('a veteran who is merged into an older account has still not joined', async () => {
  const gym = await server.createGym();
  server.clock.set(at('12:00', '2027-04-20'));
  const veteran = await addPerson(gym, 'Mia', { memberSince: '2020-01-06' });
  await grantPlan(gym, veteran, YEARLY);
  await merge(gym, veteran, gym.member, (await previewMerge(gym, veteran, gym.member)).token);
  assert.deepEqual(await memberCounts(gym), [1, 0, 0]);
});

test('someone who is added with a plan and removed on one day has bought nothing', async () => {
  const gym = await server.createGym();
  const mistaken = await addPerson(gym);
  await grantPlan(gym, mistaken);
  await gym.admin.delete(`/boxes/${gym.box.id}/members/${mistaken.id}`, {});
  assert.equal((await readReport(gym)).current.plansSold, 0);
});
