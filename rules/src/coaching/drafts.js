import { MAX_FIGURE_LENGTH } from '../inputs/coaching.js';
import { scoreInput } from '../inputs/results.js';
import { epochMs } from '../time.js';
import { withColons } from '../timeEntry.js';
import { formatDuration, isBareNumber, readDuration } from '../typed.js';

// A draft has one entry per athlete and workout: { userId, workoutId, values, editedAt }. `values` is a score as typed, or
// null once it has been posted or discarded. That null is kept, so that a late copy cannot bring the score back.

/** The latest entry of each athlete and workout. Of two from the same instant, the one that came first stays. */
export const mergeEntries = (...lists) => {
  const latest = new Map();
  for (const entry of lists.flat()) {
    const key = `${entry.userId}/${entry.workoutId}`;
    const known = latest.get(key);
    if (!known || known.editedAt < entry.editedAt) latest.set(key, entry);
  }
  return [...latest.values()];
};

/** Whether an entry was typed for a workout that the class no longer has. */
export const isStray = ({ workoutId }, session) =>
  workoutId !== session.workoutId && !session.workoutIds?.includes(workoutId);

/** A class's draft. An entry that names no workout is for the main one, and one for that replaces older strays. */
export const draftEntriesOf = (session, ...lists) => {
  const merged = mergeEntries(
    lists.flat().map(({ workoutId = session.workoutId, ...entry }) => ({ ...entry, workoutId })),
  );
  const isTypedOver = ({ userId, editedAt }) =>
    merged.some(
      (other) => other.userId === userId && other.workoutId === session.workoutId && other.editedAt > editedAt,
    );
  return merged.filter((entry) => !isStray(entry, session) || !isTypedOver(entry));
};

/** An edit is always later than the entries that it was typed over, even on a phone whose clock is behind. */
export const editOf = (entries, change, now) => {
  const seen = entries.filter(({ userId }) => userId === change.userId);
  const editedAt = Math.max(epochMs(now), ...seen.map((entry) => epochMs(entry.editedAt) + 1));
  return { ...change, editedAt: new Date(editedAt).toISOString() };
};

export const draftView = ({ sessionId, coachId }, entries) => ({
  sessionId,
  coachId,
  data: { entries },
  updatedAt: entries.reduce((latest, { editedAt }) => (latest > editedAt ? latest : editedAt), null),
});

const isTyped = (values, fields) => Boolean(values) && fields.some((field) => values[field].trim() !== '');

export const openEntries = (entries) => entries.filter(({ values }) => isTyped(values, ['scoreSec', 'rounds', 'reps']));

/** The figures that a score needs, in the order of typing. */
export const figuresOf = ({ scoreType }, { capped }) => {
  if (scoreType === 'rounds_reps') return ['rounds', 'reps'];
  return scoreType === 'time' && !capped ? ['scoreSec'] : ['reps'];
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

const minutesOrSeconds = (count) => {
  const [minutes, seconds] = [count * 60, count].map(formatDuration);
  const keysOf = (time) => time.replace(/:/g, '');
  return `Type ${keysOf(minutes)} for ${minutes}, or ${keysOf(seconds)} for ${seconds}`;
};

/** The text of a score that was typed while the class had a workout of another type. */
const leftoverOf = (values, workout) => {
  const { scoreSec, rounds, reps, capped } = values;
  const has = (figure) => isTyped(values, [figure]);
  // Every type has reps, so only another figure shows that an entry is of this one.
  const [first] = figuresOf(workout, values);
  if (first !== 'reps' && has(first)) return undefined;
  if (has('rounds')) return `${rounds} + ${reps || 0}`;
  if (workout.scoreType === 'time') return undefined;
  return has('reps') ? capped && `Capped + ${reps}` : has('scoreSec') && shownTime(scoreSec);
};

/**
 * `{score}`, `{problem}` with its message, or `{}` while nothing is typed. An entry for another type of workout is a
 * problem that comes with blank `values` to start again from.
 */
export const readEntry = (values, workout) => {
  if (!values || !workout) return {};
  const leftover = leftoverOf(values, workout);
  if (leftover) {
    const blank = { ...values, scoreSec: '', rounds: '', reps: '', capped: false };
    return { values: blank, problem: `${leftover} was typed for another workout. Enter it again` };
  }
  if (!isTyped(values, figuresOf(workout, values))) return {};
  const scoreSec = shownTime(values.scoreSec);
  const { data, error } = scoreInput(workout).safeParse({ ...values, scoreSec });
  if (!error) return { score: data };
  const [{ path, message }] = error.issues;
  const isUndecided = path[0] === 'scoreSec' && /^[1-9]\d?$/.test(scoreSec);
  return { problem: isUndecided ? minutesOrSeconds(Number(scoreSec)) : message };
};
