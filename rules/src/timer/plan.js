import { LONGEST_RUN_SEC, MODES } from './modes.js';

/** Seconds from the end of the lead-in to the horn, or null where only the athlete ends it. */
export const plannedSec = ({ mode, config: { work, rest, rounds, cap } }) =>
  MODES[mode].counter === 'intervals' ? rounds * (work + rest) : work || cap;

/** Every phase in order, as { kind, round, from, seconds }. `from` counts the lead-in. */
export const phasesOf = (timer) => {
  const { leadIn, work, rest, rounds } = timer.config;
  const phases = [];
  let from = 0;
  const add = (kind, round, seconds) => {
    if (seconds > 0) phases.push({ kind, round, from, seconds });
    from += seconds;
  };

  add('lead_in', 1, leadIn);
  if (MODES[timer.mode].counter === 'intervals') {
    for (let round = 1; round <= rounds; round += 1) {
      add('work', round, work);
      add('rest', round, rest);
    }
  } else {
    add('work', 1, plannedSec(timer) ?? LONGEST_RUN_SEC);
  }
  return phases;
};
