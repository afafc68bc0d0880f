// A timer is { mode, config }. A config is { leadIn, work, rest, rounds, cap } in seconds, with 0 for what its mode
// does not use and a null cap for none. Intervals may have `blocks` in place of work, rest and rounds: see plan.js.
// A config has a `scoreType` only where one was chosen for it.

/** A run with no end of its own stops here, so that a forgotten one does not keep the phone awake. */
export const LONGEST_RUN_SEC = 6 * 3600;
export const MOST_TAPS = 999;
export const MOST_REPS = 9999;

export const LIMITS = {
  leadIn: { min: 0, max: 60 },
  work: { min: 5, max: 3600 },
  rest: { min: 5, max: 3600 },
  rounds: { min: 1, max: 99 },
  cap: { min: 5, max: LONGEST_RUN_SEC },
};

const setting = (name, initial, more) => ({ name, label: name, initial, unit: 'seconds', ...LIMITS[name], ...more });
const rounds = (initial) => setting('rounds', initial, { unit: 'count' });
const length = (name, initial) => setting(name, initial, { label: 'length', unit: 'minutes' });
const REST_OR_NONE = setting('rest', 0, { min: 0 });
const CAP = setting('cap', null, { unit: 'minutes', isOptional: true });
const LEAD_IN = setting('leadIn', 10);

export const BLOCK_ROUNDS = rounds(1);

/** `counter` says who counts the rounds: the athlete's `taps`, or the clock's `intervals`. */
export const MODES = {
  for_time: { settings: [CAP, LEAD_IN], scoreType: 'time', counter: 'taps', countsUp: true },
  amrap: { settings: [length('cap', 720), LEAD_IN], scoreType: 'rounds_reps', counter: 'taps' },
  emom: { settings: [rounds(10), LEAD_IN], fixed: { work: 60 }, scoreType: 'rounds_reps', counter: 'intervals' },
  tabata: {
    settings: [setting('work', 20), setting('rest', 10), rounds(8), LEAD_IN],
    scoreType: 'reps',
    counter: 'intervals',
  },
  rft: { settings: [rounds(5), CAP, LEAD_IN], scoreType: 'time', counter: 'taps', countsUp: true },
  stopwatch: { settings: [setting('leadIn', 0)], scoreType: 'time', counter: 'taps', countsUp: true },
  countdown: { settings: [length('work', 300), LEAD_IN], scoreType: 'time' },
  intervals: {
    settings: [setting('work', 120), REST_OR_NONE, rounds(5), LEAD_IN],
    scoreType: 'reps',
    counter: 'intervals',
  },
};

export const TIMER_MODES = Object.keys(MODES);

export const NO_SETTINGS = { leadIn: 0, work: 0, rest: 0, rounds: 0, cap: null };

/** The settings that a mode shows, beside any `blocks`. */
export const settingsOf = (mode, { blocks }) => (mode === 'intervals' && blocks ? [LEAD_IN] : MODES[mode].settings);

const usualScoreType = (mode, { blocks }) =>
  blocks?.some(({ steps }) => steps.some(({ kind, sec }) => kind === 'work' && sec === null))
    ? 'time'
    : MODES[mode].scoreType;

export const scoreTypeOfTimer = ({ mode, config }) => config.scoreType ?? usualScoreType(mode, config);

/** A whole config from any values: the mode's own settings where they are in range, and its defaults elsewhere. */
export const configFor = (mode, values = {}) => {
  const config = { ...NO_SETTINGS, ...MODES[mode].fixed };
  for (const { name, min, max, initial } of settingsOf(mode, values)) {
    const value = values[name];
    config[name] = value != null && value >= min && value <= max ? value : initial;
  }
  if (mode === 'intervals' && values.blocks) config.blocks = values.blocks;
  if (values.scoreType && values.scoreType !== usualScoreType(mode, config)) config.scoreType = values.scoreType;
  return config;
};

export const modeForWorkout = ({ format, blocks }) => {
  if (blocks) return 'intervals';
  return MODES[format] ? format : 'stopwatch';
};

export const timerForWorkout = (workout, leadIn) => {
  const { title, workSec: work, restSec: rest, rounds: count, capSec: cap, blocks, scoreType } = workout;
  const mode = modeForWorkout(workout);
  const values = { leadIn, work, rest, rounds: count, cap, blocks, scoreType };
  return { mode, config: configFor(mode, values), title };
};

const strideAt = ({ unit, isOptional }, value) => {
  if (unit === 'count') return 1;
  if (unit === 'minutes') return isOptional || value >= 180 ? 60 : 15;
  if (value < 60) return 5;
  return value < 300 ? 15 : 60;
};

/** One press of a stepper, `direction` 1 or -1, to the next round value. An optional setting steps down to null. */
export const stepSetting = (stepped, value, direction) => {
  const from = value ?? 0;
  const stride = strideAt(stepped, direction > 0 ? from : from - 1);
  const next = ((direction > 0 ? Math.floor(from / stride) : Math.ceil(from / stride)) + direction) * stride;
  if (stepped.isOptional && next < stepped.min) return null;
  return Math.min(Math.max(next, stepped.min), stepped.max);
};
