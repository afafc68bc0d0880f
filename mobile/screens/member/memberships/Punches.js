import { StyleSheet, View } from 'react-native';
import { Meter, Row } from '../../../components';
import { useTheme } from '../../../src/theme';

const MOST_PUNCHES = 20;

/** A punch card: a free class is filled, a reserved one outlined and a used one faint. */
const Punches = ({ membership: { classCount, classesLeft, reserved }, tone }) => {
  const { colors } = useTheme();
  const total = Math.max(classCount, classesLeft);
  if (total > MOST_PUNCHES) return <Meter share={classesLeft / total} tone={tone} />;

  const lookOf = (index) => {
    if (index < classesLeft - reserved) return { backgroundColor: colors[tone] };
    if (index < classesLeft) return { borderWidth: 2, borderColor: colors[tone] };
    return { backgroundColor: tone === 'onHero' ? colors.heroGlass : colors.line };
  };

  return (
    <Row gap={4} aria-hidden>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.punch, lookOf(index)]} />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ punch: { flex: 1, height: 10, borderRadius: 5 } });

export default Punches;
