import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { dayLines, recordLines, setDivision, train } from '../../test/support/boards.js';
import { at, createClass, createWorkout } from '../../test/support/classes.js';
import { addRivals, createScoredClass, logResult, setAttendance, setOptIns } from '../../test/support/community.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

let gym, ann, bo, session, seat;
beforeEach(async () => {
  gym = await server.createGym();
  [ann, bo] = await addRivals(server, gym, 'Ann', 'Bo');
  session = await createScoredClass(gym, [], { start: at('01:00') });
  seat = await train(gym, ann, session, 200);
  await train(gym, bo, session, 300);
});

const [ANNS, BOS] = [['Fran Ann 3:20'], ['Fran Bo 5:00']];
const removeResult = (person, { id }) => person.delete(`/classes/${id}/results/${person.id}`);

for (const [what, change] of Object.entries({
  'opts out': () => setOptIns(gym, ann, false),
  'is marked absent': () => setAttendance(gym, seat, 'absent'),
  'deletes the result': () => removeResult(ann, session),
  'corrects it to scaled': () => logResult(ann, session, { scoreSec: 200, rx: false }),
  'corrects it to a slower time': () => logResult(ann, session, 400),
  leaves: () => ann.post(`/boxes/${gym.box.id}/leave`, {}),
  'is removed': () => gym.admin.delete(`/boxes/${gym.box.id}/members/${ann.id}`),
  'deletes their account': () => ann.delete('/me', { password: ann.password, boxes: [] }),
})) {
  test(`a record passes on when its holder ${what}`, async () => {
    assert.deepEqual(await recordLines(gym), ANNS);
    await change();
    assert.deepEqual(await recordLines(gym), BOS);
  });
}

test("records follow a workout's title, and a class that is corrected to another workout", async () => {
  const rename = (title) => gym.coach.patch(`/workouts/${session.workoutId}`, { title });
  await rename('Half Fran');
  assert.deepEqual(await recordLines(gym), []);
  await rename('Diane');
  assert.deepEqual(await recordLines(gym), ['Diane Ann 3:20']);
  await gym.coach.patch(`/classes/${session.id}`, { workoutId: (await createWorkout(gym, { title: 'Grace' })).id });
  assert.deepEqual(await recordLines(gym), ['Grace Ann 3:20']);
});

test('a tied record stays with the earlier class, even if that result is logged later', async () => {
  await train(gym, bo, await createScoredClass(gym, [], { start: at('00:00') }), 200);
  assert.deepEqual(await recordLines(gym), ['Fran Bo 3:20']);
});

test("after any changes, each division's record is the top of its board", async () => {
  const people = await addRivals(server, gym, 'Cy', 'Di', 'Ed');
  const later = await createClass(gym, { start: at('03:00'), workoutId: session.workoutId });
  const seats = [];
  for (const held of [session, later]) {
    for (const person of people)
      seats.push({ person, held, booking: await train(gym, person, held, 400 + seats.length) });
  }
  const changes = [
    ({ person, held }, roll, step) => logResult(person, held, 60.5 + 60 * roll + step),
    ({ person, held }) => removeResult(person, held),
    ({ person }, roll) => setOptIns(gym, person, roll > 0),
    ({ person }, roll) => setDivision(gym, person, ['women', 'men', null][roll]),
    ({ booking }, roll) => setAttendance(gym, booking, roll > 0 ? 'checked_in' : 'absent'),
  ];
  const anyStep = fc.noBias(fc.tuple(fc.constantFrom(...changes), fc.nat(seats.length - 1), fc.nat(2)));
  for (const [step, [change, index, roll]] of fc.sample(anyStep, { seed: 29, numRuns: 60 }).entries()) {
    await change(seats[index], roll, step).catch((error) => assert.equal(error.code, 'no_seat'));
    for (const division of ['', 'women', 'men']) {
      const top = (await dayLines(gym, gym.admin, { division })).slice(0, 1).map((line) => line.replace('1', 'Fran'));
      assert.deepEqual(await recordLines(gym, { division }), top, `step ${step}`);
    }
  }
});
