import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { addAthlete, at, balanceOf, book, bookAll, createClass, lineUpOf } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { inboxOf, mailOf } from '../../test/support/inbox.js';
import { createPlan, grantPlan, MONTHLY, PASS, requestPlan } from '../../test/support/memberships.js';
import { race } from '../../test/support/race.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

let gym, box, admin, member;
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  gym = await server.createGym();
  ({ box, admin, member } = gym);
});

const wallet = () => member.get(`/boxes/${box.id}/memberships`);
const request = ({ planId }) => member.post(`/boxes/${box.id}/memberships`, { planId });
const activate = ({ id }) => admin.post(`/memberships/${id}/activate`);
const adjust = ({ id }, changes) => admin.patch(`/memberships/${id}`, changes);

const toldOf = async (person, kind) =>
  (await person.get('/notifications')).items.filter((notice) => notice.kind === kind).map(({ data }) => data);

test('typed prices are stored in minor units', async () => {
  const priceOf = async (price, currency) => (await createPlan(gym, { ...MONTHLY, price, currency })).priceMinor;
  assert.equal(await priceOf('139', 'EUR'), 13900);
  assert.equal(await priceOf('139,50', 'EUR'), 13950);
  assert.equal(await priceOf('12,000', 'JPY'), 12000);
  assert.equal(await priceOf('24.000.000', 'IDR'), 2_400_000_000);
  await assert.rejects(priceOf('139,50', 'JPY'), { status: 400, fields: { price: 'JPY prices have no decimals' } });
});

test('a request waits, and its activation reaches the member live', async () => {
  const pending = await requestPlan(gym, member, PASS);
  assert.deepEqual([pending.status, pending.start, pending.classesLeft], ['pending', null, null]);
  await assert.rejects(book(member, await createClass(gym)), { code: 'membership_none' });
  assert.equal((await admin.get(`/boxes/${box.id}/membership-requests`)).items[0].member.name, member.name);
  assert.equal((await toldOf(admin, 'membership_requested')).length, 1);

  const socket = await server.connect(member);
  const { status, start, end, classesLeft } = await activate(pending);
  assert.deepEqual([status, start, end, classesLeft], ['active', '2027-03-01', '2027-05-29', 10]);
  await socket.next('changed', ({ subject }) => subject === 'memberships');
  assert.equal((await toldOf(member, 'membership_activated')).length, 1);
});

test("a membership's dates are the box's", async () => {
  const sydney = await server.createGym({ timeZone: 'Australia/Sydney' });
  const statusAt = async (instant) => {
    server.clock.set(instant);
    return (await sydney.member.get(`/boxes/${sydney.box.id}/memberships`)).items[0].status;
  };
  server.clock.set('2027-03-31T19:00:00Z');
  const { start, end } = await grantPlan(sydney, sydney.member, MONTHLY);
  assert.deepEqual([start, end], ['2027-04-01', '2027-04-30']);
  assert.equal(await statusAt('2027-04-30T13:59:00Z'), 'active');
  assert.equal(await statusAt('2027-04-30T14:00:00Z'), 'expired');
});

test('racing taps make one request and one activation', async () => {
  const thrice = (call) => race([call(), call(), call()]);
  const plan = await createPlan(gym, PASS);
  const requests = await thrice(() => request({ planId: plan.id }));
  assert.deepEqual(requests.refusals, ['already_requested', 'already_requested']);
  const [pending] = requests.answers;
  assert.deepEqual((await thrice(() => activate(pending))).refusals, ['not_pending', 'not_pending']);
  assert.equal((await member.get(`/memberships/${pending.id}/ledger`)).items.length, 1);
});

test('a request can be withdrawn or declined and made again, but not once it is active', async () => {
  const first = await requestPlan(gym, member);
  await member.post(`/memberships/${first.id}/withdraw`);
  await admin.post(`/memberships/${(await request(first)).id}/decline`);
  assert.deepEqual((await wallet()).items, []);
  assert.equal((await toldOf(member, 'membership_declined')).length, 1);

  const { id } = await activate(await request(first));
  await assert.rejects(member.post(`/memberships/${id}/withdraw`), { code: 'not_pending' });
  await assert.rejects(admin.post(`/memberships/${id}/decline`), { code: 'not_pending' });
});

test("another box's plans and people are out of reach", async () => {
  const other = await server.createGym();
  await assert.rejects(request({ planId: (await createPlan(other)).id }), { status: 404 });
  await assert.rejects(grantPlan(gym, other.member), { status: 404 });
});

test('an early renewal starts the day after the current one ends', async () => {
  const { start, end, phase } = await activate(await request(await grantPlan(gym, member, MONTHLY)));
  assert.deepEqual([start, end, phase], ['2027-03-31', '2027-04-29', 'upcoming']);
});

test('a membership keeps what it was sold with, and its plan is archived, not erased', async () => {
  const pending = await requestPlan(gym, member, { ...PASS, terms: 'No refunds.' });
  await admin.put(`/plans/${pending.planId}`, { ...MONTHLY, terms: 'New terms.' });
  assert.deepEqual(await admin.delete(`/plans/${pending.planId}`), { archived: true });
  assert.deepEqual(await admin.delete(`/plans/${(await createPlan(gym)).id}`), { archived: false });

  const { name, priceMinor, terms, classesLeft } = await activate(pending);
  assert.deepEqual([name, priceMinor, terms, classesLeft], [PASS.name, PASS.priceMinor, 'No refunds.', 10]);
  assert.deepEqual((await member.get(`/boxes/${box.id}/plans`)).items, []);
  const all = (await admin.get(`/boxes/${box.id}/plans/all`)).items;
  assert.deepEqual(
    all.map(({ archived, holders }) => [archived, holders]),
    [[true, 1]],
  );

  await assert.rejects(request(pending), { code: 'plan_archived' });
  await admin.post(`/plans/${pending.planId}/restore`);
  assert.equal((await request(pending)).terms, 'New terms.');
});

test('the ledger holds every change of the balance, with why and by whom', async () => {
  const pass = await grantPlan(gym, member, PASS, { classesLeft: 3, note: 'Paper card' });
  const booking = await book(member, await createClass(gym));
  assert.deepEqual(await balanceOf(gym, member), [3, 1]);
  server.clock.set(at('18:00'));
  await gym.coach.put(`/bookings/${booking.id}/status`, { status: 'checked_in' });
  await adjust(pass, { classesLeft: 6, note: 'Make-up classes' });

  const { items } = await member.get(`/memberships/${pass.id}/ledger`);
  assert.deepEqual(
    items.map(({ reason, change, balance, by, note, session }) => [
      reason,
      change,
      balance,
      by.name,
      note ?? session.type,
    ]),
    [
      ['adjusted', 4, 6, admin.name, 'Make-up classes'],
      ['check_in', -1, 2, gym.coach.name, 'WOD'],
      ['granted', 3, 3, admin.name, 'Paper card'],
    ],
  );
});

test('a change of dates keeps its reason, and the waiting renewal moves along', async () => {
  const monthly = await grantPlan(gym, member, MONTHLY, { note: 'Paid in cash' });
  const renewal = await activate(await request(monthly));
  await book(member, await createClass(gym, { start: at('18:00', '2027-04-02') }));
  await adjust(monthly, { end: '2027-04-06', note: 'Flu' });

  const standing = (await wallet()).items.map(({ start, end, reserved }) => `${start} ${end} ${reserved}`);
  assert.deepEqual(standing, ['2027-04-07 2027-05-06 0', '2027-03-01 2027-04-06 1']);
  const linesOf = async ({ id }) =>
    (await member.get(`/memberships/${id}/ledger`)).items.map(({ reason, note, dates }) => [
      reason,
      note,
      dates?.to.end,
    ]);
  assert.deepEqual(await linesOf(monthly), [
    ['adjusted', 'Flu', '2027-04-06'],
    ['granted', 'Paid in cash', undefined],
  ]);
  assert.deepEqual(await linesOf(renewal), [['adjusted', 'Flu', '2027-05-06']]);
  assert.deepEqual(await inboxOf(member, 'membership_adjusted'), [
    'Membership changed: Unlimited Monthly is valid from 1 Mar to 6 Apr 2027. Your renewal now starts on 7 Apr. Reason: Flu',
  ]);
  assert.deepEqual(await mailOf(server, member), []);
});

test('a member with no bookings hears of a cut and of an end, once each and by e-mail too', async () => {
  const pass = await grantPlan(gym, member, PASS);
  await adjust(pass, { classesLeft: 4 });
  await adjust(pass, { classesLeft: 4 });
  await admin.post(`/memberships/${pass.id}/end`);
  assert.deepEqual((await inboxOf(member)).slice(0, -1), [
    'Membership ended: The box has ended your 10-Class Pass.',
    'Membership reduced: 10-Class Pass is valid from 1 Mar to 29 May 2027. It has 4 classes left.',
  ]);
  assert.equal((await mailOf(server, member)).length, 2);
});

test('a grant that is already over is recorded, and the member hears nothing until it can be used', async () => {
  const past = await grantPlan(gym, member, MONTHLY, { start: '2027-01-01' });
  await grantPlan(gym, member, PASS, { classesLeft: 0 });
  await adjust(past, { end: '2027-01-20' });
  assert.equal(past.phase, 'expired');
  assert.deepEqual(await inboxOf(member), []);
  await adjust(past, { end: '2027-03-20' });
  assert.equal((await toldOf(member, 'membership_adjusted')).length, 1);
});

test('an unused drop-in says "1 class left" in the app, and is neither mailed nor expiring', async () => {
  const dropIn = await grantPlan(gym, member, { ...PASS, name: 'Drop-in', classCount: 1, durationDays: 7 });
  await server.runJob('renewalReminders');
  assert.deepEqual([dropIn.phase, (await wallet()).reminderId], ['active', dropIn.id]);
  assert.deepEqual((await inboxOf(member)).slice(0, -1), ['Drop-in: 1 class left.']);
  assert.deepEqual(await mailOf(server, member), []);
  assert.equal((await admin.get(`/boxes/${box.id}/overview`)).expiring, 0);
  assert.equal((await admin.get(`/boxes/${box.id}/members/${member.id}`)).expiring, false);
});

test('a smaller balance or an earlier end cancels the latest bookings, and says why', async () => {
  const pass = await grantPlan(gym, member, PASS);
  const classes = await Promise.all(
    [2, 3, 4].map((day) => createClass(gym, { start: at('18:00', `2027-03-0${day}`) })),
  );
  for (const session of classes.toReversed()) await book(member, session);
  const seats = () => Promise.all(classes.map(async (session) => (await lineUpOf(gym, session)).length));

  assert.equal((await adjust(pass, { classesLeft: 2 })).reserved, 2);
  assert.deepEqual(await seats(), [1, 1, 0]);
  await adjust(pass, { end: '2027-03-02' });
  assert.deepEqual(await seats(), [1, 0, 0]);
  assert.deepEqual(
    (await toldOf(member, 'booking_cancelled')).map(({ reason }) => reason),
    ['membership', 'membership'],
  );
});

test('ending a membership moves its bookings to another, or gives their seats to the waitlist', async () => {
  const [monthly, pass] = [await grantPlan(gym, member, MONTHLY), await grantPlan(gym, member, PASS)];
  const session = await createClass(gym, { capacity: 1 });
  await bookAll([member, await addAthlete(server, gym, { name: 'Bo' })], session);

  assert.equal((await admin.post(`/memberships/${monthly.id}/end`)).phase, 'ended');
  assert.equal((await wallet()).items.find(({ id }) => id === pass.id).reserved, 1);
  await admin.post(`/memberships/${pass.id}/end`);
  assert.deepEqual(await lineUpOf(gym, session), ['Bo booked']);
  await assert.rejects(adjust(pass, { classesLeft: 5 }), { code: 'already_ended' });
});

test('a dismissed reminder stays dismissed until the membership is topped up', async () => {
  const five = await grantPlan(gym, member, MONTHLY, { end: '2027-03-06' });
  const three = await grantPlan(gym, member, PASS, { end: '2027-03-04' });
  assert.equal((await wallet()).reminderId, three.id);
  await member.post(`/memberships/${three.id}/dismiss-reminder`);
  await adjust(three, { classesLeft: 1 });
  assert.equal((await wallet()).reminderId, five.id);
  await adjust(three, { classesLeft: 4 });
  assert.equal((await wallet()).reminderId, three.id);
});

test('a dismissal that arrives after an extension does not silence the new period', async () => {
  const { id } = await adjust(await grantPlan(gym, member, MONTHLY, { end: '2027-03-04' }), { end: '2027-03-31' });
  await member.post(`/memberships/${id}/dismiss-reminder`);
  server.clock.set(at('09:00', '2027-03-24'));
  assert.equal((await wallet()).reminderId, id);
});

test('the renewal job tells of the most urgent membership once a period, and not of a renewed one', async () => {
  const remindedOn = async (date) => {
    server.clock.set(at('09:00', date));
    await Promise.all([server.runJob('renewalReminders'), server.runJob('renewalReminders')]);
    return (await toldOf(member, 'renewal')).map(({ planName, daysLeft }) => `${planName} ${daysLeft}`);
  };
  const monthly = await grantPlan(gym, member, MONTHLY, { end: '2027-03-11' });
  const pass = await grantPlan(gym, member, PASS, { end: '2027-03-09' });
  assert.deepEqual(await remindedOn('2027-03-01'), []);
  assert.deepEqual(await remindedOn('2027-03-02'), ['10-Class Pass 7']);
  assert.deepEqual(await remindedOn('2027-03-06'), ['10-Class Pass 7']);

  await activate(await request(monthly));
  await adjust(pass, { end: '2027-03-13' });
  assert.deepEqual(await remindedOn('2027-03-07'), ['10-Class Pass 6', '10-Class Pass 7']);
});
