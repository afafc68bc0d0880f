import { SCORED_TYPES } from '@kettlehour/rules/scoreTypes';
import { screen } from '@testing-library/react-native';
import { logEntry } from '../../test/support/progress';
import { lifted, missed, SQUAT, workoutOf } from '../../test/support/scores';
import i18n from '../src/i18n';
import { createGym, openApp, tap, timeShown, type } from './support';

const bookClass = async (workout, logged) => {
  const gym = await createGym();
  const { id: sessionId } = await gym.addClass('05:15', { workoutId: (await gym.addWorkout(null, workout)).id });
  await gym.member.api.bookings.book(sessionId);
  if (logged) await gym.member.api.results.save({ sessionId, rx: true, ...logged });
  return { gym, sessionId };
};

const openEntry = async (workout, logged) => {
  const { gym, sessionId } = await bookClass(workout, logged);
  return { gym, ...(await openApp(gym, { open: ['ResultEntry', { sessionId }] })) };
};

const PRESS = workoutOf('Strict Press', 'strength', 'load', { sets: '5-5-3-3-1' });
const ROW = workoutOf('Sprint', 'for_time', 'time', { bands: { elite: 98.1, advanced: 110 } });

test('a climbing lift whose last set is missed scores its heaviest good one', async () => {
  const { gym } = await openEntry(PRESS);
  await tap('Save result');
  expect(screen.getByText('Enter the weight of at least one set')).toBeOnTheScreen();
  await type('Set 1, weight', '40');
  await type('Set 3, weight', '52,5');
  await type('Set 5, weight', '6000');
  expect(screen.getByText('Set 5: Enter 0.25 to 600')).toBeOnTheScreen();
  await type('Set 5, weight', '60');
  await tap('Set 5, missed', { role: 'checkbox' });
  await tap('Save result');
  expect(gym.world.results[0].sets).toEqual([
    lifted(5, 40),
    lifted(5, 40),
    lifted(3, 52.5),
    lifted(3, 52.5),
    missed(1, 60),
  ]);
});

test('4 × 3 at 80% of a best single of 102.5 kg starts at 82 kg', async () => {
  const { gym, sessionId } = await bookClass({ ...SQUAT, sets: '4x3 at 80%' });
  const send = (method) => (path, body) => gym.member.api.send({ method, path, body });
  await logEntry({ get: send('GET'), put: send('PUT') }, { value: 102.5 });
  await openApp(gym, { open: ['ResultEntry', { sessionId }] });
  expect(await screen.findAllByDisplayValue('82')).toHaveLength(4);
  await tap('Save result');
  expect(gym.world.results[0].sets).toEqual(Array(4).fill(lifted(3, 82)));
});

test('a top set alone opens as one, and can be changed to pounds', async () => {
  const { gym } = await openEntry(SQUAT, { sets: [lifted(5, 225)] });
  expect(await screen.findByLabelText('Top set, weight')).toHaveDisplayValue('225');
  await tap('lb', { role: 'radio' });
  await tap('Save result');
  expect(gym.world.results[0].sets).toEqual([lifted(5, 225, 'lb')]);
});

test('my lift reads on its class in the unit that I logged it in', async () => {
  const { gym, sessionId } = await bookClass(SQUAT, { sets: [lifted(5, 225, 'lb')] });
  await openApp(gym, { open: ['ClassDetail', { sessionId }] });
  expect(await screen.findByLabelText('Edit your result, 225 lb')).toBeOnTheScreen();
});

test('every score type has its hints', () => {
  const places = ['coach.scores.hints', 'admin.workoutForm.bandsHint'];
  const keys = SCORED_TYPES.flatMap((scoreType) => places.map((place) => `${place}.${scoreType}`));
  expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
});

test.each([
  ['calories', 'Calories', '84', { calories: 84 }],
  ['distance', 'Metres', '4,850', { meters: 4850 }],
  ['hold', 'Time held, seconds', '90', { scoreSec: 90 }],
])('a score of %s is one field', async (scoreType, label, text, figures) => {
  const { gym } = await openEntry(workoutOf('Test', 'untimed', scoreType));
  await type(label, text);
  await tap('Save result');
  expect(gym.world.results).toMatchObject([{ scoreType, ...figures }]);
});

test('a note that is added offline shows at once, beside a gap in tenths', async () => {
  const { gym, cutNetwork, restoreNetwork } = await openEntry(ROW, { scoreSec: 98.4 });
  await tap('Add a note');
  expect(timeShown('Time')).toBe('1:38.4');
  await cutNetwork();
  await type('Note', 'Damper 6');
  await tap('Save result');
  expect(await screen.findByText('“Damper 6”', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('0.3 s to Elite', { includeHiddenElements: true })).toBeOnTheScreen();
  await restoreNetwork();
  expect(gym.world.results).toMatchObject([{ scoreSec: 98.4, note: 'Damper 6' }]);
});

test("a coach corrects a lift's top weight, and the athlete's other sets and note stay", async () => {
  const { gym } = await bookClass(PRESS, { sets: [lifted(5, 40), lifted(3, 525), missed(1, 60)], note: 'Belt' });
  await openApp(gym, { person: gym.admin, mode: 'coach', answers: { 'GET /boxes/:id/members': { items: [] } } });
  await tap('Open roster');
  await type('Weight for Mia Tanaka', '52,5');
  await tap('Post 1 result');
  await tap('Replace');
  expect(gym.world.results).toMatchObject([{ sets: [lifted(5, 40), lifted(3, 52.5), missed(1, 60)], note: 'Belt' }]);
});
