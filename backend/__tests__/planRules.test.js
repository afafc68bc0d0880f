import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { addAthlete, at, book, createClass } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { setAttendance } from '../../test/support/community.js';
import { inboxOf } from '../../test/support/inbox.js';
import { grantAgain, grantPlan, MONTHLY, PASS, THREE_A_WEEK } from '../../test/support/memberships.js';
import { noticesOf } from '../../test/support/notices.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set(MONDAY_MORNING));

const annWith = async (plan, carried) => {
  const gym = await server.createGym();
  const ann = await addAthlete(server, gym, { name: 'Ann', plan, ...carried });
  const askAgain = () => ann.post(`/boxes/${gym.box.id}/memberships`, { planId: ann.membership.planId });
  return { gym, ann, askAgain };
};

test('a membership keeps the rules that it was sold with, and a renewal gets the new ones', async () => {
  const { gym, ann } = await annWith(MONTHLY);
  const rules = { durationMonths: 1, classesPerWeek: 1, classTypes: ['Open Gym'] };
  await gym.admin.patch(`/plans/${ann.membership.planId}`, rules);
  await gym.admin.patch(`/plans/${ann.membership.planId}`, { name: 'Off-Peak' });
  for (const time of ['07:00', '18:00']) await book(ann, await createClass(gym, { start: at(time) }));
  const renewal = await grantAgain(gym, ann.membership);
  assert.deepEqual(renewal, { ...renewal, ...rules, durationDays: null, start: '2027-03-31', end: '2027-04-29' });
});

test('after a date edit, months count from the day after the new end', async () => {
  const { gym, ann } = await annWith(THREE_A_WEEK, { start: '2027-03-31' });
  await gym.admin.patch(`/memberships/${ann.membership.id}`, { end: '2027-06-29' });
  assert.equal((await grantAgain(gym, ann.membership)).end, '2027-07-29');
});

test('a trial stays spent after leaving and rejoining, and its reminder does not ask for a renewal', async () => {
  const { gym, ann, askAgain } = await annWith({ ...MONTHLY, name: 'Trial', durationDays: 7, oncePerPerson: true });
  await server.runJob('renewalReminders');
  assert.deepEqual(await inboxOf(ann, 'trial_ending'), ['Time to choose a plan: Trial ends on Sun 7 Mar.']);
  await ann.post(`/boxes/${gym.box.id}/leave`, {});
  await server.join(gym.box, ann);
  await assert.rejects(askAgain(), { status: 409, code: 'once_per_person' });
});

test('an unlisted plan can be asked for again after it ran out, but not after it was ended', async () => {
  assert.equal(
    (await (await annWith({ ...MONTHLY, listed: false }, { start: '2027-01-01' })).askAgain()).status,
    'pending',
  );
  const { gym, ann, askAgain } = await annWith({ ...MONTHLY, listed: false });
  await gym.admin.post(`/memberships/${ann.membership.id}/end`);
  assert.deepEqual(await ann.get(`/boxes/${gym.box.id}/plans`), { items: [], unlisted: [] });
  await assert.rejects(askAgain(), { status: 404 });
});

test("a class's new type or week says beforehand what it cancels, and the notice names the rule", async () => {
  const { gym, ann } = await annWith({ ...THREE_A_WEEK, classesPerWeek: 1, classTypes: ['WOD'] });
  await book(ann, await createClass(gym));
  for (const change of [{ type: 'Yoga' }, { start: at('07:00') }]) {
    const { id } = await createClass(gym, { start: at('18:00', '2027-03-08') });
    await book(ann, { id });
    assert.equal((await gym.admin.post(`/classes/${id}/change-impact`, change)).cancellations, 1);
    await gym.admin.patch(`/classes/${id}`, change);
  }
  assert.deepEqual(await noticesOf(server, ann), ['booking_cancelled class_type', 'booking_cancelled weekly_limit']);
});

test('the roster knows whether a membership of some types can save the booking that a late check-in displaces', async () => {
  for (const [type, isLost] of [
    ['Open Gym', false],
    ['WOD', true],
  ]) {
    server.clock.set(MONDAY_MORNING);
    const { gym, ann } = await annWith({ ...PASS, classCount: 1 });
    const missed = await book(ann, await createClass(gym, { start: at('05:01'), durationMin: 5 }));
    server.clock.set(at('05:10'));
    await book(ann, await createClass(gym, { type }));
    await grantPlan(gym, ann, { ...PASS, classTypes: ['Open Gym'] });
    const [row] = (await gym.coach.get(`/classes/${missed.sessionId}/roster`)).items;
    await setAttendance(gym, missed, 'checked_in');
    assert.deepEqual([row.checkInCancels !== null, (await noticesOf(server, ann)).length > 0], [isLost, isLost]);
  }
});
