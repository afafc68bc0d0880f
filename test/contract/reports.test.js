import assert from 'node:assert/strict';
import { it } from 'node:test';
import { at, createClass, MONDAY } from '../support/classes.js';
import { closeDays } from '../support/closures.js';
import { grantPlan, MONTHLY, PASS, pause, requestPlan } from '../support/memberships.js';
import { renew, undoRenewal } from '../support/renewals.js';
import {
  contactedPath,
  memberCounts,
  readReport,
  readSlipping,
  train,
  trainTwelveWeeks,
  YEARLY,
} from '../support/reports.js';
import { describeContract } from './backends.js';

describeContract('The month at a glance', (backend) => {
  const lasting = async (person) => ({ ...person, ...backend.clientFor(await backend.lastingToken(person)) });

  const gymWith = async (...names) => {
    const { box, admin } = await backend.openGym();
    const people = await Promise.all(names.map((name) => backend.signUp(name).then(lasting)));
    for (const person of people) await person.post('/boxes/join', { code: box.joinCode });
    return [{ box, admin: await lasting(admin) }, ...people];
  };

  it('counts neither a renewal nor a pause as leaving, and no visitor as a member', async () => {
    const [gym, early, late, paused, gone, visitor] = await gymWith('Early', 'Late', 'Paused', 'Gone', 'Visitor');
    await renew(gym, await grantPlan(gym, early));
    const unpaid = await grantPlan(gym, late);
    await pause(gym, await grantPlan(gym, paused), '2027-03-20', '2027-04-20');
    await grantPlan(gym, gone, MONTHLY, { end: '2027-03-31' });
    await grantPlan(gym, visitor, { ...PASS, classCount: 1 });
    await grantPlan(gym, visitor, { ...MONTHLY, oncePerPerson: true });

    backend.clock.set(at('12:00', '2027-04-05'));
    assert.deepEqual(await memberCounts(gym, '2027-03'), [3, 4, 1]);
    await renew(gym, unpaid);
    assert.deepEqual(await memberCounts(gym, '2027-03'), [4, 4, 0]);
    assert.deepEqual(await memberCounts(gym), [3, 0, 1]);
    assert.equal((await readReport(gym)).current.paused, 1);
  });

  it('counts a request as sold when it is activated, by currency, and an undone renewal not at all', async () => {
    const [gym, ann, bo] = await gymWith('Ann', 'Bo');
    const request = await requestPlan(gym, ann);
    backend.clock.set(at('12:00', '2027-04-02'));
    await gym.admin.post(`/memberships/${request.id}/activate`);
    await ann.post(`/boxes/${gym.box.id}/memberships`, { planId: request.planId });
    await undoRenewal(gym, await renew(gym, request));
    await renew(gym, await grantPlan(gym, bo, { ...MONTHLY, priceMinor: 12000, currency: 'JPY' }));
    await grantPlan(gym, bo, YEARLY, { start: '2027-02-10' });

    const salesIn = async (month) => (await readReport(gym, month)).current.sales.map(Object.values);
    assert.deepEqual(await salesIn('2027-04'), [
      ['JPY', 2, 24000],
      ['EUR', 1, 13900],
    ]);
    assert.deepEqual(await salesIn('2027-03'), []);
    assert.deepEqual(await salesIn('2027-02'), [['EUR', 1, 139000]]);
  });

  it('sets a month that is not over beside the same days of the one before', async () => {
    const [gym, ann] = await gymWith('Ann');
    await grantPlan(gym, ann, YEARLY);
    for (const date of ['2027-03-02', '2027-03-05', '2027-03-20', '2027-04-01'])
      await train(gym, backend.clock, date, [ann]);
    for (const date of ['2027-04-03', '2027-04-05']) await createClass(gym, { start: at('12:00', date) });
    await closeDays(gym, '2027-04-02', '2027-04-03');
    backend.clock.set(at('09:00', '2027-04-05'));

    const linesOf = ({ current, previous }) =>
      [current, previous].map(({ to, visits, coaches, closedDays }) => [to, visits, coaches[0]?.classes, closedDays]);
    assert.deepEqual(linesOf(await readReport(gym)), [
      ['2027-04-05', 1, 1, 2],
      ['2027-03-05', 1, 1, 0],
    ]);
    assert.deepEqual(linesOf(await readReport(gym, '2027-03')), [
      ['2027-03-31', 3, 3, 0],
      ['2027-02-28', 0, undefined, 0],
    ]);
    await assert.rejects(readReport(gym, '2027-05'), { status: 400 });
  });

  it('lists who comes half as often or less, but nobody paused, away, new or lapsed', async () => {
    const [gym, ...people] = await gymWith('Steady', 'Half', 'Stopped', 'Paused', 'Away', 'Lapsed', 'New');
    const [steady, half, stopped, paused, away, lapsed, newcomer] = people;
    const held = await Promise.all(people.slice(0, 5).map((person) => grantPlan(gym, person, YEARLY)));
    await grantPlan(gym, lapsed, YEARLY, { end: '2027-05-20' });
    await grantPlan(gym, newcomer, YEARLY, { start: '2027-04-19' });
    await pause(gym, held[people.indexOf(paused)], '2027-05-03', '2027-05-20');
    await away.post('/me/away', { from: '2027-05-22', to: '2027-05-30' });
    await trainTwelveWeeks(gym, backend.clock, MONDAY, (week, isSecond) => {
      if (week < 9) return people.slice(0, week < 7 ? -1 : undefined);
      return isSecond ? [steady] : [steady, half];
    });

    const lines = async () =>
      (await readSlipping(gym)).map(({ name, usual, lately, lastVisit, contacted }) =>
        [name, usual, lately, lastVisit, contacted?.by.name].join(' ').trim(),
      );
    const unmarked = ['Stopped 2 0 2027-04-29', 'Half 2 1 2027-05-17'];
    assert.deepEqual(await lines(), unmarked);

    await gym.admin.put(contactedPath(gym, stopped));
    assert.deepEqual(await lines(), [`${unmarked[0]} Ada`, unmarked[1]]);
    await gym.admin.delete(contactedPath(gym, stopped));
    assert.deepEqual(await lines(), unmarked);

    await gym.admin.put(contactedPath(gym, stopped));
    backend.clock.set(at('05:00', '2027-05-25'));
    assert.equal((await gym.admin.put(contactedPath(gym, stopped))).date, '2027-05-24');
    assert.equal((await readSlipping(gym)).at(-1).name, 'Stopped');
  });
});
