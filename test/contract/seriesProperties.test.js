import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDays, dateIn, datesFrom, instantAt, timeIn, weekdayOf } from '@kettlehour/rules/time';
import fc from 'fast-check';
import { createSeries, MONDAY, readSchedule } from '../support/classes.js';
import { MONDAY_MORNING } from '../support/clock.js';
import { describeContract } from './backends.js';

// An admin keeps a wall calendar, a Map from local date and time to a class, by reading the confirmations and nothing
// else. It must agree with the schedule, also in the weeks whose classes are made only long after the edits.

const DAYS = datesFrom(addDays(MONDAY, -14), 180);
const TIMES = ['06:00', '07:00', '12:00', '18:00', '19:00'];

const time = fc.constantFrom(...TIMES, '06:30', '20:00', '23:30');
const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1, maxLength: 4 });
const times = fc.subarray(TIMES, { minLength: 1, maxLength: 3 });
const lastDay = fc.option(fc.integer({ min: 0, max: 110 }), { freq: 3 });
const sizes = { capacity: fc.constantFrom(8, 12, 16), durationMin: fc.constantFrom(45, 60) };
const alone = { scope: fc.constant('this') };
const following = { scope: fc.constant('following'), only: fc.constantFrom('', 'time', 'weekday_time') };
const some = (required, optional) => fc.record({ ...required, ...optional }, { requiredKeys: Object.keys(required) });

const step = fc.record({
  // Null opens the last step's class again, since faults hide in a class that was changed before.
  pick: fc.option(fc.oneof(fc.nat(12), fc.nat(200)), { freq: 3 }),
  hoursLater: fc.constantFrom(0, 0, 0, 9, 100),
  edit: fc.oneof(
    { weight: 3, arbitrary: some({ ...alone, time }, { days: fc.integer({ min: -3, max: 9 }), ...sizes }) },
    { weight: 3, arbitrary: some({ ...following, time }, sizes) },
    { weight: 4, arbitrary: some(following, { time, weekdays, times, lastDay, ...sizes }) },
    { weight: 1, arbitrary: fc.record({ ...alone, deletes: fc.constant(true) }) },
    { weight: 2, arbitrary: fc.record({ ...following, deletes: fc.constant(true) }) },
  ),
});

const namedBy = (line) =>
  DAYS.filter((date) => date >= line.from && date <= (line.until ?? date) && line.weekdays.includes(weekdayOf(date)))
    .flatMap((date) => line.times.map((each) => `${date}T${each}`))
    .filter((when) => !line.except.includes(when));

/** The calendar after a confirmation's lines, and the times at which they would put one class on another. */
const follow = (calendar, { lines, fields }, change) => {
  const next = new Map(calendar);
  const [arrivals, clashes] = [[], []];
  const named = (action) =>
    lines.filter((line) => line.action === action).flatMap((line) => namedBy(line).map((when) => [when, line]));
  for (const [when] of ['change', 'move', 'delete'].flatMap(named)) assert.ok(next.has(when), `No class at ${when}`);

  const values = Object.fromEntries(fields.map((field) => [field, change[field]]));
  for (const [when] of named('change')) {
    assert.notDeepEqual({ ...next.get(when), ...values }, next.get(when), `Nothing changes at ${when}`);
    next.set(when, { ...next.get(when), ...values });
  }
  for (const [when, { newDate, newTime }] of named('move')) {
    arrivals.push([`${newDate ?? when.slice(0, 10)}T${newTime}`, next.get(when)]);
  }
  for (const [when] of named('add')) arrivals.push([when, {}]);
  for (const [when] of [...named('move'), ...named('delete')]) next.delete(when);
  for (const [when, session] of arrivals) {
    if (next.has(when)) clashes.push(when);
    next.set(when, session);
  }
  return { next, clashes };
};

describeContract('Series edits', (backend) => {
  const play = async (timeZone, pattern, steps) => {
    backend.clock.set(MONDAY_MORNING);
    const gym = await backend.openGym({ timeZone });
    const localOf = (instant) => `${dateIn(instant, timeZone)}T${timeIn(instant, timeZone)}`;
    const wait = async (hours) => {
      backend.clock.advance(hours * 3_600_000);
      await backend.extendSeries();
      Object.assign(gym.admin, await backend.signIn(gym.admin));
    };
    const until = pattern.lastDay === null ? null : addDays(MONDAY, 6 + pattern.lastDay);
    const series = await createSeries(gym, { ...pattern, until });
    let calendar = new Map(namedBy(series).map((when) => [when, { capacity: 16, durationMin: 60 }]));

    const checkSchedule = async () => {
      const pages = [0, 60, 120].map((first) => readSchedule(gym, gym.admin, DAYS[first], DAYS[first + 59]));
      const classes = (await Promise.all(pages)).flat();
      const made = classes.map(({ start }) => localOf(start));
      const sureUntil = addDays(dateIn(backend.clock.now(), timeZone), 56);
      assert.deepEqual(made, [...calendar.keys()].filter((when) => when < sureUntil || made.includes(when)).sort());
      classes.forEach(({ capacity, durationMin }, index) => {
        const actual = { capacity, durationMin };
        assert.deepEqual(actual, { ...actual, ...calendar.get(made[index]) }, made[index]);
      });
      return classes;
    };

    let opened;
    for (const { pick, hoursLater, edit } of steps) {
      if (hoursLater > 0) await wait(hoursLater);
      const now = backend.clock.now();
      const recent = (await checkSchedule()).filter(({ start }) => localOf(start) >= dateIn(now, timeZone));
      opened = (pick === null && recent.find(({ id }) => id === opened?.id)) || recent[pick % recent.length];
      if (!opened) break;

      const { deletes, time: newTime, days = 0, lastDay: end, ...change } = edit;
      const date = dateIn(opened.start, timeZone);
      if (newTime) change.start = instantAt(addDays(date, days), newTime, timeZone);
      if (end !== undefined) change.until = end === null ? null : addDays(date, end);
      const [path, query] = [`/classes/${opened.id}`, new URLSearchParams(change)];
      const preview = deletes
        ? gym.admin.get(`${path}/delete-impact?${query}`)
        : gym.admin.post(`${path}/change-impact`, change);
      const impact = await preview.catch((refusal) => assert.equal(refusal.status, 400, refusal));
      if (!impact) continue;

      const { next, clashes } = follow(calendar, impact, change);
      assert.equal(
        impact.duplicates.length > 0,
        clashes.some((when) => when > localOf(now)),
      );
      if (clashes.length > 0) continue;
      if (deletes) await gym.admin.delete(`${path}?${query}&impactToken=${impact.token}`);
      else await gym.admin.patch(path, { ...change, impactToken: impact.token });
      calendar = next;
    }
    await checkSchedule();
    await wait(100 * 24);
    await checkSchedule();
  };

  it('change exactly the days and times that their confirmations list', () => {
    const property = fc.asyncProperty(
      fc.constantFrom('UTC', 'America/New_York', 'Pacific/Auckland'),
      fc.record({ weekdays, times, lastDay }),
      fc.array(step, { minLength: 2, maxLength: 10, size: 'max' }),
      play,
    );
    return fc.assert(property, { seed: 20270302, numRuns: 40 });
  });
});
