import { object, string } from 'yup';

import { ConfigurationError, parseConfig, parseOptionalConfig } from '../../config';

/** The domain to which passkeys are bound, and the apps that may use them. */
export type RelyingParty = {
  domain: string;
  origins: string[];
  appleAppId?: string;
  androidApp?: { packageName: string; fingerprints: string[] };
};

// "app.example.com". The last label is alphabetic, which excludes an IP address.
const DOMAIN_PATTERN = /^([a-z\d-]+\.)+[a-z]{2,}$/;
// "ABCDE12345.com.example.app"
const APPLE_APP_ID_PATTERN = /^[A-Z\d]{10}\.[\w.-]+$/;
// 32 bytes, as keytool prints them: "FA:C6:17:…"
const FINGERPRINT = String.raw`[\dA-F]{2}(:[\dA-F]{2}){31}`;
const FINGERPRINT_LIST_PATTERN = new RegExp(`^${FINGERPRINT}(, ?${FINGERPRINT})*$`);

const domainSchema = object({
  PASSKEY_DOMAIN: string().required().matches(DOMAIN_PATTERN, '${path} must be a domain without a scheme or port'),
});
const appleSchema = object({
  PASSKEY_APPLE_APP_ID: string().required().matches(APPLE_APP_ID_PATTERN, '${path} must be <team id>.<bundle id>'),
});
const androidSchema = object({
  PASSKEY_ANDROID_PACKAGE_NAME: string().required(),
  PASSKEY_ANDROID_FINGERPRINTS: string()
    .required()
    .uppercase()
    .matches(FINGERPRINT_LIST_PATTERN, '${path} must be SHA-256 fingerprints, separated by commas'),
});

function toAndroidOrigin(fingerprint: string): string {
  return `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;
}

/** Returns null when `environment` has no passkey setting. Throws `ConfigurationError` for an incomplete set. */
export function parseRelyingParty(environment: NodeJS.ProcessEnv): RelyingParty | null {
  const apple = parseOptionalConfig(appleSchema, environment);
  const android = parseOptionalConfig(androidSchema, environment);
  if (!apple && !android) {
    if (environment.PASSKEY_DOMAIN) {
      throw new ConfigurationError('PASSKEY_DOMAIN requires PASSKEY_APPLE_APP_ID or the PASSKEY_ANDROID_ settings');
    }
    return null;
  }

  const domain = parseConfig(domainSchema, environment).PASSKEY_DOMAIN;
  const fingerprints = android?.PASSKEY_ANDROID_FINGERPRINTS.split(/, ?/) ?? [];
  return {
    domain,
    origins: [`https://${domain}`, ...fingerprints.map(toAndroidOrigin)],
    appleAppId: apple?.PASSKEY_APPLE_APP_ID,
    androidApp: android ? { packageName: android.PASSKEY_ANDROID_PACKAGE_NAME, fingerprints } : undefined,
  };
}
