import { differs } from './edits.js';
import { badInput, ruleRefusal } from './refusal.js';
import { isScored } from './scores.js';

// A class's parts are its `workoutIds`, in order. `workoutId` is the main one, and null only if there is none.

export const MAX_PARTS = 8;

export const NO_PARTS = { workoutIds: [], workoutId: null };

/** The last scored one of these workouts, or else the last. */
export const usualMain = (parts) => parts.filter(isScored).pop() ?? parts[parts.length - 1];

/** A class's detail with one part as its workout, by default the main one, whose id stays in `mainId`. */
export const partOf = (session, workoutId) => {
  const id = workoutId ?? session.workoutId;
  const workout = session.parts.find((part) => part.id === id) ?? null;
  return { ...session, mainId: session.workoutId, workoutId: id, workout, workoutTitle: workout?.title ?? null };
};

/** The part that a timer which was set for `workoutId` times. A class's only one may have been swapped meanwhile. */
export const timedPartId = (session, workoutId) => (session.workoutIds.length > 1 && workoutId) || session.workoutId;

/** The `partOf` after this one, if any. */
export const partAfter = (part) => {
  const { workoutIds, workoutId, mainId } = part;
  const nextId = workoutIds.find((_, place) => workoutIds[place - 1] === workoutId);
  return nextId && partOf({ ...part, workoutId: mainId }, nextId);
};

/** Whether what was entered for `workoutId` shows with a `partOf`. The main one shows what fits no part any more. */
export const showsWith = (part, workoutId) =>
  part.workoutId === (part.workoutIds.includes(workoutId) ? workoutId : part.mainId);

export const namesParts = ({ workoutIds, workoutId }) => workoutIds !== undefined || workoutId !== undefined;

/** Refuses a change to a class whose parts are no longer the `seenIds` that it started from. */
export const requirePartsAsSeen = (session, seenIds, { workoutIds }) => {
  if (seenIds && differs(session.workoutIds, seenIds) && differs(session.workoutIds, workoutIds)) {
    throw ruleRefusal('parts_changed', "Someone has just changed this class's workouts. Check them and try again");
  }
};

const withMainReplaced = ({ workoutIds, workoutId: main }, workoutId) => {
  if (workoutIds.includes(workoutId)) return workoutIds;
  return (main ? workoutIds.map((id) => (id === main ? workoutId : id)) : [workoutId]).filter(Boolean);
};

/** The parts of a class after a change that `namesParts`. `workouts` holds those of the class and of the change. */
export const arrangeParts = (session, change, workouts) => {
  const { workoutId, workoutIds = withMainReplaced(session, workoutId) } = change;
  if (workoutId && !workoutIds.includes(workoutId)) {
    throw badInput({ workoutId: "Choose one of the class's workouts as the main one" });
  }
  const parts = workoutIds.map((id) => workouts.find((workout) => workout.id === id));
  return { workoutIds, workoutId: workoutId ?? usualMain(parts)?.id ?? null };
};

/** The change that gives a class these parts. A new workout in the main one's place goes alone, so results follow it. */
export const changeToParts = (session, { workoutIds, workoutId }) => {
  const isSwap =
    workoutId && !session.workoutIds.includes(workoutId) && !differs(withMainReplaced(session, workoutId), workoutIds);
  return isSwap ? { workoutId } : { workoutIds, workoutId };
};

/** The change that takes one part off a class. */
export const removalOf = ({ workoutIds, workoutId }, removedId) => ({
  workoutIds: workoutIds.filter((id) => id !== removedId),
  workoutId: workoutId === removedId ? null : workoutId,
});

/** Those of a class's results or draft entries whose part it loses by an edit. */
export const lostBy = ({ before, session }, scores) =>
  scores.filter(({ workoutId }) => before.workoutIds.includes(workoutId) && !session.workoutIds.includes(workoutId));

/** Whether an edit has a class's podium settled from other results than before. */
export const movesPodium = ({ before: { workoutId: was }, session: { workoutId: is } }, scores) =>
  was !== is && scores.some(({ workoutId, isDraft }) => !isDraft && [was, is].includes(workoutId));

/** The `edits` that give classes other parts. One that would lose a part with `scores` is `kept` as it is. */
export const planParts = (classes, changeOf, { workouts, scores }) => {
  const edits = classes.flatMap((before) => {
    const change = changeOf(before);
    const session = { id: before.id, ...arrangeParts(before, change, workouts) };
    const own = scores.filter(({ sessionId }) => sessionId === before.id);
    if (lostBy({ before, session }, own).length > 0) return [];
    if (change.refusePodiumMoves && movesPodium({ before, session }, own)) {
      throw ruleRefusal(
        'podium_moves',
        'That day has results. Its podiums and points will follow the new main workout.',
      );
    }
    return session;
  });
  return { edits, kept: classes.length - edits.length };
};

/** The classes of an outcome whose main workout gave way to a new one, as { sessionId, from, to }. */
export const mainSwapsIn = ({ formerSessions, sessions }) => {
  const edited = new Map(sessions.map((session) => [session.id, session]));
  return formerSessions.flatMap(({ id: sessionId, workoutId: from, workoutIds: former }) => {
    const { workoutId: to, workoutIds } = edited.get(sessionId) ?? NO_PARTS;
    return from && to && !workoutIds.includes(from) && !former.includes(to) ? { sessionId, from, to } : [];
  });
};
