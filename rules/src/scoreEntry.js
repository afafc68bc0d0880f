import { MAX_FIGURE_LENGTH } from './inputs/coaching.js';
import { scoreInput } from './inputs/results.js';
import { isScored } from './scores.js';
import { SCORE_TYPES } from './scoreTypes.js';
import { topSetOf, withTopSet } from './sets.js';
import { withColons } from './timeEntry.js';
import { formatDuration, formatTime, isBareNumber, readDuration } from './typed.js';
import { FIGURES, isTyped } from './typedFigures.js';

/** The figures that a score needs, in the order of typing. Of a lift, a coach types the top `load`. */
export const figuresOf = ({ scoreType }, { capped }) => {
  const { fields } = SCORE_TYPES[scoreType];
  if (fields.includes('capped')) return [capped ? 'reps' : 'scoreSec'];
  return fields.map((field) => (field === 'sets' ? 'load' : field));
};

/** Whether Capped is a choice. It stays one for a capped score whose workout has lost its cap. */
export const offersCapped = ({ scoreType, capSec }, { capped }) =>
  SCORE_TYPES[scoreType].fields.includes('capped') && (capSec > 0 || capped);

/** A score, a part of one, or nothing, as the texts that would be typed for it. A lift with no weight yet gets `unit`. */
export const typedValues = (score, unit) => {
  const top = topSetOf(score?.sets ?? []);
  return {
    scoreSec: score?.scoreSec == null ? '' : formatTime(score.scoreSec),
    rounds: String(score?.rounds ?? ''),
    reps: String(score?.reps ?? ''),
    load: String(top?.load ?? ''),
    unit: top?.unit ?? unit,
    calories: String(score?.calories ?? ''),
    meters: String(score?.meters ?? ''),
    capped: score?.capped ?? false,
    rx: score?.rx ?? true,
  };
};

// In a draft, a time of bare digits is a count of seconds. So the one or two digits that could still become minutes or
// seconds are kept with a question mark: "9?".
const UNDECIDED = /^(\d\d?)\?$/;

/** What a draft keeps for the text of a time box. */
export const draftTime = (text) =>
  withColons(text)
    .slice(0, MAX_FIGURE_LENGTH)
    .replace(/^\d\d?$/, '$&?');

/** What the box shows for a draft's time. */
export const shownTime = (kept) =>
  isBareNumber(kept) ? formatDuration(readDuration(kept)) : kept.replace(UNDECIDED, '$1');

/** Asks which is meant of a "9", which may be minutes or seconds, and of a "48.3", which shows as "48:3". */
const minutesOrSeconds = (text) => {
  const [, count, digit = 0] = /^([1-9]\d?)(?::(\d))?$/.exec(text) ?? [];
  if (!count) return undefined;
  const [minutes, seconds] = [count * 60 + Number(digit), Number(`${count}.${digit}`)].map(formatTime);
  const keysOf = (time) => time.replace(/:/g, '');
  return `Type ${keysOf(minutes)} for ${minutes}, or ${keysOf(seconds)} for ${seconds}`;
};

/** The text of a score that was typed while the class had a workout of another type. */
const leftoverOf = (values, workout) => {
  const { scoreSec, rounds, reps, capped } = values;
  const has = (figure) => isTyped(values, [figure]);
  // Several types have reps, so only another figure shows that an entry is of this one.
  const [first] = figuresOf(workout, values);
  if (first !== 'reps' && has(first)) return undefined;
  if (has('rounds')) return `${rounds} + ${reps || 0}`;
  const { fields } = SCORE_TYPES[workout.scoreType];
  if (has('reps') && capped && !fields.includes('capped')) return `Capped + ${reps}`;
  if (has('reps') && fields.includes('reps')) return undefined;
  const other = FIGURES.find((figure) => has(figure) && !fields.includes(figure));
  return other === 'scoreSec' ? shownTime(scoreSec) : values[other];
};

const enterAgain = (text, { rx, unit }) => ({
  values: typedValues({ rx }, unit),
  problem: `${text} was typed for another workout. Enter it again`,
});

/** `readEntry` for a stray among several parts, which is never a score. */
export const readStray = (values) => {
  const texts = FIGURES.filter((figure) => isTyped(values, [figure])).map((figure) =>
    figure === 'scoreSec' ? shownTime(values.scoreSec) : values[figure],
  );
  return texts.length > 0 ? enterAgain(texts.join(' + '), values) : {};
};

// Whichever set the weight was lifted in, it was for at least the reps of the shortest.
const typedSet = ({ load, unit }, { sets }) => ({
  reps: sets && Math.min(...sets.map(({ reps }) => reps)),
  load,
  unit,
});

/**
 * `{score}`, `{problem}` with its message, or `{}` while nothing is typed. An entry for another type of workout is a
 * problem that comes with blank `values` to start again from. A weight corrects the sets that the athlete has `logged`.
 */
export const readEntry = (values, workout, logged) => {
  if (!values || !isScored(workout)) return {};
  const leftover = leftoverOf(values, workout);
  if (leftover) return enterAgain(leftover, values);
  if (!isTyped(values, figuresOf(workout, values))) return {};
  const scoreSec = shownTime(values.scoreSec);
  const { data, error } = scoreInput(workout).safeParse({ ...values, scoreSec, sets: [typedSet(values, workout)] });
  if (!error)
    return { score: data.sets && logged?.sets ? { ...data, sets: withTopSet(logged.sets, data.sets[0]) } : data };
  const [{ path, message }] = error.issues;
  return { problem: (path[0] === 'scoreSec' && minutesOrSeconds(scoreSec)) || message };
};
