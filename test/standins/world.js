import { notFound, parseInput, signedOut } from '@kettlehour/rules/refusal';
import { createEmitter } from './emitter.js';
import { formParts } from './files.js';
import accounts from './routes/accounts.js';
import announcements from './routes/announcements.js';
import boards from './routes/boards.js';
import bookings from './routes/bookings.js';
import boxes from './routes/boxes.js';
import classes from './routes/classes.js';
import closures from './routes/closures.js';
import coaching from './routes/coaching.js';
import community from './routes/community.js';
import logbook from './routes/logbook.js';
import logbookImports from './routes/logbookImports.js';
import memberImports from './routes/memberImports.js';
import memberships from './routes/memberships.js';
import pauses from './routes/pauses.js';
import people from './routes/people.js';
import programming from './routes/programming.js';
import progress from './routes/progress.js';
import renewals from './routes/renewals.js';
import reports from './routes/reports.js';
import results from './routes/results.js';
import savedTimers from './routes/savedTimers.js';
import timerSessions from './routes/timerSessions.js';
import timetable from './routes/timetable.js';
import weeklyBookings, { bookWeeklyClasses } from './routes/weeklyBookings.js';

// A route is { open?, access?, body?, query?, keyed?, handle }, as on the server. Its handler takes
// { world, user, box, params, query, body, now }.
const ROUTES = {
  ...accounts,
  ...announcements,
  ...boards,
  ...bookings,
  ...boxes,
  ...classes,
  ...closures,
  ...coaching,
  ...community,
  ...logbook,
  ...logbookImports,
  ...memberImports,
  ...memberships,
  ...pauses,
  ...people,
  ...programming,
  ...progress,
  ...renewals,
  ...reports,
  ...results,
  ...savedTimers,
  ...timerSessions,
  ...timetable,
  ...weeklyBookings,
};

const TABLES = [
  'users',
  'boxes',
  'members',
  'plans',
  'memberships',
  'workouts',
  'series',
  'classes',
  'closures',
  'announcements',
  'bookings',
  'weeklyBookings',
  'awayRanges',
  'seriesEdits',
  'movements',
  'prEntries',
  'logbooks',
  'logbookImports',
  'bodyMetrics',
  'results',
  'timerSessions',
  'savedTimers',
  'reviews',
  'cheers',
  'drafts',
];

const overTheWire = (value) => (value === undefined ? undefined : JSON.parse(JSON.stringify(value)));

const patterns = {};

const patternOf = (signature) =>
  (patterns[signature] ??= new RegExp(`^${signature.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`));

const findRoute = (routes, method, path) => {
  for (const [signature, route] of Object.entries(routes)) {
    const match = patternOf(signature).exec(`${method} ${path}`);
    if (match) return { route, params: { ...match.groups } };
  }
  throw notFound(`call (${method} ${path})`);
};

/**
 * The server's main calls and events, in memory. Every decision comes from the rules; this only stores and looks up.
 * `requestWith(getToken)` is what `createApi` takes, and `realtimeWith(getToken)` is the app's realtime service.
 * `clientFor(token)` has the verbs of a test's client.
 */
export const createWorld = ({ now = () => new Date().toISOString(), routes: extraRoutes } = {}) => {
  let lastId = 0;
  const world = {
    ...Object.fromEntries(TABLES.map((table) => [table, []])),
    now,
    routes: { ...ROUTES, ...extraRoutes },
    newId: () => `00000000-0000-4000-8000-${String((lastId += 1)).padStart(12, '0')}`,
    userWith: (token) => world.users.find((user) => token && user.token === token),
  };

  const replies = new Map();

  const requestWith =
    (getToken) =>
    async ({ method, path, body, params: query, key, file }) => {
      const { route, params } = findRoute(world.routes, method, path);
      const user = world.userWith(getToken());
      if (!route.open && !user) throw signedOut();
      if (replies.has(key)) return replies.get(key);
      if (world.weeklyBookings.some(({ dueAt }) => dueAt <= world.now())) bookWeeklyClasses(world);
      const reply = overTheWire(
        await route.handle({
          world,
          user,
          params,
          file,
          now: world.now(),
          box: route.access?.(world, user, params.id),
          query: route.query ? parseInput(route.query, query ?? {}) : query,
          body: route.body ? parseInput(route.body, overTheWire(body) ?? {}) : body,
        }),
      );
      if (method !== 'GET') bookWeeklyClasses(world);
      if (key && (method === 'POST' || route.keyed)) replies.set(key, route.replayed?.(reply) ?? reply);
      return reply;
    };

  const clientFor = (token) => {
    const request = requestWith(() => token);
    const verb = (name) => async (url, body) => {
      const [path, query] = url.split('?');
      return request({
        method: name.toUpperCase(),
        path,
        ...(body instanceof FormData ? await formParts(body) : { body }),
        params: Object.fromEntries(new URLSearchParams(query)),
      });
    };
    return Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map((name) => [name, verb(name)]));
  };

  return Object.assign(world, { requestWith, clientFor }, createEmitter(world));
};
