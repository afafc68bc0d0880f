import { byId } from '@kettlehour/rules/booking/decide';
import { tallyOf } from '@kettlehour/rules/booking/seats';
import { classDetailView, classView, withWaitPositions } from '@kettlehour/rules/booking/views';
import { startsWithin } from '@kettlehour/rules/classTimes';
import { scheduleInput } from '@kettlehour/rules/inputs/classes';
import { workoutInput } from '@kettlehour/rules/inputs/workouts';
import { compareText } from '@kettlehour/rules/lists';
import { matchesSearch } from '@kettlehour/rules/search';
import { member, personOf, staff, memberOf } from '../access.js';
import { bookingsOf, listingOf } from '../bookingSteps.js';
import { closuresOf } from './closures.js';

const BLANK_WORKOUT = {
  bands: null,
  divisionBands: null,
  capSec: null,
  rounds: null,
  workSec: null,
  restSec: null,
  blocks: null,
  repsPerRound: null,
  bandUnit: null,
  movementId: null,
  sets: null,
};

export const rosterOf = ({ world, now }, session) =>
  withWaitPositions(session, bookingsOf(world, session), now).map((booking) => ({
    ...booking,
    athlete: personOf(world, booking.userId),
  }));

export const partsOf = (world, session) => session.workoutIds.map((id) => byId(world.workouts, id));

const joined = (call, session) => {
  const { world, user } = call;
  const roster = rosterOf(call, session);
  const mine = roster.find(({ userId }) => userId === user.id);
  const seated = roster.filter(({ status }) => status === 'booked' || status === 'checked_in');
  return {
    ...listingOf(world, session),
    slot: session.slot,
    tally: tallyOf(roster),
    faces: seated.slice(0, 3).map(({ athlete }) => athlete),
    myBooking: mine && { id: mine.id, sessionId: session.id, status: mine.status, waitPos: mine.waitPos },
  };
};

export const detailOf = (call, id) => {
  const { world, box, now } = call;
  const session = joined(call, byId(world.classes, id));
  const { specialty, bio } = memberOf(world, box.id, session.coachId);
  return {
    ...classDetailView({ ...session, parts: partsOf(world, session), bookings: rosterOf(call, session) }, now),
    timeZone: box.timeZone,
    coach: { ...session.coach, specialty, bio },
    series: byId(world.series, session.seriesId) ?? null,
  };
};

const showSchedule = (call) => {
  const { world, box, query, now } = call;
  const { from, before } = startsWithin(query.from, query.to, box.timeZone);
  const sessions = world.classes
    .filter(({ boxId, start, closed }) => boxId === box.id && !closed && start >= from && start < before)
    .sort((a, b) => compareText(a.start, b.start) || compareText(a.type, b.type));
  return { items: sessions.map((session) => classView(joined(call, session), now)), closures: closuresOf(call, query) };
};

const createWorkout = ({ world, box, body }) => {
  const workout = { ...BLANK_WORKOUT, ...body, id: world.newId(), boxId: box.id, description: body.description ?? '' };
  world.workouts.push(workout);
  return workout;
};

export default {
  'GET /boxes/:id/schedule': { access: member(), query: scheduleInput, handle: showSchedule },
  'GET /classes/:id': { access: member('classes', 'class'), handle: (call) => detailOf(call, call.params.id) },
  'GET /boxes/:id/workouts': {
    access: staff(),
    handle: ({ world, box, query }) => ({
      items: world.workouts
        .filter(({ boxId, title }) => boxId === box.id && matchesSearch(title, query?.search ?? ''))
        .reverse(),
      nextCursor: null,
    }),
  },
  'POST /boxes/:id/workouts': { access: staff(), body: workoutInput, handle: createWorkout },
};
