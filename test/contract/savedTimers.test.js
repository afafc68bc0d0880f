import assert from 'node:assert/strict';
import { it } from 'node:test';
import { QUOTAS } from '@kettlehour/rules/quotas';
import { BIKE_SPRINTS, saveTimer } from '../support/savedTimers.js';
import { describeContract } from './backends.js';

const timersOf = async (person) => (await person.get('/saved-timers')).items;

describeContract('Saved timers', (backend) => {
  it('are their owner’s alone, are replaced by a repeat, and reach the other phones', async () => {
    const [ann, bo] = [await backend.signUp('Ann'), await backend.signUp('Bo')];
    const otherPhone = await backend.listen(ann);
    const { id } = await saveTimer(ann);
    await otherPhone.next('changed', ({ subject }) => subject === 'savedTimers');
    await saveTimer(ann, { ...BIKE_SPRINTS, title: ' Échos ' }, id);
    await saveTimer(bo, BIKE_SPRINTS, id);
    await bo.delete(`/saved-timers/${id}`);

    assert.deepEqual(await timersOf(ann), [{ ...BIKE_SPRINTS, id, title: 'Échos' }]);
    assert.deepEqual(await timersOf(bo), []);
  });

  it('must be timers that can run, and within the quota, where an edit still fits', async () => {
    const ann = await backend.signUp('Ann');
    const endless = { ...BIKE_SPRINTS, config: { ...BIKE_SPRINTS.config, rounds: 100 } };
    await assert.rejects(saveTimer(ann, endless), { status: 400 });

    const [{ id }] = await Promise.all(Array.from({ length: QUOTAS.savedTimers.most }, () => saveTimer(ann)));
    await assert.rejects(saveTimer(ann), { message: 'You can keep 100 timers. Delete one to add another' });
    assert.equal((await saveTimer(ann, { ...BIKE_SPRINTS, title: 'Row' }, id)).title, 'Row');
  });
});
