import { MINUTE_MS } from '@kettlehour/rules/time';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// One timer for all, so that a new minute is one redraw.
const listeners = new Set();
let timeout;

const waitForNextMinute = () => {
  clearTimeout(timeout);
  if (listeners.size > 0) timeout = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
};

const tick = () => {
  listeners.forEach((notify) => notify());
  waitForNextMinute();
};

// Timers sleep while the app is in the background.
focusManager.subscribe(tick);

const onEachMinute = (notify) => {
  listeners.add(notify);
  if (listeners.size === 1) tick();
  return () => {
    listeners.delete(notify);
    if (listeners.size === 0) clearTimeout(timeout);
  };
};

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The current minute, in epoch milliseconds. With `select`, a plain value made from it, which redraws only as it changes. */
export const useNow = (select = Number) => useSyncExternalStore(onEachMinute, () => select(thisMinute()));
