import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at } from '../../test/support/classes.js';
import { changeClasses } from '../src/booking/classChanges.js';
import { setStatus, walkIn } from '../src/booking/staff.js';
import { createDesk } from './support/desk.js';

/** Ann's 07:00 class has ended with no check-in. */
const afterMissedClass = (classesLeft) => {
  const desk = createDesk();
  const pass = desk.addMembership('Ann', { classesLeft, end: '2027-03-31' });
  const missed = desk.book('Ann', desk.addClass(at('07:00')));
  desk.now = at('08:00');
  const mark = ({ id }, status) => desk.run('coach', setStatus, { bookingId: id, status });
  const bookAt = (...when) => desk.book('Ann', desk.addClass(at(...when)));
  return { desk, pass, missed, mark, bookAt, statuses: () => desk.world.bookings.map(({ status }) => status) };
};

test('a late check-in takes its class from the booking made last, not from the latest class', () => {
  const { pass, missed, mark, bookAt, statuses } = afterMissedClass(2);
  bookAt('18:00', '2027-03-05');
  bookAt('18:00');
  mark(missed, 'checked_in');
  assert.deepEqual([statuses(), pass.classesLeft], [['checked_in', 'booked', 'cancelled'], 1]);
});

test('the newer booking moves to another pass where there is one, and nobody is told', () => {
  const { desk, pass, missed, mark, bookAt, statuses } = afterMissedClass(1);
  bookAt('18:00');
  const spare = desk.addMembership('Ann', { classesLeft: 5 });
  mark(missed, 'absent');
  assert.deepEqual(mark(missed, 'checked_in').notices, []);
  assert.deepEqual([statuses(), pass.classesLeft, spare.classesLeft], [['checked_in', 'booked'], 0, 5]);
  assert.equal(desk.world.bookings[1].membershipId, spare.id);
});

test('an unlimited plan pays for a late check-in, and the pass keeps its class', () => {
  const { desk, pass, missed, mark } = afterMissedClass(1);
  const unlimited = desk.addMembership('Ann', { end: '2027-03-01' });
  assert.deepEqual([mark(missed, 'checked_in').answer.membershipId, pass.classesLeft], [unlimited.id, 1]);
});

test('a class that is spent is not charged to the next pass', () => {
  const { desk, missed, mark, bookAt } = afterMissedClass(1);
  mark(bookAt('08:15'), 'checked_in');
  desk.addMembership('Ann', { classesLeft: 10 });
  const { answer, ledger } = mark(missed, 'checked_in');
  assert.deepEqual([answer.status, answer.membershipId, ledger], ['checked_in', null, []]);
});

test('a late check-in is kept after the pass was ended', () => {
  const { pass, missed, mark } = afterMissedClass(3);
  pass.status = 'expired';
  assert.deepEqual([mark(missed, 'checked_in').answer.status, pass.classesLeft], ['checked_in', 3]);
});

test('a walk-in to a class that has ended needs a free class, and takes none from a booking', () => {
  const { desk, bookAt } = afterMissedClass(1);
  bookAt('18:00');
  const { id: sessionId } = desk.addClass(at('06:00'));
  for (const status of ['booked', 'checked_in']) {
    assert.throws(() => desk.run('coach', walkIn, { sessionId, userId: 'Ann', status }), {
      code: 'membership_reserved',
    });
  }
});

test('a missed class that is put off until later never shares a last class with a newer booking', () => {
  const { desk, missed, bookAt, statuses } = afterMissedClass(1);
  bookAt('18:00');
  desk.run('admin', changeClasses, { edits: [{ id: missed.sessionId, start: at('20:00') }] });
  assert.deepEqual(statuses(), ['cancelled', 'booked']);
});

test('a missed class that is put off to before the newer booking does not take its class', () => {
  const { desk, missed, bookAt, statuses } = afterMissedClass(1);
  bookAt('18:00');
  desk.run('admin', changeClasses, { edits: [{ id: missed.sessionId, start: at('12:00') }] });
  assert.deepEqual(statuses(), ['cancelled', 'booked']);
});
