import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createGym, openApp, pass, tap, type } from './support';

const rowOf = (name) => within(screen.getByLabelText(name));
const namesInOrder = () => screen.getAllByText(/^(Abe Ward|Ben Ito|Mia Tanaka)$/).map(({ children }) => children[0]);

/** Mia and Ben are booked into Fran, and their coach has its roster open. */
const openRoster = async (answers) => {
  const gym = await createGym();
  const ben = await gym.addMember('Ben Ito');
  const session = await gym.addClass('05:15', { workoutId: (await gym.addWorkout('Fran')).id });
  await gym.member.api.bookings.book(session.id);
  const bensBooking = await ben.api.bookings.book(session.id);
  const app = await openApp(gym, {
    person: gym.admin,
    mode: 'coach',
    answers: { 'GET /boxes/:id/members': { items: [] }, ...answers },
  });
  await tap('Open roster');
  const drafted = async () =>
    (await gym.admin.api.coaching.draft(session.id)).data.entries.map(({ values }) => values?.scoreSec);
  return { gym, app, session, ben, bensBooking, drafted };
};

const elsewhere = async (write) => {
  await act(write);
  await pass(10);
};

test('a tap moves a row on in words, and sends the target with the status last seen', async () => {
  const { app } = await openRoster();
  for (const words of ['Checked in', 'Absent', 'Booked']) {
    await tap(/^(BI)?\s*Ben Ito/);
    expect(rowOf('Ben Ito').getByText(words)).toBeOnTheScreen();
  }
  const sent = app.request.mock.calls.filter(([{ path }]) => path.endsWith('/status'));
  expect(sent.map(([{ body }]) => `${body.from} ${body.status}`)).toEqual([
    'booked checked_in',
    'checked_in absent',
    'absent booked',
  ]);
});

test('someone who cancels keeps their place, and a newcomer goes last', async () => {
  const { gym, session, ben, bensBooking } = await openRoster();
  const abe = await gym.addMember('Abe Ward');
  await elsewhere(() => ben.api.bookings.cancel(bensBooking.id));
  await elsewhere(() => abe.api.bookings.book(session.id));
  await screen.findByText('Abe Ward');
  expect(namesInOrder()).toEqual(['Ben Ito', 'Mia Tanaka', 'Abe Ward']);
  expect(rowOf('Ben Ito').getByText('Cancelled')).toBeOnTheScreen();
});

test('a roster under its briefing still saves its draft, and comes back up to date', async () => {
  const { gym, bensBooking, drafted } = await openRoster();
  await tap('Check in all');
  await type('Time for Mia Tanaka', '5:07');
  await tap('Briefing', { role: 'tab' });
  await elsewhere(() => gym.admin.api.coaching.setStatus(bensBooking.id, { status: 'absent' }));
  await pass(5000);
  expect(await drafted()).toEqual(['5:07']);

  await tap('Roster', { role: 'tab' });
  expect(screen.getByLabelText('Time for Mia Tanaka')).toHaveDisplayValue('5:07');
  expect(rowOf('Ben Ito').getByText('Absent')).toBeOnTheScreen();
});

test("an athlete's open sheet follows another coach's check-in, and keeps the note being typed", async () => {
  const { gym, app, bensBooking } = await openRoster({ 'GET /boxes/:id/athletes/:userId/notes': { items: [] } });
  await tap('Add a note on Ben Ito');
  await type('New note', 'Left knee');
  await elsewhere(() => gym.admin.api.coaching.setStatus(bensBooking.id, { status: 'checked_in' }));
  expect(await screen.findByRole('tab', { name: 'Checked in', selected: true })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Left knee')).toBeOnTheScreen();

  await tap('Absent', { role: 'tab' });
  const [{ body }] = app.request.mock.calls.find(([{ path }]) => path.endsWith('/status'));
  expect(body).toMatchObject({ from: 'checked_in', status: 'absent' });
});

test('the draft reaches the server within 5 s, and at once on leaving', async () => {
  const { drafted } = await openRoster();
  await tap('Check in all');
  await type('Time for Ben Ito', '3:3');
  expect(await drafted()).toEqual([]);
  await pass(5000);
  expect(await drafted()).toEqual(['3:3']);
  await type('Time for Ben Ito', '3:31');
  await tap('Back');
  expect(await drafted()).toEqual(['3:31']);
  expect(screen.getByRole('button', { name: 'Resume logging' })).toBeOnTheScreen();
});

test('507 shows as 5:07, and a lone 9 stays a draft until it is minutes or seconds', async () => {
  const { gym } = await openRoster();
  await tap('Check in all');
  await type('Time for Mia Tanaka', '507');
  expect(screen.getByLabelText('Time for Mia Tanaka')).toHaveDisplayValue('5:07');
  await type('Time for Ben Ito', '9');
  await tap('Back');
  await tap('Resume logging');
  await tap('Post 2 results');
  expect(screen.getByLabelText('Time for Ben Ito')).toHaveDisplayValue('9');
  expect(screen.getByText('Type 900 for 9:00, or 009 for 0:09')).toBeOnTheScreen();
  expect(gym.world.results).toEqual([]);

  await type('Time for Ben Ito', '900');
  await tap('Done');
  await tap('Post 2 results');
  expect(gym.world.results).toMatchObject([{ scoreSec: 540 }, { scoreSec: 307 }]);
});

test('a stored draft of 507 is 507 seconds, also after Scaled is chosen', async () => {
  const { gym, session, ben } = await openRoster();
  await tap('Check in all');
  await tap('Back');
  const entry = { userId: ben.id, values: { scoreSec: '507' }, editedAt: new Date().toISOString() };
  await elsewhere(() => gym.admin.api.coaching.saveDraft(session.id, [entry]));
  await tap(/Resume logging|Open roster/);
  const box = await screen.findByLabelText('Time for Ben Ito');
  await act(async () => fireEvent(box, 'focus'));
  await tap('Scaled', { role: 'radio' });
  expect(box).toHaveDisplayValue('8:27');
  await tap('Done');
  await tap('Post 1 result');
  expect(gym.world.results).toMatchObject([{ scoreSec: 507, rx: false }]);
});

test('a time that cannot be read holds up posting, and capped and scaled results post', async () => {
  const { gym } = await openRoster();
  await tap('Check in all');
  await type('Time for Mia Tanaka', '5:07');
  await type('Time for Ben Ito', '5:75');
  await tap('Post 2 results');
  expect(screen.getByText('Enter minutes and seconds, like 5:07')).toBeOnTheScreen();
  expect(gym.world.results).toEqual([]);

  await tap('Capped', { role: 'checkbox' });
  await tap('Scaled', { role: 'radio' });
  await type('Reps for Ben Ito', '81');
  await tap('Done');
  await tap('Post 2 results');
  expect(gym.world.results).toMatchObject([
    { capped: true, reps: 81, rx: false },
    { scoreSec: 307, rx: true },
  ]);
});

test("an athlete's own result is not overwritten unseen, and the coach's score is kept to post again", async () => {
  const { gym, app, session, ben } = await openRoster();
  await app.cutNetwork();
  await tap('Check in all');
  await type('Time for Ben Ito', '5:07');
  await tap('Post 1 result');
  await ben.api.results.save({ sessionId: session.id, scoreSec: 290, rx: true });
  await app.restoreNetwork();
  await screen.findByText('1 change was not saved');
  await pass(10);

  await tap('Post 1 result');
  expect(screen.getByText('Ben Ito has 4:50 Rx. You entered 5:07 Rx.')).toBeOnTheScreen();
  expect(gym.world.results).toMatchObject([{ scoreSec: 290 }]);
  await tap('Replace');
  expect(gym.world.results).toMatchObject([{ scoreSec: 307 }]);
  expect(screen.queryByText('1 change was not saved')).toBeNull();
});

test('a note written offline shows as waiting, and is sent once', async () => {
  const save = jest.fn();
  const { app, ben } = await openRoster({
    'GET /boxes/:id/athletes/:userId/notes': { items: [] },
    'PUT /boxes/:id/notes/:noteId': ({ body }) => save(body),
  });
  await app.cutNetwork();
  await tap('Add a note on Ben Ito');
  await type('New note', ' Sore wrist ');
  await tap('Save note');
  expect(screen.getByText('Sore wrist')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  await app.restoreNetwork();
  expect(save.mock.calls).toEqual([[{ athleteId: ben.id, text: 'Sore wrist' }]]);
});

test('Athletes finds who has been away for two weeks', async () => {
  const gym = await createGym();
  const people = [gym.member, await gym.addMember('Ben Ito')].map(({ id, name }) => ({
    id,
    name,
    role: 'member',
    joinedAt: '2026-01-01T00:00:00.000Z',
    classesLeft: null,
  }));
  const visitors = ['2027-02-28', '2027-02-15'].map((lastVisit, index) => ({
    userId: people[index].id,
    lastVisit,
    recentVisits: 3,
  }));
  const answers = { 'GET /boxes/:id/members': { items: people }, 'GET /boxes/:id/visitors': { items: visitors } };
  await openApp(gym, { person: gym.admin, mode: 'coach', answers, open: ['Athletes'] });
  expect(await screen.findByRole('button', { name: /Here yesterday/ })).toHaveTextContent(/3 visits in 4 weeks/);
  await tap('Away 2 weeks · 1', { role: 'radio' });
  expect(namesInOrder()).toEqual(['Ben Ito']);
});

test('a finished class counts those who came, and not the spots that were taken', async () => {
  const gym = await createGym();
  await gym.member.api.bookings.book((await gym.addClass('05:15')).id);
  jest.setSystemTime(new Date('2027-03-01T07:00:00Z'));
  await openApp(gym, { person: gym.admin, mode: 'coach' });
  const card = await screen.findByLabelText('05:15 WOD');
  expect(card).toHaveTextContent(/0 attended/);
  expect(card).not.toHaveTextContent(/of 16/);
});
