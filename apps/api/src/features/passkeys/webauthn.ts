import { ApiError } from '@expense-tracker/domain';
import type * as WebAuthn from '@simplewebauthn/server';

import type { Dependencies } from '../../dependencies';
import type { RelyingParty } from './relying-party';

export type PasskeyDependencies = Pick<Dependencies, 'database' | 'relyingParty' | 'signingKey'>;

/** Imported on first use, because loading its certificate parsers would slow every start-up. */
export function loadWebAuthn(): Promise<typeof WebAuthn> {
  return import('@simplewebauthn/server');
}

export function getRelyingParty({ relyingParty }: PasskeyDependencies): RelyingParty {
  if (!relyingParty) {
    throw new ApiError('not_configured', "Passkeys aren't available yet. Your email always works.");
  }
  return relyingParty;
}
