import { withUntold } from '@kettlehour/rules/addedPeople';
import {
  repeatedIn,
  requireMayTakeDown,
  requireShownInTime,
  requireWithinLimit,
} from '@kettlehour/rules/announcements';
import { currentSince } from '@kettlehour/rules/boxPeople';
import { SUBJECTS } from '@kettlehour/rules/events';
import { idsOf } from '@kettlehour/rules/lists';
import { dateIn } from '@kettlehour/rules/time';
import { listUntold } from '../database/queries/addedPeople.js';
import {
  findAnnouncement,
  listAudience,
  listBoxAnnouncements,
  listClassAnnouncements,
  listRecentAnnouncements,
} from '../database/queries/announcements.js';
import { sendAnnouncement, takeDownAnnouncement } from '../services/announcements.js';
import { announceToStaff } from '../services/events.js';

const todayOf = ({ box, now }) => dateIn(now, box.timeZone);

const audienceOf = async (db, call, sessionId) => {
  const since = currentSince(todayOf(call));
  const everyone = await listAudience(db, { box: call.box, since, sessionId, senderId: call.user.id });
  const accounts = everyone.filter(({ hasAccount }) => hasAccount);
  const userIds = idsOf(accounts.filter(({ listens }) => listens));
  return { everyone, userIds, reach: { people: userIds.length, muted: accounts.length - userIds.length } };
};

const announceChange = (tx, { boxId, sessionId }) =>
  sessionId
    ? announceToStaff(tx, { boxId }, SUBJECTS.announcements)
    : tx.changed({ box: boxId }, SUBJECTS.announcements);

const send = async (call, sessionId) => {
  const { tx, box, user, body, now } = call;
  const draft = { until: null, ...body, boxId: box.id, sessionId, userId: user.id, createdAt: now };
  requireShownInTime(draft, todayOf(call));
  const [recent, { userIds }] = await Promise.all([
    listRecentAnnouncements(tx, box.id, now),
    audienceOf(tx, call, sessionId),
  ]);
  const repeated = repeatedIn(recent, draft);
  if (repeated) return repeated;
  requireWithinLimit(recent, draft);
  await announceChange(tx, draft);
  return sendAnnouncement(tx, draft, userIds);
};

export const sendToBox = (call) => send(call, null);

export const sendToClass = (call) => send(call, call.params.id);

export const showBoxReach = async (call) => (await audienceOf(call.db, call)).reach;

export const showClassReach = async (call) => {
  const { everyone, reach } = await audienceOf(call.db, call, call.params.id);
  return withUntold(reach, await listUntold(call.db, call.box, idsOf(everyone)));
};

export const showBoxAnnouncements = async (call) => ({
  items: await listBoxAnnouncements(call.db, call.box.id, todayOf(call)),
});

export const showClassAnnouncements = async ({ db, params }) => ({
  items: await listClassAnnouncements(db, params.id),
});

export const takeDown = async ({ tx, box, user, params }) => {
  const announcement = await findAnnouncement(tx, params.id);
  requireMayTakeDown(announcement, { id: user.id, role: box.role });
  await takeDownAnnouncement(tx, params.id);
  await announceChange(tx, announcement);
};
