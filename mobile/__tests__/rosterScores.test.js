import { act, screen } from '@testing-library/react-native';
import { createGym, openApp, pass, tap, type } from './support';

/** Mia and Ben are checked in, and their coach has the roster open. */
const openRoster = async (benchmark) => {
  const gym = await createGym();
  const ben = await gym.addMember('Ben Ito');
  const session = await gym.addClass('05:15', { workoutId: (await gym.addWorkout(benchmark)).id });
  const grace = await gym.addWorkout('Grace');
  for (const { api } of [gym.member, ben]) await api.bookings.book(session.id);
  await openApp(gym, { person: gym.admin, mode: 'coach', answers: { 'GET /boxes/:id/members': { items: [] } } });
  await tap('Open roster');
  await tap('Check in all');
  return { gym, session, grace };
};

const tapBen = () => tap(/^(BI)?\s*Ben Ito/);

test('Post keeps the typed score of an athlete who is absent at that moment', async () => {
  const { gym } = await openRoster('Fran');
  await type('Time for Ben Ito', '331');
  await type('Time for Mia Tanaka', '507');
  await tapBen();
  await tap('Post 1 result');
  expect(await screen.findByText(/^1 score is kept/)).toBeOnTheScreen();

  await tapBen();
  await tapBen();
  await tap('Post 1 result');
  expect(gym.world.results).toMatchObject([{ scoreSec: 307 }, { scoreSec: 211 }]);
});

test('a draft of 18 + 12 is not posted as 12 reps after the workout has changed', async () => {
  const { gym, session } = await openRoster('Cindy');
  await type('Rounds for Ben Ito', '18');
  await type('Reps for Ben Ito', '12');
  const { id: workoutId } = await act(() => gym.addWorkout('Chelsea', { scoreType: 'reps' }));
  await act(() => gym.admin.api.classes.change(session.id, { workoutId }));
  await pass(1000);
  await tap('Post 1 result');
  expect(screen.getByText('18 + 12 was typed for another workout. Enter it again')).toBeOnTheScreen();
  expect(gym.world.results).toEqual([]);

  await type('Reps for Ben Ito', '552');
  await tap('Done');
  await tap('Post 1 result');
  expect(gym.world.results).toMatchObject([{ rounds: null, reps: 552 }]);
});

describe('a class with results', () => {
  const openWorkouts = async () => {
    const opened = await openRoster('Fran');
    await type('Time for Ben Ito', '331');
    await type('Time for Mia Tanaka', '507');
    await tap('Post 2 results');
    await tap('Class options');
    await tap(/Workout/);
    return opened;
  };

  test("is passed over by the day's workout", async () => {
    const { gym, session, grace } = await openWorkouts();
    await act(() => gym.addClass('18:00'));
    await tap('Every WOD class that day', { role: 'switch' });
    await tap(/Grace/, { role: 'radio' });
    expect(screen.getByText('Grace is on 1 class. 1 class has results and keeps its workout')).toBeOnTheScreen();
    expect(gym.world.classes).toMatchObject([{ workoutId: session.workoutId }, { workoutId: grace.id }]);
  });

  test('has its workout corrected only after a question that counts them', async () => {
    const { gym, session, grace } = await openWorkouts();
    await tap(/Grace/, { role: 'radio' });
    expect(screen.getByText(/^2 results are logged here/)).toBeOnTheScreen();
    await act(() => gym.member.api.results.remove(session.id, gym.member.id));
    await tap('Change');
    expect(await screen.findByText(/^1 result is logged here/)).toBeOnTheScreen();
    expect(gym.world.classes).toMatchObject([{ workoutId: session.workoutId }]);
    await tap('Change');
    expect(gym.world.classes).toMatchObject([{ workoutId: grace.id }]);
  });
});
