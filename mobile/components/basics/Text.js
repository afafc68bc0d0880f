import { keepTimesWhole } from '@kettlehour/rules/formats';
import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { styleVariants, useTheme } from '../../src/theme';
import { type } from '../../src/theme/type';

const LARGE_FACES = ['figure', 'title', 'sheetTitle'];

/** `variant` names a face in theme/type.js and `tone` a colour. `grow` takes the free width of a row. */
const Text = ({ variant = 'body', tone = 'ink', size, center, grow, lines, style, children, ...rest }) => {
  const face = faceStyle(variant, useTheme().colors[tone], size, center, grow);
  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={LARGE_FACES.includes(variant) ? 1.2 : 1.6}
      style={style ? [face, style] : face}
      {...rest}
    >
      {typeof children === 'string' ? keepTimesWhole(children) : children}
    </NativeText>
  );
};

const faceStyle = styleVariants((variant, color, size, center, grow) => ({
  ...type[variant],
  color,
  ...(size && { fontSize: size, lineHeight: Math.round(size * 1.18) }),
  ...(center && { textAlign: 'center' }),
  ...(grow && { flex: 1 }),
}));

export default memo(Text);
