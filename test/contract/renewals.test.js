import assert from 'node:assert/strict';
import { it } from 'node:test';
import { at, balanceOf, book, createClass, lineUpOf } from '../support/classes.js';
import { createPlan, grantAgain, grantPlan, MONTHLY, PASS, pause } from '../support/memberships.js';
import { letInOwing, renew, settle, undoRenewal } from '../support/renewals.js';
import { describeContract } from './backends.js';

const MONTH = { ...MONTHLY, durationDays: null, durationMonths: 1 };
const DROP_IN = { ...PASS, name: 'Drop-in', durationDays: 1, classCount: 1 };

describeContract('Renewals due', (backend) => {
  const deskWith = async (...names) => {
    const gym = await backend.openGym();
    const people = await Promise.all(names.map(backend.signUp));
    for (const person of people) await person.post('/boxes/join', { code: gym.box.joinCode });
    const list = (path = '') => gym.admin.get(`/boxes/${gym.box.id}/renewals${path}`);
    const namesOf = (rows) => rows.map(({ member }) => member.name);
    const desk = {
      ...gym,
      list,
      due: async () => namesOf((await list()).items),
      paid: async () => namesOf((await list('/paid')).items),
      owing: async () => namesOf((await list()).owing),
      heldBy: async (person) => (await person.get(`/boxes/${gym.box.id}/memberships`)).items,
      mark: ({ id }, status) => gym.admin.put(`/bookings/${id}/status`, { status }),
    };
    return [desk, ...people];
  };

  it('lists by end date what runs out within a week or did so within 30 days, at today’s price', async () => {
    const [gym, ...people] = await deskWith('Ann', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal', 'Ida');
    const [ann, bo, cy, di, ed, flo, gus, hal, ida] = people;
    const ending = (person, end, plan = MONTHLY) => grantPlan(gym, person, plan, { start: '2027-01-01', end });
    const { planId } = await ending(ann, '2027-03-08');
    await ending(bo, '2027-01-30');
    await grantPlan(gym, cy, { ...PASS, durationDays: null }, { classesLeft: 2 });
    await ending(di, '2027-03-09');
    await ending(ed, '2027-01-29');
    await grantPlan(gym, flo, DROP_IN);
    await grantAgain(gym, await ending(gus, '2027-03-02'));
    await ending(hal, '2027-02-27');
    await grantPlan(gym, hal, PASS);
    await pause(gym, await ending(ida, '2027-03-02'), '2027-03-01', '2027-03-02');
    await gym.admin.put(`/plans/${planId}`, { ...MONTHLY, priceMinor: 14900 });

    const { items } = await gym.list();
    assert.deepEqual(
      items.map(({ member, end, priceMinor }) => [member.name, end, priceMinor]),
      [
        ['Bo', '2027-01-30', 13900],
        ['Ann', '2027-03-08', 14900],
        ['Cy', null, 15000],
      ],
    );
  });

  it('renews once, however often Paid is tapped, and keeps the day of the month', async () => {
    backend.clock.set('2027-01-31T10:00:00.000Z');
    const [gym, ann] = await deskWith('Ann');
    const first = await grantPlan(gym, ann, MONTH);
    const second = await renew(gym, first);
    await assert.rejects(renew(gym, first), { code: 'already_renewed' });
    const third = await renew(gym, second);

    assert.deepEqual([first.start, second.start, third.start], ['2027-01-31', '2027-02-28', '2027-03-31']);
    assert.deepEqual([third.status, (await gym.heldBy(ann)).length], ['active', 3]);
    await assert.rejects(undoRenewal(gym, second), { code: 'already_renewed' });
    await assert.rejects(undoRenewal(gym, first), { code: 'not_a_renewal' });
  });

  it('activates the member’s request at its own price, and an undo brings the request back', async () => {
    const [gym, ann] = await deskWith('Ann');
    const pass = await grantPlan(gym, ann, PASS, { classesLeft: 1 });
    const request = await ann.post(`/boxes/${gym.box.id}/memberships`, { planId: pass.planId });
    await gym.admin.put(`/plans/${pass.planId}`, { ...PASS, priceMinor: 20000 });
    const before = [await gym.list(), await gym.heldBy(ann)];
    assert.deepEqual([before[0].items[0].priceMinor, before[0].items[0].isRequested], [15000, true]);

    const renewal = await renew(gym, pass);
    assert.deepEqual([renewal.id, renewal.priceMinor, renewal.classesLeft], [request.id, 15000, 10]);
    assert.deepEqual([await gym.due(), await gym.paid()], [[], ['Ann']]);
    await undoRenewal(gym, renewal);
    assert.deepEqual([await gym.list(), await gym.heldBy(ann)], before);
  });

  it('undoes a renewal until it is used, and asks before that costs a booking', async () => {
    const [gym, ann] = await deskWith('Ann');
    const ending = await grantPlan(gym, ann, MONTHLY, { end: '2027-03-01' });
    const session = await createClass(gym, { start: at('18:00', '2027-03-02') });
    const mistake = await renew(gym, ending);
    await book(ann, session);
    await assert.rejects(undoRenewal(gym, mistake), {
      code: 'has_bookings',
      message: 'Ann loses 1 booking without this renewal, and is told',
    });
    await undoRenewal(gym, mistake, { cancelBookings: true });
    assert.deepEqual([await lineUpOf(gym, session), await gym.due(), await gym.paid()], [[], ['Ann'], []]);

    const renewal = await renew(gym, ending);
    await gym.mark(await book(ann, session), 'checked_in');
    await assert.rejects(undoRenewal(gym, renewal, { cancelBookings: true }), { code: 'renewal_used' });
    assert.deepEqual(await gym.paid(), []);
  });

  it('lists a trial that ends, but does not renew it', async () => {
    const [gym, ann] = await deskWith('Ann');
    const trial = await grantPlan(gym, ann, { ...MONTHLY, durationDays: 7, oncePerPerson: true });
    assert.equal((await gym.list()).items[0].isRenewable, false);
    await assert.rejects(renew(gym, trial), { code: 'once_per_person' });
  });

  it('lets a walk-in with no plan in only as owing, which an absence or a removal clears', async () => {
    const [gym, ann, bo] = await deskWith('Ann', 'Bo');
    const session = await createClass(gym);
    await grantPlan(gym, bo, PASS);
    await assert.rejects(gym.admin.post(`/classes/${session.id}/walk-ins`, { userId: ann.id }), { status: 409 });
    const visit = await letInOwing(gym, ann, session);
    assert.deepEqual(await letInOwing(gym, ann, session), visit);
    await letInOwing(gym, bo, session);
    assert.deepEqual([visit.owing, await gym.owing(), await balanceOf(gym, bo)], [true, ['Ann'], [9, 0]]);

    for (const status of ['absent', 'booked', 'checked_in', 'cancelled']) {
      await gym.mark(visit, status);
      await grantPlan(gym, ann, MONTHLY, { start: '2027-06-01' });
      assert.deepEqual(await gym.owing(), status === 'checked_in' ? ['Ann'] : []);
    }
  });

  it('settles with a plan from the day of the visit, which is charged once, or with one that they hold', async () => {
    const [gym, ann] = await deskWith('Ann');
    const visitOn = async (date) => letInOwing(gym, ann, await createClass(gym, { start: at('18:00', date) }));
    const [earlier, later] = [await visitOn('2027-02-24'), await visitOn('2027-02-26')];
    await assert.rejects(settle(gym, later), { code: 'membership_none' });
    const openGym = await createPlan(gym, { ...MONTHLY, classTypes: ['Open Gym'] });
    await assert.rejects(settle(gym, later, openGym), { code: 'membership_class_type' });

    const pass = await createPlan(gym, PASS);
    assert.equal((await settle(gym, later, pass)).owing, false);
    await assert.rejects(settle(gym, later, pass), { code: 'not_owing' });
    assert.deepEqual(
      (await gym.heldBy(ann)).map(({ start, classesLeft }) => [start, classesLeft]),
      [['2027-02-26', 9]],
    );

    await settle(gym, earlier);
    for (const status of ['absent', 'booked', 'checked_in']) await gym.mark(later, status);
    assert.deepEqual([await balanceOf(gym, ann), await gym.owing()], [[8, 0], []]);
  });

  it('sells no next month for a visit beyond a weekly limit', async () => {
    const [gym, ann] = await deskWith('Ann');
    const { planId } = await grantPlan(gym, ann, { ...MONTH, classesPerWeek: 1 });
    await book(ann, await createClass(gym, { start: at('18:00', '2027-03-05') }));
    const visit = await letInOwing(gym, ann, await createClass(gym));
    await assert.rejects(settle(gym, visit, { id: planId }), {
      message: 'Another Unlimited Monthly would only start on 1 Apr',
    });
    await settle(gym, visit, await createPlan(gym, DROP_IN));
    assert.deepEqual(await gym.owing(), []);
  });

  it('never charges a visit that was waived', async () => {
    const [gym, ann] = await deskWith('Ann');
    for (const time of ['03:00', '18:00']) {
      const visit = await letInOwing(gym, ann, await createClass(gym, { start: at(time) }));
      const waive = () => gym.admin.post(`/bookings/${visit.id}/waive`);
      assert.deepEqual(await waive(), await waive());
      const pass = await grantPlan(gym, ann, PASS, { classesLeft: 1 });
      for (const status of ['absent', 'booked', 'checked_in']) await gym.mark(visit, status);
      assert.deepEqual(
        [(await gym.heldBy(ann)).find(({ id }) => id === pass.id).classesLeft, await gym.owing()],
        [1, []],
      );
      await book(ann, await createClass(gym, { start: at(time, '2027-03-05') }));
    }
  });
});
