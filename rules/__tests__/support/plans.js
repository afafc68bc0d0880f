import fc from 'fast-check';

const anyStep = fc.record({
  kind: fc.constantFrom('work', 'work', 'rest'),
  sec: fc.option(fc.integer({ min: 5, max: 45 }), { freq: 4 }),
});

const anyBlock = fc.record({
  rounds: fc.integer({ min: 1, max: 3 }),
  steps: fc.array(anyStep, { minLength: 1, maxLength: 4 }),
});

/** The settings of an Intervals timer with blocks. */
export const anyPlan = fc.record({
  leadIn: fc.nat(12),
  scoreType: fc.constantFrom(undefined, 'rounds_reps', 'time'),
  blocks: fc
    .array(anyBlock, { minLength: 1, maxLength: 3 })
    .filter((blocks) => blocks.some(({ steps }) => steps.some(({ kind }) => kind === 'work'))),
});
