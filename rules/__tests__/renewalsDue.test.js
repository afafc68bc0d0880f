import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isDue, requireUnrenewed, saleOf } from '../src/renewalsDue.js';
import { addDays } from '../src/time.js';

const TODAY = '2027-03-01';

const held = (id, fields) => ({
  id,
  planId: id,
  status: 'active',
  start: '2027-02-04',
  end: '2027-03-03',
  classesLeft: null,
  createdAt: '2027-02-04T10:00:00.000Z',
  ...fields,
});

test('another plan takes a membership off the list only if it takes its place', () => {
  const monthly = held('monthly');
  const isDueBeside = (fields) => isDue(monthly, [monthly, held('other', { end: '2027-06-01', ...fields })], TODAY);
  assert.equal(isDueBeside({ start: '2027-03-04' }), false);
  assert.equal(isDueBeside({ start: '2027-02-10' }), true);
  assert.equal(isDueBeside({ start: TODAY, classCount: 1, classesLeft: 1 }), true);
  assert.equal(isDueBeside({ start: TODAY, status: 'expired' }), true);
});

test('a pass with no expiry is due while it is low and was used within 30 days', () => {
  const isDueWith = (classesLeft, usedOn) =>
    isDue(held('pass', { end: null, classCount: 10, classesLeft, usedOn }), [], TODAY);
  assert.deepEqual(
    [isDueWith(3, TODAY), isDueWith(2, TODAY), isDueWith(0, '2027-01-30'), isDueWith(0, '2027-01-29')],
    [false, true, true, false],
  );
});

const anyPlan = fc.constantFrom(
  { durationDays: 30 },
  { durationDays: 5 },
  { durationMonths: 1 },
  { durationDays: 90, classCount: 10 },
  { classCount: 10 },
);

test('whenever a plan is renewed, only its newest membership can be due or be renewed', () => {
  const anyWait = fc.record({ days: fc.nat(45), used: fc.nat(10) });
  const property = fc.property(anyPlan, fc.array(anyWait, { minLength: 2, maxLength: 12 }), (terms, waits) => {
    const memberships = [];
    let today = TODAY;
    for (const [id, { days, used }] of waits.entries()) {
      const last = memberships.at(-1);
      if (last) requireUnrenewed(last, memberships);
      const { sold, period } = saleOf({ id: 'plan', ...terms }, memberships, { date: today });
      const classesLeft = period.classesLeft && period.classesLeft - used;
      const createdAt = `${today}T10:00:00.000Z`;
      memberships.push({ ...sold, ...period, id, classesLeft, status: 'active', renewsId: last?.id, createdAt });
      today = addDays(today, days);

      for (const earlier of memberships.slice(0, -1)) {
        assert.equal(isDue({ ...earlier, usedOn: today }, memberships, today), false);
        assert.throws(() => requireUnrenewed(earlier, memberships), { code: 'already_renewed' });
      }
    }
  });
  fc.assert(property, { seed: 20270301, numRuns: 300 });
});
