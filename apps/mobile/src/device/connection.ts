import { isEqual } from 'es-toolkit';
import { addNetworkStateListener, type NetworkState } from 'expo-network';

/** Ignores a repeated state, which Android reports for each change of signal strength. Returns the unsubscribe function. */
export function subscribeToConnectionChanges(onChange: () => void): () => void {
  let previousState: NetworkState | undefined;
  const subscription = addNetworkStateListener((state) => {
    if (!isEqual(state, previousState)) {
      previousState = state;
      onChange();
    }
  });
  return () => subscription.remove();
}
