import { endOf, positionAt } from './engine.js';
import { phasesOf } from './plan.js';

/** A cue that is later than this would mislead, so it is skipped. */
const GRACE_MS = 500;

/** Every cue of a run in order, as { name, at }, where `at` is a position on the run's clock. */
export const cuesOf = (run) => {
  const end = endOf(run);
  const planned = phasesOf(run).flatMap(({ kind, from, seconds }) => [
    ...(kind === 'lead_in' ? [] : [{ name: kind, at: from * 1000 }]),
    ...[3, 2, 1]
      .filter((left) => left <= seconds)
      .map((left) => ({ name: 'count', at: (from + seconds - left) * 1000 })),
  ]);
  return [...planned.filter(({ at }) => at <= end), { name: 'horn', at: end }];
};

/** The `cue` to play now, if any, and how many have `passed`, which the next call takes as `passedBefore`. */
export const dueCue = (run, now, passedBefore) => {
  const position = positionAt(run, now);
  const behind = cuesOf(run).filter(({ at }) => at <= position);
  const latest = behind[behind.length - 1];
  const isDue = behind.length > passedBefore && position - latest.at <= GRACE_MS;
  return { cue: isDue ? latest.name : null, passed: behind.length };
};
