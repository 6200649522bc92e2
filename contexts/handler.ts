import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the latest `handler`, so that what holds it need not render again. */
export function useHandler<Args extends unknown[], Result = void>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
