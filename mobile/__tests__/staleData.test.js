import { act, screen, within } from '@testing-library/react-native';
import { openScreen } from '../src/stores/place';
import { createGym, openApp, pass, tap, timeShown, type } from './support';

// A change made straight in `gym.world` is one whose event the phone missed.

let gym;
beforeEach(async () => {
  gym = await createGym();
});

const meanwhile = async (change) => {
  await act(async () => change());
  for (let step = 0; step < 4; step += 1) await pass(500);
};
const writesOf = ({ request }) =>
  request.mock.calls.flat().filter(({ method, path }) => method !== 'GET' && path !== '/me/device');
const stall = ({ request }) => request.mockImplementation(() => new Promise(() => {}));
const openAsAdmin = (open, answers) => openApp(gym, { person: gym.admin, mode: 'coach', open, answers });

const bookedClass = async (benchmark) => {
  const { id } = await gym.addClass('05:15', { workoutId: (await gym.addWorkout(benchmark)).id });
  await gym.member.api.bookings.book(id);
  return id;
};

const logPublicly = async ({ api }, sessionId, scoreSec) => {
  await api.boxes.setOptIns(gym.box.id, { leaderboardOptIn: true });
  await api.results.save({ sessionId, scoreSec, rx: true });
};

describe('the result form', () => {
  const openBoard = async () => {
    const sessionId = await bookedClass('Fran');
    await logPublicly(gym.member, sessionId, 71);
    return openApp(gym, { open: ['Leaderboard', { sessionId }] });
  };

  test("holds the coach's correction, and writes nothing back", async () => {
    const app = await openBoard();
    Object.assign(gym.world.results[0], { scoreSec: 105, rx: false });
    await tap('Edit your result');
    expect(timeShown('Time')).toBe('1:45');
    expect(screen.getByRole('tab', { name: 'Scaled' })).toBeSelected();

    await tap('Save result');
    expect(await screen.findByRole('button', { name: 'Edit your result' })).toBeOnTheScreen();
    expect(writesOf(app)).toEqual([]);
  });

  test('opens at once on a stalled network', async () => {
    stall(await openBoard());
    await tap('Edit your result');
    expect(timeShown('Time')).toBe('1:11');
  });
});

describe('the plan form', () => {
  const openPlans = () =>
    openAsAdmin(['AdminPlans'], {
      'GET /boxes/:id/plans/all': () => ({ items: gym.world.plans }),
      'PATCH /plans/:id': ({ body }) => Object.assign(gym.world.plans[0], body),
      'POST /plans/:id/restore': () => Object.assign(gym.world.plans[0], { archived: false }),
    });
  const changePlan = (changes) =>
    meanwhile(() => {
      Object.assign(gym.world.plans[0], changes);
      gym.world.changed({ box: gym.box.id }, 'plans');
    });

  test('follows a new price, keeps what was typed, and sends only that', async () => {
    const app = await openPlans();
    gym.world.plans[0].priceMinor = 16000;
    await tap(/10-Class Pass/);
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('160');

    await type('Name', 'Ten');
    await changePlan({ name: 'Punch card', priceMinor: 17000 });
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('170');
    await tap('Back');
    await tap('Keep editing');
    await tap('Save');
    expect(writesOf(app).map(({ body }) => body)).toEqual([{ name: 'Ten' }]);
  });

  test.each(['Save', 'Back'])('closes without a word on %s when only someone else changed it', async (button) => {
    const app = await openPlans();
    await tap(/10-Class Pass/);
    await changePlan({ priceMinor: 17000 });
    await tap(button);
    expect(await screen.findByRole('button', { name: 'New plan' })).toBeOnTheScreen();
    expect(screen.queryByText(/saved|Discard/)).toBeNull();
    expect(writesOf(app)).toEqual([]);
  });

  test('puts a plan back on sale at the price typed, and not at one it cannot read', async () => {
    gym.world.plans[0].archived = true;
    await openPlans();
    await tap(/10-Class Pass/);
    await type('Price', 'lots');
    await tap('Put back on sale');
    expect(gym.world.plans[0].archived).toBe(true);

    await type('Price', '175');
    await tap('Put back on sale');
    expect(gym.world.plans[0]).toMatchObject({ priceMinor: 17500, archived: false });
    expect(await screen.findByRole('button', { name: 'New plan' })).toBeOnTheScreen();
  });
});

test('the workout form starts from the workout as it is now', async () => {
  const workout = await gym.addWorkout('Fran');
  await openAsAdmin(['WorkoutForm', { workout }], { 'GET /workouts/:id': { ...workout, title: 'Heavy Fran' } });
  expect(await screen.findByDisplayValue('Heavy Fran')).toBeOnTheScreen();
});

test("an edit to one band keeps someone else's to the other", async () => {
  const workout = await gym.addWorkout('Fran');
  let answer;
  const app = await openAsAdmin(['WorkoutForm', { workout }], {
    'GET /workouts/:id': () => new Promise((resolve) => (answer = resolve)),
    'PATCH /workouts/:id': workout,
  });
  await type('Elite, minutes', '2');
  await meanwhile(() => answer({ ...workout, bands: { ...workout.bands, advanced: 540 } }));
  await tap('Save');
  expect(writesOf(app).map(({ body }) => body)).toEqual([{ bands: { elite: 120, advanced: 540 } }]);
});

test('a review is edited from what another phone wrote, and only its stars are sent', async () => {
  const sessionId = await bookedClass('Fran');
  jest.setSystemTime(new Date('2027-03-01T06:30:00Z'));
  await gym.member.api.community.saveReview(sessionId, { stars: 3, text: 'Good' });
  const app = await openApp(gym, { open: ['ClassDetail', { sessionId }] });
  gym.world.reviews[0].text = 'Good pacing';
  await tap(/^Edit.*review/);
  expect(await screen.findByDisplayValue('Good pacing')).toBeOnTheScreen();
  await tap(/^5 stars/, { role: 'radio' });
  await tap(/^Send/);
  expect(writesOf(app).map(({ body }) => body)).toEqual([{ stars: 5 }]);
  expect(gym.world.reviews).toMatchObject([{ stars: 5, text: 'Good pacing' }]);
});

describe("today's timer", () => {
  test('follows the workout, whenever it is changed', async () => {
    await bookedClass('Cindy');
    await openApp(gym, { open: ['TimerSetup'] });
    await tap(/^Today/);
    await tap('Tabata', { role: 'radio' });
    gym.world.workouts[0].capSec = 900;
    await tap(/^Today/);
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('15:00');

    gym.world.workouts[0].capSec = 720;
    await meanwhile(() => gym.world.changed({ box: gym.box.id }, 'class'));
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('12:00');
  });

  test('keeps a length that was typed while others book, and starts on a stalled network', async () => {
    const sessionId = await bookedClass('Cindy');
    const app = await openApp(gym, { open: ['TimerSetup'] });
    await tap(/^Today/);
    await type('Length', '10:00');
    await meanwhile(async () => (await gym.addMember('Eva Sol')).api.bookings.book(sessionId));
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('10:00');

    stall(app);
    await tap(/^Today/);
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('20:00');
    await pass(1000);
    await tap('Start');
    expect(screen.getByText('Get ready')).toBeOnTheScreen();
  });
});

describe('leaving the waitlist', () => {
  const askToLeave = async () => {
    const { id: sessionId } = await gym.addClass('18:00', { capacity: 1 });
    const eva = await gym.addMember('Eva Sol');
    const seat = await eva.api.bookings.book(sessionId);
    await gym.member.api.bookings.book(sessionId);
    await (await gym.addMember('Jon Park')).api.bookings.book(sessionId);
    const app = await openApp(gym, { open: ['ClassDetail', { sessionId }] });
    await tap('Leave waitlist');
    expect(screen.getByText('Give up your place in line?')).toBeOnTheScreen();
    return { app, promote: () => eva.api.bookings.cancel(seat.id) };
  };

  test('is no longer asked once the member has a seat', async () => {
    await meanwhile((await askToLeave()).promote);
    expect(screen.queryByText('Give up your place in line?')).toBeNull();
    expect(gym.world.bookings[1].status).toBe('booked');
  });

  test('keeps a seat that the phone has not heard of', async () => {
    const { app, promote } = await askToLeave();
    await meanwhile(app.realtime.disconnect);
    await promote();
    await tap('Leave waitlist', { within: within(screen.getByLabelText('Give up your place in line?')) });
    expect(screen.getByText(/you are now booked for the 18:00 class/)).toBeOnTheScreen();
    expect(gym.world.bookings[1].status).toBe('booked');
  });
});

describe('someone who opts out', () => {
  const openBoard = async () => {
    const sessionId = await bookedClass('Fran');
    const eva = await gym.addMember('Eva Sol');
    await eva.api.bookings.book(sessionId);
    await logPublicly(eva, sessionId, 178);
    await logPublicly(gym.member, sessionId, 230);
    const app = await openApp(gym, { open: ['Leaderboard', { sessionId }] });
    return { app, sessionId, optOut: () => eva.api.boxes.setOptIns(gym.box.id, { leaderboardOptIn: false }) };
  };

  test('leaves a card that is being composed', async () => {
    const { optOut } = await openBoard();
    await tap(/^Share/);
    await tap('Podium', { role: 'tab' });
    expect(screen.getByRole('img', { name: /1st Eva Sol/ })).toBeOnTheScreen();
    await meanwhile(optOut);
    expect(screen.getByRole('img', { name: /1st Mia Tanaka 3:50$/ })).toBeOnTheScreen();
  });

  test('is not on the boards that were read ahead', async () => {
    const { app, optOut } = await openBoard();
    await meanwhile(() => openScreen('Community'));
    expect(app.request.mock.calls.some(([{ path }]) => path.endsWith('/day-boards'))).toBe(true);
    await meanwhile(optOut);
    stall(app);
    await tap('Boards', { role: 'tab' });
    expect(await screen.findByRole('button', { name: 'Records' })).toBeOnTheScreen();
    expect(screen.queryByText('Eva Sol')).toBeNull();
  });

  test('is not on a board that was saved before', async () => {
    const { app, sessionId, optOut } = await openBoard();
    expect(await screen.findByText('2:58')).toBeOnTheScreen();
    await tap('Back');
    await meanwhile(optOut);
    await app.cutNetwork();
    await meanwhile(() => openScreen('Leaderboard', { sessionId }));
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    expect(screen.queryByText('2:58')).toBeNull();
  });
});
