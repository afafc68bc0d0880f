import { blocksOf, placeOfBlock } from '@kettlehour/rules/timer/plan';

/** Where a step stands, in the `unit` of which its plan has several: rounds, or else blocks, or else steps. */
export const placeInPlan = (timer, { round, rounds, block, index }) => {
  const blocks = blocksOf(timer);
  const steps = blocks[0].steps.length;
  if (rounds === 1 && blocks.length > 1) return placeOfBlock(blocks, block);
  if (rounds === 1 && steps > 2) return { unit: 'step', number: Math.max(index, 0) + 1, count: steps };
  return { unit: 'round', number: round, count: rounds };
};
