/** The parts that there are, as one line. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
