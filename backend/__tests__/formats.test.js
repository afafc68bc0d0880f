import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  addAthlete,
  at,
  book,
  bookAll,
  createClass,
  createSeries,
  gymWith,
  MONDAY,
  readSchedule,
} from '../../test/support/classes.js';
import { inboxOf, mailOf } from '../../test/support/inbox.js';
import { startTestServer } from '../../test/support/server.js';
import { bookWeekly, classOn, day, YEARLY } from '../../test/support/weekly.js';

const server = await startTestServer();
after(server.stop);

const AMERICAN = { clock: '12h', dateOrder: 'month_first' };
const preferencesIn = ({ user: { clock, dateOrder, weightUnit } }) => ({ clock, dateOrder, weightUnit });

test('a new account takes the preferences that come with it', async () => {
  const preferences = { ...AMERICAN, weightUnit: 'lb' };
  const account = { name: 'Ann', email: 'ann@example.com', password: 'chalk and barbells', ...preferences };
  assert.deepEqual(preferencesIn(await server.stranger.post('/auth/sign-up', account)), preferences);
});

test('formats change without the weight unit, refuse other values and are exported', async () => {
  const person = await server.signUp('Bo');
  await person.patch('/me', AMERICAN);
  await assert.rejects(person.patch('/me', { clock: '13h' }), { status: 400, message: /24h or 12h/ });
  assert.deepEqual(preferencesIn(await person.get('/me/export')), { ...AMERICAN, weightUnit: 'kg' });
});

test('each caller is refused in their own words, also in one batch and on a repeat', async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  await ann.patch('/me', AMERICAN);
  const [booking] = await bookAll([ann, bo], await createClass(gym));
  const later = await createClass(gym, { start: at('18:30') });
  const annsWords = { code: 'overlap', message: 'Overlaps your 6:00 PM class' };
  await Promise.all([
    assert.rejects(book(ann, later), annsWords),
    assert.rejects(book(bo, later), { message: 'Overlaps your 18:00 class' }),
  ]);

  const checkIn = (headers) => ann.post(`/bookings/${booking.id}/check-in`, {}, headers);
  for (const headers of [{}, { 'Idempotency-Key': 'once' }, { 'Idempotency-Key': 'once' }]) {
    await assert.rejects(checkIn(headers), { message: 'Check-in opens at 5:30 PM on Mar 1' });
  }
});

test("a series takes times typed in 12 hours, and its field's refusal answers in them", async () => {
  const gym = await server.createGym();
  await gym.admin.patch('/me', AMERICAN);
  await assert.rejects(createSeries(gym, { times: ['13:30 pm'] }), { message: 'Enter a time like 18:00 or 6:00 PM' });
  await createSeries(gym, { times: ['12:30 PM', '6:30 pm'] });
  const [lunch] = await readSchedule(gym, gym.admin);
  const message = 'This series already has a class at 6:30 PM';
  await assert.rejects(gym.admin.patch(`/classes/${lunch.id}`, { scope: 'following', start: at('18:30') }), {
    message,
    fields: { start: message },
  });
});

test('a notice to a class is worded for each person, and the inbox follows a later change', async () => {
  const [gym, ann, bo] = await gymWith(server, 'Ann', 'Bo');
  await ann.patch('/me', AMERICAN);
  const session = await createClass(gym);
  await bookAll([ann, bo], session);
  const sockets = await Promise.all([ann, bo].map((person) => server.connect(person)));
  await gym.admin.patch(`/classes/${session.id}`, { start: at('12:30') });

  const expectTold = async (person, socket, body, figure) => {
    const item = await socket.next('notification:new');
    assert.deepEqual([item.body, item.data.start], [body, at('12:30')]);
    assert.deepEqual(await inboxOf(person, 'class_moved'), [`Class time changed: ${body}`]);
    const [{ text, html }] = await mailOf(server, person);
    assert.ok(text.includes(body) && html.includes(figure), text);
  };
  const american = 'WOD on Mon, Mar 1 at 6:00 PM has moved to 12:30 PM.';
  await expectTold(ann, sockets[0], american, 'Mon 12:30 PM');
  await expectTold(bo, sockets[1], 'WOD on Mon 1 Mar at 18:00 has moved to 12:30.', 'Mon 12:30<');

  await bo.patch('/me', AMERICAN);
  assert.deepEqual(await inboxOf(bo, 'class_moved'), [`Class time changed: ${american}`]);
});

test('the stored reason for a week that was not booked follows a later change', async () => {
  const gym = await server.createGym();
  await createSeries(gym);
  const ann = await addAthlete(server, gym, { plan: YEARLY, end: day(19) });
  await bookWeekly(ann, await classOn(gym, MONDAY), [1]);
  server.clock.set(at('00:00', day(8)));
  await server.runJob('bookWeeklyClasses');

  await ann.patch('/me', AMERICAN);
  assert.deepEqual(await inboxOf(ann, 'weekly_refused'), [
    'Weekly class not booked: Your membership does not cover classes after Mar 20. WOD on Mon, Mar 22 at 6:00 PM is not booked.',
  ]);
});
