import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createWorld } from '../../test/standins/world.js';
import { assertBookingInvariants } from '../../test/support/bookingInvariants.js';
import { at, createSeries, MONDAY } from '../../test/support/classes.js';
import { grantPlan, PASS } from '../../test/support/memberships.js';
import { bookWeekly, day, weeklyOf, YEARLY } from '../../test/support/weekly.js';
import { groupBy } from '../src/lists.js';
import { addDays, dateIn, mondayOf } from '../src/time.js';
import { reviewAbsences } from '../src/weekly/absences.js';
import { weeklyOffers } from '../src/weekly/offers.js';
import { afterSeriesEdit, periodOn, periodsFrom, periodsOf } from '../src/weekly/periods.js';

const weeklyOn = (weekday, fields) => ({
  id: weekday,
  weekday,
  periods: periodsOf({ seriesId: 'wod', slot: `${MONDAY}T18:00` }),
  series: { type: 'WOD' },
  createdAt: at('05:00'),
  stoppedBy: null,
  ...fields,
});

test('a move reaches the weeks from its date on that still had its time, and moving back leaves no trace', () => {
  const moved = (...moves) =>
    moves
      .map(([count, from, to]) => ({ move: { seriesId: 'wod', date: day(count), from, to } }))
      .reduce(afterSeriesEdit, weeklyOn(1));
  const timesOf = (weekly) => [0, 7, 14, 21].map((count) => periodOn(weekly, day(count)).time);
  assert.deepEqual(timesOf(moved([14, '18:00', '19:00'], [7, '18:00', '17:00'])), ['18:00', '17:00', '19:00', '19:00']);
  assert.deepEqual(moved([14, '18:00', '19:00'], [14, '19:00', '18:00'], [7, '06:00', '07:00']), weeklyOn(1));
});

test('one that is made from an early week follows the moves and splits that later weeks already have', () => {
  const edits = [
    { move: { seriesId: 'wod', date: day(28), from: '18:00', to: '19:00' } },
    { split: { fromId: 'wod', toId: 'late', weekdays: [1], times: ['19:00'] } },
    { move: { seriesId: 'wod', date: MONDAY, from: '18:00', to: '17:00' } },
  ];
  const laterOf = (time) => periodsFrom({ seriesId: 'wod', slot: `${day(7)}T${time}` }, edits).slice(1);
  assert.deepEqual(laterOf('17:00'), [{ from: day(28), seriesId: 'late', time: '19:00' }]);
  assert.deepEqual(laterOf('18:00'), []);
});

test('which absences stop which weekdays', () => {
  const STATUSES = { A: 'absent', V: 'checked_in', B: 'booked' };
  /** One letter for each of Monday, Wednesday and Friday in turn. Wednesday is not weekly, and a dot is no booking. */
  const stoppedAfter = (marks, fields) => {
    const seats = [...marks.replaceAll(' ', '')].flatMap((mark, id) => {
      const date = day(Math.floor(id / 3) * 7 + (id % 3) * 2);
      const seat = { id, status: STATUSES[mark], seriesId: 'wod', slot: `${date}T18:00`, start: at('18:00', date) };
      return seat.status ? seat : [];
    });
    return reviewAbsences([weeklyOn(1, fields), weeklyOn(5, fields)], seats).changed.map(({ weekday }) => weekday);
  };
  assert.deepEqual(stoppedAfter('A.V A.V A..'), [1]);
  assert.deepEqual(stoppedAfter('A.V ..V A.B A..'), [1]);
  assert.deepEqual(stoppedAfter('A.A A..'), [1, 5]);
  assert.deepEqual(stoppedAfter('AVA A..'), []);
  assert.deepEqual(stoppedAfter('AAA'), []);
  assert.deepEqual(stoppedAfter('A.. B.. A.. A..'), []);
  assert.deepEqual(stoppedAfter('A.A A..', { createdAt: at('19:00') }), []);
});

test('the other days on offer are those with a recurring class of that type and time', () => {
  const series = { weekdays: [1, 3, 5], times: ['06:00', '18:00'], except: [{ weekday: 5, time: '18:00' }] };
  const session = { boxId: 'box', type: 'WOD', timeZone: 'UTC', seriesId: 'wod', slot: `${MONDAY}T18:00`, series };
  const other = (count, fields) => ({ ...session, seriesId: 'other', start: at('18:00', day(count)), ...fields });
  const week = [other(1, { type: 'wod' }), other(3, { type: 'Yoga' }), other(5, { seriesId: null })];
  assert.deepEqual(weeklyOffers(session, week, []).otherDays, [2, 3]);
});

const pick = (list, number) => list[number % list.length];

const openGym = async (clock) => {
  const world = createWorld({ now: () => clock.now });
  const signUp = async (name) => {
    const account = { name, email: `${name}@example.com`, password: 'chalk and barbells' };
    const { user, token } = await world.clientFor().post('/auth/sign-up', account);
    return { ...user, ...world.clientFor(token) };
  };
  const [admin, ...people] = await Promise.all(['Ada', 'Ann', 'Bo', 'Cy'].map(signUp));
  const gym = { world, admin, people, box: await admin.post('/boxes', { name: 'Forge', timeZone: 'UTC' }) };
  for (const [index, plan] of [YEARLY, { ...PASS, classCount: 4 }, { ...YEARLY, classesPerWeek: 1 }].entries()) {
    await people[index].post('/boxes/join', { code: gym.box.joinCode });
    await grantPlan(gym, people[index], plan);
  }
  await createSeries(gym, { weekdays: [2, 4], times: ['07:00', '18:00'], capacity: 2 });
  return gym;
};

// The model knows nothing of periods. A class keeps its id through every move and split, so it stays in the `line` of
// the weekday and time that it was made for.
const STEPS = {
  start: async ({ model, person, session }) => {
    const { id } = await bookWeekly(person, session);
    model.wishes.set(id, { person, line: model.lines.get(session.id), since: session.slot.slice(0, 10) });
  },
  stop: async ({ model, person, number }) => {
    const weekly = pick(await weeklyOf(person), number);
    if (weekly) await person.delete(`/weekly-bookings/${weekly.id}?booked=${pick(['keep', 'cancel'], number)}`);
    model.wishes.delete(weekly?.id);
  },
  book: ({ person, session }) => person.post(`/classes/${session.id}/bookings`),
  cancel: async ({ model, world, person, number }) => {
    const own = world.bookings.filter(({ userId, status }) => userId === person.id && status !== 'cancelled');
    if (own.length === 0) return;
    const { sessionId } = await person.post(`/bookings/${pick(own, number).id}/cancel`);
    model.givenUp.add(`${person.id} ${sessionId}`);
  },
  goAway: ({ person, session, number }) =>
    person.post('/me/away', { from: session.start.slice(0, 10), to: addDays(session.start.slice(0, 10), number % 12) }),
  comeBack: ({ world, person, number }) => person.delete(`/me/away/${pick(world.awayRanges, number)?.id}`),
  renew: (call) => grantPlan(call, call.people[1], { ...PASS, classCount: 2 }),
  moveOne: ({ admin, session, number }) =>
    admin.patch(`/classes/${session.id}`, { start: at('18:30', addDays(session.start.slice(0, 10), number % 5)) }),
  moveSeries: ({ model, admin, session, number }) => {
    const start = at(`${session.slot.slice(11, 13)}:${(model.lastMinute += 1)}`, session.slot.slice(0, 10));
    const only = pick([null, 'time', 'weekday_time'], number);
    return admin.patch(`/classes/${session.id}`, { scope: 'following', only, start });
  },
  deleteOne: ({ admin, session }) => admin.delete(`/classes/${session.id}`),
  wait: ({ clock, admin, number }) => {
    clock.now = new Date(Date.parse(clock.now) + (1 + number) * 3_600_000).toISOString();
    return admin.get('/me');
  },
};

const FOUR_DAYS = { name: 'wait', who: 0, which: 0, number: 95 };

const assertAsWished = async ({ model, world, clock: { now } }) => {
  for (const { person, line, since } of model.wishes.values()) {
    const { items, away } = await person.get('/weekly-bookings');
    const handled = items.flatMap(({ booked, refused }) => [...booked, ...refused]).map(({ sessionId }) => sessionId);
    const wished = world.classes.filter(({ id, start, slot }) => {
      // A week before the class that was opened may still have another time, which was not asked for.
      if (slot < since) return false;
      const date = start.slice(0, 10);
      const isSkipped =
        model.givenUp.has(`${person.id} ${id}`) || away.some(({ from, to }) => from <= date && date <= to);
      return model.lines.get(id) === line && start > now && date <= addDays(dateIn(now, 'UTC'), 14) && !isSkipped;
    });
    for (const { id, start } of wished) assert.ok(handled.includes(id), `${person.name} was left out on ${start}`);
    for (const { sessionId, code } of items.flatMap(({ refused }) => refused)) {
      await assert.rejects(person.post(`/classes/${sessionId}/bookings`), { code });
    }
  }
};

test('through any mix of changes, just the weeks wished for are booked, once, unless the ordinary rules refuse', () => {
  const anyStep = (...names) =>
    fc.record({ name: fc.constantFrom(...names), who: fc.nat(2), which: fc.nat(15), number: fc.nat(95) });
  const play = async (starts, steps) => {
    const clock = { now: at('05:00') };
    const gym = await openGym(clock);
    const { world, people } = gym;
    const lines = new Map(world.classes.map(({ id }, index) => [id, index % 4]));
    const model = { lines, wishes: new Map(), givenUp: new Set(), lastMinute: 10 };
    const startOf = ({ sessionId }) => world.classes.find(({ id }) => id === sessionId).start;

    for (const { name, who, which, number } of [...starts, ...steps, ...Array(7).fill(FOUR_DAYS)]) {
      const upcoming = world.classes.filter(({ start }) => start > clock.now);
      const call = { ...gym, model, clock, number, person: people[who], session: pick(upcoming, which) };
      const known = new Set(world.bookings.map(({ id }) => id));
      await STEPS[name](call).catch((refusal) => assert.ok([400, 409].includes(refusal.status), refusal));

      for (const booking of name === 'book' ? [] : world.bookings.filter(({ id }) => !known.has(id))) {
        const isFor = ({ person, line }) => person.id === booking.userId && line === lines.get(booking.sessionId);
        assert.ok([...model.wishes.values()].some(isFor), 'Nobody wished for it');
        assert.ok(!model.givenUp.has(`${booking.userId} ${booking.sessionId}`), 'It was given up');
        assert.ok(startOf(booking) < addDays(dateIn(clock.now, 'UTC'), 15), 'It is out of reach');
      }
      await assertAsWished(call);
      assertBookingInvariants({ ...world, now: clock.now });
      const limited = world.bookings.filter(({ userId, status }) => userId === people[2].id && status !== 'cancelled');
      const ahead = limited.map(startOf).filter((start) => start > clock.now);
      assert.equal(groupBy(ahead, (start) => mondayOf(start.slice(0, 10))).size, ahead.length, 'Over the weekly limit');
    }
  };
  const property = fc.asyncProperty(
    fc.array(anyStep('start'), { minLength: 2, maxLength: 6 }),
    fc.array(anyStep(...Object.keys(STEPS), 'wait', 'wait', 'moveSeries'), { maxLength: 30, size: 'max' }),
    play,
  );
  return fc.assert(property, { seed: 20270308, numRuns: 100 });
});
