import { epochMs } from '../time.js';
import { hasTypedFigure } from '../typedFigures.js';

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
const isStray = ({ workoutId }, session) => workoutId !== session.workoutId && !session.workoutIds?.includes(workoutId);

/**
 * A class's draft. An entry for the main workout replaces older strays. One that names no workout is for the main one,
 * unless it is no later than a stray: then it is a late copy from when that workout was the main one.
 */
export const draftEntriesOf = (session, ...lists) => {
  const entries = lists.flat();
  const strays = entries.filter((entry) => entry.workoutId !== undefined && isStray(entry, session));
  const isCurrent = ({ userId, workoutId, editedAt }) =>
    workoutId !== undefined || strays.every((stray) => stray.userId !== userId || stray.editedAt < editedAt);
  const merged = mergeEntries(
    entries.filter(isCurrent).map(({ workoutId = session.workoutId, ...entry }) => ({ ...entry, workoutId })),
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

export const openEntries = (entries) => entries.filter(({ values }) => hasTypedFigure(values));

/** Entries as the scores that a class's part has beside its results. A box that was emptied again is none. */
export const draftedScores = (entries) =>
  openEntries(entries).map(({ sessionId, workoutId }) => ({ sessionId, workoutId, isDraft: true }));
