import { formatDuration } from '@kettlehour/rules/typed';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../../components';
import { themedStyles } from '../../../../src/theme';
import { lapContext } from '../../../../src/utils/timerText';

const TALLEST = 58;

/** A bar for each round, with the fastest in green. */
const SplitBars = ({ session }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { splits } = session;
  const fastest = splits.indexOf(Math.min(...splits));
  const slowestSec = Math.max(...splits, 1);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.bars}
    >
      {splits.map((seconds, index) => {
        const time = formatDuration(seconds);
        const label = t('timer.history.split', { number: index + 1, time, context: lapContext(session) });
        return (
          <View key={index} accessible role="img" aria-label={label} style={styles.split}>
            <Text variant="meta" tone="inkFaint">
              {time}
            </Text>
            <View
              style={[styles.bar, index === fastest && styles.fastest, { height: (TALLEST * seconds) / slowestSec }]}
            />
            <Text variant="meta" tone="inkFaint">
              {index + 1}
            </Text>
          </View>
        );
      })}
    </ScrollView>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  bleed: { marginHorizontal: -14 },
  bars: { flexGrow: 1, alignItems: 'flex-end', gap: 7, paddingHorizontal: 14 },
  split: { flexGrow: 1, minWidth: 34, maxWidth: 110, alignItems: 'center', gap: 3 },
  bar: { alignSelf: 'stretch', minHeight: 4, borderRadius: 6, backgroundColor: colors.highlight },
  fastest: { backgroundColor: colors.positive },
}));

export default SplitBars;
