import { once } from 'es-toolkit';
import { requireOptionalNativeModule } from 'expo';

type LaunchActionModule = { getLatestActionId: () => string | null };

/**
 * Returns the quick action that launched the app on iOS. Under the scene life cycle it arrives before JavaScript can
 * listen, so expo-quick-actions loses it; `modules/launch-action` keeps it. It is read once, because the library
 * reports every later action.
 */
export const getIosLaunchAction = once((): { id: string } | null => {
  const id = requireOptionalNativeModule<LaunchActionModule>('LaunchAction')?.getLatestActionId();
  return id ? { id } : null;
});
