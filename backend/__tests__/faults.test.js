import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { withoutEffects } from '@kettlehour/rules/booking/effects';
import { addDays, dateIn } from '@kettlehour/rules/time';
import pLimit from 'p-limit';
import { grantPlan } from '../../test/support/memberships.js';
import { spawnServer } from '../../test/support/process.js';
import { startTestServer } from '../../test/support/server.js';
import { systemClock } from '../clock.js';

const SWITCHERS = 30;
const BOOKERS = 50;
const SEATS = 20;
const FAULT_AFTER_REPLIES = 15;
// Sent all at once, the bookings could share one transaction and be over before the fault.
const CALLS_IN_FLIGHT = 20;

// This server arranges and inspects. The faults strike a second one, whose connections carry their own name.
const steady = await startTestServer({ clock: systemClock });
after(steady.stop);
const victimUrl = new URL(steady.databaseUrl);
victimUrl.searchParams.set('application_name', 'victim');

const spawnVictim = async (context) => {
  const victim = await spawnServer(victimUrl.href);
  context.after(() => victim.stop());
  return victim;
};

const cutConnections = () => steady.db.run`
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND application_name = 'victim'`;

const addClass = ({ box, admin, coach }, time, capacity) => {
  const start = `${addDays(dateIn(steady.clock.now(), 'UTC'), 3)}T${time}:00Z`;
  return admin.post(`/boxes/${box.id}/classes`, { type: 'WOD', coachId: coach.id, start, durationMin: 60, capacity });
};

const addAthlete = async (gym) => {
  const person = await steady.addMember(gym.box);
  await grantPlan(gym, person);
  return person;
};

/** Some members will switch from the morning to the evening while others race for seats at noon. */
const arrangeRush = async () => {
  const gym = await steady.createGym();
  const [morning, noon, evening] = await Promise.all([
    addClass(gym, '07:00', SWITCHERS),
    addClass(gym, '12:00', SEATS),
    addClass(gym, '18:00', SWITCHERS),
  ]);
  const arrangeCall = async (_, index) => {
    const person = await addAthlete(gym);
    if (index % 2 === 1 || index >= 2 * SWITCHERS) return { person, path: `/classes/${noon.id}/bookings` };
    const held = await person.post(`/classes/${morning.id}/bookings`);
    return { person, path: `/bookings/${held.id}/switch`, body: { sessionId: evening.id } };
  };
  const calls = await Promise.all(Array.from({ length: SWITCHERS + BOOKERS }, arrangeCall));
  return { gym, morning, noon, evening, calls };
};

const send = (server, { person, path, body }) => server.as(person).post(path, body, { 'Idempotency-Key': 'rush' });

/** Each call's booking, or undefined where it got no confirmation. */
const rushWithFault = (server, calls, strike) => {
  const inTurn = pLimit(CALLS_IN_FLIGHT);
  let replies = 0;
  return Promise.all(
    calls.map(async (call) => {
      const booking = await inTurn(send, server, call).catch(() => undefined);
      replies += 1;
      if (replies === FAULT_AFTER_REPLIES) await strike();
      return booking;
    }),
  );
};

const liveBookings = (box) => steady.db.all`
  SELECT id, user_id, session_id, status FROM bookings WHERE box_id = ${box.id} AND status <> 'cancelled'`;

const assertNothingLost = async ({ gym, calls }, confirmed) => {
  const live = await liveBookings(gym.box);
  calls.forEach(({ person, body: isSwitch }, index) => {
    const held = live.filter(({ userId }) => userId === person.id);
    if (isSwitch || confirmed[index]) assert.equal(held.length, 1);
    if (confirmed[index])
      assert.deepEqual([held[0].id, held[0].status], [confirmed[index].id, confirmed[index].status]);
  });
};

const assertRetriesFinish = async (server, { gym, morning, noon, evening, calls }, confirmed) => {
  const retried = await Promise.all(calls.map((call) => send(server, call)));
  confirmed.forEach((booking, index) => booking && assert.deepEqual(retried[index], withoutEffects(booking)));
  const live = await liveBookings(gym.box);
  const count = (session, wanted) =>
    live.filter(({ sessionId, status }) => sessionId === session.id && status === wanted).length;
  assert.deepEqual(
    [count(morning, 'booked'), count(evening, 'booked'), count(noon, 'booked'), count(noon, 'waitlisted')],
    [0, SWITCHERS, SEATS, BOOKERS - SEATS],
  );
};

const untilCaughtUp = (socket) => socket.next('changed', ({ subject, boxId }) => subject === 'schedule' && !boxId);

test('a server killed in a rush loses no confirmed booking and leaves no half switch', async (context) => {
  const [rush, victim] = await Promise.all([arrangeRush(), spawnVictim(context)]);
  const confirmed = await rushWithFault(victim, rush.calls, () => victim.stop('SIGKILL'));
  await assertNothingLost(rush, confirmed);
  await assertRetriesFinish(await spawnVictim(context), rush, confirmed);
});

test('database connections cut in a rush lose nothing either, and the same process carries on', async (context) => {
  const [rush, victim] = await Promise.all([arrangeRush(), spawnVictim(context)]);
  const socket = await victim.connect(rush.gym.member);
  const confirmed = await rushWithFault(victim, rush.calls, cutConnections);
  await assertNothingLost(rush, confirmed);
  await untilCaughtUp(socket);
  await assertRetriesFinish(victim, rush, confirmed);
});

test('live updates and jobs come back by themselves after each cut', async (context) => {
  const [gym, victim] = await Promise.all([steady.createGym(), spawnVictim(context)]);
  const session = await addClass(gym, '18:00', 3);
  const socket = await victim.connect(gym.member);
  await socket.ask('box:join', gym.box.id);

  for (const spotsLeft of [2, 1]) {
    assert.ok((await cutConnections()) > 0);
    await untilCaughtUp(socket);
    await (await addAthlete(gym)).post(`/classes/${session.id}/bookings`);
    await socket.next('availability', (change) => change.spotsLeft === spotsLeft);
  }

  await victim.as().post('/auth/request-code', { email: gym.member.email });
  while ((await victim.smtp.next()).to.text !== gym.member.email);
  // A connection that was never given back would keep the pool, and so the process, from closing cleanly.
  assert.equal(await victim.stop(), 0);
});
