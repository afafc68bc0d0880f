import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { at, bookAll, createClass, createWorkout, gymWith } from '../../test/support/classes.js';
import { createPlan } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

test("two edits of a plan's different fields both hold, and the result must be a whole plan", async () => {
  const gym = await server.createGym();
  const path = `/plans/${(await createPlan(gym)).id}`;
  await Promise.all([gym.admin.patch(path, { price: '149,50' }), gym.admin.patch(path, { name: 'All In' })]);
  const { name, priceMinor, durationDays, archived } = await gym.admin.patch(path, { archived: true });
  assert.deepEqual([name, priceMinor, durationDays, archived], ['All In', 14950, 30, false]);
  await assert.rejects(gym.admin.patch(path, { durationDays: null }), {
    fields: { durationDays: 'Enter a length, classes or both' },
  });
});

test("a coach's specialty changes without their bio", async () => {
  const { box, coach } = await server.createGym();
  const path = `/boxes/${box.id}/coach-profile`;
  await coach.put(path, { specialty: 'Rowing', bio: 'Ten years on the water.' });
  assert.deepEqual(await coach.patch(path, { specialty: '' }), { specialty: '', bio: 'Ten years on the water.' });
});

test("a review's stars change without its text, and a deleted one does not come back", async () => {
  const [gym, ana] = await gymWith(server, 'Ana Cruz');
  const { id } = await createClass(gym, { start: at('03:00') });
  await gym.admin.post(`/classes/${id}/walk-ins`, { userId: ana.id });
  const path = `/classes/${id}/review`;
  await ana.put(path, { stars: 3, text: 'Good pacing' });
  const { stars, text } = await ana.patch(path, { stars: 5 });
  assert.deepEqual([stars, text], [5, 'Good pacing']);
  await ana.delete(path);
  await assert.rejects(ana.patch(path, { stars: 4 }), { status: 404 });
});

test('a workout is read by its id until it is deleted', async () => {
  const gym = await server.createGym();
  const path = `/workouts/${(await createWorkout(gym)).id}`;
  assert.deepEqual(await gym.admin.patch(path, { title: 'Heavy Fran' }), await gym.coach.get(path));
  await gym.admin.delete(path);
  await assert.rejects(gym.coach.get(path), { status: 404 });
});

test('leaving or switching from a waitlist place that has just become a seat keeps the seat', async () => {
  const [gym, ana, ben] = await gymWith(server, 'Ana Cruz', 'Ben Ito');
  const [seat, place] = await bookAll([ana, ben], await createClass(gym, { start: at('18:00'), capacity: 1 }));
  const later = await createClass(gym, { start: at('19:00') });
  await ana.post(`/bookings/${seat.id}/cancel`);

  const refusal = {
    code: 'already_promoted',
    message: 'A spot just opened, so you are now booked for the 18:00 class',
  };
  await assert.rejects(ben.post(`/bookings/${place.id}/cancel`, { from: 'waitlisted' }), refusal);
  await assert.rejects(ben.post(`/bookings/${place.id}/switch`, { from: 'waitlisted', sessionId: later.id }), refusal);
  assert.equal((await ben.get(`/classes/${place.sessionId}`)).myBooking.status, 'booked');
  assert.equal((await ben.post(`/bookings/${place.id}/cancel`, { from: 'booked' })).status, 'cancelled');
});
