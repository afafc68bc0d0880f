import { useDeferredValue } from 'react';

/** Mounts its children just after what is round them, so that a screen or a sheet starts to open at once. */
const AfterFirstFrame = ({ unless = false, children }) => useDeferredValue(true, unless) && children;

export default AfterFirstFrame;
