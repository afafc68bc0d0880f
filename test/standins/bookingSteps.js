import { byId, decide } from '@kettlehour/rules/booking/decide';
import { changesAttendance, eventsOf, relistedIdsOf } from '@kettlehour/rules/booking/events';
import { tallyOf } from '@kettlehour/rules/booking/seats';
import { bookingView } from '@kettlehour/rules/booking/views';
import { EVENTS } from '@kettlehour/rules/events';
import { isStaff } from '@kettlehour/rules/roles';
import { memberOf, personOf } from './access.js';
import { followAbsences } from './weeklyUpkeep.js';

export const bookingsOf = (world, session) => world.bookings.filter(({ sessionId }) => sessionId === session.id);

/** The whole world as the booking rules read it. */
export const stateOf = ({ world, box, user, now }) => ({
  now,
  box,
  actorId: user.id,
  newId: world.newId,
  sessions: world.classes
    .filter(({ boxId }) => boxId === box.id)
    .map((session) => ({ ...session, tally: tallyOf(bookingsOf(world, session)) })),
  bookings: world.bookings.map((booking) => {
    const { start, durationMin, boxId } = byId(world.classes, booking.sessionId);
    return { ...booking, start, durationMin, box: byId(world.boxes, boxId) };
  }),
  memberships: world.memberships.filter(({ boxId }) => boxId === box.id),
  people: world.users.map(({ id, name }) => ({ id, name, role: memberOf(world, box.id, id)?.role ?? null })),
});

export const listingOf = (world, { closed, slot, ...session }) => ({
  ...session,
  coach: personOf(world, session.coachId),
  workoutTitle: byId(world.workouts, session.workoutId)?.title ?? null,
});

const store = (rows, row) => {
  const stored = byId(rows, row.id);
  if (stored) Object.assign(stored, row);
  else rows.push(row);
};

/** Decides one step of the booking rules, stores and announces it, and gives the outcome. */
export const runChange = (call, step) => {
  const { world } = call;
  const outcome = decide(stateOf(call), step);
  for (const { tally, ...session } of outcome.sessions) store(world.classes, session);
  for (const booking of outcome.bookings) {
    const { isWalkIn, hasAddedSpot, isGivenUp, debt } = booking;
    store(world.bookings, { ...bookingView(booking), isWalkIn, hasAddedSpot, isGivenUp, debt, boxId: outcome.boxId });
  }
  for (const membership of outcome.memberships) store(world.memberships, membership);
  world.classes = world.classes.filter(({ id }) => !outcome.removedIds.includes(id));
  world.bookings = world.bookings.filter(({ sessionId }) => !outcome.removedIds.includes(sessionId));
  followAbsences(world, outcome);
  const staffIds = world.members
    .filter((each) => each.boxId === call.box.id && isStaff(each.role))
    .map(({ userId }) => userId);
  const relisted = relistedIdsOf(outcome).map((id) => byId(world.classes, id));
  const listings = relisted.filter(({ closed }) => !closed).map((session) => listingOf(world, session));
  for (const event of eventsOf({ ...outcome, staffIds }, listings)) world.announce(...event);
  const { boxId, changes } = outcome;
  if (changes.some(changesAttendance)) world.announce({ box: boxId }, EVENTS.feed, { boxId });
  return outcome;
};
