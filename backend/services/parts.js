import { draftedScores } from '@kettlehour/rules/coaching/drafts';
import { idsOf } from '@kettlehour/rules/lists';
import { planParts } from '@kettlehour/rules/parts';
import { listDraftedEntries } from '../database/queries/drafts.js';
import { listClassScores } from '../database/queries/results.js';
import { runClassChanges } from './classChanges.js';
import { loadChoices } from './classChoices.js';

/** The results of these classes, posted or still in a draft, each with its `sessionId` and `workoutId`. */
export const listPartScores = async (db, classes) => {
  const ids = idsOf(classes);
  const [results, entries] = await Promise.all([listClassScores(db, ids), listDraftedEntries(db, ids)]);
  return [...results, ...draftedScores(entries)];
};

/**
 * Gives each class the workouts that `changeOf(session)` names. One that would lose a part with results, posted or still
 * in a draft, stays as it is. Gives the number of those.
 */
export const putOnClasses = async (tx, boxId, classes, changeOf) => {
  const [workouts, scores] = await Promise.all([
    loadChoices(tx, boxId, { classes, changes: classes.map(changeOf) }),
    listPartScores(tx, classes),
  ]);
  const { edits, kept } = planParts(classes, changeOf, { workouts, scores });
  await runClassChanges(tx, { boxId, edits });
  return kept;
};
