import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, datesFrom, mondayOf } from '@kettlehour/rules/time';
import { addAthlete, at, book, createClass } from '../../test/support/classes.js';
import { createPlan, grantAgain, MONTHLY, pause, THREE_A_WEEK } from '../../test/support/memberships.js';
import { spawnServer } from '../../test/support/process.js';
import { race } from '../../test/support/race.js';
import { startTestServer } from '../../test/support/server.js';
import { systemClock } from '../clock.js';

const server = await startTestServer({ clock: systemClock });
const processes = await Promise.all([spawnServer(server.databaseUrl), spawnServer(server.databaseUrl)]);
after(() => Promise.all(processes.map(({ stop }) => stop())).then(server.stop));

const WEEK = datesFrom(addDays(mondayOf(systemClock.now().slice(0, 10)), 14), 7);

const gym = await server.createGym();
const classes = await Promise.all(WEEK.map((date) => createClass(gym, { start: at('18:00', date), capacity: 4 })));

const via = (number, person) => processes[number % 2].as(person);
const deskAt = (number) => ({ ...gym, admin: via(number, gym.admin) });
const addAthletes = (count) =>
  Promise.all(Array.from({ length: count }, () => addAthlete(server, gym, { plan: THREE_A_WEEK })));
const bookWeek = (athlete) => race(classes.map((session, day) => book(via(day, athlete), session)));
const countBookings = ({ id }) => server.db.run`SELECT FROM bookings WHERE user_id = ${id} AND status <> 'cancelled'`;

test('members who book a whole week at once over two processes each get just their three', async () => {
  const rush = async (athlete) => {
    const { refusals } = await bookWeek(athlete);
    assert.deepEqual([refusals, await countBookings(athlete)], [Array(4).fill('membership_weekly_limit'), 3]);
  };
  await Promise.all((await addAthletes(12)).map(rush));
});

test('a pause sent twice counts once, and leaves none of the bookings that raced it', async () => {
  for (const athlete of await addAthletes(5)) {
    const [, { answers, refusals }] = await Promise.all([
      bookWeek(athlete),
      race([0, 1].map((number) => pause(deskAt(number), athlete.membership, WEEK[0], WEEK[6]))),
    ]);
    assert.deepEqual(
      [answers[0].end, refusals, await countBookings(athlete)],
      [addDays(athlete.membership.end, 7), ['pause_overlap'], 0],
    );
  }
});

test('of requests and grants of a trial at once, one goes through', async () => {
  const { id: planId } = await createPlan(gym, { ...MONTHLY, oncePerPerson: true });
  for (const athlete of await addAthletes(5)) {
    const { answers } = await race(
      [0, 1].flatMap((number) => [
        via(number, athlete).post(`/boxes/${gym.box.id}/memberships`, { planId }),
        grantAgain(deskAt(number), { userId: athlete.id, planId }),
      ]),
    );
    assert.equal(answers.length, 1);
  }
});
