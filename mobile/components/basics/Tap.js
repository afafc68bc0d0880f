import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it has a role, and shows that it is pressed or disabled. */
const Tap = ({ label, disabled, style, ...rest }) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
    {...rest}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.42 } });

export default Tap;
