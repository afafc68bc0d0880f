import assert from 'node:assert/strict';
import { it } from 'node:test';
import { runClass, setAttendance } from '../support/community.js';
import { addMovement, findMovement, LIFT, logEntry, logReading } from '../support/progress.js';
import { saveSession, timedSession } from '../support/timerSessions.js';
import { describeContract } from './backends.js';

describeContract('Progress', (backend) => {
  it('keeps one entry however often it is sent, in its first place, and tells the owner’s other devices', async () => {
    const ann = await backend.signUp('Ann');
    const tablet = await backend.listen(ann);
    const loggedAt = backend.clock.now();
    const { id, movementId } = await logEntry(ann);
    const second = await logEntry(ann, { date: '2027-01-04' });
    backend.clock.advance(1000);
    const edited = await logEntry(ann, { id, value: '62,5' });

    assert.deepEqual(edited, { ...LIFT, id, movementId, userId: ann.id, value: 62.5, rx: true, note: null, loggedAt });
    assert.deepEqual(await ann.get('/pr-entries'), { items: [edited, second] });
    assert.ok(await tablet.next('changed', ({ subject }) => subject === 'progress'));
  });

  it('keeps a movement and its entries to their owner, and deletes them together', async () => {
    const [ann, bo] = [await backend.signUp('Ann'), await backend.signUp('Bo')];
    const { id: movementId } = await addMovement(ann);
    const entry = await logEntry(ann, { movementId, kind: 'max_weight' });

    assert.equal((await findMovement(ann, 'Sled Push')).own, true);
    assert.equal(await findMovement(bo, 'Sled Push'), undefined);
    assert.deepEqual((await bo.get('/pr-entries')).items, []);
    await assert.rejects(logEntry(bo, { movementId, kind: 'max_weight' }), { status: 404 });
    await assert.rejects(logEntry(bo, { id: entry.id }), { status: 404 });
    assert.deepEqual((await ann.get('/pr-entries')).items, [entry]);

    await ann.delete(`/movements/${movementId}`);
    assert.deepEqual((await ann.get('/pr-entries')).items, []);
  });

  it('makes one logbook of class results, solo results and typed entries, and lists what changed in it', async () => {
    const gym = await backend.openGym();
    const ann = await backend.addAthlete(gym, 'Ann');
    const { id: movementId } = await findMovement(ann, 'Fran');
    await logEntry(ann);
    await logEntry(ann, { movementId, kind: 'time', unit: 's', value: '6:40', date: '2027-01-04' });
    await saveSession(ann, timedSession('FRAN', 380, '2027-02-01'));
    const { bookings } = await runClass(gym, [ann], [{ scoreSec: 290, rx: false, note: '65 lb' }]);

    const { items } = await ann.get(`/logbook?movementId=${movementId}`);
    assert.deepEqual(
      items.map(({ source, date, title, scoreType, scoreSec, rx, note }) => [
        source,
        date,
        title,
        scoreType,
        scoreSec,
        rx,
        note,
      ]),
      [
        ['class', '2027-03-01', 'Fran', 'time', 290, false, '65 lb'],
        ['solo', '2027-02-01', 'FRAN', 'time', 380, true, null],
        ['typed', '2027-01-04', 'Fran', 'time', 400, true, null],
      ],
    );
    const { version } = await ann.get('/logbook/changes');
    await setAttendance(gym, bookings[0], 'absent');
    const changes = await ann.get(`/logbook/changes?after=${version}`);
    assert.deepEqual(
      changes.items.map(({ id, removed, arrival }) => [id, removed, arrival]),
      [[items[0].id, true, items[0].arrival]],
    );
    assert.deepEqual([version, changes.version, changes.hasMore], [4, 5, false]);
  });

  it('renames every reading of one measure of mine, and no other', async () => {
    const [ann, bo] = [await backend.signUp('Ann'), await backend.signUp('Bo')];
    for (const fields of [{}, { label: 'waist', unit: 'in', value: 31 }, { label: 'Chest' }])
      await logReading(ann, fields);
    await logReading(bo);
    const labelsOf = async (person) => (await person.get('/body-metrics')).items.map(({ label }) => label);

    assert.deepEqual(await ann.post('/body-metrics/rename', { from: 'Waist', unit: 'cm', label: 'Belly' }), {
      renamed: 2,
    });
    assert.deepEqual([await labelsOf(ann), await labelsOf(bo)], [['Belly', 'Belly', 'Chest'], ['Waist']]);
  });

  it('saves, edits and deletes body readings, which nobody else sees', async () => {
    const [ann, bo] = [await backend.signUp('Ann'), await backend.signUp('Bo')];
    const { id, date } = await logReading(ann);
    const weight = await logReading(ann, { id, kind: 'weight', value: ' 62.5 ', unit: 'kg' });

    assert.deepEqual(weight, { id, userId: ann.id, kind: 'weight', label: null, value: 62.5, unit: 'kg', date });
    assert.deepEqual((await ann.get('/body-metrics')).items, [weight]);
    assert.deepEqual((await bo.get('/body-metrics')).items, []);
    await ann.delete(`/body-metrics/${id}`);
    assert.deepEqual((await ann.get('/body-metrics')).items, []);
  });
});
