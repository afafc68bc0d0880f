import { useEffect, useState } from 'react';
import { useOnline } from './server';

const STALLED_MS = 1000;

/** Reads `query` again as something that starts from it opens, however young its copy: an event may have been missed. */
export const useReadAgain = ({ refetch }, enabled = true) =>
  useEffect(() => {
    if (enabled) refetch();
  }, [refetch, enabled]);

/** The same, and true while the answer is worth waiting for, so never offline and not for long on a stalled network. */
export const useIsReadingAgain = ({ refetch }) => {
  const online = useOnline();
  const [isWaiting, setWaiting] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setWaiting(false), STALLED_MS);
    refetch().then(() => setWaiting(false));
    return () => clearTimeout(timeout);
  }, [refetch]);
  return online && isWaiting;
};
