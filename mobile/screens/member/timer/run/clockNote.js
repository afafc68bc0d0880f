import { isPaused, splitsOf } from '@kettlehour/rules/timer/engine';
import { plannedSec } from '@kettlehour/rules/timer/plan';
import { formatDuration } from '@kettlehour/rules/typed';
import i18n from '../../../../src/i18n';
import { lapContext } from '../../../../src/utils/timerText';

/** The line under the clock: what the athlete most wants to know next. */
export const clockNote = (run, { phase, round, elapsedSec }) => {
  const { leadIn, work, rest, rounds, cap } = run.config;
  const note = (key, seconds) =>
    i18n.t(`timer.run.${key}`, { time: formatDuration(seconds), context: lapContext(run) });

  if (phase === 'done') return leadIn > 0 ? note('withLeadIn', elapsedSec + leadIn) : '';
  if (isPaused(run)) return i18n.t(`timer.phases.${phase}`);
  if (phase === 'lead_in') return work > 0 ? note('next.work', work) : '';
  if (run.mode === 'emom') return note('left', plannedSec(run) - elapsedSec);
  if (run.mode === 'tabata') {
    if (phase === 'work') return note('next.rest', rest);
    return round < rounds ? note('next.work', work) : i18n.t('timer.run.next.done');
  }
  if (run.taps.length > 0) return note('last', splitsOf(run).pop());
  return cap && run.mode !== 'amrap' ? note('cap', cap) : '';
};
