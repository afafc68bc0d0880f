import { scoreInput } from '../inputs/results.js';
import { epochMs } from '../time.js';

// A draft has one entry per athlete: { userId, values, editedAt }. `values` is a score as typed, or null once it has
// been posted or discarded. That null is kept, so that a late copy cannot bring the score back.

/** Each athlete's latest entry. Of two from the same instant, the one that came first stays. */
export const mergeEntries = (...lists) => {
  const latest = new Map();
  for (const entry of lists.flat()) {
    const known = latest.get(entry.userId);
    if (!known || known.editedAt < entry.editedAt) latest.set(entry.userId, entry);
  }
  return [...latest.values()];
};

/** An edit is always later than the entry that it was typed over, even on a phone whose clock is behind. */
export const editOf = (entries, { userId, values }, now) => {
  const seen = entries.find((entry) => entry.userId === userId);
  const editedAt = Math.max(epochMs(now), seen ? epochMs(seen.editedAt) + 1 : 0);
  return { userId, values, editedAt: new Date(editedAt).toISOString() };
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

/** `{score}`, `{problem}` with its message, or `{}` while nothing is typed. */
export const readEntry = (values, workout) => {
  if (!values || !workout || !isTyped(values, figuresOf(workout, values))) return {};
  const { data, error } = scoreInput(workout).safeParse(values);
  return error ? { problem: error.issues[0].message } : { score: data };
};
