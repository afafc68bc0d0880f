import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useRendererProps } from '../../../src/services/ServicesContext';

const AWAY_DISTANCE = 96;
// A flick counts for where it would be this many seconds later.
const FLICK_SEC = 0.1;
const GLIDE = { duration: 160 };

const SwipeAway = ({ onGone, children }) => {
  const { width } = useWindowDimensions();
  const shift = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(shift.value) / width,
    transform: [{ translateX: shift.value }],
  }));

  const rendererProps = useRendererProps('sidewaysSwipe');
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => shift.set(translationX))
    .onEnd(({ translationX, velocityX }, finished) => {
      const reach = translationX + velocityX * FLICK_SEC;
      const isAway = finished && reach * Math.sign(translationX) >= AWAY_DISTANCE;
      shift.set(withTiming(isAway ? Math.sign(reach) * width : 0, GLIDE));
      if (isAway) setTimeout(onGone, GLIDE.duration);
    });

  return (
    <GestureDetector gesture={swipe} {...rendererProps}>
      <Animated.View style={follow}>{children}</Animated.View>
    </GestureDetector>
  );
};

export default SwipeAway;
