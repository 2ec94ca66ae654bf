import { type ReactNode, useDeferredValue } from 'react';

/** Mounts cards that start off screen in a later, interruptible render, so that the visible ones appear first. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady && children;
}
