import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { membershipView, mostUrgent, needsRenewal, startsNewPeriod } from '../src/renewals.js';
import { anyWallet, day, held, TODAY } from './support/wallets.js';

describe('reminding', () => {
  const urgentOf = (...wallet) => mostUrgent(wallet, TODAY)?.id;

  test('it starts 7 days before the end, or at 2 classes', () => {
    assert.equal(urgentOf(held('a', { end: day(8) }), held('b', { classesLeft: 3 })), undefined);
    assert.equal(urgentOf(held('a', { end: day(7) })), 'a');
    assert.equal(urgentOf(held('a', { classesLeft: 2, end: null })), 'a');
    assert.equal(urgentOf(held('a', { end: day(-1) })), undefined);
  });

  test('fewest days come first, then fewest classes', () => {
    assert.equal(urgentOf(held('five', { end: day(5), classesLeft: 1 }), held('three', { end: day(3) })), 'three');
    assert.equal(urgentOf(held('a', { end: day(3) }), held('b', { end: day(3), classesLeft: 6 })), 'b');
  });

  test('one that is renewed, or asked for again, does not remind', () => {
    const ending = held('a', { end: day(3) });
    assert.equal(urgentOf(ending, held('b', { planId: 'a', status: 'pending', start: null, end: null })), undefined);
    assert.equal(urgentOf(ending, held('b', { planId: 'a', start: day(4), end: day(33) })), undefined);
    assert.equal(urgentOf(ending, held('b', { planId: 'a', status: 'expired' })), 'a');
  });

  test('of two passes of one plan that are both running out, the earlier reminds, whichever was bought first', () => {
    const three = held('three', { planId: 'pass', end: day(3), classesLeft: 6 });
    const five = held('five', { planId: 'pass', end: day(5), classesLeft: 6 });
    const later = { createdAt: '2027-04-05T09:00:00Z' };
    assert.equal(urgentOf(three, { ...five, ...later }), 'three');
    assert.equal(urgentOf({ ...three, ...later }, five), 'three');
    assert.equal(urgentOf({ ...three, classesLeft: 0 }, five), 'five');
  });

  test('of a run of spent passes, only the latest reminds', () => {
    const spent = { planId: 'pass', classesLeft: 0, end: null };
    assert.equal(urgentOf(held('a', spent), held('b', { ...spent, createdAt: '2027-04-05T09:00:00Z' })), 'b');
  });

  test('there is a reminder exactly when one that was not dismissed needs renewal', () => {
    const property = fc.property(anyWallet, (wallet) => {
      const due = wallet.filter((each) => !each.reminderDismissed && needsRenewal(each, wallet, TODAY));
      const urgent = mostUrgent(wallet, TODAY);
      assert.equal(due.includes(urgent), due.length > 0);
      assert.ok(due.every(({ end }) => end === null || end >= urgent.end));
      assert.equal(mostUrgent([...wallet].reverse(), TODAY), urgent);
    });
    fc.assert(property, { seed: 23, numRuns: 500 });
  });

  test('only more days or more classes start a new period', () => {
    const before = held('a', { classesLeft: 2 });
    const changes = [{ end: '2027-05-01' }, { end: null }, { classesLeft: 3 }, { classesLeft: 1 }, { end: day(1) }];
    const outcomes = changes.map((change) => startsNewPeriod(before, { ...before, ...change }));
    assert.deepEqual(outcomes, [true, true, true, false, false]);
  });
});

test('a membership reads as it stands today', () => {
  const cases = [
    [{}, 'active', 'active', 20],
    [{ end: TODAY }, 'active', 'expiring', 0],
    [{ start: day(1) }, 'active', 'upcoming', 20],
    [{ classesLeft: 0, end: null }, 'active', 'used_up', null],
    [{ end: day(-1) }, 'expired', 'expired', null],
    [{ status: 'expired', endedOn: TODAY }, 'expired', 'ended', null],
    [{ status: 'pending', start: null, end: null }, 'pending', 'pending', null],
  ];
  for (const [fields, ...expected] of cases) {
    const { status, phase, daysLeft } = membershipView(held('a', fields), TODAY);
    assert.deepEqual([status, phase, daysLeft], expected);
  }
});
