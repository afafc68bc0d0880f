import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useRendererProps } from '../../src/services/ServicesContext';

const TURN_DISTANCE = 48;

/** Calls `onTurn` with 1 for a swipe to the left and -1 to the right. */
const SwipePages = ({ onTurn, children }) => {
  const shift = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateX: shift.value }] }));
  const rendererProps = useRendererProps('sidewaysSwipe');
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => shift.set(translationX / 2))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) < TURN_DISTANCE) return;
      const step = -Math.sign(translationX);
      shift.set(step * TURN_DISTANCE);
      onTurn(step);
    })
    .onFinalize(() => shift.set(withTiming(0, { duration: 160 })));
  return (
    <GestureDetector gesture={swipe} {...rendererProps}>
      <Animated.View style={follow}>{children}</Animated.View>
    </GestureDetector>
  );
};

export default SwipePages;
