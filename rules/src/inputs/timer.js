import { z } from 'zod';
import { isSameScore } from '../coaching/roster.js';
import { parseInput } from '../refusal.js';
import { SCORE_TYPES } from '../scoreTypes.js';
import { repsOf } from '../timer/engine.js';
import { configFor, LIMITS, MODES, MOST_REPS, MOST_TAPS, TIMER_MODES } from '../timer/modes.js';
import { PLAN_LIMITS } from '../timer/plan.js';
import { soloWorkoutOf } from '../timer/sessions.js';
import { formatDuration, isBareNumber, readDuration, readNumber } from '../typed.js';
import { blocksInput } from './blocks.js';
import { date, duration, flag, id, instant, line, oneOf, optional, whole } from './fields.js';
import { anyScoreInput, scoreInput } from './results.js';

const LONGEST_SESSION_SEC = LIMITS.rounds.max * (LIMITS.work.max + LIMITS.rest.max);

/** A setting's typed value, in or out of range. Nobody means 12 seconds by "AMRAP 12", so a bare length is minutes. */
export const readSetting = ({ unit }, text) => {
  if (unit === 'count') return readNumber(text);
  const seconds = readDuration(text);
  return seconds && unit === 'minutes' && isBareNumber(text) ? seconds * 60 : seconds;
};

const SHORT_REST = `Enter 0, or at least ${formatDuration(LIMITS.rest.min)}`;

const settingInput = (setting) => {
  const { unit, min, max } = setting;
  // A setting is typed on the decimal pad, which has no colon.
  const inRange = unit === 'count' ? whole(min, max) : duration(min, max, '5.07');
  const typed = z.preprocess(
    (value) => (typeof value === 'string' ? (readSetting(setting, value) ?? value) : value),
    inRange,
  );
  if (setting.name === 'rest') return typed.refine((rest) => rest === 0 || rest >= LIMITS.rest.min, SHORT_REST);
  return setting.isOptional ? optional(typed) : typed;
};

const extras = { blocks: optional(blocksInput), scoreType: optional(oneOf(Object.keys(SCORE_TYPES), 'a score type')) };

/** A mode's own settings, which give a whole config. Blocks leave only the lead-in of the others to be read. */
export const timerSettingsInput = (mode) =>
  z.preprocess(
    (values) =>
      mode === 'intervals' && values?.blocks ? { ...values, ...configFor(mode), leadIn: values.leadIn } : values,
    z
      .object(
        {
          ...Object.fromEntries(MODES[mode].settings.map((setting) => [setting.name, settingInput(setting)])),
          ...extras,
        },
        'Send the timer’s settings',
      )
      .transform((values) => configFor(mode, values)),
  );

export const timerMode = () => oneOf(TIMER_MODES, 'a timer mode');

/** A timer that can be run, { mode, config }, with any `more` fields. */
export const timerInput = (more) =>
  z.discriminatedUnion(
    'mode',
    TIMER_MODES.map((mode) => z.object({ mode: z.literal(mode), config: timerSettingsInput(mode), ...more })),
    'Choose a timer mode',
  );

const orElse = (schema, fallback) => optional(schema).transform((value) => value || fallback);
const recorded = (name, unused = 0) => orElse(whole(0, LIMITS[name].max), unused);
const listOf = (name, item, most) =>
  orElse(z.array(item, `Send a list of ${name}`).max(most, `Send at most ${most} ${name}`), []);
const title = orElse(line('a name', 80), null);

export const timerNameInput = z.object({ title });

export const roundRepsInput = z
  .object({ roundReps: z.array(orElse(whole(0, MOST_REPS), 0)) })
  .refine((run) => repsOf(run) <= MOST_REPS, { path: ['roundReps', 0], error: `Enter at most ${MOST_REPS} in all` });

export const timerSessionInput = z.object(
  {
    mode: timerMode(),
    config: z.object(
      {
        leadIn: recorded('leadIn'),
        work: recorded('work'),
        rest: recorded('rest'),
        rounds: recorded('rounds'),
        cap: recorded('cap', null),
        ...extras,
      },
      'Send the timer’s settings',
    ),
    at: instant(),
    date: optional(date()),
    elapsedSec: whole(0, LONGEST_SESSION_SEC),
    roundsDone: orElse(whole(0, MOST_TAPS), 0),
    repsDone: orElse(whole(0, MOST_REPS), 0),
    roundReps: listOf('rounds', whole(0, MOST_REPS), PLAN_LIMITS.steps),
    splits: listOf('splits', whole(0, LONGEST_SESSION_SEC), MOST_TAPS),
    splitSteps: listOf('steps', whole(0, PLAN_LIMITS.steps - 1), MOST_TAPS),
    title,
    sessionId: orElse(id('a class'), null),
    workoutId: orElse(id('a workout'), null),
    result: orElse(anyScoreInput, null),
    ignoreCap: flag().optional(),
  },
  'Send a timer session',
);

/** A solo score must fit its timer's cap, unless the `stored` session has it already. A class judges its own. */
export const requireResultFits = (session, stored) => {
  const { result, sessionId } = session;
  const isKnown = [stored?.result, stored?.classResult].some((score) => isSameScore(score, result));
  if (!result || sessionId || isKnown) return;
  const { scoreType, capSec } = soloWorkoutOf(session);
  parseInput(z.object({ result: scoreInput({ scoreType, capSec }) }), session);
};
