import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { at, balanceOf, createWorkout } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import {
  addRivals,
  createScoredClass,
  feedLines,
  logResult,
  namesOnBoard,
  readBoard,
  runClass,
} from '../../test/support/community.js';
import { createTrainingDay } from '../../test/support/parts.js';
import { logEntry } from '../../test/support/progress.js';
import { lifted, scoreOf } from '../../test/support/scores.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

test('an athlete and their coach saving at once leave one result and use one class', async () => {
  const gym = await server.createGym();
  const [ann] = await addRivals(server, gym, 'Ann');
  const session = await createScoredClass(gym, [ann]);
  const save = (person) => logResult(person, session, { userId: ann.id, scoreSec: 200 });
  const saved = await Promise.all([ann, gym.coach, ann, gym.coach].map(save));
  assert.equal(new Set(saved.map(({ id }) => id)).size, 1);
  assert.deepEqual(await balanceOf(gym, ann), [9, 0]);
});

test('a result logged days later still checks a booked athlete in', async () => {
  const gym = await server.createGym();
  const [ann] = await addRivals(server, gym, 'Ann');
  const session = await createScoredClass(gym, [ann], { workout: { title: 'Cindy' } });
  server.clock.set(at('12:00', '2027-03-04'));
  await logResult(ann, session, { rounds: 18, reps: 12 });
  const { band, gap } = (await readBoard(ann, session)).mine;
  assert.deepEqual([band, gap], ['advanced', 48]);
  assert.deepEqual(await balanceOf(gym, ann), [9, 0]);
});

test('a result with no class goes to the timer history', async () => {
  const sam = await server.signUp();
  const { id } = await sam.post('/results', { rounds: 5, reps: 3, rx: false });
  const [session] = (await sam.get('/timer-sessions')).items;
  assert.equal(session.id, id);
  assert.deepEqual(session.result, scoreOf('rounds_reps', { rounds: 5, reps: 3, rx: false }));
});

test('how a class is scored is fixed once it has results, which follow it to a workout of the same type', async () => {
  const gym = await server.createGym();
  const [ann] = await addRivals(server, gym, 'Ann');
  const session = await runClass(gym, [ann], [200]);
  const [cindy, grace] = await Promise.all(['Cindy', 'Grace'].map((title) => createWorkout(gym, { title })));
  const fixed = { status: 409, code: 'score_type_fixed' };
  const setWorkout = (workoutId) => gym.coach.patch(`/classes/${session.id}`, { workoutId });
  const recount = { format: 'tabata', scoreType: 'reps', bands: null };

  await assert.rejects(gym.admin.patch(`/workouts/${session.workoutId}`, recount), fixed);
  await assert.rejects(setWorkout(cindy.id), fixed);
  await assert.rejects(setWorkout(null), fixed);
  assert.equal((await gym.coach.post(`/classes/${session.id}/change-impact`, { workoutId: grace.id })).results, 1);
  await setWorkout(grace.id);
  assert.equal((await ann.get(`/workouts/${grace.id}/my-best`)).best.scoreSec, 200);
  assert.deepEqual(await ann.get(`/workouts/${session.workoutId}/my-best`), { best: null });
});

test('a round cannot become as short as the extra reps of a logged result', async () => {
  const gym = await server.createGym();
  const athletes = await addRivals(server, gym, 'Ann', 'Bo');
  const session = await runClass(gym, athletes, [{ rounds: 18, reps: 25 }, { rounds: 19 }], {
    workout: { title: 'Cindy' },
  });
  const setRound = (repsPerRound) => gym.admin.patch(`/workouts/${session.workoutId}`, { repsPerRound });
  const { id: workoutId } = await createWorkout(gym, { title: 'Mary', repsPerRound: 20 });
  const refusal = { code: 'round_too_short', message: /ends in \+ 25/ };
  await assert.rejects(setRound(25), refusal);
  await assert.rejects(gym.coach.patch(`/classes/${session.id}`, { workoutId }), refusal);
  assert.equal((await setRound(26)).repsPerRound, 26);
});

test("a workout's edit counts its results in every class, and notices one more", async () => {
  const gym = await server.createGym();
  const [ann, bo, cy] = await addRivals(server, gym, 'Ann', 'Bo', 'Cy');
  const { workoutId } = await runClass(gym, [ann], [200]);
  const other = await runClass(gym, [bo, cy], [210], { workoutId });
  const path = `/workouts/${workoutId}`;
  const preview = () => gym.admin.post(`${path}/change-impact`, { title: 'Grace' });
  const retitle = ({ token }) => gym.admin.patch(path, { title: 'Grace', impactToken: token });

  const seen = await preview();
  await logResult(cy, other, 220);
  await assert.rejects(retitle(seen), { code: 'impact_changed' });
  const again = await preview();
  assert.deepEqual([seen.results, again.results, (await gym.admin.get(path)).title], [2, 3, 'Fran']);
  assert.equal((await retitle(again)).title, 'Grace');
});

test('my best of a workout is mine alone, with Rx above a faster scaled time', async () => {
  const gym = await server.createGym();
  const [ann, bo] = await addRivals(server, gym, 'Ann', 'Bo');
  const { workoutId } = await runClass(gym, [ann, bo], [312, 150]);
  const again = await createScoredClass(gym, [ann], { start: at('07:00'), workoutId });
  server.clock.set(at('08:00'));
  await logResult(ann, again, { scoreSec: 240, rx: false });
  assert.equal((await ann.get(`/workouts/${workoutId}/my-best`)).best.scoreSec, 312);
});

for (const [way, depart] of Object.entries({
  'leaves the box': (person, box) => person.post(`/boxes/${box.id}/leave`),
  'deletes their account': (person) => person.delete('/me', { password: person.password }),
})) {
  test(`when the winner ${way}, the rest move up`, async () => {
    const gym = await server.createGym();
    const athletes = await addRivals(server, gym, 'Ann', 'Bo', 'Cy', 'Di');
    const session = await runClass(gym, athletes, [100, 200, 300, 400]);
    server.clock.set(at('07:00'));
    await depart(athletes[0], gym.box);
    assert.deepEqual(await namesOnBoard(gym.member, session), ['Bo', 'Cy', 'Di']);
    assert.deepEqual(await feedLines(gym), ['podium Bo 1', 'podium Cy 2', 'podium Di 3', 'checkin 4']);
  });
}

test('a deleted account takes its results and reviews, and leaves those that it entered for others', async () => {
  const gym = await server.createGym();
  const [ann, bo] = await addRivals(server, gym, 'Ann', 'Bo');
  await server.setRole(gym.box, ann, 'coach');
  const session = await runClass(gym, [ann, bo], [100]);
  await logResult(ann, session, { userId: bo.id, scoreSec: 200 });
  server.clock.set(at('07:00'));
  await ann.put(`/classes/${session.id}/review`, { stars: 5 });
  await ann.delete('/me', { password: ann.password });
  assert.deepEqual(await server.db.all`SELECT user_id, entered_by FROM results WHERE session_id = ${session.id}`, [
    { userId: bo.id, enteredBy: null },
  ]);
  assert.deepEqual(await server.db.all`SELECT FROM reviews WHERE session_id = ${session.id}`, []);
});

test('an AMRAP that does not say how long a round is has its bands in whole rounds', async () => {
  const gym = await server.createGym();
  const [ann] = await addRivals(server, gym, 'Ann');
  const workout = { title: 'Cindy', repsPerRound: undefined, bands: { elite: 20, advanced: 15 } };
  const { mine } = await readBoard(ann, await runClass(gym, [ann], [{ rounds: 18, reps: 25 }], { workout }));
  assert.deepEqual([mine.band, mine.gap], ['advanced', 2]);
});

test('rounds that are sent for a score in total reps are refused, not dropped', async () => {
  const gym = await server.createGym();
  const [ann, bo] = await addRivals(server, gym, 'Ann', 'Bo');
  const chelsea = await createScoredClass(gym, [ann], { workout: { title: 'Chelsea', scoreType: 'reps' } });
  const helen = await createScoredClass(gym, [bo], { workout: { title: 'Helen' } });
  const refusal = { status: 400, message: 'Enter the total reps, with the rounds counted in' };
  await assert.rejects(logResult(ann, chelsea, { rounds: 18, reps: 12 }), refusal);
  await assert.rejects(logResult(bo, helen, { capped: true, rounds: 2, reps: 12 }), refusal);
  assert.equal((await logResult(ann, chelsea, { rounds: 0, reps: 552 })).reps, 552);
});

test('reviews follow a correction of who coached the class', async () => {
  const gym = await server.createGym();
  const [ann] = await addRivals(server, gym, 'Ann');
  const standIn = await server.addMember(gym.box, { role: 'coach' });
  const session = await createScoredClass(gym, [ann]);
  server.clock.set(at('07:00'));
  await ann.put(`/classes/${session.id}/review`, { stars: 2 });
  await gym.admin.patch(`/classes/${session.id}`, { coachId: standIn.id });
  const countReadBy = async (coach) => (await coach.get(`/classes/${session.id}/reviews`)).items.length;
  assert.deepEqual([await countReadBy(gym.coach), await countReadBy(standIn)], [0, 1]);
});

test("no read gives an athlete's note to another member, also where the result is a PR and a record", async () => {
  const gym = await server.createGym();
  const [ann, bo] = await addRivals(server, gym, 'Ann', 'Bo');
  await logEntry(ann, { value: 100, date: '2027-02-01' });
  const session = await createTrainingDay(gym, [ann, bo]);
  const [, squatId] = session.workoutIds;
  const note = 'Sore knee';
  await logResult(ann, session, { scoreSec: 341, note });
  await logResult(ann, session, { workoutId: squatId, sets: [lifted(1, 105)], note });

  const [inClass, inBox] = [`/classes/${session.id}`, `/boxes/${gym.box.id}`];
  const read = async (person, path) => JSON.stringify(await person.get(path));
  for (const path of [
    `${inClass}/leaderboard`,
    `${inClass}/leaderboard?workoutId=${squatId}`,
    `${inBox}/boards?date=2027-03-01`,
    `${inBox}/day-boards?date=2027-03-01`,
    `${inBox}/day-board?date=2027-03-01&workoutId=${squatId}`,
    `${inBox}/records`,
    `${inBox}/feed`,
  ]) {
    const seen = await read(bo, path);
    assert.deepEqual([seen.includes(ann.id), seen.includes(note)], [true, false], path);
  }
  assert.ok((await read(gym.coach, `${inClass}/roster`)).includes(note));
  assert.ok((await read(ann, '/logbook')).includes(note));
});
