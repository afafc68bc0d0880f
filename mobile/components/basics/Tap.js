import { Pressable, StyleSheet } from 'react-native';
import useTapPause from '../taps/useTapPause';

/**
 * The base of every control: it has a role, and shows that it is pressed or disabled. When it comes under the last
 * tap, or its `meaning` changes there, it is disabled for a moment without looking so.
 */
const Tap = ({ label, meaning, disabled, onPress, style, ...rest }) => {
  const { ref, isPaused, handlePress } = useTapPause(meaning, onPress);
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={label}
      disabled={isPaused || disabled}
      onPress={handlePress}
      style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.42 } });

export default Tap;
