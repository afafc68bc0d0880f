const LONGEST_WAIT_MS = 1000;

/** Resolves when nothing waits to be drawn or answered. */
export const whenIdle = () =>
  new Promise((resolve) => globalThis.requestIdleCallback(resolve, { timeout: LONGEST_WAIT_MS }));
