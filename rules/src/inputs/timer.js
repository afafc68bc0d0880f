import { z } from 'zod';
import { isSameScore } from '../coaching/roster.js';
import { parseInput } from '../refusal.js';
import { configFor, LIMITS, MODES, MOST_REPS, MOST_TAPS, TIMER_MODES } from '../timer/modes.js';
import { soloWorkoutOf } from '../timer/sessions.js';
import { isBareNumber, readDuration, readNumber } from '../typed.js';
import { date, duration, flag, id, instant, line, oneOf, optional, whole } from './fields.js';
import { anyScoreInput, scoreInput } from './results.js';

const LONGEST_SESSION_SEC = LIMITS.rounds.max * (LIMITS.work.max + LIMITS.rest.max);

/** A setting's typed value, in or out of range. Nobody means 12 seconds by "AMRAP 12", so a bare length is minutes. */
export const readSetting = ({ unit }, text) => {
  if (unit === 'count') return readNumber(text);
  const seconds = readDuration(text);
  return seconds && unit === 'minutes' && isBareNumber(text) ? seconds * 60 : seconds;
};

const settingInput = (setting) => {
  const { unit, min, max } = setting;
  // A setting is typed on the decimal pad, which has no colon.
  const inRange = unit === 'count' ? whole(min, max) : duration(min, max, '5.07');
  const typed = z.preprocess(
    (value) => (typeof value === 'string' ? (readSetting(setting, value) ?? value) : value),
    inRange,
  );
  return setting.isOptional ? optional(typed) : typed;
};

/** A mode's own settings, which give a whole config. */
export const timerSettingsInput = (mode) =>
  z
    .object(Object.fromEntries(MODES[mode].settings.map((setting) => [setting.name, settingInput(setting)])))
    .transform((values) => configFor(mode, values));

export const timerMode = () => oneOf(TIMER_MODES, 'a timer mode');

const orElse = (schema, fallback) => optional(schema).transform((value) => value || fallback);
const recorded = (name, unused = 0) => orElse(whole(0, LIMITS[name].max), unused);
const title = orElse(line('a name', 80), null);

export const timerNameInput = z.object({ title });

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
      },
      'Send the timer’s settings',
    ),
    at: instant(),
    date: optional(date()),
    elapsedSec: whole(0, LONGEST_SESSION_SEC),
    roundsDone: orElse(whole(0, MOST_TAPS), 0),
    repsDone: orElse(whole(0, MOST_REPS), 0),
    splits: orElse(
      z
        .array(whole(0, LONGEST_SESSION_SEC), 'Send a list of seconds')
        .max(MOST_TAPS, `Send at most ${MOST_TAPS} splits`),
      [],
    ),
    title,
    sessionId: orElse(id('a class'), null),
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
