import { setTimeout } from 'node:timers/promises';

/** For a state that no event announces. */
export const until = async (isReached) => {
  while (!(await isReached())) await setTimeout(50);
};
