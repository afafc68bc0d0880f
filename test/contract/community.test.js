import assert from 'node:assert/strict';
import { it } from 'node:test';
import { at, balanceOf, book, createClass, lineUpOf, MONDAY } from '../support/classes.js';
import {
  createScoredClass,
  feedLines,
  logResult,
  namesOnBoard,
  rankingLines,
  readBoard,
  readFeed,
  runClass,
  setAttendance,
  setOptIns,
} from '../support/community.js';
import { describeContract } from './backends.js';
import { timeScore } from '../support/scores.js';

// It ends at 05:30, while the tokens from signing up still work.
const SHORT = { durationMin: 15 };

describeContract('Community', (backend) => {
  const rivals = async () => {
    const gym = await backend.openGym();
    const [ann, bo] = await Promise.all(['Ann', 'Bo'].map((name) => backend.addAthlete(gym, name)));
    await Promise.all([ann, bo].map((person) => setOptIns(gym, person, true)));
    return { gym, ann, bo };
  };

  it('saves a result, checks its athlete in, and answers with the band and gap', async () => {
    const { gym, ann, bo } = await rivals();
    const session = await createScoredClass(gym, [ann], { workout: { bands: { elite: 300, advanced: 420 } } });
    const events = await backend.listen(bo, ['class', session.id]);
    const { id, ...result } = await logResult(ann, session, { scoreSec: '5:50' });

    const own = { sessionId: session.id, workoutId: session.workoutId, userId: ann.id, ...timeScore(350) };
    assert.deepEqual(result, {
      ...own,
      note: null,
      enteredBy: ann.id,
      createdAt: at('05:00'),
    });
    const athlete = { id: ann.id, name: 'Ann', photoUrl: null };
    const row = { ...own, athlete, isPublic: true, division: null, rank: 1, place: 1, band: 'advanced' };
    assert.deepEqual(await readBoard(ann, session), { items: [row], mine: { ...row, gap: 50, note: null } });
    assert.deepEqual(await readBoard(bo, session), { items: [row], mine: null });
    assert.deepEqual(await events.next('leaderboard:update'), {
      boxId: gym.box.id,
      sessionId: session.id,
      date: '2027-03-01',
    });
    assert.deepEqual(await lineUpOf(gym, session), ['Ann checked_in']);
    assert.deepEqual(await balanceOf(gym, ann), [9, 0]);
  });

  it('keeps one result per athlete, whose edit costs no second class', async () => {
    const { gym, ann, bo } = await rivals();
    const session = await createScoredClass(gym, [ann, bo]);
    const first = await logResult(ann, session, 400);
    await logResult(bo, session, 300);
    backend.clock.set(at('05:20'));
    assert.deepEqual(await logResult(ann, session, 300), { ...first, scoreSec: 300 });
    assert.deepEqual(await namesOnBoard(bo, session), ['Bo', 'Ann']);
    assert.deepEqual(await balanceOf(gym, ann), [9, 0]);

    await ann.delete(`/classes/${session.id}/results/${ann.id}`);
    assert.deepEqual(await namesOnBoard(ann, session), ['Bo']);
  });

  it("lets staff, and nobody else, enter or delete another's result", async () => {
    const { gym, ann, bo } = await rivals();
    const session = await createScoredClass(gym, [ann, bo]);
    const forAnn = { userId: ann.id, scoreSec: 200 };
    await assert.rejects(logResult(bo, session, forAnn), { status: 403 });
    assert.equal((await logResult(gym.admin, session, forAnn)).enteredBy, gym.admin.id);
    await assert.rejects(bo.delete(`/classes/${session.id}/results/${ann.id}`), { status: 403 });
    assert.deepEqual(await namesOnBoard(bo, session), ['Ann']);
  });

  it('refuses a result with no seat, no workout, too early or of the wrong type', async () => {
    const { gym, ann, bo } = await rivals();
    const session = await createScoredClass(gym, [ann, bo], { capacity: 1, start: at('05:31') });
    const bare = await createClass(gym);
    await book(ann, bare);
    await assert.rejects(logResult(ann, bare, 200), { status: 409, code: 'no_workout' });
    await assert.rejects(logResult(ann, session, 200), { status: 409, code: 'results_not_open' });
    backend.clock.set(at('05:01'));
    await assert.rejects(logResult(bo, session, 200), { status: 409, code: 'no_seat' });
    await assert.rejects(logResult(ann, session, { rounds: 5, reps: 3 }), { status: 400 });
    assert.deepEqual(await lineUpOf(gym, session), ['Ann booked', 'Bo waitlisted 1']);
  });

  it('shows an opted-out athlete only to themselves, and leaves no gap', async () => {
    const { gym, ann, bo } = await rivals();
    await setOptIns(gym, ann, false);
    const session = await runClass(gym, [ann, bo], [150, 300]);
    const ranks = async (person) =>
      (await readBoard(person, session)).items.map(({ rank, place }) => `${rank} ${place}`);
    assert.deepEqual(await ranks(ann), ['1 null', '2 1']);
    assert.deepEqual(await ranks(bo), ['1 1']);
    const [summary] = (await bo.get(`/boxes/${gym.box.id}/boards?date=${MONDAY}`)).items;
    assert.deepEqual([summary.resultCount, summary.leaders.map(({ userId }) => userId)], [1, [bo.id]]);
    assert.deepEqual(await rankingLines(gym, bo), ['Bo 5']);
  });

  it('posts one check-in card at once and the podium after the class, and counts cheers', async () => {
    const { gym, ann, bo } = await rivals();
    const session = await runClass(gym, [ann, bo], [300, 161], SHORT);
    assert.deepEqual(await feedLines(gym), ['checkin 2']);
    backend.clock.set(at('05:30'));
    assert.deepEqual(await feedLines(gym), ['podium Bo 1', 'podium Ann 2', 'checkin 2']);

    const [card] = await readFeed(gym, ann);
    const where = { sessionId: session.id, type: 'WOD', start: session.start, workoutTitle: 'Fran' };
    assert.deepEqual(card.payload, { ...where, place: 1, score: timeScore(161) });
    const cheer = `/feed-items/${card.id}/cheer`;
    await ann.put(cheer);
    assert.deepEqual(await ann.put(cheer), { cheers: 1, cheered: true });
    assert.deepEqual((await readFeed(gym, bo))[0], { ...card, cheers: 1, cheered: false });
    assert.deepEqual(await ann.delete(cheer), { cheers: 0, cheered: false });
  });

  it('withdraws the row, cards and points of an athlete who is no longer checked in, and restores them', async () => {
    const { gym, ann, bo } = await rivals();
    const session = await runClass(gym, [ann, bo], [200, 300], SHORT);
    backend.clock.set(at('05:30'));
    await setAttendance(gym, session.bookings[0], 'absent');
    assert.deepEqual(await namesOnBoard(ann, session), ['Bo']);
    assert.deepEqual(await feedLines(gym), ['podium Bo 1', 'checkin 1']);
    assert.deepEqual(await rankingLines(gym), ['Bo 5']);
    await setAttendance(gym, session.bookings[1], 'absent');
    assert.deepEqual(await feedLines(gym), []);
    await setAttendance(gym, session.bookings[0], 'checked_in');
    assert.deepEqual(await feedLines(gym), ['podium Ann 1', 'checkin 1']);
  });

  it('takes one review per athlete, after the class, and then stops asking', async () => {
    const { gym, ann, bo } = await rivals();
    const session = await runClass(gym, [ann], [300], SHORT);
    const path = `/classes/${session.id}/review`;
    const prompted = async () => (await ann.get(`/boxes/${gym.box.id}/review-prompt`)).session?.id;
    backend.clock.set(at('05:29'));
    await assert.rejects(ann.put(path, { stars: 5 }), { status: 409, code: 'class_not_over' });
    assert.equal(await prompted(), undefined);

    backend.clock.set(at('05:30'));
    assert.equal(await prompted(), session.id);
    await assert.rejects(bo.put(path, { stars: 5 }), { status: 409, code: 'no_seat' });
    for (const wrong of [{ stars: 0 }, { stars: 6 }, { stars: 4.5 }, { stars: 4, text: 'x'.repeat(1001) }]) {
      await assert.rejects(ann.put(path, wrong), { status: 400 });
    }
    const review = await ann.put(path, { stars: 4, text: ' Good cues ' });
    assert.deepEqual([review.coachId, review.text], [gym.admin.id, 'Good cues']);
    await ann.put(path, { stars: 5 });
    assert.deepEqual(await ann.get(path), { review: { ...review, stars: 5, text: '' } });
    assert.deepEqual(await bo.get(path), { review: null });
    assert.equal(await prompted(), undefined);
    await ann.delete(path);
    assert.deepEqual(await ann.get(path), { review: null });
  });
});
