import { needsSpot, withChanges } from '@kettlehour/rules/coaching/roster';
import { DEFAULT_FORMATS } from '@kettlehour/rules/formats';
import { partOf } from '@kettlehour/rules/parts';
import { Refusal } from '@kettlehour/rules/refusal';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { MONDAY_MORNING } from '../../test/support/clock';
import { createApi } from '../src/api';
import { createClient } from '../src/api/client';
import { queueScore, queueStatus } from '../src/hooks/roster';
import { keepConnected } from '../src/services/connection';
import { syncOutbox } from '../src/services/sync';
import { restoreAccount, setAccount, storedAccount } from '../src/stores/account';
import { useOutbox } from '../src/stores/outbox';
import { createGym } from './support/gym';
import { timeScore } from '../../test/support/scores';

const NAMES = ['Ana', 'Ben', 'Eva', 'Jon', 'Li'];
const CAPACITY = 3;

const hang = ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
const drop = () => Promise.reject(new Error('Network Error'));

/** What can become of one write. `arrive()` hands it to the server. */
const FATES = {
  fine: (arrive) => arrive(),
  dropped: drop,
  stalled: (_arrive, config) => hang(config),
  replyDropped: (arrive) => arrive().then(drop),
  replyStalled: (arrive, config) => arrive().then(() => hang(config)),
  arrivesAfterItsRepeat: (arrive, config) => setTimeout(arrive, 40_000) && hang(config),
  serverFault: async () => ({ status: 500, data: { error: { code: 'server_error', message: 'Try again' } } }),
};

const networkTo = (world, { token }, fates) => {
  const request = world.requestWith(() => token);
  const asReply = (error) => (error instanceof Refusal ? { status: error.status, data: { error } } : drop());
  return (config) => {
    if (config.url === '/health') return Promise.resolve({ status: 200, data: {} });
    const { method, url: path, data, headers } = config;
    const call = { method: method.toUpperCase(), path, body: JSON.parse(data), key: headers['Idempotency-Key'] };
    const arrive = () => request(call).then((body) => ({ status: body ? 200 : 204, data: body }), asReply);
    return FATES[fates.shift() ?? 'fine'](arrive, config);
  };
};

/** Starts the app's client and outbox from what the phone has stored. Returns the kill. */
const launch = async (world, network) => {
  await restoreAccount(AsyncStorage);
  onlineManager.setOnline(true);
  const api = createApi(createClient('http://server.test', storedAccount, network).request);
  const realtime = world.realtimeWith(() => storedAccount.get().token);
  const stops = [keepConnected({ api, realtime }, new QueryClient()), syncOutbox(api, () => {})];
  return () => stops.forEach((stop) => stop());
};

/** Takes a step if the roster screen would offer it, and gives the rows as the coach then sees them. */
const takeStep = (session, rows, athlete, { status, result }) => {
  const row = rows.find((listed) => listed.userId === athlete.id && listed.status !== 'cancelled') ?? { athlete };
  const isWalkIn = !row.status;
  if (isWalkIn || status) {
    const move = { from: row.status, status: isWalkIn ? 'checked_in' : status };
    queueStatus(session, row, { ...move, addSpot: needsSpot(rows, CAPACITY, move) }, DEFAULT_FORMATS);
    return withChanges(rows, [{ athlete, status: move.status, isWalkIn }]);
  }
  if (status || row.status !== 'checked_in' || !(result ?? row.results[session.workoutId])) return rows;
  queueScore(partOf(session), row, result, DEFAULT_FORMATS);
  return withChanges(rows, [{ athlete, workoutId: session.workoutId, result }]);
};

/** What the server holds after a coach has taken `steps` in a full class, while writes met these `fates`. */
const outcomeOf = async (steps, fates) => {
  jest.useFakeTimers({ now: new Date(MONDAY_MORNING) });
  const { world, admin, ...gym } = await createGym();
  const session = await gym.addClass('05:15', { capacity: CAPACITY, workoutId: (await gym.addWorkout('Fran')).id });
  const athletes = [];
  for (const name of NAMES) athletes.push(await gym.addMember(name));
  for (const { api } of athletes.slice(0, CAPACITY)) await api.bookings.book(session.id);

  await AsyncStorage.clear();
  await restoreAccount(AsyncStorage);
  setAccount({ ...admin, user: admin });
  const network = networkTo(world, admin, [...fates]);
  let kill = await launch(world, network);
  let rows = await admin.api.coaching.roster(session.id);
  for (const { who, change, pauseMs, restarts } of steps) {
    rows = takeStep(session, rows, { id: athletes[who].id, name: NAMES[who] }, change);
    await jest.advanceTimersByTimeAsync(pauseMs);
    if (!restarts || fates.length === 0) continue;
    kill();
    kill = await launch(world, network);
  }
  await jest.advanceTimersByTimeAsync((fates.length + 1) * 45_000);
  kill();

  const roster = await admin.api.coaching.roster(session.id);
  return {
    unsent: useOutbox.getState().entries.filter(({ state }) => state !== 'sent'),
    roster: roster.map(({ athlete, status, result, classesLeft }) => [athlete.name, status, result, classesLeft]),
    arrivals: world.results.map(({ userId }) => userId),
    capacity: world.classes[0].capacity,
  };
};

const anyStep = fc.record({
  who: fc.nat(NAMES.length - 1),
  change: fc.oneof(
    fc.record({ status: fc.constantFrom('checked_in', 'checked_in', 'absent', 'booked', 'cancelled') }),
    fc.record({ result: fc.constantFrom(timeScore(240), timeScore(307), null) }),
  ),
  pauseMs: fc.constantFrom(0, 500, 5000, 20_000),
  restarts: fc.constantFrom(false, false, false, true),
});

test('roster work through stalls, lost replies and restarts ends as it does on a good network', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 1, maxLength: 25, size: 'max' }),
      fc.array(fc.constantFrom(...Object.keys(FATES)), { minLength: 1, maxLength: 20, size: 'max' }),
      async (steps, fates) => {
        const onGoodWifi = await outcomeOf(steps, []);
        expect(onGoodWifi.unsent).toEqual([]);
        expect(await outcomeOf(steps, fates)).toEqual(onGoodWifi);
      },
    ),
    { seed: 20270301, numRuns: 100 },
  ));
