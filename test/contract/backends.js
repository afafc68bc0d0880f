import { after, before, beforeEach, describe } from 'node:test';
import { EVENTS } from '@kettlehour/rules/events';
import { extendSeries } from '../standins/routes/timetable.js';
import { createWorld } from '../standins/world.js';
import { createClient } from '../support/client.js';
import { createTestClock, MONDAY_MORNING } from '../support/clock.js';
import { PASS, requestPlan } from '../support/memberships.js';
import { lastingToken, PASSWORD } from '../support/people.js';
import { startTestServer } from '../support/server.js';

// A backend gives `clientFor(token)`, and `listen(person, ...rooms)` whose `next(event, matches)` waits for an event.

const inMemory = (clock) => {
  const world = createWorld({ now: clock.now });

  const listen = (person, ...rooms) => {
    const realtime = world.realtimeWith(() => person.token);
    const heard = [];
    for (const event of Object.values(EVENTS)) realtime.on(event, (payload) => heard.push({ event, payload }));
    for (const room of rooms) realtime.join(...room);
    realtime.connect();
    const next = (event, matches = () => true) => {
      const index = heard.findIndex((each) => each.event === event && matches(each.payload));
      if (index < 0) throw new Error(`No ${event} event came`);
      return heard.splice(index, 1)[0].payload;
    };
    return { next, heard };
  };

  return {
    clientFor: world.clientFor,
    listen,
    extendSeries: () => extendSeries(world),
    runJobs: () => {},
    lastingToken: ({ token }) => token,
    stop: () => {},
  };
};

const onServer = async (clock) => {
  const server = await startTestServer({ clock });
  const listen = async (person, ...rooms) => {
    const socket = await server.connect(person);
    for (const [kind, id] of rooms) await socket.ask(`${kind}:join`, id);
    return socket;
  };
  return {
    clientFor: (token) => createClient(server.url, token),
    listen,
    extendSeries: () => server.runJob('extendSeries'),
    runJobs: () => server.runDueJobs().then(() => server.runJob('bookWeeklyClasses')),
    lastingToken: ({ id }) => lastingToken(server.db, id),
    stop: server.stop,
  };
};

/** People and gyms made through the public calls alone. */
const publicHelpers = (backend) => {
  let people = 0;

  const signUp = async (name) => {
    const account = { name, email: `person${(people += 1)}@example.com`, password: PASSWORD };
    const { token, user } = await backend.clientFor().post('/auth/sign-up', account);
    return { ...user, token, password: PASSWORD, ...backend.clientFor(token) };
  };

  const signIn = async ({ email, password }) =>
    backend.clientFor((await backend.clientFor().post('/auth/sign-in', { email, password })).token);

  const openGym = async (fields) => {
    const admin = await signUp('Ada');
    return { admin, box: await admin.post('/boxes', { name: 'Forge Fitness', timeZone: 'UTC', ...fields }) };
  };

  const enrol = async (gym, person, plan = PASS) => {
    await person.post('/boxes/join', { code: gym.box.joinCode });
    const { id } = await requestPlan(gym, person, plan);
    await gym.admin.post(`/memberships/${id}/activate`);
    return person;
  };

  return {
    signUp,
    signIn,
    openGym,
    enrol,
    addAthlete: async (gym, name, plan) => enrol(gym, await signUp(name), plan),
  };
};

/** Declares the same tests for the in-memory API and for the real server. */
export const describeContract = (subject, declareTests) => {
  for (const [name, start] of Object.entries({ 'in memory': inMemory, 'on the server': onServer })) {
    describe(`${subject}, ${name}`, () => {
      const backend = { clock: createTestClock() };
      before(async () => Object.assign(backend, await start(backend.clock), publicHelpers(backend)));
      beforeEach(() => backend.clock.set(MONDAY_MORNING));
      after(() => backend.stop());
      declareTests(backend);
    });
  }
};
