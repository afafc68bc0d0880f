import { useDeferredValue } from 'react';

/** Mounts its children just after what is round them, so that a screen or a sheet starts to open at once. */
const AfterFirstFrame = ({ children }) => useDeferredValue(true, false) && children;

export default AfterFirstFrame;
