import { ApiError, type SignInResponse } from '@expense-tracker/domain';
import type { PublicKeyCredentialRequestOptionsJSON } from '@simplewebauthn/server';
import { invariant } from 'es-toolkit';

import { runAsSystem, writeAsUser } from '../../database/scope';
import { startSession } from '../auth/session-service';
import { CHALLENGE_LIFETIME_MS, consumeChallenge, insertChallenge } from './passkey-challenges';
import { findPasskey, type PasskeyRow, recordPasskeyUse } from './passkey-repository';
import type { Assertion } from './passkey-schemas';
import type { RelyingParty } from './relying-party';
import { getRelyingParty, loadWebAuthn, type PasskeyDependencies } from './webauthn';

function createInvalidPasskeyError(cause?: unknown): ApiError {
  return new ApiError('invalid_passkey', "We don't recognise this passkey. Continue with email.", { cause });
}

export async function createSignInOptions(
  dependencies: PasskeyDependencies,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const { domain } = getRelyingParty(dependencies);
  const { generateAuthenticationOptions } = await loadWebAuthn();
  const options = await generateAuthenticationOptions({
    rpID: domain,
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  const { challenge } = options;
  await runAsSystem(dependencies.database, (scope) => insertChallenge(scope, { challenge, userId: null }));
  return options;
}

/** Returns the passkey's new signature counter. */
async function verifyAssertion(
  { domain, origins }: RelyingParty,
  { credentialId, publicKey, counter }: PasskeyRow,
  { challenge, credential }: Assertion,
): Promise<number> {
  const { verifyAuthenticationResponse } = await loadWebAuthn();
  try {
    const result = await verifyAuthenticationResponse({
      response: { ...credential, clientExtensionResults: {} },
      credential: { id: credentialId, publicKey: new Uint8Array(publicKey), counter },
      expectedChallenge: challenge,
      expectedOrigin: origins,
      expectedRPID: domain,
    });
    invariant(result.verified, 'The assertion signature is invalid');
    return result.authenticationInfo.newCounter;
  } catch (error) {
    throw createInvalidPasskeyError(error);
  }
}

export async function signInWithPasskey(
  dependencies: PasskeyDependencies,
  assertion: Assertion,
): Promise<SignInResponse> {
  const { database, signingKey } = dependencies;
  const { challenge, credential } = assertion;
  const relyingParty = getRelyingParty(dependencies);
  // This commits on its own, so that a failed attempt also uses up the challenge.
  await runAsSystem(database, (scope) => consumeChallenge(scope, { challenge, userId: null }));
  const passkey = await runAsSystem(database, (scope) => findPasskey(scope, credential.id));
  if (!passkey) {
    throw createInvalidPasskeyError();
  }
  const counter = await verifyAssertion(relyingParty, passkey, assertion);

  return writeAsUser(database, passkey.userId, async (scope) => {
    if (!(await recordPasskeyUse(scope, passkey.id, counter))) {
      throw createInvalidPasskeyError();
    }
    return startSession(scope, signingKey);
  });
}
