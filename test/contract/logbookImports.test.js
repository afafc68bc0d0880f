import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exportOf, importLogbook, latestImport } from '../support/logbookImports.js';
import { logEntry } from '../support/progress.js';
import { describeContract } from './backends.js';

describeContract('logbook imports', (backend) => {
  test('an import asks for its unit, is previewed, counts once and is undone as a whole', async () => {
    const ann = await backend.signUp('Ann');
    const send = (fields) => importLogbook(ann, exportOf('strong'), fields);
    const sources = async () => (await ann.get('/logbook')).items.map(({ source }) => source);
    await logEntry(ann);
    await assert.rejects(send(), { status: 400, fields: { unit: 'Say whether the weights are in kg or lb' } });

    const preview = await send({ unit: 'kg', preview: true });
    assert.deepEqual([preview.added, preview.skipped, preview.restTimers], [4, [], 1]);
    assert.deepEqual([await sources(), await latestImport(ann)], [['typed'], undefined]);

    const events = await backend.listen(ann);
    assert.deepEqual(await send({ unit: 'KG', preview: false }), preview);
    await events.next('changed', ({ subject }) => subject === 'progress');
    const { added, alreadyThere } = await send({ unit: 'kg' });
    assert.deepEqual([added, alreadyThere, await sources()], [0, 4, ['typed', ...Array(4).fill('import')]]);

    const { id, ...listed } = await latestImport(ann);
    assert.deepEqual(listed, { app: 'Strong', fileName: 'export.csv', added: 4, createdAt: backend.clock.now() });
    const { version } = await ann.get('/logbook/changes');
    await ann.delete(`/me/logbook-imports/${id}`);
    const { items: changes } = await ann.get(`/logbook/changes?after=${version}`);
    assert.deepEqual([await sources(), changes.map(({ removed }) => removed)], [['typed'], Array(4).fill(true)]);
    await assert.rejects(ann.delete(`/me/logbook-imports/${id}`), { status: 404 });
    assert.equal((await send({ unit: 'lb' })).added, 4);
  });
});
