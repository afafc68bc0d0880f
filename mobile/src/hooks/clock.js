import { MINUTE_MS } from '@kettlehour/rules/time';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const onEachMinute = (notify) => {
  let timeout;
  const tick = () => {
    notify();
    timeout = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  // Timers sleep while the app is in the background.
  const stopWatching = focusManager.subscribe(notify);
  return () => {
    clearTimeout(timeout);
    stopWatching();
  };
};

/** The current minute, in epoch milliseconds. */
export const useNow = () => useSyncExternalStore(onEachMinute, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
