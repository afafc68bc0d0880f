import assert from 'node:assert/strict';
import { it } from 'node:test';
import { formatScore } from '@kettlehour/rules/scores';
import { readRoster } from '../support/coaching.js';
import { createScoredClass, logResult, readBoard, runClass, setOptIns } from '../support/community.js';
import { lifted, missed, SQUAT, workoutOf } from '../support/scores.js';
import { describeContract } from './backends.js';

describeContract('Score types', (backend) => {
  const rivals = async () => {
    const gym = await backend.openGym();
    const [ann, bo] = await Promise.all(['Ann', 'Bo'].map((name) => backend.addAthlete(gym, name)));
    await Promise.all([ann, bo].map((person) => setOptIns(gym, person, true)));
    return { gym, ann, bo };
  };

  it('ranks each type, whether the athlete or a coach sends it', async () => {
    for (const [workout, worse, better, lines] of [
      [SQUAT, { sets: [lifted(5, 220, 'lb'), missed(5, 245, 'lb')] }, { sets: [lifted(5, 100)] }, ['100 kg', '220 lb']],
      [workoutOf('500 m row', 'for_time', 'time'), { scoreSec: 98.4 }, { scoreSec: '1:38,1' }, ['1:38.1', '1:38.4']],
      [
        workoutOf('Bike', 'amrap', 'calories', { capSec: 300 }),
        { calories: 61 },
        { calories: 84 },
        ['84 cal', '61 cal'],
      ],
      [
        workoutOf('Row', 'amrap', 'distance', { capSec: 1200 }),
        { meters: 950 },
        { meters: 4850 },
        ['4,850 m', '950 m'],
      ],
      [workoutOf('Plank', 'for_time', 'hold'), { scoreSec: 120 }, { scoreSec: 180 }, ['3:00', '2:00']],
    ]) {
      const { gym, ann, bo } = await rivals();
      const session = await runClass(gym, [ann, bo], [worse], { workout });
      const saved = await gym.admin.put(`/classes/${session.id}/results/${bo.id}`, { score: { ...better, rx: true } });
      const { items } = await readBoard(ann, session);
      assert.deepEqual([saved.scoreType, items.map((row) => formatScore(row))], [workout.scoreType, lines]);
    }
  });

  it('takes no result for an unscored workout, and checks nobody in', async () => {
    const { gym, ann } = await rivals();
    const session = await createScoredClass(gym, [ann], { workout: workoutOf('Mobility', 'untimed', 'none') });
    const refusal = { status: 409, code: 'not_scored', message: 'Mobility takes no score' };
    await assert.rejects(logResult(ann, session, 300), refusal);
    assert.equal((await readRoster(gym, session))[0].status, 'booked');
  });

  it("keeps a note through a coach's correction, until its athlete takes it off", async () => {
    const { gym, ann } = await rivals();
    const session = await runClass(gym, [ann], [{ scoreSec: 372, note: ' 65 lb, banded ' }]);
    const [{ result: from }] = await readRoster(gym, session);
    await gym.admin.put(`/classes/${session.id}/results/${ann.id}`, { from, score: { scoreSec: 327, rx: false } });
    const { mine } = await readBoard(ann, session);
    assert.deepEqual([from.note, mine.note, mine.scoreSec], ['65 lb, banded', '65 lb, banded', 327]);
    assert.equal((await logResult(ann, session, { scoreSec: 327, note: '' })).note, null);
  });

  it('keeps a solo lift with its note', async () => {
    const { ann } = await rivals();
    await ann.post('/results', { sets: [lifted(3, 110)], rx: true, note: 'Belt' });
    const [{ result }] = (await ann.get('/timer-sessions')).items;
    assert.deepEqual([result.scoreType, result.sets, result.note], ['load', [lifted(3, 110)], 'Belt']);
  });
});
