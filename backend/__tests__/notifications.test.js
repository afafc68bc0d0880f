import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@kettlehour/rules/time';
import { addAthlete, at, book, createClass, createSeries, readSchedule } from '../../test/support/classes.js';
import { inboxOf, mailOf } from '../../test/support/inbox.js';
import { requestPlan } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';
import { sendNotice } from '../services/notices.js';

const server = await startTestServer();
after(server.stop);

const DATA = { type: 'WOD', start: at('18:00'), planName: 'Pass', classesLeft: 2, rank: 1 };
const noticeFor = ({ box, member }, kind, more) => ({ userIds: [member.id], boxId: box.id, kind, data: DATA, ...more });
const notify = (...notice) => server.write((tx) => sendNotice(tx, noticeFor(...notice)));
const kindsHeard = (socket) =>
  socket.heard.filter(({ event }) => event === 'notification:new').map(({ payload }) => payload.kind);

test('a cancelled class reaches the inbox, the socket and the mail, with every toggle off', async () => {
  const gym = await server.createGym({ name: 'Iron & <Oak>' });
  const athlete = await addAthlete(server, gym);
  const allOff = { classReminder: false, waitlist: false, renewal: false, community: false, announcements: false };
  assert.deepEqual(await athlete.patch('/me/notification-prefs', allOff), allOff);
  const session = await createClass(gym, { type: '<b>Lift</b>' });
  await book(athlete, session);
  const socket = await server.connect(athlete);
  await gym.admin.delete(`/classes/${session.id}`);

  const [item] = (await athlete.get('/notifications')).items;
  assert.deepEqual(await socket.next('notification:new'), item);
  assert.equal(item.body, '<b>Lift</b> on Mon 1 Mar at 18:00 will not take place.');
  const [letter, ...more] = await mailOf(server, athlete);
  assert.deepEqual([letter.subject, more], ['Class cancelled · Iron & <Oak>', []]);
  assert.ok(letter.text.includes(item.body));
  assert.match(letter.html, /&lt;b&gt;Lift.*Iron &amp; &lt;Oak&gt;/s);
  assert.deepEqual(await inboxOf(gym.member), []);
});

const GOVERNED = {
  classReminder: 'class_reminder',
  waitlist: 'waitlist_promoted',
  renewal: 'renewal',
  community: 'podium',
};

for (const [toggle, silenced] of Object.entries(GOVERNED)) {
  test(`the ${toggle} toggle silences its own kind on every channel, and no other`, async () => {
    const gym = await server.createGym();
    await gym.member.patch('/me/notification-prefs', { [toggle]: false });
    const socket = await server.connect(gym.member);
    const rest = Object.values(GOVERNED).filter((kind) => kind !== silenced);

    await notify(gym, silenced);
    assert.deepEqual([await inboxOf(gym.member), await mailOf(server, gym.member)], [[], []]);
    for (const kind of rest) await notify(gym, kind);
    await socket.next('notification:new', ({ kind }) => kind === rest.at(-1));
    assert.deepEqual(kindsHeard(socket), rest);
  });
}

test('a change that is rolled back tells nobody', async () => {
  const gym = await server.createGym();
  const socket = await server.connect(gym.member);
  const failing = server.write(async (tx) => {
    await sendNotice(tx, noticeFor(gym, 'class_cancelled'));
    throw new Error('A later step failed');
  });
  await assert.rejects(failing, /later step/);
  assert.deepEqual([await inboxOf(gym.member), await mailOf(server, gym.member)], [[], []]);
  await notify(gym, 'podium');
  await socket.next('notification:new');
  assert.deepEqual(kindsHeard(socket), ['podium']);
});

test('a series edit is one notification and one e-mail for each member, about their own classes', async () => {
  const gym = await server.createGym();
  const [regular, visitor] = [await addAthlete(server, gym), await addAthlete(server, gym)];
  await createSeries(gym);
  const classes = await readSchedule(gym, regular, '2027-03-01', '2027-03-15');
  for (const session of classes) await book(regular, session);
  await book(visitor, classes[1]);
  await gym.admin.patch(`/classes/${classes[0].id}`, { start: at('19:00'), scope: 'following' });

  assert.deepEqual(await inboxOf(regular, 'class_moved'), [
    '3 class times changed: WOD on Mon 1 Mar at 18:00 has moved to 19:00. This also affects 2 classes after it.',
  ]);
  assert.deepEqual(await inboxOf(visitor, 'class_moved'), [
    'Class time changed: WOD on Mon 8 Mar at 18:00 has moved to 19:00.',
  ]);
  const letters = await mailOf(server, regular);
  assert.deepEqual(
    letters.map(({ text }) => text.match(/\d+ Mar/g)),
    [['1 Mar', '8 Mar', '15 Mar']],
  );
});

test('the inbox pages from the newest, counts what is unread and tells of a key once', async () => {
  const gym = await server.createGym();
  const { member } = gym;
  const types = Array.from({ length: 35 }, (_, index) => `Class ${index}`);
  for (const type of [...types, types[0]]) await notify(gym, 'podium', { key: type, data: { ...DATA, type } });
  const first = await member.get('/notifications');
  const second = await member.get(`/notifications?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ data }) => data.type),
    types.toReversed(),
  );
  assert.equal(second.nextCursor, null);

  await member.post(`/notifications/${first.items[1].id}/read`);
  await gym.coach.post('/notifications/read');
  assert.deepEqual(await member.get('/notifications/unread'), { count: 34 });
  assert.deepEqual(
    (await member.get('/notifications')).items.slice(0, 3).map(({ read }) => read),
    [false, true, false],
  );
  await member.post('/notifications/read');
  assert.deepEqual(await member.get('/notifications/unread'), { count: 0 });
});

test('a notification follows a new name, and goes with the account that it names', async () => {
  const gym = await server.createGym();
  await requestPlan(gym, gym.member);
  await gym.member.patch('/me', { name: 'Mia Berg' });
  assert.deepEqual(await inboxOf(gym.admin), ['Membership request: Mia Berg asked for Unlimited Monthly.']);
  await gym.member.delete('/me', { password: gym.member.password });
  assert.deepEqual(await inboxOf(gym.admin), []);
});

test("a box's notifications go when I leave it, and its closing is told", async () => {
  const gym = await server.createGym();
  await notify(gym, 'podium', { userIds: [gym.member.id, gym.coach.id] });
  await gym.member.post(`/boxes/${gym.box.id}/leave`, {});
  assert.deepEqual([(await inboxOf(gym.member)).length, (await inboxOf(gym.coach)).length], [0, 1]);

  await gym.admin.post(`/boxes/${gym.box.id}/close`, { name: gym.box.name });
  assert.deepEqual(await inboxOf(gym.coach), [
    'Forge Fitness has closed: Your bookings and memberships there have ended.',
  ]);
  assert.deepEqual(
    (await mailOf(server, gym.coach)).map(({ subject }) => subject),
    ['Forge Fitness has closed'],
  );
});

test('notifications are kept for 180 days', async () => {
  const gym = await server.createGym();
  await notify(gym, 'podium');
  server.clock.advance(2 * DAY_MS);
  await notify(gym, 'renewal');
  server.clock.advance(179 * DAY_MS);
  await server.runJob('pruneInboxes');
  assert.deepEqual(await inboxOf(gym.member), ['Time to renew: Pass has 2 classes left.']);
});
