import { badInput } from '@kettlehour/rules/refusal';
import { act, screen } from '@testing-library/react-native';
import { noAnswer } from '../src/api/failures';
import { createGym, openApp, pass, tap, type } from './support';

const ON_PHONE = 'Saved on this phone';

/** Leaves one call unanswered until the function that it gives is called. */
const stall = ({ world }, call) => {
  const route = world.routes[call];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  world.routes[call] = { ...route, handle: (request) => released.then(() => route.handle(request)) };
  return async () => {
    await act(async () => release());
    await pass(10);
  };
};

const expectClaimOnlyAfter = async (answer, claim) => {
  await pass(600);
  expect(screen.getByText(ON_PHONE)).toBeOnTheScreen();
  expect(screen.queryByText(claim)).toBeNull();
  await answer();
  expect(screen.getByText(claim)).toBeOnTheScreen();
  expect(screen.queryByText(ON_PHONE)).toBeNull();
};

describe('a roster', () => {
  let gym, session, app, ben;
  beforeEach(async () => {
    gym = await createGym();
    ben = await gym.addMember('Ben Ito');
    const walkIns = [await gym.addMember('Abe Ward'), await gym.addMember('Ola Kern', null)];
    session = await gym.addClass('05:15', { workoutId: (await gym.addWorkout('Fran')).id });
    for (const { api } of [gym.member, ben]) await api.bookings.book(session.id);
    const items = walkIns.map(({ id, name }) => ({
      id,
      name,
      role: 'member',
      planName: '10-Class Pass',
      classesLeft: null,
    }));
    const answers = { 'GET /boxes/:id/members': { items }, 'GET /boxes/:id/athletes/:userId/notes': { items: [] } };
    app = await openApp(gym, { person: gym.admin, mode: 'coach', answers });
    await screen.findByText('Open roster');
    await pass(10);
  });

  test('claims check-ins, a walk-in and results only once the server has them', async () => {
    await tap('Open roster');
    const answerStatuses = stall(gym, 'PUT /bookings/:id/status');
    await tap('Check in all');
    await expectClaimOnlyAfter(answerStatuses, '2 athletes checked in');

    const answerWalkIn = stall(gym, 'POST /classes/:id/walk-ins');
    await tap('Add a walk-in');
    await tap(/Abe Ward/);
    await expectClaimOnlyAfter(answerWalkIn, 'Abe Ward is on the roster');

    const answerResults = stall(gym, 'PUT /classes/:id/results/:userId');
    await type('Time for Ben Ito', '5:07');
    expect(screen.getByText('Draft saved on this phone')).toBeOnTheScreen();
    await pass(5000);
    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
    await tap('Post 1 result');
    await expectClaimOnlyAfter(answerResults, '1 result posted');
  });

  test('gives the reason for an unpaid walk-in once, and claims neither success nor failure', async () => {
    await tap('Open roster');
    await tap('Add a walk-in');
    await tap(/Ola Kern/);
    await pass(600);
    expect(screen.getByText(/Ola Kern .*membership/)).toBeOnTheScreen();
    expect(screen.getAllByText(/not saved/i)).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Let in as owing' })).toBeOnTheScreen();
    expect(screen.queryByText(/is on the roster|on this phone/)).toBeNull();
  });

  test('that was never opened takes a walk-in offline, and calls no result posted', async () => {
    await app.cutNetwork();
    await tap('Open roster');
    await tap('Add a walk-in');
    await tap(/Abe Ward/);
    await type('Time for Abe Ward', '5:07');
    await tap('Post 1 result');
    await pass(4000);
    await tap('Add a note on Abe Ward');
    expect(screen.getByText(ON_PHONE)).toBeOnTheScreen();
    expect(screen.queryByText(/posted/i)).toBeNull();
    await app.restoreNetwork();
    expect(await screen.findByText('Posted')).toBeOnTheScreen();
  });

  test('keeps a result that the athlete logged after the coach deleted the earlier one offline', async () => {
    const log = (scoreSec) => act(() => ben.api.results.save({ sessionId: session.id, scoreSec, rx: true }));
    await log(300);
    await tap('Open roster');
    await tap('Add a note on Ben Ito');
    await app.cutNetwork();
    await tap('Delete result');
    await tap('Delete');
    await log(280);
    await app.restoreNetwork();
    expect(await screen.findByText('Not saved: result deleted')).toBeOnTheScreen();
    expect(gym.world.results).toMatchObject([{ scoreSec: 280 }]);
  });
});

test('a log entry is called saved only once the server has it', async () => {
  const gym = await createGym();
  await openApp(gym, { open: ['Progress'] });
  await tap('Body', { role: 'tab' });
  const addWeight = async () => {
    await tap('Add entry: Body weight');
    await type('Weight', '70');
    await tap('Save entry');
  };
  const answer = stall(gym, 'PUT /body-metrics/:id');
  await addWeight();
  await expectClaimOnlyAfter(answer, 'Entry saved');

  gym.world.routes['PUT /body-metrics/:id'] = { handle: () => Promise.reject(badInput({ date: 'Too early' })) };
  await addWeight();
  expect(screen.getByText('Not saved. Too early')).toBeOnTheScreen();
  expect(screen.queryByText('Entry saved')).toBeNull();
});

test('a finished timer is in the history only once the server has it', async () => {
  const gym = await createGym();
  await openApp(gym, { open: ['TimerSetup'] });
  const answer = stall(gym, 'PUT /timer-sessions/:id');
  await tap('Tabata', { role: 'radio' });
  await tap('Start');
  jest.setSystemTime(Date.now() + 250_000);
  await pass(1000);
  await expectClaimOnlyAfter(answer, 'Saved to your history');
});

test.each([
  ['after', 0],
  ['before', 2000],
])('"No connection" goes when the card turns Booked %s the reply is lost', async (_when, lostAfterMs) => {
  const gym = await createGym();
  await gym.addClass('07:00');
  await openApp(gym);
  const route = gym.world.routes['POST /classes/:id/bookings'];
  const handle = jest.fn(async (request) => {
    route.handle(request);
    if (lostAfterMs) await new Promise((lost) => setTimeout(lost, lostAfterMs));
    throw noAnswer('offline');
  });
  gym.world.routes['POST /classes/:id/bookings'] = { ...route, handle };

  handle.mockRejectedValueOnce(noAnswer('offline'));
  await tap(/^Book/);
  await pass(2000);
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();

  await tap('Retry');
  await pass(2000);
  expect(await screen.findByText('Booked')).toBeOnTheScreen();
  expect(screen.queryByText(/^No connection/)).toBeNull();
});

test('"No connection" goes when a re-enrollment whose reply was lost shows as requested', async () => {
  const gym = await createGym();
  gym.world.memberships[0].end = '2027-03-04';
  await openApp(gym, { open: ['Memberships'] });
  const route = gym.world.routes['POST /boxes/:id/memberships'];
  const handle = jest.fn(async (request) => {
    route.handle(request);
    throw noAnswer('offline');
  });
  gym.world.routes['POST /boxes/:id/memberships'] = { ...route, handle };

  handle.mockRejectedValueOnce(noAnswer('offline'));
  await tap(/^Re-enroll/);
  await pass(2000);
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();

  await tap('Retry');
  await pass(2000);
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.queryByText(/^No connection/)).toBeNull();
});
