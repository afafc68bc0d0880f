import { timetableAnnouncements } from '@kettlehour/rules/booking/announcements';
import { changeClasses, impactOf, ownFieldsOf } from '@kettlehour/rules/booking/classChanges';
import { byId } from '@kettlehour/rules/booking/decide';
import { tallyOf } from '@kettlehour/rules/booking/seats';
import { classDetailView, classView, withWaitPositions } from '@kettlehour/rules/booking/views';
import { startsWithin } from '@kettlehour/rules/classTimes';
import { classChangeInput, classInput, scheduleInput, seriesInput } from '@kettlehour/rules/inputs/classes';
import { workoutInput } from '@kettlehour/rules/inputs/workouts';
import { startSeries } from '@kettlehour/rules/series';
import { matchesSearch } from '@kettlehour/rules/search';
import { admin, member, personOf, staff, memberOf } from '../access.js';
import { bookingsOf, runChange } from '../bookingSteps.js';

const BLANK_WORKOUT = { bands: null, capSec: null, rounds: null, workSec: null, restSec: null, repsPerRound: null };

export const rosterOf = ({ world, now }, session) =>
  withWaitPositions(session, bookingsOf(world, session), now).map((booking) => ({
    ...booking,
    athlete: personOf(world, booking.userId),
  }));

const joined = (call, session) => {
  const { world, user } = call;
  const roster = rosterOf(call, session);
  const mine = roster.find(({ userId }) => userId === user.id);
  const seated = roster.filter(({ status }) => status === 'booked' || status === 'checked_in');
  return {
    ...session,
    tally: tallyOf(roster),
    coach: personOf(world, session.coachId),
    workoutTitle: byId(world.workouts, session.workoutId)?.title ?? null,
    faces: seated.slice(0, 3).map(({ athlete }) => athlete),
    myBooking: mine && { id: mine.id, sessionId: session.id, status: mine.status, waitPos: mine.waitPos },
  };
};

const detailOf = (call, id) => {
  const { world, box, now } = call;
  const session = joined(call, byId(world.classes, id));
  const { specialty, bio } = memberOf(world, box.id, session.coachId);
  return {
    ...classDetailView({ ...session, bookings: rosterOf(call, session) }, now),
    timeZone: box.timeZone,
    coach: { ...session.coach, specialty, bio },
    workout: byId(world.workouts, session.workoutId) ?? null,
    series: byId(world.series, session.seriesId) ?? null,
  };
};

const showSchedule = (call) => {
  const { world, box, query, now } = call;
  const { from, before } = startsWithin(query.from, query.to, box.timeZone);
  const sessions = world.classes
    .filter(({ boxId, start }) => boxId === box.id && start >= from && start < before)
    .sort((a, b) => a.start.localeCompare(b.start) || a.type.localeCompare(b.type));
  return { items: sessions.map((session) => classView(joined(call, session), now)) };
};

const addClasses = ({ world, box }, sessions) => {
  const blank = { boxId: box.id, workoutId: null, seriesId: null, slot: null, version: 0 };
  const added = sessions.map((session) => ({ ...blank, ...session, id: world.newId() }));
  world.classes.push(...added);
  for (const announcement of timetableAnnouncements(box.id)) world.announce(...announcement);
  return added;
};

const createSeries = (call) => {
  const { world, box, body, now } = call;
  const { series, added } = startSeries({ id: world.newId(), boxId: box.id, ...body }, { now, timeZone: box.timeZone });
  world.series.push(series);
  addClasses(call, added);
  return series;
};

const changeClass = (call) => {
  const edit = { id: call.params.id, ...ownFieldsOf(call.body, call.box.role) };
  runChange(call, (state) => changeClasses(state, { edits: [edit] }));
  return detailOf(call, edit.id);
};

const deleteClass = (call) =>
  impactOf(runChange(call, (state) => changeClasses(state, { removedIds: [call.params.id] })));

const createWorkout = ({ world, box, body }) => {
  const workout = { ...BLANK_WORKOUT, ...body, id: world.newId(), boxId: box.id, description: body.description ?? '' };
  world.workouts.push(workout);
  return workout;
};

// Edits and deletions reach one class: "this and following" is the server's alone.
export default {
  'GET /boxes/:id/schedule': { access: member(), query: scheduleInput, handle: showSchedule },
  'GET /classes/:id': { access: member('classes', 'class'), handle: (call) => detailOf(call, call.params.id) },
  'POST /boxes/:id/classes': {
    access: admin(),
    body: classInput,
    handle: (call) => detailOf(call, addClasses(call, [call.body])[0].id),
  },
  'POST /boxes/:id/class-series': { access: admin(), body: seriesInput, handle: createSeries },
  'PATCH /classes/:id': { access: staff('classes', 'class'), body: classChangeInput, handle: changeClass },
  'DELETE /classes/:id': { access: admin('classes', 'class'), handle: deleteClass },
  'GET /boxes/:id/workouts': {
    access: staff(),
    handle: ({ world, box, query }) => ({
      items: world.workouts
        .filter(({ boxId, title }) => boxId === box.id && matchesSearch(title, query?.search ?? ''))
        .reverse(),
      nextCursor: null,
    }),
  },
  'POST /boxes/:id/workouts': { access: admin(), body: workoutInput, handle: createWorkout },
};
