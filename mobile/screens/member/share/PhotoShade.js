import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../src/theme';
import { CARD_SIZE } from './cardSize';

// Keeps a contrast of 4.5 for the text even over a white photo.
const SHADE = 0.72;
const EDGE_SHADE = 0.92;
const FADE = 150;
const EASE = [1, 0.88, 0.66, 0.4, 0.19, 0.05, 0];

/** Darkens a photo behind the words, and leaves it clear in the opening between them. */
const PhotoShade = ({ opening: { y, height } }) => {
  const id = useId();
  const { colors } = useTheme();
  const fade = Math.min(FADE, height / 2);
  const clear = SHADE * (1 - fade / FADE);
  const opacities = EASE.map((share) => clear + share * (SHADE - clear));
  const step = fade / (EASE.length - 1);
  const stops = [
    [0, EDGE_SHADE],
    ...opacities.map((opacity, index) => [y + index * step, opacity]),
    ...opacities.map((opacity, index) => [y + height - index * step, opacity]).reverse(),
    [CARD_SIZE.height, EDGE_SHADE],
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
