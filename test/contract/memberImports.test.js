import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countsOf, importMembers, TEAMUP } from '../support/memberImports.js';
import { createPlan, MONTHLY, PASS } from '../support/memberships.js';
import { describeContract } from './backends.js';

describeContract('importing members', (backend) => {
  test('an import does what its preview said, once', async () => {
    const gym = await backend.openGym();
    await createPlan(gym, MONTHLY);
    const plain = await importMembers(gym, TEAMUP, { preview: true });
    assert.deepEqual(plain.skipped, [
      { line: 4, reason: 'The box has no plan called "10 class pass". Choose or create one' },
    ]);

    const choices = { plans: [{ name: '10 class pass', create: PASS }], fills: { classesLeft: { 4: 6 } } };
    const preview = await importMembers(gym, TEAMUP, { ...choices, preview: true });
    assert.deepEqual(countsOf(preview), [3, 0, 3, 0]);
    assert.equal(preview.people[1].memberships[0].classesLeft, 6);
    const plansPath = `/boxes/${gym.box.id}/plans`;
    assert.equal((await gym.admin.get(plansPath)).items.length, 1);

    const agreed = { ...choices, impactToken: preview.token };
    assert.deepEqual(await importMembers(gym, TEAMUP, agreed), preview);
    await assert.rejects(importMembers(gym, TEAMUP, agreed), { code: 'impact_changed' });
    assert.deepEqual(countsOf(await importMembers(gym, TEAMUP, choices)), [0, 3, 0, 0]);
    assert.equal((await gym.admin.get(plansPath)).items.length, 2);
  });
});
