import { BENCHMARKS } from '@kettlehour/rules/benchmarks';
import {
  at,
  book,
  createClass,
  createSeries,
  createWorkout,
  MONDAY,
  readSchedule,
} from '../../../test/support/classes.js';
import { grantPlan, PASS } from '../../../test/support/memberships.js';

const onClass = (more) => async (gym) => ({ params: { id: (await createClass(gym)).id }, ...(await more?.(gym)) });

const onSeriesClass = (more) => async (gym) => {
  await createSeries(gym, { until: '2027-03-15' });
  const [{ id }] = await readSchedule(gym, gym.admin);
  return { params: { id }, ...(await more(gym)) };
};

/** The member's booking, in a class that is open for check-in. */
const onBooking = (more) => async (gym) => {
  await grantPlan(gym, gym.member, PASS);
  const { id } = await book(gym.member, await createClass(gym, { start: at('05:15') }));
  return { params: { id }, ...(await more?.(gym)) };
};

const onWorkout = (body) => async (gym) => ({ params: { id: (await createWorkout(gym)).id }, body });

const shared = ({ coach }) => ({ type: 'Strength', coachId: coach.id, durationMin: 45, capacity: 12 });
const twoParts = async (gym) => {
  const workoutIds = (await Promise.all([createWorkout(gym), createWorkout(gym)])).map(({ id }) => id);
  return { workoutIds, workoutId: workoutIds[0] };
};
const oneClass = async (gym) => ({ ...shared(gym), start: at('19:00'), ...(await twoParts(gym)) });
const PATTERN = { weekdays: [1, 3], times: ['06:00', '18:00'], until: '2027-03-22' };
const following = () => ({ query: { scope: 'following' } });
const WORKOUT = {
  ...BENCHMARKS.find(({ title }) => title === 'Helen'),
  workSec: 60,
  restSec: 30,
  blocks: [{ rounds: 2, steps: [{ kind: 'work', sec: 60, name: 'Run' }] }],
  movementId: null,
  sets: [{ reps: 5, percent: 75 }],
  bandUnit: 'kg',
};

export default {
  'GET /boxes/:id/schedule': { allow: 'member', request: () => ({ query: { from: MONDAY, to: MONDAY } }) },
  'GET /classes/:id': { allow: 'member', request: onClass() },

  'POST /classes/:id/bookings': {
    allow: 'member',
    request: onClass(async (gym) => {
      for (const person of [gym.member, gym.coach, gym.admin]) await grantPlan(gym, person, PASS);
    }),
  },
  'POST /bookings/:id/cancel': { allow: ['member'], request: onBooking() },
  'POST /bookings/:id/switch': {
    allow: ['member'],
    request: onBooking(async (gym) => ({ body: { sessionId: (await createClass(gym)).id } })),
  },
  'POST /bookings/:id/check-in': { allow: 'member', request: onBooking() },
  'PUT /bookings/:id/status': {
    allow: 'staff',
    request: onBooking(() => ({ body: { status: 'checked_in', from: 'booked', addSpot: false } })),
  },
  'PUT /classes/:id/roster/:userId': {
    allow: 'staff',
    request: async (gym) => {
      await grantPlan(gym, gym.member, PASS);
      const { sessionId: id, userId } = await book(gym.member, await createClass(gym));
      return { params: { id, userId }, body: { status: 'checked_in', from: 'booked', addSpot: false } };
    },
  },
  'POST /classes/:id/walk-ins': {
    allow: 'staff',
    request: onClass(async (gym) => {
      await grantPlan(gym, gym.member, PASS);
      return { body: { userId: gym.member.id, status: 'booked', addSpot: false } };
    }),
  },

  'POST /boxes/:id/classes': { allow: 'admin', request: async (gym) => ({ body: await oneClass(gym) }) },
  'POST /boxes/:id/class-series': {
    allow: 'admin',
    request: (gym) => ({ body: { ...shared(gym), ...PATTERN, from: MONDAY, refuseDuplicates: false } }),
  },
  'PATCH /classes/:id': {
    allow: 'staff',
    request: onClass(async (gym) => ({ body: { capacity: 20, ...(await twoParts(gym)) } })),
  },
  'POST /classes/:id/change-impact': {
    allow: 'admin',
    request: onSeriesClass(async (gym) => ({
      body: { ...(await oneClass(gym)), ...PATTERN, scope: 'following', only: 'time', impactToken: 'f00d' },
    })),
  },
  'DELETE /classes/:id': { allow: 'admin', request: onSeriesClass(following) },
  'GET /classes/:id/delete-impact': { allow: 'admin', request: onSeriesClass(following) },

  'GET /boxes/:id/workouts': { allow: 'staff', request: () => ({ query: { search: 'fran' } }) },
  'POST /boxes/:id/workouts': { allow: 'staff', request: () => ({ body: WORKOUT }) },
  'GET /workouts/:id': { allow: 'staff', request: onWorkout() },
  'PATCH /workouts/:id': { allow: 'staff', request: onWorkout(WORKOUT) },
  'POST /workouts/:id/change-impact': { allow: 'staff', request: onWorkout(WORKOUT) },
  'POST /workouts/:id/day-change': {
    allow: 'staff',
    request: async (gym) => {
      const { workoutId: id } = await createClass(gym, await twoParts(gym));
      return { params: { id }, body: { ...WORKOUT, date: MONDAY } };
    },
  },
  'DELETE /workouts/:id': { allow: 'staff', request: onWorkout() },
  'PUT /boxes/:id/day-workout': {
    allow: 'staff',
    request: async (gym) => ({ body: { date: MONDAY, type: 'WOD', ...(await twoParts(gym)) } }),
  },
};
