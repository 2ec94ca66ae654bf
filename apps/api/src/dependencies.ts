import type { Logger } from 'pino';

import type { Database } from './database/database';
import type { Assistant } from './features/assistant/assistant';
import type { AttachmentStorage } from './features/attachments/attachment-storage';
import type { Mailer } from './features/auth/mailer';
import type { PurchaseVerifiers } from './features/billing/purchase-verifier';
import type { Extractor } from './features/extraction/extractor';
import type { Transcriber } from './features/extraction/transcriber';
import type { RelyingParty } from './features/passkeys/relying-party';
import type { RateSource } from './features/rates/rate-source';

/** What an entry point constructs and passes to `createApp` and `startWorker`. A service picks the parts it uses. */
export type Dependencies = {
  assistant: Assistant;
  attachmentStorage: AttachmentStorage;
  database: Database;
  extractor: Extractor;
  logger: Logger;
  mailer: Mailer;
  purchaseVerifiers: PurchaseVerifiers;
  rateSource: RateSource;
  /** Null when passkeys are not configured. */
  relyingParty: RelyingParty | null;
  /** Signs session tokens and keys the hashes of sign-in codes. */
  signingKey: string;
  transcriber: Transcriber;
};
