import { withBandsOf } from '@kettlehour/rules/divisions';
import { SCORE_TYPES } from '@kettlehour/rules/scoreTypes';
import { chance } from './chance.js';
import { bestSingleOf } from './logbooks.js';

const PLATE_STEP = 2.5;
const MONITOR_SEC = 120;

const NOTES = {
  lift: ['With a belt', 'Moved well. Go up next time', 'Last set was a grind', 'Tired legs today'],
  rx: ['Went out too fast', 'Short sets, short rests. It worked', 'Even pace all the way', 'More in the tank'],
  scaled: ['Took the lighter option', 'Shorter range, sore shoulder', 'Nearly ready for Rx'],
};

const noteOf = (kind, roll) => NOTES[kind][Math.floor(roll('note') * NOTES[kind].length * 2.5)] ?? null;

/** Sets with no percentage climb to about the best single, which is sometimes missed. */
const liftScore = ({ userId, workout: { movement, sets }, years, form }, roll) => {
  const best = bestSingleOf(userId, movement, years) * (0.96 + 0.05 * form);
  const lifted = sets.map(({ reps, percent }, index) => {
    const toGo = sets.length - 1 - index;
    const load = Math.round((best * (percent ?? 100 - 7 * toGo)) / 100 / PLATE_STEP) * PLATE_STEP;
    return { reps, load, unit: 'kg', failed: !percent && toGo === 0 && roll('miss') < 0.3 };
  });
  return { sets: lifted, rx: true, note: noteOf('lift', roll) };
};

/** Each athlete has a level and strong suits, and each day its form. Level 0 meets Advanced and 1 meets Elite. */
const bandedScore = ({ userId, division, workout, form }, roll) => {
  const { scoreType, bands, capSec } = withBandsOf(workout, division);
  const talent = chance('level', userId) * 1.1 + chance('suits', userId, workout.title) * 0.6;
  const level = talent - 0.6 + (form - 0.5) * 0.7;
  const exact = bands.advanced + Math.min(level, 1 + (level - 1) / 3) * (bands.elite - bands.advanced);
  const hasTenths = scoreType === 'time' && bands.advanced < MONITOR_SEC;
  const value = hasTenths ? Math.round(exact * 10) / 10 : Math.round(exact);
  const isScalable = !hasTenths && ['time', 'rounds_reps', 'reps'].includes(scoreType);
  const rx = !isScalable || level > -0.1 || roll('rx') < 0.4;
  const figures =
    scoreType === 'time' && value >= capSec * 0.9
      ? { capped: true, reps: Math.round((24 * capSec) / value) }
      : SCORE_TYPES[scoreType].figuresAt(value, workout);
  return { ...figures, rx, note: noteOf(rx ? 'rx' : 'scaled', roll) };
};

/** From 0 to 1. A first attempt is a good one, which few later days beat. */
const formOf = ({ isFirst }, roll) => (isFirst ? 0.9 + 0.1 * roll('form') : roll('form'));

/** A believable score with its note, for a class that is `years` from the demo's first day. */
export const demoScore = (visit) => {
  const { userId, sessionId, workout } = visit;
  const roll = (subject) => chance(subject, userId, sessionId, workout.title);
  return (workout.sets ? liftScore : bandedScore)({ ...visit, form: formOf(visit, roll) }, roll);
};
