import { create } from 'zustand';

/** The outbox entry of the score that was just saved, until it is known to be no PR or has been celebrated. */
export const useNewResult = create(() => ({ writeId: null }));

export const celebrateIfPr = (writeId) => useNewResult.setState({ writeId });

export const endCelebration = () => useNewResult.setState({ writeId: null });
