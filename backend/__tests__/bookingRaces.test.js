import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { addDays } from '@kettlehour/rules/time';
import fc from 'fast-check';
import { tellBox } from '../../test/support/announcements.js';
import { assertBookingInvariants } from '../../test/support/bookingInvariants.js';
import { at, book, bookAll, createClass, gymWith, lineUpOf } from '../../test/support/classes.js';
import { closeDays } from '../../test/support/closures.js';
import { grantPlan, PASS } from '../../test/support/memberships.js';
import { noticesOf } from '../../test/support/notices.js';
import { spawnServer } from '../../test/support/process.js';
import { race } from '../../test/support/race.js';
import { letInOwing, renew, settle } from '../../test/support/renewals.js';
import { startTestServer } from '../../test/support/server.js';
import { systemClock } from '../clock.js';

const server = await startTestServer({ clock: systemClock });
const processes = await Promise.all([spawnServer(server.databaseUrl), spawnServer(server.databaseUrl)]);
after(() => Promise.all(processes.map(({ stop }) => stop())).then(server.stop));

const DAY = addDays(systemClock.now().slice(0, 10), 3);

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const crowdedGym = (size) => gymWith(server, ...upTo(size).map((number) => `Athlete ${number}`));
const pick = (list, number) => list[number % list.length];
const via = (number, person) => pick(processes, number).as(person);

/** The answer, or the code of a rule's refusal. */
const orRefusal = (request) =>
  request.catch((error) => (error.status === 409 ? { refused: error.code } : Promise.reject(error)));

const secondGymFor = async (athletes) => {
  const gym = await server.createGym();
  for (const athlete of athletes) {
    await server.join(gym.box, athlete);
    await grantPlan(gym, athlete, PASS, { classesLeft: 2 });
  }
  return gym;
};

afterEach(async () => {
  const { db } = server;
  assertBookingInvariants({
    now: systemClock.now(),
    classes: await db.all`SELECT id, starts_at AS start, duration_min, capacity FROM classes`,
    bookings: await db.all`SELECT session_id, user_id, status, membership_id FROM bookings`,
    memberships: await db.all`SELECT id, status, start_date AS start, end_date AS end, classes_left FROM memberships`,
  });
  const unbalanced = await db.all`
    SELECT m.id FROM memberships m JOIN membership_ledger line ON line.membership_id = m.id GROUP BY m.id
    HAVING sum(line.change) <> m.classes_left
      OR coalesce(-sum(line.change) FILTER (WHERE line.reason LIKE 'check_in%'), 0)
        <> (SELECT count(*) FROM bookings WHERE membership_id = m.id AND status = 'checked_in')`;
  assert.deepEqual(unbalanced, []);
  const { deadlocks } = await db.one`SELECT deadlocks FROM pg_stat_database WHERE datname = current_database()`;
  assert.equal(deadlocks, 0);
});

for (const [people, capacity] of [
  [20, 16],
  [200, 20],
]) {
  test(`${people} at once over two processes take ${capacity} seats and places 1 to ${people - capacity}`, async () => {
    const [gym, ...athletes] = await crowdedGym(people);
    const session = await createClass(gym, { start: at('18:00', DAY), capacity });
    const watcher = await processes[0].connect(gym.member);
    await watcher.ask('class:join', session.id);

    const answers = await Promise.all(athletes.map((athlete, index) => book(via(index, athlete), session)));

    const { items } = await gym.coach.get(`/classes/${session.id}/roster`);
    const places = (bookings) => Object.fromEntries(bookings.map(({ id, status, waitPos }) => [id, waitPos ?? status]));
    assert.deepEqual(Object.values(places(items)), [...Array(capacity).fill('booked'), ...upTo(people - capacity)]);
    assert.deepEqual(places(answers), places(items));
    const last = await watcher.next('availability', ({ waitlistCount }) => waitlistCount === people - capacity);
    assert.equal(last.version, (await gym.member.get(`/classes/${session.id}`)).version);
  });
}

test('a rush on several classes shares commits, and each member gets the answer to their own call', async () => {
  const [gym, ...athletes] = await crowdedGym(20);
  const classes = await Promise.all(athletes.map(() => createClass(gym, { start: at('18:00', DAY) })));

  const answers = await Promise.all([
    ...athletes.map((athlete, index) => book(athlete, classes[index])),
    orRefusal(book(gym.member, classes[0])),
  ]);

  assert.deepEqual(answers.pop(), { refused: 'membership_none' });
  assert.deepEqual(
    answers.map(({ userId, sessionId, status }) => [userId, sessionId, status]),
    athletes.map(({ id }, index) => [id, classes[index].id, 'booked']),
  );
  const { count } = await server.db.one`SELECT count(DISTINCT xmin::text) FROM bookings WHERE box_id = ${gym.box.id}`;
  assert.ok(count < athletes.length);
});

test('opposite switches leave everyone with exactly one seat', async () => {
  const [gym, ...athletes] = await crowdedGym(20);
  const classes = await Promise.all(
    ['07:00', '18:00'].map((time) => createClass(gym, { start: at(time, DAY), capacity: 11 })),
  );
  const seats = [
    ...(await bookAll(athletes.slice(0, 10), classes[0])),
    ...(await bookAll(athletes.slice(10), classes[1])),
  ];

  const answers = await Promise.all(
    seats.map((seat, index) => {
      const { id: sessionId } = classes.find(({ id }) => id !== seat.sessionId);
      return orRefusal(via(index, athletes[index]).post(`/bookings/${seat.id}/switch`, { sessionId }));
    }),
  );

  assert.ok(answers.some(({ status }) => status === 'booked'));
  assert.ok(answers.every(({ status, refused }) => status === 'booked' || refused === 'class_full'));
  const seated = await Promise.all(classes.map((session) => lineUpOf(gym, session)));
  assert.deepEqual(seated.flat().sort(), athletes.map(({ name }) => `${name} booked`).sort());
});

test('a member racing for overlapping classes in two boxes gets one', async () => {
  const [home, ...athletes] = await crowdedGym(15);
  const away = await secondGymFor(athletes);
  const classes = [
    await createClass(home, { start: at('18:00', DAY) }),
    await createClass(away, { start: at('18:30', DAY) }),
  ];

  for (const athlete of athletes) {
    const answers = await Promise.all(classes.map((session, index) => orRefusal(book(via(index, athlete), session))));
    assert.deepEqual(answers.map(({ status, refused }) => status ?? refused).sort(), ['booked', 'overlap']);
  }
});

test('a mixed storm in two boxes breaks no rule', async () => {
  const TIMES = ['07:00', '07:30', '08:00', '12:00', '18:00'];
  const [home, ...athletes] = await crowdedGym(16);
  const classes = [];
  for (const gym of [home, await secondGymFor(athletes)]) {
    for (const time of TIMES) classes.push({ ...(await createClass(gym, { start: at(time, DAY), capacity: 3 })), gym });
  }
  const bookings = [await book(athletes[0], classes[0])];

  const ACTIONS = {
    book: ({ as, athlete, session }) => book(as(athlete), session),
    cancel: ({ as, owner, booking }) => as(owner).post(`/bookings/${booking.id}/cancel`),
    switch: ({ as, owner, booking, session }) =>
      as(owner).post(`/bookings/${booking.id}/switch`, { sessionId: session.id }),
    status: ({ as, booking, number }) => {
      const { gym } = classes.find(({ id }) => id === booking.sessionId);
      return as(gym.coach).put(`/bookings/${booking.id}/status`, {
        status: pick(['checked_in', 'absent', 'booked', 'cancelled'], number),
      });
    },
    walkIn: ({ as, athlete, session }) =>
      as(session.gym.coach).post(`/classes/${session.id}/walk-ins`, { userId: athlete.id }),
    edit: ({ as, session, number }) =>
      as(session.gym.admin).patch(
        `/classes/${session.id}`,
        pick([{ capacity: 2 + (number % 7) }, { start: at(pick(TIMES, number), DAY) }], number),
      ),
    adjust: ({ as, athlete, number }) =>
      as(home.admin).patch(`/memberships/${athlete.membership.id}`, { classesLeft: number % 5 }),
  };
  const anyAction = fc.tuple(
    fc.constantFrom('book', 'book', 'status', ...Object.keys(ACTIONS)),
    fc.nat(),
    fc.nat(),
    fc.nat(),
  );
  const script = fc.sample(fc.noBias(anyAction), { seed: 20270301, numRuns: 1000 });
  let accepted = 0;

  const play = async (lane) => {
    while (script.length > 0) {
      const [name, who, where, number] = script.pop();
      const booking = pick(bookings.slice(-40), who);
      const owner = athletes.find(({ id }) => id === booking.userId);
      const choice = { athlete: pick(athletes, who), session: pick(classes, where), booking, owner, number };
      const answer = await orRefusal(ACTIONS[name]({ ...choice, as: (person) => via(lane, person) }));
      if (!answer.refused) accepted += 1;
      if (answer.sessionId && answer.id !== booking.id) bookings.push(answer);
    }
  };
  await Promise.all(upTo(24).map(play));

  assert.ok(
    accepted > 200 && bookings.length > 40,
    `Only ${accepted} calls and ${bookings.length} bookings went through`,
  );
});

test('a closure that races bookings, new classes and itself leaves nothing open and tells each member once', async () => {
  const [gym, ...athletes] = await crowdedGym(20);
  const classes = await Promise.all(
    ['07:00', '18:00'].map((time) => createClass(gym, { start: at(time, DAY), capacity: 8 })),
  );
  const bookBoth = (athlete, index) => classes.map((session) => book(via(index, athlete), session));
  await Promise.all(athletes.slice(0, 5).flatMap(bookBoth));

  const outcomes = await Promise.allSettled([
    ...athletes.slice(5, 12).flatMap(bookBoth),
    ...[0, 1].flatMap((number) => {
      const through = { ...gym, admin: via(number, gym.admin) };
      return [closeDays(through, DAY), createClass(through, { start: at('12:00', DAY) })];
    }),
    ...athletes.slice(12).flatMap(bookBoth),
  ]);

  for (const { reason } of outcomes) assert.ok(!reason || ['not_found', 'day_closed'].includes(reason.code), reason);
  const { items, closures } = await gym.admin.get(`/boxes/${gym.box.id}/schedule?from=${DAY}&to=${DAY}`);
  assert.deepEqual([items.length, closures.length], [0, 1]);
  const bookings = await server.db.all`SELECT user_id, status FROM bookings WHERE box_id = ${gym.box.id}`;
  assert.deepEqual([...new Set(bookings.map(({ status }) => status))], ['cancelled']);
  for (const athlete of athletes) {
    const hadBooked = bookings.some(({ userId }) => userId === athlete.id);
    assert.deepEqual(await noticesOf(server, athlete), hadBooked ? ['closure Easter'] : []);
  }
});

test('admins who all mark a renewal as paid, or settle a visit, sell one plan and charge once', async () => {
  const [gym, ann] = await gymWith(server, 'Ann');
  const visitor = await server.addMember(gym.box);
  const visit = await letInOwing(gym, visitor, await createClass(gym, { start: at('18:00', DAY) }));
  const atOnce = async (act) => {
    const answers = await Promise.all(upTo(8).map((number) => orRefusal(act({ admin: via(number, gym.admin) }))));
    return answers.filter(({ refused }) => !refused).length;
  };
  const balancesOf = async (person) =>
    (await person.get(`/boxes/${gym.box.id}/memberships`)).items.map(({ classesLeft }) => classesLeft);

  assert.equal(await atOnce((desk) => renew(desk, ann.membership)), 1);
  assert.equal(await atOnce((desk) => settle(desk, visit, { id: ann.membership.planId })), 1);
  assert.deepEqual([await balancesOf(ann), await balancesOf(visitor)], [[10, 10], [9]]);
});

test('an announcement sent to both processes at once goes out once, and the daily limit holds', async () => {
  const gym = await server.createGym();
  const tell = (number, text) => tellBox({ ...gym, admin: via(number, gym.admin) }, text);
  const copies = await Promise.all(upTo(6).map((number) => tell(number, 'New rowers')));
  assert.equal(new Set(copies.map(({ id }) => id)).size, 1);
  const { refusals } = await race(upTo(12).map((number) => tell(number, `News ${number}`)));
  assert.deepEqual(refusals, Array(3).fill('too_many_messages'));
  assert.equal((await noticesOf(server, gym.member)).length, 10);
});
