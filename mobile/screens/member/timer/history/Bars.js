import { ScrollView, View } from 'react-native';
import { Text } from '../../../../components';
import { themedStyles } from '../../../../src/theme';

const TALLEST = 58;

/** A bar for each of `bars`, { name, value, text }. The first whose value is `best` is green. */
const Bars = ({ bars, best }) => {
  const styles = useStyles();
  const values = bars.map(({ value }) => value);
  const bestIndex = values.indexOf(best);
  const most = Math.max(...values, 1);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.bars}
    >
      {bars.map(({ name, value, text }, index) => (
        <View key={index} accessible role="img" aria-label={`${name}: ${text}`} style={styles.column}>
          <Text variant="meta" tone="inkFaint">
            {text}
          </Text>
          <View style={[styles.bar, index === bestIndex && styles.best, { height: (TALLEST * value) / most }]} />
          <Text variant="meta" tone="inkFaint">
            {index + 1}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  bleed: { marginHorizontal: -14 },
  bars: { flexGrow: 1, alignItems: 'flex-end', gap: 7, paddingHorizontal: 14 },
  column: { flexGrow: 1, minWidth: 34, maxWidth: 110, alignItems: 'center', gap: 3 },
  bar: { alignSelf: 'stretch', minHeight: 4, borderRadius: 6, backgroundColor: colors.highlight },
  best: { backgroundColor: colors.positive },
}));

export default Bars;
