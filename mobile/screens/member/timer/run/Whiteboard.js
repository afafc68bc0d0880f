import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Text } from '../../../../components';
import { useWords } from '../../../../src/i18n/words';
import { themedStyles } from '../../../../src/theme';

const SIZES = [56, 48, 42, 36, 32, 28, 25];
const SMALLEST = 22;
const SMALLEST_FROM_AFAR = 32;
const PADDING = 14;

// In the figure face, as shares of its size.
const LETTER_WIDTH = 0.44;
const LINE_HEIGHT = 1.18;
const GAP = 0.25;

// A movement reads best on one line, unless that is too small from afar. Broken ones get a gap between them.
const fit = (lines, { width, height }) => {
  const rowsAt = (size) =>
    lines.reduce((rows, { length }) => rows + (Math.ceil((length * size * LETTER_WIDTH) / width) || 1), 0);
  const isWhole = (size) => rowsAt(size) === lines.length;
  const gapAt = (size) => (isWhole(size) ? 0 : size * GAP);
  const heightAt = (size) => rowsAt(size) * size * LINE_HEIGHT + (lines.length - 1) * gapAt(size);
  const fitting = SIZES.filter((size) => heightAt(size) <= height);
  const best = fitting.find((size) => isWhole(size) && size >= SMALLEST_FROM_AFAR) ?? fitting[0] ?? SMALLEST;
  return { size: best, gap: gapAt(best) };
};

/** The workout's text, as large as fits. A long one scrolls. */
const Whiteboard = ({ text }) => {
  const t = useWords();
  const styles = useStyles();
  const [space, setSpace] = useState({ width: 280, height: 200 });
  const lines = text.split('\n');
  const { size, gap } = fit(lines, space);
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSpace({ width: layout.width - 2 * PADDING, height: layout.height - 2 * PADDING });
  return (
    <ScrollView
      role="region"
      aria-label={t('timer.run.text')}
      tabIndex={0}
      onLayout={handleLayout}
      style={styles.board}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {lines.map((line, index) => (
        <Text key={index} variant="figure" tone="onHero" size={size} allowFontScaling={false}>
          {line || ' '}
        </Text>
      ))}
    </ScrollView>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  board: { flex: 1, borderRadius: radii.panel, backgroundColor: colors.phaseShade },
  content: { flexGrow: 1, justifyContent: 'center', padding: PADDING },
}));

export default Whiteboard;
