import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatCoordinates, readCoordinates } from '../src/coordinates.js';
import { changedFields, withEdits } from '../src/edits.js';
import { boxChangeInput, boxFormInput } from '../src/inputs/boxes.js';
import { classFormInput } from '../src/inputs/classes.js';
import { workoutFormInput, workoutInput } from '../src/inputs/workouts.js';
import { parseInput } from '../src/refusal.js';

const SEEDED = { seed: 20270301 };

test('a pin is read as maps apps copy it', () => {
  for (const [typed, clean] of [
    ['59.9139, 10.7522', '59.9139, 10.7522'],
    [' 59.9139,10.7522\n', '59.9139, 10.7522'],
    ['(59,9139, 10,7522)', '59.9139, 10.7522'],
    ['59,9139,10,7522', '59.9139, 10.7522'],
    ['59,9139; 10,7522', '59.9139, 10.7522'],
    ['33,86880°\u00a0S, 151,20930°\u00a0E', '-33.8688, 151.2093'],
    ['40.7128 n 74.0060 w', '40.7128, -74.006'],
    ['40.7128, −74.006', '40.7128, -74.006'],
    ['38°43\'30.0"N 9°09\'00.0"W', '38.725, -9.15'],
    ['38°43′30″N 9°9′W', '38.725, -9.15'],
  ]) {
    assert.equal(formatCoordinates(readCoordinates(typed)), clean, typed);
  }
  for (const typed of ['59.9139', '59,10', '59,10,75', '95.1, 10.2', '10.7 E, 59.9 N', '-33.8 S, 151.2 E', 'Oslo']) {
    assert.equal(readCoordinates(typed), undefined, typed);
  }
});

test('any pin survives being opened in the form and saved again', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((micro) => micro / 1e6);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) =>
      assert.deepEqual(readCoordinates(formatCoordinates({ lat, lng })), { lat, lng }),
    ),
    SEEDED,
  );
});

test('the box form clears what is left empty, and what it gives passes the server unchanged', () => {
  const typed = { name: ' Fjord ', timeZone: 'UTC', phone: '', website: 'fjord.example', bookingWindowDays: 0 };
  const clean = { name: 'Fjord', timeZone: 'UTC', phone: null, website: 'https://fjord.example', bookingWindowDays: 0 };
  assert.deepEqual(parseInput(boxFormInput, { ...typed, location: ' ' }), { ...clean, lat: null, lng: null });
  const pinned = parseInput(boxFormInput, { ...typed, location: '59,913 10,752' });
  assert.deepEqual(parseInput(boxChangeInput, pinned), { ...clean, lat: 59.913, lng: 10.752 });
  assert.throws(() => parseInput(boxFormInput, { ...typed, location: 'Oslo' }), /latitude and longitude/);
});

test("the class form gives each scope its own fields, at the box's time", () => {
  const coachId = '7b0e7c5e-52f1-4a0c-9d0b-0f6a3c1d2e4f';
  const shared = { type: 'WOD', coachId, durationMin: 60, capacity: 16 };
  const pattern = { weekdays: [1, 3], times: ['06:00'], until: null };
  const typed = { ...shared, ...pattern, from: '2027-03-08', date: '2027-03-15', start: '06:00', workoutId: null };
  const bodyFor = (scope, only) => parseInput(classFormInput({ scope, only }, 'America/New_York', '2027-03-08'), typed);
  assert.deepEqual(bodyFor('weekly'), { ...shared, ...pattern, from: '2027-03-08' });
  assert.deepEqual(bodyFor('once'), { ...shared, start: '2027-03-15T10:00:00.000Z', workoutId: null });
  assert.deepEqual(bodyFor('following'), { ...shared, ...pattern, start: '2027-03-08T11:00:00.000Z' });
  assert.deepEqual(bodyFor('following', 'time'), { ...shared, until: null, start: '2027-03-08T11:00:00.000Z' });
});

test('the workout form drops what the format hides', () => {
  const typed = {
    title: 'Grind',
    description: '',
    format: 'for_time',
    scoreType: 'time',
    capSec: '20:00',
    rounds: '8',
    workSec: '20',
    restSec: 'oops',
    repsPerRound: '30',
    bands: { elite: '4:30', advanced: '7:00' },
  };
  const hidden = {
    rounds: null,
    workSec: null,
    restSec: null,
    repsPerRound: null,
    movementId: null,
    sets: null,
    bandUnit: null,
  };
  const clean = { ...typed, ...hidden, description: null, capSec: 1200, bands: { elite: 270, advanced: 420 } };
  assert.deepEqual(parseInput(workoutInput, parseInput(workoutFormInput, typed)), clean);

  const amrap = { ...typed, format: 'amrap', scoreType: 'rounds_reps', bands: { elite: '600', advanced: '450' } };
  assert.deepEqual(parseInput(workoutFormInput, amrap).bands, { elite: 600, advanced: 450 });
  assert.throws(() => parseInput(workoutFormInput, { ...typed, capSec: '4.5' }), /minutes and seconds/);
});

test('laying the changed fields over the old ones gives the new, and none is sent needlessly', () => {
  const value = fc.oneof(fc.constant(null), fc.nat(2), fc.array(fc.nat(1), { maxLength: 2 }));
  const fields = fc.record({ a: value, b: value, c: value });
  fc.assert(
    fc.property(fields, fields, (before, after) => {
      const edits = changedFields(before, after);
      assert.deepEqual({ ...before, ...edits }, { ...after });
      assert.deepEqual(withEdits({ ...after }, { ...before }, { ...before }), { ...after });
      for (const name of Object.keys(edits)) assert.notDeepEqual(edits[name], before[name]);
    }),
    SEEDED,
  );
});
