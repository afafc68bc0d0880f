import { formatDuration } from '@kettlehour/rules/typed';
import i18n from '../i18n';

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

/** A timer as a whiteboard has it: "AMRAP 20", "Tabata 20 / 10". */
export const timerFormat = ({ mode, config }) => [modeName(mode), FIGURES[mode]?.(config)].filter(Boolean).join(' ');

export const timerName = (timer) => timer.title ?? timerFormat(timer);

/** A stopwatch counts laps where the workouts count rounds. It is the i18n context of those words. */
export const lapContext = ({ mode }) => (mode === 'stopwatch' ? 'lap' : undefined);
