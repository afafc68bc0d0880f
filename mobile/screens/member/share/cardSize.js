export const IMAGE_SIZE = { width: 1080, height: 1920 };

// Half the image in points, so a phone's 2x or 3x screen draws every pixel of it.
export const CARD_SIZE = { width: 540, height: 960 };

export const CARD_MARGIN = 40;
export const TEXT_WIDTH = CARD_SIZE.width - 2 * CARD_MARGIN;
