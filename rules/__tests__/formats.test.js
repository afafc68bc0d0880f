import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { DEFAULT_FORMATS, formatMonth, formatsFor, keepTimesWhole } from '../src/formats.js';
import { preferencesOf } from '../src/phoneLocale.js';
import { phrase, spanPhrase, wordPhrase } from '../src/phrases.js';
import { badInput, wordRefusal } from '../src/refusal.js';

const AMERICAN = formatsFor({ clock: '12h', dateOrder: 'month_first' });
const inBoth = (write) => [DEFAULT_FORMATS, AMERICAN].map(write);
const anyInstant = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2060, 0) });

test('no preference is 24 hours, day first, and the two choices are independent', () => {
  const sample = (preference) =>
    wordPhrase([{ dayMonth: '2027-04-07' }, ' ', { time: '18:00' }], formatsFor(preference));
  assert.equal(sample({}), '7 Apr 18:00');
  assert.equal(sample({ clock: '12h' }), '7 Apr 6:00 PM');
  assert.equal(sample({ dateOrder: 'month_first' }), 'Apr 7 18:00');
  assert.equal(formatsFor({ clock: '24h', dateOrder: 'day_first' }), DEFAULT_FORMATS);
});

test('midnight and noon are both 12', () => {
  assert.deepEqual(['00:00', '11:59', '12:30'].map(AMERICAN.time), ['12:00 AM', '11:59 AM', '12:30 PM']);
  assert.deepEqual([0, 6, 12, 23].map(AMERICAN.hour), ['12 AM', '6 AM', '12 PM', '11 PM']);
  assert.deepEqual([0, 18].map(DEFAULT_FORMATS.hour), ['00:00', '18:00']);
});

test('a drawn time keeps its AM or PM on its line', () => {
  assert.equal(keepTimesWhole('12 AMRAP at 6 AM and 8:30 PM.'), '12 AMRAP at 6\u00a0AM and 8:30\u00a0PM.');
});

test('a range names a month once', () => {
  assert.deepEqual(
    inBoth(({ week }) => week('2027-03-01')),
    ['1 – 7 Mar', 'Mar 1 – 7'],
  );
  assert.deepEqual(
    inBoth(({ week }) => week('2027-03-29')),
    ['29 Mar – 4 Apr', 'Mar 29 – Apr 4'],
  );
  assert.deepEqual(
    inBoth(({ range }) => range('2027-03-01', '2027-03-01')),
    ['1 Mar', 'Mar 1'],
  );
});

test('every date and time reads as moment writes it', () => {
  const patterns = {
    dayMonth: ['D MMM', 'MMM D'],
    date: ['D MMM YYYY', 'MMM D, YYYY'],
    day: ['dddd D MMMM', 'dddd, MMMM D'],
    shortDay: ['ddd D MMM', 'ddd, MMM D'],
    dayAndYear: ['ddd D MMM YYYY', 'ddd, MMM D, YYYY'],
  };
  const property = fc.property(anyInstant, fc.constantFrom(...moment.tz.names()), (instant, zone) => {
    const expected = (pattern) => moment.tz(instant, zone).format(pattern);
    for (const [name, pair] of Object.entries(patterns)) {
      assert.deepEqual(
        inBoth((formats) => formats[name](expected('YYYY-MM-DD'))),
        pair.map(expected),
      );
    }
    assert.deepEqual(
      inBoth(({ timeIn }) => timeIn(instant, zone)),
      ['HH:mm', 'h:mm A'].map(expected),
    );
    assert.equal(formatMonth(expected('YYYY-MM')), expected('MMMM YYYY'));
  });
  fc.assert(property, { seed: 19, numRuns: 1000 });
});

test("a phrase keeps people's text as it is, also through JSON", () => {
  const property = fc.property(fc.oneof(fc.string(), fc.constantFrom('18:00', '{"time":"18:00"}', 0)), (name) => {
    const stored = JSON.stringify(phrase`${name} is off ${spanPhrase({ from: '2027-03-10', to: '2027-04-02' })}`);
    assert.equal(wordPhrase(JSON.parse(stored), AMERICAN), `${name} is off from Mar 10 to Apr 2`);
  });
  fc.assert(property, { seed: 19 });
});

test('a value in an unknown format is shown as it came', () => {
  assert.equal(wordPhrase(['In ', { quarter: '2027-Q1' }], AMERICAN), 'In 2027-Q1');
});

test("a refusal and its field's message are worded for the reader", () => {
  const refusal = badInput({ from: phrase`It starts on ${{ dayMonth: '2027-03-01' }}`, note: 'Too long' });
  assert.deepEqual([refusal.message, refusal.fields.from], ['It starts on 1 Mar', 'It starts on 1 Mar']);
  assert.deepEqual(wordRefusal(refusal, AMERICAN), {
    message: 'It starts on Mar 1',
    fields: { from: 'It starts on Mar 1', note: 'Too long' },
  });
});

test("a phone's region orders its dates, and its own switches give the clock and the unit", () => {
  const of = (language, country, uses24HourClock, usesMetricSystem = true) =>
    Object.values(preferencesOf({ language, country, uses24HourClock, usesMetricSystem })).join(' ');
  assert.equal(of('en', 'US', false, false), '12h month_first lb');
  assert.equal(of('en', 'US', true, false), '24h month_first lb');
  assert.equal(of('en', 'SE', true), '24h day_first kg');
  assert.equal(of('en', 'AU', false), '12h day_first kg');
  assert.equal(of('en', 'CA', false), '12h month_first kg');
  assert.equal(of('fr', 'CA', true), '24h day_first kg');
  assert.equal(of('ja', 'JP', true), '24h month_first kg');
});
