import { randomUUID } from 'node:crypto';
import { withUntold } from '@kettlehour/rules/addedPeople';
import { closureImpact, hasSameDays, LISTED_PAST_DAYS, requireNotOver } from '@kettlehour/rules/closures';
import { idsOf } from '@kettlehour/rules/lists';
import { requireAgreed } from '@kettlehour/rules/previews';
import { checkQuota } from '@kettlehour/rules/quotas';
import { addDays, dateIn } from '@kettlehour/rules/time';
import { weeklyAffectedBy } from '@kettlehour/rules/weekly/news';
import { listUntold } from '../database/queries/addedPeople.js';
import { findClosure, listClosures, listNamesAndPhotos } from '../database/queries/closures.js';
import { listWeeklyOfOthers } from '../database/queries/weeklyBookings.js';
import { withToken } from '../secrets.js';
import { closeDays, planClosing, reopenDays } from '../services/closures.js';

const listRecent = (db, { box, now }) =>
  listClosures(db, box.id, { from: addDays(dateIn(now, box.timeZone), -LISTED_PAST_DAYS) });

const decideOn = ({ tx, box, user, body, now }) => {
  requireNotOver(body, { now, timeZone: box.timeZone });
  return planClosing(tx, { box, actorId: user.id, from: body.from, to: body.to });
};

const describe = async ({ tx, box, body }, plan) => {
  const weeklies = await listWeeklyOfOthers(tx, box.id, idsOf(plan.affected));
  const affected = [...plan.affected, ...weeklyAffectedBy(weeklies, body)];
  const userIds = idsOf(affected);
  const [people, untold] = await Promise.all([listNamesAndPhotos(tx, userIds), listUntold(tx, box, userIds)]);
  return withToken(withUntold(closureImpact({ ...plan, affected }, people), untold));
};

export const showClosures = async (call) => ({ items: await listRecent(call.db, call) });

export const previewClosure = async (call) => describe(call, await decideOn(call));

/** Closing the same days again gives the same closure, with the new reason. */
export const createClosure = async (call) => {
  const { tx, box } = call;
  const { impactToken, ...fields } = call.body;
  const plan = await decideOn(call);
  const listed = await listRecent(tx, call);
  const same = listed.find((closure) => hasSameDays(closure, fields));
  if (!same) {
    checkQuota('closures', listed.length + 1);
    if (impactToken) requireAgreed(await describe(call, plan), impactToken);
  }
  return closeDays(tx, { ...fields, id: same?.id ?? randomUUID(), boxId: box.id }, plan);
};

export const reopen = async ({ tx, box, user, params }) =>
  reopenDays(tx, { box, actorId: user.id, closure: await findClosure(tx, params.id) });
