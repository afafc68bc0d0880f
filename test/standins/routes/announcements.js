import { withUntold } from '@kettlehour/rules/addedPeople';
import {
  isOnSchedule,
  LISTED_DAYS,
  repeatedIn,
  requireMayTakeDown,
  requireShownInTime,
  requireWithinLimit,
} from '@kettlehour/rules/announcements';
import { byId } from '@kettlehour/rules/booking/decide';
import { SUBJECTS } from '@kettlehour/rules/events';
import { boxAnnouncementInput, classAnnouncementInput } from '@kettlehour/rules/inputs/announcements';
import { addDays, dateIn, DAY_MS, epochMs } from '@kettlehour/rules/time';
import { admin, member, personOf, staff, untoldAmong } from '../access.js';

const sentIn = ({ world, box }) => world.announcements.filter(({ boxId }) => boxId === box.id);

const standing = (call, sessionId) =>
  sentIn(call)
    .filter((sent) => sent.sessionId === sessionId && sent.text)
    .reverse();

const showBoxAnnouncements = (call) => {
  const today = dateIn(call.now, call.box.timeZone);
  const isListed = (sent) => isOnSchedule(sent, today) || sent.createdAt > addDays(today, -LISTED_DAYS);
  return { items: standing(call, null).filter(isListed) };
};

const audienceAmong = (rows, call) => {
  const userIds = rows.map(({ userId }) => userId).filter((id) => id !== call.user.id);
  const untold = untoldAmong(call, userIds);
  return { reach: { people: userIds.length - untold.length, muted: 0 }, untold };
};

const showBoxReach = (call) => {
  const members = call.world.members.filter(({ boxId }) => boxId === call.box.id);
  return audienceAmong(members, call).reach;
};

const showClassReach = (call) => {
  const booked = call.world.bookings.filter(
    ({ sessionId, status }) => sessionId === call.params.id && status !== 'cancelled',
  );
  const { reach, untold } = audienceAmong(booked, call);
  return withUntold(reach, untold);
};

const send = (call, sessionId) => {
  const { world, box, user, body, now } = call;
  const draft = { until: null, ...body, boxId: box.id, sessionId, userId: user.id, createdAt: now };
  requireShownInTime(draft, dateIn(now, box.timeZone));
  const recent = sentIn(call).filter(({ createdAt }) => epochMs(now) - epochMs(createdAt) < DAY_MS);
  const repeated = repeatedIn(recent, draft);
  if (repeated) return repeated;
  requireWithinLimit(recent, draft);
  world.announcements.push({ ...draft, id: world.newId(), author: personOf(world, user.id) });
  world.changed({ box: box.id }, SUBJECTS.announcements);
  return world.announcements.at(-1);
};

const takeDown = ({ world, box, user, params }) => {
  const announcement = byId(world.announcements, params.id);
  requireMayTakeDown(announcement, { id: user.id, role: box.role });
  announcement.text = null;
  world.changed({ box: box.id }, SUBJECTS.announcements);
};

const classStaff = staff('classes', 'class');

export default {
  'GET /boxes/:id/announcements': { access: member(), handle: showBoxAnnouncements },
  'GET /boxes/:id/announcement-reach': { access: admin(), handle: showBoxReach },
  'POST /boxes/:id/announcements': { access: admin(), body: boxAnnouncementInput, handle: (call) => send(call, null) },
  'GET /classes/:id/announcements': {
    access: classStaff,
    handle: (call) => ({ items: standing(call, call.params.id) }),
  },
  'GET /classes/:id/announcement-reach': { access: classStaff, handle: showClassReach },
  'POST /classes/:id/announcements': {
    access: classStaff,
    body: classAnnouncementInput,
    handle: (call) => send(call, call.params.id),
  },
  'DELETE /announcements/:id': { access: staff('announcements', 'message'), handle: takeDown },
};
