import { useCallback, useEffect, useRef } from 'react';

/** The longest pause between the halves of a double tap. */
export const DOUBLE_TAP_MS = 250;

/** Holds a tap back until it can no longer become a double tap. A later tap takes its place. */
export function useHeldTap<Touch extends unknown[]>(
  onTap: (...touch: Touch) => void,
): { holdTap: (...touch: Touch) => void; dropTap: () => void } {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const dropTap = useCallback(() => clearTimeout(timer.current), []);
  const holdTap = useCallback(
    (...touch: Touch) => {
      dropTap();
      timer.current = setTimeout(() => onTap(...touch), DOUBLE_TAP_MS);
    },
    [dropTap, onTap],
  );
  useEffect(() => dropTap, [dropTap]);
  return { holdTap, dropTap };
}
