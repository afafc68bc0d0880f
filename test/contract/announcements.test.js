import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE_MS } from '@kettlehour/rules/time';
import { takeDown, tellBox, tellClass } from '../support/announcements.js';
import { at, bookAll, createClass, MONDAY } from '../support/classes.js';
import { describeContract } from './backends.js';

describeContract('Announcements', (backend) => {
  const textsOf = async ({ box }, person) =>
    (await person.get(`/boxes/${box.id}/announcements`)).items.map(({ text }) => text);

  it("the box's are listed newest first, for a week or until their day, unless taken down", async () => {
    const gym = await backend.openGym();
    const ann = await backend.addAthlete(gym, 'Ann');
    assert.deepEqual(await gym.admin.get(`/boxes/${gym.box.id}/announcement-reach`), { people: 1, muted: 0 });
    await tellBox(gym, 'New rowers', { until: '2027-03-20' });
    await tellBox(gym, '  Lost keys \r\n');
    await takeDown(gym.admin, await tellBox(gym, 'Oops'));
    assert.deepEqual(await textsOf(gym, ann), ['Lost keys', 'New rowers']);

    backend.clock.set(at('23:59', '2027-03-20'));
    const later = await backend.signIn(ann);
    assert.deepEqual(await textsOf(gym, later), ['New rowers']);
    backend.clock.advance(MINUTE_MS);
    assert.deepEqual(await textsOf(gym, later), []);
  });

  it("a class's reaches its seats and waitlist, and only its sender or an admin takes it down", async () => {
    const gym = await backend.openGym();
    const [ann, bo, cole] = await Promise.all(['Ann', 'Bo', 'Cole'].map((name) => backend.addAthlete(gym, name)));
    await gym.admin.patch(`/boxes/${gym.box.id}/members/${cole.id}`, { role: 'coach' });
    const session = await createClass(gym, { capacity: 1 });
    await bookAll([ann, bo, cole], session);
    assert.deepEqual(await cole.get(`/classes/${session.id}/announcement-reach`), { people: 2, muted: 0 });

    const [own, other] = [await tellClass(cole, session, 'Ropes'), await tellClass(gym.admin, session, 'Outside')];
    assert.deepEqual(await textsOf(gym, ann), []);
    await assert.rejects(takeDown(cole, other), { status: 403 });
    await takeDown(cole, own);
    await takeDown(cole, own);
    assert.deepEqual((await cole.get(`/classes/${session.id}/announcements`)).items, [other]);
  });

  it('the same words are one announcement for ten minutes', async () => {
    const gym = await backend.openGym();
    const first = await tellBox(gym, 'Lost keys');
    assert.deepEqual(await tellBox(gym, 'Lost keys', { email: false, until: '' }), first);
    backend.clock.advance(10 * MINUTE_MS);
    assert.notEqual((await tellBox(gym, 'Lost keys')).id, first.id);
  });

  it('length, last day and rate have limits, and taking down frees nothing', async () => {
    const gym = await backend.openGym();
    await assert.rejects(tellBox(gym, ' '), { status: 400, message: 'Enter a message' });
    await assert.rejects(tellBox(gym, 'a'.repeat(501)), { status: 400, message: /at most 500/ });
    for (const until of ['2027-02-28', '2027-05-31']) {
      await assert.rejects(tellBox(gym, 'Hello', { until }), { status: 400, message: /90 days ahead/ });
    }
    for (let number = 1; number <= 10; number += 1) {
      await takeDown(gym.admin, await tellBox(gym, `News ${number}`, { until: MONDAY }));
    }
    await assert.rejects(tellBox(gym, 'More'), { status: 429, message: /10 messages to everyone in 24 hours/ });
    assert.ok(await tellClass(gym.admin, await createClass(gym), 'Ropes'));
  });
});
