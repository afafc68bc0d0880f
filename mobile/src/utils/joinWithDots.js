/** The parts that there are, as one line. */
export const joinWithDots = (...parts) => parts.filter(Boolean).join(' · ');
