import { isPaused } from '@kettlehour/rules/timer/engine';
import { isCapped } from '@kettlehour/rules/timer/sessions';
import { formatDuration } from '@kettlehour/rules/typed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Meter, Text } from '../../../../components';
import { useRunState } from '../../../../src/hooks/timer';
import { sessionOfRun } from '../../../../src/stores/timer';
import { clockNote } from './clockNote';
import Ring from './Ring';

// Widths in the figure face, as shares of its size.
const DIGIT_WIDTH = 0.5;
const COLON_WIDTH = 0.26;

const sizeToFit = (time, width) =>
  Math.floor(width / [...time].reduce((sum, sign) => sum + (sign === ':' ? COLON_WIDTH : DIGIT_WIDTH), 0));

/** All that a tick redraws. It fills `width` by `height`, inside a ring unless it is `wide`. */
const Clock = ({ run, width, height, wide }) => {
  const state = useRunState(run, 'phase', 'round', 'elapsedSec', 'clockSec', 'share');
  const time = formatDuration(state.clockSec);
  const side = Math.min(width, height);
  const size = wide ? Math.min(sizeToFit(time, width), height - 32) : sizeToFit(time, side * 0.8);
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
        size={side < 230 && !wide ? 12 : 16}
        allowFontScaling={false}
        style={styles.note}
      >
        {clockNote(run, state)}
      </Text>
      {wide && <Meter share={state.share} tone="onHero" style={styles.meter} />}
    </View>
  );
};

/** The phase in words over the clock, both as large as the free space allows. */
const Dial = ({ run, phase, wide }) => {
  const { t } = useTranslation();
  const [{ width, height }, setSpace] = useState({ width: 280, height: 280 });
  const wordSize = Math.min(54, Math.round(height / 8));
  const word = (isPaused(run) && 'paused') || (run.finishedAt && isCapped(sessionOfRun(run)) && 'capped') || phase;
  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.height > 100 && setSpace(layout)} style={styles.space}>
      <View style={[StyleSheet.absoluteFill, styles.dial]}>
        <Text
          role="heading"
          aria-live="polite"
          variant="figure"
          tone="onHero"
          size={wordSize}
          allowFontScaling={false}
          style={styles.word}
        >
          {t(`timer.phases.${word}`)}
        </Text>
        <Clock run={run} wide={wide} width={width - 16} height={height - wordSize * (wide ? 1.2 : 1.7)} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  space: { flex: 1 },
  dial: { alignItems: 'center', justifyContent: 'space-evenly' },
  centre: { alignItems: 'center', justifyContent: 'center' },
  word: { letterSpacing: 3, textTransform: 'uppercase' },
  note: { minHeight: 19 },
  meter: { alignSelf: 'stretch', marginTop: 10 },
});

export default Dial;
