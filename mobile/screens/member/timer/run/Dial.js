import { isPaused } from '@kettlehour/rules/timer/engine';
import { isCapped } from '@kettlehour/rules/timer/sessions';
import { formatDuration } from '@kettlehour/rules/typed';
import { StyleSheet, View } from 'react-native';
import { Meter, Text, useSize } from '../../../../components';
import { useRunState } from '../../../../src/hooks/timer';
import { useWords } from '../../../../src/i18n/words';
import { sessionOfRun } from '../../../../src/stores/timer';
import { stepName } from '../../../../src/utils/timerText';
import { clockNote } from './clockNote';
import Ring from './Ring';

// Widths in the figure face, as shares of its size.
const DIGIT_WIDTH = 0.5;
const COLON_WIDTH = 0.26;
const CAPITAL_WIDTH = 0.54;

const SMALLEST_HEADING = 26;

const sizeToFit = (time, width) =>
  Math.floor(width / [...time].reduce((sum, sign) => sum + (sign === ':' ? COLON_WIDTH : DIGIT_WIDTH), 0));

/** All that a tick redraws. It fills `width` by `height`, inside a ring unless it is `wide`. */
const Clock = ({ run, width, height, wide }) => {
  const state = useRunState(run, 'phase', 'step', 'next', 'elapsedSec', 'clockSec', 'share');
  const time = formatDuration(state.clockSec);
  const side = Math.min(width, height);
  const size = wide ? Math.min(sizeToFit(time, width), height - 40) : sizeToFit(time, side * 0.8);
  return (
    <View style={[styles.centre, wide ? { width, height } : { width: side, height: side }]}>
      {!wide && <Ring size={side} share={state.share} />}
      <Text
        role="timer"
        variant="figure"
        tone="onHero"
        size={size}
        allowFontScaling={false}
        style={{ marginTop: -size * (wide ? 0.16 : 0.04), marginBottom: -size * 0.06 }}
      >
        {time}
      </Text>
      <Text
        variant="action"
        tone="onHero"
        size={Math.round(wide ? Math.min(width / 21, 22) : Math.min(Math.max(side / 20, 12), 16))}
        center
        lines={wide ? 1 : 2}
        allowFontScaling={false}
        style={[styles.note, !wide && { maxWidth: side * 0.66 }]}
      >
        {clockNote(run, state)}
      </Text>
      {wide && <Meter share={state.share} tone="onHero" style={styles.meter} />}
    </View>
  );
};

/** The step's name over the clock, both as large as the free space allows. */
const Dial = ({ run, phase, step, wide }) => {
  const t = useWords();
  const [{ width, height }, measured] = useSize({ width: 280, height: 280 });
  const state = (isPaused(run) && 'paused') || (run.finishedAt && isCapped(sessionOfRun(run)) && 'capped') || phase;
  const word = state === step.kind ? stepName(step) : t(`timer.phases.${state}`);
  // The heading's room is the same for every step. A long name shrinks in it, and then takes two lines.
  const fullSize = Math.min(54, Math.max(Math.round(height / (wide ? 5.5 : 8)), 36));
  const room = Math.max(fullSize * 1.2, run.config.blocks ? SMALLEST_HEADING * 2.4 : 0);
  const wordSize = Math.min(fullSize, Math.max(Math.floor(width / word.length / CAPITAL_WIDTH), SMALLEST_HEADING));
  return (
    <View {...measured} style={styles.space}>
      <View style={[StyleSheet.absoluteFill, styles.dial]}>
        <View style={[styles.centre, { height: room }]}>
          <Text
            role="heading"
            aria-live="polite"
            variant="figure"
            tone="onHero"
            size={wordSize}
            allowFontScaling={false}
            center
            lines={2}
            style={[styles.word, { letterSpacing: wordSize > 36 ? 3 : 0.5 }]}
          >
            {word}
          </Text>
        </View>
        <Clock run={run} wide={wide} width={width - 16} height={height - room - (wide ? 0 : fullSize / 2)} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  space: { flex: 1, minHeight: 185 },
  dial: { alignItems: 'center', justifyContent: 'space-evenly' },
  centre: { alignItems: 'center', justifyContent: 'center' },
  word: { textTransform: 'uppercase' },
  note: { minHeight: 19 },
  meter: { alignSelf: 'stretch', marginTop: 10 },
});

export default Dial;
