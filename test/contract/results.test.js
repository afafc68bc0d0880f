import assert from 'node:assert/strict';
import { it } from 'node:test';
import { at, createClass, createWorkout, MONDAY } from '../support/classes.js';
import { saveDraft, typedTime } from '../support/coaching.js';
import { createScoredClass, logResult, namesOnBoard, runClass, setOptIns } from '../support/community.js';
import { saveSession, timedSession, timerSession } from '../support/timerSessions.js';
import { describeContract } from './backends.js';

describeContract('Results', (backend) => {
  const rivals = async () => {
    const gym = await backend.openGym();
    const [ann, bo] = await Promise.all(['Ann', 'Bo'].map((name) => backend.addAthlete(gym, name)));
    await Promise.all([ann, bo].map((person) => setOptIns(gym, person, true)));
    return { gym, ann, bo };
  };

  it("keeps a class with results out of the day's new workout", async () => {
    const { gym, ann } = await rivals();
    const morning = await runClass(gym, [ann], [200]);
    const evening = await createClass(gym, { start: at('18:00'), workoutId: morning.workoutId });
    const grace = await createWorkout(gym, { title: 'Grace' });
    const putOnDay = (workoutId) =>
      gym.admin.put(`/boxes/${gym.box.id}/day-workout`, { date: MONDAY, type: 'WOD', workoutId });
    const titles = () =>
      Promise.all([morning, evening].map(async ({ id }) => (await ann.get(`/classes/${id}`)).workoutTitle));

    assert.deepEqual([await putOnDay(grace.id), await titles()], [{ classes: 1, kept: 1 }, ['Fran', 'Grace']]);
    assert.deepEqual(await ann.get(`/workouts/${grace.id}/my-best`), { best: null });
    assert.deepEqual([await putOnDay(null), await titles()], [{ classes: 1, kept: 1 }, ['Fran', null]]);
    assert.deepEqual(await putOnDay(morning.workoutId), { classes: 2, kept: 0 });
  });

  it('keeps one whose scores are still in a draft out of it too', async () => {
    const { gym, ann } = await rivals();
    const [fran, grace] = await Promise.all(['Fran', 'Grace'].map((title) => createWorkout(gym, { title })));
    const morning = await createClass(gym, { workoutId: fran.id });
    const putOnDay = () =>
      gym.admin.put(`/boxes/${gym.box.id}/day-workout`, { date: MONDAY, type: 'WOD', workoutId: grace.id });

    await saveDraft(gym.admin, morning, typedTime(ann, '3:20'));
    assert.deepEqual(await putOnDay(), { classes: 0, kept: 1 });
    await saveDraft(gym.admin, morning, typedTime(ann, null, '05:01'));
    assert.deepEqual(await putOnDay(), { classes: 1, kept: 0 });
  });

  it('counts the results that a corrected workout takes along, and notices one more', async () => {
    const { gym, ann, bo } = await rivals();
    const session = await runClass(gym, [ann, bo], [200]);
    const [grace, cindy] = await Promise.all(['Grace', 'Cindy'].map((title) => createWorkout(gym, { title })));
    const preview = (change) => gym.admin.post(`/classes/${session.id}/change-impact`, change);
    await assert.rejects(preview({ workoutId: cindy.id }), { code: 'score_type_fixed' });
    assert.equal((await preview({ capacity: 20 })).results, 0);

    const { results, token: impactToken } = await preview({ workoutId: grace.id });
    assert.equal(results, 1);
    await logResult(bo, session, 300);
    await assert.rejects(gym.admin.patch(`/classes/${session.id}`, { workoutId: grace.id, impactToken }), {
      code: 'impact_changed',
    });
  });

  it('refuses a late score for the workout that a class had before', async () => {
    const { gym, ann } = await rivals();
    const session = await createScoredClass(gym, [ann]);
    const { workoutId } = session;
    const score = { scoreSec: 200, rx: true };
    await gym.admin.patch(`/classes/${session.id}`, { workoutId: (await createWorkout(gym, { title: 'Grace' })).id });
    const refusal = { code: 'workout_changed' };
    await assert.rejects(logResult(ann, session, { ...score, workoutId }), refusal);
    await assert.rejects(gym.admin.put(`/classes/${session.id}/results/${ann.id}`, { score, workoutId }), refusal);
  });

  it('lets only an unchanged score keep its place in a tie', async () => {
    const { gym, ann, bo } = await rivals();
    const session = await runClass(gym, [ann, bo], [300, 200]);
    await logResult(ann, session, 200);
    assert.deepEqual(await namesOnBoard(ann, session), ['Bo', 'Ann']);
    await logResult(bo, session, 200);
    assert.deepEqual(await namesOnBoard(ann, session), ['Bo', 'Ann']);
  });

  it('refuses Capped with no cap and a finish past the cap, in a class and alone, unless told to ignore it', async () => {
    const { gym, ann } = await rivals();
    const session = await createScoredClass(gym, [ann], { workout: { capSec: null } });
    const capped = { capped: true, reps: 81, rx: true };
    const solo = timedSession('Fran', 601, MONDAY);
    await assert.rejects(logResult(ann, session, capped), { status: 400, message: /no time cap/ });
    await assert.rejects(saveSession(ann, { ...solo, result: capped }), { status: 400, message: /no time cap/ });
    await assert.rejects(saveSession(ann, { ...solo, config: { cap: 600 } }), { message: /past the 10:00 cap/ });

    const excused = [
      await logResult(ann, session, { ...capped, ignoreCap: true }),
      await gym.admin.put(`/classes/${session.id}/results/${ann.id}`, { score: capped, ignoreCap: true }),
      (await saveSession(ann, { ...solo, result: capped, ignoreCap: true })).result,
    ];
    assert.deepEqual(
      excused.map(({ reps }) => reps),
      [81, 81, 81],
    );
  });

  it('gives a class result to the one session that timed it', async () => {
    const { gym, ann } = await rivals();
    const session = await runClass(gym, [ann], [300]);
    const run = (seconds, result = null) =>
      saveSession(ann, { ...timedSession('Fran', seconds, MONDAY), sessionId: session.id, result });
    const scored = async () =>
      (await ann.get('/timer-sessions')).items.flatMap((each) =>
        (each.classResult ?? each.result) ? each.elapsedSec : [],
      );

    await run(8);
    assert.deepEqual(await scored(), []);
    for (const seconds of [200, 302, 600]) await run(seconds);
    assert.deepEqual(await scored(), [302]);
    for (const seconds of [20, 10]) await run(seconds, { scoreSec: 300, rx: true });
    assert.deepEqual(await scored(), [10]);
    await ann.delete(`/classes/${session.id}/results/${ann.id}`);
    assert.deepEqual(await scored(), []);
  });

  it('corrects the score that a session keeps of its class result, but not one of its own', async () => {
    const { gym, ann, bo } = await rivals();
    const session = await runClass(gym, [ann, bo], [300, 300]);
    const keptAfterCorrection = async (person, seconds) => {
      await saveSession(person, { ...timedSession('Fran', seconds, MONDAY), sessionId: session.id });
      await logResult(gym.admin, session, { userId: person.id, scoreSec: 345 });
      return (await person.get('/timer-sessions')).items[0].result.scoreSec;
    };
    assert.deepEqual([await keptAfterCorrection(ann, 300), await keptAfterCorrection(bo, 280)], [345, 280]);
  });

  it('gives a score in rounds to the longest session, and never to a false start', async () => {
    const { gym, ann } = await rivals();
    const { id: sessionId } = await runClass(gym, [ann], [{ rounds: 18 }], { workout: { title: 'Cindy' } });
    const roundsOf = async (elapsedSec) =>
      (await saveSession(ann, timerSession({ sessionId, elapsedSec }))).classResult?.rounds;
    assert.deepEqual([await roundsOf(59), await roundsOf(720), await roundsOf(90)], [undefined, 18, undefined]);
  });
});
