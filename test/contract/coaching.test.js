import assert from 'node:assert/strict';
import { it } from 'node:test';
import { at, book, createClass } from '../support/classes.js';
import { draftedTimes, readRoster, saveDraft, typedTime } from '../support/coaching.js';
import { createScoredClass, logResult } from '../support/community.js';
import { describeContract } from './backends.js';
import { timeScore } from '../support/scores.js';

describeContract('Coaching', (backend) => {
  const openClass = async () => {
    const gym = await backend.openGym();
    const athletes = [await backend.addAthlete(gym, 'Ann'), await backend.addAthlete(gym, 'Bo')];
    return { gym, ...gym, athletes, session: await createScoredClass(gym, athletes) };
  };

  it('deletes only the result that the caller saw, or any if they do not say', async () => {
    const { gym, admin, session, athletes } = await openClass();
    const [ann] = athletes;
    const path = `/classes/${session.id}/results/${ann.id}`;
    const saw = (scoreSec) => ({ from: { scoreSec, rx: true } });
    const logged = async () => (await readRoster(gym, session))[0].result?.scoreSec;
    await logResult(ann, session, 280);

    await assert.rejects(admin.delete(path, saw(300)), { code: 'result_conflict', message: /^Ann has a different/ });
    await assert.rejects(ann.delete(path, saw(300)), { code: 'result_conflict', message: /^You have a different/ });
    assert.equal(await logged(), 280);
    await admin.delete(path, saw(280));
    await admin.delete(path, saw(280));
    assert.equal(await logged(), undefined);

    await logResult(ann, session, 270);
    await admin.delete(path);
    assert.equal(await logged(), undefined);
  });

  it('keeps a draft as it was typed, tells the coach’s other devices, and publishes nothing', async () => {
    const { gym, admin, session, athletes } = await openClass();
    const empty = { sessionId: session.id, coachId: admin.id, data: { entries: [] }, updatedAt: null };
    assert.deepEqual(await admin.get(`/classes/${session.id}/draft`), empty);

    const tablet = await backend.listen(admin);
    const entry = typedTime(athletes[0], '5:');
    assert.deepEqual(await saveDraft(admin, session, entry), {
      ...empty,
      data: { entries: [{ ...entry, workoutId: session.workoutId }] },
      updatedAt: at('05:00'),
    });
    assert.ok(await tablet.next('changed', ({ subject }) => subject === 'drafts'));
    assert.equal((await readRoster(gym, session))[0].result, null);
    await assert.rejects(athletes[0].get(`/classes/${session.id}/draft`), { status: 403 });
  });

  it('lets an older draft add athletes, but never overwrite a newer score or bring back a posted one', async () => {
    const { admin, session, athletes } = await openClass();
    const [ann, bo] = athletes;
    await saveDraft(admin, session, typedTime(ann, '5:07', '05:10'));
    const older = [typedTime(ann, '9:99', '05:05'), typedTime(bo, '3:31', '05:05')];
    await saveDraft(admin, session, ...older);
    assert.deepEqual(await draftedTimes(admin, session, athletes), ['5:07', '3:31']);

    await saveDraft(admin, session, typedTime(bo, null, '05:20'), typedTime(bo, '4:00', '05:15'));
    await saveDraft(admin, session, ...older);
    assert.deepEqual(await draftedTimes(admin, session, athletes), ['5:07', null]);
  });

  it('lists a draft until nothing is left in it, and drops entries for outsiders', async () => {
    const { box, admin, session, athletes } = await openClass();
    const listDrafts = async () => (await admin.get(`/boxes/${box.id}/drafts`)).items;
    const entry = typedTime(athletes[0], '5:07');
    await saveDraft(admin, session, entry, typedTime(await backend.signUp('Cy'), '2:00'));
    const { id, start, workoutId } = session;
    assert.deepEqual(await listDrafts(), [
      {
        session: { id, boxId: box.id, type: 'WOD', start, workoutId, workoutIds: [workoutId] },
        entries: [{ ...entry, workoutId }],
      },
    ]);
    await saveDraft(admin, session, typedTime(athletes[0], null, '05:01'));
    assert.deepEqual(await listDrafts(), []);
  });

  it('replaces only the result that the coach has seen, and takes a repeat', async () => {
    const { gym, admin, session, athletes } = await openClass();
    const score = { scoreSec: 307, rx: true };
    const post = (from) => admin.put(`/classes/${session.id}/results/${athletes[0].id}`, { score, from });
    await logResult(athletes[0], session, 290);

    await assert.rejects(post(null), { status: 409, code: 'result_conflict' });
    const [{ result: seen }] = await readRoster(gym, session);
    assert.deepEqual(seen, { ...timeScore(290), note: null });
    const posted = await post(seen);
    assert.deepEqual([posted.scoreSec, posted.enteredBy], [307, admin.id]);
    assert.deepEqual(await post(seen), posted);
  });

  it('marks a first class and says what is left on the pass', async () => {
    const { gym, session, athletes } = await openClass();
    const later = await createClass(gym);
    await logResult(athletes[0], session, 290);
    for (const athlete of athletes) await book(athlete, later);
    const marks = (await readRoster(gym, later)).map(({ firstClass, classesLeft }) => ({ firstClass, classesLeft }));
    assert.deepEqual(marks, [
      { firstClass: false, classesLeft: 9 },
      { firstClass: true, classesLeft: 10 },
    ]);
  });
});
