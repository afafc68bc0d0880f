// A family per weight and no fontWeight: Android would look for a separate "_bold" file.
export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  heavy: 'Inter-ExtraBold',
  figure: 'BarlowCondensed-Bold',
};

const face = (fontFamily, fontSize, lineHeight, more) => ({ fontFamily, fontSize, lineHeight, ...more });

export const type = {
  title: face(fonts.heavy, 26, 32, { letterSpacing: -0.5 }),
  sheetTitle: face(fonts.heavy, 20, 26, { letterSpacing: -0.3 }),
  section: face(fonts.bold, 17, 22),
  cardTitle: face(fonts.bold, 15, 20),
  action: face(fonts.bold, 14, 18),
  body: face(fonts.regular, 15, 22),
  label: face(fonts.semibold, 13, 18),
  detail: face(fonts.regular, 13, 18),
  meta: face(fonts.regular, 12, 16),
  pill: face(fonts.bold, 11, 14),
  caps: face(fonts.bold, 11, 14, { letterSpacing: 0.7, textTransform: 'uppercase' }),
  figure: face(fonts.figure, 26, 30, { fontVariant: ['tabular-nums'] }),
};
