import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { accept, addGuest, addPerson, inviteAccount, merge, previewMerge } from '../../test/support/addedPeople.js';
import { at, book, createClass, lineUpOf } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { draftedTimes, readRoster, saveDraft, typedTime, writeNote } from '../../test/support/coaching.js';
import {
  addRivals,
  countNotices,
  createScoredClass,
  feedLines,
  logResult,
  namesOnBoard,
  rankingLines,
  setOptIns,
} from '../../test/support/community.js';
import { grantPlan, PASS } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';
import { CARRIED } from '../database/queries/merges.js';

// What refers to a person and is not carried over, by reason.
const LEFT_BEHIND = {
  'made again from the results': ['logbook_entries.user_id', 'logbook_removals.user_id'],
  'a merge earns nothing': ['feed_items.user_id', 'scoring_prs.user_id', 'closed_months.user_id'],
  'only staff have these': [
    'announcements.user_id',
    'box_members.contacted_by',
    'class_series.coach_id',
    'classes.coach_id',
    'coach_notes.coach_id',
    'draft_entries.coach_id',
    'invitation_counts.sender_id',
    'membership_ledger.by_user_id',
    'results.entered_by',
    'reviews.coach_id',
  ],
  'only an account has these': [
    'away_ranges.user_id',
    'blocked_people.user_id',
    'body_metrics.user_id',
    'calendar_links.user_id',
    'cheers.user_id',
    'email_codes.user_id',
    'flag_senders.user_id',
    'former_emails.user_id',
    'idempotency_keys.user_id',
    'kept_training_days.user_id',
    'logbook_imports.user_id',
    'logins.user_id',
    'movements.user_id',
    'notification_prefs.user_id',
    'notifications.person_id',
    'notifications.user_id',
    'photos.user_id',
    'removed_members.user_id',
    'reviews.user_id',
    'saved_timers.user_id',
    'sign_in_codes.user_id',
    'timer_sessions.user_id',
    'weekly_bookings.user_id',
  ],
};

const server = await startTestServer();
after(server.stop);

let gym, ann, bo;
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  gym = await server.createGym();
  [ann, bo] = await addRivals(server, gym, 'Ann', 'Bo');
});

const walkIn = (person, session, status) =>
  gym.coach.post(`/classes/${session.id}/walk-ins`, { userId: person.id, status });

const postTime = (person, session, scoreSec) =>
  gym.coach.put(`/classes/${session.id}/results/${person.id}`, { score: { scoreSec, rx: true } });

const addHolder = async () => {
  const person = await addPerson(gym, 'Annie');
  await grantPlan(gym, person, PASS, { classesLeft: 5 });
  return person;
};

const balancesOf = async (person) =>
  (await person.get(`/boxes/${gym.box.id}/memberships`)).items.map(({ classesLeft }) => classesLeft).sort();

test('every column that refers to a person is carried over, or left behind for a reason', async () => {
  const references = await server.db.all`
    SELECT DISTINCT conrelid::regclass || '.' || attname AS name
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
    WHERE contype = 'f' AND confrelid IN ('users'::regclass, 'box_members'::regclass) AND attname <> 'box_id'`;
  const known = [...Object.keys(CARRIED), ...Object.values(LEFT_BEHIND).flat()];
  assert.deepEqual(references.map(({ name }) => name).sort(), known.sort());
});

test('a class that both attended keeps one booking, charge and result, as the preview said', async () => {
  const annie = await addHolder();
  const [both, early] = [await createScoredClass(gym, [ann]), await createScoredClass(gym, [], { start: at('03:00') })];
  await logResult(ann, both, 300);
  for (const session of [both, early]) await walkIn(annie, session);
  await postTime(annie, both, 310);
  const stale = await previewMerge(gym, annie, ann);
  await postTime(annie, early, 320);
  await writeNote(gym, gym.coach, annie, 'Left knee');
  await saveDraft(gym.coach, both, typedTime(ann, '5:01'), typedTime(annie, '5:02'));
  await saveDraft(gym.coach, early, typedTime(annie, '5:03'));
  await assert.rejects(merge(gym, annie, ann, stale.token), { code: 'impact_changed' });

  const { visits, results, doubledResults, dropped, token } = await previewMerge(gym, annie, ann);
  assert.deepEqual([visits, results, doubledResults], [2, 2, 1]);
  assert.deepEqual(dropped, [
    { sessionId: both.id, type: 'WOD', start: both.start, reason: 'doubled', refunded: true },
  ]);
  await merge(gym, annie, ann, token);

  for (const session of [both, early]) assert.deepEqual(await lineUpOf(gym, session), ['Ann checked_in']);
  assert.deepEqual(await balancesOf(ann), [4, 9]);
  assert.deepEqual((await ann.get('/logbook')).items.map(({ scoreSec }) => scoreSec).sort(), [300, 320]);
  assert.equal((await readRoster(gym, early))[0].latestNote.text, 'Left knee');
  const drafts = await Promise.all([both, early].map((session) => draftedTimes(gym.coach, session, [ann])));
  assert.deepEqual(drafts, [['5:01'], ['5:03']]);
  assert.equal(await countNotices(ann, 'records_merged'), 1);
  await assert.rejects(merge(gym, annie, ann), { status: 404 });
});

test('what is carried over earns no card, point, place or record, also after a later opt-in', async () => {
  const [slow, fast] = await Promise.all(
    ['01:00', '03:00'].map((time) => createScoredClass(gym, [], { start: at(time) })),
  );
  const annie = await addHolder();
  for (const [session, time] of [
    [slow, 400],
    [fast, 350],
  ]) {
    await walkIn(annie, session);
    await postTime(annie, session, time);
  }
  await walkIn(ann, fast, 'booked');
  const before = [await feedLines(gym), await rankingLines(gym)];
  await merge(gym, annie, ann);
  await setOptIns(gym, ann, false);
  await setOptIns(gym, ann, true);
  assert.deepEqual(await lineUpOf(gym, fast), ['Ann checked_in']);
  assert.deepEqual([await feedLines(gym), await rankingLines(gym)], before);
  assert.deepEqual([await namesOnBoard(bo, fast), await namesOnBoard(ann, fast)], [[], ['Ann']]);
  assert.deepEqual((await bo.get(`/boxes/${gym.box.id}/records`)).items, []);
});

test("an older result that is carried over does not make a PR card of the member's own", async () => {
  const old = await createScoredClass(gym, [], { start: at('03:00', '2027-02-26') });
  const guest = await addGuest(gym, old);
  await postTime(guest, old, 400);
  await logResult(ann, await createScoredClass(gym, [ann]), 300);
  const before = [await feedLines(gym), await rankingLines(gym)];
  await merge(gym, guest, ann);
  assert.deepEqual([await feedLines(gym), await rankingLines(gym)], before);
});

test('a doubled seat goes to the waitlist', async () => {
  const annie = await addHolder();
  const session = await createClass(gym, { capacity: 2 });
  await walkIn(annie, session, 'booked');
  for (const person of [ann, bo]) await book(person, session);
  await merge(gym, annie, ann);
  assert.deepEqual(await lineUpOf(gym, session), ['Ann booked', 'Bo booked']);
});

test('a take-over survives overlaps in this box and in another', async () => {
  const other = await server.createGym();
  await server.join(other.box, ann);
  await grantPlan(other, ann);
  const [elsewhere, own] = [await createClass(other, { start: at('05:30') }), await createClass(gym)];
  for (const session of [elsewhere, own]) await book(ann, session);

  const invitation = await inviteAccount(gym, ann);
  await grantPlan(gym, invitation.person, PASS, { classesLeft: 5 });
  const [morning, evening] = await Promise.all(['05:15', '18:30'].map((time) => createClass(gym, { start: at(time) })));
  await walkIn(invitation.person, morning);
  await walkIn(invitation.person, evening, 'booked');
  await accept(ann, invitation);

  const lineUps = await Promise.all([morning, own, evening].map((session) => lineUpOf(gym, session)));
  assert.deepEqual(lineUps, [['Ann absent'], ['Ann booked'], []]);
  assert.deepEqual([await lineUpOf(other, elsewhere), await balancesOf(ann)], [['Ann booked'], [10, 5]]);
});

test('a guest who was added twice becomes one, and an account is never merged away', async () => {
  const session = await createClass(gym);
  const [first, second] = [await addGuest(gym, session), await addGuest(gym, session)];
  await assert.rejects(merge(gym, ann, bo), { code: 'has_account' });
  for (const into of [second, await server.signUp()]) await assert.rejects(merge(gym, second, into), { status: 400 });
  assert.equal((await merge(gym, second, first)).guest, true);
  assert.deepEqual(await lineUpOf(gym, session), ['Gus Field checked_in']);
  assert.equal((await gym.admin.get(`/boxes/${gym.box.id}/overview`)).owing, 1);
});
