import assert from 'node:assert/strict';
import { it } from 'node:test';
import { at, book, createClass, lineUpOf, MONDAY } from '../support/classes.js';
import { grantAgain, grantPlan, MONTHLY, PASS, pause } from '../support/memberships.js';
import { describeContract } from './backends.js';

const MONTH = { ...MONTHLY, durationDays: null, durationMonths: 1 };
const AWAY = ['2027-03-10', '2027-03-19'];

describeContract('Pauses', (backend) => {
  const annWith = async (plan) => {
    const gym = await backend.openGym();
    const ann = await backend.addAthlete(gym, 'Ann', plan);
    const held = async () => (await ann.get(`/boxes/${gym.box.id}/memberships`)).items;
    const periods = async () => (await held()).map(({ start, end }) => `${start} ${end}`).sort();
    const classOn = (date, fields) => createClass(gym, { start: at('18:00', date), ...fields });
    return { gym, ann, membership: (await held())[0], periods, classOn };
  };
  const endPause = ({ admin }, { id, pauses }, path = 'end') =>
    admin.post(`/memberships/${id}/pauses/${pauses[0].id}/${path}`);

  it('moves the end by its days, stops bookings inside, and counts the next month from there', async () => {
    const { gym, ann, membership, classOn } = await annWith(MONTH);
    const request = await ann.post(`/boxes/${gym.box.id}/memberships`, { planId: membership.planId });
    assert.deepEqual([membership.end, (await pause(gym, membership, ...AWAY)).end], ['2027-03-31', '2027-04-10']);
    await assert.rejects(book(ann, await classOn('2027-03-15')), {
      code: 'membership_paused',
      message: 'Your membership is paused from 10 Mar to 19 Mar',
    });
    for (const date of ['2027-03-09', '2027-03-20', '2027-04-10']) await book(ann, await classOn(date));
    const { start, end } = await gym.admin.post(`/memberships/${request.id}/activate`);
    assert.deepEqual([start, end], ['2027-04-11', '2027-05-10']);
  });

  it('takes the renewals along, and back when it is called off', async () => {
    const { gym, ann, membership, periods, classOn } = await annWith(MONTH);
    await grantAgain(gym, membership);
    await grantAgain(gym, membership);
    const before = await periods();
    const paused = await pause(gym, membership, ...AWAY);
    assert.deepEqual(await periods(), ['2027-03-01 2027-04-10', '2027-04-11 2027-05-10', '2027-05-11 2027-06-10']);

    const june = await classOn('2027-06-05');
    await book(ann, june);
    await book(ann, await classOn('2027-04-05'));
    const { bookings } = await endPause(gym, paused, 'end-impact');
    assert.deepEqual(bookings, [{ sessionId: june.id, type: 'WOD', start: june.start, movesTo: null }]);
    assert.deepEqual((await endPause(gym, paused)).pauses, []);
    assert.deepEqual([await periods(), await lineUpOf(gym, june)], [before, []]);
    await assert.rejects(endPause(gym, paused), { status: 404 });
  });

  it('gives the months their day back when it is called off', async () => {
    backend.clock.set(at('09:00', '2027-01-31'));
    const { gym, membership } = await annWith(MONTH);
    await endPause(gym, await pause(gym, membership, '2027-02-10', '2027-02-19'));
    const { start, end } = await grantAgain(gym, membership);
    assert.deepEqual([start, end], ['2027-02-28', '2027-03-30']);
  });

  it('says beforehand which bookings move and which are cancelled', async () => {
    const { gym, ann, membership, classOn } = await annWith(MONTH);
    const classes = [await classOn('2027-03-09'), await classOn(AWAY[0]), await classOn(AWAY[1], { capacity: 1 })];
    for (const session of classes) await book(ann, session);
    await book(await backend.addAthlete(gym, 'Bo'), classes[2]);
    await grantPlan(gym, ann, { ...PASS, name: 'Drop-in', classCount: 1 });
    const lineUps = () => Promise.all(classes.map((session) => lineUpOf(gym, session)));

    const impact = await gym.admin.post(`/memberships/${membership.id}/pause-impact`, { from: AWAY[0], to: AWAY[1] });
    assert.equal(impact.end, '2027-04-10');
    assert.deepEqual(
      impact.bookings.map(({ sessionId, movesTo }) => [sessionId, movesTo]),
      [
        [classes[1].id, 'Drop-in'],
        [classes[2].id, null],
      ],
    );
    assert.deepEqual((await lineUps())[2], ['Ann booked', 'Bo waitlisted 1']);
    await pause(gym, membership, ...AWAY, { impactToken: impact.token });
    assert.deepEqual(await lineUps(), [['Ann booked'], ['Ann booked'], ['Bo booked']]);
  });

  it('rests a pass with no end, and its reminder', async () => {
    const { gym, ann, membership, classOn } = await annWith({ ...PASS, durationDays: null, classCount: 2 });
    const reminderId = async () => (await ann.get(`/boxes/${gym.box.id}/memberships`)).reminderId;
    const paused = await pause(gym, membership, MONDAY, AWAY[1]);
    assert.deepEqual([paused.phase, paused.end, paused.classesLeft, await reminderId()], ['paused', null, 2, null]);
    const tonight = await classOn(MONDAY);
    await assert.rejects(book(ann, tonight), { code: 'membership_paused' });
    await endPause(gym, paused);
    await book(ann, tonight);
    assert.equal(await reminderId(), membership.id);
  });

  it('cannot overlap another, cover a check-in or start outside the membership', async () => {
    const { gym, ann, membership } = await annWith(MONTH);
    const seat = await book(ann, await createClass(gym, { start: at('05:10') }));
    await ann.post(`/bookings/${seat.id}/check-in`);
    await pause(gym, membership, ...AWAY);
    await assert.rejects(pause(gym, membership, '2027-03-19', '2027-03-25'), { status: 409, code: 'pause_overlap' });
    await assert.rejects(pause(gym, membership, MONDAY, MONDAY), { status: 409, code: 'pause_covers_check_in' });
    await assert.rejects(pause(gym, membership, '2027-02-20', '2027-02-28'), {
      fields: { from: 'The membership starts on 1 Mar' },
    });
    await assert.rejects(pause(gym, membership, '2027-04-11', '2027-04-12'), {
      fields: { from: "The membership's last day is 10 Apr" },
    });
    await assert.rejects(pause(gym, membership, '2027-03-25', '2027-03-24'), { status: 400 });
    assert.equal((await pause(gym, membership, '2027-04-10', '2027-04-29')).end, '2027-04-30');
  });
});
