import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import ICAL from 'ical.js';
import { mailedCode } from '../../test/support/accounts.js';
import { addAthlete, at, book, bookAll, createClass } from '../../test/support/classes.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const arrange = async (fields) => {
  const gym = await server.createGym(fields);
  const athlete = await addAthlete(server, gym);
  return { gym, athlete, ...(await athlete.put('/me/calendar-link')) };
};

const eventsAt = async (url) => {
  const response = await fetch(url);
  assert.equal(response.headers.get('content-type'), 'text/calendar; charset=utf-8');
  const calendar = new ICAL.Component(ICAL.parse(await response.text()));
  return calendar.getAllSubcomponents('vevent').map((part) => {
    const { uid, sequence, summary, location, description, startDate, endDate } = new ICAL.Event(part);
    return {
      ...{ uid, sequence, summary, location, description },
      times: [startDate, endDate].map((time) => time.toJSDate().toISOString()),
      status: part.getFirstPropertyValue('status'),
      alarms: part.getAllSubcomponents('valarm').map((alarm) => alarm.getFirstPropertyValue('trigger').toSeconds()),
    };
  });
};

test('another library reads the subscription, whatever a class is called', async () => {
  const { gym, athlete, url } = await arrange({ timeZone: 'Europe/Oslo', address: 'Kaia 4; Bodø' });
  const session = await createClass(gym);
  await book(athlete, session);
  // No form lets a line break into a name, so this one is stored directly.
  const type = `Lift, pull; "push" \\n\nEND:VEVENT\n${'Søndag 🏋️ '.repeat(12)}end`;
  await server.db.run`UPDATE classes SET type = ${type} WHERE id = ${session.id}`;

  assert.deepEqual(await eventsAt(url), [
    {
      uid: session.id,
      sequence: 1,
      summary: type,
      location: 'Forge Fitness, Kaia 4; Bodø',
      description: 'Coach: Cole Rivera',
      times: [at('18:00'), at('19:00')],
      status: 'CONFIRMED',
      alarms: [-3600],
    },
  ]);
  await athlete.patch('/me/notification-prefs', { classReminder: false });
  assert.deepEqual((await eventsAt(url))[0].alarms, []);
});

test('an event keeps its id through a promotion and a move, and leaves when it is cancelled', async () => {
  const { gym, athlete, url } = await arrange();
  const session = await createClass(gym, { capacity: 1 });
  const rival = await addAthlete(server, gym);
  const [seat] = await bookAll([rival, athlete], session);
  const [waiting] = await eventsAt(url);
  assert.deepEqual([waiting.summary, waiting.status, waiting.alarms], ['Waitlist: WOD', 'TENTATIVE', []]);

  await rival.post(`/bookings/${seat.id}/cancel`);
  await gym.admin.patch(`/classes/${session.id}`, { start: at('19:00') });
  const [moved] = await eventsAt(url);
  assert.deepEqual([moved.uid, moved.summary, moved.times[0]], [waiting.uid, 'WOD', at('19:00')]);
  assert.ok(moved.sequence > waiting.sequence);

  const second = await book(athlete, await createClass(gym, { start: at('07:00') }));
  assert.equal((await eventsAt(url)).length, 2);
  await athlete.post(`/bookings/${second.id}/cancel`);
  await gym.admin.delete(`/classes/${session.id}`);
  assert.deepEqual(await eventsAt(url), []);
});

test('a link stops when it is replaced or turned off, and when the password is reset', async () => {
  const { athlete, ...first } = await arrange();
  const statusOf = async ({ url }) => (await fetch(url)).status;
  const second = await athlete.put('/me/calendar-link');
  assert.deepEqual([await statusOf(first), await statusOf(second)], [404, 200]);
  assert.notEqual(second.id, first.id);
  assert.deepEqual(await athlete.get('/me/calendar-link'), { id: second.id });

  await athlete.delete('/me/calendar-link');
  assert.deepEqual([await statusOf(second), await athlete.get('/me/calendar-link')], [404, { id: null }]);

  const third = await athlete.put('/me/calendar-link');
  const code = await mailedCode(server, athlete.email);
  await server.stranger.post('/auth/redeem-code', { email: athlete.email, code, password: 'a fresh password' });
  assert.equal(await statusOf(third), 404);
});
