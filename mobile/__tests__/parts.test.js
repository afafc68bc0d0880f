import { act, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { BACK_SQUAT, WARM_UP } from '../../test/support/parts';
import { timedSession } from '../../test/support/timerSessions';
import { createGym, openApp, pass, tap, type } from './support';

/** Mia is booked into a class of the workouts with these titles. The library has Grace too. */
const trainingDay = async (...titles) => {
  const gym = await createGym();
  const ids = {};
  for (const [benchmark, fields] of [[null, WARM_UP], [null, BACK_SQUAT], ['Fran'], ['Grace']]) {
    const { id, title } = await gym.addWorkout(benchmark, fields);
    ids[title] = id;
  }
  const { id: sessionId } = await gym.addClass('05:15', { workoutIds: titles.map((title) => ids[title]) });
  await gym.member.api.bookings.book(sessionId);
  const change = async (body) => {
    await act(() => gym.admin.api.classes.change(sessionId, body));
    await pass(1000);
  };
  return { gym, ids, sessionId, change };
};

const card = (name) => within(screen.getByLabelText(name));

const logTime = async (title, minutes) => {
  await tap(`Log: ${title}`);
  await type('Time, minutes', minutes);
  await type('Time, seconds', '00');
  await tap('Save result');
};

describe('a member', () => {
  test('opens a link in a workout, without the punctuation after it', async () => {
    const { gym, sessionId } = await trainingDay('Warm-up');
    Linking.openURL.mockReset().mockResolvedValue();
    await openApp(gym, { open: ['ClassDetail', { sessionId }] });
    await tap(/example/, { role: 'link' });
    expect(Linking.openURL.mock.calls).toEqual([['https://example.com/drills?id=4']]);
    expect(screen.queryByText(/Leaderboard|Log your result/)).toBeNull();
  });

  test('logs two parts offline, and sees each on its own card and board', async () => {
    const { gym, ids, sessionId } = await trainingDay('Warm-up', 'Grace', 'Fran');
    const app = await openApp(gym, { open: ['ClassDetail', { sessionId }] });
    await app.cutNetwork();
    await logTime('Grace', '3');
    expect(screen.queryByRole('tab', { name: 'Podium' })).toBeNull();
    await tap('Fran', { role: 'radio' });
    expect(screen.getByRole('tab', { name: 'Podium' })).toBeOnTheScreen();
    expect(screen.queryByText('3:00')).toBeNull();
    await tap('Back');
    await logTime('Fran', '5');
    await tap('Back');
    expect(card('Grace').getByText('3:00')).toBeOnTheScreen();
    expect(card('Fran').getByText('5:00')).toBeOnTheScreen();

    await app.restoreNetwork();
    await pass(1000);
    expect(gym.world.results).toMatchObject([
      { workoutId: ids.Grace, scoreSec: 180 },
      { workoutId: ids.Fran, scoreSec: 300 },
    ]);
  });

  test("counts today's result as the best at once, also offline", async () => {
    const { gym, sessionId } = await trainingDay('Warm-up', 'Fran');
    await gym.member.api.timerSessions.save({ id: gym.world.newId(), ...timedSession('Fran', 311, '2027-02-01') });
    const app = await openApp(gym, { open: ['ClassDetail', { sessionId }] });
    expect(await screen.findByText('Your best 5:11 · Rx')).toBeOnTheScreen();
    await app.cutNetwork();
    await logTime('Fran', '4');
    await tap('Done');
    await tap('Back');
    expect(card('Fran').getByText('Last time 5:11 · Rx')).toBeOnTheScreen();
    expect(card('Fran').getByText('Your best 4:00 · Rx')).toBeOnTheScreen();
  });

  test('keeps each result on its card when another part becomes the main one', async () => {
    const { gym, ids, sessionId, change } = await trainingDay('Back Squat', 'Fran');
    await gym.member.api.results.save({ sessionId, scoreSec: 307, rx: true });
    await openApp(gym, { open: ['ClassDetail', { sessionId }] });
    await change({ workoutId: ids['Back Squat'] });
    expect(card('Back Squat').getByText('Part 1 · Main')).toBeOnTheScreen();
    expect(card('Back Squat').queryByText('Your result')).toBeNull();
    expect(await card('Fran').findByText('5:07')).toBeOnTheScreen();
  });
});

describe('a coach', () => {
  const openRoster = async ({ gym, sessionId }) => {
    const answers = { 'GET /boxes/:id/members': { items: [] }, 'GET /boxes/:id/athletes/:userId/notes': { items: [] } };
    const app = await openApp(gym, { person: gym.admin, mode: 'coach', answers, open: ['Roster', { sessionId }] });
    await tap('Check in all');
    return app;
  };
  const typeBoth = async () => {
    await type('Time for Mia Tanaka', '507');
    await tap('Back Squat', { role: 'radio' });
    await type('Weight for Mia Tanaka', '80');
  };
  const openParts = async () => {
    await tap('Class options');
    await tap(/Workout/);
  };

  test('posts one part at a time, offline, and is led to the one that is left', async () => {
    const day = await trainingDay('Warm-up', 'Back Squat', 'Fran');
    const app = await openRoster(day);
    await app.cutNetwork();
    await typeBoth();
    await tap('Post 1 result');
    await tap('Show them');
    expect(screen.getByLabelText('Time for Mia Tanaka')).toHaveDisplayValue('5:07');
    await tap('Post 1 result');
    await tap('Back Squat', { role: 'radio' });
    expect(screen.getByLabelText('Weight for Mia Tanaka')).toHaveDisplayValue('80');

    await app.restoreNetwork();
    await pass(1000);
    expect(day.gym.world.results).toMatchObject([
      { workoutId: day.ids['Back Squat'], sets: [{ reps: 5, load: 80 }] },
      { workoutId: day.ids.Fran, scoreSec: 307 },
    ]);
    expect(await day.gym.admin.api.coaching.openDrafts(day.gym.box.id)).toEqual([]);
  });

  test('comes back to the part whose draft was left', async () => {
    const day = await trainingDay('Grace', 'Fran');
    const entry = { userId: day.gym.member.id, workoutId: day.ids.Grace, values: { scoreSec: '3:10' } };
    await day.gym.admin.api.coaching.saveDraft(day.sessionId, [{ ...entry, editedAt: new Date().toISOString() }]);
    await openRoster(day);
    await tap('Post 1 result');
    expect(screen.getByRole('radio', { name: 'Grace' })).toBeChecked();
    expect(day.gym.world.results).toMatchObject([{ workoutId: day.ids.Grace, scoreSec: 190 }]);
  });

  test("keeps a draft when the class's only workout is corrected to one that is scored the same way", async () => {
    const day = await trainingDay('Fran');
    await openRoster(day);
    await type('Time for Mia Tanaka', '507');
    await day.change({ workoutId: day.ids.Grace });
    await tap('Post 1 result');
    await pass(1000);
    expect(day.gym.world.results).toMatchObject([{ workoutId: day.ids.Grace, scoreSec: 307 }]);
    expect(await day.gym.admin.api.coaching.openDrafts(day.gym.box.id)).toEqual([]);
  });

  test('cannot post a time for Fran as one for Grace, among several parts', async () => {
    const day = await trainingDay('Back Squat', 'Fran');
    await openRoster(day);
    await type('Time for Mia Tanaka', '507');
    await day.change({ workoutId: day.ids.Grace });
    await tap('Post 1 result');
    expect(screen.getByText('5:07 was typed for another workout. Enter it again')).toBeOnTheScreen();
    expect(day.gym.world.results).toEqual([]);
  });

  test("is told of every part's result before an absence, and a removal deletes them all", async () => {
    const day = await trainingDay('Back Squat', 'Fran');
    await openRoster(day);
    await typeBoth();
    for (const step of ['Post 1 result', 'Show them', 'Post 1 result']) await tap(step);
    await tap('Add a note on Mia Tanaka');
    await tap('Absent', { role: 'tab' });
    expect(screen.getByText('Mia Tanaka has 2 results')).toBeOnTheScreen();
    await tap('Mark absent');
    await tap(/Remove from this class/);
    expect(screen.getByText(/are deleted: Back Squat 80 kg Rx, Fran 5:07 Rx\./)).toBeOnTheScreen();
    await tap('Remove');
    expect(day.gym.world.results).toEqual([]);
  });

  test('adds parts and orders them, and the last scored one is main until another is starred', async () => {
    const day = await trainingDay('Fran');
    const { ids, gym } = day;
    await openRoster(day);
    await openParts();
    await tap('Add a part');
    expect(screen.queryByRole('radio', { name: /Fran/ })).toBeNull();
    await tap(/Back Squat/, { role: 'radio' });
    await tap('Move Back Squat up');
    await tap('Done');
    expect(gym.world.classes).toMatchObject([{ workoutIds: [ids['Back Squat'], ids.Fran], workoutId: ids.Fran }]);

    await tap(/Back Squat \+ Fran/);
    await tap('Back Squat is the main workout', { role: 'radio' });
    await tap('Replace Fran');
    await tap(/Grace/, { role: 'radio' });
    await tap('Done');
    expect(gym.world.classes).toMatchObject([
      { workoutIds: [ids['Back Squat'], ids.Grace], workoutId: ids['Back Squat'] },
    ]);
  });

  test("is asked before a new main part moves the podium, and told of someone else's change", async () => {
    const day = await trainingDay('Fran');
    await openRoster(day);
    await type('Time for Mia Tanaka', '507');
    await tap('Post 1 result');
    await openParts();
    await tap('Add a part');
    await tap(/Grace/, { role: 'radio' });
    await day.change({ workoutIds: [day.ids['Warm-up'], day.ids.Fran] });
    expect(screen.getByText('They saved: Warm-up + Fran')).toBeOnTheScreen();
    await tap('Done');
    expect(screen.getByText(/podium and points will follow/)).toBeOnTheScreen();
    expect(day.gym.world.classes).toMatchObject([{ workoutId: day.ids.Fran }]);
    await tap('Change');
    expect(day.gym.world.classes).toMatchObject([{ workoutId: day.ids.Grace }]);
  });

  test("is asked before the whole day's new main part moves a podium", async () => {
    const day = await trainingDay('Grace', 'Fran');
    await day.gym.member.api.results.save({ sessionId: day.sessionId, scoreSec: 307, rx: true });
    await openApp(day.gym, { person: day.gym.admin, mode: 'coach', open: ['Programming'] });
    await tap(/^WOD/);
    await tap('Grace is the main workout', { role: 'radio' });
    await tap('Done');
    expect(screen.getByText(/podiums and points will follow/)).toBeOnTheScreen();
    await tap('Go back');
    expect(day.gym.world.classes).toMatchObject([{ workoutId: day.ids.Fran }]);
    await tap('Done');
    await tap('Change');
    expect(day.gym.world.classes).toMatchObject([{ workoutId: day.ids.Grace }]);
  });

  test('keeps the sheet and its edits when a part with results cannot go', async () => {
    const day = await trainingDay('Back Squat', 'Fran');
    await openRoster(day);
    await type('Time for Mia Tanaka', '507');
    await tap('Post 1 result');
    await openParts();
    await tap('Remove Fran');
    await tap('Done');
    expect(screen.getByText('A workout that has results cannot be taken off its class')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replace Back Squat' })).toBeOnTheScreen();
    expect(day.gym.world.classes[0].workoutIds).toHaveLength(2);
  });
});

test('the class form keeps a starred part main when only the order changes', async () => {
  const { gym, ids, sessionId } = await trainingDay('Back Squat', 'Warm-up', 'Fran');
  await gym.admin.api.classes.change(sessionId, { workoutId: ids['Back Squat'] });
  const answers = { 'GET /boxes/:id/members': { items: [] } };
  await openApp(gym, { person: gym.admin, mode: 'coach', answers, open: ['AdminEditClass', { sessionId }] });
  await tap('Workout: Back Squat + Warm-up + Fran');
  await tap('Move Warm-up up');
  await tap('Done');
  await tap(/^Save/);
  expect(gym.world.classes).toMatchObject([
    { workoutIds: [ids['Warm-up'], ids['Back Squat'], ids.Fran], workoutId: ids['Back Squat'] },
  ]);
});

test("the class form tells of someone else's parts before its own replace them", async () => {
  const { gym, ids, sessionId, change } = await trainingDay('Fran');
  const answers = { 'GET /boxes/:id/members': { items: [] } };
  await openApp(gym, { person: gym.admin, mode: 'coach', answers, open: ['AdminEditClass', { sessionId }] });
  await tap('Workout: Fran');
  await tap(/Grace/, { role: 'radio' });
  expect(screen.queryByText(/They saved/)).toBeNull();
  await change({ workoutIds: [ids['Warm-up'], ids.Fran] });
  expect(screen.getByText('They saved: Warm-up + Fran')).toBeOnTheScreen();
  await tap(/^Save/);
  expect(gym.world.classes).toMatchObject([{ workoutIds: [ids.Grace] }]);
});
