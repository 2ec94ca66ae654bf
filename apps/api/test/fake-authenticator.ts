import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { cose, isoCBOR } from '@simplewebauthn/server/helpers';

const { COSEALG, COSECRV, COSEKEYS, COSEKTY } = cose;

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40 };
const AAGUID = Buffer.alloc(16);

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest();
}

function encodePublicKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [COSEKEYS.kty, COSEKTY.EC2],
      [COSEKEYS.alg, COSEALG.ES256],
      [COSEKEYS.crv, COSECRV.P256],
      [COSEKEYS.x, Buffer.from(x, 'base64url')],
      [COSEKEYS.y, Buffer.from(y, 'base64url')],
    ]),
  );
}

function buildAuthenticatorData(domain, flags, counter) {
  return Buffer.concat([hashBytes(domain), Buffer.from([flags, 0, 0, 0, counter])]);
}

/** A WebAuthn authenticator with one ES256 credential. Its methods turn the API's options into a request body. */
export function createFakeAuthenticator() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);

  function buildCredential(buffers) {
    const id = credentialId.toString('base64url');
    const entries = Object.entries(buffers).map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64url')]);
    return { id, rawId: id, type: 'public-key', response: Object.fromEntries(entries) };
  }

  return {
    buildRegistration({ challenge, rp }, { origin = `https://${rp.id}` } = {}) {
      const clientDataJSON = JSON.stringify({ type: 'webauthn.create', challenge, origin });
      const authData = Buffer.concat([
        buildAuthenticatorData(rp.id, FLAGS.userPresent | FLAGS.userVerified | FLAGS.hasCredential, 0),
        AAGUID,
        Buffer.from([0, credentialId.length]),
        credentialId,
        encodePublicKey(publicKey),
      ]);
      const attestationObject = isoCBOR.encode(new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData })));
      return { challenge, name: 'iPhone', credential: buildCredential({ clientDataJSON, attestationObject }) };
    },

    buildAssertion(
      { challenge, rpId },
      { origin = `https://${rpId}`, isUserVerified = true, counter = 0, key = privateKey } = {},
    ) {
      const clientDataJSON = JSON.stringify({ type: 'webauthn.get', challenge, origin });
      const flags = FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0);
      const authenticatorData = buildAuthenticatorData(rpId, flags, counter);
      const signature = sign('sha256', Buffer.concat([authenticatorData, hashBytes(clientDataJSON)]), key);
      return { challenge, credential: buildCredential({ clientDataJSON, authenticatorData, signature }) };
    },
  };
}

export async function addPasskey(user, authenticator = createFakeAuthenticator(), overrides = {}) {
  const options = await user.sendRequest('POST', '/passkeys/options');
  return user.sendRequest('POST', '/passkeys', authenticator.buildRegistration(options.json(), overrides));
}
