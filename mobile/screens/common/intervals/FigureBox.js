import { useState } from 'react';
import { TextInput } from 'react-native';
import { themedStyles, useTheme } from '../../../src/theme';

/** A time or a count in large figures, typed in place. */
const FigureBox = ({ label, value, isCount, invalid, onBlur, style, ...input }) => {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const handleBlur = () => {
    setFocused(false);
    onBlur();
  };
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      placeholderTextColor={colors.inkFaint}
      keyboardType={isCount ? 'number-pad' : 'decimal-pad'}
      keyboardAppearance={dark ? 'dark' : 'light'}
      enterKeyHint="done"
      autoCorrect={false}
      allowFontScaling={false}
      selectTextOnFocus
      onFocus={() => setFocused(true)}
      onBlur={handleBlur}
      style={[
        styles.input,
        style,
        value.length > 5 && styles.long,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
      {...input}
    />
  );
};

const useStyles = themedStyles(({ colors, fonts, radii }) => ({
  input: {
    width: 66,
    height: 44,
    padding: 0,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
    fontFamily: fonts.figure,
    fontSize: 27,
    textAlign: 'center',
    color: colors.ink,
  },
  long: { fontSize: 21 },
  focused: { borderColor: colors.highlight },
  invalid: { borderColor: colors.danger },
}));

export default FigureBox;
