import { useEffect, useState } from 'react';
import { useOnline } from './server';

const STALLED_MS = 1000;

/** True from the moment that a wait for the server has lasted too long to hold a screen back. */
export const useHasStalled = (isWaiting) => {
  const [hasStalled, setStalled] = useState(false);
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timeout = setTimeout(() => setStalled(true), STALLED_MS);
    return () => clearTimeout(timeout);
  }, [isWaiting]);
  return hasStalled;
};

/** Reads `query` again as something that starts from it opens, however young its copy: an event may have been missed. */
export const useReadAgain = ({ refetch }, enabled = true) =>
  useEffect(() => {
    if (enabled) refetch();
  }, [refetch, enabled]);

/** The same, and true while the answer is worth waiting for, so never offline and not for long on a stalled network. */
export const useIsReadingAgain = ({ refetch }) => {
  const online = useOnline();
  const [isWaiting, setWaiting] = useState(true);
  const hasStalled = useHasStalled(isWaiting);
  useEffect(() => void refetch().then(() => setWaiting(false)), [refetch]);
  return online && isWaiting && !hasStalled;
};
