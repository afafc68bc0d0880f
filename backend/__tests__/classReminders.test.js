import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addAthlete, at, book, bookAll, createClass } from '../../test/support/classes.js';
import { createClient } from '../../test/support/client.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { inboxOf, mailOf } from '../../test/support/inbox.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

/** `count` people who booked the 18:00 class in the morning. */
const arrange = async (count, fields) => {
  server.clock.set(MONDAY_MORNING);
  const gym = await server.createGym();
  const session = await createClass(gym, fields);
  const people = await Promise.all(Array.from({ length: count }, () => addAthlete(server, gym)));
  return { gym, session, people, bookings: await bookAll(people, session) };
};

const remindAt = (time) => {
  server.clock.set(at(time));
  return server.runJob('classReminders');
};
const reminderCounts = (people) =>
  Promise.all(people.map(async (person) => (await inboxOf(person, 'class_reminder')).length));

test('a seat is reminded once, an hour before, however often the job runs', async () => {
  const { people } = await arrange(3, { capacity: 2 });
  await people[1].patch('/me/notification-prefs', { classReminder: false });
  await remindAt('16:59');
  assert.deepEqual(await reminderCounts(people), [0, 0, 0]);
  await Promise.all([remindAt('17:00'), remindAt('17:00')]);
  await remindAt('17:01');
  assert.deepEqual(await reminderCounts(people), [1, 0, 0]);
  assert.deepEqual(
    (await mailOf(server, people[0])).map(({ subject }) => subject),
    ['WOD starts at 18:00 · Forge Fitness'],
  );
});

test('a late run catches up, but not for someone who has only just booked or been promoted', async () => {
  const { gym, session, people, bookings } = await arrange(3, { capacity: 2 });
  server.clock.set(at('17:10'));
  await people[1].post(`/bookings/${bookings[1].id}/cancel`);
  await gym.admin.patch(`/classes/${session.id}`, { capacity: 3 });
  const latecomer = await addAthlete(server, gym);
  await book(latecomer, session);
  await remindAt('17:20');
  assert.deepEqual(await reminderCounts([...people, latecomer]), [1, 0, 0, 0]);
});

test('the reminder is e-mailed only to someone with no registered device', async () => {
  const { people } = await arrange(3);
  const [registered, blocked, signedOut] = people;
  await registered.put('/me/device', {});
  await blocked.put('/me/device', { pushToken: 'a-token' });
  await blocked.delete('/me/device');
  const { email, password } = signedOut;
  const { token, refreshToken } = await server.stranger.post('/auth/sign-in', { email, password });
  await createClient(server.url, token).put('/me/device', {});
  await server.stranger.post('/auth/sign-out', { refreshToken });

  await remindAt('17:00');
  assert.deepEqual(await reminderCounts(people), [1, 1, 1]);
  const letterCounts = [];
  for (const person of people) letterCounts.push((await mailOf(server, person)).length);
  assert.deepEqual(letterCounts, [0, 1, 1]);
});

test('a reminder follows a moved class', async () => {
  const { gym, session, people } = await arrange(1);
  await gym.admin.patch(`/classes/${session.id}`, { start: at('20:00') });
  await remindAt('17:00');
  assert.deepEqual(await reminderCounts(people), [0]);
  await remindAt('19:00');
  await gym.admin.patch(`/classes/${session.id}`, { start: at('21:00') });
  await remindAt('20:00');
  assert.match((await inboxOf(people[0], 'class_reminder'))[0], /^WOD starts at 21:00/);
});

test('a cancel or a switch takes a reminder back, and none is e-mailed once the class has started', async () => {
  const { gym, people, bookings } = await arrange(3);
  const later = await createClass(gym, { start: at('20:00') });
  await remindAt('17:00');
  await people[0].post(`/bookings/${bookings[0].id}/cancel`);
  await people[1].post(`/bookings/${bookings[1].id}/switch`, { sessionId: later.id });
  assert.deepEqual(await reminderCounts(people), [0, 0, 1]);
  server.clock.set(at('18:00'));
  for (const person of people) assert.deepEqual(await mailOf(server, person), []);
});

test('a reminder that is still waiting when its class moves is not mailed', async () => {
  const { gym, session, people } = await arrange(1);
  await remindAt('17:00');
  await gym.admin.patch(`/classes/${session.id}`, { start: at('20:00') });
  assert.deepEqual(
    (await mailOf(server, people[0])).map(({ subject }) => subject),
    ['Class time changed · Forge Fitness'],
  );
});
