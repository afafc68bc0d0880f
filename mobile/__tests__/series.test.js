import { fireEvent, screen } from '@testing-library/react-native';
import { createGym, openApp, pass, tap, type } from './support';

let gym;
beforeEach(async () => {
  gym = await createGym();
});

const addSeries = async (fields) => {
  const usual = { type: 'WOD', coachId: gym.admin.id, durationMin: 60, capacity: 16, weekdays: [1], times: ['18:00'] };
  await gym.admin.api.admin.createSeries(gym.box.id, { ...usual, from: '2027-03-01', until: '2027-03-15', ...fields });
  return gym.world.classes[0].id;
};

const openAdmin = (...open) =>
  openApp(gym, {
    person: gym.admin,
    mode: 'coach',
    open,
    answers: { 'GET /boxes/:id/members': { items: [{ id: gym.admin.id, name: gym.admin.name, role: 'admin' }] } },
  });

const pick = async (opener, value) => {
  await tap(opener);
  fireEvent(screen.getByTestId('date-picker'), 'pick', value);
  await pass(1);
};

const starts = () => gym.world.classes.map(({ start }) => start.slice(5, 16));

test('a one-off time can be made that of the following classes', async () => {
  const sessionId = await addSeries();
  await gym.admin.api.classes.change(sessionId, { start: '2027-03-01T19:00:00.000Z' });
  await openAdmin('AdminEditClass', { sessionId });
  await tap('This and following', { role: 'tab' });
  await tap('Make following like this one');
  for (const words of ['Mondays at 18:00', 'Moved to 19:00', 'Mon 8 Mar to Mon 15 Mar']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  await tap('Change');
  expect(starts()).toEqual(['03-01T19:00', '03-08T19:00', '03-15T19:00']);
});

test('the form follows what others change, and an edit of the capacity moves nothing', async () => {
  const sessionId = await addSeries();
  await openAdmin('AdminEditClass', { sessionId });
  await tap('This and following', { role: 'tab' });
  await type('Capacity', '9');
  await gym.admin.api.classes.change(sessionId, { start: '2027-03-01T19:00:00.000Z', type: 'Yoga' });
  await pass(1000);
  expect(screen.getByLabelText('Class type')).toHaveDisplayValue('Yoga');

  await tap('Save this and following');
  await tap('Change');
  expect(starts()).toEqual(['03-01T19:00', '03-08T18:00', '03-15T18:00']);
  expect(gym.world.classes.map((session) => `${session.type} ${session.capacity}`)).toEqual([
    'Yoga 9',
    'WOD 9',
    'WOD 9',
  ]);
});

test('a day or time that someone else ticks or unticks meanwhile stays so', async () => {
  const sessionId = await addSeries({ weekdays: [1, 2], until: '2027-03-07' });
  await openAdmin('AdminEditClass', { sessionId });
  await tap('This and following', { role: 'tab' });
  await tap('Sunday', { role: 'checkbox' });
  await gym.admin.api.classes.change(sessionId, { scope: 'following', weekdays: [1, 6], times: ['18:00', '20:15'] });
  await pass(1000);
  expect(screen.getByRole('checkbox', { name: '20:15' })).toBeChecked();

  await tap('Save this and following');
  await tap('Change');
  expect(gym.world.series).toMatchObject([{ weekdays: [1, 6, 7], times: ['18:00', '20:15'] }]);
});

test('a form with no edit claims no save', async () => {
  await openAdmin('AdminEditClass', { sessionId: await addSeries() });
  await tap('Save');
  expect(screen.queryByText(/^(Changes saved|Delete this class)$/)).toBeNull();
});

test('an edit that reaches no class says so', async () => {
  await openAdmin('AdminEditClass', { sessionId: await addSeries() });
  await tap('This and following', { role: 'tab' });
  await pick(/^Last day/, '2027-03-17');
  await tap('Save this and following');
  expect(screen.getByText('That would change no class')).toBeOnTheScreen();
});

test('dates that hold no class are refused, and a few days are counted as they are', async () => {
  await openAdmin('AdminNewClasses', { date: '2027-03-06' });
  await tap('18:00', { role: 'checkbox' });
  await pick(/^Last day/, '2027-03-07');
  await tap('Create 5 classes a week');
  expect(screen.getByText(/^No class fits these dates/)).toBeOnTheScreen();
  await pick(/^Last day/, '2027-03-09');
  await tap('Create 5 classes a week');
  expect(screen.getByText('2 classes are on the schedule')).toBeOnTheScreen();
});

test('a week that is already there is added again only after a question', async () => {
  await addSeries({ weekdays: [1, 2, 3, 4, 5] });
  await openAdmin('AdminNewClasses');
  await tap('18:00', { role: 'checkbox' });
  await tap('Create 5 classes a week');
  expect(screen.getByText(/^WOD is already on the schedule on Mon 1 Mar at 18:00, and at 10 more/)).toBeOnTheScreen();
  await tap('Go back');
  expect(gym.world.series).toHaveLength(1);
  await tap('Create 5 classes a week');
  await tap('Add again');
  expect(gym.world.series).toHaveLength(2);
});
