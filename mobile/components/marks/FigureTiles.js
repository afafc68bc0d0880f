import { View } from 'react-native';
import { themedStyles } from '../../src/theme';
import Text from '../basics/Text';

/** Equal tiles of `figures` ({value, label}). */
const FigureTiles = ({ figures }) => {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value ?? '–'}`} style={styles.tile}>
          <Text variant="figure" tone="highlight" size={28} lines={1}>
            {value ?? '–'}
          </Text>
          <Text variant="meta" tone="inkFaint" size={figures.length > 3 ? 11 : 12} center maxFontSizeMultiplier={1.25}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  tiles: { flexDirection: 'row', gap: 8 },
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
}));

export default FigureTiles;
