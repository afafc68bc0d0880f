import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../src/theme';
import { CARD_SIZE } from './cardSize';

// Keeps a contrast of 4.5 for the text even over a white photo.
const SHADE = 0.72;
const FADE = 110;

/** Darkens a photo behind the words, and leaves it clear in the opening between them. */
const PhotoShade = ({ opening: { y, height } }) => {
  const id = useId();
  const { colors } = useTheme();
  const fade = Math.min(FADE, height / 2);
  const clear = SHADE * (1 - fade / FADE);
  const stops = [
    [y, SHADE],
    [y + fade, clear],
    [y + height - fade, clear],
    [y + height, SHADE],
  ];
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg {...CARD_SIZE}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {stops.map(([at, opacity], index) => (
              <Stop key={index} offset={at / CARD_SIZE.height} stopColor={colors.canvas} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect {...CARD_SIZE} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

export default PhotoShade;
