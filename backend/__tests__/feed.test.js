import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { at, MONDAY } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import {
  addRivals,
  countNotices,
  feedLines,
  logResult,
  rankingLines,
  readFeed,
  runClass,
  setAttendance,
  setOptIns,
} from '../../test/support/community.js';
import { logEntry } from '../../test/support/progress.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

let gym, ann, bo;
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  gym = await server.createGym();
  [ann, bo] = await addRivals(server, gym, 'Ann', 'Bo');
});

const runJobsAt = (instant) => {
  server.clock.set(instant);
  return server.runDueJobs();
};

const logPr = async (person, fields) => {
  await logEntry(person, { ...fields, value: 100, date: '2027-01-04' });
  return logEntry(person, { value: 105, ...fields });
};

const listenToBox = async (person) => {
  const socket = await server.connect(person);
  await socket.ask('box:join', gym.box.id);
  return socket;
};

test('the podium goes out when the class ends, and its athletes are told once, after the board has settled', async () => {
  const session = await runClass(gym, [ann, bo], [200, 300]);
  const socket = await listenToBox(gym.member);
  await runJobsAt(at('06:15'));
  assert.deepEqual(await socket.next('feed:new'), { boxId: gym.box.id });
  assert.equal(await countNotices(ann, 'podium'), 0);

  await runJobsAt(at('06:30'));
  await logResult(bo, session, 100);
  assert.deepEqual(await feedLines(gym), ['podium Bo 1', 'podium Ann 2', 'checkin 2']);
  await runJobsAt(at('07:00'));
  assert.deepEqual([await countNotices(ann, 'podium'), await countNotices(bo, 'podium')], [1, 1]);

  await bo.delete(`/classes/${session.id}/results/${bo.id}`);
  assert.deepEqual(await feedLines(gym), ['podium Ann 1', 'checkin 2']);
});

test('a class that is made longer holds its podium back', async () => {
  const session = await runClass(gym, [ann], [200]);
  await gym.admin.patch(`/classes/${session.id}`, { durationMin: 90 });
  server.clock.set(at('06:44'));
  assert.deepEqual(await feedLines(gym), ['checkin 1']);
  server.clock.set(at('06:45'));
  assert.deepEqual(await feedLines(gym), ['podium Ann 1', 'checkin 1']);
});

test('a PR that is sent twice has one card, which follows an edit and goes with the entry', async () => {
  const socket = await listenToBox(bo);
  const pr = await logPr(ann);
  await logEntry(ann, pr);
  await socket.next('feed:new');
  assert.deepEqual([await feedLines(gym), await rankingLines(gym)], [['pr Ann 105'], ['Ann 5']]);
  const [{ payload }] = await readFeed(gym, bo);
  const movement = { name: 'Back Squat', category: 'barbell' };
  assert.deepEqual(payload, { movement, kind: '1rm', date: MONDAY, value: 105, unit: 'kg', margin: 5 });

  await logEntry(ann, { ...pr, value: 107.5, date: '2027-02-28' });
  assert.deepEqual([await feedLines(gym), await rankingLines(gym)], [['pr Ann 107.5'], []]);
  await logEntry(ann, { ...pr, value: 95 });
  assert.deepEqual(await feedLines(gym), []);
  await logEntry(ann, pr);
  await ann.delete(`/pr-entries/${pr.id}`);
  assert.deepEqual([await feedLines(gym), await rankingLines(gym)], [[], []]);
});

test('a PR shows in each box where its athlete has opted in, and not in one joined later', async () => {
  const [quiet, later] = [await server.createGym(), await server.createGym()];
  await server.join(quiet.box, ann);
  await logPr(ann);
  server.clock.advance(1000);
  await server.join(later.box, ann, { leaderboardOptIn: true });
  await logEntry(ann, { value: 50 });
  assert.deepEqual(await Promise.all([gym, quiet, later].map((each) => feedLines(each))), [['pr Ann 105'], [], []]);
});

test('a cheer tells the athlete once, however often it is given, and never for their own', async () => {
  await logPr(ann);
  const cheer = `/feed-items/${(await readFeed(gym, bo))[0].id}/cheer`;
  await ann.put(cheer);
  await bo.put(cheer);
  await bo.delete(cheer);
  assert.deepEqual(await bo.put(cheer), { cheers: 2, cheered: true });
  assert.equal(await countNotices(ann, 'cheer'), 1);
  await setOptIns(gym, ann, false);
  await assert.rejects(gym.member.put(cheer), { status: 404 });
});

const cheerAll = async () => {
  for (const { id } of await readFeed(gym, bo)) await bo.put(`/feed-items/${id}/cheer`);
};

const cheersOnFeed = async () => (await readFeed(gym, bo)).map(({ kind, cheers }) => `${kind} ${cheers}`);

test('a withdrawn card earns nothing and takes no cheer, and comes back with those that it had', async () => {
  const { bookings } = await runClass(gym, [ann], [200]);
  server.clock.set(at('07:00'));
  await cheerAll();
  const [card] = await readFeed(gym, bo);
  await setAttendance(gym, bookings[0], 'absent');
  assert.deepEqual([await feedLines(gym), await rankingLines(gym)], [[], []]);
  await assert.rejects(gym.member.put(`/feed-items/${card.id}/cheer`), { status: 404 });

  await setAttendance(gym, bookings[0], 'checked_in');
  await setOptIns(gym, ann, false);
  await setOptIns(gym, ann, true);
  assert.deepEqual([await cheersOnFeed(), await rankingLines(gym)], [['podium 1', 'checkin 1'], ['Ann 5']]);
});

test("a day's PR keeps its cheers through a better one, a deletion and a mended slip", async () => {
  const expectCard = async (value) =>
    assert.deepEqual(
      [await feedLines(gym), await cheersOnFeed(), await rankingLines(gym)],
      [[`pr Ann ${value}`], ['pr 1'], ['Ann 5']],
    );
  const first = await logPr(ann);
  await cheerAll();
  const better = await logEntry(ann, { value: 110 });
  await expectCard(110);
  await ann.delete(`/pr-entries/${better.id}`);
  await expectCard(105);
  await logEntry(ann, { ...first, value: 10.6 });
  await logEntry(ann, { ...first, value: 106 });
  await expectCard(106);

  server.clock.set(at('05:00', '2027-03-02'));
  await logEntry(ann, { value: 115, date: '2027-03-02' });
  assert.deepEqual(await cheersOnFeed(), ['pr 0', 'pr 1']);
});

test('a podium notice follows its place, and goes with it', async () => {
  const placesTold = async (person) =>
    (await person.get('/notifications')).items.flatMap(({ kind, body }) =>
      kind === 'podium' ? body.split(' ')[0] : [],
    );
  const session = await runClass(gym, [ann, bo], [200, 300]);
  await runJobsAt(at('06:30'));
  assert.deepEqual(await placesTold(ann), ['First']);

  const socket = await server.connect(ann);
  await logResult(bo, session, 100);
  assert.deepEqual([await placesTold(ann), await placesTold(bo)], [['Second'], ['First']]);
  await socket.next('changed', ({ subject }) => subject === 'inbox');
  await bo.delete(`/classes/${session.id}/results/${bo.id}`);
  await runJobsAt(at('07:00'));
  assert.deepEqual([await placesTold(ann), await placesTold(bo)], [['First'], []]);
});

test('pages neither repeat nor skip a card, with equal times and a new card in between', async () => {
  const lifts = (await ann.get('/movements')).items.filter(({ category }) => category === 'barbell').slice(0, 23);
  for (const { id: movementId } of lifts) await logPr(ann, { movementId });
  const first = await bo.get(`/boxes/${gym.box.id}/feed`);
  server.clock.advance(1000);
  await logPr(bo);
  const second = await bo.get(`/boxes/${gym.box.id}/feed?cursor=${first.nextCursor}`);
  const names = [...first.items, ...second.items].map(({ payload }) => payload.movement.name);
  assert.deepEqual(names.sort(), lifts.map(({ name }) => name).sort());
  assert.deepEqual([first.items.length, second.nextCursor], [20, null]);
});

for (const when of ['from the start', 'afterwards']) {
  test(`nothing that another member receives holds the feats of someone who opted out ${when}`, async () => {
    const socket = await listenToBox(bo);
    if (when === 'from the start') await setOptIns(gym, ann, false);
    const murph = { workout: { title: 'Murph' } };
    const session = await runClass(gym, [ann, bo], [2345, 3000], murph);
    await logPr(ann, { value: 137.25 });
    const box = `/boxes/${gym.box.id}`;
    const reads = [`/classes/${session.id}/leaderboard`, `${box}/boards?date=${MONDAY}`, `${box}/month`];

    await runJobsAt(at('00:01', '2027-04-01'));
    await server.runJob('closeMonths');
    await logEntry(ann, { value: 141.75, date: '2027-04-01' });
    const received = async () =>
      JSON.stringify([
        await Promise.all([...reads, `${box}/hall-of-fame`, '/notifications'].map((path) => bo.get(path))),
        (await readFeed(gym, bo)).filter(({ kind }) => kind !== 'checkin'),
        socket.heard,
      ]);
    const traces = [ann.id, 'Ann', ':2345', ':137.25', ':141.75'];
    const tracesIn = (text) => traces.filter((trace) => text.includes(trace));

    if (when === 'afterwards') {
      assert.deepEqual(tracesIn(await received()), traces);
      await setOptIns(gym, ann, false);
    }
    await socket.next('changed', ({ subject }) => subject === 'leaderboard');
    assert.deepEqual(tracesIn(await received()), []);
    assert.deepEqual(tracesIn(JSON.stringify(await bo.get(`/classes/${session.id}`))), [ann.id, 'Ann']);
    assert.deepEqual((await feedLines(gym, bo)).slice(-2), ['podium Bo 1', 'checkin 2']);
  });
}

test('each opt-in governs its own part', async () => {
  await setOptIns(gym, ann, true, false);
  await setOptIns(gym, bo, false, true);
  await runClass(gym, [ann, bo], [300, 200]);
  server.clock.set(at('07:00'));
  await logPr(bo);
  assert.deepEqual(await feedLines(gym), ['podium Ann 1', 'checkin 2']);
  assert.deepEqual(await rankingLines(gym), ['Bo 7']);
});
