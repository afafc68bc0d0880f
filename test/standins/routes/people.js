import { withStanding } from '@kettlehour/rules/addedPeople';
import { byId } from '@kettlehour/rules/booking/decide';
import { membershipSummary } from '@kettlehour/rules/boxPeople';
import { SUBJECTS } from '@kettlehour/rules/events';
import { personInput } from '@kettlehour/rules/inputs/people';
import { byName } from '@kettlehour/rules/lists';
import { admin, memberOf, personOf, staff } from '../access.js';
import { admit } from './boxes.js';
import { heldBy, todayOf } from './memberships.js';

const viewOf = (call, { userId, role, joinedAt, contactEmail, guest, veteran, memberSince, phone }) => {
  const { email } = byId(call.world.users, userId);
  const isAdmin = call.box.role === 'admin';
  const details = { noAccount: !email, guest, veteran, memberSince, phone: isAdmin && phone };
  return {
    ...personOf(call.world, userId),
    role,
    joinedAt,
    ...(isAdmin && { email: email ?? contactEmail ?? null }),
    ...Object.fromEntries(Object.entries(details).filter(([, value]) => value)),
    ...membershipSummary(heldBy(call, userId), todayOf(call)),
  };
};

// Nobody lapses here.
const showPeople = (call) => {
  const members = call.world.members.filter(({ boxId }) => boxId === call.box.id);
  return { items: members.map((member) => viewOf(call, member)).sort(byName) };
};

export const addWithoutAccount = ({ world, box }, { id = world.newId(), name, email, ...details }) => {
  world.users.push({ id, name, email: null, photoUrl: null, token: null });
  admit(world, box.id, id, 'member');
  world.changed({ box: box.id }, SUBJECTS.people);
  return Object.assign(memberOf(world, box.id, id), details, { contactEmail: email });
};

const addPerson = (call) => {
  const today = todayOf(call);
  return viewOf(call, addWithoutAccount(call, withStanding(call.body, { addedOn: today, today })));
};

export default {
  'GET /boxes/:id/members': { access: staff(), handle: showPeople },
  'POST /boxes/:id/members': { access: admin(), body: personInput, handle: addPerson },
};
