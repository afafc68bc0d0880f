import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import {
  at,
  book,
  createClass,
  createSeries,
  gymWith,
  lineUpOf,
  MONDAY,
  readSchedule,
} from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { noticesOf } from '../../test/support/notices.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

const TUESDAY = '2027-03-02';

const change = (gym, session, fields) => gym.admin.patch(`/classes/${session.id}`, fields);
const preview = (gym, session, fields) => gym.admin.post(`/classes/${session.id}/change-impact`, fields);
const readMarch = (gym) => readSchedule(gym, gym.admin, MONDAY, '2027-03-31');
const startsOf = (classes) => classes.map(({ start }) => start.slice(5, 16));
const toldTo = (...people) => Promise.all(people.map((person) => noticesOf(server, person)));

test('editing this and following leaves earlier classes, carries bookings and shapes later weeks', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await createSeries(gym);
  const [, , third, fourth] = await readMarch(gym);
  await book(ann, fourth);

  await change(gym, third, { scope: 'following', start: at('18:30', '2027-03-15'), capacity: 10 });

  assert.deepEqual(startsOf(await readMarch(gym)), [
    '03-01T18:00',
    '03-08T18:00',
    '03-15T18:30',
    '03-22T18:30',
    '03-29T18:30',
  ]);
  assert.deepEqual([await lineUpOf(gym, fourth), ...(await toldTo(ann))], [['Ann booked'], ['class_moved']]);
  server.clock.set(at('05:00', '2027-04-05'));
  await server.runJob('extendSeries');
  const [{ start, capacity }] = await readSchedule(gym, ann, '2027-05-31');
  assert.deepEqual([start, capacity], [at('18:30', '2027-05-31'), 10]);
});

test('one time or one weekday of a series can go its own way, also in weeks that are made later', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const { id: seriesId } = await createSeries(gym, { weekdays: [1, 2], times: ['07:00', '18:00'] });
  const [, mondayEvening, tuesdayMorning, tuesdayEvening] = await readMarch(gym);
  await book(ann, tuesdayEvening);

  const evenings = { scope: 'following', only: 'time', start: at('18:30'), coachId: gym.admin.id };
  assert.equal((await gym.admin.post(`/classes/${mondayEvening.id}/change-impact`, evenings)).people, 1);
  assert.ok((await readMarch(gym)).every((session) => session.seriesId === seriesId));
  await change(gym, mondayEvening, evenings);
  await change(gym, tuesdayEvening, { scope: 'following', only: 'weekday_time', capacity: 8 });
  await gym.admin.delete(`/classes/${tuesdayMorning.id}?scope=following&only=weekday_time`);
  assert.deepEqual(await lineUpOf(gym, tuesdayEvening), ['Ann booked']);

  server.clock.set(at('05:00', '2027-03-29'));
  await server.runJob('extendSeries');
  for (const days of [
    [MONDAY, TUESDAY],
    ['2027-05-24', '2027-05-25'],
  ]) {
    const week = await readSchedule(gym, gym.admin, ...days);
    assert.deepEqual(
      week.map(({ start, coachId, capacity }) => [start, coachId, capacity]),
      [
        [at('07:00', days[0]), gym.coach.id, 16],
        [at('18:30', days[0]), gym.admin.id, 16],
        [at('18:30', days[1]), gym.admin.id, 8],
      ],
    );
  }
});

test('a time that later weeks have dropped cannot be split off', async () => {
  const gym = await server.createGym();
  await createSeries(gym, { times: ['07:00', '18:00'] });
  const [, evening, nextWeek] = await readMarch(gym);
  await change(gym, nextWeek, { scope: 'following', times: ['07:00'] });
  await assert.rejects(change(gym, evening, { scope: 'following', only: 'time', capacity: 8 }), { status: 400 });
});

test('new weekdays replace the following classes', async () => {
  const gym = await server.createGym();
  await createSeries(gym, { until: '2027-03-21' });
  const [, second] = await readMarch(gym);
  assert.equal(await change(gym, second, { scope: 'following', weekdays: [2] }), undefined);
  assert.deepEqual(startsOf(await readMarch(gym)), ['03-01T18:00', '03-09T18:00', '03-16T18:00']);
});

test('deleted and moved classes of a series are not made again', async () => {
  const gym = await server.createGym();
  await createSeries(gym);
  const [first, second, , fourth] = await readMarch(gym);
  await gym.admin.delete(`/classes/${first.id}`);
  await change(gym, second, { start: at('07:00', '2027-03-09') });
  server.clock.set(at('05:00', TUESDAY));
  await server.runJob('extendSeries');
  await gym.admin.delete(`/classes/${fourth.id}?scope=following`);

  server.clock.set(at('05:00', '2027-03-29'));
  await server.runJob('extendSeries');

  assert.deepEqual(startsOf(await readMarch(gym)), ['03-09T07:00', '03-15T18:00']);
  assert.deepEqual(await readSchedule(gym, gym.admin, '2027-04-01', '2027-06-01'), []);
});

test('an edit reaches the weeks before an earlier edit took effect', async () => {
  const gym = await server.createGym();
  await createSeries(gym, { weekdays: [1, 3], until: '2027-03-17' });
  const [first, , , , thirdMonday] = await readMarch(gym);
  await change(gym, thirdMonday, { scope: 'following', start: at('19:00', '2027-03-15') });

  await change(gym, first, { scope: 'following', weekdays: [1] });
  assert.deepEqual(startsOf(await readMarch(gym)), ['03-01T18:00', '03-08T18:00', '03-15T19:00']);
  await change(gym, first, { scope: 'following', start: at('19:00') });
  assert.deepEqual(startsOf(await readMarch(gym)), ['03-01T19:00', '03-08T19:00', '03-15T19:00']);
});

test('classes cannot move onto a time that their series keeps only for some more weeks', async () => {
  const gym = await server.createGym();
  await createSeries(gym, { times: ['06:00', '18:00'] });
  const [, evening, , nextEvening] = await readMarch(gym);
  await change(gym, nextEvening, { scope: 'following', times: ['18:00'] });
  await assert.rejects(change(gym, evening, { scope: 'following', start: at('06:00') }), {
    message: 'This series already has a class at 06:00',
  });
});

test('a series that starts today can leave out the classes whose time has passed', async () => {
  const gym = await server.createGym();
  server.clock.set(at('12:00'));
  await createSeries(gym, { times: ['06:00', '18:00'], until: '2027-03-08', skipPast: true });
  assert.deepEqual(startsOf(await readMarch(gym)), ['03-01T18:00', '03-08T06:00', '03-08T18:00']);
});

test('a deletion from a class that was moved alone lists the weekly classes that go with it', async () => {
  const gym = await server.createGym();
  await createSeries(gym, { weekdays: [2] });
  const [first] = await readMarch(gym);
  assert.equal((await change(gym, first, { start: at('19:00', '2027-03-04') })).slot, '2027-03-02T18:00');

  const { lines } = await gym.admin.get(`/classes/${first.id}/delete-impact?scope=following&only=weekday_time`);
  const line = { action: 'delete', except: [], newDate: null, newTime: null };
  assert.deepEqual(lines, [
    { ...line, weekdays: [4], times: ['19:00'], from: '2027-03-04', until: '2027-03-04' },
    { ...line, weekdays: [2], times: ['18:00'], from: '2027-03-09', until: null },
  ]);
});

test('a series moves round a class that was moved alone, whose time can then become that of the rest', async () => {
  const gym = await server.createGym();
  await createSeries(gym, { until: '2027-03-15' });
  const [first, second] = await readMarch(gym);
  await change(gym, second, { start: at('20:00', '2027-03-08') });

  await change(gym, first, { scope: 'following', start: at('18:30') });
  assert.deepEqual(startsOf(await readMarch(gym)), ['03-01T18:30', '03-08T20:00', '03-15T18:30']);
  await change(gym, second, { scope: 'following', start: at('20:00', '2027-03-08') });
  assert.deepEqual(startsOf(await readMarch(gym)), ['03-01T18:30', '03-08T20:00', '03-15T20:00']);
});

test('a class that was moved to the day that its series then takes keeps its bookings', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await createSeries(gym, { until: '2027-03-14' });
  const [first] = await readMarch(gym);
  await book(ann, first);
  await change(gym, first, { start: at('19:00', TUESDAY) });
  await change(gym, first, { scope: 'following', start: at('19:00', TUESDAY), weekdays: [2] });
  assert.deepEqual(startsOf(await readMarch(gym)), ['03-02T19:00', '03-09T19:00']);
  assert.deepEqual(await lineUpOf(gym, first), ['Ann booked']);
});

test('one weekday and time splits off alone, and only when something changes', async () => {
  const gym = await server.createGym();
  const { id } = await createSeries(gym, { weekdays: [1, 2, 3, 4, 5], times: ['07:00', '18:00'], until: '2027-03-12' });
  const [morning, evening] = await readMarch(gym);
  const splitOff = async () => startsOf((await readMarch(gym)).filter(({ seriesId }) => seriesId !== id));

  await change(gym, evening, { scope: 'following', only: 'weekday_time', capacity: 16 });
  assert.deepEqual(await splitOff(), []);
  await change(gym, evening, { scope: 'following', only: 'weekday_time', capacity: 8 });
  assert.deepEqual(await splitOff(), ['03-01T18:00', '03-08T18:00']);
  assert.deepEqual((await gym.admin.get(`/classes/${morning.id}`)).series.except, [{ weekday: 1, time: '18:00' }]);
});

test("a series move that puts today's class in the past warns, and is undone from that class", async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await createSeries(gym, { until: '2027-03-08' });
  const [first] = await readMarch(gym);
  await book(ann, first);
  server.clock.set(at('14:00'));
  const slip = { scope: 'following', start: at('06:30') };
  assert.deepEqual((await preview(gym, first, slip)).intoPast, ['2027-03-01T06:30']);

  await change(gym, first, slip);
  await change(gym, first, { scope: 'following', start: at('18:30') });
  assert.deepEqual(startsOf(await readMarch(gym)), ['03-01T18:30', '03-08T18:30']);
  assert.deepEqual(await lineUpOf(gym, first), ['Ann booked']);
});

test('a yes counts only for what was shown', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  await createSeries(gym, { until: '2027-03-09' });
  const [first] = await readMarch(gym);
  const move = { scope: 'following', start: at('19:00') };

  const deletion = await gym.admin.get(`/classes/${first.id}/delete-impact?scope=following`);
  await change(gym, first, { scope: 'following', weekdays: [1, 2] });
  await assert.rejects(gym.admin.delete(`/classes/${first.id}?scope=following&impactToken=${deletion.token}`), {
    code: 'impact_changed',
  });

  const { token } = await preview(gym, first, move);
  await book(ann, first);
  await assert.rejects(change(gym, first, { ...move, impactToken: token }), { code: 'impact_changed' });
  assert.deepEqual(startsOf(await readMarch(gym)), ['03-01T18:00', '03-02T18:00', '03-08T18:00', '03-09T18:00']);
});

test('classes that are already on the schedule are refused on request, also in weeks that are not made yet', async () => {
  const gym = await server.createGym();
  const refuseDuplicates = true;
  await createSeries(gym, { weekdays: [1, 2] });
  await createSeries(gym, { weekdays: [6], from: '2027-09-01' });

  await assert.rejects(createSeries(gym, { type: 'wod', weekdays: [2, 3], until: '2027-03-16', refuseDuplicates }), {
    code: 'duplicate_classes',
    message: 'wod is already on the schedule on Tue 2 Mar at 18:00, and at 2 more of these times',
  });
  for (const fields of [{ from: '2027-08-01' }, { weekdays: [6] }]) {
    await assert.rejects(createSeries(gym, { ...fields, refuseDuplicates }), { code: 'duplicate_classes' });
  }
  await assert.rejects(createClass(gym, { refuseDuplicates }), { code: 'duplicate_classes' });

  await createSeries(gym, { type: 'Open Gym', refuseDuplicates });
  await createSeries(gym);
  assert.equal((await readSchedule(gym, gym.admin)).length, 3);
});

test('a weekly time that another series has is warned of, also before any class has it', async () => {
  const gym = await server.createGym();
  await createSeries(gym, { weekdays: [1, 4] });
  const [last] = await readSchedule(gym, gym.admin, '2027-05-03');
  const { duplicates } = await preview(gym, last, { scope: 'following', only: 'weekday_time', weekdays: [4] });
  assert.deepEqual(duplicates, ['2027-05-06T18:00']);
});

test('a new pattern is announced for the classes that stay as they are', async (t) => {
  const gym = await server.createGym();
  await createSeries(gym, { until: TUESDAY });
  const [first] = await readMarch(gym);
  const socket = await server.connect(gym.admin);
  t.after(socket.close);
  await socket.ask('box:join', gym.box.id);
  await change(gym, first, { scope: 'following', weekdays: [1, 2] });
  await assert.doesNotReject(socket.next('changed', ({ subject, sessionIds }) => subject === 'class' && !sessionIds));
});

test('a series says how many classes it made, and one that would have none is refused', async () => {
  const gym = await server.createGym();
  assert.equal((await createSeries(gym, { weekdays: [1, 2, 3, 4, 5], until: TUESDAY })).classes, 2);
  await assert.rejects(createSeries(gym, { weekdays: [6], until: TUESDAY }), { status: 400, message: /No class fits/ });
});

test("a week's schedule travels compressed", async () => {
  const gym = await server.createGym();
  await createSeries(gym, { weekdays: [1, 2, 3, 4, 5], times: ['07:00', '18:00'] });
  const answer = await fetch(`${server.url}/api/boxes/${gym.box.id}/schedule?from=2027-03-01&to=2027-03-07`, {
    headers: { Authorization: `Bearer ${gym.member.token}`, 'Accept-Encoding': 'gzip' },
  });
  assert.equal(answer.headers.get('Content-Encoding'), 'gzip');
  assert.equal((await answer.json()).items.length, 10);
});
