import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertBookingInvariants, assertWeeklyLimits } from '../../test/support/bookingInvariants.js';
import { at, MONDAY } from '../../test/support/classes.js';
import { MONTHLY } from '../../test/support/memberships.js';
import { changeClasses } from '../src/booking/classChanges.js';
import { previewCoverage, recheckCoverage } from '../src/booking/coverage.js';
import { byId } from '../src/booking/decide.js';
import { book, cancel, checkIn, switchClass } from '../src/booking/member.js';
import { setStatus, walkIn } from '../src/booking/staff.js';
import { planInput } from '../src/inputs/memberships.js';
import { addPause, membershipsAfter } from '../src/pauses.js';
import { parseInput, Refusal } from '../src/refusal.js';
import { addDays, epochMs, MINUTE_MS } from '../src/time.js';
import { createDesk } from './support/desk.js';

const on = (day, time = '18:00') => at(time, addDays(MONDAY, day));
const pick = (list, number) => list[number % list.length];

test("a plan's class types are kept once each, and its length has one unit", () => {
  const typesOf = (classTypes) => parseInput(planInput, { ...MONTHLY, classTypes }).classTypes;
  assert.deepEqual(
    [typesOf([' Open  Gym', 'open-gym', 'WOD']), typesOf([]), typesOf(null)],
    [['Open Gym', 'WOD'], null, null],
  );
  assert.throws(() => parseInput(planInput, { ...MONTHLY, durationMonths: 1 }), /days or months, not both/);
});

test('the membership that costs the member least pays', () => {
  const desk = createDesk();
  const pass = desk.addMembership('Ann', { planId: 'pass', classesLeft: 5 });
  const any = desk.addMembership('Ann', { planId: 'any', classesPerWeek: 1 });
  const lifting = desk.addMembership('Ann', { planId: 'lifting', classesPerWeek: 1, classTypes: ['Lifting'] });
  const openGym = desk.addMembership('Ann', { planId: 'open', classTypes: ['Open Gym'] });
  const payers = ['Open Gym', 'Lifting', 'Lifting', 'Lifting'].map(
    (type, day) => desk.book('Ann', desk.addClass(on(day), { type })).membershipId,
  );
  assert.deepEqual(payers, [openGym.id, lifting.id, any.id, pass.id]);
});

test("a missed class frees its place in the week, and a coach's late check-in takes nothing from a pass or a booking", () => {
  const desk = createDesk();
  const weekly = desk.addMembership('Ann', { planId: 'weekly', classesPerWeek: 1 });
  desk.addMembership('Ann', { planId: 'pass', classesLeft: 5 });
  const missed = desk.book('Ann', desk.addClass(on(0)));
  desk.now = on(1);
  assert.equal(desk.book('Ann', desk.addClass(on(2))).membershipId, weekly.id);
  const { bookings, ledger } = desk.run('coach', setStatus, { bookingId: missed.id, status: 'checked_in' });
  assert.deepEqual([bookings.map(({ membershipId }) => membershipId), ledger], [[weekly.id], []]);
});

test("a member's own late check-in in a full week goes to a pass, or displaces a booking, or is owed", () => {
  const checkInAt = (now, pass) => {
    const desk = createDesk();
    desk.addMembership('Ann', { planId: 'weekly', classesPerWeek: 1 });
    if (pass) desk.addMembership('Ann', pass);
    const missed = desk.book('Ann', desk.addClass(on(0)));
    desk.now = on(1);
    const next = desk.book('Ann', desk.addClass(on(2)));
    desk.book('Ann', desk.addClass(on(7)));
    desk.now = now;
    if (now === on(2)) desk.run('Ann', checkIn, { bookingId: next.id });
    const { answer, ledger, notices } = desk.run('Ann', setStatus, { bookingId: missed.id, status: 'checked_in' });
    assertWeeklyLimits({ ...desk.world, now });
    return { charged: ledger.length, cancelled: notices.map(({ data }) => data.start), owing: Boolean(answer.owing) };
  };
  assert.deepEqual(checkInAt(on(1), { planId: 'pass', classesLeft: 5 }), { charged: 1, cancelled: [], owing: false });
  assert.deepEqual(checkInAt(on(1)), { charged: 0, cancelled: [on(2)], owing: false });
  assert.deepEqual(checkInAt(on(2)), { charged: 0, cancelled: [], owing: true });
});

test('a waitlist place in a class that has started has no place in the week to hand on', () => {
  const desk = createDesk();
  const full = desk.addClass(on(0, '06:00'), { capacity: 1 });
  const [, place] = ['Bo', 'Ann'].map((name) => {
    desk.addMembership(name, { planId: 'weekly', classesPerWeek: 1 });
    return desk.book(name, full);
  });
  desk.now = full.start;
  desk.book('Ann', desk.addClass(on(1)));
  const tonight = { bookingId: place.id, sessionId: desk.addClass(on(0)).id };
  assert.throws(() => desk.run('Ann', switchClass, tonight), { code: 'membership_weekly_limit' });
});

const NAMES = ['Ann', 'Bo', 'Cy', 'Di'];
const TYPES = ['WOD', 'WOD', 'Open Gym'];
const STARTS = [on(0, '05:20'), on(0), on(1), on(3, '07:00'), on(3), on(6), on(7, '07:00'), on(7), on(9)];

const smallGym = () => {
  const desk = createDesk();
  const hold = (name, fields) => desk.addMembership(name, { name: fields.planId, pauses: [], ...fields });
  STARTS.forEach((start, index) => desk.addClass(start, { type: pick(TYPES, index), capacity: 1 + (index % 2) }));
  hold('Ann', { planId: 'twice', classesPerWeek: 2, end: '2027-03-02' });
  hold('Ann', { planId: 'twice', classesPerWeek: 2, start: '2027-03-03', end: '2027-04-02' });
  hold('Bo', { planId: 'once', classesPerWeek: 1, classTypes: ['WOD'], end: '2027-03-31' });
  hold('Bo', { planId: 'pass', classesLeft: 2 });
  hold('Cy', { planId: 'slow pass', classesPerWeek: 2, classesLeft: 3 });
  hold('Cy', { planId: 'open gym', classesPerWeek: 1, classTypes: ['Open Gym'], end: '2027-03-31' });
  hold('Di', { planId: 'wod', classTypes: ['WOD'], end: '2027-03-31' });
  return desk;
};

const asOwner =
  (step) =>
  (desk, { booking, sessionId }) =>
    booking && desk.run(booking.userId, step, { bookingId: booking.id, sessionId });
const mark =
  (status) =>
  (desk, { booking }) =>
    booking && desk.run('coach', setStatus, { bookingId: booking.id, status });
const edit =
  (fieldsOf) =>
  (desk, { sessionId, number }) =>
    desk.run('admin', changeClasses, { edits: [{ id: sessionId, ...fieldsOf(number) }] });

/** Fails unless the pause cancels just what its preview said. */
const pause = (desk, { userId, number }) => {
  const memberships = desk.world.memberships.filter((each) => each.userId === userId);
  const from = addDays(MONDAY, number % 9);
  const context = { memberships, checkInDates: [], today: desk.now.slice(0, 10) };
  const change = addPause(pick(memberships, number), { from, to: addDays(from, number % 4) }, context);
  const preview = desk.preview(previewCoverage, { userId, memberships: membershipsAfter(memberships, change) });
  for (const changed of change.changed) Object.assign(byId(memberships, changed.id), changed);
  const outcome = desk.run(null, recheckCoverage, { userId });
  const classesOf = (bookings) => bookings.map(({ sessionId }) => sessionId).sort();
  assert.deepEqual(
    classesOf(outcome.changes.filter(({ to }) => to === 'cancelled')),
    classesOf(preview.filter(({ movesTo }) => !movesTo)),
  );
  return outcome;
};

const ACTIONS = {
  book: (desk, { userId, sessionId }) => desk.run(userId, book, { sessionId, userId }),
  cancel: asOwner(cancel),
  switch: asOwner(switchClass),
  checkIn: asOwner(checkIn),
  logResult: (desk, { booking }) =>
    booking?.status === 'booked' &&
    byId(desk.world.classes, booking.sessionId).start <= desk.now &&
    desk.run(booking.userId, setStatus, { bookingId: booking.id, status: 'checked_in' }),
  absent: mark('absent'),
  // For someone on the roster it would be a correction.
  walkIn: (desk, { userId, sessionId }) =>
    !desk.world.bookings.some((each) => each.userId === userId && each.sessionId === sessionId) &&
    desk.run('coach', walkIn, { userId, sessionId, status: 'booked' }),
  move: edit((number) => ({ start: pick(STARTS.slice(3), number) })),
  retype: edit((number) => ({ type: pick(TYPES, number) })),
  pause,
  wait: (desk, { number }) => {
    const later = epochMs(desk.now) + pick([10, 60, 760], number) * MINUTE_MS;
    desk.now = new Date(Math.min(later, epochMs(on(2)))).toISOString();
  },
};
const CORRECTIONS = { rebook: mark('booked'), checkInByStaff: mark('checked_in') };

const anyRunOf = (actions) =>
  fc.array(
    fc.tuple(
      fc.oneof(fc.constant('book'), fc.constantFrom(...Object.keys(actions))),
      fc.nat(999),
      fc.nat(999),
      fc.nat(999),
    ),
    { minLength: 30, maxLength: 70 },
  );

/** The outcome, or the refusal. */
const attempt = (run) => {
  try {
    return run();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
};

const play = (desk, [name, who, where, number]) => {
  const { classes, bookings } = desk.world;
  const choice = { userId: pick(NAMES, who), booking: pick(bookings, who), sessionId: pick(classes, where).id, number };
  return attempt(() => (ACTIONS[name] ?? CORRECTIONS[name])(desk, choice));
};

test('short of a correction, nothing exceeds a weekly limit, and nothing books an uncovered type or a paused day', () => {
  const seen = new Set();
  const property = fc.property(anyRunOf(ACTIONS), (actions) => {
    const desk = smallGym();
    for (const action of actions) {
      const { code, notices = [] } = play(desk, action) || {};
      assertBookingInvariants({ ...desk.world, now: desk.now });
      assertWeeklyLimits({ ...desk.world, now: desk.now });
      for (const word of [code, ...notices.map(({ kind, data }) => data.reason ?? kind)]) seen.add(word);
    }
  });
  fc.assert(property, { seed: 20270302, numRuns: 300 });
  for (const rule of ['weekly_limit', 'class_type', 'paused'])
    assert.ok(seen.has(rule) && seen.has(`membership_${rule}`), rule);
  assert.ok(seen.has('waitlist_promoted'));
});

test('even after corrections, a seat is never lost to its own limit, and can be switched', () => {
  const property = fc.property(anyRunOf({ ...ACTIONS, ...CORRECTIONS }), (actions) => {
    const desk = smallGym();
    for (const action of actions) play(desk, action);
    for (const userId of NAMES) assert.deepEqual(desk.run(null, recheckCoverage, { userId }).changes, []);
    for (const { id, userId, sessionId } of desk.world.bookings.filter(({ status }) => status === 'booked')) {
      const { start, type } = byId(desk.world.classes, sessionId);
      const twin = desk.addClass(start, { type });
      if (start > desk.now) desk.run(userId, switchClass, { bookingId: id, sessionId: twin.id });
    }
  });
  fc.assert(property, { seed: 20270303, numRuns: 300 });
});
