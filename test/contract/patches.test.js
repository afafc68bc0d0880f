import assert from 'node:assert/strict';
import { it } from 'node:test';
import { at, book, bookAll, createClass, createWorkout, MONDAY, readSchedule } from '../support/classes.js';
import { THREE_A_WEEK } from '../support/memberships.js';
import { describeContract } from './backends.js';

const TUESDAY = '2027-03-02';

/** Laying `patch` over its row must change nothing. */
const assertHolds = (rows, patch) => {
  const row = rows.find(({ id }) => id === patch.id);
  assert.deepEqual({ ...row, ...patch }, row);
};

describeContract('What spares a phone a read', (backend) => {
  const gymWith = async (...names) => {
    const gym = await backend.openGym();
    const plan = { ...THREE_A_WEEK, classCount: 10 };
    return [gym, ...(await Promise.all(names.map((name) => backend.addAthlete(gym, name, plan))))];
  };

  it("a member's own action answers with what they would read after it", async () => {
    const [gym, ann, ...others] = await gymWith('Ann', 'Bo', 'Cy');
    const soon = await createClass(gym, { start: at('05:15') });
    const evening = await createClass(gym, { capacity: 2 });
    const nextWeek = await createClass(gym, { start: at('18:00', '2027-03-09') });
    const check = async (action, ...classes) => {
      const { effects, id } = await action;
      const pages = await Promise.all(classes.map((session) => ann.get(`/classes/${session.id}`)));
      assert.deepEqual([effects.classes.length, effects.balances.length], [classes.length, 1]);
      for (const effect of effects.classes) assertHolds(pages, effect);
      assertHolds((await ann.get(`/boxes/${gym.box.id}/memberships`)).items, effects.balances[0]);
      return { path: `/bookings/${id}`, ...effects };
    };

    const first = await check(book(ann, evening), evening);
    await bookAll(others, evening);
    const switched = await check(ann.post(`${first.path}/switch`, { sessionId: soon.id }), evening, soon);
    assert.deepEqual(
      switched.classes[0].faces.map(({ name }) => name),
      ['Bo', 'Cy'],
    );
    await check(ann.post(`${switched.path}/check-in`), soon);
    const waiting = await check(book(ann, evening), evening);
    await check(ann.post(`${waiting.path}/cancel`), evening);

    Object.assign(ann, backend.clientFor(await backend.lastingToken(ann)));
    backend.clock.set(at('12:00', '2027-03-05'));
    const { balances, path } = await check(book(ann, nextWeek), nextWeek);
    assertHolds(balances, { id: balances[0].id, classesLeft: 9, reserved: 1, weeks: { [MONDAY]: 1, '2027-03-08': 1 } });
    backend.clock.set(at('05:00', '2027-03-08'));
    await check(ann.post(`${path}/cancel`), nextWeek);
  });

  it("staff who check someone in get none of that member's balances", async () => {
    const [gym, ann] = await gymWith('Ann');
    const { id } = await book(ann, await createClass(gym, { start: at('05:15') }));
    const { status, effects } = await gym.admin.post(`/bookings/${id}/check-in`);
    assert.deepEqual([status, effects], ['checked_in', undefined]);
  });

  it('an edit tells the box how the class is now listed, and nothing of who is in it', async () => {
    const [gym, ann, bo] = await gymWith('Ann', 'Bo');
    const session = await createClass(gym);
    await book(bo, session);
    const socket = await backend.listen(ann, ['box', gym.box.id]);
    const edit = { type: 'Strength', start: at('19:00'), workoutId: (await createWorkout(gym)).id };
    await gym.admin.patch(`/classes/${session.id}`, edit);

    const { listings } = await socket.next('changed', (change) => change.listings);
    const [{ spotsLeft, waitlistCount, attendedCount, faces, myBooking, ...listed }] = await readSchedule(gym, ann);
    assert.deepEqual(listings, [{ ...listed, date: MONDAY }]);
  });

  it('a finished class that is moved ahead has no listing, since its waitlist places come back', async () => {
    const [gym, ann, bo] = await gymWith('Ann', 'Bo');
    const session = await createClass(gym, { start: at('05:05'), durationMin: 15, capacity: 1 });
    await bookAll([bo, ann], session);
    for (const person of [ann, gym.admin]) Object.assign(person, backend.clientFor(await backend.lastingToken(person)));
    const socket = await backend.listen(ann, ['box', gym.box.id]);
    backend.clock.set(at('05:21'));
    const myStatus = async (date) => (await readSchedule(gym, ann, date))[0].myBooking?.status;
    assert.equal(await myStatus(MONDAY), undefined);

    await gym.admin.patch(`/classes/${session.id}`, { start: at('19:00', TUESDAY) });
    const isTheMove = ({ subject, dates }) => subject === 'schedule' && dates?.includes(TUESDAY);
    const { listings } = await socket.next('changed', isTheMove);
    assert.deepEqual([await myStatus(TUESDAY), listings], ['waitlisted', undefined]);
  });
});
