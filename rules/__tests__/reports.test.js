import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { countMembers, spellsOf } from '../src/reports/members.js';
import { periodsOf } from '../src/reports/month.js';
import { findSlipping, holdingMark } from '../src/reports/slipping.js';
import { addDays, datesFrom, monthRange } from '../src/time.js';

const TODAY = '2027-05-24';
const ago = (days) => addDays(TODAY, -days);

const held = (start, end, fields) => ({ holderId: 1, start, end, ...fields });

test('a gap of 14 days is no break, and one of 15 is', () => {
  const first = held('2027-03-01', '2027-03-31');
  assert.deepEqual(spellsOf([held('2027-04-15', '2027-05-14'), first]), [{ from: '2027-03-01', to: '2027-05-14' }]);
  assert.equal(spellsOf([first, held('2027-04-16', '2027-05-15')]).length, 2);
});

test('a renewal that was ended before it began makes nobody a member', () => {
  const endedOn = '2027-03-20';
  const memberships = [held('2027-03-01', '2027-03-31', { endedOn }), held('2027-04-01', '2027-04-30', { endedOn })];
  assert.deepEqual(spellsOf(memberships), [{ from: '2027-03-01', to: '2027-03-19' }]);
});

test("each month's members are the last month's, plus those who joined, less those who lapsed", () => {
  const day = fc.nat(200).map((count) => addDays('2026-12-01', count));
  const membership = fc
    .record({
      holderId: fc.nat(4),
      start: day,
      days: fc.nat(70),
      endedOn: fc.option(day, { freq: 2 }),
      memberFrom: fc.option(day, { freq: 2 }),
    })
    .map((fields) => ({ ...fields, end: addDays(fields.start, fields.days) }));
  const months = ['2027-01', '2027-02', '2027-03', '2027-04', '2027-05'].map(monthRange);
  const property = fc.property(fc.array(membership, { maxLength: 20 }), (memberships) => {
    const counts = countMembers(memberships, months);
    counts
      .slice(1)
      .forEach(({ active, joined, lapsed }, index) => assert.equal(active, counts[index].active + joined - lapsed));
  });
  fc.assert(property, { seed: 39, numRuns: 400 });
});

test('the month before stops at the same time on the clock, or is whole if it is shorter', () => {
  const previousAt = (now) => periodsOf(now.slice(0, 7), now, 'Europe/Oslo')[1];
  assert.equal(previousAt('2027-04-10T10:00:30.000Z').ends, '2027-03-10T11:01:00.000Z');
  assert.deepEqual(previousAt('2027-03-30T10:00:00.000Z'), {
    from: '2027-02-01',
    to: '2027-02-28',
    starts: '2027-01-31T23:00:00.000Z',
    ends: '2027-02-28T23:00:00.000Z',
  });
});

const isSlipping = (fields, closures = []) =>
  findSlipping([{ habitVisits: 18, recentVisits: 3, since: ago(400), breaks: [], ...fields }], closures, TODAY).length >
  0;

test('half of a habit is slipping, unless the habit is rare or new, or the box was closed', () => {
  assert.deepEqual(
    [{}, { recentVisits: 4 }].map((fields) => isSlipping(fields)),
    [true, false],
  );
  assert.deepEqual(
    [7, 6].map((habitVisits) => isSlipping({ habitVisits, recentVisits: 0 })),
    [true, false],
  );
  assert.deepEqual(
    [49, 48].map((days) => isSlipping({ since: ago(days) })),
    [true, false],
  );
  assert.equal(isSlipping({}, [{ from: ago(10), to: ago(4) }]), false);
});

test('someone who comes on every day that they can is never slipping', () => {
  const spans = fc.array(
    fc.tuple(fc.nat(100), fc.nat(30)).map(([days, length]) => ({ from: ago(days), to: ago(days - length) })),
    { maxLength: 3 },
  );
  const property = fc.property(spans, spans, fc.nat(120).map(ago), (closures, breaks, since) => {
    const isFree = (date) =>
      date >= since && [...closures, ...breaks].every(({ from, to }) => date < from || date > to);
    const [habitVisits, recentVisits] = [datesFrom(ago(84), 63), datesFrom(ago(21), 21)].map(
      (dates) => dates.filter(isFree).length,
    );
    assert.equal(isSlipping({ habitVisits, recentVisits, since, breaks }, closures), false);
  });
  fc.assert(property, { seed: 39, numRuns: 400 });
});

test('Contacted holds for three weeks', () => {
  assert.deepEqual(
    [21, 22].map((days) => holdingMark({ date: ago(days) }, TODAY)),
    [{ date: ago(21) }, null],
  );
});
