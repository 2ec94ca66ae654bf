import { randomUUID } from 'node:crypto';

import { ApiError, MAX_PASSKEYS_PER_USER, type Passkey } from '@expense-tracker/domain';
import type { PublicKeyCredentialCreationOptionsJSON, WebAuthnCredential } from '@simplewebauthn/server';
import { invariant } from 'es-toolkit';

import { runAsSystem, runAsUser, writeAsUser } from '../../database/scope';
import { getProfile } from '../profile/profile-repository';
import { CHALLENGE_LIFETIME_MS, consumeChallenge, insertChallenge } from './passkey-challenges';
import { insertPasskey, listPasskeys, type PasskeyRow, toPasskey } from './passkey-repository';
import type { Registration } from './passkey-schemas';
import type { RelyingParty } from './relying-party';
import { getRelyingParty, loadWebAuthn, type PasskeyDependencies } from './webauthn';

function assertBelowLimit(passkeys: PasskeyRow[]): void {
  if (passkeys.length >= MAX_PASSKEYS_PER_USER) {
    throw new ApiError('conflict', `You can have ${MAX_PASSKEYS_PER_USER} passkeys. Remove one first.`);
  }
}

export async function createRegistrationOptions(
  dependencies: PasskeyDependencies,
  userId: string,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const { database } = dependencies;
  const { domain } = getRelyingParty(dependencies);
  const { email } = await runAsUser(database, userId, getProfile);
  const passkeys = await runAsUser(database, userId, listPasskeys);
  assertBelowLimit(passkeys);

  const { generateRegistrationOptions } = await loadWebAuthn();
  const options = await generateRegistrationOptions({
    rpName: 'AI Expense Tracker',
    rpID: domain,
    userID: Buffer.from(userId),
    userName: email,
    userDisplayName: email,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    // A resident key lets the user sign in without typing an address.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await runAsSystem(database, (scope) => insertChallenge(scope, { challenge: options.challenge, userId }));
  return options;
}

async function verifyRegistration(
  { domain, origins }: RelyingParty,
  { challenge, credential }: Registration,
): Promise<WebAuthnCredential> {
  const { verifyRegistrationResponse } = await loadWebAuthn();
  try {
    const result = await verifyRegistrationResponse({
      response: { ...credential, clientExtensionResults: {} },
      expectedChallenge: challenge,
      expectedOrigin: origins,
      expectedRPID: domain,
    });
    invariant(result.verified, 'The attestation signature is invalid');
    return result.registrationInfo.credential;
  } catch (error) {
    throw new ApiError('invalid_passkey', "We couldn't verify this passkey. Try again.", { cause: error });
  }
}

export async function registerPasskey(
  dependencies: PasskeyDependencies,
  userId: string,
  registration: Registration,
): Promise<Passkey> {
  const { database } = dependencies;
  const { challenge, name } = registration;
  const relyingParty = getRelyingParty(dependencies);
  await runAsSystem(database, (scope) => consumeChallenge(scope, { challenge, userId }));
  const { id: credentialId, publicKey, counter } = await verifyRegistration(relyingParty, registration);

  return writeAsUser(database, userId, async (scope) => {
    assertBelowLimit(await listPasskeys(scope));
    const passkey = { id: randomUUID(), credentialId, publicKey: Buffer.from(publicKey), counter, name };
    const row = await insertPasskey(scope, passkey);
    if (!row) {
      throw new ApiError('conflict', 'This passkey was already added');
    }
    return toPasskey(row);
  });
}
