import { SUBJECTS } from '@kettlehour/rules/events';
import { notFound } from '@kettlehour/rules/refusal';
import { countMembers } from '@kettlehour/rules/reports/members';
import { periodsOf, periodView } from '@kettlehour/rules/reports/month';
import { findSlipping, holdingMark, slippingList, slippingWindow } from '@kettlehour/rules/reports/slipping';
import { dateIn, monthOf } from '@kettlehour/rules/time';
import { listClosures } from '../database/queries/closures.js';
import { findMembersAround, findOpening, listMembershipsOf, sumPeriod } from '../database/queries/reports.js';
import { listContacts, listHabits, saveContacted } from '../database/queries/slipping.js';
import { announceToStaff } from '../services/events.js';

export const showMonthReport = async ({ db, box, query, now }) => {
  const month = query.month ?? monthOf(dateIn(now, box.timeZone));
  const periods = periodsOf(month, now, box.timeZone);
  const days = { from: periods[1].from, to: periods[0].to };
  const [{ steady, memberships }, closures, opening, ...sums] = await Promise.all([
    findMembersAround(db, box, periods),
    listClosures(db, box.id, days),
    findOpening(db, box.id),
    ...periods.map((period) => sumPeriod(db, box.id, period)),
  ]);
  const [current, previous] = countMembers(memberships, periods, steady).map((members, index) =>
    periodView(periods[index], { members, closures, ...sums[index] }),
  );
  return { month, firstMonth: monthOf(dateIn(opening, box.timeZone)), current, previous };
};

export const listSlipping = async ({ db, box, now }) => {
  const today = dateIn(now, box.timeZone);
  const [habits, closures] = await Promise.all([
    listHabits(db, box, today),
    listClosures(db, box.id, { from: slippingWindow(today).habitFrom, to: today }),
  ]);
  const slipping = findSlipping(habits, closures, today);
  const userIds = slipping.map(({ id }) => id);
  const [contacts, memberships] = await Promise.all([
    listContacts(db, box, userIds),
    listMembershipsOf(db, box, userIds, today),
  ]);
  return { items: slippingList(slipping, { contacts, memberships }, today) };
};

export const setContacted = async ({ tx, box, user, params: { userId }, now }) => {
  const [contact] = await listContacts(tx, box, [userId]);
  if (!contact) throw notFound('member');
  if (holdingMark(contact.contacted, dateIn(now, box.timeZone))) return contact.contacted;
  await saveContacted(tx, box.id, userId, { at: now, by: user.id });
  await announceToStaff(tx, { boxId: box.id }, SUBJECTS.admin);
  return (await listContacts(tx, box, [userId]))[0].contacted;
};

export const undoContacted = async ({ tx, box, params: { userId } }) => {
  if ((await saveContacted(tx, box.id, userId, { at: null, by: null })) === 0) throw notFound('member');
  await announceToStaff(tx, { boxId: box.id }, SUBJECTS.admin);
};
