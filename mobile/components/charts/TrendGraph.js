import { useState } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../src/theme';
import Text from '../basics/Text';
import { nearestSpot } from './layOutTrend';
import { useTrend } from './useTrend';

const HEIGHT = 132;
const AXIS_WIDTH = 40;
const LABEL_WIDTH = 56;
const READOUT_WIDTH = 200;

const AxisLabel = (text) => (
  <Text variant="meta" size={11} tone="inkFaint" lines={1} maxFontSizeMultiplier={1.15} {...text} />
);

const Readout = ({ spot, width, tone, words }) => {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[tone];
  const centred = spot.x - READOUT_WIDTH / 2;
  const left = Math.max(-AXIS_WIDTH, Math.min(centred, width - READOUT_WIDTH));
  return (
    <>
      <View style={[styles.cursor, { left: spot.x }]} />
      <View style={[styles.marker, { left: spot.x, top: spot.y, backgroundColor }]} />
      <View style={[styles.readout, { left, alignItems: left < centred ? 'flex-end' : 'center' }]}>
        <Text variant="pill" size={12} tone="canvas" lines={1} maxFontSizeMultiplier={1.15} style={styles.words}>
          {words}
        </Text>
      </View>
    </>
  );
};

/**
 * `points` ({date, value}, oldest first) on a true time axis, which `from` and `to` may widen. `scale` is decimal,
 * whole, percent or seconds. A touch shows `describe(point)`, `label` is read out, and `empty` shows with no points.
 * A point that is `apart` is a grey dot off the line, which `apartLabel` explains.
 */
const TrendGraph = ({ label, describe, empty, apartLabel, tone = 'brand', ...trend }) => {
  const styles = useStyles();
  const { layout, line, width, measured } = useTrend({ ...trend, tone, height: HEIGHT });
  const [touched, setTouched] = useState(null);
  const shown = layout?.spots.find(({ point }) => point.date === touched?.date && point.value === touched.value);
  const apart = layout?.spots.filter(({ point }) => point.apart) ?? [];

  const handleTouch = ({ nativeEvent: { locationX, locationY } }) =>
    setTouched(layout && nearestSpot(layout.spots, locationX, locationY).point);

  return (
    <View
      accessible
      role="img"
      aria-label={trend.points.length > 0 ? label : empty}
      {...measured}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={styles.plot}
    >
      <View style={styles.drawing}>
        {trend.points.length === 0 && (
          <Text variant="detail" tone="inkFaint" center style={styles.empty}>
            {empty}
          </Text>
        )}
        {layout?.levels.map((level) => (
          <View key={level.value} style={[styles.rule, { top: level.y }]}>
            <AxisLabel style={styles.level}>{level.label}</AxisLabel>
          </View>
        ))}
        {layout?.dates.map((tick) => (
          <AxisLabel key={tick.date} center style={[styles.date, { left: tick.x - LABEL_WIDTH / 2 }]}>
            {tick.label}
          </AxisLabel>
        ))}
        <View>{line}</View>
        {apart.map(({ x, y }) => (
          <View key={x} style={[styles.dot, styles.placed, { left: x, top: y }]} />
        ))}
        {apart.length > 0 && !shown && (
          <View style={styles.legend}>
            <View style={styles.dot} />
            <AxisLabel>{apartLabel}</AxisLabel>
          </View>
        )}
        {shown && <Readout spot={shown} width={width} tone={tone} words={describe(shown.point)} />}
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  plot: { height: HEIGHT, marginTop: 24, marginBottom: 22, marginLeft: AXIS_WIDTH },
  // A touch is measured from the view that it lands on, which must be the plot.
  drawing: { position: 'absolute', width: '100%', height: HEIGHT, pointerEvents: 'none', userSelect: 'none' },
  empty: { marginTop: HEIGHT / 2 - 10, marginLeft: -AXIS_WIDTH },
  rule: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.line },
  level: { position: 'absolute', top: -7, left: -LABEL_WIDTH - 8, width: LABEL_WIDTH, height: 16, textAlign: 'right' },
  date: { position: 'absolute', top: HEIGHT + 9, width: LABEL_WIDTH },
  cursor: { position: 'absolute', top: -10, bottom: 0, width: 1, marginLeft: -0.5, backgroundColor: colors.inkFaint },
  marker: {
    position: 'absolute',
    width: 16,
    height: 16,
    margin: -8,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.inkFaint },
  placed: { position: 'absolute', margin: -4 },
  legend: { position: 'absolute', top: -22, right: 0, flexDirection: 'row', alignItems: 'center', gap: 5 },
  readout: { position: 'absolute', top: -32, width: READOUT_WIDTH },
  words: { paddingHorizontal: 9, paddingVertical: 4, borderRadius: 7, overflow: 'hidden', backgroundColor: colors.ink },
}));

export default TrendGraph;
