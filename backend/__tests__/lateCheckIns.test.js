import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import {
  addAthlete,
  at,
  balanceOf,
  book,
  bookAll,
  createClass,
  createWorkout,
  lineUpOf,
  MONDAY,
} from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { logResult, setAttendance } from '../../test/support/community.js';
import { grantPlan, PASS } from '../../test/support/memberships.js';
import { noticesOf } from '../../test/support/notices.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

const SCORE = { scoreSec: 307, rx: true };

/** Ann has the only seat from 05:01 to 05:06 and Bo waits for it, each with the last class of a pass that ends today. */
const lastClasses = async () => {
  const gym = await server.createGym();
  const [ann, bo] = await Promise.all(
    ['Ann', 'Bo'].map((name) => addAthlete(server, gym, { name, classesLeft: 1, end: MONDAY })),
  );
  const { id: workoutId } = await createWorkout(gym);
  const first = await createClass(gym, { start: at('05:01'), durationMin: 5, capacity: 1, workoutId });
  const [seat, place] = await bookAll([ann, bo], first);
  return { gym, ann, bo, first, seat, place, evening: await createClass(gym) };
};

const tapAfterRebooking = async (...statuses) => {
  const scene = await lastClasses();
  server.clock.set(at('05:06'));
  await book(scene.ann, scene.evening);
  for (const status of statuses) {
    await scene.gym.coach.put(`/bookings/${scene.seat.id}/status`, { status, tentative: true });
    await server.runDueJobs();
  }
  server.clock.set(at('05:11'));
  await server.runDueJobs();
  return scene;
};

test('a tap through Checked in on the way to Absent leaves the newer booking alone', async () => {
  const { gym, ann, evening } = await tapAfterRebooking('checked_in', 'absent');
  assert.deepEqual(await lineUpOf(gym, evening), ['Ann booked']);
  assert.deepEqual(await balanceOf(gym, ann), [1, 1]);
  assert.deepEqual(await noticesOf(server, ann), []);
});

test('a tentative check-in that stays takes its class back after five minutes', async () => {
  const { gym, ann, evening } = await tapAfterRebooking('checked_in');
  assert.deepEqual(await lineUpOf(gym, evening), []);
  assert.deepEqual(await balanceOf(gym, ann), [0, 0]);
  assert.ok((await noticesOf(server, ann)).includes('booking_cancelled late_check_in'));
});

const POSTERS = {
  "a member's own": ({ ann, first }) => logResult(ann, first, SCORE),
  "a coach's": ({ gym, ann, first }) => gym.coach.put(`/classes/${first.id}/results/${ann.id}`, { score: SCORE }),
};
const FATES = {
  expired: () => {},
  spent: async ({ gym, ann, evening }) => setAttendance(gym, await book(ann, evening), 'checked_in'),
};
for (const [whose, post] of Object.entries(POSTERS)) {
  for (const [fate, meanwhile] of Object.entries(FATES)) {
    test(`${whose} result is kept a day late, when the pass is ${fate}`, async () => {
      const scene = await lastClasses();
      server.clock.set(at('05:06'));
      await meanwhile(scene);
      await server.db.run`UPDATE login_tokens SET token_expires_at = 'infinity'`;
      server.clock.set(at('09:00', '2027-03-02'));
      assert.equal((await post(scene)).scoreSec, 307);
      assert.deepEqual(await lineUpOf(scene.gym, scene.first), ['Ann checked_in']);
      assert.deepEqual(await balanceOf(scene.gym, scene.ann), [0, 0]);
    });
  }
}

test('a spot given from the waitlist is kept with its result when it arrives after the pass is spent', async () => {
  const { gym, bo, first, place, evening } = await lastClasses();
  server.clock.set(at('05:06'));
  await setAttendance(gym, await book(bo, evening), 'checked_in');
  await gym.coach.put(`/bookings/${place.id}/status`, { status: 'booked', from: 'waitlisted', addSpot: true });
  await logResult(bo, first, SCORE);
  assert.deepEqual(await lineUpOf(gym, first), ['Ann booked', 'Bo checked_in']);
  assert.deepEqual(await balanceOf(gym, bo), [0, 0]);
});

const change = async ({ gym, first }, fields) => {
  const { impactToken } = await gym.admin.post(`/classes/${first.id}/change-impact`, fields);
  await gym.admin.patch(`/classes/${first.id}`, { ...fields, impactToken });
};

test('putting off a started class costs nobody the seat that they booked instead of waiting', async () => {
  const scene = await lastClasses();
  const { gym, bo, first, place, evening } = scene;
  server.clock.set(at('05:02'));
  await book(bo, evening);
  await change(scene, { capacity: 2 });
  await assert.rejects(setAttendance(gym, place, 'booked'), { code: 'membership_reserved' });
  await change(scene, { start: at('05:15') });
  assert.deepEqual([await lineUpOf(gym, first), await lineUpOf(gym, evening)], [['Ann booked'], ['Bo booked']]);
});

test('a started waitlist never seats someone who has booked that time in another box', async () => {
  const scene = await lastClasses();
  const { gym, bo, first, place } = scene;
  const away = await server.createGym();
  await server.join(away.box, bo);
  await grantPlan(away, bo, PASS);
  const elsewhere = await createClass(away, { start: at('05:04') });
  server.clock.set(at('05:02'));
  await book(bo, elsewhere);
  await change(scene, { capacity: 2 });
  await assert.rejects(setAttendance(gym, place, 'booked'), { code: 'overlap' });
  await change(scene, { start: at('05:15') });
  assert.deepEqual([await lineUpOf(gym, first), await lineUpOf(away, elsewhere)], [['Ann booked'], ['Bo booked']]);
});
