import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../../../src/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SWEEP = { duration: 260 };

/** Filled clockwise from the top to `share`, from 0 to 1. */
const Ring = ({ size, share }) => {
  const { colors } = useTheme();
  const strokeWidth = Math.round(size / 24);
  const r = (size - strokeWidth) / 2;
  const round = 2 * Math.PI * r;
  const circle = { cx: size / 2, cy: size / 2, r, strokeWidth, fill: 'none' };

  const shown = useSharedValue(share);
  useEffect(() => shown.set(withTiming(share, SWEEP)), [shown, share]);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: round * (1 - shown.value) }), [round, shown]);

  return (
    <Svg aria-hidden width={size} height={size} style={styles.ring}>
      <Circle {...circle} stroke={colors.phaseShade} />
      <AnimatedCircle
        {...circle}
        stroke={colors.onHero}
        strokeLinecap="round"
        strokeDasharray={`${round} ${round}`}
        animatedProps={arc}
      />
    </Svg>
  );
};

const styles = StyleSheet.create({ ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] } });

export default memo(Ring);
