import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  activation,
  adjustment,
  freeClasses,
  grant,
  isCut,
  isMembershipRefusal,
  isValidOn,
  membershipRefusal,
  movedRenewals,
  payingMembership,
} from '../src/memberships.js';
import { addDays, daysBetween } from '../src/time.js';
import { anyWallet, day, held, TODAY } from './support/wallets.js';

const MONTHLY = { planId: 'monthly', durationDays: 30, classCount: null };
const PASS = { planId: 'pass', durationDays: 90, classCount: 10 };

describe('paying', () => {
  test('a membership is valid through the whole of its last day', () => {
    const dates = ['2027-03-31', '2027-04-01', '2027-04-30', '2027-05-01'];
    assert.deepEqual(
      dates.map((date) => isValidOn(held('a'), date)),
      [false, true, true, false],
    );
  });

  test('an uncounted one pays first, then the one that ends soonest', () => {
    const passes = [held('open', { classesLeft: 5, end: null }), held('soon', { classesLeft: 5, end: day(2) })];
    assert.equal(payingMembership([...passes, held('monthly')], { date: TODAY }).id, 'monthly');
    assert.equal(payingMembership(passes, { date: TODAY }).id, 'soon');
    assert.equal(payingMembership(passes, { date: day(3) }).id, 'open');
  });

  test('one pays exactly when one can, whatever their order', () => {
    const property = fc.property(anyWallet, fc.nat(14).map(day), (wallet, date) => {
      const able = wallet.filter((membership) => isValidOn(membership, date) && freeClasses(membership) > 0);
      const payer = payingMembership(wallet, { date });
      assert.equal(able.includes(payer), able.length > 0);
      assert.equal(payingMembership([...wallet].reverse(), { date }), payer);
      if (!payer) assert.ok(isMembershipRefusal(membershipRefusal(wallet, { date }).code));
    });
    fc.assert(property, { seed: 21, numRuns: 500 });
  });

  test('a refusal says what stands in the way', () => {
    const why = (fields, name) => membershipRefusal([held('a', fields)], { date: TODAY }, name).message;
    assert.equal(why({ status: 'pending' }), 'You have no active membership');
    assert.equal(why({ classesLeft: 1, reserved: 1 }), 'Your remaining classes are all reserved');
    assert.equal(why({ start: day(2) }), 'Your membership starts on 12 Apr');
    assert.equal(why({ end: day(-1) }), 'Your membership does not cover classes after 9 Apr');
    assert.equal(why({ classesLeft: 0 }, 'Ana Cruz'), 'Ana Cruz has no classes left');
  });
});

describe('activating', () => {
  test('thirty days from 1 April end on 30 April', () => {
    assert.deepEqual(activation(MONTHLY, [], '2027-04-01'), {
      start: '2027-04-01',
      end: '2027-04-30',
      classesLeft: null,
    });
  });

  test('a count-only plan has no expiry', () => {
    assert.deepEqual(activation({ ...PASS, durationDays: null }, [], TODAY), {
      start: TODAY,
      end: null,
      classesLeft: 10,
    });
  });

  test('an early renewal of a pass works at once, with its days counted from the current end', () => {
    const renewed = activation(PASS, [held('pass', { classesLeft: 2 })], TODAY);
    assert.deepEqual(renewed, { start: TODAY, end: '2027-07-29', classesLeft: 10 });
  });

  test('another plan, a spent pass and an ended membership delay nothing', () => {
    assert.equal(activation(MONTHLY, [held('other'), held('monthly', { status: 'expired' })], TODAY).start, TODAY);
    assert.equal(activation(PASS, [held('pass', { classesLeft: 0 })], TODAY).end, day(89));
  });

  test('early renewals of an uncounted plan follow each other with no gap and no overlap', () => {
    const property = fc.property(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 2, max: 6 }), (days, times) => {
      const wallet = [];
      while (wallet.length < times) {
        wallet.push(held('monthly', activation({ ...MONTHLY, durationDays: days }, wallet, TODAY)));
      }
      return wallet.every(
        ({ start, end }, index) => start === day(index * days) && daysBetween(start, end) === days - 1,
      );
    });
    fc.assert(property, { seed: 22 });
  });

  test('a grant takes carried-over dates and balance, and the rest from the plan', () => {
    assert.deepEqual(grant(PASS, { start: day(-9), classesLeft: 4 }, [], TODAY), {
      start: day(-9),
      end: day(80),
      classesLeft: 4,
    });
    assert.equal(grant(MONTHLY, {}, [held('monthly')], TODAY).start, '2027-05-01');
    assert.equal(grant(MONTHLY, { end: day(3) }, [held('monthly')], TODAY).start, TODAY);
  });

  test('an adjustment cannot change what kind of membership it is', () => {
    assert.throws(() => adjustment(held('a'), { classesLeft: 3 }), /does not count classes/);
    assert.throws(() => adjustment(held('a'), { end: null }), /Choose a last day/);
    assert.throws(() => adjustment(held('a'), { start: '2027-05-01' }), /cannot be before/);
    assert.equal(adjustment(held('a', { classesLeft: 3 }), { end: null }).end, null);
  });
});

describe('calendar months', () => {
  const MONTH = { planId: 'month', durationMonths: 1 };
  const renewed = (first, times, plan = MONTH, dayOf = () => first) => {
    const wallet = [held('month', activation(plan, [], first))];
    while (wallet.length <= times) wallet.push(held('month', activation(plan, wallet, dayOf(wallet.at(-1)))));
    return wallet;
  };

  test('a month from 1 January, renewed 11 times, ends on 31 December', () => {
    assert.equal(renewed('2027-01-01', 11).at(-1).end, '2027-12-31');
  });

  test('a month from 31 January keeps its day through February', () => {
    const startsFrom = (first) => renewed(first, 2).map(({ start }) => start);
    assert.deepEqual(startsFrom('2027-01-31'), ['2027-01-31', '2027-02-28', '2027-03-31']);
    assert.deepEqual(startsFrom('2028-01-30'), ['2028-01-30', '2028-02-29', '2028-03-30']);
  });

  test('after a gap, or a last day that an admin chose, months count from their own first day', () => {
    assert.equal(activation(MONTH, renewed('2027-01-31', 0), '2027-03-02').end, '2027-04-01');
    const carried = held('month', grant(MONTH, { start: '2027-01-31', end: '2027-04-29' }, [], TODAY));
    assert.equal(activation(MONTH, [carried], TODAY).end, '2027-05-29');
  });

  test('renewals with no gap end where one plan of all those months would', () => {
    const anyRun = [
      fc.nat(1500).map(day),
      fc.integer({ min: 1, max: 12 }),
      fc.nat(14),
      fc.integer({ min: -9, max: 1 }),
    ];
    const property = fc.property(...anyRun, (first, durationMonths, times, paidAfter) => {
      const wallet = renewed(first, times, { ...MONTH, durationMonths }, ({ end }) => addDays(end, paidAfter));
      const whole = activation({ durationMonths: durationMonths * wallet.length }, [], first);
      assert.equal(wallet.at(-1).end, whole.end);
    });
    fc.assert(property, { seed: 25, numRuns: 300 });
  });
});

describe('changing dates', () => {
  const april = held('monthly');
  const renewal = (id, start, end, fields) => held(id, { planId: 'monthly', start, end, ...fields });
  const may = renewal('may', '2027-05-01', '2027-05-30');
  const movesOf = (end, ...others) =>
    movedRenewals(april, end, [april, ...others], TODAY).map((each) => `${each.id} ${each.start} ${each.end}`);

  test('a waiting renewal follows the last day, but starts no earlier than today', () => {
    assert.deepEqual(movesOf('2027-05-07', may), ['may 2027-05-08 2027-06-06']);
    assert.deepEqual(movesOf('2027-04-20', may), ['may 2027-04-21 2027-05-20']);
    assert.deepEqual(movesOf('2027-04-02', may), ['may 2027-04-10 2027-05-09']);
    assert.deepEqual(movesOf(april.end, may), []);
  });

  test('one that waits after a gap moves only out of the way', () => {
    const june = renewal('june', '2027-06-01', '2027-06-30');
    assert.deepEqual(movesOf('2027-04-20', june), []);
    assert.deepEqual(movesOf('2027-05-31', june), []);
    assert.deepEqual(movesOf('2027-06-02', june), ['june 2027-06-03 2027-07-02']);
  });

  test('another plan, an ended renewal and one that has started stay where they are', () => {
    const others = [{ ...may, planId: 'other' }, { ...may, status: 'expired' }, renewal('running', TODAY, may.end)];
    assert.deepEqual(movesOf('2027-05-07', ...others), []);
  });

  test('after any changes, a run of renewals has no gap or overlap, and the others keep their days', () => {
    const anyChange = fc.record({ index: fc.nat(3), days: fc.integer({ min: 1, max: 200 }) });
    const property = fc.property(fc.array(anyChange), (changes) => {
      const lengths = [30, 30, 30, 30];
      let wallet = lengths.map((_, index) => renewal(`m${index}`, day(index * 30), day(index * 30 + 29)));
      for (const { index, days } of changes) {
        const end = addDays(wallet[index].start, days - 1);
        const changed = [{ ...wallet[index], end }, ...movedRenewals(wallet[index], end, wallet, TODAY)];
        wallet = wallet.map((each) => changed.find(({ id }) => id === each.id) ?? each);
        lengths[index] = days;
      }
      wallet.forEach(({ start, end }, index) => {
        assert.equal(start, index === 0 ? TODAY : addDays(wallet[index - 1].end, 1));
        assert.equal(daysBetween(start, end) + 1, lengths[index]);
      });
    });
    fc.assert(property, { seed: 24 });
  });

  test('a cut is a later start, an earlier end or fewer classes', () => {
    const before = held('a', { classesLeft: 2 });
    const cuts = (change) => isCut(before, { ...before, ...change });
    assert.deepEqual([{ start: day(1) }, { end: day(1) }, { classesLeft: 1 }].map(cuts), [true, true, true]);
    assert.deepEqual([{ start: day(-20) }, { end: null }, { classesLeft: 3 }].map(cuts), [false, false, false]);
  });
});
