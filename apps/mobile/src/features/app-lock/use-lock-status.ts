import { inRange } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

/** `covered` hides the contents in the background, so that they cannot flash before the app locks on its return. */
type LockStatus = 'unlocked' | 'covered' | 'locked';

// Android's pickers, permission prompts and share sheet also send the app to the background.
const GRACE_PERIOD_MS = 60_000;

/** The app starts locked when `isEnabled`. Enabling the lock later does not lock it. */
export function useLockStatus(isEnabled: boolean): { status: LockStatus; unlockApp: () => void } {
  const [status, setStatus] = useState<LockStatus>(isEnabled ? 'locked' : 'unlocked');

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let backgroundedAt = 0;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        backgroundedAt = Date.now();
        Keyboard.dismiss();
        setStatus((current) => (current === 'unlocked' ? 'covered' : current));
      } else if (appState === 'active') {
        const statusOnReturn = inRange(Date.now() - backgroundedAt, 0, GRACE_PERIOD_MS) ? 'unlocked' : 'locked';
        setStatus((current) => (current === 'covered' ? statusOnReturn : current));
      }
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return { status, unlockApp: () => setStatus('unlocked') };
}
