import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  at,
  balanceOf,
  book,
  bookAll,
  createClass,
  createSeries,
  createWorkout,
  lineUpOf,
  readSchedule,
} from '../support/classes.js';
import { PASS } from '../support/memberships.js';
import { describeContract } from './backends.js';

const asPerson = ({ id, name }) => ({ id, name, photoUrl: null });

describeContract('Booking', (backend) => {
  const gymWith = async (...names) => {
    const gym = await backend.openGym();
    return [gym, ...(await Promise.all(names.map((name) => backend.addAthlete(gym, name))))];
  };

  it('answers with the documented booking, schedule and class', async () => {
    const [gym, ann, bo] = await gymWith('Ann', 'Bo');
    const workout = await createWorkout(gym);
    const session = await createClass(gym, { capacity: 1, workoutId: workout.id });
    const [seat, { effects, ...place }] = await bookAll([ann, bo], session);
    const [pass] = (await bo.get(`/boxes/${gym.box.id}/memberships`)).items;

    const myBooking = { id: place.id, sessionId: session.id, status: 'waitlisted', waitPos: 1 };
    assert.deepEqual(place, { ...myBooking, userId: bo.id, membershipId: pass.id, createdAt: at('05:00') });
    const item = {
      id: session.id,
      boxId: gym.box.id,
      type: 'WOD',
      coachId: gym.admin.id,
      coach: asPerson(gym.admin),
      start: at('18:00'),
      durationMin: 60,
      capacity: 1,
      seriesId: null,
      workoutId: workout.id,
      workoutIds: [workout.id],
      workoutTitle: 'Fran',
      spotsLeft: 0,
      waitlistCount: 1,
      attendedCount: 0,
      version: 2,
      faces: [asPerson(ann)],
      myBooking,
    };
    assert.deepEqual(await readSchedule(gym, bo), [item]);
    assert.deepEqual(await bo.get(`/classes/${session.id}`), {
      ...item,
      timeZone: 'UTC',
      coach: { ...item.coach, specialty: '', bio: '' },
      workout: { ...workout, bands: { elite: 180, advanced: 420 }, capSec: 600, rounds: null },
      parts: [workout],
      slot: null,
      series: null,
      attendees: [
        { bookingId: seat.id, person: asPerson(ann), status: 'booked', waitPos: null },
        { bookingId: place.id, person: asPerson(bo), status: 'waitlisted', waitPos: 1 },
      ],
    });
  });

  it('promotes the first in line on a cancel, closes the gap and says so live', async () => {
    const [gym, ann, bo, cy] = await gymWith('Ann', 'Bo', 'Cy');
    const session = await createClass(gym, { capacity: 1 });
    const [seat, place] = await bookAll([ann, bo, cy], session);
    const inBox = await backend.listen(bo, ['box', gym.box.id]);
    const inClass = await backend.listen(cy, ['class', session.id]);

    assert.equal((await ann.post(`/bookings/${seat.id}/cancel`)).status, 'cancelled');

    assert.deepEqual(await lineUpOf(gym, session), ['Bo booked', 'Cy waitlisted 1']);
    const where = { boxId: gym.box.id, sessionId: session.id, date: '2027-03-01' };
    assert.deepEqual(await inBox.next('waitlist:promoted'), { ...where, bookingId: place.id });
    for (const listener of [inBox, inClass]) {
      const availability = await listener.next('availability', ({ version }) => version === 4);
      assert.deepEqual(availability, {
        ...where,
        capacity: 1,
        spotsLeft: 0,
        waitlistCount: 1,
        attendedCount: 0,
        version: 4,
      });
    }
    assert.ok(inClass.heard.every(({ event }) => event !== 'waitlist:promoted'));
  });

  it('refuses a second booking, an overlap in any box, a started class and a member with no plan', async () => {
    const [gym, ann] = await gymWith('Ann');
    const harbour = await backend.openGym({ name: 'Harbour', timeZone: 'Europe/Oslo' });
    await backend.enrol(harbour, ann);
    const evening = await createClass(gym);
    await book(ann, evening);

    await assert.rejects(book(ann, evening), { status: 409, code: 'already_booked' });
    await assert.rejects(book(ann, await createClass(gym, { start: at('18:30') })), {
      code: 'overlap',
      message: 'Overlaps your 18:00 class',
    });
    await assert.rejects(book(ann, await createClass(harbour)), {
      message: 'Overlaps your 18:00 class at Forge Fitness (UTC time)',
    });
    await assert.rejects(book(ann, await createClass(gym, { start: at('05:00') })), { code: 'class_started' });
    await assert.rejects(book(gym.admin, evening), { code: 'membership_none' });
    assert.equal((await book(ann, await createClass(gym, { start: at('19:00') }))).status, 'booked');
  });

  it('switches on the last class of a pass, even to an overlapping time', async () => {
    const gym = await backend.openGym();
    const ann = await backend.addAthlete(gym, 'Ann', { ...PASS, classCount: 1 });
    const [old, wanted] = [await createClass(gym), await createClass(gym, { start: at('18:30') })];
    const { id } = await book(ann, old);
    await assert.rejects(book(ann, await createClass(gym, { start: at('07:00') })), { code: 'membership_reserved' });

    const booking = await ann.post(`/bookings/${id}/switch`, { sessionId: wanted.id });

    assert.deepEqual([booking.sessionId, booking.status], [wanted.id, 'booked']);
    assert.deepEqual(await lineUpOf(gym, old), []);
    assert.deepEqual(await balanceOf(gym, ann), [1, 1]);
  });

  it('keeps the old seat when a switch fails, and says whether the waitlist is an option', async () => {
    const [gym, ann, bo] = await gymWith('Ann', 'Bo');
    const old = await createClass(gym, { start: at('07:00') });
    const { id } = await book(ann, old);

    for (const [start, code] of [
      [at('18:00'), 'class_full'],
      [at('07:30'), 'class_full_no_waitlist'],
      [at('18:00', '2027-03-02'), 'switch_other_day'],
    ]) {
      const full = await createClass(gym, { start, capacity: 1 });
      await book(bo, full);
      await assert.rejects(ann.post(`/bookings/${id}/switch`, { sessionId: full.id }), { status: 409, code });
      assert.deepEqual(await lineUpOf(gym, full), ['Bo booked']);
    }
    assert.deepEqual(await lineUpOf(gym, old), ['Ann booked']);
  });

  it('checks a member into a full class from 30 minutes before, and charges once', async () => {
    const [gym, ann, bo] = await gymWith('Ann', 'Bo');
    const { id } = await book(ann, await createClass(gym, { start: at('05:31'), capacity: 1 }));
    const checkIn = (person) => person.post(`/bookings/${id}/check-in`);

    await assert.rejects(checkIn(ann), { code: 'check_in_closed', message: 'Check-in opens at 05:01 on 1 Mar' });
    backend.clock.set(at('05:01'));
    await assert.rejects(checkIn(bo), { status: 403 });
    for (const person of [ann, ann, gym.admin]) assert.equal((await checkIn(person)).status, 'checked_in');

    assert.deepEqual(await balanceOf(gym, ann), [9, 0]);
    assert.equal((await readSchedule(gym, bo))[0].attendedCount, 1);
    await assert.rejects(ann.post(`/bookings/${id}/cancel`), { code: 'booking_closed' });
  });

  it("lets staff give an absent athlete's seat away, and add a spot for a walk-in", async () => {
    const [gym, ann, bo, cy] = await gymWith('Ann', 'Bo', 'Cy');
    const session = await createClass(gym, { capacity: 1 });
    const [seat, place] = await bookAll([ann, bo], session);
    const walkIn = (fields) => gym.admin.post(`/classes/${session.id}/walk-ins`, { userId: cy.id, ...fields });

    await gym.admin.put(`/bookings/${seat.id}/status`, { status: 'absent' });
    assert.deepEqual(await lineUpOf(gym, session), ['Ann absent', 'Bo waitlisted 1']);
    await gym.admin.put(`/bookings/${place.id}/status`, { status: 'booked' });
    await assert.rejects(walkIn(), { code: 'class_full' });
    await walkIn({ addSpot: true });

    assert.deepEqual(await lineUpOf(gym, session), ['Ann absent', 'Bo booked', 'Cy checked_in']);
    assert.equal((await ann.get(`/classes/${session.id}`)).capacity, 2);
  });

  it('keeps a series at its local time across a clock change', async () => {
    const gym = await backend.openGym({ timeZone: 'America/New_York' });
    await createSeries(gym, { times: ['06:00'] });
    const classes = await readSchedule(gym, gym.admin, '2027-03-08', '2027-03-15');
    assert.deepEqual(
      classes.map(({ start }) => start),
      [at('11:00', '2027-03-08'), at('10:00', '2027-03-15')],
    );
  });
});
