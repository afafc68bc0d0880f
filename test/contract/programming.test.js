import assert from 'node:assert/strict';
import { it } from 'node:test';
import { at, createClass, createSeries, createWorkout, MONDAY } from '../support/classes.js';
import { runClass } from '../support/community.js';
import { copyDays, previewCopy, programDay, weekLines } from '../support/programming.js';
import { describeContract } from './backends.js';

const TUESDAY = '2027-03-02';

describeContract('Programming', (backend) => {
  const openGym = async (fields) => {
    const gym = await backend.openGym(fields);
    return [gym, await createWorkout(gym, { title: 'Grace' }), await createWorkout(gym, { title: 'Cindy' })];
  };

  it('copies a week over a clock change, and a repeat changes nothing', async () => {
    const [gym, grace, cindy] = await openGym({ timeZone: 'America/New_York' });
    await createSeries(gym, { weekdays: [1, 7], times: ['00:30', '23:00'], from: '2027-03-08', until: '2027-03-21' });
    await programDay(gym, '2027-03-08', [grace, cindy], { workoutId: grace.id });
    await programDay(gym, '2027-03-14', [cindy]);
    const copy = { from: '2027-03-08', to: '2027-03-15', days: 7 };

    const preview = await previewCopy(gym, copy);
    assert.deepEqual(await weekLines(gym, copy.to), []);
    assert.deepEqual(await copyDays(gym, { ...copy, impactToken: preview.token }), { ...preview, classes: 4 });
    const copied = ['03-15 WOD 00:30,23:00 Grace* Cindy', '03-21 WOD 00:30,23:00 Cindy*'];
    assert.deepEqual(await weekLines(gym, copy.to), copied);

    assert.equal((await copyDays(gym, { ...copy, impactToken: preview.token })).classes, 0);
    assert.deepEqual(await weekLines(gym, copy.to), copied);
  });

  it('skips a class with results, and refuses a copy that is no longer the one previewed', async () => {
    const [gym, grace, cindy] = await openGym();
    await runClass(gym, [await backend.addAthlete(gym, 'Ann')], [300]);
    const evening = await createClass(gym);
    await createClass(gym, { start: at('18:00', TUESDAY), workoutId: grace.id });
    await createClass(gym, { start: at('19:00', TUESDAY), workoutId: cindy.id, type: 'Engine' });
    const copy = { from: TUESDAY, to: MONDAY, days: 1 };

    const { token } = await previewCopy(gym, copy);
    await gym.admin.patch(`/classes/${evening.id}`, { workoutId: cindy.id });
    await assert.rejects(copyDays(gym, { ...copy, impactToken: token }), { status: 409, code: 'impact_changed' });

    assert.deepEqual((await copyDays(gym, copy)).lines, [
      { date: MONDAY, type: 'WOD', titles: ['Grace'], replaced: ['Cindy'], changed: 1, same: 0, kept: 1 },
      { date: MONDAY, type: 'Engine', titles: ['Cindy'], replaced: [], changed: 0, same: 0, kept: 0 },
    ]);
    assert.deepEqual((await weekLines(gym)).slice(0, 2), ['03-01 WOD 05:15 Fran*', '03-01 WOD 18:00 Grace*']);
  });

  it("refuses an edit of a day that would undo someone else's", async () => {
    const [gym, grace, cindy] = await openGym();
    await createClass(gym);
    await programDay(gym, MONDAY, [grace], { seenIds: [] });
    await programDay(gym, MONDAY, [grace], { seenIds: [] });
    await assert.rejects(programDay(gym, MONDAY, [cindy], { seenIds: [] }), { status: 409, code: 'day_changed' });
    assert.deepEqual(await weekLines(gym), ['03-01 WOD 18:00 Grace*']);
  });
});
