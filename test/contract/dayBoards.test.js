import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  dayLines,
  readDayBoard,
  readDayBoards,
  readRecords,
  recordLines,
  setDivision,
  SQUAT,
  train,
} from '../support/boards.js';
import { at, createClass, createWorkout } from '../support/classes.js';
import { createScoredClass, logResult, readBoard, setAttendance, setOptIns } from '../support/community.js';
import { lifted, missed, timeScore } from '../support/scores.js';
import { describeContract } from './backends.js';

const WOMENS_BANDS = { divisionBands: { women: { elite: 300, advanced: 480 } } };

describeContract("The day's board", (backend) => {
  const openDay = async () => {
    const gym = await backend.openGym();
    const people = [];
    for (const [name, division] of Object.entries({ Ann: 'women', Bo: 'men', Cy: null })) {
      people.push(await backend.addAthlete(gym, name));
      await Promise.all([setOptIns(gym, people.at(-1), true), setDivision(gym, people.at(-1), division)]);
    }
    const [squat, fran] = [await createWorkout(gym, SQUAT), await createWorkout(gym, WOMENS_BANDS)];
    const workoutIds = [squat.id, fran.id];
    const early = await createClass(gym, { start: at('01:00'), workoutIds });
    const late = await createClass(gym, { start: at('03:00'), workoutIds });
    return { gym, people, squat, fran, early, late };
  };

  it('ranks all classes together, once for each athlete, and filters by division and class', async () => {
    const { gym, people, fran, early, late } = await openDay();
    const [ann, bo, cy] = people;
    await train(gym, ann, early, 400);
    await train(gym, bo, early, 280);
    await train(gym, cy, late, 290);
    const second = await train(gym, ann, late, 285);

    assert.deepEqual(await dayLines(gym, cy, { workoutId: fran.id }), ['1 Bo 4:40', '2 Ann 4:45', '3 Cy 4:50']);
    assert.deepEqual(await dayLines(gym, cy, { division: 'women' }), ['1 Ann 4:45']);
    assert.deepEqual(await dayLines(gym, cy, { division: '', sessionId: early.id }), ['1 Bo 4:40', '2 Ann 6:40']);
    const { items, mine } = await readDayBoard(gym, ann, { sessionId: late.id });
    assert.deepEqual(mine, { ...(await readBoard(cy, late)).items[0], workoutId: fran.id, gap: null });
    assert.deepEqual(
      items.map(({ band }) => band),
      ['elite', 'advanced'],
    );

    await setAttendance(gym, second, 'absent');
    assert.deepEqual(await dayLines(gym, cy), ['1 Bo 4:40', '2 Cy 4:50', '3 Ann 6:40']);
    assert.deepEqual(await dayLines(gym, cy, { date: '2027-03-02', workoutId: fran.id }), []);
  });

  it('gives each part a card once it has a result that the viewer may see, and never a note', async () => {
    const { gym, people, squat, early, late } = await openDay();
    const [ann, bo, cy] = people;
    await setOptIns(gym, ann, false);
    await train(gym, ann, late, { scoreSec: 200, note: 'Sore wrist' });
    await train(gym, bo, early, { workoutId: squat.id, sets: [lifted(5, 220, 'lb')], note: 'Sore knee' });
    await train(gym, cy, early, { workoutId: squat.id, sets: [lifted(5, 100)] });

    const seenBy = async (person) => {
      const { items, scoredClasses } = await readDayBoards(gym, person);
      const cards = items.map(({ workout, resultCount }) => `${workout.title} ${resultCount}`);
      return [cards, scoredClasses.map(({ id }) => id)];
    };
    assert.deepEqual(await seenBy(gym.admin), [['Back Squat 2'], [early.id]]);
    assert.deepEqual(await seenBy(ann), [
      ['Fran 1', 'Back Squat 2'],
      [early.id, late.id],
    ]);
    assert.deepEqual(await dayLines(gym, ann, { workoutId: squat.id }), ['1 Cy 100 kg', '2 Bo 220 lb']);
    for (const person of [ann, bo, gym.admin]) {
      const answers = [await readDayBoards(gym, person), await readDayBoard(gym, person, { workoutId: squat.id })];
      assert.doesNotMatch(JSON.stringify(answers), /Sore/);
    }
  });

  it("keeps the box's records by division, however often a workout is written", async () => {
    const { gym, people, squat, early } = await openDay();
    const [ann, bo, cy] = people;
    await train(gym, ann, early, { scoreSec: 300, note: 'Sore wrist' });
    await train(gym, bo, early, { scoreSec: 100, rx: false });
    await logResult(ann, early, { workoutId: squat.id, sets: [lifted(3, 100)] });
    await logResult(bo, early, { workoutId: squat.id, sets: [lifted(1, 220, 'lb'), missed(1, 300, 'lb')] });
    await train(gym, cy, await createScoredClass(gym, [], { start: at('02:00') }), 290);

    assert.deepEqual(await recordLines(gym), ['Fran Cy 4:50', 'Back Squat Ann 100 kg']);
    assert.deepEqual(await recordLines(gym, { division: 'men' }), ['Back Squat Bo 220 lb']);
    const { items } = await readRecords(gym, { division: 'women' });
    const athlete = { id: ann.id, name: 'Ann', photoUrl: null };
    assert.deepEqual(items[0], { movement: items[0].movement, athlete, score: timeScore(300), date: '2027-03-01' });
    assert.deepEqual(await recordLines(await backend.openGym()), []);
  });

  it("shows nothing of another box's workout or class", async () => {
    const { gym, people, fran, early } = await openDay();
    await train(gym, people[0], early, 300);
    const other = await backend.openGym();
    assert.deepEqual(await readDayBoard(other, other.admin, { workoutId: fran.id, sessionId: early.id }), {
      items: [],
      mine: null,
      workout: null,
      scoredClasses: [],
    });
  });
});
