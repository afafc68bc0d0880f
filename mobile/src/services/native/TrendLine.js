import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

const DOT_SIZE = 10;
// The chart clips at its edges, so it is drawn this much larger all round.
const BLEED = 4;
// It also draws its line this far above where its own axis would be.
const CHART_LIFT = 1;

const TrendLine = ({ width, height, points, color, dotFill, showDots }) => {
  const chartHeight = height + 2 * BLEED;
  // Given each point's x, the chart would print it, so it gets the gap to the next. Its tint goes by the mean gap.
  const data = points.map(({ x, y }, index) => ({
    value: height + BLEED - CHART_LIFT - y,
    spacing: (points[index + 1]?.x ?? x) - x,
  }));

  return (
    <View pointerEvents="none" style={{ width, height }}>
      {points.length > 1 && (
        <View style={styles.chart}>
          <LineChart
            areaChart
            disableScroll
            hideAxesAndRules
            hideDataPoints
            data={data}
            width={width + 2 * BLEED}
            height={chartHeight}
            maxValue={chartHeight}
            spacing={(points.at(-1).x - points[0].x) / (points.length - 1)}
            initialSpacing={BLEED + points[0].x}
            endSpacing={BLEED}
            overflowBottom={0}
            xAxisThickness={0}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            thickness={3}
            color={color}
            startFillColor={color}
            endFillColor={color}
            startOpacity={0.24}
            endOpacity={0.02}
          />
        </View>
      )}
      {showDots &&
        points.map(({ x, y }, index) => (
          <View key={index} style={[styles.dot, { left: x, top: y, borderColor: color, backgroundColor: dotFill }]} />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { position: 'absolute', top: -BLEED, left: -BLEED, right: -BLEED },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2.5,
  },
});

export default TrendLine;
