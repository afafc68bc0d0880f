import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertBookingInvariants } from '../../test/support/bookingInvariants.js';
import { at } from '../../test/support/classes.js';
import { invitationsLeft, mergedDetails } from '../src/addedPeople.js';
import { mergeBookings } from '../src/booking/merge.js';
import { setAthleteStatus } from '../src/booking/staff.js';
import { isNewcomer } from '../src/boxPeople.js';
import { Refusal } from '../src/refusal.js';
import { createDesk } from './support/desk.js';

const person = (fields) => ({
  name: 'Nora Berg',
  joinedAt: at('05:00'),
  hasAccount: false,
  contactName: null,
  contactEmail: null,
  phone: null,
  memberSince: null,
  veteran: false,
  guest: false,
  ...fields,
});

test('guests and veterans are no newcomers', () => {
  const people = [{}, { guest: true }, { veteran: true }, { memberSince: '2020-01-06' }, { memberSince: '2027-02-25' }];
  assert.deepEqual(
    people.map((fields) => isNewcomer(person(fields), '2027-03-01', 'UTC')),
    [true, false, false, false, true],
  );
});

test("an account keeps the earlier first day, and a member's contact details over a guest's", () => {
  const added = person({ contactEmail: 'nora@example.com', joinedAt: at('05:00', '2027-01-04') });
  const { contactName, email, memberSince } = mergedDetails(added, person({ hasAccount: true }), 'UTC');
  assert.deepEqual([contactName, email, memberSince], ['Nora Berg', 'nora@example.com', '2027-01-04']);
  const account = person({ hasAccount: true, contactName, contactEmail: email, memberSince });
  const guest = person({ name: 'Nora', guest: true, phone: '555 0100', joinedAt: at('05:00', '2026-06-01') });
  assert.deepEqual(mergedDetails(guest, account, 'UTC'), {
    contactName,
    email,
    memberSince,
    phone: '555 0100',
    veteran: false,
    guest: false,
  });
});

test('the limit on invitations says when it lifts', () => {
  assert.equal(invitationsLeft({ count: 499 }, at('06:00')), 1);
  assert.throws(() => invitationsLeft({ count: 500, firstAt: at('05:00') }, at('06:00')), { retryAfterSec: 23 * 3600 });
});

test('after any merge one person can hold all the bookings, and every check-in is charged once', () => {
  const reasons = new Set();
  const move = fc.tuple(
    fc.constantFrom('from', 'into', 'third'),
    fc.nat(3),
    fc.constantFrom('book', 'book', 'checked_in', 'absent'),
  );
  const property = fc.property(fc.array(move, { minLength: 6, maxLength: 20 }), fc.boolean(), (moves, isOver) => {
    const desk = createDesk();
    const classes = ['06:00', '06:30', '07:00', '09:00'].map((time) => desk.addClass(at(time), { capacity: 2 }));
    for (const userId of ['from', 'into', 'third']) desk.addMembership(userId, { classesLeft: 3 });
    for (const [userId, index, status] of moves) {
      try {
        desk.book(userId, classes[index]);
        if (status !== 'book') desk.run('coach', setAthleteStatus, { sessionId: classes[index].id, userId, status });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }
    if (isOver) desk.now = at('12:00');
    const { dropped } = desk.run('admin', mergeBookings, { fromId: 'from', intoId: 'into' }).answer;
    for (const { reason } of dropped) reasons.add(reason);

    const bookings = desk.world.bookings.map((each) => (each.userId === 'from' ? { ...each, userId: 'into' } : each));
    assertBookingInvariants({ ...desk.world, bookings, now: desk.now });
    for (const { id, classesLeft } of desk.world.memberships) {
      const paid = bookings.filter(({ status, membershipId }) => status === 'checked_in' && membershipId === id);
      assert.equal(classesLeft + paid.length, 3);
    }
  });
  fc.assert(property, { seed: 36, numRuns: 400 });
  assert.equal(reasons.size, 2);
});
