import { describe, expect, it } from 'vitest';

import { parseRelyingParty } from './relying-party';

const APPLE_SETTINGS = { PASSKEY_DOMAIN: 'example.com', PASSKEY_APPLE_APP_ID: 'ABCDE12345.com.example.app' };

describe('parseRelyingParty', () => {
  it('returns null without settings', () => {
    expect(parseRelyingParty({})).toBeNull();
  });

  it('derives an origin from each Android fingerprint', () => {
    const { origins } = parseRelyingParty({
      PASSKEY_DOMAIN: 'example.com',
      PASSKEY_ANDROID_PACKAGE_NAME: 'com.example.app',
      PASSKEY_ANDROID_FINGERPRINTS: `${'00:'.repeat(31)}00, ${'ff:'.repeat(31)}ff`,
    });

    expect(origins).toEqual([
      'https://example.com',
      'android:apk-key-hash:AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA',
      'android:apk-key-hash:__________________________________________8',
    ]);
  });

  it.each([
    [{ PASSKEY_DOMAIN: undefined }, 'PASSKEY_DOMAIN is a required field'],
    [{ PASSKEY_DOMAIN: 'https://example.com' }, 'must be a domain without a scheme or port'],
    [{ PASSKEY_DOMAIN: 'localhost' }, 'must be a domain'],
    [{ PASSKEY_DOMAIN: '192.0.2.1' }, 'must be a domain'],
    [{ PASSKEY_APPLE_APP_ID: undefined }, 'PASSKEY_DOMAIN requires'],
    [{ PASSKEY_APPLE_APP_ID: 'com.example.app' }, '<team id>.<bundle id>'],
    [{ PASSKEY_ANDROID_PACKAGE_NAME: 'com.example.app' }, 'PASSKEY_ANDROID_FINGERPRINTS is a required field'],
    [{ PASSKEY_ANDROID_FINGERPRINTS: `${'00:'.repeat(19)}00` }, 'must be SHA-256 fingerprints'],
  ])('rejects %o', (overrides, expectedMessage) => {
    expect(() => parseRelyingParty({ ...APPLE_SETTINGS, ...overrides })).toThrow(expectedMessage);
  });
});
