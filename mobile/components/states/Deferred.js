import { useDeferredValue } from 'react';

/** Draws its children just after the rest, so that what was tapped answers first. Not for anything typed into. */
const Deferred = ({ children }) => useDeferredValue(children);

export default Deferred;
