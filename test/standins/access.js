import { byId } from '@kettlehour/rules/booking/decide';
import { byName } from '@kettlehour/rules/lists';
import { forbidden, notFound } from '@kettlehour/rules/refusal';
import { isStaff } from '@kettlehour/rules/roles';

export const memberOf = (world, boxId, userId) =>
  world.members.find((boxMember) => boxMember.boxId === boxId && boxMember.userId === userId);

/** A box as one of its people sees it. */
export const boxFor = (world, { boxId, role, leaderboardOptIn, monthlyOptIn, optInAsked, division }) => {
  const { joinCode, ...box } = byId(world.boxes, boxId);
  return { ...box, role, leaderboardOptIn, monthlyOptIn, optInAsked, division, ...(role === 'admin' && { joinCode }) };
};

export const personOf = (world, userId) => {
  const user = byId(world.users, userId);
  return user ? { id: user.id, name: user.name, photoUrl: user.photoUrl } : null;
};

const guard =
  (allows) =>
  (table = 'boxes', subject = 'box') =>
  (world, user, id) => {
    const boxMember = memberOf(world, table === 'boxes' ? id : byId(world[table], id)?.boxId, user.id);
    if (!boxMember || byId(world[table], id).closed) throw notFound(subject);
    if (!allows(boxMember.role)) throw forbidden();
    return boxFor(world, boxMember);
  };

export const member = guard(() => true);

export const staff = guard(isStaff);

export const admin = guard((role) => role === 'admin');

export const untoldAmong = ({ world, box }, userIds) =>
  world.users
    .filter(({ id, email }) => !email && userIds.includes(id))
    .map(({ id, name }) => ({
      id,
      name,
      ...(box.role === 'admin' && { phone: memberOf(world, box.id, id).phone ?? null }),
    }))
    .sort(byName);
