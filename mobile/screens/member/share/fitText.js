export const LINE_HEIGHT = 1.08;

const SMALLEST_SIZE = 10;
const SPACE_WIDTH = 0.22;

// Upper bounds in ems for Barlow Condensed Bold, then for the wider fonts that stand in for other scripts.
const WIDTHS = [
  [/[I1:.,'’!\u00a0]/, 0.29],
  [/[W@%&ÆŒ]/, 0.78],
  [/[MN]/, 0.56],
  [/[!-\u024f]/, 0.49],
  [/[\u0250-\u1fff]/, 0.8],
  [/./u, 1.25],
];

const widthOf = (word) =>
  Array.from(word).reduce((sum, letter) => sum + WIDTHS.find(([letters]) => letters.test(letter))[1], 0);

const countLines = (wordWidths, lineWidth) => {
  let lines = 1;
  let used = 0;
  for (const width of wordWidths) {
    if (width > lineWidth) return Infinity;
    if (used + width > lineWidth) [lines, used] = [lines + 1, 0];
    used += width + SPACE_WIDTH;
  }
  return lines;
};

/** The largest font size, up to `size`, at which `text` in capitals fits a box, or one line if that has no height. */
export const fitText = (text, { size, width, height = 0 }) => {
  const wordWidths = text.toUpperCase().replace(/-/g, '- ').split(' ').map(widthOf);
  const fits = (fontSize) => {
    const lines = countLines(wordWidths, width / fontSize);
    return lines === 1 || lines * fontSize * LINE_HEIGHT <= height;
  };
  let fitted = size;
  while (fitted > SMALLEST_SIZE && !fits(fitted)) fitted -= 1;
  return fitted;
};
