import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isNewcomer, membershipSummary } from '../src/boxPeople.js';
import { membershipView, mostUrgent } from '../src/renewals.js';
import { day, held, TODAY } from './support/wallets.js';

test('a person is listed with the membership in use, and as expiring only with nothing to follow it', () => {
  const today = '2027-03-01';
  const held = { status: 'active', start: '2027-02-01', classesLeft: null, createdAt: '2027-02-01T09:00:00Z' };
  const monthly = { ...held, id: 'a', planId: 'monthly', name: 'Monthly', end: '2027-03-03' };
  const pass = { ...held, id: 'b', planId: 'pass', name: 'Pass', end: null, classesLeft: 6 };
  const next = { ...monthly, id: 'c', start: '2027-03-04', end: '2027-04-02' };
  const request = { ...monthly, id: 'd', status: 'pending', start: null, end: null };
  const summaryOf = (...memberships) => Object.values(membershipSummary(memberships, today));
  assert.deepEqual(summaryOf(), [null, null, null, false, false, null]);
  assert.deepEqual(summaryOf({ ...pass, classesLeft: 0 }), summaryOf());
  assert.deepEqual(summaryOf(monthly), ['Monthly', null, '2027-03-03', true, false, null]);
  assert.deepEqual(summaryOf(pass, monthly), ['Monthly', null, '2027-03-03', false, false, null]);
  assert.deepEqual(summaryOf(next, monthly), ['Monthly', null, '2027-03-03', false, false, null]);
  assert.deepEqual(summaryOf(request, monthly), ['Monthly', null, '2027-03-03', false, true, null]);
  const paused = { ...monthly, pauses: [{ from: today, to: '2027-03-02' }] };
  assert.deepEqual(summaryOf(paused), ['Monthly', null, '2027-03-03', false, false, '2027-03-02']);
  assert.deepEqual(summaryOf(next, pass), ['Pass', 6, null, false, false, null]);
});

test('an unused drop-in reminds, but neither makes its holder expiring nor hides that they are', () => {
  const dropIn = held('dropIn', { classCount: 1, classesLeft: 1, end: day(3) });
  assert.equal(mostUrgent([dropIn], TODAY).id, 'dropIn');
  assert.equal(membershipView(dropIn, TODAY).phase, 'active');
  assert.equal(membershipSummary([dropIn], TODAY).expiring, false);
  assert.equal(membershipSummary([dropIn, held('monthly', { end: day(3) })], TODAY).expiring, true);
  assert.equal(membershipSummary([{ ...dropIn, classCount: 10 }], TODAY).expiring, true);
});

test("someone is new for 14 of the box's days", () => {
  const joined = { joinedAt: '2027-03-27T20:00:00.000Z' };
  assert.deepEqual(
    ['UTC', 'Australia/Sydney'].map((timeZone) => isNewcomer(joined, TODAY, timeZone)),
    [false, true],
  );
});
