import type { DeviceSecurity } from '../../src/device/device-security';
import { showDevPrompt } from '../dev-prompt';

/** A browser has neither biometrics nor an app switcher. */
export const fakeDeviceSecurity: DeviceSecurity = {
  async verifyUser(message) {
    const choice = await showDevPrompt({ title: 'Test biometrics', message, choices: ['Match', 'No match'] });
    return choice === 'Match' ? 'verified' : 'failed';
  },
  setPreviewHidden: () => Promise.resolve(),
};
