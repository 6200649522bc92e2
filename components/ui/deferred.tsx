import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts its children after what surrounds them, in a render that React spreads over frames. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
