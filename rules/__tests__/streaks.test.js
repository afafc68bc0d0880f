import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { streaksOn, streakSummary, trainingWeek } from '../src/streaks.js';
import { addDays, datesFrom, weekdayOf } from '../src/time.js';

const [THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY, TUESDAY] = datesFrom('2027-02-25', 6);

test('Saturday and Monday are consecutive', () => {
  assert.deepEqual(streaksOn([SATURDAY, MONDAY], MONDAY), { current: 2, longest: 2 });
});

test('Friday and Saturday read 2 on Monday morning, 3 after training, and 0 once Monday has passed idle', () => {
  assert.equal(streaksOn([FRIDAY, SATURDAY], SUNDAY).current, 2);
  assert.equal(streaksOn([FRIDAY, SATURDAY], MONDAY).current, 2);
  assert.equal(streaksOn([FRIDAY, SATURDAY, MONDAY], MONDAY).current, 3);
  assert.deepEqual(streaksOn([FRIDAY, SATURDAY], TUESDAY), { current: 0, longest: 2 });
});

test('a Sunday adds nothing, and does not make up for Saturday', () => {
  assert.equal(streaksOn([SATURDAY, SUNDAY, MONDAY], MONDAY).current, 2);
  assert.equal(streaksOn([THURSDAY, FRIDAY, SUNDAY], SUNDAY).current, 0);
  assert.deepEqual(streaksOn([THURSDAY, FRIDAY, SUNDAY, MONDAY], MONDAY), { current: 1, longest: 2 });
});

test('a leap day is required like any other', () => {
  assert.equal(streaksOn(['2028-02-28', '2028-03-01'], '2028-03-01').current, 1);
  assert.equal(streaksOn(['2028-02-28', '2028-02-29', '2028-03-01'], '2028-03-01').current, 3);
});

test('the week runs from Monday, and today stays open', () => {
  assert.deepEqual(
    trainingWeek([SATURDAY, MONDAY], addDays(MONDAY, 2)).map(({ state }) => state),
    ['trained', 'skipped', 'open', 'open', 'open', 'open', 'rest'],
  );
});

const FIRST = '2027-12-01';
const histories = fc
  .array(fc.nat(9), { minLength: 100, maxLength: 100 })
  .map((draws) => datesFrom(FIRST, 100).filter((_, index) => draws[index] > 0));
const todays = fc.nat(104).map((days) => addDays(FIRST, days));

const countBack = (days, today) => {
  let count = 0;
  for (let day = today; day === today || weekdayOf(day) === 7 || days.includes(day); day = addDays(day, -1)) {
    if (weekdayOf(day) !== 7 && days.includes(day)) count += 1;
  }
  return count;
};

test('both streaks equal a count back through the calendar, in any order and with repeats', () => {
  const property = fc.property(histories, todays, (days, today) => {
    const longest = Math.max(0, ...days.filter((day) => day <= today).map((day) => countBack(days, day)));
    assert.deepEqual(streaksOn([...days.toReversed(), ...days], today), { current: countBack(days, today), longest });
  });
  fc.assert(property, { seed: 4, numRuns: 150 });
});

test('a summary is enough to count the streak and the week on any later day', () => {
  const property = fc.property(histories, todays, fc.nat(9), (days, today, wait) => {
    const kept = streakSummary(days, today).days;
    const later = addDays(today, wait);
    assert.equal(streaksOn(kept, later).current, streaksOn(days, later).current);
    assert.deepEqual(trainingWeek(kept, later), trainingWeek(days, later));
  });
  fc.assert(property, { seed: 9, numRuns: 400 });
});
