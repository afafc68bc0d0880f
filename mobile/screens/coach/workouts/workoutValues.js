import { byDivision } from '@kettlehour/rules/divisions';
import { formatPlannedSets } from '@kettlehour/rules/plannedSets';
import { bandUnitOf, isScored } from '@kettlehour/rules/scores';
import { timerForWorkout } from '@kettlehour/rules/timer/modes';
import { blocksOf } from '@kettlehour/rules/timer/plan';
import { formatDuration, formatTime } from '@kettlehour/rules/typed';
import { blockValues } from '../../common/intervals/blockValues';

const textOf = (value, format = String) => (value == null ? '' : format(value));

/** What the form's bands are typed in, if anything. It asks for a round's length, so rounds count as reps. */
export const formBandUnit = (values) => isScored(values) && bandUnitOf({ ...values, repsPerRound: 1 });

/** A workout, a benchmark or nothing, as the form's texts. */
export const workoutValues = ({ format = 'for_time', scoreType = 'time', bands, ...workout } = {}) => {
  const threshold = (value) => textOf(value, formBandUnit({ scoreType }) === 'seconds' ? formatTime : String);
  const thresholds = (pair) => ({ elite: threshold(pair?.elite), advanced: threshold(pair?.advanced) });
  const timer = timerForWorkout({ ...workout, format });
  return {
    title: textOf(workout.title),
    description: textOf(workout.description),
    format,
    scoreType,
    capSec: textOf(workout.capSec, formatDuration),
    rounds: textOf(workout.rounds),
    workSec: format === 'tabata' ? textOf(workout.workSec) : '',
    restSec: format === 'tabata' ? textOf(workout.restSec) : '',
    blocks: timer.mode === 'intervals' ? blockValues(blocksOf(timer)) : null,
    repsPerRound: textOf(workout.repsPerRound),
    movementId: workout.movementId ?? null,
    sets: textOf(workout.sets, formatPlannedSets),
    bandUnit: workout.bandUnit ?? 'kg',
    bands: thresholds(bands),
    divisionBands: byDivision((division) => thresholds(workout.divisionBands?.[division])),
  };
};
