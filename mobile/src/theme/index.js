import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, faceColors, lightColors } from './palette';
import { fonts, type } from './type';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

// Tints are opaque, so text on one keeps its contrast whatever lies beneath.
const blend = (color, ground, share) => {
  const under = channels(ground);
  return `rgb(${channels(color).map((value, index) => Math.round(value * share + under[index] * (1 - share)))})`;
};

const buildTheme = (dark, colors) => ({
  dark,
  colors,
  tints: Object.fromEntries(
    Object.entries(colors).map(([tone, color]) => {
      const tint = (share) => blend(color, colors.surface, share);
      return [tone, { wash: tint(0.05), soft: tint(0.12), edge: tint(0.28) }];
    }),
  ),
  faceColors,
  fonts,
  type,
  radii: { sheet: 24, chip: 20, panel: 16, card: 14, tile: 12, button: 10 },
  space: { page: 16, cards: 10 },
});

export const themes = { light: buildTheme(false, lightColors), dark: buildTheme(true, darkColors) };

export const ThemeContext = createContext(themes.light);

export const useTheme = () => useContext(ThemeContext);

/** Gives a `useStyles` hook whose sheet is built once per theme. */
export const themedStyles = (describe) => {
  const sheets = new Map();
  const useStyles = () => {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
  return useStyles;
};

/** Gives a function from a few plain values to their style, which is built once, so that drawing only looks it up. */
export const styleVariants = (describe) => {
  const built = new Map();
  return (...values) => {
    const key = values.join();
    if (!built.has(key)) built.set(key, StyleSheet.create({ style: describe(...values) }).style);
    return built.get(key);
  };
};
