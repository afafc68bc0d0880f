import { LONGEST_RUN_SEC } from './modes.js';
import { isOpenStep, isWork } from './plan.js';
import { countUpTo, limitSec, oncePerRun, positionAt, timelineOf } from './timeline.js';

/** A cue that is later than this would mislead, so it is skipped. */
const GRACE_MS = 500;

/** In a shorter step, these would crowd its start or its 3-2-1. */
const SHORTEST_WARNED_SEC = 20;

/** Cues that play only where the athlete's `options` have their name set. */
export const OPTIONAL_CUES = ['halfway', 'ten'];

const warningsOf = (step) => {
  const { from, sec } = step;
  const cues = [];
  const add = (name, left) => cues.push({ name, at: from + (sec - left) * 1000 });
  if (sec >= SHORTEST_WARNED_SEC && sec < LONGEST_RUN_SEC) {
    if (isWork(step)) add('halfway', Math.ceil(sec / 2));
    add('ten', 10);
  }
  for (let left = Math.min(sec, 3); left > 0; left -= 1) add('count', left);
  return cues;
};

const everyCueOf = oncePerRun((run) => {
  const { phases, end } = timelineOf(run);
  const cues = [];
  phases.forEach((step, place) => {
    const isSilent = step.kind === 'lead_in' || (isOpenStep(step) && place > 0 && isOpenStep(phases[place - 1]));
    if (!isSilent) cues.push({ name: step.kind, at: step.from });
    if (!isOpenStep(step)) cues.push(...warningsOf(step));
  });
  // An RFT's rounds are open, and its cap is over them all.
  if (run.mode === 'rft')
    cues.push(...warningsOf({ kind: 'work', from: run.config.leadIn * 1000, sec: limitSec(run) }));
  return [...cues.filter(({ at }) => at <= end), { name: 'horn', at: end }];
});

const wantedOf = (cues, options) => cues.filter(({ name }) => options[name] || !OPTIONAL_CUES.includes(name));

/** The cues of a run in order, as far as its taps tell: { name, at }, where `at` is a position on the run's clock. */
export const cuesOf = (run, options = {}) => wantedOf(everyCueOf(run), options);

/** The `cue` to play now, if any, and how many have `passed`, which the next call takes as `passedBefore`. */
export const dueCue = (run, now, passedBefore, options = {}) => {
  const cues = everyCueOf(run);
  const position = positionAt(run, now);
  const passed = countUpTo(cues, 'at', position);
  const latest = wantedOf(cues.slice(passedBefore, passed), options).pop();
  return { cue: latest && position - latest.at <= GRACE_MS ? latest.name : null, passed };
};
