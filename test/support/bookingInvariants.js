import assert from 'node:assert/strict';
import { groupBy } from '@kettlehour/rules/lists';

const having = (bookings, ...statuses) => bookings.filter(({ status }) => statuses.includes(status));

/** What must hold after any mix of booking calls. For boxes in UTC, and written apart from the rules that it checks. */
export const assertBookingInvariants = ({ classes, bookings, memberships, now }) => {
  const spans = new Map(
    classes.map(({ id, type, start, durationMin }) => [
      id,
      { type, start, end: new Date(Date.parse(start) + durationMin * 60_000).toISOString(), day: start.slice(0, 10) },
    ]),
  );
  const live = having(bookings, 'booked', 'waitlisted', 'checked_in', 'absent').map((booking) => ({
    ...booking,
    ...spans.get(booking.sessionId),
  }));

  const rosters = groupBy(live, ({ sessionId }) => sessionId);
  for (const { id, capacity, start } of classes) {
    const roster = rosters.get(id) ?? [];
    const isWaitedFor = start > now && having(roster, 'waitlisted').length > 0;
    assert.ok(having(roster, 'booked', 'checked_in').length <= capacity, 'A class is overfilled');
    assert.equal(new Set(roster.map(({ userId }) => userId)).size, roster.length, 'Someone is in a class twice');
    assert.ok(
      !isWaitedFor || having(roster, 'booked', 'checked_in', 'absent').length >= capacity,
      'Someone waits for a free seat',
    );
  }

  const inLine = having(live, 'waitlisted').filter(({ start }) => start > now);
  const claims = [...having(live, 'booked', 'checked_in'), ...inLine];
  const claimsOf = groupBy(claims, ({ userId }) => userId);
  for (const one of claims) {
    const clashes = (other) => other !== one && other.start < one.end && one.start < other.end;
    assert.ok(!claimsOf.get(one.userId).some(clashes), 'Someone is in two classes at once');
  }

  const holds = [...having(live, 'booked').filter(({ end }) => end > now), ...inLine];
  for (const { membershipId, day, type } of holds.filter((hold) => hold.membershipId || !hold.debt)) {
    const payer = memberships.find(({ id }) => id === membershipId);
    assert.ok(
      payer?.status === 'active' && payer.start <= day && day <= (payer.end ?? day),
      'An open booking is not covered',
    );
    assert.ok(payer.classTypes?.includes(type) ?? true, 'An open booking is of a type that is not covered');
    assert.ok(!payer.pauses?.some(({ from, to }) => from <= day && day <= to), 'An open booking is inside a pause');
  }
  for (const { id, classesLeft } of memberships.filter((membership) => membership.classesLeft != null)) {
    const held = holds.filter(({ membershipId }) => membershipId === id).length;
    assert.ok(held <= classesLeft, 'A pass holds more classes than it has');
  }
};

const WEEK_MS = 7 * 86_400_000;
const A_MONDAY = Date.parse('1970-01-05');

/** Holds as long as staff have corrected nobody's attendance. */
export const assertWeeklyLimits = ({ classes, bookings, memberships, now }) => {
  const counts = new Map();
  for (const { sessionId, membershipId, status } of having(bookings, 'booked', 'waitlisted', 'checked_in')) {
    const { start, durationMin } = classes.find(({ id }) => id === sessionId);
    const payer = memberships.find(({ id }) => id === membershipId);
    const countsFor = { waitlisted: 0, booked: durationMin * 60_000, checked_in: Infinity }[status];
    if (!payer?.classesPerWeek || Date.parse(start) + countsFor <= Date.parse(now)) continue;
    const key = [payer.userId, payer.planId, Math.floor((Date.parse(start) - A_MONDAY) / WEEK_MS)].join();
    counts.set(key, (counts.get(key) ?? 0) + 1);
    assert.ok(counts.get(key) <= payer.classesPerWeek, 'A weekly limit is exceeded');
  }
};
