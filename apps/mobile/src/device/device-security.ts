import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

export type DeviceSecurity = {
  /** Asks for biometrics, or else the passcode. The result is `unavailable` when the device has neither. */
  verifyUser: (promptMessage: string) => Promise<'verified' | 'failed' | 'unavailable'>;
  /** Hides or shows the app's contents in the app switcher. On Android, hiding them also blocks screenshots. */
  setPreviewHidden: (isHidden: boolean) => Promise<void>;
};

const FULL_BLUR_INTENSITY = 1;

export const nativeDeviceSecurity: DeviceSecurity = {
  async verifyUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'unavailable';
    }
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? 'verified' : 'failed';
  },

  setPreviewHidden(isHidden) {
    if (Platform.OS === 'android') {
      return isHidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
    }
    return isHidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
