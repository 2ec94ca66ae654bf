import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { createAppStoreSigner, generateKeyPair } from '../../../test/app-store-signer';
import { loadPurchaseVerifiers } from './load-purchase-verifiers';

const directory = mkdtempSync(path.join(tmpdir(), 'store-settings-'));
afterAll(() => rmSync(directory, { recursive: true }));

function createFile(fileName, content) {
  writeFileSync(path.join(directory, fileName), content);
  return path.join(directory, fileName);
}

const { privatePem } = generateKeyPair();
const SETTINGS = {
  APP_STORE_APP_ID: '1',
  APP_STORE_BUNDLE_ID: 'com.example.app',
  APP_STORE_ISSUER_ID: 'issuer-id',
  APP_STORE_KEY_ID: 'key-id',
  APP_STORE_KEY_FILE: createFile('key.p8', privatePem),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFile('root.cer', createAppStoreSigner().rootCertificate),
  GOOGLE_PLAY_PACKAGE_NAME: 'com.example.app',
  GOOGLE_PLAY_KEY_FILE: createFile(
    'key.json',
    JSON.stringify({ client_email: 'api@example.com', private_key: privatePem }),
  ),
  GOOGLE_PLAY_PUSH_AUDIENCE: 'webhook',
  GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT: 'push@example.com',
};

describe('loadPurchaseVerifiers', () => {
  it('loads no verifier without settings', async () => {
    expect(await loadPurchaseVerifiers({ APP_STORE_APP_ID: '' })).toEqual({});
  });

  it('loads a verifier for each configured store', async () => {
    expect(await loadPurchaseVerifiers(SETTINGS)).toEqual({
      'app-store': expect.any(Object),
      'google-play': expect.any(Object),
    });
  });

  it.each(Object.keys(SETTINGS))('names %s when only it is missing', async (name) => {
    await expect(loadPurchaseVerifiers({ ...SETTINGS, [name]: undefined })).rejects.toThrow(name);
  });

  it.each(['APP_STORE_KEY_FILE', 'APP_STORE_ROOT_CERTIFICATE_FILE', 'GOOGLE_PLAY_KEY_FILE'])(
    'rejects a %s with other content',
    async (name) => {
      const settings = { ...SETTINGS, [name]: createFile('other.txt', 'text') };

      await expect(loadPurchaseVerifiers(settings)).rejects.toThrow('other.txt" must be a readable file');
    },
  );
});
