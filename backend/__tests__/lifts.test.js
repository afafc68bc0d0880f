import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { EVENTS } from '@kettlehour/rules/events';
import { at, createWorkout, MONDAY } from '../../test/support/classes.js';
import { addRivals, createScoredClass, feedLines, logResult } from '../../test/support/community.js';
import { lifted, SQUAT } from '../../test/support/scores.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(at('05:00')));

test("a lift's movement is one of the catalogue's, and an edit keeps it and the sets", async () => {
  const gym = await server.createGym();
  const own = await gym.admin.put(`/movements/${randomUUID()}`, { name: 'Yoke', category: 'barbell', kinds: ['1rm'] });
  const { id: movementId } = (await gym.admin.get('/movements')).items.find(({ name }) => name === 'Back Squat');
  const { id } = await createWorkout(gym, { ...SQUAT, movementId });
  const refusal = { status: 400, fields: { movementId: 'Choose a movement from the catalogue' } };
  for (const wrong of [own.id, randomUUID()]) {
    await assert.rejects(createWorkout(gym, { ...SQUAT, movementId: wrong }), refusal);
    await assert.rejects(gym.admin.patch(`/workouts/${id}`, { movementId: wrong }), refusal);
  }
  const bands = { elite: 315, advanced: 227.5 };
  const edited = await gym.admin.patch(`/workouts/${id}`, { bands, bandUnit: 'lb' });
  assert.deepEqual(
    [edited.movementId, edited.sets, edited.bands, edited.bandUnit],
    [movementId, SQUAT.sets, bands, 'lb'],
  );
});

test('a note reaches its athlete, their export and the staff, and no answer or event of anyone else', async () => {
  const note = 'Left knee sore';
  const gym = await server.createGym();
  const [ann, bo] = await addRivals(server, gym, 'Ann', 'Bo');
  const session = await createScoredClass(gym, [ann, bo], { workout: SQUAT });
  const socket = await server.connect(bo);
  await socket.ask('box:join', gym.box.id);
  await logResult(ann, session, { sets: [lifted(5, 100)], note });
  await socket.next(EVENTS.leaderboard);
  server.clock.set(at('06:20'));
  await server.runDueJobs();
  assert.ok((await feedLines(gym, bo)).includes('podium Ann 1'));

  const showsNote = async (person, path) => JSON.stringify(await person.get(path)).includes(note);
  const [ofBox, ofClass] = [`/boxes/${gym.box.id}`, `/classes/${session.id}`];
  const own = [`${ofClass}/leaderboard`, '/calendar?month=2027-03', '/me/export'];
  const shared = [
    ofClass,
    `${ofBox}/feed`,
    `${ofBox}/boards?date=${MONDAY}`,
    `${ofBox}/day-board?date=${MONDAY}&workoutId=${session.workoutId}`,
    '/notifications',
  ];
  for (const path of own) assert.ok(await showsNote(ann, path), path);
  for (const path of [`${ofClass}/roster`, `${ofBox}/athletes/${ann.id}`])
    assert.ok(await showsNote(gym.coach, path), path);
  for (const path of [...own, ...shared]) assert.ok(!(await showsNote(bo, path)), path);
  assert.ok(!JSON.stringify(socket.heard).includes(note));
  assert.deepEqual((await ann.get('/me/export')).results[0].sets, [lifted(5, 100)]);
});
