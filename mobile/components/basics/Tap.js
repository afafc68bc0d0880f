import { Pressable, StyleSheet } from 'react-native';
import useTapPause from '../taps/useTapPause';

// `onPressIn` reads ahead, which a finger that only flicks the list must not set off. Browsers wait as long.
const PRESS_DELAY_MS = 50;

/**
 * The base of every control: it has a role, and shows that it is pressed or disabled. When it comes under the last
 * tap, or its `meaning` changes there, it is disabled for a moment without looking so.
 */
const Tap = ({ label, meaning, disabled, onPress, style, ...rest }) => {
  const { ref, isPaused, handlePress } = useTapPause(meaning, disabled ? undefined : onPress);
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={label}
      disabled={isPaused || disabled}
      onPress={handlePress}
      unstable_pressDelay={rest.onPressIn && PRESS_DELAY_MS}
      style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.42 } });

export default Tap;
