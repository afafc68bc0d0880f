import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seriesInput } from '../src/inputs/classes.js';
import { parseInput } from '../src/refusal.js';
import { planEdit } from '../src/series/edits.js';
import { fillSeries, startSeries } from '../src/series/fill.js';
import { linesOf } from '../src/series/lines.js';
import { narrowSeries } from '../src/series/split.js';
import { addDays, dateIn, datesFrom, daysBetween, timeIn, weekdayOf } from '../src/time.js';

const COACH_ID = '00000000-0000-4000-8000-000000000001';
const FIELDS = { type: 'WOD', coachId: COACH_ID, durationMin: 60, capacity: 16, from: '2027-03-01' };
const AT = { now: '2027-03-01T05:00:00.000Z', timeZone: 'UTC' };

/** Mondays at 06:00 and 18:00 for three weeks, changed from the second Monday's first class. */
const change = (fields, deletedSlot) => {
  const { series, added } = startSeries(
    { ...FIELDS, weekdays: [1], times: ['06:00', '18:00'], until: '2027-03-15' },
    AT,
  );
  const classes = added
    .slice(2)
    .flatMap((session) => (session.slot === deletedSlot ? [] : { ...session, id: session.slot }));
  return planEdit({ series, anchor: classes[0], classes }, fields, AT);
};

const slotsOf = (classes) => classes.map(({ slot }) => slot);

test('a series keeps its weekdays and local times, stays 8 weeks ahead and makes no class twice', () => {
  const property = fc.property(
    fc.constantFrom('America/New_York', 'Europe/Oslo', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Pacific/Auckland'),
    fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    fc.subarray(['00:00', '06:00', '18:30', '23:45'], { minLength: 1 }),
    fc.array(fc.nat(80), { maxLength: 5 }),
    (timeZone, weekdays, times, pauses) => {
      let today = FIELDS.from;
      let { series, added: classes } = startSeries({ ...FIELDS, weekdays, times }, { now: today, timeZone });
      for (const days of pauses) {
        today = addDays(today, days);
        const filled = fillSeries(series, { now: today, timeZone });
        [series, classes] = [filled.series, [...classes, ...filled.added]];
      }
      assert.ok(series.filledThrough >= addDays(today, 56));
      const days = datesFrom(FIELDS.from, daysBetween(FIELDS.from, series.filledThrough) + 1);
      const expected = days.filter((date) => weekdays.includes(weekdayOf(date))).length * times.length;
      assert.deepEqual([classes.length, new Set(slotsOf(classes)).size], [expected, expected]);
      for (const { start } of classes) {
        assert.ok(weekdays.includes(weekdayOf(dateIn(start, timeZone))) && times.includes(timeIn(start, timeZone)));
      }
    },
  );
  fc.assert(property, { seed: 20270314, numRuns: 60 });
});

test('a new start moves only that time of day', () => {
  const plan = change({ start: '2027-03-08T06:15:00.000Z' });
  assert.deepEqual(plan.series.times, ['06:15', '18:00']);
  assert.deepEqual(
    plan.edits.flatMap(({ start }) => start ?? []),
    ['2027-03-08T06:15:00.000Z', '2027-03-15T06:15:00.000Z'],
  );
  assert.deepEqual([plan.removedIds, plan.added], [[], []]);
});

test('a new pattern drops and adds classes, and brings no deleted one back', () => {
  const plan = change({ weekdays: [1, 3], times: ['06:00'], until: '2027-03-22' }, '2027-03-15T06:00');
  assert.deepEqual(plan.removedIds, ['2027-03-08T18:00', '2027-03-15T18:00']);
  assert.deepEqual(slotsOf(plan.added), ['2027-03-10T06:00', '2027-03-17T06:00', '2027-03-22T06:00']);
});

test('an earlier last date drops the classes after it', () => {
  assert.deepEqual(change({ until: '2027-03-14' }).removedIds, ['2027-03-15T06:00', '2027-03-15T18:00']);
});

test('fields that a form sends unchanged are not spread over the series', () => {
  const { edits } = change({ type: 'WOD', coachId: COACH_ID, capacity: 20 });
  assert.deepEqual(edits[3], { id: '2027-03-15T18:00', capacity: 20 });
});

test('following classes cannot move to another day or onto a time that the series has', () => {
  assert.throws(() => change({ start: '2027-03-09T06:00:00.000Z' }), { status: 400, message: /weekdays/ });
  assert.throws(() => change({ start: '2027-03-08T18:00:00.000Z' }), { status: 400, message: /already has/ });
});

test('a series takes times as people type them', () => {
  const { times, weekdays } = parseInput(seriesInput, {
    ...FIELDS,
    weekdays: [3, 1, 3],
    times: ['6 pm', '6.00', '18:00'],
  });
  assert.deepEqual({ times, weekdays }, { times: ['06:00', '18:00'], weekdays: [1, 3] });
});

test('the two parts of a split series go on making exactly the classes that the whole would have', () => {
  const property = fc.property(
    fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    fc.subarray(['06:00', '12:00', '18:30'], { minLength: 1 }),
    fc.nat(8),
    fc.constantFrom('time', 'weekday_time'),
    (weekdays, times, place, only) => {
      const { series, added: classes } = startSeries({ ...FIELDS, id: 'whole', weekdays, times }, AT);
      const anchor = classes[place];
      const narrowed = narrowSeries({ series, anchor, classes }, only, () => 'new');
      const isAlike = ({ slot }) =>
        slot.slice(11) === anchor.slot.slice(11) &&
        (only === 'time' || weekdayOf(slot.slice(0, 10)) === weekdayOf(anchor.slot.slice(0, 10)));
      assert.deepEqual(narrowed.classes, classes.filter(isAlike));
      const parts = [narrowed.split?.rest ?? [], narrowed.series].flat();
      assert.equal(parts[0].id, 'whole');
      const madeLater = (part) => slotsOf(fillSeries(part, { ...AT, now: '2027-04-01' }).added);
      assert.deepEqual(parts.flatMap(madeLater).sort(), madeLater(series));
    },
  );
  fc.assert(property, { seed: 20270315, numRuns: 40 });
});

test('a class at a time that a clock change skips does not count as moved alone', () => {
  const at = { ...AT, timeZone: 'America/New_York' };
  const { series, added } = startSeries({ ...FIELDS, weekdays: [7], times: ['02:30'], until: '2027-03-14' }, at);
  const classes = added.map((session) => ({ ...session, id: session.slot }));
  const { edits } = planEdit({ series, anchor: classes[0], classes }, { start: '2027-03-07T10:00:00.000Z' }, at);
  assert.equal(edits[1].start, '2027-03-14T09:00:00.000Z');
  assert.deepEqual(planEdit({ series, anchor: classes[1], classes }, { start: classes[1].start }, at).edits, []);
});

test('a full week with holes takes one line, and a class off its slot takes its own', () => {
  const { added } = startSeries(
    { ...FIELDS, weekdays: [1, 2, 3, 4, 5], times: ['07:00', '18:00'], until: '2027-03-31' },
    AT,
  );
  const holes = ['2027-03-01T07:00', '2027-03-16T18:00'];
  const runs = slotsOf(added).flatMap((slot) =>
    holes.includes(slot) ? [] : { action: 'delete', first: slot, last: slot },
  );
  const stray = { action: 'delete', first: '2027-03-18T19:00', last: '2027-03-18T19:00', alone: true };
  assert.deepEqual(
    linesOf([stray, ...runs]).map(({ weekdays, times, from, until, except }) => [weekdays, times, from, until, except]),
    [
      [[1, 2, 3, 4, 5], ['07:00', '18:00'], '2027-03-01', '2027-03-31', holes],
      [[4], ['19:00'], '2027-03-18', '2027-03-18', []],
    ],
  );
});
