import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for good, which calls the latest handler. What is given it needs no redrawing. */
export function useSteady<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...args) => latest.current(...args), []);
}
