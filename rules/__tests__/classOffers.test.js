import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isContested, isPlainSwitch, offersFor } from '../src/classOffers.js';

const box = { timeZone: 'UTC', bookingWindowDays: null };
const at = (hour) => Date.UTC(2027, 2, 8, hour);
const classAt = (hour, status, more) => ({
  start: at(hour),
  durationMin: 60,
  spotsLeft: 3,
  myBooking: status ? { status } : null,
  ...more,
});

test('a switch replaces a seat until its class starts, or a waitlist place until it ends', () => {
  const [started, seat, place] = [classAt(6, 'booked'), classAt(9, 'booked'), classAt(12, 'waitlisted')];
  const sources = (sameDay) => offersFor(classAt(18), { sameDay, box, now: at(6) }).switchFrom;
  assert.deepEqual(sources([started, seat, place]), [seat, place]);
  assert.deepEqual(sources([classAt(5, 'waitlisted'), classAt(6, 'waitlisted')]), [classAt(6, 'waitlisted')]);
  assert.deepEqual(sources([classAt(9, 'checked_in')]), []);
});

test('only a switch from one seat that nobody waits for is plain', () => {
  const [seat, place] = ['booked', 'waitlisted'].map((status) => classAt(9, status, { waitlistCount: 0 }));
  const choices = [[seat], [place], [seat, place], [seat, seat], [{ ...seat, waitlistCount: 1 }]];
  assert.deepEqual(choices.map(isPlainSwitch), [true, false, false, false, false]);
});

test('a full class offers Book but no switch', () => {
  const offers = offersFor(classAt(18, null, { spotsLeft: 0 }), { sameDay: [classAt(9, 'booked')], box, now: at(6) });
  assert.deepEqual([offers.book, offers.switchFrom], [true, []]);
});

test('a class beyond the window says when it opens', () => {
  const offersAt = (now) => offersFor(classAt(18), { box: { ...box, bookingWindowDays: 2 }, now });
  assert.equal(offersAt('2027-03-05T23:59:00Z').opensOn, '2027-03-06');
  assert.equal(offersAt('2027-03-06T00:00:00Z').book, true);
});

test('a place is contested when someone stands behind it', () => {
  const contested = (waitPos, waitlistCount) => isContested({ myBooking: { waitPos }, waitlistCount });
  assert.deepEqual(
    [contested(null, 0), contested(null, 1), contested(2, 2), contested(1, 2)],
    [false, true, false, true],
  );
});

test('Book is never offered beside Cancel, and after the start only a waitlist can be left', () => {
  const hour = fc.integer({ min: 0, max: 23 });
  const status = fc.constantFrom(null, 'booked', 'waitlisted', 'checked_in', 'absent');
  const holds = (start, now, mine) => {
    const { book, cancel } = offersFor(classAt(start, mine), { box, now: at(now) });
    return book + cancel <= (now < start || (now === start && mine === 'waitlisted') ? 1 : 0);
  };
  fc.assert(fc.property(hour, hour, status, holds), { seed: 20270301 });
});
