import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { addAthlete, at, book, createClass, lineUpOf } from '../../test/support/classes.js';
import { MONDAY_MORNING } from '../../test/support/clock.js';
import { inboxOf } from '../../test/support/inbox.js';
import { grantAgain, pause, THREE_A_WEEK } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const away = { from: '2027-03-10', to: '2027-03-19' };

let gym, ann, path;
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  gym = await server.createGym();
  ann = await addAthlete(server, gym, { name: 'Ann', plan: THREE_A_WEEK });
  path = `/memberships/${ann.membership.id}`;
});

test('a pause and its early end are told, listed under Usage and exported', async () => {
  await grantAgain(gym, ann.membership);
  await book(ann, await createClass(gym, { start: at('18:00', away.from) }));
  const { pauses } = await pause(gym, ann.membership, away.from, away.to, { note: 'Sore knee' });
  server.clock.set(at('09:00', '2027-03-14'));
  const listed = (await gym.coach.get(`/boxes/${gym.box.id}/members`)).items.find(({ id }) => id === ann.id);
  assert.equal(listed.pausedUntil, away.to);
  assert.doesNotMatch(JSON.stringify(listed), /knee/);
  await gym.admin.post(`${path}/pauses/${pauses[0].id}/end`);

  assert.deepEqual(
    await Promise.all(
      ['booking_cancelled', 'membership_paused', 'membership_resumed'].map((kind) => inboxOf(ann, kind)),
    ),
    [
      ['Booking cancelled: You are no longer in WOD on Wed 10 Mar at 18:00: your membership is paused then.'],
      [
        'Membership paused: 3× a Week is paused from 10 Mar to 19 Mar. It now ends on 10 Apr 2027. Your renewal now starts on 11 Apr. Reason: Sore knee',
      ],
      [
        'Pause ended: 3× a Week is no longer paused from 14 Mar to 19 Mar. It now ends on 4 Apr 2027. Your renewal now starts on 5 Apr.',
      ],
    ],
  );
  const { items } = await ann.get(`${path}/ledger`);
  assert.deepEqual(
    items.map((line) => [line.reason, line.pause, line.dates.to.end, line.note]),
    [
      ['resumed', { ...away, from: '2027-03-14' }, '2027-04-04', null],
      ['paused', away, '2027-04-10', 'Sore knee'],
    ],
  );
  const { memberships } = await ann.get('/me/export');
  assert.deepEqual(
    memberships.flatMap((each) => each.pauses),
    [{ ...pauses[0], to: '2027-03-13' }],
  );
});

test('a pause is refused if a booking came after its preview', async () => {
  const { token: impactToken } = await gym.admin.post(`${path}/pause-impact`, away);
  const session = await createClass(gym, { start: at('18:00', away.to) });
  await book(ann, session);
  await assert.rejects(gym.admin.post(`${path}/pauses`, { ...away, impactToken }), { code: 'impact_changed' });
  assert.deepEqual(await lineUpOf(gym, session), ['Ann booked']);
});

test('a date edit cannot cut into a pause', async () => {
  await pause(gym, ann.membership, away.from, away.to);
  await assert.rejects(gym.admin.patch(path, { end: away.to }), { code: 'pause_in_the_way' });
  await assert.rejects(gym.admin.patch(path, { start: '2027-03-11' }), { code: 'pause_in_the_way' });
  const { start, end, pauses } = await gym.admin.patch(path, { end: '2027-03-20' });
  assert.deepEqual([start, end, pauses.length], ['2027-03-01', '2027-03-20', 1]);
});

test('the renewal reminder rests, and comes again before the new end', async () => {
  const remindersOn = async (date) => {
    server.clock.set(at('09:00', date));
    await server.runJob('renewalReminders');
    return (await inboxOf(ann, 'renewal')).length;
  };
  assert.equal(await remindersOn('2027-03-28'), 1);
  await pause(gym, ann.membership, '2027-03-29', '2027-03-30');
  assert.deepEqual([await remindersOn('2027-03-28'), await remindersOn('2027-03-30')], [1, 1]);
  assert.equal(await remindersOn('2027-03-31'), 2);
});
