import { membershipsByPerson, membershipSummary } from '@kettlehour/rules/boxPeople';
import { startsWithin } from '@kettlehour/rules/classTimes';
import { addDays, dateIn } from '@kettlehour/rules/time';
import { listCurrentMemberships } from '../database/queries/boxPeople.js';
import { countBoxMembers, findOverview } from '../database/queries/overview.js';

export const showOverview = async ({ db, box, user, now }) => {
  const today = dateIn(now, box.timeZone);
  const [{ lastPlanned, ...figures }, memberships, { members }] = await Promise.all([
    findOverview(db, { boxId: box.id, adminId: user.id }, now, startsWithin(today, addDays(today, 6), box.timeZone)),
    listCurrentMemberships(db, box.id, today),
    countBoxMembers(db, box.id),
  ]);
  return {
    members,
    ...figures,
    requests: memberships.filter(({ status }) => status === 'pending').length,
    expiring: [...membershipsByPerson(memberships).values()].filter((own) => membershipSummary(own, today).expiring)
      .length,
    plannedThrough: lastPlanned && dateIn(lastPlanned, box.timeZone),
  };
};
