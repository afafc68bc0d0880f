import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, dateIn, daysBetween, instantAt, mondayOf, monthRange, timeIn, weekdayOf } from '../src/time.js';

test('a local time holds across a clock change', () => {
  assert.equal(instantAt('2027-03-08', '06:00', 'America/New_York'), '2027-03-08T11:00:00.000Z');
  assert.equal(instantAt('2027-03-15', '06:00', 'America/New_York'), '2027-03-15T10:00:00.000Z');
});

test('a time that a clock change skips moves forward, and one that it repeats takes the first', () => {
  assert.equal(instantAt('2027-03-14', '02:30', 'America/New_York'), '2027-03-14T07:30:00.000Z');
  assert.equal(instantAt('2027-11-07', '01:30', 'America/New_York'), '2027-11-07T05:30:00.000Z');
});

test('the date and time in a zone agree with Intl', () => {
  const zones = fc.constantFrom('Australia/Sydney', 'America/Los_Angeles', 'Asia/Kathmandu', 'Europe/Lisbon');
  const agrees = fc.property(fc.integer({ min: 1.6e12, max: 1.9e12 }), zones, (instant, timeZone) => {
    const expected = new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
    assert.equal(`${dateIn(instant, timeZone)} ${timeIn(instant, timeZone)}`, expected);
  });
  fc.assert(agrees, { seed: 12 });
});

test('a week starts on the Monday at or before a date', () => {
  const startsOnMonday = fc.property(fc.nat(5000), (days) => {
    const date = addDays('2024-01-01', days);
    return weekdayOf(mondayOf(date)) === 1 && daysBetween(mondayOf(date), date) === days % 7;
  });
  fc.assert(startsOnMonday, { seed: 13 });
});

test('months end on their last day', () => {
  assert.deepEqual(monthRange('2028-02'), { from: '2028-02-01', to: '2028-02-29' });
  assert.equal(monthRange('2027-12').to, '2027-12-31');
});
