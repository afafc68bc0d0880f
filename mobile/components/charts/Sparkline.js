import { StyleSheet, View } from 'react-native';
import { useTrend } from './useTrend';

const HEIGHT = 56;

/** A TrendGraph's line alone, for a card that says its figures in words. */
const Sparkline = (trend) => {
  const { line, measured } = useTrend({ ...trend, height: HEIGHT });
  return (
    <View aria-hidden {...measured} style={styles.plot}>
      <View style={StyleSheet.absoluteFill}>{line}</View>
    </View>
  );
};

const styles = StyleSheet.create({ plot: { height: HEIGHT, marginTop: 6 } });

export default Sparkline;
