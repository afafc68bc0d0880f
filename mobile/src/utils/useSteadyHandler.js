import { useCallback, useLayoutEffect, useRef } from 'react';

/** The same function at each render, which calls the latest `handler`. */
export const useSteadyHandler = (handler) => {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((event) => latest.current(event), []);
};
