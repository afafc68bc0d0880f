import { monthReportQuery } from '@kettlehour/rules/inputs/reports';
import { groupBy } from '@kettlehour/rules/lists';
import { countMembers } from '@kettlehour/rules/reports/members';
import { periodsOf, periodView } from '@kettlehour/rules/reports/month';
import { findSlipping, holdingMark, slippingList, slippingWindow } from '@kettlehour/rules/reports/slipping';
import { dateIn, monthOf } from '@kettlehour/rules/time';
import { admin, personOf } from '../access.js';
import { stateOf } from '../bookingSteps.js';
import { todayOf } from './memberships.js';

const ofBox = ({ world, box }, table) => world[table].filter(({ boxId }) => boxId === box.id);

const visitsOf = (call) =>
  stateOf(call)
    .bookings.filter(({ status }) => status === 'checked_in')
    .map((visit) => ({ ...visit, date: dateIn(visit.start, call.box.timeZone) }));

const lastDateOf = (visits) =>
  visits
    .map(({ date }) => date)
    .sort()
    .pop();

const firstStartOf = (memberships) => memberships.map(({ start }) => start).sort()[0];

const heldIn = (call) =>
  ofBox(call, 'memberships')
    .filter(({ status }) => status !== 'pending')
    .map((membership) => ({
      ...membership,
      holderId: membership.userId,
      usedOn: lastDateOf(visitsOf(call).filter(({ membershipId }) => membershipId === membership.id)),
    }));

const sumPeriod = (call, { starts, ends }) => {
  const within = (rows, field) => rows.filter((row) => row[field] >= starts && row[field] < ends);
  const sold = groupBy(within(heldIn(call), 'soldAt'), ({ currency }) => currency);
  const open = ofBox(call, 'classes').filter(({ closed }) => !closed);
  return {
    sales: [...sold].map(([currency, all]) => ({
      currency,
      count: all.length,
      totalMinor: all.reduce((sum, { priceMinor }) => sum + priceMinor, 0),
    })),
    coaches: [...groupBy(within(open, 'start'), ({ coachId }) => coachId)].map(([coachId, { length }]) => ({
      coach: personOf(call.world, coachId),
      classes: length,
    })),
    visits: within(visitsOf(call), 'start').length,
    closures: ofBox(call, 'closures'),
  };
};

const showMonth = (call) => {
  const { box, query, now } = call;
  const month = query.month ?? monthOf(todayOf(call));
  const periods = periodsOf(month, now, box.timeZone);
  const [current, previous] = countMembers(heldIn(call), periods).map((members, index) =>
    periodView(periods[index], { members, ...sumPeriod(call, periods[index]) }),
  );
  return { month, firstMonth: monthOf(firstStartOf(heldIn(call)) ?? month), current, previous };
};

const listSlipping = (call) => {
  const { world } = call;
  const today = todayOf(call);
  const { habitFrom, recentFrom } = slippingWindow(today);
  const people = ofBox(call, 'members').filter(({ role }) => role === 'member');
  const own = (rows, id) => rows.filter(({ userId }) => userId === id);
  const habits = people.map(({ userId: id }) => ({
    id,
    habitVisits: own(visitsOf(call), id).filter(({ date }) => date >= habitFrom && date < recentFrom).length,
    recentVisits: own(visitsOf(call), id).filter(({ date }) => date >= recentFrom).length,
    since: firstStartOf(own(heldIn(call), id)) ?? today,
    breaks: [...own(heldIn(call), id).flatMap(({ pauses }) => pauses), ...own(world.awayRanges, id)],
  }));
  const contacts = people.map(({ userId, contacted }) => ({
    ...personOf(world, userId),
    email: world.users.find(({ id }) => id === userId).email,
    phone: null,
    lastVisit: lastDateOf(own(visitsOf(call), userId)),
    contacted,
  }));
  const slipping = findSlipping(habits, ofBox(call, 'closures'), today);
  return { items: slippingList(slipping, { contacts, memberships: heldIn(call) }, today) };
};

const memberOf = (call) => ofBox(call, 'members').find(({ userId }) => userId === call.params.userId);

const setContacted = (call) => {
  const [member, today] = [memberOf(call), todayOf(call)];
  member.contacted = holdingMark(member.contacted, today) ?? { date: today, by: personOf(call.world, call.user.id) };
  return member.contacted;
};

export default {
  'GET /boxes/:id/month-report': { access: admin(), query: monthReportQuery, handle: showMonth },
  'GET /boxes/:id/slipping': { access: admin(), handle: listSlipping },
  'PUT /boxes/:id/members/:userId/contacted': { access: admin(), handle: setContacted },
  'DELETE /boxes/:id/members/:userId/contacted': {
    access: admin(),
    handle: (call) => void (memberOf(call).contacted = null),
  },
};
