import { useShallow } from 'zustand/react/shallow';

/** The same array for as long as it has the same items. */
export const useSteady = (list) => useShallow((same) => same)(list);
