import { nativePasskeyAuthenticator, type PasskeyAuthenticator } from '../../src/device/passkey-authenticator';

function handleCancellation(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotAllowedError') {
    return null;
  }
  throw error;
}

/** The passkey library calls WebAuthn in a browser, which accepts the host name `localhost` but no IP address. */
export const browserPasskeyAuthenticator: PasskeyAuthenticator = {
  isSupported: () => location.hostname === 'localhost',
  createCredential: (options) => nativePasskeyAuthenticator.createCredential(options).catch(handleCancellation),
  getCredential: (options) => nativePasskeyAuthenticator.getCredential(options).catch(handleCancellation),
};
