import { tapControl } from './actions';

export async function completeOnboarding(page) {
  await tapControl(page, 'Continue with USD');
  await tapControl(page, 'Skip for now');
}

/** Opens Settings from Home, then the control with this name. */
export async function openSettings(page, controlName) {
  await tapControl(page, 'Settings');
  await tapControl(page, controlName);
}

/** Gives the page Chromium's virtual authenticator, which approves each passkey prompt. */
export async function addVirtualAuthenticator(page) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('WebAuthn.enable');
  await devToolsSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
