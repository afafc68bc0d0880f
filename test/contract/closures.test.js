import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDays } from '@kettlehour/rules/time';
import fc from 'fast-check';
import {
  at,
  balanceOf,
  book,
  bookAll,
  createClass,
  createSeries,
  createWorkout,
  lineUpOf,
  MONDAY,
  readSchedule,
} from '../support/classes.js';
import { closeDays, previewClosing, reopen } from '../support/closures.js';
import { bookWeekly, classOn, day, weeksOf } from '../support/weekly.js';
import { describeContract } from './backends.js';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const startsOf = async (gym, from, to) => (await readSchedule(gym, gym.admin, from, to)).map(({ start }) => start);

describeContract('Closures', (backend) => {
  const gymWith = async (...names) => {
    const gym = await backend.openGym();
    const athletes = [];
    for (const name of names) athletes.push(await backend.addAthlete(gym, name));
    return [gym, ...athletes];
  };

  it('closing says whom it affects, takes the classes off the schedule and frees the passes', async () => {
    const [gym, ann, bo] = await gymWith('Ann', 'Bo');
    await createSeries(gym, { weekdays: EVERY_DAY, capacity: 1 });
    const [, tuesday, wednesday, thursday] = await readSchedule(gym, ann, MONDAY, day(3));
    await bookAll([ann, bo], tuesday);
    for (const session of [wednesday, thursday]) await book(ann, session);

    const { token, affected, ...counts } = await previewClosing(gym, day(1), day(2));
    assert.deepEqual(counts, { classes: 2, staying: 0, cancellations: 3, people: 2, coaches: 0 });
    assert.deepEqual(
      affected.map(({ name, bookings }) => `${name} ${bookings}`),
      ['Ann 2', 'Bo 1'],
    );
    assert.deepEqual(await balanceOf(gym, ann), [10, 3]);

    const closure = await closeDays(gym, day(1), day(2), { impactToken: token });
    assert.deepEqual(closure, { id: closure.id, boxId: gym.box.id, from: day(1), to: day(2), reason: 'Easter' });
    const { items, closures } = await ann.get(`/boxes/${gym.box.id}/schedule?from=${day(2)}&to=${day(3)}`);
    assert.deepEqual([items.map(({ id }) => id), closures], [[thursday.id], [closure]]);
    assert.deepEqual(await balanceOf(gym, ann), [10, 1]);
    assert.deepEqual(await balanceOf(gym, bo), [10, 0]);
    await assert.rejects(book(bo, wednesday), { status: 404, message: 'That class was cancelled' });
  });

  it('a closure months ahead names those who book its days every week', async () => {
    const [gym, ann] = await gymWith('Ann');
    await createSeries(gym, { until: day(150) });
    await bookWeekly(ann, await classOn(gym, MONDAY));
    const namedIn = async (from, to) =>
      (await previewClosing(gym, day(from), day(to))).affected.map(({ name, bookings, weekly }) => [
        name,
        bookings,
        weekly,
      ]);
    assert.deepEqual(await namedIn(139, 141), [['Ann', 0, true]]);
    assert.deepEqual(await namedIn(14, 21), [['Ann', 1, undefined]]);
    assert.deepEqual([await namedIn(141, 146), await namedIn(148, 160)], [[], []]);
  });

  it('a weekly booking skips a closed day, and takes it again on reopening', async () => {
    const [gym, ann] = await gymWith('Ann');
    await createSeries(gym);
    const closure = await closeDays(gym, day(7));
    const { items } = await bookWeekly(ann, await classOn(gym, MONDAY));
    assert.deepEqual(
      items[0].refused.map(({ date, code }) => [date, code]),
      [[day(7), 'day_closed']],
    );
    await reopen(gym, closure);
    await backend.runJobs();
    assert.deepEqual(await weeksOf(gym, ann), ['03-01 18:00', '03-08 18:00', '03-15 18:00']);
  });

  it('a confirmation that has gone stale closes nothing', async () => {
    const [gym, ann] = await gymWith('Ann');
    const session = await createClass(gym);
    const { token } = await previewClosing(gym, MONDAY);
    await book(ann, session);
    await assert.rejects(closeDays(gym, MONDAY, MONDAY, { impactToken: token }), { code: 'impact_changed' });
    assert.deepEqual(await lineUpOf(gym, session), ['Ann booked']);
  });

  it("the days are the box's own", async () => {
    const gym = await backend.openGym({ timeZone: 'Pacific/Auckland' });
    await createSeries(gym, { weekdays: EVERY_DAY, times: ['00:00', '23:30'], from: day(1), until: day(3) });
    const before = await startsOf(gym, day(1), day(3));
    await closeDays(gym, day(2));
    assert.deepEqual(await startsOf(gym, day(1), day(3)), before.toSpliced(2, 2));
  });

  it('a started class stays, an early check-in is given back, and nobody can switch into a closed class', async () => {
    const [gym, ann, bo, cy] = await gymWith('Ann', 'Bo', 'Cy');
    const running = await createClass(gym, { start: at('05:05'), capacity: 1 });
    const next = await createClass(gym, { start: at('05:30') });
    const [, waiting] = await bookAll([ann, cy], running);
    await bo.post(`/bookings/${(await book(bo, next)).id}/check-in`);
    backend.clock.set(at('05:10'));

    await closeDays(gym, MONDAY);
    assert.deepEqual(await startsOf(gym), [running.start]);
    assert.deepEqual(await lineUpOf(gym, running), ['Ann booked', 'Cy waitlisted 1']);
    assert.deepEqual(await balanceOf(gym, bo), [10, 0]);
    await assert.rejects(cy.post(`/bookings/${waiting.id}/switch`, { sessionId: next.id }), { status: 409 });
  });

  it('reopening brings back one-off and edited classes, empty, and not the deleted ones', async () => {
    const [gym, ann] = await gymWith('Ann');
    const workoutIds = [(await createWorkout(gym)).id, (await createWorkout(gym, { title: 'Cindy' })).id];
    await createSeries(gym, { times: ['07:00', '18:00'] });
    const [deleted, edited] = await readSchedule(gym, ann);
    await gym.admin.delete(`/classes/${deleted.id}`);
    await gym.admin.patch(`/classes/${edited.id}`, { start: at('19:00'), capacity: 5, workoutIds });
    await createClass(gym, { type: 'Yoga', start: at('12:00') });
    const shown = async () => (await readSchedule(gym, ann)).map(({ version, ...session }) => session);
    const before = await shown();
    assert.deepEqual(before[1].workoutIds, workoutIds);
    await book(ann, edited);

    await reopen(gym, await closeDays(gym, MONDAY));
    assert.deepEqual(await shown(), before);
    assert.deepEqual((await ann.get(`/boxes/${gym.box.id}/closures`)).items, []);
    assert.equal((await book(ann, edited)).status, 'booked');
  });

  it('reopening halfway keeps the past closed', async () => {
    const gym = await backend.openGym();
    await createSeries(gym, { weekdays: EVERY_DAY, times: ['07:00', '18:00'] });
    const closure = await closeDays(gym, MONDAY, day(1));
    backend.clock.set(at('12:00', day(1)));
    gym.admin = await backend.signIn(gym.admin);
    await reopen(gym, closure);
    const { items, closures } = await gym.admin.get(`/boxes/${gym.box.id}/schedule?from=${MONDAY}&to=${day(1)}`);
    assert.deepEqual(
      [items.map(({ start }) => start), closures],
      [[at('18:00', day(1))], [{ ...closure, to: MONDAY }]],
    );
  });

  it('a series skips a closure that is months ahead, and a new one skips it too', async () => {
    const gym = await backend.openGym();
    await createSeries(gym);
    const closure = await closeDays(gym, day(140));
    backend.clock.set(at('05:00', day(100)));
    gym.admin = { ...gym.admin, ...(await backend.signIn(gym.admin)) };
    await backend.extendSeries();
    const mornings = await createSeries(gym, { times: ['07:00'], from: day(133), until: day(147) });
    assert.equal(mornings.classes, 2);
    assert.deepEqual(await startsOf(gym, day(140), day(147)), [at('07:00', day(147)), at('18:00', day(147))]);
    await reopen(gym, closure);
    assert.deepEqual(await startsOf(gym, day(140)), [at('07:00', day(140)), at('18:00', day(140))]);
  });

  it('a class cannot be made on a closed day, or moved to one', async () => {
    const gym = await backend.openGym();
    const session = await createClass(gym);
    await closeDays(gym, day(1));
    const start = at('18:00', day(1));
    const refusal = { code: 'day_closed', message: /closed on Tue 2 Mar \(Easter\)/ };
    await assert.rejects(createClass(gym, { start }), refusal);
    await assert.rejects(gym.admin.post(`/classes/${session.id}/change-impact`, { start }), refusal);
    await assert.rejects(gym.admin.patch(`/classes/${session.id}`, { start }), refusal);
  });

  it('the same days are one closure, and a day is closed while any closure holds it', async () => {
    const gym = await backend.openGym();
    await createSeries(gym, { weekdays: EVERY_DAY });
    const first = await closeDays(gym, MONDAY, day(1));
    assert.deepEqual(await closeDays(gym, MONDAY, day(1), { reason: 'Floor' }), { ...first, reason: 'Floor' });
    await closeDays(gym, day(1), day(2));
    await reopen(gym, first);
    assert.deepEqual(await startsOf(gym, MONDAY, day(2)), [at('18:00')]);
  });

  it('days that are over, backwards or more than a year are refused', async () => {
    const gym = await backend.openGym();
    await assert.rejects(closeDays(gym, day(-1)), { status: 400, message: /are over/ });
    await assert.rejects(closeDays(gym, day(2), day(1)), { status: 400, message: /on or after/ });
    await assert.rejects(closeDays(gym, MONDAY, day(366)), { status: 400, message: /366 days/ });
  });

  it('a box that closes and reopens amid series edits ends up with the classes of one that never closed', async () => {
    const offset = fc.integer({ min: 7, max: 20 });
    const only = fc.constantFrom('', 'time', 'weekday_time');
    const change = fc.constantFrom({ capacity: 5 }, { time: '09:00' }, { weekdays: [2, 3] }, { until: day(15) }, null);
    const step = fc.oneof(
      fc.record({ first: offset, length: fc.nat(5) }),
      fc.record({ reopens: fc.nat() }),
      fc.record({ pick: fc.nat(), only, change }),
    );
    const shown = async (gym, from, to) =>
      (await readSchedule(gym, gym.admin, from, to)).map(({ start, capacity }) => `${start} ${capacity}`).sort();

    // Edits start in the first week, which is never closed.
    const edit = async (gym, { pick, only: narrowed, change: wanted }) => {
      const week = await readSchedule(gym, gym.admin, MONDAY, day(6));
      const unique = week.filter((one) => week.filter(({ start }) => start === one.start).length === 1);
      const { id, start } = unique[pick % unique.length] ?? {};
      if (!id) return undefined;
      const { time, ...fields } = wanted ?? {};
      const body = { ...fields, ...(time && { start: at(time, start.slice(0, 10)) }) };
      const call = wanted
        ? gym.admin.patch(`/classes/${id}`, { scope: 'following', only: narrowed, ...body })
        : gym.admin.delete(`/classes/${id}?scope=following&only=${narrowed}`);
      return call.then(
        () => 'done',
        ({ message }) => message,
      );
    };

    const play = async (steps) => {
      const [gym, twin] = [await backend.openGym(), await backend.openGym()];
      for (const each of [gym, twin]) {
        await createSeries(each, { weekdays: [1, 3, 5], times: ['07:00', '18:00'], until: day(27) });
      }
      const closures = new Map();
      for (const each of steps) {
        if ('pick' in each) assert.equal(await edit(gym, each), await edit(twin, each));
        if ('first' in each) {
          const closure = await closeDays(gym, day(each.first), day(each.first + each.length));
          closures.set(closure.id, closure);
        }
        const id = [...closures.keys()][each.reopens % closures.size];
        if (closures.delete(id)) await reopen(gym, { id });

        const isOpen = (text) => [...closures.values()].every(({ from, to }) => text < from || text > addDays(to, 1));
        assert.deepEqual(await shown(gym, MONDAY, day(27)), (await shown(twin, MONDAY, day(27))).filter(isOpen));
      }
      for (const closure of closures.values()) await reopen(gym, closure);
      assert.deepEqual(await shown(gym, MONDAY, day(27)), await shown(twin, MONDAY, day(27)));
    };
    await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 10 }), play), { seed: 17, numRuns: 12 });
  });

  it('a coach hands their own coming class to a colleague, and no other', async () => {
    const [gym, cole, dana, ann] = await gymWith('Cole', 'Dana', 'Ann');
    for (const { id } of [cole, dana]) await gym.admin.patch(`/boxes/${gym.box.id}/members/${id}`, { role: 'coach' });
    await createSeries(gym, { coachId: cole.id, times: ['03:00', '18:00'] });
    const [finished, coming] = await readSchedule(gym, cole);
    const hand = (session, { id }, scope) => cole.patch(`/classes/${session.id}`, { coachId: id, scope });

    await assert.rejects(hand(finished, dana), { status: 403 });
    await assert.rejects(hand(coming, dana, 'following'), { status: 403 });
    await assert.rejects(hand(coming, ann), { status: 400 });
    assert.equal((await hand(coming, dana)).coach.name, 'Dana');
    assert.equal((await hand(coming, dana)).coach.name, 'Dana');
    await assert.rejects(hand(coming, cole), { status: 403, message: /only their own/ });
  });
});
