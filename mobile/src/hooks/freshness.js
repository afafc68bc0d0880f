import { useEffect, useState } from 'react';
import { useOnline } from './server';

const STALLED_MS = 1000;

/**
 * Reads `query` again as something that starts from it opens, however young the cached copy is: an event may have been
 * missed. True while the answer is worth waiting for, so never offline and not for long on a stalled network.
 */
export const useReadAgain = ({ refetch }, enabled = true) => {
  const online = useOnline();
  const [isWaiting, setWaiting] = useState(enabled);
  useEffect(() => {
    if (!enabled) return undefined;
    const timeout = setTimeout(() => setWaiting(false), STALLED_MS);
    refetch().then(() => setWaiting(false));
    return () => clearTimeout(timeout);
  }, [refetch, enabled]);
  return online && isWaiting;
};
