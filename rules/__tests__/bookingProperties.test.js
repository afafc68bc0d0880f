import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertBookingInvariants } from '../../test/support/bookingInvariants.js';
import { at } from '../../test/support/classes.js';
import { changeClasses } from '../src/booking/classChanges.js';
import { recheckCoverage, withdraw } from '../src/booking/coverage.js';
import { settleDebt, waiveDebt } from '../src/booking/debts.js';
import { byId } from '../src/booking/decide.js';
import { cancelledByCheckIn } from '../src/booking/lateCheckIn.js';
import { book, cancel, checkIn, switchClass } from '../src/booking/member.js';
import { isOwed, tallyOf } from '../src/booking/seats.js';
import { setStatus, walkIn } from '../src/booking/staff.js';
import { hasEnded, hasStarted } from '../src/classTimes.js';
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
    desk.run('coach', walkIn, {
      userId,
      sessionId,
      status: 'checked_in',
      addSpot: number % 3 === 0,
      owing: number % 2 === 0,
    }),
  settle: (desk, { number }) => {
    const owed = desk.world.bookings.find(isOwed);
    return owed && desk.run('admin', pick([settleDebt, waiveDebt], number), { bookingId: owed.id });
  },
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

const balancesOf = ({ memberships }) => new Map(memberships.map(({ id, classesLeft }) => [id, classesLeft]));

const assertLedgerAddsUp = (world, before, { ledger }) => {
  const running = new Map(before);
  for (const { membershipId, change, balance } of ledger) {
    assert.ok(balance >= 0 && balance === running.get(membershipId) + change);
    running.set(membershipId, balance);
  }
  assert.deepEqual(running, balancesOf(world));
};

test('no run of member, coach and admin actions breaks a rule', () => {
  const effective = new Set();
  const property = fc.property(fc.array(anyAction, { minLength: 30, maxLength: 80 }), (actions) => {
    const desk = smallGym();
    for (const action of actions) {
      const [name] = action;
      const worth = worthOfPasses(desk.world);
      const balances = balancesOf(desk.world);
      const outcome = attempt(desk, action);
      assertBookingInvariants({ ...desk.world, now: desk.now });
      if (name !== 'shrink') assert.deepEqual(worthOfPasses(desk.world), worth);
      if (!outcome) continue;

      if (name !== 'shrink') assertLedgerAddsUp(desk.world, balances, outcome);
      if ((name === 'settle' ? outcome.ledger : outcome.changes).length > 0) effective.add(name);
      if (name !== 'setStatus') assertNobodySkipped(desk.world, outcome);
      for (const { id, tally } of outcome.sessions) {
        assert.deepEqual(tally, tallyOf(desk.world.bookings.filter(({ sessionId }) => sessionId === id)));
      }
    }
  });
  fc.assert(property, { seed: 20270301, numRuns: 400 });
  assert.deepEqual([...effective, 'wait'].sort(), Object.keys(ACTIONS).sort());
});

const anyHistory = fc.array(anyAction, { minLength: 10, maxLength: 60 });

const gymAfter = (actions) => {
  const desk = smallGym();
  for (const action of actions) attempt(desk, action);
  return desk;
};

test('whatever came before, a class that has ended and a waitlist that has started stop no booking', () => {
  const gaveWay = new Set();
  const property = fc.property(anyHistory, (actions) => {
    const desk = gymAfter(actions);
    const { world, now } = desk;
    const blocksNothing = ({ status, sessionId }) =>
      (status === 'waitlisted' ? hasStarted : hasEnded)(byId(world.classes, sessionId), now);
    const far = Array.from({ length: 6 }, (_, day) => desk.addClass(at('18:00', `2027-04-0${day + 1}`)));

    for (const userId of ['Ann', 'Cy', 'Ed']) {
      const pass = world.memberships.find((membership) => membership.userId === userId);
      if (pass.status !== 'active' || pass.end) continue;
      const open = world.bookings.filter(
        ({ membershipId, status }) => membershipId === pass.id && ['booked', 'waitlisted'].includes(status),
      );
      const free = pass.classesLeft - open.filter((booking) => !blocksNothing(booking)).length;
      for (const session of far.slice(0, free)) desk.book(userId, session);
      assert.throws(() => desk.book(userId, far[free]), { code: /^membership_/ });
      for (const { status } of open.filter(blocksNothing)) gaveWay.add(status);
    }
    for (const { id, userId } of world.bookings.filter(({ status }) => status === 'waitlisted')) {
      assert.equal(desk.run(userId, cancel, { bookingId: id }).answer.status, 'cancelled');
    }
  });
  fc.assert(property, { seed: 20270301, numRuns: 400 });
  assert.deepEqual([...gaveWay].sort(), ['booked', 'waitlisted']);
});

test('a late check-in is always kept, costs one class and one booking at most, and its undoing gives back no more', () => {
  const endings = new Set();
  const property = fc.property(anyHistory, fc.array(fc.boolean(), { maxLength: 4 }), (actions, attendsNext) => {
    const desk = gymAfter([...actions, ['wait', 0, 0, 3]]);
    const { world, now } = desk;
    for (const [day, attends] of attendsNext.entries()) {
      desk.addClass(at('18:00', `2027-04-0${day + 1}`));
      for (const who of NAMES.keys()) attempt(desk, [attends ? 'walkIn' : 'book', who, world.classes.length - 1, 0]);
    }
    desk.addMembership('Cy', { classesLeft: 1 });
    const mark = (bookingId, status) => {
      const balances = balancesOf(world);
      const outcome = desk.run('coach', setStatus, { bookingId, status });
      assertBookingInvariants({ ...world, now });
      assertLedgerAddsUp(world, balances, outcome);
      return outcome;
    };

    const isMissed = ({ status, sessionId }) => status === 'booked' && hasEnded(byId(world.classes, sessionId), now);
    for (const { id, userId } of world.bookings.filter(isMissed)) {
      const before = balancesOf(world);
      const warned = desk.run('coach', cancelledByCheckIn, id).answer;
      const { answer, ledger, bookings, notices } = mark(id, 'checked_in');
      const displaced = bookings.filter((booking) => booking.userId === userId && booking.id !== id);
      assert.equal(answer.status, 'checked_in');
      assert.ok(displaced.length <= ledger.length && ledger.length <= 1);
      assert.deepEqual(
        notices.filter(({ data }) => data.reason === 'late_check_in').map(({ data }) => data.sessionId),
        displaced.filter(({ status }) => status === 'cancelled').map(({ sessionId }) => sessionId),
      );
      assert.equal(warned?.sessionId, displaced.find(({ status }) => status === 'cancelled')?.sessionId);
      endings.add(answer.membershipId ? (displaced[0]?.status ?? 'paid') : 'free');

      mark(id, 'absent');
      assert.deepEqual(balancesOf(world), before);
    }
  });
  fc.assert(property, { seed: 20270301, numRuns: 300 });
  for (const ending of ['paid', 'free', 'booked', 'cancelled']) assert.ok(endings.has(ending), ending);
});
