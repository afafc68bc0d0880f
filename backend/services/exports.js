import pLimit from 'p-limit';

/** All exports share one connection, a page at a time. A slow download holds its page and nobody's turn. */
export const inTurn = pLimit(1);
