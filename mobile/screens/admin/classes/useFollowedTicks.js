import { useEffect, useRef } from 'react';

/** Brings what others tick or untick in the `stored` list into a field that was edited, so that saving undoes none of it. */
export const useFollowedTicks = ({ getValues, setValue }, name, stored) => {
  const followed = useRef(stored);
  useEffect(() => {
    const before = followed.current;
    followed.current = stored;
    if (!before || String(before) === String(stored)) return;
    const kept = getValues(name).filter((tick) => stored.includes(tick) || !before.includes(tick));
    const ticked = stored.filter((tick) => !before.includes(tick));
    setValue(name, [...new Set([...kept, ...ticked])].sort(), { shouldDirty: true });
  }, [getValues, setValue, name, stored]);
};
