import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../src/theme';

/** A bar filled to `share`, from 0 to 1. Say the figure in words beside it. */
const Meter = ({ share, tone = 'highlight', style }) => {
  const { colors } = useTheme();
  const width = `${Math.min(Math.max(share, 0), 1) * 100}%`;
  return (
    <View style={[styles.bar, { backgroundColor: tone === 'onHero' ? colors.heroGlass : colors.line }, style]}>
      <View style={[styles.bar, { width, backgroundColor: colors[tone] }]} />
    </View>
  );
};

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });

export default Meter;
