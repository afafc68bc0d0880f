import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, weekdayOf } from '@kettlehour/rules/time';
import { addAthlete, book, createSeries, lineUpOf, readSchedule } from '../../test/support/classes.js';
import { spawnServer } from '../../test/support/process.js';
import { race } from '../../test/support/race.js';
import { startTestServer } from '../../test/support/server.js';
import { bookWeekly, YEARLY } from '../../test/support/weekly.js';
import { systemClock } from '../clock.js';

// Both processes run their jobs by themselves, and the test's own server runs the same job beside them.
const server = await startTestServer({ clock: systemClock });
const processes = await Promise.all([spawnServer(server.databaseUrl), spawnServer(server.databaseUrl)]);
after(() => Promise.all(processes.map(({ stop }) => stop())).then(server.stop));

const FIRST = addDays(systemClock.now().slice(0, 10), 3);
const WEEKDAYS = [0, 1].map((count) => weekdayOf(addDays(FIRST, count)));

const onBoth = (person, call) => processes.map(({ as }) => call(as(person)));

/** Two classes a week, of which four are within 14 days. */
const arrange = async (people, box) => {
  const gym = await server.createGym(box);
  await createSeries(gym, { weekdays: WEEKDAYS, from: FIRST, capacity: 20 });
  const athletes = await Promise.all(
    Array.from({ length: people }, (_, index) => addAthlete(server, gym, { name: `A${index}`, plan: YEARLY })),
  );
  return { gym, athletes, classes: await readSchedule(gym, gym.admin, FIRST, addDays(FIRST, 8)) };
};

const countBookings = async ({ box }) =>
  server.db.one`
    SELECT count(*) AS made, count(DISTINCT (user_id, session_id)) AS different FROM bookings WHERE box_id = ${box.id}`;

test('asking on both processes while booking by hand makes one weekly booking, and books each class once', async () => {
  const { gym, athletes, classes } = await arrange(12);
  const askTwice = async (athlete) => {
    const [answers] = await Promise.all([
      Promise.all(onBoth(athlete, (client) => bookWeekly(client, classes[0], WEEKDAYS))),
      race(onBoth(athlete, (client) => book(client, classes[1]))),
    ]);
    assert.equal(answers[0].id, answers[1].id);
    assert.equal(answers[1].items.length, 2);
  };
  await Promise.all(athletes.map(askTwice));
  assert.deepEqual(await countBookings(gym), { made: 48, different: 48 });
});

test('when the window opens, jobs and taps on every process seat people once, in the order they asked', async () => {
  const { gym, athletes, classes } = await arrange(36, { bookingWindowDays: 1 });
  const [regulars, tappers] = [athletes.slice(0, 30), athletes.slice(30)];
  for (const athlete of regulars) await bookWeekly(athlete, classes[0], WEEKDAYS);
  assert.equal((await countBookings(gym)).made, 0);

  await gym.admin.patch(`/boxes/${gym.box.id}`, { bookingWindowDays: 13 });
  await Promise.all([
    server.runJob('bookWeeklyClasses'),
    race(
      tappers.flatMap((athlete) => classes.flatMap((session) => onBoth(athlete, (client) => book(client, session)))),
    ),
  ]);
  for (const session of classes) {
    assert.deepEqual(
      (await lineUpOf(gym, session)).slice(0, 30),
      regulars.map(({ name }, index) => `${name} ${index < 20 ? 'booked' : `waitlisted ${index - 19}`}`),
    );
  }

  const cancelFirst = async (athlete) => {
    const { myBooking } = await athlete.get(`/classes/${classes[0].id}`);
    await Promise.all(onBoth(athlete, (client) => client.post(`/bookings/${myBooking.id}/cancel`)));
    await server.runJob('bookWeeklyClasses');
  };
  await Promise.all(regulars.map(cancelFirst));
  assert.equal((await lineUpOf(gym, classes[0])).length, 6);
  assert.deepEqual(await countBookings(gym), { made: 144, different: 144 });
});
