import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { monthFor, monthsToClose, pointsOf, rankMonth } from '../src/monthlyRanking.js';

const tally = (userId, checkIns, podiums, prs, takesPart = true) => ({ userId, checkIns, podiums, prs, takesPart });

test('a check-in is worth 2 points, a podium 3 and a PR 5', () => {
  assert.equal(pointsOf(tally('Mia', 9, 2, 1)), 29);
});

test('ties go to more check-ins, then more PRs, then whoever joined first', () => {
  const ranking = rankMonth([
    tally('idle', 0, 0, 0),
    tally('podiums', 5, 5, 0),
    tally('PRs, joined first', 5, 0, 3),
    tally('PRs, joined later', 5, 0, 3),
    tally('check-ins', 11, 1, 0),
    tally('opted out', 30, 9, 9, false),
    tally('most points', 3, 0, 4),
  ]);
  assert.deepEqual(
    ranking.map(({ userId }) => userId),
    ['most points', 'check-ins', 'PRs, joined first', 'PRs, joined later', 'podiums'],
  );
});

test('those who do not take part change nothing that another member sees', () => {
  const boxes = fc
    .array(fc.tuple(fc.nat(4), fc.nat(3), fc.nat(2), fc.boolean()))
    .map((rows) => rows.map((row, userId) => tally(userId, ...row)));
  const holds = (tallies, viewerId) => {
    const known = tallies.filter(({ takesPart, userId }) => takesPart || userId === viewerId);
    const month = monthFor(viewerId, tallies);
    assert.deepEqual(month, monthFor(viewerId, known));
    assert.ok(month.items.every(({ userId }) => tallies[userId].takesPart));
  };
  fc.assert(fc.property(boxes, fc.nat(5), holds), { seed: 20270401 });
});

test("a month is due from midnight in the box's zone, along with any that were missed", () => {
  const box = { timeZone: 'America/Los_Angeles', createdAt: '2026-11-01T03:00:00Z', lastClosed: null };
  assert.deepEqual(monthsToClose(box, '2027-01-01T07:59:00Z'), ['2026-10', '2026-11']);
  assert.deepEqual(monthsToClose({ ...box, lastClosed: '2026-11' }, '2027-01-01T08:00:00Z'), ['2026-12']);
  assert.deepEqual(monthsToClose({ ...box, lastClosed: '2026-12' }, '2027-01-04T08:00:00Z'), []);
});
