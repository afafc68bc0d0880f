import assert from 'node:assert/strict';
import { it } from 'node:test';
import { EVENTS } from '@kettlehour/rules/events';
import { at, balanceOf, book, bookAll, createClass, createWorkout, lineUpOf } from '../support/classes.js';
import { logResult, setAttendance } from '../support/community.js';
import { PASS } from '../support/memberships.js';
import { describeContract } from './backends.js';

const LAST_CLASS = { ...PASS, classCount: 1 };

describeContract('Started and ended classes, and walk-ins', (backend) => {
  const gymWith = async (...names) => {
    const gym = await backend.openGym();
    return [gym, ...(await Promise.all(names.map((name) => backend.addAthlete(gym, name, LAST_CLASS))))];
  };

  it('lets those still waiting at the start leave, switch, or book over their place', async () => {
    const [gym, ...people] = await gymWith('Ann', 'Bo', 'Cy', 'Di');
    const [, bo, cy, di] = people;
    const full = await createClass(gym, { start: at('05:05'), capacity: 1 });
    const next = await createClass(gym, { start: at('05:30') });
    const [, bosPlace, cysPlace, disPlace] = await bookAll(people, full);
    await assert.rejects(book(di, next), { code: 'overlap' });

    backend.clock.set(at('05:05'));
    await bo.post(`/bookings/${bosPlace.id}/cancel`, { from: 'waitlisted' });
    await cy.post(`/bookings/${cysPlace.id}/switch`, { sessionId: next.id, from: 'waitlisted' });
    await book(di, next);
    assert.deepEqual(await lineUpOf(gym, full), ['Ann booked', 'Di waitlisted 1']);
    assert.deepEqual(await lineUpOf(gym, next), ['Cy booked', 'Di booked']);
    assert.deepEqual(await balanceOf(gym, di), [1, 1]);
    await assert.rejects(setAttendance(gym, disPlace, 'booked'), { message: 'Di has another class at this time' });
  });

  /** Ann's first class has ended with no check-in, and her last class is booked again. */
  const rebookLastClass = async () => {
    const [gym, ann, bo] = await gymWith('Ann', 'Bo');
    const { id: workoutId } = await createWorkout(gym);
    const first = await createClass(gym, { start: at('05:01'), durationMin: 5, workoutId });
    const evening = await createClass(gym, { capacity: 1 });
    const missed = await book(ann, first);
    backend.clock.set(at('05:06'));
    assert.deepEqual(await balanceOf(gym, ann), [1, 0]);
    const [newer] = await bookAll([ann, bo], evening);
    return { gym, ann, first, evening, missed, newer };
  };

  const LATE_WAYS = {
    'a status': ({ gym, missed }) => setAttendance(gym, missed, 'checked_in'),
    'a check-in': ({ gym, missed }) => gym.admin.post(`/bookings/${missed.id}/check-in`),
    'a walk-in': ({ gym, ann, first }) => gym.admin.post(`/classes/${first.id}/walk-ins`, { userId: ann.id }),
    'a result': ({ ann, first }) => logResult(ann, first, { scoreSec: 307, rx: true }),
  };
  for (const [way, checkIn] of Object.entries(LATE_WAYS)) {
    it(`takes the class back for ${way} that comes late, and gives the newer seat to the waitlist`, async () => {
      const scene = await rebookLastClass();
      const { gym, ann, first, evening } = scene;
      await checkIn(scene);
      assert.deepEqual(await lineUpOf(gym, first), ['Ann checked_in']);
      assert.deepEqual(await lineUpOf(gym, evening), ['Bo booked']);
      assert.deepEqual(await balanceOf(gym, ann), [0, 0]);
    });
  }

  it('says on the roster which booking a late check-in would cancel', async () => {
    const { gym, ann, first, evening, newer } = await rebookLastClass();
    const warning = async () => (await gym.admin.get(`/classes/${first.id}/roster`)).items[0].checkInCancels;
    assert.deepEqual(await warning(), { sessionId: evening.id, start: evening.start, status: 'booked' });
    const desk = await backend.listen(gym.admin);
    await ann.post(`/bookings/${newer.id}/cancel`);
    await desk.next(EVENTS.changed, ({ subject, sessionIds }) => subject === 'roster' && sessionIds[0] === first.id);
    assert.equal(await warning(), null);
  });

  it('charges nothing for a late check-in whose class is spent, and gives nothing back for it', async () => {
    const { gym, ann, missed, newer } = await rebookLastClass();
    await setAttendance(gym, newer, 'checked_in');
    for (const status of ['checked_in', 'absent', 'booked', 'checked_in', 'booked']) {
      assert.equal((await setAttendance(gym, missed, status)).status, status);
      assert.deepEqual(await balanceOf(gym, ann), [0, 0]);
    }
  });

  it('removes a walk-in by name, with the class and the spot that it took', async () => {
    const [gym, ann, bo, cy] = await gymWith('Ann', 'Bo', 'Cy');
    const session = await createClass(gym, { start: at('05:15'), capacity: 1 });
    const setCy = (body) => gym.admin.put(`/classes/${session.id}/roster/${cy.id}`, body);
    await bookAll([ann, bo], session);
    await gym.admin.post(`/classes/${session.id}/walk-ins`, { userId: cy.id, addSpot: true });

    await assert.rejects(setCy({ status: 'cancelled', from: 'absent' }), { code: 'status_conflict' });
    assert.equal((await setCy({ status: 'cancelled', from: 'checked_in' })).status, 'cancelled');
    await setCy({ status: 'cancelled', from: 'checked_in' });
    await assert.rejects(setCy({ status: 'absent' }), { code: 'booking_closed' });
    assert.deepEqual(await lineUpOf(gym, session), ['Ann booked', 'Bo waitlisted 1']);
    assert.equal((await ann.get(`/classes/${session.id}`)).capacity, 1);
    assert.deepEqual(await balanceOf(gym, cy), [1, 0]);
  });

  it("names the zone of an overlap whose box's clocks differ", async () => {
    const [gym, ann] = await gymWith('Ann');
    const away = await backend.openGym({ name: 'Harbour', timeZone: 'America/New_York' });
    await book(await backend.enrol(away, ann), await createClass(away));
    await assert.rejects(book(ann, await createClass(gym)), {
      message: 'Overlaps your 13:00 class at Harbour (New York time)',
    });
  });

  it('calls a deleted class cancelled', async () => {
    const [gym, ann] = await gymWith('Ann');
    const session = await createClass(gym);
    const { id } = await book(ann, session);
    await gym.admin.delete(`/classes/${session.id}`);
    const cancelled = { status: 404, message: 'That class was cancelled' };
    await assert.rejects(ann.get(`/classes/${session.id}`), cancelled);
    await assert.rejects(book(ann, session), cancelled);
    await assert.rejects(ann.post(`/bookings/${id}/cancel`), cancelled);
  });
});
