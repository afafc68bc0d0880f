import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isValidOn } from '../src/memberships.js';
import { addPause, endPause, membershipsAfter, openPauses } from '../src/pauses.js';
import { Refusal } from '../src/refusal.js';
import { addDays, datesFrom } from '../src/time.js';

const FIRST = '2027-03-01';

const held = (id, start, end, fields) => ({
  id,
  planId: 'plan',
  status: 'active',
  start,
  end,
  classesLeft: null,
  pauses: [],
  ...fields,
});
const march = held('march', FIRST, '2027-03-31');
const april = held('april', '2027-04-01', '2027-04-30');
const away = { id: 'away', from: '2027-03-10', to: '2027-03-19' };

const paused = (memberships, pause, today = FIRST, index = 0) =>
  membershipsAfter(memberships, addPause(memberships[index], pause, { memberships, checkInDates: [], today }));
const resumed = (memberships, { id }, today, index = 0) =>
  membershipsAfter(memberships, endPause(memberships[index], id, { memberships, today }));
const periods = (memberships) => memberships.map(({ start, end }) => `${start} ${end}`);

test('a pause that ends early keeps only the days before today', () => {
  const wallet = resumed(paused([march, april], away), away, '2027-03-14');
  assert.deepEqual(periods(wallet), ['2027-03-01 2027-04-04', '2027-04-05 2027-05-04']);
  assert.deepEqual(wallet[0].pauses, [{ ...away, to: '2027-03-13' }]);
  assert.throws(() => resumed(wallet, away, '2027-03-14'), { code: 'pause_over' });
  assert.deepEqual(resumed(paused([march, april], away), away, away.from), [march, april]);
});

test('a pause that is recorded late moves the renewal that has started since', () => {
  assert.deepEqual(periods(paused([march, april], away, '2027-04-03')), [
    '2027-03-01 2027-04-10',
    '2027-04-11 2027-05-10',
  ]);
});

test('a pass that was renewed early keeps working, and ends later too', () => {
  const passes = [{ ...march, classesLeft: 2 }, held('next', FIRST, '2027-04-30', { classesLeft: 10 })];
  assert.deepEqual(periods(paused(passes, away)), ['2027-03-01 2027-04-10', '2027-03-01 2027-05-10']);
  assert.deepEqual(resumed(paused(passes, away), away, FIRST), passes);
});

test("a renewal's own pause is neither doubled nor left behind", () => {
  const wallet = paused([march, april], { from: '2027-04-02', to: '2027-04-08' }, FIRST, 1);
  assert.throws(() => paused(wallet, { from: '2027-03-30', to: '2027-04-02' }), { code: 'pause_overlap' });
  assert.throws(() => paused(wallet, away), { code: 'pause_in_the_way' });
});

test('whatever is paused and ended, each membership of a run keeps its number of days, and none is valid in a pause', () => {
  const anyStep = fc.record({
    index: fc.nat(2),
    wait: fc.nat(6),
    offset: fc.integer({ min: -5, max: 40 }),
    days: fc.nat(20),
    ends: fc.boolean(),
  });
  const dates = datesFrom(FIRST, 400);
  const done = new Set();
  const property = fc.property(fc.array(anyStep, { maxLength: 12, size: 'max' }), (steps) => {
    let wallet = [march, april, held('may', '2027-05-01', '2027-05-31')];
    let today = FIRST;
    for (const [id, { index, wait, offset, days, ends }] of steps.entries()) {
      today = addDays(today, wait);
      const [open] = ends ? openPauses(wallet[index], today) : [];
      const pause = { id, from: addDays(today, offset), to: addDays(today, offset + days) };
      try {
        wallet = open ? resumed(wallet, open, today, index) : paused(wallet, pause, today, index);
        done.add(open ? `ended ${open.from < today ? 'early' : 'ahead'}` : 'paused');
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }
    const validDates = wallet.map((membership) => dates.filter((date) => isValidOn(membership, date)));
    const isPaused = (date) => wallet.some(({ pauses }) => pauses.some(({ from, to }) => from <= date && date <= to));
    assert.deepEqual(
      validDates.map(({ length }) => length),
      [31, 30, 31],
    );
    assert.deepEqual(
      validDates.flat(),
      dates.filter((date) => date <= wallet[2].end && !isPaused(date)),
    );
  });
  fc.assert(property, { seed: 26, numRuns: 400 });
  assert.equal(done.size, 3);
});
