import { rounded } from '@kettlehour/rules/progress/units';
import { addDays, daysBetween } from '@kettlehour/rules/time';
import { chance, demoId } from './chance.js';
import { ALEX, DANA, HARBOUR_PEOPLE, JON, MAYA, NORTHSIDE_PEOPLE } from './people.js';

const MENS_IDS = new Set(
  [...NORTHSIDE_PEOPLE, ...HARBOUR_PEOPLE].flatMap(({ id, division }) => (division === 'men' ? id : [])),
);

export const LOGIN_BUILDS = { [MAYA.id]: 1, [JON.id]: 1.2, [DANA.id]: 1.15, [ALEX.id]: 1.45 };

export const buildOf = (userId) =>
  LOGIN_BUILDS[userId] ?? (MENS_IDS.has(userId) ? 1 : 0.7) + 0.4 * chance('build', userId);

// The logins improve fast, for the sake of their graphs. If all did, the feed would hold nothing but PRs.
const gainOf = (userId, years) => (userId in LOGIN_BUILDS ? 0.3 : 0.05) * years;

// `usual` is what a middling athlete manages on the demo's first day, and `every` the days between attempts.
const track = (kind, unit, step) => (name, usual, every) => ({ name, kind, unit, step, usual, every });
const max = track('1rm', 'kg', 2.5);
const load = track('max_weight', 'kg', 2.5);
const reps = track('max_reps', 'reps', 1);
const time = track('time', 's', 1);

const TRACKS = [
  max('Back Squat', 105, 33),
  load('Back Squat', 90, 61),
  max('Front Squat', 85, 58),
  max('Deadlift', 135, 47),
  max('Bench Press', 62, 55),
  max('Strict Press', 45, 66),
  max('Clean and Jerk', 75, 41),
  max('Snatch', 57, 44),
  reps('Pull-ups', 22, 52),
  reps('Toes-to-bar', 19, 71),
  reps('Handstand Push-ups', 14, 83),
  reps('Double-unders', 85, 63),
  time('2,000 m Row', 465, 74),
  time('5 km Run', 1470, 97),
  time('Fran', 305, 79),
  time('Grace', 230, 101),
];

const MEASURES = [
  { kind: 'weight', label: null, unit: 'kg', usual: 68, drift: -0.05, every: 7 },
  { kind: 'body_fat', label: null, unit: '%', usual: 21, drift: -0.15, every: 30 },
  { kind: 'other', label: 'Waist', unit: 'cm', usual: 74, drift: -0.06, every: 42 },
];

const NOTES = ['With a belt', 'Moved well, more in the tank', 'A real grind', 'Third attempt'];

/** Days from the demo's first as years, which level off so that nobody improves for ever. */
export const yearsAt = (day) => Math.atan(day / 365);

/** The person's own days of that rhythm from `from` to `to`, each with its distance in years from `origin`. */
const attempts = (parts, every, { origin, from, to }) => {
  const phase = Math.floor(chance('phase', ...parts) * every);
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => daysBetween(origin, from) + index)
    .filter((day) => (day + phase) % every === 0)
    .map((day) => ({ id: demoId(...parts, day), date: addDays(origin, day), years: yearsAt(day) }));
};

export const bestSingleOf = (userId, movement, years) =>
  TRACKS.find(({ name }) => name === movement).usual * buildOf(userId) * (1 + gainOf(userId, years));

/** A `keen` person tracks everything, and the others about a third of it. */
export const liftsOf = (person, period, keen) =>
  TRACKS.filter(({ name }) => keen || chance('tracks', person.id, name) < 0.3).flatMap(
    ({ name, kind, unit, step, usual, every }) =>
      attempts([person.id, name, kind], every, period).map(({ id, date, years }) => {
        const form = person.build * (1 + gainOf(person.id, years) - 0.06 * chance('form', id) ** 2);
        const value = Math.round((kind === 'time' ? usual / Math.sqrt(form) : usual * form) / step) * step;
        const note = (kind === '1rm' && NOTES[Math.floor(chance('note', id) * 20)]) || null;
        return { id, name, kind, unit, value, date, note };
      }),
  );

export const readingsOf = (person, period) =>
  MEASURES.flatMap(({ usual, drift, every, ...measure }) =>
    attempts([person.id, measure.kind], every, period).map(({ id, date, years }) => {
      const size = measure.unit === '%' ? 1 / person.build : Math.sqrt(person.build);
      return {
        id,
        ...measure,
        date,
        value: rounded(usual * size * (1 + drift * years + 0.009 * chance('day', id)), 1),
      };
    }),
  );
