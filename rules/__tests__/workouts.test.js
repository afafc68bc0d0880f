import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BENCHMARKS } from '../src/benchmarks.js';
import { workoutFormInput, workoutInput } from '../src/inputs/workouts.js';
import { parseInput } from '../src/refusal.js';

const TIMED = { title: 'Sprint', format: 'for_time', scoreType: 'time' };
const AMRAP = { title: 'Grind', format: 'amrap', scoreType: 'rounds_reps' };

test('every benchmark can be saved as it is', () => {
  for (const benchmark of BENCHMARKS) assert.deepEqual(parseInput(workoutInput, benchmark), benchmark);
});

test('bands are read as typed, and two empty ones mean none', () => {
  const bandsOf = (bands) => parseInput(workoutInput, { ...TIMED, bands }).bands;
  assert.deepEqual(bandsOf({ elite: '5:00', advanced: ' 07:00' }), { elite: 300, advanced: 420 });
  assert.equal(bandsOf({ elite: '', advanced: ' ' }), null);
});

test('a workout that could not be scored is refused at the field to mend', () => {
  for (const [workout, field] of [
    [{ ...TIMED, scoreType: 'reps' }, 'scoreType'],
    [{ ...TIMED, bands: { elite: 420, advanced: 300 } }, 'bands.elite'],
    [{ ...TIMED, bands: { elite: '5:00', advanced: '' } }, 'bands.advanced'],
    [{ ...AMRAP, repsPerRound: 30, bands: { elite: 450, advanced: 600 } }, 'bands.elite'],
  ]) {
    assert.throws(
      () => parseInput(workoutInput, workout),
      ({ fields }) => Object.keys(fields).join() === field,
      field,
    );
  }
});

test('the form, whose bands are in reps, asks for the reps in a round', () => {
  const typed = { ...AMRAP, capSec: '20', repsPerRound: '', bands: { elite: '600', advanced: '450' } };
  assert.throws(
    () => parseInput(workoutFormInput, typed),
    ({ fields }) => Object.keys(fields).join() === 'repsPerRound',
  );
});
