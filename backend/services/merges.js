import { mergedDetails } from '@kettlehour/rules/addedPeople';
import { mergeBookings } from '@kettlehour/rules/booking/merge';
import { SUBJECTS } from '@kettlehour/rules/events';
import { requireAgreed } from '@kettlehour/rules/previews';
import { dateIn } from '@kettlehour/rules/time';
import { deleteAddedPerson, findDetails, updateDetails } from '../database/queries/addedPeople.js';
import { lockUsers } from '../database/queries/bookingState.js';
import { listClassesScoredBy } from '../database/queries/leaderboards.js';
import { carryRows, findHoldings, listClashingClassIds } from '../database/queries/merges.js';
import { withToken } from '../secrets.js';
import { applyChange, planChange } from './bookingChanges.js';
import { announcePerson } from './events.js';
import { logResults } from './logbook.js';
import { retryWeekly } from './weeklyUpkeep.js';

// An admin's merge and an invited person's take-over are the same change: `fromId`, who has no account, becomes part
// of `intoId`.

const OWN_SUBJECTS = [
  SUBJECTS.me,
  SUBJECTS.memberships,
  SUBJECTS.plans,
  SUBJECTS.calendar,
  SUBJECTS.streak,
  SUBJECTS.reviews,
  SUBJECTS.timerSessions,
];

const planMerge = async (tx, box, pair, { claimsTime }) => {
  const [sessionIds, holdings] = await Promise.all([
    listClashingClassIds(tx, { boxId: box.id, ...pair }),
    findHoldings(tx, pair, { now: tx.now, today: dateIn(tx.now, box.timeZone) }),
  ]);
  const scope = { boxId: box.id, actorId: pair.actorId, userIds: [pair.fromId, pair.intoId], sessionIds, claimsTime };
  const outcome = await planChange(tx, scope, (state) => mergeBookings(state, pair));
  return { outcome, impact: withToken({ ...holdings, dropped: outcome.answer.dropped }) };
};

export const previewMerge = async ({ db, now }, box, pair) =>
  (await planMerge({ ...db, now }, box, pair, { claimsTime: false })).impact;

/** Both belong to the box, whose lock the caller holds. */
export const mergePeople = async (tx, box, { impactToken, ...pair }) => {
  const { fromId, intoId } = pair;
  const boxId = box.id;
  // Before the clashes are sought, so that no booking in another box comes between.
  await lockUsers(tx, [fromId, intoId]);
  const { outcome, impact } = await planMerge(tx, box, pair, { claimsTime: true });
  requireAgreed(impact, impactToken);
  await applyChange(tx, outcome);

  const [from, into, sessionIds] = await Promise.all([
    findDetails(tx, boxId, fromId),
    findDetails(tx, boxId, intoId),
    listClassesScoredBy(tx, boxId, fromId),
  ]);
  await carryRows(tx, { boxId, fromId, intoId, carriedIds: outcome.answer.carriedIds });
  await updateDetails(tx, boxId, intoId, mergedDetails(from, into, box.timeZone));
  await deleteAddedPerson(tx, boxId, fromId);
  await logResults(tx, { sessionIds, userIds: [intoId] });

  retryWeekly(tx, { boxId, userIds: [intoId] });
  await announcePerson(tx, { boxId, userId: intoId });
  tx.changed({ user: intoId }, ...OWN_SUBJECTS);
};
