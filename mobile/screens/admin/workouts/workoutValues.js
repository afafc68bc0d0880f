import { formatDuration } from '@kettlehour/rules/typed';

const textOf = (value, format = String) => (value == null ? '' : format(value));

/** A workout, a benchmark or nothing, as the form's texts. */
export const workoutValues = ({ format = 'for_time', scoreType = 'time', bands, ...workout } = {}) => {
  const threshold = (value) => textOf(value, scoreType === 'time' ? formatDuration : String);
  return {
    title: textOf(workout.title),
    description: textOf(workout.description),
    format,
    scoreType,
    capSec: textOf(workout.capSec, formatDuration),
    rounds: textOf(workout.rounds),
    workSec: format === 'tabata' ? textOf(workout.workSec) : '',
    restSec: format === 'tabata' ? textOf(workout.restSec) : '',
    repsPerRound: textOf(workout.repsPerRound),
    bands: { elite: threshold(bands?.elite), advanced: threshold(bands?.advanced) },
  };
};
