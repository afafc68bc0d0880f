import { useState } from 'react';
import { TextInput } from 'react-native';
import { themedStyles, useTheme } from '../../src/theme';
import Text from '../basics/Text';
import IconButton from '../controls/IconButton';
import FieldBox from './FieldBox';

const verbatim = { autoCapitalize: 'none', autoCorrect: false };

const KEYBOARDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: verbatim,
  url: { ...verbatim, inputMode: 'url' },
  phone: { inputMode: 'tel' },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // For figures among letters, spaces or signs. Android shows its full keyboard, so a plain number takes a pad above.
  punctuated: { ...verbatim, keyboardType: 'numbers-and-punctuation' },
  search: { ...verbatim, inputMode: 'search' },
};

// An iPhone lifts a field over the keyboard by its nearest scroller, which must not be the field itself.
const GROWING = { scrollEnabled: false };

/** A text input outside a form. `keyboard` is a key of KEYBOARDS; `button` holds an IconButton's props. */
const TextBox = ({ label, icon, unit, button, keyboard, invalid, onFocus, onBlur, style, inputStyle, ...input }) => {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const track = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  return (
    <FieldBox icon={icon} focused={focused} invalid={invalid} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.inkFaint}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.6}
        onFocus={track(true, onFocus)}
        onBlur={track(false, onBlur)}
        style={[styles.input, input.multiline && styles.multiline, inputStyle]}
        {...(input.multiline && GROWING)}
        {...KEYBOARDS[keyboard]}
        {...input}
      />
      {unit && (
        <Text variant="label" tone="inkFaint">
          {unit}
        </Text>
      )}
      {button && <IconButton size={20} tone="inkSoft" style={styles.button} {...button} />}
    </FieldBox>
  );
};

const useStyles = themedStyles(({ colors, fonts }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
  },
  multiline: { minHeight: 112, paddingVertical: 13, textAlignVertical: 'top' },
  button: { marginRight: -11 },
}));

export default TextBox;
