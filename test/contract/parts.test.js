import assert from 'node:assert/strict';
import { it } from 'node:test';
import { at, bookAll, createClass, createWorkout, MONDAY, readSchedule } from '../support/classes.js';
import { saveDraft, typedTime } from '../support/coaching.js';
import { logResult, setAttendance, setOptIns } from '../support/community.js';
import { describeContract } from './backends.js';

/** A class's parts in order, with a star on the main one. */
const lineOf = ({ parts, workoutId }) =>
  parts.map(({ id, title }) => (id === workoutId ? `${title}*` : title)).join(' ');

describeContract('Parts', (backend) => {
  /** A class of A and B, which Ann and Bo have booked. C is in the library. All are for time. */
  const trainingDay = async () => {
    const gym = await backend.openGym();
    const [ann, bo] = await Promise.all(['Ann', 'Bo'].map((name) => backend.addAthlete(gym, name)));
    await Promise.all([ann, bo].map((person) => setOptIns(gym, person, true)));
    const [a, b, c] = await Promise.all([...'ABC'].map(async (title) => (await createWorkout(gym, { title })).id));
    const session = await createClass(gym, { start: at('05:15'), workoutIds: [a, b] });
    const path = `/classes/${session.id}`;
    return {
      ...{ gym, ann, bo, a, b, c, session, path },
      bookings: await bookAll([ann, bo], session),
      change: (body) => gym.admin.patch(path, body),
      log: (person, workoutId, scoreSec) => logResult(person, session, { workoutId, scoreSec }),
      board: async (workoutId = '') =>
        (await ann.get(`${path}/leaderboard?workoutId=${workoutId}`)).items.map(
          (row) => `${row.athlete.name} ${row.scoreSec}`,
        ),
    };
  };

  it('keeps the workouts in order, and the main one gives the title', async () => {
    const { gym, ann, a, b, c, session, change } = await trainingDay();
    assert.deepEqual([lineOf(session), session.workout.id], ['A B*', b]);
    const [listed] = await readSchedule(gym, ann);
    assert.deepEqual([listed.workoutIds, listed.workoutId, listed.workoutTitle], [[a, b], b, 'B']);

    assert.equal(lineOf(await change({ workoutIds: [b, c, a], workoutId: c })), 'B C* A');
    assert.equal(lineOf(await change({ capacity: 10 })), 'B C* A');
    assert.equal(lineOf(await change({ workoutIds: [b, a] })), 'B A*');
    assert.equal(lineOf(await change({ workoutIds: [] })), '');
  });

  it('gives places on the podium only on the main board', async () => {
    const { ann, a, b, path, log } = await trainingDay();
    const placeIn = async (workoutId) => {
      await log(ann, workoutId, 300);
      return (await ann.get(`${path}/leaderboard?workoutId=${workoutId}`)).mine.place;
    };
    assert.deepEqual([await placeIn(a), await placeIn(b)], [null, 1]);
  });

  it('deletes the result of the part that the query names, and keeps the main one', async () => {
    const { gym, ann, a, b, path, log, board } = await trainingDay();
    await log(ann, a, 200);
    await log(ann, b, 300);
    await gym.admin.delete(`${path}/results/${ann.id}?workoutId=${a}`);
    assert.deepEqual([await board(a), await board(b)], [[], ['Ann 300']]);
  });

  it('takes the last scored part as the main one, and no result for an unscored one', async () => {
    const { gym, ann, a, b, change, log } = await trainingDay();
    const unscored = { title: 'Stretch', format: 'untimed', scoreType: 'none' };
    const { id } = await gym.admin.post(`/boxes/${gym.box.id}/workouts`, unscored);
    assert.equal(lineOf(await change({ workoutIds: [id] })), 'Stretch*');
    assert.equal(lineOf(await change({ workoutIds: [a, b, id] })), 'A B* Stretch');
    await assert.rejects(log(ann, id, 100), { status: 409 });
  });

  it('replaces only the main one when `workoutId` comes alone', async () => {
    const { a, c, change } = await trainingDay();
    assert.equal(lineOf(await change({ workoutId: c })), 'A C*');
    assert.equal(lineOf(await change({ workoutId: a })), 'A* C');
    assert.equal(lineOf(await change({ workoutId: null })), 'C*');
  });

  it('refuses a workout twice, a ninth one, and a main one that is no part', async () => {
    const { gym, a, b, c, change } = await trainingDay();
    const nine = await Promise.all(Array.from({ length: 9 }, async () => (await createWorkout(gym)).id));
    for (const body of [{ workoutIds: [a, a] }, { workoutIds: nine }, { workoutIds: [a, b], workoutId: c }]) {
      await assert.rejects(change(body), { status: 400 });
    }
    assert.equal((await change({ workoutIds: nine.slice(1) })).parts.length, 8);
  });

  it('has a result and a board for each part, the main one by default', async () => {
    const { gym, ann, bo, a, b, c, path, log, board } = await trainingDay();
    await log(ann, a, 100);
    await log(ann, undefined, 300);
    await gym.admin.put(`${path}/results/${bo.id}`, { workoutId: a, score: { scoreSec: 90, rx: true } });
    assert.deepEqual([await board(a), await board(b), await board()], [['Bo 90', 'Ann 100'], ['Ann 300'], ['Ann 300']]);
    await assert.rejects(log(ann, c, 100), { code: 'workout_changed' });
    await assert.rejects(board(c), { status: 404 });

    const { items, parts } = await gym.admin.get(`${path}/roster`);
    const times = items.map(({ result, results }) => [result?.scoreSec, results[a].scoreSec, results[b]?.scoreSec]);
    assert.deepEqual(times, [
      [300, 100, 300],
      [undefined, 90, undefined],
    ]);
    assert.equal(lineOf({ parts }), 'A B');

    await ann.delete(`${path}/results/${ann.id}`);
    await gym.admin.delete(`${path}/results/${bo.id}`, { workoutId: a });
    assert.deepEqual([await board(a), await board(b)], [['Ann 100'], []]);
  });

  it('takes an absent athlete off the board of every part', async () => {
    const { gym, ann, a, b, bookings, log, board } = await trainingDay();
    await log(ann, a, 100);
    await log(ann, b, 300);
    await setAttendance(gym, bookings[0], 'absent');
    assert.deepEqual([await board(a), await board(b)], [[], []]);
  });

  it('keeps a part that has results, and lets the main one be corrected', async () => {
    const { gym, ann, a, b, c, path, change, log, board } = await trainingDay();
    await log(ann, a, 100);
    await log(ann, b, 300);
    for (const workoutIds of [[b], [a], [a, c], []]) {
      await assert.rejects(change({ workoutIds }), { status: 409, code: 'part_has_results' });
    }
    await assert.rejects(change({ workoutId: null }), { status: 409 });

    const preview = async (workoutId) => {
      const { results, podium } = await gym.admin.post(`${path}/change-impact`, { workoutId });
      return [results, podium];
    };
    assert.deepEqual(await preview(a), [0, true]);
    assert.deepEqual(await preview(c), [1, false]);
    assert.equal(lineOf(await change({ workoutId: c })), 'A C*');
    assert.deepEqual([await board(a), await board(c)], [['Ann 100'], ['Ann 300']]);
    await assert.rejects(ann.delete(`${path}/results/${ann.id}`, { workoutId: b }), { code: 'workout_changed' });
  });

  it("puts a day's parts on each class that loses no results by it", async () => {
    const { gym, ann, a, b, c, session, log } = await trainingDay();
    const evening = await createClass(gym);
    await log(ann, a, 100);
    const putOnDay = async (parts) => [
      (await gym.admin.put(`/boxes/${gym.box.id}/day-workout`, { date: MONDAY, type: 'WOD', ...parts })).kept,
      ...(await Promise.all([session, evening].map(async ({ id }) => lineOf(await ann.get(`/classes/${id}`))))),
    ];

    assert.deepEqual(await putOnDay({ workoutIds: [c, a], workoutId: c }), [0, 'C* A', 'C* A']);
    assert.deepEqual(await putOnDay({ workoutId: b }), [0, 'B* A', 'B* A']);
    assert.deepEqual(await putOnDay({ workoutIds: [b, c] }), [1, 'B* A', 'B C*']);
    await assert.rejects(putOnDay({}), { status: 400 });
  });

  it("refuses a day's new main part that would move a podium, if asked to", async () => {
    const { gym, ann, bo, a, b, c, session, path, log } = await trainingDay();
    const putOnDay = (body) =>
      gym.admin.put(`/boxes/${gym.box.id}/day-workout`, {
        date: MONDAY,
        type: 'WOD',
        refusePodiumMoves: true,
        ...body,
      });
    await saveDraft(gym.admin, session, typedTime(bo, '5:00'));
    await putOnDay({ workoutId: a });
    await log(ann, a, 100);
    await putOnDay({ workoutIds: [c, a, b], workoutId: a });

    await assert.rejects(putOnDay({ workoutId: b }), { status: 409, code: 'podium_moves' });
    assert.equal(lineOf(await ann.get(path)), 'C A* B');
    await putOnDay({ workoutId: b, refusePodiumMoves: undefined });
    assert.equal(lineOf(await ann.get(path)), 'C A B*');
  });

  it('refuses parts that were arranged from others than the class has by now', async () => {
    const { a, b, c, change } = await trainingDay();
    const addC = { workoutIds: [c, a, b], seenIds: [a, b] };
    await change(addC);
    assert.equal(lineOf(await change(addC)), 'C A B*');
    await assert.rejects(change({ workoutIds: [b, a], seenIds: [a, b] }), { status: 409, code: 'parts_changed' });
  });

  it("keeps a part for a score in a coach's draft, but not for a box that was emptied again", async () => {
    const { gym, ann, a, b, session, change } = await trainingDay();
    await saveDraft(gym.admin, session, typedTime(ann, '5:00'));
    for (const body of [{ workoutIds: [a] }, { workoutId: null }]) {
      await assert.rejects(change(body), { status: 409, code: 'part_has_results' });
    }
    await saveDraft(gym.admin, session, typedTime(ann, ' ', '05:01'));
    assert.equal(lineOf(await change({ workoutIds: [a] })), 'A*');

    await change({ workoutIds: [a, b] });
    const body = { date: MONDAY, type: 'WOD', workoutIds: [a] };
    assert.deepEqual(await gym.admin.put(`/boxes/${gym.box.id}/day-workout`, body), { classes: 1, kept: 0 });
  });

  it('merges drafts by athlete and part, and leaves each entry with the workout that it was typed for', async () => {
    const { gym, ann, a, b, c, session, change } = await trainingDay();
    const save = async (...entries) => {
      const { data } = await saveDraft(gym.admin, session, ...entries);
      return [a, b, c].map((id) => data.entries.find(({ workoutId }) => workoutId === id)?.values.scoreSec);
    };
    const forA = (...typed) => ({ ...typedTime(ann, ...typed), workoutId: a });

    assert.deepEqual(await save(typedTime(ann, '5:00'), forA('1:40', '05:02')), ['1:40', '5:00', undefined]);
    assert.deepEqual(await save(typedTime(ann, '5:01', '05:01'), forA('1:00', '05:01')), ['1:40', '5:01', undefined]);
    await change({ workoutId: c });
    assert.deepEqual(await save(), ['1:40', '5:01', undefined]);
    assert.deepEqual(await save(typedTime(ann, '7:00', '05:03')), ['1:40', undefined, '7:00']);
  });

  it('keeps one entry, the latest, for a client that names no part while the workout is swapped', async () => {
    const { gym, ann, a, b, session, change } = await trainingDay();
    const save = async (...typed) =>
      (await saveDraft(gym.admin, session, typedTime(ann, ...typed))).data.entries.map(
        ({ values }) => values?.scoreSec,
      );
    await change({ workoutIds: [a] });
    await save('5:07', '05:01');
    await change({ workoutId: b });
    assert.deepEqual(await save('5:00', '05:00'), ['5:07']);
    assert.deepEqual(await save('5:07', '05:01'), ['5:07']);

    await save(null, '05:02');
    await change({ workoutId: a });
    assert.deepEqual(await save('5:07', '05:01'), [undefined]);
  });
});
