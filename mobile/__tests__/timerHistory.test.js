import { badInput } from '@kettlehour/rules/refusal';
import { screen, within } from '@testing-library/react-native';
import { timedSession, timerSession } from '../../test/support/timerSessions';
import { createGym, openApp, pass, tap, type } from './support';

const gymWith = async (...sessions) => {
  const gym = await createGym();
  for (const session of sessions) await gym.member.api.timerSessions.save({ id: gym.world.newId(), ...session });
  return gym;
};

const openHistory = (gym, answers) => openApp(gym, { open: ['TimerHistory'], answers });

test('sessions are grouped by day, and a filter narrows the list and the totals, also offline', async () => {
  const gym = await gymWith(
    timerSession(),
    timedSession('Grace', 228, '2027-02-28'),
    timedSession('Grace', 240, '2026-12-30'),
  );
  const app = await openHistory(gym);
  for (const name of ['Today', 'Yesterday', '30 Dec 2026']) expect(screen.getByRole('heading', { name })).toBeVisible();
  expect(screen.getByLabelText('Round 2: 3:50')).toBeVisible();
  expect(within(screen.getAllByLabelText('Grace')[0]).getByText('Best')).toBeVisible();

  await app.cutNetwork();
  await tap('For Time', { role: 'radio' });
  expect(screen.queryByText('AMRAP 12')).toBeNull();
  for (const total of ['Sessions: 2', 'Minutes: 8', 'Best: 1']) expect(screen.getByLabelText(total)).toBeVisible();
});

test('a long total reads as a number of hours', async () => {
  await openHistory(
    await gymWith(timedSession('Murph', 2700, '2027-02-28'), timedSession('Murph', 2640, '2027-02-21')),
  );
  expect(screen.getByLabelText('Hours: 1.5')).toBeVisible();
});

test('a mode’s older sessions are found, and a deleted one stays gone while their pages reload', async () => {
  const gym = await gymWith(timerSession(), timedSession('Grace', 240, '2025-05-01'));
  const [recent, old] = gym.world.timerSessions;
  let isSlow = false;
  const page = ({ query: { mode, cursor } }) =>
    cursor || (mode && isSlow)
      ? new Promise(() => {})
      : { items: [mode ? old : recent], nextCursor: mode ? null : 'more' };
  await openHistory(gym, { 'GET /timer-sessions': page });
  expect(screen.queryByText('Grace')).toBeNull();
  await tap('For Time', { role: 'radio' });
  expect(screen.getByText('Grace')).toBeVisible();

  isSlow = true;
  await tap('Delete session');
  await tap('Delete');
  expect(screen.getByLabelText('Sessions: 0')).toBeVisible();
  expect(screen.queryByText('Grace')).toBeNull();
});

test('a session that is deleted offline goes at once, and from the server later', async () => {
  const gym = await gymWith(timerSession());
  const app = await openHistory(gym);
  await app.cutNetwork();
  await tap('Delete session');
  await tap('Delete');
  expect(screen.getByText('No sessions yet')).toBeVisible();
  expect(screen.queryByLabelText('Sessions: 0')).toBeNull();
  expect(gym.world.timerSessions).toHaveLength(1);

  await app.restoreNetwork();
  expect(gym.world.timerSessions).toEqual([]);
});

test('a refused result is kept, with its reason', async () => {
  const refuse = () => Promise.reject(badInput({ at: 'Choose a date and time' }));
  await openHistory(await gymWith(timerSession()), { 'PUT /timer-sessions/:id': refuse });
  await tap('Log result');
  await tap('Save result');
  for (const words of ['3 + 0', 'Not saved', 'Choose a date and time']) expect(screen.getByText(words)).toBeVisible();
});

test('a solo session is named, linked to that day’s class only by Save, and unlinked again', async () => {
  const gym = await gymWith(timerSession());
  const { id: sessionId } = await gym.addClass('05:15', { workoutId: (await gym.addWorkout('Cindy')).id });
  await gym.member.api.bookings.book(sessionId);
  await openHistory(gym);
  await tap('Log result');
  await tap(/^Name this workout/);
  await type('Name', ' Half  Cindy ');
  await tap('Save');
  await tap(/WOD · Cindy/);

  expect(screen.getByLabelText('Rounds')).toHaveDisplayValue('3');
  expect(gym.world.timerSessions).toMatchObject([{ title: 'Half Cindy', sessionId: null }]);
  await tap('Save result');
  expect(gym.world.timerSessions).toMatchObject([{ title: 'Half Cindy', sessionId }]);

  await tap('Keep them private');
  await tap('Back');
  await tap('Unlink from class');
  await tap('Unlink');
  expect(gym.world.timerSessions).toMatchObject([{ sessionId: null, result: { rounds: 3 } }]);
  expect(gym.world.results).toMatchObject([{ rounds: 3 }]);
});

test('Run again starts the same timer, and asks before it ends one that is running', async () => {
  const gym = await gymWith(timerSession());
  await openHistory(gym);
  await tap('Run again');
  await pass(13_000);
  expect(screen.getByRole('timer')).toHaveTextContent('11:57');

  await tap('Leave the timer running');
  await tap('Run again');
  await tap('Finish and start');
  expect(screen.getByRole('timer')).toHaveTextContent('0:10');
  expect(gym.world.timerSessions.map(({ elapsedSec }) => elapsedSec)).toEqual([720, 3]);
});
