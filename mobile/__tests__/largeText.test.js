import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createGym, openApp, tap, type } from './support';

const setFontScale = (fontScale) => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

beforeEach(() => setFontScale(1));

test("large text takes a ranked athlete's face, and keeps their band", async () => {
  const gym = await createGym();
  const { id: workoutId } = await gym.addWorkout('Fran');
  const { id: sessionId } = await gym.addClass('05:15', { workoutId });
  await gym.member.api.bookings.book(sessionId);
  await openApp(gym, { open: ['ResultEntry', { sessionId }] });
  await type('Time, minutes', '9');
  await tap('Save result');
  const myRow = () => within(screen.getByLabelText(/^1st, You/));
  const face = () => myRow().queryByText(/^[A-Z]{2}$/, { includeHiddenElements: true });
  expect(face()).not.toBeNull();

  await act(async () => setFontScale(1.6));
  expect(face()).toBeNull();
  expect(myRow().getByText('In-Development')).toBeVisible();
});

test("large text leaves the report's coaches their whole names", async () => {
  const gym = await createGym();
  await gym.addClass('03:00');
  setFontScale(1.8);
  await openApp(gym, { person: gym.admin, mode: 'coach', open: ['AdminReports'] });
  expect(await screen.findByText('Ada Lindqvist')).toBeVisible();
});

test("a row's pill shows once at any text size", async () => {
  const gym = await createGym();
  await gym.addWorkout('Fran');
  await openApp(gym, { person: gym.admin, mode: 'coach', open: ['Programming'] });
  await tap('Library', { role: 'tab' });
  for (const fontScale of [1, 1.6]) {
    await act(async () => setFontScale(fontScale));
    expect(screen.getAllByText('For Time')).toHaveLength(1);
  }
});
