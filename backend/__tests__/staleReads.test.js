import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { accept, addGuest, changeDetails, inviteAccount, merge } from '../../test/support/addedPeople.js';
import { takeDown, tellBox, tellClass } from '../../test/support/announcements.js';
import { at, book, createClass, createSeries, createWorkout, MONDAY } from '../../test/support/classes.js';
import { closeDays, reopen } from '../../test/support/closures.js';
import { writeNote } from '../../test/support/coaching.js';
import { addRivals, createScoredClass, logResult, setAttendance } from '../../test/support/community.js';
import { overhear } from '../../test/support/events.js';
import { importLogbook, undoLatestImport } from '../../test/support/logbookImports.js';
import { importMembers } from '../../test/support/memberImports.js';
import { grantPlan, pause, requestPlan, THREE_A_WEEK } from '../../test/support/memberships.js';
import { block, closeFlag, flag, readFlags, removeFlagged, unblock } from '../../test/support/moderation.js';
import { anyPhotoForm } from '../../test/support/photos.js';
import { addMovement, logEntry } from '../../test/support/progress.js';
import { letInOwing, renew, settle, undoRenewal } from '../../test/support/renewals.js';
import { startTestServer } from '../../test/support/server.js';
import { bookWeekly, classOn, day } from '../../test/support/weekly.js';

const server = await startTestServer();
after(server.stop);

const gym = await server.createGym();
const { box, admin, coach } = gym;
const [ann, bo] = await addRivals(server, gym, 'Ann', 'Bo');
const past = await createScoredClass(gym, [], { start: at('03:00') });
const workoutIds = [(await createWorkout(gym)).id, past.workoutId];
const next = await createClass(gym, { start: at('05:15') });
const boxPath = `/boxes/${box.id}`;

const MEMBER_READS = [
  [queryKeys.me(), '/me'],
  [queryKeys.class(next.id), `/classes/${next.id}`],
  [queryKeys.calendarMonth('2027-03'), '/calendar?month=2027-03'],
  [queryKeys.closures(box.id), `${boxPath}/closures`],
  [queryKeys.announcements(box.id), `${boxPath}/announcements`],
  [queryKeys.weeklyBookings(), '/weekly-bookings'],
  [queryKeys.calendarLink(), '/me/calendar-link'],
  [queryKeys.blockedPeople(), '/me/blocked-people'],
  [queryKeys.streak('UTC'), '/streak?timeZone=UTC'],
  [queryKeys.leaderboard(past.id), `/classes/${past.id}/leaderboard`],
  [queryKeys.class(past.id), `/classes/${past.id}`],
  [queryKeys.partBoard(past.id, past.workoutId), `/classes/${past.id}/leaderboard?workoutId=${past.workoutId}`],
  [queryKeys.dayBoards(box.id, MONDAY), `${boxPath}/boards?date=${MONDAY}`],
  [queryKeys.dayBoards(box.id, MONDAY), `${boxPath}/day-boards?date=${MONDAY}`],
  [queryKeys.dayBoard(box.id, MONDAY, past.workoutId), `${boxPath}/day-board?date=${MONDAY}`],
  [queryKeys.progressLog('entries'), '/logbook/changes'],
  [queryKeys.progressLog('imports'), '/me/logbook-imports'],
  [queryKeys.records(box.id), `${boxPath}/records`],
  [queryKeys.feed(box.id), `${boxPath}/feed`],
  [queryKeys.monthRanking(box.id), `${boxPath}/month`],
  [queryKeys.reviewPrompt(box.id), `${boxPath}/review-prompt`],
  [queryKeys.memberships(box.id, ann.id), `${boxPath}/memberships`],
  [queryKeys.plans(box.id), `${boxPath}/plans`],
];

const COACH_READS = [
  [queryKeys.roster(past.id), `/classes/${past.id}/roster`],
  [queryKeys.roster(next.id), `/classes/${next.id}/roster`],
  [queryKeys.programming(box.id, MONDAY), `${boxPath}/programming?from=${MONDAY}`],
  [queryKeys.copyImpact(box.id, {}), `${boxPath}/programming/copy-impact?from=${MONDAY}&to=2027-03-02&days=1`],
  [queryKeys.announcements(next.id), `/classes/${next.id}/announcements`],
  [queryKeys.announcementReach(next.id), `/classes/${next.id}/announcement-reach`],
  [queryKeys.people(box.id), `${boxPath}/members`],
  [queryKeys.athlete(box.id, ann.id), `${boxPath}/athletes/${ann.id}`],
  [queryKeys.notes(box.id, ann.id), `${boxPath}/athletes/${ann.id}/notes`],
  [queryKeys.visitors(box.id), `${boxPath}/visitors`],
  [queryKeys.analytics(box.id, 'mine', 4), `${boxPath}/analytics?whose=mine&weeks=4`],
  [queryKeys.classReviews(past.id), `/classes/${past.id}/reviews`],
];

const ADMIN_READS = [
  [queryKeys.overview(box.id), `${boxPath}/overview`],
  [queryKeys.renewalsDue(box.id), `${boxPath}/renewals`],
  [queryKeys.paidRenewals(box.id), `${boxPath}/renewals/paid`],
  [queryKeys.monthReport(box.id, '2027-03'), `${boxPath}/month-report`],
  [queryKeys.slipping(box.id), `${boxPath}/slipping`],
  [queryKeys.flags(box.id), `${boxPath}/flags`],
  [queryKeys.allPlans(box.id), `${boxPath}/plans/all`],
  [queryKeys.membershipRequests(box.id), `${boxPath}/membership-requests`],
  [queryKeys.memberships(box.id, ann.id), `${boxPath}/members/${ann.id}/memberships`],
  [queryKeys.unreadCount(), '/notifications/unread'],
];

const PHONES = [
  { person: ann, reads: MEMBER_READS },
  { person: coach, reads: COACH_READS },
  { person: admin, reads: ADMIN_READS },
];

const readAll = () =>
  Promise.all(PHONES.map(({ person, reads }) => Promise.all(reads.map(([, path]) => person.get(path)))));

/** Makes a change, and fails if a read's answer changed with no event that makes its phone read it again. */
const follow = async (change) => {
  let answer;
  const before = await readAll();
  const people = PHONES.map(({ person }) => person);
  const heard = await overhear(server, gym, people, async () => (answer = await change()));
  const now = await readAll();
  assert.notDeepEqual(now, before);
  const stale = PHONES.flatMap(({ reads }, phone) =>
    reads.filter(
      ([key], read) => !isDeepStrictEqual(now[phone][read], before[phone][read]) && !heard[phone].stales(key),
    ),
  );
  assert.deepEqual(stale, []);
  return answer;
};

const walkIn = ({ id }) => coach.post(`/classes/${past.id}/walk-ins`, { userId: id, status: 'checked_in' });

test("every read that one morning's changes alter is told to the phone that shows it", async () => {
  await follow(() => walkIn(bo));
  const review = await bo.put(`/classes/${past.id}/review`, { stars: 1, text: 'Rubbish' });
  await follow(() => admin.delete(`${boxPath}/reviews/${review.id}`));
  await follow(() => bo.put(`/classes/${past.id}/review`, { stars: 4, text: 'Good pacing' }));
  for (const change of [block, unblock]) await follow(() => change(bo, ann));
  for (const change of [block, unblock]) await follow(() => change(ann, bo));
  await bo.put('/me/photo', await anyPhotoForm());
  for (const end of [closeFlag, removeFlagged]) {
    await follow(() => flag(gym, ann, bo, { kind: 'photo' }));
    await follow(async () => end(gym, (await readFlags(gym))[0]));
  }
  await flag(gym, ann, bo, { kind: 'name' });
  await follow(() => requestPlan(gym, bo));
  await follow(() => bo.patch('/me', { name: 'Bob' }));
  await follow(() => bo.delete('/me', { password: bo.password, boxes: [] }));

  const cy = await server.addMember(box, { name: 'Cy' });
  const [waived, settled] = [await follow(() => letInOwing(gym, cy, past)), await letInOwing(gym, cy, next)];
  await follow(() => admin.post(`/bookings/${waived.id}/waive`));
  await follow(() => settle(gym, settled, { id: ann.membership.planId }));

  const seat = await follow(() => book(ann, next));
  await follow(() => walkIn(ann));
  await follow(() => setAttendance(gym, seat, 'absent'));
  await follow(() => logResult(ann, past, 300));
  await follow(() => logResult(ann, past, { scoreSec: 300, note: 'Banded' }));
  await follow(() => ann.patch(`${boxPath}/me`, { division: 'women' }));
  await follow(() => admin.patch(`/workouts/${past.workoutId}`, { title: 'Frankie' }));
  await follow(() => admin.patch(`/classes/${past.id}`, { workoutIds }));
  await follow(() => logResult(ann, past, { workoutId: workoutIds[0], scoreSec: 100 }));
  await follow(() => admin.patch(`/workouts/${workoutIds[0]}`, { title: 'Opener' }));
  for (const workoutId of workoutIds) await follow(() => admin.patch(`/classes/${past.id}`, { workoutId }));
  await follow(() => admin.patch(`/classes/${past.id}`, { type: 'Strength' }));
  await follow(() => createClass(gym, { start: at('01:00') }));
  const { id: workoutId } = await createWorkout(gym);
  await admin.patch(`/classes/${next.id}`, { workoutId });
  await follow(() => coach.post(`/workouts/${workoutId}/day-change`, { date: MONDAY, title: 'Heavy Fran' }));
  await follow(() => admin.patch(`/memberships/${ann.membership.id}`, { classesLeft: 2 }));
  await follow(() => admin.patch(`/plans/${ann.membership.planId}`, { priceMinor: 16000 }));
  const renewal = await follow(() => renew(gym, ann.membership));
  await follow(() => ann.patch('/me', { name: 'Anne' }));
  await follow(() => undoRenewal(gym, renewal));
  const staffRate = await follow(() => grantPlan(gym, ann, { ...THREE_A_WEEK, listed: false }));
  await follow(() => importMembers(gym, `Name,Plan,End\nIda Holm,${staffRate.name},2027-03-05`));
  const { pauses } = await follow(() => pause(gym, staffRate, MONDAY, '2027-03-09'));
  await follow(() => admin.post(`/memberships/${staffRate.id}/pauses/${pauses[0].id}/end`));
  await follow(() => writeNote(gym, coach, ann, 'Left knee'));
  await follow(() => coach.patch('/me', { name: 'Colin' }));

  const dawn = await createClass(gym, { start: at('02:00') });
  const guest = await follow(() => addGuest(gym, dawn));
  await follow(() => changeDetails(gym, guest, { name: 'Annie' }));
  await follow(() => merge(gym, guest, ann));
  const invitation = await inviteAccount(gym, ann);
  await grantPlan(gym, invitation.person);
  await follow(() => accept(ann, invitation));

  const movement = await addMovement(ann);
  const push = { movementId: movement.id, kind: 'max_weight' };
  await logEntry(ann, { ...push, value: 90, date: '2027-02-20' });
  await follow(() => logEntry(ann, push));
  await follow(() => ann.put(`/movements/${movement.id}`, { ...movement, name: 'Prowler' }));
  await follow(() => importLogbook(ann, 'start_time,exercise_title,weight_kg,reps\n2026-01-05,Prowler,140,1'));
  await follow(() => undoLatestImport(ann));

  await book(ann, await createClass(gym, { start: at('18:00', '2027-03-02') }));
  await follow(() => coach.post(`${boxPath}/programming/copy`, { from: MONDAY, to: '2027-03-02', days: 1 }));
  const closure = await follow(() => closeDays(gym, '2027-03-02'));
  await follow(() => reopen(gym, closure));
  for (const tell of [() => tellBox(gym, 'New rowers'), () => tellClass(admin, next, 'Bring a rope')]) {
    const announcement = await follow(tell);
    await follow(() => takeDown(admin, announcement));
  }

  await createSeries(gym, { weekdays: [2], times: ['04:00'] });
  const tuesday = await classOn(gym, day(1));
  const weekly = await follow(() => bookWeekly(ann, tuesday));
  const away = await follow(() => ann.post('/me/away', { from: day(7), to: day(9) }));
  await follow(() => ann.delete(`/me/away/${away.id}`));
  await admin.patch(`/classes/${tuesday.id}`, { scope: 'following', until: day(10) });
  await follow(() => server.runJob('bookWeeklyClasses'));
  await follow(() => ann.delete(`/weekly-bookings/${weekly.id}`));

  await follow(() => ann.put('/me/calendar-link'));
  await follow(() => ann.delete('/me/calendar-link'));
  await follow(() => admin.patch(`${boxPath}/members/${ann.id}`, { role: 'coach' }));
  await follow(() => admin.patch(boxPath, { timeZone: 'America/Vancouver' }));
});
