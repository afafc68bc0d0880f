import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Text } from '../../../../components';
import { themedStyles } from '../../../../src/theme';

const SIZES = [56, 48, 42, 36, 32, 28, 25];
const SMALLEST = 22;
const PADDING = 14;

// In the figure face, as shares of its size.
const LETTER_WIDTH = 0.44;
const LINE_HEIGHT = 1.18;

// A movement reads best on one line, so text is broken only where no size spares it.
const sizeToFit = (text, { width, height }) => {
  const lines = text.split('\n');
  const rowsAt = (size) =>
    lines.reduce((rows, { length }) => rows + (Math.ceil((length * size * LETTER_WIDTH) / width) || 1), 0);
  const fitting = SIZES.filter((size) => rowsAt(size) * size * LINE_HEIGHT <= height);
  return fitting.find((size) => rowsAt(size) === lines.length) ?? fitting[0] ?? SMALLEST;
};

/** The workout's text, as large as fits. A long one scrolls. */
const Whiteboard = ({ text }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [space, setSpace] = useState({ width: 280, height: 200 });
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSpace({ width: layout.width - 2 * PADDING, height: layout.height - 2 * PADDING });
  return (
    <ScrollView
      role="region"
      aria-label={t('timer.run.text')}
      tabIndex={0}
      onLayout={handleLayout}
      style={styles.board}
      contentContainerStyle={styles.content}
    >
      <Text variant="figure" tone="onHero" size={sizeToFit(text, space)} allowFontScaling={false}>
        {text}
      </Text>
    </ScrollView>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  board: { flex: 1, borderRadius: radii.panel, backgroundColor: colors.phaseShade },
  content: { flexGrow: 1, justifyContent: 'center', padding: PADDING },
}));

export default Whiteboard;
