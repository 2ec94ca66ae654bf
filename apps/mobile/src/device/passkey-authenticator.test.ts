import { Platform } from 'react-native';
import * as Passkeys from 'react-native-passkeys';

import { nativePasskeyAuthenticator } from './passkey-authenticator';

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));

const CANCELLATION = Platform.select({
  ios: { code: 'ERR_USER_CANCELLED', message: 'The operation could not be completed.' },
  android: { code: 'Passkey Get', message: 'UserCancelled' },
});

describe('nativePasskeyAuthenticator', () => {
  it('returns null when the user cancels', async () => {
    Passkeys.get.mockRejectedValue(CANCELLATION);

    expect(await nativePasskeyAuthenticator.getCredential({ challenge: 'abc' })).toBeNull();
  });

  it('propagates any other failure', async () => {
    Passkeys.get.mockRejectedValue(new Error('NotConfigured'));

    await expect(nativePasskeyAuthenticator.getCredential({ challenge: 'abc' })).rejects.toThrow('NotConfigured');
  });
});
