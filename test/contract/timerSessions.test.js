import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { NO_SETTINGS } from '@kettlehour/rules/timer/modes';
import { FIVE_STATIONS, TIMED_ROUNDS } from '../support/plans.js';
import { saveSession, timedSession, timerSession } from '../support/timerSessions.js';
import { describeContract } from './backends.js';
import { scoreOf } from '../support/scores.js';

describeContract('Timer sessions', (backend) => {
  it('keeps one session however often it is sent, and tells the owner’s other devices', async () => {
    const ann = await backend.signUp('Ann');
    const tablet = await backend.listen(ann);
    const id = randomUUID();
    await ann.put(`/timer-sessions/${id}`, timerSession());
    const saved = await ann.put(
      `/timer-sessions/${id}`,
      timerSession({ result: { rounds: '3', reps: '', rx: false } }),
    );

    assert.deepEqual(saved, {
      ...timerSession({ result: scoreOf('rounds_reps', { rounds: 3, reps: 0, rx: false }) }),
      id,
      userId: ann.id,
      workoutKey: null,
      classResult: null,
    });
    assert.deepEqual(await ann.get('/timer-sessions'), { items: [saved], nextCursor: null });
    assert.ok(await tablet.next('changed', ({ subject }) => subject === 'timerSessions'));
  });

  it('lets nobody else read, replace or delete a session', async () => {
    const [ann, bo] = [await backend.signUp('Ann'), await backend.signUp('Bo')];
    const hers = await saveSession(ann, timerSession());

    assert.deepEqual((await bo.get('/timer-sessions')).items, []);
    await assert.rejects(bo.delete(`/timer-sessions/${hers.id}`), { status: 404 });
    await bo.put(`/timer-sessions/${hers.id}`, timerSession({ elapsedSec: 1 }));
    assert.deepEqual((await ann.get('/timer-sessions')).items, [hers]);

    await ann.delete(`/timer-sessions/${hers.id}`);
    assert.deepEqual((await ann.get('/timer-sessions')).items, []);
  });

  it('lists a mode newest first, and sums up totals and the leading attempts', async () => {
    const ann = await backend.signUp('Ann');
    const second = await saveSession(ann, timedSession('Grace', 240, '2027-01-04'));
    const best = await saveSession(ann, timedSession(' grace', 228, '2027-02-01'));
    const third = await saveSession(ann, timedSession('Grace', 250, '2027-02-20'));
    await saveSession(ann, timerSession());

    assert.deepEqual((await ann.get('/timer-sessions?mode=for_time')).items, [third, best, second]);
    const { totals, leaders } = await ann.get('/timer-sessions/summary');
    assert.deepEqual(totals, [
      { mode: 'amrap', sessions: 1, seconds: 720 },
      { mode: 'for_time', sessions: 3, seconds: 718 },
    ]);
    assert.deepEqual(
      leaders.map(({ id }) => id),
      [best.id, second.id],
    );
  });

  it('keeps a plan with its splits, refuses one that is too large, and lists the attempts at it', async () => {
    const ann = await backend.signUp('Ann');
    const run = (blocks) =>
      timerSession({ mode: 'intervals', config: { ...NO_SETTINGS, blocks }, splitSteps: [0, 2, 4], title: 'Sprints' });
    const saved = await saveSession(ann, run(TIMED_ROUNDS));
    await saveSession(ann, run(FIVE_STATIONS));

    assert.deepEqual([saved.config.blocks, saved.splitSteps], [TIMED_ROUNDS, [0, 2, 4]]);
    const { items } = await ann.get(`/timer-sessions?workoutKey=${encodeURIComponent(saved.workoutKey)}`);
    assert.deepEqual(items, [saved]);
    await assert.rejects(saveSession(ann, run(Array(21).fill(TIMED_ROUNDS[0]))), {
      fields: { 'config.blocks': 'Use at most 20 blocks' },
    });
  });

  it('names the setting that is out of range', async () => {
    const ann = await backend.signUp('Ann');
    await assert.rejects(saveSession(ann, timerSession({ config: { leadIn: 61, rounds: 100 } })), {
      status: 400,
      fields: { 'config.leadIn': 'Enter 0 to 60', 'config.rounds': 'Enter 0 to 99' },
    });
  });
});
