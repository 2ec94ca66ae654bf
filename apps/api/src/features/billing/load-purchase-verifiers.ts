import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { type InferType, number, object, string } from 'yup';

import { ConfigurationError, parseOptionalConfig } from '../../config';
import type { PurchaseVerifier, PurchaseVerifiers } from './purchase-verifier';

const appStoreSchema = object({
  APP_STORE_APP_ID: number().integer().positive().required(),
  APP_STORE_BUNDLE_ID: string().required(),
  APP_STORE_ISSUER_ID: string().required(),
  APP_STORE_KEY_ID: string().required(),
  APP_STORE_KEY_FILE: string().required(),
  APP_STORE_ROOT_CERTIFICATE_FILE: string().required(),
});

const googlePlaySchema = object({
  GOOGLE_PLAY_PACKAGE_NAME: string().required(),
  GOOGLE_PLAY_KEY_FILE: string().required(),
  GOOGLE_PLAY_PUSH_AUDIENCE: string().required(),
  GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT: string().required().email(),
});

const serviceAccountSchema = object({ client_email: string().required(), private_key: string().required() }).json();

/** Parses a file at start-up, so that a wrong one is not first noticed at a customer's purchase. */
function parseFile<Result>(filePath: string, description: string, parseBytes: (bytes: Buffer) => Result): Result {
  try {
    return parseBytes(readFileSync(filePath));
  } catch {
    // The cause is omitted, because a parser's error can quote the key.
    throw new ConfigurationError(`"${filePath}" must be a readable file that contains ${description}`);
  }
}

function parsePrivateKey(pem: Buffer | string): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

function parseServiceAccount(bytes: Buffer): { email: string; key: string } {
  const serviceAccount = serviceAccountSchema.validateSync(bytes.toString());
  return { email: serviceAccount.client_email, key: parsePrivateKey(serviceAccount.private_key) };
}

async function loadAppStoreVerifier(config: InferType<typeof appStoreSchema>): Promise<PurchaseVerifier> {
  const settings = {
    appId: config.APP_STORE_APP_ID,
    bundleId: config.APP_STORE_BUNDLE_ID,
    issuerId: config.APP_STORE_ISSUER_ID,
    keyId: config.APP_STORE_KEY_ID,
    privateKey: parseFile(config.APP_STORE_KEY_FILE, 'an In-App Purchase key', parsePrivateKey),
    rootCertificate: parseFile(
      config.APP_STORE_ROOT_CERTIFICATE_FILE,
      "Apple's root certificate",
      (bytes) => new X509Certificate(bytes).raw,
    ),
  };
  const { connectToAppStore, createAppStoreVerifier } = await import('./app-store-verifier');
  return createAppStoreVerifier(connectToAppStore(settings));
}

async function loadGooglePlayVerifier(config: InferType<typeof googlePlaySchema>): Promise<PurchaseVerifier> {
  const serviceAccount = parseFile(config.GOOGLE_PLAY_KEY_FILE, 'a service account key', parseServiceAccount);
  const { createGooglePlayClients, createGooglePlayVerifier } = await import('./google-play-verifier');
  return createGooglePlayVerifier({
    ...createGooglePlayClients(serviceAccount),
    packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
    pushAudience: config.GOOGLE_PLAY_PUSH_AUDIENCE,
    pushServiceAccount: config.GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT,
  });
}

/** Imports a store's library only when `environment` has its settings. Throws `ConfigurationError` for invalid ones. */
export async function loadPurchaseVerifiers(environment: NodeJS.ProcessEnv): Promise<PurchaseVerifiers> {
  const appStoreConfig = parseOptionalConfig(appStoreSchema, environment);
  const googlePlayConfig = parseOptionalConfig(googlePlaySchema, environment);
  return {
    'app-store': appStoreConfig ? await loadAppStoreVerifier(appStoreConfig) : undefined,
    'google-play': googlePlayConfig ? await loadGooglePlayVerifier(googlePlayConfig) : undefined,
  };
}
