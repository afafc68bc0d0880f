import { BENCHMARKS } from '@kettlehour/rules/benchmarks';
import { readPlannedSets } from '@kettlehour/rules/plannedSets';
import { demoId } from './chance.js';

const workout = (title, format, scoreType, lines, fields) => ({
  title,
  format,
  scoreType,
  description: lines.join('\n'),
  ...fields,
});

const unscored = (title, ...lines) => workout(title, 'untimed', 'none', lines);

/** `movement` is its name in the catalogue. */
const lift = (movement, sets, ...lines) =>
  workout(movement, 'strength', 'load', lines, { movement, sets: readPlannedSets(sets) });

const bands = (elite, advanced) => ({ bands: { elite, advanced } });

const womensBands = (...thresholds) => ({ divisionBands: { women: bands(...thresholds).bands, men: null } });

const STATIONS = ['Wall balls', 'Swings', 'Box jumps', 'Push presses', 'Burpees'];

export const WORKOUTS = [
  ...BENCHMARKS,
  unscored(
    'Squat Warm-up',
    '2 rounds: 200 m row, 10 goblet squats, 10 glute bridges',
    'Ankle drill: https://northside.example.com/ankles',
  ),
  unscored('Shoulder Warm-up', '2 rounds: 10 pass-throughs, 10 scap pull-ups, 5 inchworms'),
  unscored('Barbell Warm-up', 'With an empty bar, 5 each: good mornings, high pulls, muscle cleans, front squats'),
  unscored('Cool-down', '3 minutes easy on the bike', '1 minute of couch stretch on each side'),
  lift('Back Squat', '5 × 5 at 75%', 'Rest 2 minutes between sets.'),
  lift('Front Squat', '4 × 3 at 80%', 'Pause for a second at the bottom.'),
  lift('Deadlift', '5-3-1 at 75-85-95%', 'Reset on the floor after every rep.'),
  lift('Strict Press', '5-5-3-3-1', 'Climb to a heavy single.'),
  lift('Bench Press', '3 × 10 at 65%', 'Work in pairs, and spot each other.'),
  lift('Snatch', '3-3-2-2-1', 'Add weight only after a clean catch.'),
  {
    ...lift('Clean and Jerk', '5 × 1 at 85%', 'One lift every 90 seconds.'),
    format: 'intervals',
    blocks: [{ rounds: 5, steps: [{ kind: 'work', sec: 90 }] }],
  },
  workout(
    'Five Stations',
    'intervals',
    'reps',
    [
      '3 rounds, a minute at each',
      'Wall balls 9 / 6 kg',
      'Kettlebell swings 24 / 16 kg',
      'Box jumps',
      'Push presses 35 / 25 kg',
      'Burpees',
      'Rest 1:00',
    ],
    {
      ...bands(340, 260),
      blocks: [
        { rounds: 3, steps: [...STATIONS.map((name) => ({ kind: 'work', sec: 60, name })), { kind: 'rest', sec: 60 }] },
      ],
    },
  ),
  workout('Tabata Swings', 'tabata', 'reps', ['Kettlebell swings 24 / 16 kg', 'Count every rep'], {
    ...bands(100, 80),
    rounds: 8,
    workSec: 20,
    restSec: 10,
  }),
  workout(
    'Foundry Lane',
    'amrap',
    'rounds_reps',
    ['8 toes-to-bar', '10 dumbbell snatches 22.5 / 15 kg', '12 box jumps'],
    {
      ...bands(240, 170),
      capSec: 720,
      repsPerRound: 30,
    },
  ),
  workout('Bike Test', 'amrap', 'calories', ['5 minutes on the air bike'], {
    ...bands(90, 62),
    ...womensBands(68, 46),
    capSec: 300,
  }),
  workout('Long Row', 'amrap', 'distance', ['20 minutes at a pace that you can hold'], {
    ...bands(5100, 4400),
    ...womensBands(4500, 3900),
    capSec: 1200,
  }),
  workout('500 m Row', 'for_time', 'time', ['One effort, all out'], { ...bands(92, 108), ...womensBands(104, 119) }),
  workout('Plank', 'untimed', 'hold', ['On the forearms, for as long as the hips stay level'], bands(200, 120)),
];

export const workoutIdOf = (box, { title }) => demoId('workout', box.id, title);
