import { z } from 'zod';
import { LIMITS } from '../timer/modes.js';
import { isWork, PLAN_LIMITS, stepCount, timedSec } from '../timer/plan.js';
import { duration, line, oneOf, optional, whole } from './fields.js';

// The length is checked first, so that a huge list is refused without reading its items.
const listOf = (item, most, tooFew, tooMany) =>
  z.array(z.unknown(), tooFew).min(1, tooFew).max(most, tooMany).pipe(z.array(item));

const step = z
  .object(
    {
      kind: oneOf(['work', 'rest'], 'work or rest'),
      // A step is typed on the decimal pad, which has no colon.
      sec: optional(duration(LIMITS.work.min, LIMITS.work.max, '5.07')),
      name: optional(line('a name', PLAN_LIMITS.name)),
    },
    'Send a step',
  )
  .transform(({ kind, sec, name }) => ({ kind, sec: sec ?? null, ...(name && { name }) }));

const block = z.object(
  {
    rounds: whole(LIMITS.rounds.min, LIMITS.rounds.max),
    steps: listOf(
      step,
      PLAN_LIMITS.stepsInBlock,
      'Add a step',
      `Use at most ${PLAN_LIMITS.stepsInBlock} steps in a block`,
    ),
  },
  'Send a block',
);

const wholePlan = z
  .any()
  .refine((blocks) => blocks.some(({ steps }) => steps.some(isWork)), 'Add a work step')
  .refine(
    (blocks) => stepCount(blocks) <= PLAN_LIMITS.steps,
    `Use at most ${PLAN_LIMITS.steps} steps, counting every round`,
  )
  .refine(
    (blocks) => timedSec(blocks) <= PLAN_LIMITS.seconds,
    `Keep the plan within ${PLAN_LIMITS.seconds / 3600} hours`,
  );

export const blocksInput = listOf(
  block,
  PLAN_LIMITS.blocks,
  'Add a block',
  `Use at most ${PLAN_LIMITS.blocks} blocks`,
).pipe(wholePlan);
