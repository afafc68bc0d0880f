import { startTransition, useEffect, useState } from 'react';

/**
 * Mounts its children just after what is round them, so that a screen or a sheet starts to open at once. Only those
 * that are `unseen` mount in a transition, which gives way to taps but starts again at every other update.
 */
const AfterFirstFrame = ({ unless = false, unseen = false, children }) => {
  const [isDue, setDue] = useState(unless);
  useEffect(() => {
    if (isDue) return undefined;
    const mount = () => setDue(true);
    const timeout = setTimeout(() => (unseen ? startTransition(mount) : mount()));
    return () => clearTimeout(timeout);
  }, [isDue, unseen]);
  return isDue && children;
};

export default AfterFirstFrame;
