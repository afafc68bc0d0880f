import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { markOf, weeksOf } from '../src/calendar.js';
import { addMonths, datesFrom, weekdayOf } from '../src/time.js';

test('a seat becomes missed and a waitlist place lapses when the class ends', () => {
  const marksAt = (now) =>
    ['booked', 'waitlisted', 'checked_in', 'absent'].map((status) =>
      markOf({ start: '2027-03-01T07:00:00Z', durationMin: 60, myBooking: { status } }, now),
    );
  assert.deepEqual(marksAt('2027-03-01T07:59:59Z'), ['booked', 'waitlisted', 'attended', 'missed']);
  assert.deepEqual(marksAt('2027-03-01T08:00:00Z'), ['missed', undefined, 'attended', 'missed']);
});

test('a month has four to six weeks, and February its leap day', () => {
  assert.deepEqual(
    ['2027-02', '2027-03', '2027-05'].map((month) => weeksOf(month).length),
    [4, 5, 6],
  );
  assert.deepEqual(weeksOf('2028-02').at(-1), ['2028-02-28', '2028-02-29', null, null, null, null, null]);
});

test('every day of a month stands once, under its weekday', () => {
  const property = fc.property(fc.nat(1500), (months) => {
    const month = addMonths('2000-01', months);
    const cells = weeksOf(month).flat();
    const length = new Date(Date.UTC(2000, months + 1, 0)).getUTCDate();
    assert.deepEqual(cells.filter(Boolean), datesFrom(`${month}-01`, length));
    assert.ok(cells.every((date, index) => !date || weekdayOf(date) === (index % 7) + 1));
  });
  fc.assert(property, { seed: 28 });
});
