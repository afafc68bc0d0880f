import { SUBJECTS } from '@kettlehour/rules/events';
import { badInput, Refusal } from '@kettlehour/rules/refusal';
import {
  findBoxIdByCode,
  findMyBox,
  insertBox,
  insertMember,
  updateBox,
  updateOptIns,
} from '../database/queries/boxes.js';
import { listMemberIds } from '../database/queries/boxMembers.js';
import { admin, member, requireAccess } from '../middleware/access.js';
import { newJoinCode } from '../secrets.js';
import { admitToBox } from '../services/boxMembers.js';
import { rezoneFutureClasses } from '../services/classChanges.js';
import { announceToStaff, announceWithdrawal } from '../services/events.js';
import { issueJoinCode } from '../services/joinCodes.js';
import { syncPodiumsOf } from '../services/podiums.js';
import { requireRoom } from '../services/quotas.js';
import { retryAllWeekly } from '../services/weeklyUpkeep.js';

const UNKNOWN_CODE = 'No box has that code. Check it with your coach';

const requireWholePin = ({ lat = null, lng = null }) => {
  if ((lat === null) === (lng === null)) return;
  throw badInput({ [lat === null ? 'lat' : 'lng']: 'Enter both latitude and longitude, or neither' });
};

export const limitNewBoxes = ({ limits, user }) => limits.count({ boxesPerAccount: user.id });

export const createBox = async ({ tx, user, body, now }) => {
  requireWholePin(body);
  await requireRoom(tx, 'boxes', { userId: user.id });
  let box;
  while (!box) box = await insertBox(tx, { ...body, joinCode: newJoinCode(), createdAt: now });
  await insertMember(tx, { boxId: box.id, userId: user.id, role: 'admin', joinedAt: now });
  tx.changed({ user: user.id }, SUBJECTS.me);
  return findMyBox(tx, user.id, box.id);
};

export const checkBoxReplay = ({ db, user }, { id, joinCode }) =>
  requireAccess(db, user.id, joinCode ? admin() : member(), id);

export const changeBox = async ({ tx, box, user, body }) => {
  const [, after, memberIds] = await Promise.all([
    updateBox(tx, box.id, body),
    findMyBox(tx, user.id, box.id),
    listMemberIds(tx, box.id),
  ]);
  requireWholePin(after);
  if (body.timeZone) await rezoneFutureClasses(tx, { boxId: box.id, previousTimeZone: box.timeZone });
  if (after.timeZone !== box.timeZone || after.bookingWindowDays !== box.bookingWindowDays) retryAllWeekly(tx, box.id);
  // By person, to reach those who have another of their boxes open.
  tx.changed({ user: memberIds }, SUBJECTS.me, SUBJECTS.boxInfo, SUBJECTS.calendar);
  // Streaks, days left, the month and the analytics all go by the box's dates.
  if (after.timeZone !== box.timeZone) tx.changed({ box: box.id }, ...Object.values(SUBJECTS));
  return after;
};

export const replaceJoinCode = async ({ tx, box, user }) => {
  await issueJoinCode(tx, box.id);
  return findMyBox(tx, user.id, box.id);
};

const requireBoxIdOf = async (db, code) => {
  const boxId = await findBoxIdByCode(db, code);
  if (!boxId) throw new Refusal(404, 'unknown_code', UNKNOWN_CODE, { code: UNKNOWN_CODE });
  return boxId;
};

export const checkJoinCode = ({ db, limits, network, user, body }) =>
  limits.guess({ joinCodesPerAccount: user.id, joinCodesPerNetwork: network }, async () => ({
    boxIds: [await requireBoxIdOf(db, body.code)],
  }));

export const joinBox = async ({ tx, user, body, boxIds: [boxId] }) => {
  // The box may have closed while this waited for its lock.
  await requireBoxIdOf(tx, body.code);
  await admitToBox(tx, boxId, user.id);
  return findMyBox(tx, user.id, boxId);
};

export const setOptIns = async ({ tx, box, user, body }) => {
  const boxMember = await updateOptIns(tx, box.id, user.id, body);
  await syncPodiumsOf(tx, { boxId: box.id, userId: user.id });
  if (Object.keys(body).some((optIn) => box[optIn] && !boxMember[optIn])) announceWithdrawal(tx, box.id);
  tx.changed({ box: box.id }, SUBJECTS.leaderboard, SUBJECTS.feed, SUBJECTS.month);
  tx.changed({ user: user.id }, SUBJECTS.me);
  if ('division' in body) await announceToStaff(tx, { boxId: box.id }, SUBJECTS.roster, SUBJECTS.analytics);
  return boxMember;
};
