import { themes } from './index';

const recolour = (theme, colors) => ({ ...theme, colors: { ...theme.colors, ...colors } });

/** A card has its own theme, so it looks the same whether the phone is light or dark. */
export const cardThemes = {
  violet: recolour(themes.dark, {
    canvas: '#22006e',
    ink: '#ffffff',
    inkSoft: '#e4d6ff',
    brand: '#ffffff',
    highlight: '#005cc4',
    gold: '#ffc933',
    silver: '#d0d5dd',
    bronze: '#e8965a',
  }),
  knurl: recolour(themes.dark, { ink: '#ffffff', inkSoft: '#d1d1d6', brand: '#c79bff', line: '#ffffff12' }),
  chalk: recolour(themes.light, { canvas: '#f5f2ea' }),
};
