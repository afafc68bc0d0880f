import assert from 'node:assert/strict';
import { it } from 'node:test';
import { at, book, createClass, createWorkout, lineUpOf } from '../support/classes.js';
import { setAttendance } from '../support/community.js';
import { createPlan, grantAgain, grantPlan, MONTHLY, PASS, THREE_A_WEEK } from '../support/memberships.js';
import { describeContract } from './backends.js';

const ONE_A_WEEK = { ...THREE_A_WEEK, classesPerWeek: 1 };
const OPEN_GYM = { ...MONTHLY, name: 'Open Gym', classTypes: ['Open Gym'] };
const TRIAL = { ...MONTHLY, name: 'Trial', oncePerPerson: true };
const WEEK_FULL = { status: 409, code: 'membership_weekly_limit' };

const march = (day, time = '18:00') => at(time, `2027-03-${String(day).padStart(2, '0')}`);

describeContract('Plan rules', (backend) => {
  const joined = async (gym, name) => {
    const person = await backend.signUp(name);
    await person.post('/boxes/join', { code: gym.box.joinCode });
    return person;
  };

  const annWith = async (plan, { timeZone, ...carried } = {}) => {
    const gym = await backend.openGym(timeZone && { timeZone });
    const ann = await joined(gym, 'Ann');
    const membership = await grantPlan(gym, ann, plan, carried);
    const bookAt = async (start, fields) => book(ann, await createClass(gym, { start, ...fields }));
    const held = async () => (await ann.get(`/boxes/${gym.box.id}/memberships`)).items;
    const thisWeek = async () => (await held()).find(({ id }) => id === membership.id).thisWeek;
    return { gym: { ...gym, coach: gym.admin }, ann, membership, bookAt, held, thisWeek };
  };

  it('keeps the day of a month through renewals', async () => {
    backend.clock.set(at('09:00', '2027-01-31'));
    const { gym, membership } = await annWith(THREE_A_WEEK);
    const starts = [membership, await grantAgain(gym, membership), await grantAgain(gym, membership)].map(
      ({ start }) => start,
    );
    assert.deepEqual(starts, ['2027-01-31', '2027-02-28', '2027-03-31']);
  });

  it('counts check-ins and seats ahead but no absence, and lets a switch and a correction through', async () => {
    backend.clock.set(march(3, '05:00'));
    const { gym, ann, membership, bookAt, thisWeek } = await annWith(THREE_A_WEEK, { start: '2027-03-01' });
    const walkIn = async (day) =>
      gym.admin.post(`/classes/${(await createClass(gym, { start: march(day) })).id}/walk-ins`, {
        userId: ann.id,
        status: 'checked_in',
      });
    await walkIn(1);
    const tuesday = await setAttendance(gym, await walkIn(2), 'absent');
    const wednesday = await bookAt(march(3, '05:10'));
    const friday = await bookAt(march(5));
    assert.equal(await thisWeek(), 3);
    await assert.rejects(bookAt(march(6)), { ...WEEK_FULL, message: 'You have reached the limit of 3 classes a week' });
    await assert.rejects(walkIn(4), { ...WEEK_FULL, message: 'Ann has reached the limit of 3 classes a week' });
    await bookAt(march(8));

    const switchTo = async ({ id }, time) =>
      ann.post(`/bookings/${id}/switch`, { sessionId: (await createClass(gym, { start: march(5, time) })).id });
    const switched = await switchTo(friday, '07:00');
    assert.equal((await setAttendance(gym, tuesday, 'checked_in')).membershipId, membership.id);
    await switchTo(switched, '12:00');
    await ann.post(`/bookings/${wednesday.id}/check-in`);
    await grantAgain(gym, membership);
    assert.equal(await thisWeek(), 4);
  });

  it('lets a late result take its place in the week back from the newest booking, also across a renewal', async () => {
    const { gym, ann, membership, bookAt, thisWeek } = await annWith(ONE_A_WEEK, { end: '2027-03-02' });
    await grantAgain(gym, membership);
    const workoutId = (await createWorkout(gym)).id;
    const { sessionId } = await bookAt(march(1, '05:01'), { durationMin: 5, workoutId });
    backend.clock.set(march(1, '05:07'));
    const friday = { id: (await bookAt(march(5), { capacity: 1 })).sessionId };
    await book(await backend.addAthlete(gym, 'Bo'), friday);
    await ann.post('/results', { sessionId, scoreSec: 200, rx: true });
    assert.deepEqual([await thisWeek(), await lineUpOf(gym, friday)], [1, ['Bo booked']]);
  });

  it('counts a waitlist place, so that moving up needs no room', async () => {
    const { gym, ann, bookAt, thisWeek } = await annWith(ONE_A_WEEK);
    const bo = await backend.addAthlete(gym, 'Bo');
    const full = await createClass(gym, { capacity: 1 });
    const seat = await book(bo, full);
    await book(ann, full);
    await assert.rejects(bookAt(march(2)), WEEK_FULL);
    await bo.post(`/bookings/${seat.id}/cancel`);
    assert.deepEqual([await lineUpOf(gym, full), await thisWeek()], [['Ann booked'], 1]);
  });

  it('carries the count over a renewal in mid-week', async () => {
    backend.clock.set(march(7, '05:00'));
    const { gym, ann, membership, bookAt } = await annWith(ONE_A_WEEK, { start: '2027-02-02' });
    const monday = await createClass(gym, { start: march(1, '00:00') });
    await gym.admin.post(`/classes/${monday.id}/walk-ins`, { userId: ann.id, status: 'checked_in' });
    assert.equal((await grantAgain(gym, membership)).thisWeek, 1);
    await assert.rejects(bookAt(march(7, '23:30')), WEEK_FULL);
  });

  it("goes by the box's week, also over a clock change", async () => {
    const { bookAt } = await annWith(ONE_A_WEEK, { timeZone: 'America/New_York' });
    await bookAt('2027-03-08T00:00:00-05:00');
    await bookAt('2027-03-07T23:00:00-05:00');
    await assert.rejects(bookAt('2027-03-14T23:00:00-04:00'), WEEK_FULL);
    await bookAt('2027-03-15T00:00:00-04:00');
  });

  it('lets a pass pay beyond the limit, and a new plan take over only what fits', async () => {
    const { gym, ann, membership: pass, bookAt, held } = await annWith(PASS);
    for (const day of [1, 2, 8]) await bookAt(march(day));
    await grantPlan(gym, ann, ONE_A_WEEK);
    assert.equal((await bookAt(march(3))).membershipId, pass.id);
    assert.deepEqual(
      (await held()).map(({ reserved }) => reserved),
      [2, 2],
    );
  });

  it('cancels a class that moves into a full week, and keeps one that moves within its own', async () => {
    const { gym, bookAt } = await annWith(ONE_A_WEEK);
    const [moved, kept] = [await bookAt(march(2)), await bookAt(march(12))].map(({ sessionId: id }) => ({ id }));
    await gym.admin.patch(`/classes/${moved.id}`, { start: march(7) });
    assert.deepEqual(await lineUpOf(gym, moved), ['Ann booked']);
    await gym.admin.patch(`/classes/${moved.id}`, { start: march(8) });
    assert.deepEqual([await lineUpOf(gym, moved), await lineUpOf(gym, kept)], [[], ['Ann booked']]);
  });

  it('covers only its class types, however they are spelt, and follows a change of type', async () => {
    const { gym, ann, bookAt, held } = await annWith(OPEN_GYM);
    await assert.rejects(bookAt(march(1)), {
      code: 'membership_class_type',
      message: 'Your membership does not cover WOD, only Open Gym',
    });
    const seats = [await bookAt(march(2), { type: 'open gym' }), await bookAt(march(3), { type: 'Open-Gym' })];
    const dropIn = await grantPlan(gym, ann, { ...PASS, classCount: 1 });
    for (const { sessionId } of seats) await gym.admin.patch(`/classes/${sessionId}`, { type: 'WOD' });
    assert.equal((await held()).find(({ id }) => id === dropIn.id).reserved, 1);
    assert.deepEqual(await Promise.all(seats.map(({ sessionId: id }) => lineUpOf(gym, { id }))), [['Ann booked'], []]);
  });

  it('gives its holders a type that is added to their plan, and takes none away', async () => {
    const { gym, membership, bookAt, held } = await annWith(OPEN_GYM);
    for (const classTypes of [['Open Box'], ['Open Box', 'Open Gym'], null]) {
      await gym.admin.put(`/plans/${membership.planId}`, { ...OPEN_GYM, classTypes });
      assert.deepEqual((await held())[0].classTypes, ['Open Gym', 'Open Box']);
    }
    await bookAt(march(1), { type: 'Open Box' });
  });

  it('sells a trial once to each person', async () => {
    const gym = await backend.openGym();
    const ann = await joined(gym, 'Ann');
    const trial = { userId: ann.id, planId: (await createPlan(gym, TRIAL)).id };
    const ask = (person) => person.post(`/boxes/${gym.box.id}/memberships`, { planId: trial.planId });
    const request = await ask(ann);
    await assert.rejects(ask(ann), { code: 'already_requested' });
    await assert.rejects(grantAgain(gym, trial), { message: 'Ann has already requested Trial. Activate that request' });
    await gym.admin.post(`/memberships/${request.id}/activate`);
    await assert.rejects(ask(ann), {
      code: 'once_per_person',
      message: 'You have already had Trial, which is once per person',
    });
    await assert.rejects(grantAgain(gym, trial), { code: 'once_per_person' });
    assert.equal((await ask(await joined(gym, 'Bo'))).status, 'pending');
  });

  it('shows an unlisted plan only to its holder, who can ask for it again', async () => {
    const { gym, ann, membership } = await annWith({ ...MONTHLY, name: 'Friends', listed: false });
    const bo = await joined(gym, 'Bo');
    const shelves = async (person) => {
      const { items, unlisted } = await person.get(`/boxes/${gym.box.id}/plans`);
      return [items, unlisted.map(({ name }) => name)];
    };
    const ask = (person) => person.post(`/boxes/${gym.box.id}/memberships`, { planId: membership.planId });
    assert.deepEqual(await shelves(bo), [[], []]);
    await assert.rejects(ask(bo), { status: 404 });
    assert.deepEqual(await shelves(ann), [[], ['Friends']]);
    assert.equal((await ask(ann)).status, 'pending');
  });
});
