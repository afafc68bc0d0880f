import { byId } from '@kettlehour/rules/booking/decide';
import { EVENTS, SUBJECTS } from '@kettlehour/rules/events';
import { boxChangeInput, boxInput, joinBoxInput, optInsInput, roleInput } from '@kettlehour/rules/inputs/boxes';
import { Refusal } from '@kettlehour/rules/refusal';
import { admin, boxFor, member, memberOf } from '../access.js';

const UNKNOWN_CODE = 'No box has that code. Check it with your coach';

const BLANK_BOX = {
  address: null,
  phone: null,
  email: null,
  website: null,
  lat: null,
  lng: null,
  termsText: '',
  bookingWindowDays: null,
};
const NEWCOMER = {
  leaderboardOptIn: false,
  monthlyOptIn: false,
  optInAsked: false,
  division: null,
  specialty: '',
  bio: '',
};

export const admit = (world, boxId, userId, role) => {
  if (!memberOf(world, boxId, userId)) world.members.push({ boxId, userId, role, joinedAt: world.now(), ...NEWCOMER });
  return boxFor(world, memberOf(world, boxId, userId));
};

const createBox = ({ world, user, body }) => {
  const id = world.newId();
  world.boxes.push({ ...BLANK_BOX, ...body, id, joinCode: `KHXM${id.slice(-4)}` });
  return admit(world, id, user.id, 'admin');
};

const joinBox = ({ world, user, body }) => {
  const box = world.boxes.find(({ joinCode }) => joinCode === body.code);
  if (!box) throw new Refusal(404, 'unknown_code', UNKNOWN_CODE, { code: UNKNOWN_CODE });
  return admit(world, box.id, user.id, 'member');
};

const setOptIns = ({ world, user, box, body }) => {
  const answered = body.leaderboardOptIn !== undefined && { optInAsked: true };
  const { specialty, bio, joinedAt, ...boxMember } = Object.assign(memberOf(world, box.id, user.id), body, answered);
  if (Object.values(body).includes(false)) world.announce({ box: box.id }, EVENTS.withdrawn, { boxId: box.id });
  world.changed({ box: box.id }, SUBJECTS.leaderboard);
  return boxMember;
};

const changeRole = ({ world, box, params: { userId }, body: { role } }) => {
  memberOf(world, box.id, userId).role = role;
  world.changed({ user: userId }, SUBJECTS.me);
  return { boxId: box.id, userId, role };
};

const setBookingWindow = ({ world, box, body }) => {
  Object.assign(byId(world.boxes, box.id), body);
  return { ...box, ...body };
};

export default {
  'POST /boxes': { body: boxInput, handle: createBox },
  'PATCH /boxes/:id': {
    access: admin(),
    body: boxChangeInput.pick({ bookingWindowDays: true }).strict(),
    handle: setBookingWindow,
  },
  'POST /boxes/join': { body: joinBoxInput, handle: joinBox },
  'PATCH /boxes/:id/me': { access: member(), body: optInsInput, handle: setOptIns },
  'PATCH /boxes/:id/members/:userId': { access: admin(), body: roleInput, handle: changeRole },
};
