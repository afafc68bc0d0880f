import { act, screen, within } from '@testing-library/react-native';
import { at } from '../../test/support/classes';
import { createGym, openApp, pass, tap, type } from './support';

const part = (name) => within(screen.getByLabelText(name));
const elsewhere = async (change) => {
  await act(async () => void (await change()));
  await pass(100);
};

let gym;
let bo;
beforeEach(async () => {
  gym = await createGym();
  bo = await gym.addMember('Bo Berg');
});

/** Bo has the only seat, and Mia waits for it. */
const waitAt = async (time) => {
  const { id } = await gym.addClass(time, { capacity: 1 });
  const seat = await bo.api.bookings.book(id);
  await gym.member.api.bookings.book(id);
  return seat;
};

describe('a switch', () => {
  beforeEach(() => gym.addClass('18:00'));

  test('from one seat names it, and takes one tap', async () => {
    await gym.member.api.bookings.book((await gym.addClass('07:00')).id);
    await openApp(gym);
    expect(await screen.findByText('Switching gives up your 07:00 spot.')).toBeOnTheScreen();
    await tap('Switch here');
    expect(screen.getByText('Switched from 07:00 to 18:00')).toBeOnTheScreen();
  });

  test('from a waitlist place asks, and the question closes when the place becomes a seat', async () => {
    const seat = await waitAt('07:00');
    await openApp(gym);
    expect(await screen.findByText('Switching gives up waitlist place 1 at 07:00.')).toBeOnTheScreen();
    await tap('Switch here');
    expect(screen.getByText('You lose your place in line.')).toBeOnTheScreen();
    await elsewhere(() => bo.api.bookings.cancel(seat.id));
    expect(await screen.findByText('Switching gives up your 07:00 spot.')).toBeOnTheScreen();
    expect(screen.queryByText('Switch from 07:00')).toBeNull();
  });

  test('offers both a seat and a place', async () => {
    await gym.member.api.bookings.book((await gym.addClass('07:00')).id);
    await waitAt('12:00');
    await openApp(gym);
    await tap('Switch here');
    expect(screen.getByText('Switch from 07:00')).toBeOnTheScreen();
    await tap('Switch from 12:00');
    expect(screen.getByText('Switched from 12:00 to 18:00')).toBeOnTheScreen();
    expect(part('07:00 WOD').getByText('Booked')).toBeOnTheScreen();
  });
});

test('a waitlist can be left after its class has started', async () => {
  const { sessionId } = await waitAt('05:01');
  jest.setSystemTime(new Date(at('05:02')));
  await openApp(gym, { open: ['ClassDetail', { sessionId }] });
  await tap('Leave waitlist');
  expect(screen.getByText('You left the 05:01 waitlist')).toBeOnTheScreen();
});

test('a class that is deleted while open reads as cancelled, and leads to the schedule', async () => {
  const { id: sessionId } = await gym.addClass('07:00');
  await openApp(gym, { open: ['ClassDetail', { sessionId }] });
  await elsewhere(() => gym.admin.api.send({ method: 'DELETE', path: `/classes/${sessionId}` }));
  expect(await screen.findByText('This class was cancelled')).toBeOnTheScreen();
  await tap('Find another class');
  expect(await screen.findByText('No classes scheduled')).toBeOnTheScreen();
});

test('the review prompt comes when the class ends, and is then read no more', async () => {
  const { id } = await gym.member.api.bookings.book((await gym.addClass('05:01', { durationMin: 1 })).id);
  await gym.member.api.bookings.checkIn(id);
  const { request } = await openApp(gym);
  await pass(60_000);
  expect(screen.queryByText('How was your class?')).toBeNull();
  await pass(60_000);
  expect(await screen.findByText('How was your class?')).toBeOnTheScreen();

  await pass(4 * 60_000);
  await pass(100);
  request.mockClear();
  await pass(2 * 60_000);
  expect(request.mock.calls.filter(([{ path }]) => path.endsWith('/review-prompt'))).toEqual([]);
});

test.each(['classesLeft', 'classesPerWeek'])('a late result says that it costs a booking, by %s', async (limit) => {
  for (const membership of gym.world.memberships) membership[limit] = 1;
  const { id: sessionId } = await gym.addClass('05:01', {
    durationMin: 1,
    workoutId: (await gym.addWorkout('Fran')).id,
  });
  await gym.member.api.bookings.book(sessionId);
  jest.setSystemTime(new Date(at('05:03')));
  await gym.member.api.bookings.book((await gym.addClass('18:00')).id);
  await openApp(gym, { open: ['ResultEntry', { sessionId }] });
  expect(await screen.findByText(/Your newest booking (that week )?is cancelled/)).toBeOnTheScreen();
});

describe('a roster', () => {
  const statuses = () => gym.world.bookings.map(({ status }) => status);

  /** Mia is booked into Fran, and Bo is not. */
  const openRoster = async (fields) => {
    const { id: sessionId } = await gym.addClass('05:15', { ...fields, workoutId: (await gym.addWorkout('Fran')).id });
    await gym.member.api.bookings.book(sessionId);
    const answers = {
      'GET /boxes/:id/members': {
        items: [{ id: bo.id, name: bo.name, role: 'member', planName: '10-Class Pass', classesLeft: null }],
      },
      'GET /boxes/:id/athletes/:userId/notes': { items: [] },
    };
    return openApp(gym, { person: gym.admin, mode: 'coach', answers, open: ['Roster', { sessionId }] });
  };

  const addBo = async () => {
    await tap('Add a walk-in');
    await tap(/^(BB)?\s*Bo Berg/);
  };

  const postFor = async (name) => {
    await type(`Time for ${name}`, '507');
    await tap('Post 1 result');
  };

  test.each([
    ['online', false],
    ['offline, before it has synced', true],
  ])('loses a wrong walk-in with its result %s', async (_when, isOffline) => {
    const app = await openRoster();
    await screen.findByText('Mia Tanaka');
    await pass(100);
    if (isOffline) await app.cutNetwork();
    await addBo();
    await postFor('Bo Berg');
    await tap('Add a note on Bo Berg');
    await tap('Remove from this class');
    expect(screen.getByText(/Their result, 5:07.*, is deleted. They get no notification/)).toBeOnTheScreen();
    await tap('Remove');
    expect(part('Bo Berg').getByText('Cancelled')).toBeOnTheScreen();

    if (isOffline) await app.restoreNetwork();
    expect(await screen.findByText('Bo Berg is off the roster')).toBeOnTheScreen();
    expect([statuses(), gym.world.results]).toEqual([['booked', 'cancelled'], []]);
    expect(gym.world.memberships.map(({ classesLeft }) => classesLeft)).toEqual([10, 10]);
  });

  test('takes someone back who was removed offline, with the spot that went too, and moves the new booking', async () => {
    const app = await openRoster({ capacity: 1 });
    await addBo();
    await tap('Add a spot');
    await pass(100);
    await pass(100);
    await app.cutNetwork();
    await tap('Add a note on Bo Berg');
    await tap('Remove from this class');
    await tap('Remove');
    await addBo();
    await tap('Add a spot');
    await tap(/^(BB)?\s*Bo Berg/);
    await app.restoreNetwork();
    await pass(100);
    expect(statuses()).toEqual(['booked', 'cancelled', 'absent']);
  });

  test("asks before it checks in all of tomorrow's class", async () => {
    await openRoster({ start: at('18:00', '2027-03-02') });
    await tap('Check in all');
    expect(screen.getByText(/not until Tuesday 2 March at 18:00/)).toBeOnTheScreen();
    expect(statuses()).toEqual(['booked']);
    await tap('Check in');
    expect(statuses()).toEqual(['checked_in']);
  });

  /** The class has ended on an open roster, and Mia has one class left. */
  const endClass = async () => {
    for (const membership of gym.world.memberships) membership.classesLeft = 1;
    const evening = await gym.addClass('18:00');
    const app = await openRoster({ start: at('05:01'), durationMin: 1 });
    await screen.findByText('Mia Tanaka');
    jest.setSystemTime(new Date(at('05:03')));
    return { ...app, rebook: () => elsewhere(() => gym.member.api.bookings.book(evening.id)).then(() => pass(100)) };
  };

  test.each([
    ['a tap', /^(MT)?\s*Mia Tanaka/],
    ['Check in all', 'Check in all'],
  ])('asks before %s cancels a newer booking', async (_way, control) => {
    await (await endClass()).rebook();
    await tap(control);
    expect(screen.getByText(/^Mia Tanaka has since booked Monday 1 March at 18:00/)).toBeOnTheScreen();
    expect(statuses()).toEqual(['booked', 'booked']);
    await tap('Check in anyway');
    expect(statuses()).toEqual(['checked_in', 'cancelled']);
  });

  test('leaves a newer booking that it could not know of when taps run on to Absent', async () => {
    const app = await endClass();
    await app.cutNetwork();
    await tap(/^(MT)?\s*Mia Tanaka/);
    await tap(/^(MT)?\s*Mia Tanaka/);
    await app.rebook();
    await app.restoreNetwork();
    await pass(100);
    expect(statuses()).toEqual(['absent', 'booked']);
  });

  test('names the result of someone who is marked absent, and drops the question when it changes', async () => {
    await openRoster();
    await tap('Check in all');
    await postFor('Mia Tanaka');
    await tap(/^(MT)?\s*Mia Tanaka/);
    expect(screen.getByText(/^5:07.* leaves the leaderboard/)).toBeOnTheScreen();
    const [from] = gym.world.results;
    const score = { scoreSec: 300, rx: true };
    await elsewhere(() => gym.admin.api.coaching.postResult(from.sessionId, from.userId, { score, from }));
    await pass(100);
    expect(screen.queryByText('Mia Tanaka has a result')).toBeNull();
    expect(statuses()).toEqual(['checked_in']);

    await tap(/^(MT)?\s*Mia Tanaka/);
    await tap('Mark absent');
    expect([statuses(), gym.world.results]).toMatchObject([['absent'], [score]]);
  });
});
