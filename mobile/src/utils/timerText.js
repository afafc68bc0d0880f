import { SCORE_UNITS } from '@kettlehour/rules/scoreTypes';
import { scoreTypeOfTimer } from '@kettlehour/rules/timer/modes';
import { blocksOf, isOpenStep, placeOfBlock, plannedSec, settingsOfPlan } from '@kettlehour/rules/timer/plan';
import { blocksIn, isWorkSplit } from '@kettlehour/rules/timer/splits';
import { formatDuration } from '@kettlehour/rules/typed';
import i18n from '../i18n';
import { joinWithDots } from './joinWithDots';

export const modeName = (mode) => i18n.t(`common.formats.${mode}`);

const asMinutes = (seconds) => (seconds % 60 === 0 ? seconds / 60 : formatDuration(seconds));
const asSeconds = (seconds) => (seconds < 100 ? seconds : formatDuration(seconds));

const FIGURES = {
  for_time: ({ cap }) => cap && i18n.t('timer.capOf', { cap: asMinutes(cap) }),
  amrap: ({ cap }) => cap && asMinutes(cap),
  emom: ({ rounds }) => rounds,
  tabata: ({ work, rest, rounds }) => `${asSeconds(work)} / ${asSeconds(rest)}${rounds === 8 ? '' : ` × ${rounds}`}`,
  rft: ({ rounds }) => rounds && `× ${rounds}`,
  countdown: ({ work }) => work && formatDuration(work),
};

const intervalsFormat = (timer) => {
  const { work, rest, rounds } = settingsOfPlan(blocksOf(timer)) ?? {};
  if (rounds > 1) {
    const figures = { work: formatDuration(work), rest: formatDuration(rest), rounds };
    return i18n.t(rest ? 'timer.onAndOff' : 'timer.every', figures);
  }
  const seconds = plannedSec(timer);
  return seconds ? `${modeName(timer.mode)} ${formatDuration(seconds)}` : modeName(timer.mode);
};

/** A timer as a whiteboard has it: "AMRAP 20", "Tabata 20 / 10", "Every 1:30 × 5". */
export const timerFormat = ({ mode, config }) =>
  mode === 'intervals'
    ? intervalsFormat({ mode, config })
    : [modeName(mode), FIGURES[mode]?.(config)].filter(Boolean).join(' ');

export const timerName = (timer) => timer.title ?? timerFormat(timer);

/** A stopwatch counts laps where the workouts count rounds. It is the i18n context of those words. */
export const lapContext = ({ mode }) => (mode === 'stopwatch' ? 'lap' : undefined);

export const stepName = ({ kind, name }) => name ?? i18n.t(`timer.phases.${kind}`);

/** "Row 1:00". */
export const stepText = (step) => (isOpenStep(step) ? stepName(step) : `${stepName(step)} ${formatDuration(step.sec)}`);

/** A line for each block: "3 rounds · Row 1:00 · Rest 0:30". */
export const planText = (blocks) =>
  blocks
    .map(({ rounds, steps }) =>
      joinWithDots(rounds > 1 && i18n.t('timer.rounds', { count: rounds }), ...steps.map(stepText)),
    )
    .join('\n');

/** "12 reps" or "12 cal". */
export const repsText = (timer, count) =>
  SCORE_UNITS[scoreTypeOfTimer(timer) === 'calories' ? 'calories' : 'reps'].text(count);

/** By index, what each split of a session is called: "Round 2", "Lap 2" or "Block 3 · Row (2)". */
export const splitNames = (session) => {
  const names = [];
  blocksIn(session).forEach(({ splits }, block, blocks) => {
    const blockName = blocks.length > 1 && i18n.t('timer.plan.block', { number: block + 1 });
    const seen = new Map();
    for (const split of splits) {
      const { index, step } = split;
      const name = isWorkSplit(split) ? step?.name : stepName(step);
      const number = (seen.get(name) ?? 0) + 1;
      seen.set(name, number);
      const round = i18n.t('timer.round', { number, context: lapContext(session) });
      names[index] = joinWithDots(blockName, name ? i18n.t('timer.splits.named', { name, number }) : round);
    }
  });
  return names;
};

export const blockName = (blocks, index) => {
  const { unit, number } = placeOfBlock(blocks, index);
  return i18n.t(`timer.plan.${unit}`, { number });
};
