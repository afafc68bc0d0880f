import { SUBJECTS } from '@kettlehour/rules/events';
import { scoringPrs } from '@kettlehour/rules/progress/prs';
import { findHomeZone } from '../database/queries/boxes.js';
import { syncPrCards } from '../database/queries/feedCards.js';
import { listPrEntries, replaceScoringPrs } from '../database/queries/prEntries.js';
import { announceFeed } from './announcements.js';

export const rescoreMovements = async (tx, userId, movementIds) => {
  const [log, timeZone] = await Promise.all([listPrEntries(tx, userId, movementIds), findHomeZone(tx, userId)]);
  await replaceScoringPrs(tx, userId, movementIds, scoringPrs(log, timeZone));
  for (const { boxId } of await syncPrCards(tx, userId)) announceFeed(tx, boxId);
  tx.changed({ user: userId }, SUBJECTS.progress);
};
