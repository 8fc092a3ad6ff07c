import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a second, interruptible render. For content below the fold, so that a screen opens sooner. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
