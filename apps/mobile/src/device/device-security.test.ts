import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { nativeDeviceSecurity } from './device-security';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

describe('nativeDeviceSecurity', () => {
  it.each([
    ['SECRET', true, 'verified'],
    ['SECRET', false, 'failed'],
    ['NONE', false, 'unavailable'],
  ])('maps the level %s with success %s to %s', async (level, success, expected) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
    authenticateAsync.mockResolvedValue({ success });

    expect(await nativeDeviceSecurity.verifyUser('Unlock')).toBe(expected);
  });

  it("hides the preview by the platform's own means", async () => {
    await nativeDeviceSecurity.setPreviewHidden(true);

    expect(
      Platform.select({ ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }),
    ).toHaveBeenCalled();
  });
});
