import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertBookingInvariants } from '../../test/support/bookingInvariants.js';
import { at } from '../../test/support/classes.js';
import { changeClasses } from '../src/booking/classChanges.js';
import { recheckCoverage, withdraw } from '../src/booking/coverage.js';
import { book, cancel, checkIn, switchClass } from '../src/booking/member.js';
import { tallyOf } from '../src/booking/seats.js';
import { setStatus, walkIn } from '../src/booking/staff.js';
import { Refusal } from '../src/refusal.js';
import { epochMs, MINUTE_MS } from '../src/time.js';
import { createDesk } from './support/desk.js';

const NAMES = ['Ann', 'Bo', 'Cy', 'Di', 'Ed'];
const STARTS = [
  at('05:20'),
  at('06:00'),
  at('07:00'),
  at('12:00'),
  at('06:00', '2027-03-02'),
  at('06:00', '2027-03-03'),
];

const pick = (list, number) => list[number % list.length];

const smallGym = () => {
  const desk = createDesk();
  STARTS.forEach((start, index) => desk.addClass(start, { capacity: 1 + (index % 2) }));
  NAMES.forEach((name, index) =>
    desk.addMembership(name, { classesLeft: 1 + index, end: pick([null, '2027-03-02'], index) }),
  );
  desk.addMembership('Ann', { end: '2027-03-01' });
  desk.addMembership('Bo', { classesLeft: 1 });
  return desk;
};

const asOwner =
  (step) =>
  (desk, { booking, sessionId }) =>
    booking && desk.run(booking.userId, step, { bookingId: booking.id, sessionId });
const edit =
  (fieldsOf) =>
  (desk, { sessionId, number }) =>
    desk.run('admin', changeClasses, { edits: [{ id: sessionId, ...fieldsOf(number) }] });

const ACTIONS = {
  book: (desk, { userId, sessionId }) => desk.run(userId, book, { sessionId, userId }),
  cancel: asOwner(cancel),
  switch: asOwner(switchClass),
  checkIn: asOwner(checkIn),
  setStatus: (desk, { booking, number }) => {
    const status = pick(['booked', 'checked_in', 'absent', 'cancelled'], number);
    return booking && desk.run('coach', setStatus, { bookingId: booking.id, status, addSpot: number % 3 === 0 });
  },
  walkIn: (desk, { userId, sessionId, number }) =>
    desk.run('coach', walkIn, { userId, sessionId, status: 'checked_in', addSpot: number % 3 === 0 }),
  resize: edit((number) => ({ capacity: 1 + (number % 3) })),
  move: edit((number) => ({ start: pick(STARTS, number) })),
  remove: (desk, { sessionId }) =>
    desk.world.classes.length > 4 && desk.run('admin', changeClasses, { removedIds: [sessionId] }),
  shrink: (desk, { membership, number }) => {
    Object.assign(
      membership,
      pick([{ status: 'expired' }, { end: '2027-03-01' }, { classesLeft: membership.classesLeft && 1 }], number),
    );
    return desk.run(null, recheckCoverage, { userId: membership.userId });
  },
  leave: (desk, { userId }) => desk.run(null, withdraw, { userId }),
  wait: (desk, { number }) => {
    desk.now = new Date(epochMs(desk.now) + pick([10, 30, 60, 600], number) * MINUTE_MS).toISOString();
  },
};

const anyAction = fc.tuple(
  fc.oneof(fc.constant('book'), fc.constantFrom(...Object.keys(ACTIONS))),
  fc.nat(999),
  fc.nat(999),
  fc.nat(999),
);

const attempt = (desk, [name, who, where, number]) => {
  const { classes, bookings, memberships } = desk.world;
  const choice = { userId: pick(NAMES, who), booking: pick(bookings, who), membership: pick(memberships, who) };
  try {
    return ACTIONS[name](desk, { ...choice, sessionId: pick(classes, where).id, number });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
};

/** What each pass has left plus what it has paid for. */
const worthOfPasses = ({ memberships, bookings }) =>
  memberships
    .filter(({ classesLeft }) => classesLeft != null)
    .map(
      ({ id, classesLeft }) =>
        classesLeft + bookings.filter((each) => each.membershipId === id && each.status === 'checked_in').length,
    );

const assertNobodySkipped = ({ bookings }, { changes }) => {
  for (const { bookingId, sessionId } of changes.filter(({ from, to }) => from === 'waitlisted' && to === 'booked')) {
    const earlier = bookings.slice(
      0,
      bookings.findIndex(({ id }) => id === bookingId),
    );
    assert.ok(!earlier.some((booking) => booking.sessionId === sessionId && booking.status === 'waitlisted'));
  }
};

test('no run of member, coach and admin actions breaks a rule', () => {
  const effective = new Set();
  const property = fc.property(fc.array(anyAction, { minLength: 30, maxLength: 80 }), (actions) => {
    const desk = smallGym();
    for (const action of actions) {
      const [name] = action;
      const worth = worthOfPasses(desk.world);
      const outcome = attempt(desk, action);
      assertBookingInvariants({ ...desk.world, now: desk.now });
      if (name !== 'shrink') assert.deepEqual(worthOfPasses(desk.world), worth);
      if (!outcome) continue;

      if (outcome.changes.length > 0) effective.add(name);
      if (name !== 'setStatus') assertNobodySkipped(desk.world, outcome);
      for (const { id, tally } of outcome.sessions) {
        assert.deepEqual(tally, tallyOf(desk.world.bookings.filter(({ sessionId }) => sessionId === id)));
      }
    }
  });
  fc.assert(property, { seed: 20270301, numRuns: 400 });
  assert.deepEqual([...effective, 'wait'].sort(), Object.keys(ACTIONS).sort());
});
