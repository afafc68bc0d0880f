import { BENCHMARKS } from '@kettlehour/rules/benchmarks';
import { grantPlan, PASS } from './memberships.js';

// Each helper takes a gym: { box, admin, coach? }.

/** The day on which the test clock starts. */
export const MONDAY = '2027-03-01';

export const at = (time, date = MONDAY) => `${date}T${time}:00.000Z`;

const usual = ({ admin, coach = admin }) => ({ type: 'WOD', coachId: coach.id, durationMin: 60, capacity: 16 });

export const createClass = (gym, fields) =>
  gym.admin.post(`/boxes/${gym.box.id}/classes`, { ...usual(gym), start: at('18:00'), ...fields });

export const createSeries = (gym, fields) =>
  gym.admin.post(`/boxes/${gym.box.id}/class-series`, {
    ...usual(gym),
    weekdays: [1],
    times: ['18:00'],
    from: MONDAY,
    ...fields,
  });

/** Every hour of every day. Each `room` has a class type and a minute of its own. */
export const largestSeries = (room) => ({
  type: `Room ${room}`,
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  times: Array.from({ length: 24 }, (_, hour) => [hour, room].map((part) => `${part}`.padStart(2, '0')).join(':')),
});

/** The benchmark that `fields.title` names, or else Fran, with `fields` laid over it. */
export const createWorkout = ({ box, admin }, fields) =>
  admin.post(`/boxes/${box.id}/workouts`, {
    ...(BENCHMARKS.find(({ title }) => title === fields?.title) ?? BENCHMARKS[0]),
    ...fields,
  });

/** A new member who can book. `start`, `end` and `classesLeft` shape the membership. */
export const addAthlete = async (server, gym, { name, plan = PASS, ...carried } = {}) => {
  const person = await server.addMember(gym.box, { name });
  return { ...person, membership: await grantPlan(gym, person, plan, carried) };
};

/** `[gym, ...athletes]`, each athlete with a 10-class pass. */
export const gymWith = async (server, ...names) => {
  const gym = await server.createGym();
  return [gym, ...(await Promise.all(names.map((name) => addAthlete(server, gym, { name }))))];
};

export const book = (person, session) => person.post(`/classes/${session.id}/bookings`);

/** In turn, so that the order of arrival is theirs. */
export const bookAll = async (people, session) => {
  const bookings = [];
  for (const person of people) bookings.push(await book(person, session));
  return bookings;
};

export const readSchedule = async ({ box }, person, from = MONDAY, to = from) =>
  (await person.get(`/boxes/${box.id}/schedule?from=${from}&to=${to}`)).items;

/** Who is in a class, as "Ann booked" or "Bo waitlisted 1". */
export const lineUpOf = async ({ admin }, session) =>
  (await admin.get(`/classes/${session.id}/roster`)).items.map(({ athlete, status, waitPos }) =>
    [athlete.name, status, waitPos].filter(Boolean).join(' '),
  );

/** `[classesLeft, reserved]` of a person's newest membership. */
export const balanceOf = async ({ box }, person) => {
  const [{ classesLeft, reserved }] = (await person.get(`/boxes/${box.id}/memberships`)).items;
  return [classesLeft, reserved];
};
