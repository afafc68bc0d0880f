import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { noAnswer } from '../src/api/failures';
import { createGym, openApp, pass, tap, type } from './support';
import { createRecorders } from './support/recorders';

const NEW_BOX = {
  members: 1,
  coaches: 0,
  admins: 1,
  plans: 0,
  requests: 0,
  expiring: 0,
  hasClasses: false,
  weeklyClasses: 0,
  seats: 0,
  seatsTaken: 0,
  plannedThrough: null,
};
const OVERVIEW = 'GET /boxes/:id/overview';

let gym, people;
beforeEach(async () => {
  gym = await createGym();
  const listed = ({ id, name, email }, more) => ({
    id,
    name,
    email,
    photoUrl: null,
    joinedAt: '2027-01-04T09:00:00.000Z',
    planName: null,
    classesLeft: null,
    ...more,
  });
  people = [
    listed(gym.admin, { role: 'admin' }),
    listed(gym.member, { role: 'member', planName: '10-Class Pass', classesLeft: 2, expiring: true }),
  ];
});

const openAdmin = (open, answers, services) =>
  openApp(gym, {
    person: gym.admin,
    mode: 'coach',
    open,
    answers: { [OVERVIEW]: NEW_BOX, 'GET /boxes/:id/members': () => ({ items: people }), ...answers },
    ...services,
  });

const sent = ({ request }, method) =>
  request.mock.calls.flatMap(([call]) => (call.method === method ? [call.body] : []));

const pick = async (opener, value) => {
  await tap(opener);
  fireEvent(screen.getByTestId('date-picker'), 'pick', value);
  await pass(1);
};

test("the home shows a running box's figures, and shares its code only until it is replaced", async () => {
  const running = {
    members: 148,
    coaches: 3,
    plans: 3,
    requests: 3,
    expiring: 9,
    hasClasses: true,
    seats: 200,
    seatsTaken: 164,
    plannedThrough: '2027-03-06',
  };
  const app = await openAdmin(['AdminHome'], {
    [OVERVIEW]: { ...NEW_BOX, ...running },
    'POST /boxes/:id/join-code': () => ({ ...gym.box, ...Object.assign(gym.world.boxes[0], { joinCode: 'K7QM4XNP' }) }),
  });
  expect(screen.getByLabelText('Spots filled: 82%')).toBeOnTheScreen();
  for (const words of ['3 requests to approve', 'Planned through Saturday', '3 coaches, 1 admin']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Open your box')).toBeNull();

  await tap('New code');
  await tap('Replace');
  await tap('Invite');
  expect(app.share).toHaveBeenCalledWith({ message: expect.stringMatching(/Forge Fitness.*K7QM 4XNP/) });
});

test('a home whose figures fail offers Retry and still leads to every area', async () => {
  const overview = jest.fn(() => Promise.reject(noAnswer('timeout')));
  await openAdmin(['AdminHome'], { [OVERVIEW]: overview });
  expect(screen.getByText('People and roles')).toBeOnTheScreen();
  await pass(100);
  overview.mockResolvedValue(NEW_BOX);
  await tap('Retry');
  expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
});

test('the home shows no row to tap until it has what stands above the rows', async () => {
  let answer;
  const late = new Promise((resolve) => (answer = resolve));
  await openAdmin(['AdminHome'], { [OVERVIEW]: () => late });
  expect(screen.getByText('Join code')).toBeOnTheScreen();
  expect(screen.queryByText('People and roles')).toBeNull();

  answer({ ...NEW_BOX, flags: 2 });
  await pass(100);
  for (const words of ['Open your box', '2 flagged', 'No requests waiting', 'People and roles']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

test('a home whose figures stall leads to every area after a second', async () => {
  await openAdmin(['AdminHome'], { [OVERVIEW]: () => new Promise(() => {}) });
  await pass(1000);
  expect(screen.getByText('People and roles')).toBeOnTheScreen();
});

test('a coach has no Admin tab', async () => {
  const me = await gym.admin.api.auth.me();
  await openAdmin(undefined, { 'GET /me': { ...me, boxes: [{ ...me.boxes[0], role: 'coach', joinCode: undefined }] } });
  expect(screen.getByRole('tab', { name: 'Timer' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
});

test('a single class keeps what was typed through a failed save, and the list opens on its day', async () => {
  await gym.addWorkout('Fran');
  const app = await openAdmin(['AdminClasses']);
  await tap('Add classes');
  await tap('One class', { role: 'tab' });
  await type('Class type', 'Hero Day');
  await tap('Create class');
  expect(screen.getByText('Choose a time')).toBeOnTheScreen();
  await pick(/^Date/, '2027-03-13');
  await pick(/^Start time/, '10:30');
  await tap(/^Workout/);
  await tap(/Fran/, { role: 'radio' });

  await app.cutNetwork();
  await tap('Create class');
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  await app.restoreNetwork();
  await tap('Create class');
  expect(screen.getByLabelText('10:30 Hero Day')).toHaveTextContent(/Hero Day · Fran/);
  expect(gym.world.classes).toMatchObject([{ start: '2027-03-13T10:30:00.000Z', capacity: 16 }]);
});

test('a move that is called off sends nothing and stays unsaved, and a confirmed one sends only the time', async () => {
  const { id } = await gym.addClass('18:00');
  await gym.member.api.bookings.book(id);
  const app = await openAdmin(['AdminEditClass', { sessionId: id }]);
  await pick(/^Start time/, '19:00');
  await tap('Save');
  expect(screen.getByText('1 person is affected and will be told. They keep their bookings.')).toBeOnTheScreen();
  await tap('Go back');
  expect(sent(app, 'PATCH')).toEqual([]);
  await tap('Back');
  await tap('Keep editing');

  await tap('Save');
  await tap('Change');
  expect(sent(app, 'PATCH')).toEqual([
    { scope: 'this', start: '2027-03-01T19:00:00.000Z', impactToken: expect.any(String) },
  ]);
});

test('deleting a class with unsaved edits asks once', async () => {
  await gym.addClass('18:00');
  await openAdmin(['AdminClasses']);
  await tap(/^18:00/);
  await type('Capacity', '9');
  await tap('Delete this class');
  expect(screen.getByText('No member is affected.')).toBeOnTheScreen();
  await tap('Delete');
  expect(screen.getByText('No classes scheduled')).toBeOnTheScreen();
});

test('a class that was held offers neither a new time nor deletion', async () => {
  const { id } = await gym.addClass('03:00');
  gym.world.bookings.push({ id: gym.world.newId(), sessionId: id, userId: gym.member.id, status: 'checked_in' });
  await openAdmin(['AdminEditClass', { sessionId: id }]);
  expect(screen.getByText('This class has finished')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Start time|Delete this class)$/)).toBeNull();
});

test("a benchmark replaces another freely but asks before replacing the admin's own words", async () => {
  await openAdmin(['WorkoutForm', {}]);
  await tap('Fran', { role: 'radio' });
  await tap('Helen', { role: 'radio' });
  expect(screen.getByLabelText('Rounds')).toHaveDisplayValue('3');
  await type('Description', 'Row for the run');
  await tap('Cindy', { role: 'radio' });
  await tap('Keep editing');

  await type('Elite, minutes', '12');
  await tap('Create workout');
  expect(screen.getByText('Elite must be faster than Advanced')).toBeOnTheScreen();
  await tap('Tabata', { role: 'radio' });
  await tap('Back');
  await tap('Keep editing');
  await tap('Create workout');
  expect(gym.world.workouts).toMatchObject([
    {
      description: 'Row for the run',
      scoreType: 'reps',
      workSec: 20,
      restSec: 10,
      rounds: 8,
      capSec: null,
      bands: null,
    },
  ]);
});

describe('editing a workout', () => {
  const EDIT = { capSec: 720, impactToken: 'seen' };

  const shortenCindy = async (results) => {
    const app = await openAdmin(['Programming'], {
      'POST /workouts/:id/change-impact': { results, token: 'seen' },
      'PATCH /workouts/:id': await gym.addWorkout('Cindy'),
    });
    await tap('Library', { role: 'tab' });
    await tap(/^Cindy/);
    await type('Length, minutes', '12');
    await tap('Save');
    return app;
  };

  test('sends only what changed', async () => {
    expect(sent(await shortenCindy(0), 'PATCH')).toEqual([EDIT]);
  });

  test('asks first when it has results, and a no keeps what was typed', async () => {
    const app = await shortenCindy(3);
    expect(screen.getByText(/^3 logged results/)).toBeOnTheScreen();
    await tap('Go back');
    expect(sent(app, 'PATCH')).toEqual([]);
    await tap('Save');
    await tap('Change');
    expect(sent(app, 'PATCH')).toEqual([EDIT]);
  });
});

test('people can be narrowed to the expiring, and a role changes only once it is confirmed', async () => {
  const app = await openAdmin(['AdminPeople'], {
    'GET /boxes/:id/members/:userId/memberships': { items: [] },
    'PATCH /boxes/:id/members/:userId': ({ body }) => Object.assign(people[1], body),
  });
  await tap('Expiring · 1', { role: 'radio' });
  expect(screen.queryByText('Ada Lindqvist')).toBeNull();
  await tap(/10-Class Pass · 2 left/);
  await tap('Coach', { role: 'tab' });
  await tap('Cancel');
  expect(sent(app, 'PATCH')).toEqual([]);
  await tap('Coach', { role: 'tab' });
  await tap('Change role');
  expect(screen.getByRole('tab', { name: 'Coach' })).toBeSelected();
});

test('a pasted pin shows on the map, and a new time zone is explained before it is saved', async () => {
  const BoxMap = (pin) => <View testID="map" {...pin} />;
  const views = { ...createRecorders().views, BoxMap };
  const app = await openAdmin(['AdminBox'], { 'PATCH /boxes/:id': gym.box }, { views });
  await type('Map coordinates', '59,9139° N, 10,7522° E');
  expect(screen.getByTestId('map')).toHaveProp('lng', 10.7522);
  await tap(/^Time zone/);
  await type('Search for a city', 'oslo');
  await tap(/^Oslo/);
  await tap('Save');
  expect(screen.getByText('Move to Oslo time?')).toBeOnTheScreen();
  await tap('Change zone');
  expect(sent(app, 'PATCH')).toEqual([{ timeZone: 'Europe/Oslo', lat: 59.9139, lng: 10.7522 }]);
});
