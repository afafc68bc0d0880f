import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openEntries } from '../src/coaching/drafts.js';
import { MAX_FIGURE_LENGTH } from '../src/inputs/coaching.js';
import { anyScoreInput } from '../src/inputs/results.js';
import { parseInput } from '../src/refusal.js';
import { draftTime, readEntry, shownTime } from '../src/scoreEntry.js';
import { joinDuration, splitDuration } from '../src/timeEntry.js';
import { formatTime, readDuration } from '../src/typed.js';

const SEEDED = { seed: 507, numRuns: 1000 };
const anyTime = fc.integer({ min: 1, max: 24 * 3600 });
const anyFineTime = fc.integer({ min: 10, max: 24 * 36000 }).map((tenths) => tenths / 10);

const valuesOf = (scoreSec) => ({ scoreSec, rounds: '', reps: '', capped: false, rx: true });
const read = (kept) => readEntry(valuesOf(kept), { scoreType: 'time' });

/** What the draft holds once these keys were pressed in the roster's box. */
const pressed = (keys) => [...keys].reduce((kept, key) => draftTime(shownTime(kept) + key), '');

test('two boxes make one time, and seconds carry over', () => {
  for (const [minutes, seconds, time] of [
    ['5', '7', '5:07'],
    ['', '350', '5:50'],
    ['20', '', '20:00'],
    ['62', '03', '1:02:03'],
    ['5.07', '11', '5:07'],
    ['1', '38.4', '1:38.4'],
    ['1', '38,4', '1:38.4'],
    ['', '98.40', '1:38.4'],
    ['1', '38.', '1:38'],
    ['1:38,4', '', '1:38.4'],
    [' ', '', ''],
  ]) {
    assert.equal(joinDuration({ minutes, seconds }), time);
  }
});

test('boxes that cannot be read give no time', () => {
  for (const [minutes, seconds] of [
    ['2.5', ''],
    ['1', '38.45'],
    ['1', '3.8.4'],
    ['1', '02:03'],
    ['-5', '07'],
  ]) {
    assert.equal(readDuration(joinDuration({ minutes, seconds })), undefined, `${minutes} ${seconds}`);
  }
});

test('any time survives being opened in two boxes', () => {
  const survives = (time) => joinDuration(splitDuration(time)) === time;
  fc.assert(fc.property(anyFineTime.map(formatTime), survives), SEEDED);
  assert.deepEqual(splitDuration('100'), { minutes: '', seconds: '' });
});

test("the roster's box puts the colon in while a time is typed", () => {
  const shown = ['5', '50', '507', '5.07', '5,07', '5:07', '1234', '12.5', '10203'].map(pressed).map(shownTime);
  assert.deepEqual(shown, ['5', '50', '5:07', '5:07', '5:07', '5:07', '12:34', '12:5', '1:02:03']);
});

test('any time can be typed in the roster, with its colons or without', () => {
  const posts = (seconds, separator) =>
    read(pressed(formatTime(seconds).replaceAll(':', separator))).score.scoreSec === seconds;
  fc.assert(fc.property(anyFineTime, fc.constantFrom('', ':'), posts), SEEDED);
});

test('one or two digits stay a draft until they are minutes or seconds', () => {
  assert.deepEqual(read(pressed('9')), { problem: 'Type 900 for 9:00, or 009 for 0:09' });
  assert.equal(openEntries([{ values: valuesOf(pressed('9')) }]).length, 1);
  for (const keys of ['0', '09', '45', '99']) assert.ok(read(pressed(keys)).problem, keys);
  assert.deepEqual(
    ['900', '009'].map((keys) => read(pressed(keys)).score.scoreSec),
    [540, 9],
  );
});

test('a sprint under a minute is told how to type its tenths', () => {
  assert.deepEqual(read(pressed('48.3')), { problem: 'Type 4803 for 48:03, or 048.3 for 0:48.3' });
  assert.equal(read(pressed('048.3')).score.scoreSec, 48.3);
});

test("a draft's bare digits are seconds, and show as the time that they post", () => {
  assert.deepEqual(['507', '9', ' 45'].map(shownTime), ['8:27', '0:09', '0:45']);
  fc.assert(
    fc.property(anyTime, (seconds) => read(String(seconds)).score.scoreSec === seconds),
    SEEDED,
  );
});

test('whatever is typed fits a draft, and is never kept as bare digits', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0159:., ?½'), maxLength: MAX_FIGURE_LENGTH });
  const isSafe = (kept) => kept.length <= MAX_FIGURE_LENGTH && !/^\s*\d+\s*$/.test(kept);
  fc.assert(fc.property(text.map(draftTime), isSafe), SEEDED);
});

test('a posted time is a number of seconds, or text with a separator', () => {
  const post = (scoreSec) => parseInput(anyScoreInput, { scoreSec, rx: true }).scoreSec;
  assert.deepEqual([507, '5:07', '5.07', '5,07'].map(post), [507, 307, 307, 307]);
  for (const typed of ['507', '9', ' ５０７ ']) {
    assert.throws(() => post(typed), { fields: { scoreSec: 'Enter minutes and seconds, like 5:07' } });
  }
});

test('a time may have tenths, and no more', () => {
  const post = (scoreSec) => parseInput(anyScoreInput, { scoreSec, rx: true }).scoreSec;
  for (const typed of [98.4, '1:38.4', '1:38,4', ' 01:38.4', '1.38,4']) assert.equal(post(typed), 98.4);
  for (const typed of [98.45, '1:38.45', '1:02.30']) {
    assert.throws(() => post(typed), { fields: { scoreSec: 'Use at most tenths of a second, like 1:38.4' } });
  }
  assert.throws(() => post('58.4'), { fields: { scoreSec: 'Enter minutes and seconds, like 5:07' } });
});
