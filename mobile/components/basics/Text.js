import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { themedStyles, useTheme } from '../../src/theme';

const LARGE_FACES = ['figure', 'title', 'sheetTitle'];

/** `variant` names a face in theme/type.js and `tone` a colour. `grow` takes the free width of a row. */
const Text = ({ variant = 'body', tone = 'ink', size, center, grow, lines, style, ...rest }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={LARGE_FACES.includes(variant) ? 1.2 : 1.6}
      style={[
        styles[variant],
        { color: colors[tone] },
        size && { fontSize: size, lineHeight: Math.round(size * 1.18) },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
};

const useStyles = themedStyles(({ type }) => ({ ...type, center: { textAlign: 'center' }, grow: { flex: 1 } }));

export default memo(Text);
