import { isPaused, splitsOf } from '@kettlehour/rules/timer/engine';
import { scoreTypeOfTimer } from '@kettlehour/rules/timer/modes';
import { isOpenStep, plannedSec } from '@kettlehour/rules/timer/plan';
import { sessionOf, timedSecOf } from '@kettlehour/rules/timer/sessions';
import { formatDuration } from '@kettlehour/rules/typed';
import i18n from '../../../../src/i18n';
import { lapContext, stepName } from '../../../../src/utils/timerText';

const nextNote = (next) => {
  if (!next) return i18n.t('timer.run.next.done');
  const time = isOpenStep(next) ? '' : formatDuration(next.sec);
  return i18n.t(`timer.run.next.${next.name ? 'named' : next.kind}`, { name: next.name, time }).trim();
};

/** The line under the clock: what the athlete most wants to know next. */
export const clockNote = (run, { phase, step, next, elapsedSec }) => {
  const { leadIn, work, cap } = run.config;
  const note = (key, seconds) =>
    i18n.t(`timer.run.${key}`, { time: formatDuration(seconds), context: lapContext(run) });

  if (phase === 'done') {
    const timed = run.finishedAt && scoreTypeOfTimer(run) === 'time' ? timedSecOf(sessionOf(run)) : 0;
    if (timed > 0) return note('ofWork', timed);
    return leadIn > 0 ? note('withLeadIn', elapsedSec + leadIn) : '';
  }
  if (isPaused(run)) return stepName(step);
  if (run.mode === 'tabata' || run.mode === 'intervals') return nextNote(next);
  if (phase === 'lead_in') return work > 0 ? nextNote(next) : '';
  if (run.mode === 'emom') return note('left', plannedSec(run) - elapsedSec);
  if (run.taps.length > 0) return note('last', splitsOf(run).pop());
  return cap && run.mode !== 'amrap' ? note('cap', cap) : '';
};
