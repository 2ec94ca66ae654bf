import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a later, interruptible render, so that the tap that opens a screen is answered at once. */
export function DeferredContent({ fallback, children }: { fallback?: ReactNode; children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : fallback;
}
