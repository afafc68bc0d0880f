import { SUBJECTS } from '@kettlehour/rules/events';
import { compareText, groupBy } from '@kettlehour/rules/lists';
import { oldestFirst } from '@kettlehour/rules/logbook/entries';
import { marksOf } from '@kettlehour/rules/logbook/marks';
import { markPrs, scoringPrs } from '@kettlehour/rules/progress/prs';
import { findHomeZone } from '../database/queries/boxes.js';
import { postPrCards, withdrawPrCards } from '../database/queries/feedCards.js';
import {
  flipOutdone,
  listContenders,
  listEarlierLeaders,
  listOutdoneBefore,
  replaceScoringPrs,
} from '../database/queries/prs.js';
import { announceFeed } from './events.js';

const ENTRIES_PER_STEP = 500;

/** Puts `outdone` right, and lists the entries that are not. A long history goes in steps, which let other calls in. */
const settleLeaders = async (tx, scope) => {
  const stepAfter = (entry) => listContenders(tx, scope, entry, ENTRIES_PER_STEP);
  let entries = (
    await Promise.all([listEarlierLeaders(tx, scope), stepAfter({ date: scope.from, arrival: 0 })])
  ).flat();
  const leaders = [];
  const tops = new Map();
  while (entries.length > 0) {
    const leading = markPrs([...tops.values(), ...entries.flatMap(marksOf)]).filter(({ leads }) => leads);
    for (const mark of leading) tops.set(mark.kind, mark);
    const ids = new Set(leading.map(({ id }) => id));
    const flipped = entries.filter(({ id, outdone }) => outdone === ids.has(id)).map(({ id }) => id);
    if (flipped.length > 0) tx.sendAhead(flipOutdone(tx, flipped));
    leaders.push(...entries.filter(({ id }) => ids.has(id)));
    entries = entries.length < ENTRIES_PER_STEP ? [] : await stepAfter(entries.at(-1));
  }
  return leaders;
};

/** History that is brought in can outdo the entries that showed a PR to be no first attempt. */
const withWhatWasBeaten = async (tx, scope, leaders) => {
  const broughtIn = Math.max(0, ...leaders.flatMap(({ loggedAt, arrival }) => (loggedAt ? [] : arrival)));
  const pr = leaders.findLast(({ loggedAt, date, arrival }) => loggedAt && date >= scope.from && arrival < broughtIn);
  return pr ? [...leaders, ...(await listOutdoneBefore(tx, scope, pr, ENTRIES_PER_STEP))].sort(oldestFirst) : leaders;
};

const rescoreMovement = async (tx, scope) => {
  const [leaders, timeZone] = await Promise.all([settleLeaders(tx, scope), findHomeZone(tx, scope.userId)]);
  const prs = scoringPrs(await withWhatWasBeaten(tx, scope, leaders), timeZone).filter(
    ({ date }) => date >= scope.from,
  );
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
