import { planParts } from '@kettlehour/rules/parts';
import { listDraftedParts } from '../database/queries/drafts.js';
import { listClassScores } from '../database/queries/results.js';
import { runClassChanges } from './classChanges.js';
import { loadChoices } from './classChoices.js';

/**
 * Gives each class the workouts that `changeOf(session)` names. One that would lose a part with results, posted or still
 * in a draft, stays as it is. Gives the number of those.
 */
export const putOnClasses = async (tx, boxId, classes, changeOf) => {
  const ids = classes.map(({ id }) => id);
  const [workouts, ...scores] = await Promise.all([
    loadChoices(tx, boxId, { classes, changes: classes.map(changeOf) }),
    listClassScores(tx, ids),
    listDraftedParts(tx, ids),
  ]);
  const { edits, kept } = planParts(classes, changeOf, { workouts, scores: scores.flat() });
  await runClassChanges(tx, { boxId, edits });
  return kept;
};
