import { Text } from 'react-native';
import { useTheme } from '../../../../src/theme';
import { TEXT_WIDTH } from '../cardSize';
import { fitText, LINE_HEIGHT } from '../fitText';

// A card is a picture, so the system's text size must not move it.
const Lettering = ({ font, tone, center, face, style, children }) => {
  const { colors, fonts } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[{ fontFamily: fonts[font], color: colors[tone] }, center && { textAlign: 'center' }, face, style]}
    >
      {children}
    </Text>
  );
};

/** Condensed capitals at `size`, or smaller when they would overflow `width` and `height`. */
export const Headline = ({ size, width = TEXT_WIDTH, height, tone = 'ink', keepCase, ...rest }) => {
  const fontSize = fitText(String(rest.children), { size, width, height });
  const face = {
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT),
    maxWidth: width,
    textTransform: keepCase ? 'none' : 'uppercase',
  };
  return <Lettering font="figure" tone={tone} face={face} {...rest} />;
};

export const Label = ({ size = 16, tone = 'inkSoft', ...rest }) => {
  const face = { fontSize: size, lineHeight: size + 6, letterSpacing: size / 9, textTransform: 'uppercase' };
  return <Lettering font="bold" tone={tone} face={face} {...rest} />;
};

export const Sentence = ({ font = 'regular', tone = 'inkSoft', ...rest }) => (
  <Lettering font={font} tone={tone} face={{ fontSize: 20, lineHeight: 28 }} {...rest} />
);
