import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at } from '../../test/support/classes.js';
import { changeClasses } from '../src/booking/classChanges.js';
import { recheckCoverage, withdraw } from '../src/booking/coverage.js';
import { cancel, checkIn, switchClass } from '../src/booking/member.js';
import { setStatus, walkIn } from '../src/booking/staff.js';
import { createDesk } from './support/desk.js';

const TUESDAY = '2027-03-02';

const deskWith = (...names) => {
  const desk = createDesk();
  for (const name of names) desk.addMembership(name);
  return desk;
};

const toldOf = ({ notices }) =>
  notices.map(({ userIds, kind, data }) => [userIds, kind, data.reason].filter(Boolean).join(' '));

test("a pass covers the whole of its last day in the box's zone, and no later class", () => {
  const desk = createDesk({ timeZone: 'America/Los_Angeles' });
  desk.addMembership('Ann', { end: '2027-04-30', classesLeft: 5 });
  assert.equal(desk.book('Ann', desk.addClass('2027-04-30T19:00:00-07:00')).status, 'booked');
  assert.throws(() => desk.book('Ann', desk.addClass('2027-05-01T06:00:00-07:00')), { code: 'membership_dates' });
});

test('an uncounted membership pays first, then the pass that ends soonest', () => {
  const desk = createDesk();
  const lasting = desk.addMembership('Ann', { classesLeft: 5 });
  const ending = desk.addMembership('Ann', { classesLeft: 1, end: '2027-03-20' });
  const unlimited = desk.addMembership('Ann', { end: '2027-03-01' });
  const payers = [at('18:00'), at('07:00', TUESDAY), at('18:00', TUESDAY)].map(
    (start) => desk.book('Ann', desk.addClass(start)).membershipId,
  );
  assert.deepEqual(payers, [unlimited.id, ending.id, lasting.id]);
});

test("booking opens at midnight in the box's zone", () => {
  const desk = createDesk({ timeZone: 'Europe/Oslo', bookingWindowDays: 7 });
  desk.addMembership('Ann');
  const session = desk.addClass(at('18:00', '2027-03-09'));
  desk.now = at('22:59');
  assert.throws(() => desk.book('Ann', session), {
    code: 'booking_not_open',
    message: 'Booking opens on Tue 2 Mar',
  });
  desk.now = at('23:00');
  assert.equal(desk.book('Ann', session).status, 'booked');
});

test('an unused seat holds its class until the class ends, and a waitlist place until it starts', () => {
  const desk = createDesk();
  const [today, tomorrow] = [desk.addClass(at('07:00'), { capacity: 1 }), desk.addClass(at('07:00', TUESDAY))];
  for (const name of ['Ann', 'Bo']) {
    desk.addMembership(name, { classesLeft: 1 });
    desk.book(name, today);
  }
  for (const [name, held, released] of [
    ['Bo', at('06:59'), at('07:00')],
    ['Ann', at('07:59'), at('08:00')],
  ]) {
    desk.now = held;
    assert.throws(() => desk.book(name, tomorrow), { code: 'membership_reserved' });
    desk.now = released;
    assert.equal(desk.book(name, tomorrow).status, 'booked');
  }
  assert.deepEqual(desk.withWaitPositions(today), ['Ann booked']);
});

test('a waitlist place counts for overlap, and cannot check in', () => {
  const desk = deskWith('Ann', 'Bo');
  const session = desk.addClass(at('05:15'), { capacity: 1 });
  const [, place] = ['Ann', 'Bo'].map((name) => desk.book(name, session));
  assert.throws(() => desk.book('Bo', desk.addClass(at('06:00'))), { message: 'Overlaps your 05:15 class' });
  assert.throws(() => desk.run('Bo', checkIn, { bookingId: place.id }), { code: 'no_seat' });
});

test('a switch gives the old seat to the first in line, and booking it again means the back of the line', () => {
  const desk = deskWith('Ann', 'Bo', 'Cy');
  const [morning, evening] = [desk.addClass(at('07:00'), { capacity: 1 }), desk.addClass(at('18:00'))];
  const [seat] = ['Ann', 'Bo', 'Cy'].map((name) => desk.book(name, morning));
  const outcome = desk.run('Ann', switchClass, { bookingId: seat.id, sessionId: evening.id });
  desk.book('Ann', morning);
  assert.deepEqual(toldOf(outcome), ['Bo waitlist_promoted']);
  assert.deepEqual(desk.withWaitPositions(morning), ['Bo booked', 'Cy waitlisted 1', 'Ann waitlisted 2']);
});

test('once a class starts, nobody can give up a seat and nobody is promoted', () => {
  const desk = deskWith('Ann', 'Bo');
  const session = desk.addClass(at('07:00'), { capacity: 1 });
  const [{ id: bookingId }] = ['Ann', 'Bo'].map((name) => desk.book(name, session));
  desk.now = at('07:00');
  assert.throws(() => desk.run('Ann', cancel, { bookingId }), { code: 'class_started' });
  assert.throws(() => desk.run('Ann', switchClass, { bookingId, sessionId: desk.addClass(at('18:00')).id }), {
    code: 'class_started',
  });
  assert.deepEqual(toldOf(desk.run('coach', setStatus, { bookingId, status: 'cancelled' })), [
    'Ann booking_cancelled staff',
  ]);
  assert.deepEqual(desk.withWaitPositions(session), ['Bo waitlisted 1']);
});

test('after the end, only staff can check a member in', () => {
  const desk = deskWith('Ann');
  const { id: bookingId } = desk.book('Ann', desk.addClass(at('07:00')));
  desk.now = at('08:00');
  assert.throws(() => desk.run('Ann', checkIn, { bookingId, role: 'member' }), { code: 'check_in_closed' });
  assert.equal(desk.run('coach', checkIn, { bookingId, role: 'coach' }).answer.status, 'checked_in');
});

test('an absent athlete cannot come back once their seat, their time or their last class has gone elsewhere', () => {
  const ways = {
    class_full: (desk, session) => desk.run('coach', walkIn, { sessionId: session.id, userId: 'Bo', status: 'booked' }),
    overlap: (desk) => desk.book('Ann', desk.addClass(at('07:30'))),
    membership_reserved: (desk) => desk.book('Ann', desk.addClass(at('18:00'))),
  };
  for (const [code, meanwhile] of Object.entries(ways)) {
    const desk = deskWith('Bo');
    desk.addMembership('Ann', { classesLeft: 1 });
    const session = desk.addClass(at('07:00'), { capacity: 1 });
    const { id: bookingId } = desk.book('Ann', session);
    desk.run('coach', setStatus, { bookingId, status: 'absent' });
    meanwhile(desk, session);
    assert.throws(() => desk.run('coach', setStatus, { bookingId, status: 'booked' }), { code, message: /Ann/ });
  }
});

test('when a pass shrinks, bookings move to another membership and the latest is cancelled', () => {
  const desk = deskWith('Bo');
  const pass = desk.addMembership('Ann', { classesLeft: 3, end: '2027-03-31' });
  const spare = desk.addMembership('Ann', { classesLeft: 1 });
  const classes = ['18:00', '07:00', '12:00'].map((time) => desk.addClass(at(time), { capacity: 1 }));
  for (const session of classes) desk.book('Ann', session);
  desk.book('Bo', classes[0]);

  pass.classesLeft = 1;
  const outcome = desk.run(null, recheckCoverage, { userId: 'Ann' });

  const [evening, morning, noon] = desk.world.bookings;
  assert.deepEqual([morning.membershipId, noon.membershipId, evening.status], [pass.id, spare.id, 'cancelled']);
  assert.deepEqual(toldOf(outcome), ['Ann booking_cancelled membership', 'Bo waitlist_promoted']);
});

test('neither an ended membership nor leaving rewrites a class that is over', () => {
  for (const step of [recheckCoverage, withdraw]) {
    const desk = createDesk();
    const membership = desk.addMembership('Ann');
    const classes = [at('07:00'), at('18:00')].map((start) => desk.addClass(start));
    for (const session of classes) desk.book('Ann', session);
    desk.now = at('12:00');
    membership.status = 'expired';
    desk.run(null, step, { userId: 'Ann' });
    assert.deepEqual(classes.map(desk.withWaitPositions), [['Ann booked'], []]);
  }
});

test('a class that moves to another day gives back its check-ins', () => {
  const desk = createDesk();
  const pass = desk.addMembership('Ann', { classesLeft: 1 });
  const session = desk.addClass(at('05:15'));
  desk.run('Ann', checkIn, { bookingId: desk.book('Ann', session).id });
  desk.run('admin', changeClasses, { edits: [{ id: session.id, start: at('07:00', TUESDAY) }] });
  assert.deepEqual([desk.withWaitPositions(session), pass.classesLeft], [['Ann booked'], 1]);
});

test('where two lengthened classes collide, a member keeps the earlier one', () => {
  const desk = deskWith('Ann');
  const classes = [at('06:00'), at('07:00')].map((start) => desk.addClass(start));
  for (const session of classes) desk.book('Ann', session);
  const outcome = desk.run('admin', changeClasses, { edits: classes.map(({ id }) => ({ id, durationMin: 75 })) });
  assert.deepEqual(classes.map(desk.withWaitPositions), [['Ann booked'], []]);
  assert.deepEqual(toldOf(outcome), ['Ann booking_cancelled overlap', 'Ann class_moved']);
});

test('a change to a class that has gone meanwhile is not found', () => {
  for (const change of [{ removedIds: ['gone'] }, { edits: [{ id: 'gone', capacity: 5 }] }]) {
    assert.throws(() => createDesk().run('admin', changeClasses, change), { status: 404 });
  }
});
