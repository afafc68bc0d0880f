import { SUBJECTS } from '@kettlehour/rules/events';
import { compareText, groupBy } from '@kettlehour/rules/lists';
import { marksOf } from '@kettlehour/rules/logbook/marks';
import { markPrs, scoringPrs } from '@kettlehour/rules/progress/prs';
import { findHomeZone } from '../database/queries/boxes.js';
import { postPrCards, withdrawPrCards } from '../database/queries/feedCards.js';
import { flipOutdone, listContenders, replaceScoringPrs } from '../database/queries/prs.js';
import { announceFeed } from './announcements.js';

const rescoreMovement = async (tx, scope) => {
  const [entries, timeZone] = await Promise.all([listContenders(tx, scope), findHomeZone(tx, scope.userId)]);
  const leaders = new Set(markPrs(entries.flatMap(marksOf)).flatMap(({ id, leads }) => (leads ? id : [])));
  const flipped = entries.filter(({ id, outdone }) => outdone === leaders.has(id)).map(({ id }) => id);
  if (flipped.length > 0) tx.sendAhead(flipOutdone(tx, flipped));
  const prs = scoringPrs(entries, timeZone).filter(({ date }) => date >= scope.from);
  return (await replaceScoringPrs(tx, scope, prs)).map(({ entryId }) => entryId);
};

/**
 * Puts PRs, cards and points right after a change to one person's logbook. `changed` has the `movementId` and `date`
 * of each entry, as it was and as it is. Nothing before those dates is judged again.
 */
export const rescore = async (tx, userId, changed) => {
  const entryIds = [];
  for (const [movementId, entries] of groupBy(changed, (entry) => entry.movementId)) {
    const [from] = entries.map(({ date }) => date).sort(compareText);
    if (movementId) entryIds.push(...(await rescoreMovement(tx, { userId, movementId, from })));
  }
  if ((await withdrawPrCards(tx, userId)) + entryIds.length > 0) {
    for (const { boxId } of await postPrCards(tx, userId, entryIds)) announceFeed(tx, boxId);
  }
  tx.changed({ user: userId }, SUBJECTS.progress);
};
