import { View } from 'react-native';
import { themedStyles } from '../../src/theme';
import Tap from '../basics/Tap';
import Text from '../basics/Text';
import useIsNarrow from '../basics/useIsNarrow';

const SMALL_LABEL = { size: 11, maxFontSizeMultiplier: 1.1 };
const SMALL = { size: 19, maxFontSizeMultiplier: 1 };

/** Equal tiles of `figures` ({value, label}). With `onPress` they are a choice, and one is `chosen`. */
const FigureTiles = ({ figures }) => {
  const styles = useStyles();
  const isChoice = figures.some(({ onPress }) => onPress);
  const Tile = isChoice ? Tap : View;
  const isCrowded = figures.length > 4;
  const hasLongFigure = figures.some(({ value }) => String(value ?? '').length > 6);
  const size = useIsNarrow() && hasLongFigure ? 22 : 28;
  return (
    <View role={isChoice ? 'radiogroup' : undefined} style={[styles.tiles, isCrowded && styles.crowded]}>
      {figures.map(({ value, label, chosen, onPress }) => (
        <Tile
          key={label}
          accessible
          aria-label={`${label}: ${value ?? '–'}`}
          {...(isChoice ? { role: 'radio', 'aria-checked': chosen, onPress } : { role: 'group' })}
          style={[styles.tile, chosen && styles.chosen]}
        >
          <Text variant="figure" tone="highlight" size={size} lines={1} {...(isCrowded && SMALL)}>
            {value ?? '–'}
          </Text>
          <Text
            variant="meta"
            tone="inkFaint"
            size={12}
            center
            maxFontSizeMultiplier={1.25}
            {...(figures.length > 3 && SMALL_LABEL)}
          >
            {label}
          </Text>
        </Tile>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors, tints, radii }) => ({
  tiles: { flexDirection: 'row', gap: 8 },
  crowded: { gap: 5 },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 9,
    paddingBottom: 12,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.highlight, backgroundColor: tints.highlight.wash },
}));

export default FigureTiles;
