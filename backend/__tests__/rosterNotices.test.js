import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { addAthlete, at, book, createClass, gymWith } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { setAttendance } from '../../test/support/community.js';
import { noticesOf } from '../../test/support/notices.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

test('whoever loses a booking to a late check-in is told why, also by mail', async () => {
  const gym = await server.createGym();
  const ann = await addAthlete(server, gym, { classesLeft: 1 });
  const missed = await book(ann, await createClass(gym, { start: at('05:01'), durationMin: 5 }));
  server.clock.set(at('05:06'));
  await book(ann, await createClass(gym));
  await setAttendance(gym, missed, 'checked_in');
  await server.runDueJobs();
  assert.ok((await noticesOf(server, ann)).includes('booking_cancelled late_check_in'));
  assert.match(
    server.mail.find(({ subject }) => subject.startsWith('Booking cancelled')).text,
    /18:00: a late check-in/,
  );
});

test('someone who is taken off a roster is told, unless they were a walk-in to the class at hand', async () => {
  const [gym, ann, bo, cy] = await gymWith(server, 'Ann', 'Bo', 'Cy');
  const [atHand, evening] = [await createClass(gym, { start: at('05:15') }), await createClass(gym)];
  const walkIn = ({ id: userId }, session) => gym.coach.post(`/classes/${session.id}/walk-ins`, { userId });
  for (const booking of [await book(ann, atHand), await walkIn(bo, atHand), await walkIn(cy, evening)]) {
    await setAttendance(gym, booking, 'cancelled');
  }
  const told = await Promise.all([ann, bo, cy].map((person) => noticesOf(server, person)));
  assert.deepEqual(told, [['booking_cancelled staff'], [], ['booking_cancelled staff']]);
});
