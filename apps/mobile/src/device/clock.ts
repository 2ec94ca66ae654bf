import { AppState } from 'react-native';

const CLOCK_INTERVAL_MS = 30_000;

/** For `useSyncExternalStore`, to derive a value from the time. Timers do not run in the background. */
export function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CLOCK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}
