import { sumOf } from '../lists.js';
import { LONGEST_RUN_SEC } from './modes.js';
import { blocksOf, isOpenStep, openStepCount, phasesOf, plannedSec, timedSec } from './plan.js';

/** Milliseconds on the run's own clock, which counts the lead-in and stands still in a pause. */
export const positionAt = ({ startedAt, pauses }, now) => {
  const paused = sumOf(pauses, ({ from, to }) => Math.max(Math.min(to ?? now, now) - from, 0));
  return Math.max(now - startedAt - paused, 0);
};

/** A run is never changed in place, so what is worked out from it serves every tick until the athlete acts. */
export const oncePerRun = (workOut) => {
  const known = new WeakMap();
  return (run) => {
    if (!known.has(run)) known.set(run, workOut(run));
    return known.get(run);
  };
};

/** How many items of a list that is sorted by `key` are at or before `position`. */
export const countUpTo = (list, key, position) => {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (list[middle][key] <= position) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** Seconds after which the horn sounds, whatever the athlete does. */
export const limitSec = (timer) => {
  const blocks = blocksOf(timer);
  return plannedSec(timer) ?? timedSec(blocks) + (openStepCount(blocks) > 0 ? LONGEST_RUN_SEC : 0);
};

/**
 * The run's `phases` with their positions `from` and `to`, which are Infinity beyond an open step that is not over,
 * and a split, { sec, step }, for each tap. A tap ends an open step, and marks a round in a timed one.
 */
export const timelineOf = oncePerRun((run) => {
  const taps = run.taps.map((tap) => positionAt(run, tap));
  const splits = [];
  let from = 0;

  const phases = phasesOf(run).map((step, place, all) => {
    const phase = { from, to: isOpenStep(step) ? Infinity : from + step.sec * 1000, ...step };
    let splitSec = 0;
    while (step.kind !== 'lead_in' && taps[splits.length] < phase.to) {
      const tap = Math.max(taps[splits.length], from + splitSec * 1000);
      const sec = Math.floor((tap - from) / 1000) - splitSec;
      splits.push({ sec, step });
      splitSec += sec;
      if (isOpenStep(step)) {
        // The next open step takes over the broken second, so that splits in a row add up to the clock.
        phase.to = all[place + 1]?.sec === null ? from + sec * 1000 : tap;
        break;
      }
    }
    from = phase.to;
    return phase;
  });

  const limit = (run.config.leadIn + limitSec(run)) * 1000;
  const end = Math.min(from, limit, run.finishedAt === null ? Infinity : positionAt(run, run.finishedAt));
  return { phases, splits, end };
});
