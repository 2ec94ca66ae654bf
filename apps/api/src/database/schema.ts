import type {
  AssistantQuery,
  AssistantReply,
  BalanceCheck,
  Budget,
  Category,
  DocumentType,
  DraftErrorCode,
  DraftFields,
  DraftSource,
  DraftStatus,
  ExtractionOptions,
  RateSnapshot,
  RecurringRule,
  Tag,
  Tombstone,
  Transaction,
  Transcription,
} from '@expense-tracker/domain';
import type { Generated } from 'kysely';

type UserRow = { userId: string; id: string };
type SyncedRow = UserRow & { version: number };

type ProfileTable = {
  id: string;
  authSubject: string;
  homeCurrency: string;
  isOnboarded: Generated<boolean>;
  businessName: Generated<string>;
  timeZone: Generated<string>;
  trialEndsAt: Date;
  version: Generated<number>;
  resetVersion: Generated<number>;
  createdAt: Generated<Date>;
};

type PasskeyTable = UserRow & {
  credentialId: string;
  publicKey: Buffer;
  counter: number;
  name: string;
  createdAt: Generated<Date>;
  lastUsedAt: Date | null;
};

type TransactionTable = SyncedRow &
  Omit<Transaction, 'tagIds' | 'documentType' | 'createdAt' | 'updatedAt'> & {
    merchantKey: string;
    searchKey: string;
    createdAt: Generated<Date>;
    updatedAt: Generated<Date>;
  };

type AttachmentTable = UserRow & {
  kind: 'image' | 'pdf';
  documentType: DocumentType | null;
  storageKey: string;
  thumbnailStorageKey: string | null;
  sizeBytes: number;
};

type BatchTable = UserRow & {
  source: DraftSource;
  timeZone: string;
  locale: string;
  fileName: string | null;
  message: Transcription | null;
  temporaryStorageKey: string | null;
  formatOptions: Omit<ExtractionOptions, 'password'> | null;
  balanceCheck: BalanceCheck | null;
  createdAt: Generated<Date>;
};

type DraftTable = UserRow & {
  batchId: string;
  rowIndex: number;
  status: DraftStatus;
  fields: DraftFields | null;
  error: string | null;
  errorCode: DraftErrorCode | null;
  attachmentId: string | null;
  deadline: Date;
  queuedAt: Date | null;
};

type AssistantMessageTable = UserRow &
  Pick<AssistantReply, 'text' | 'periodFrom' | 'periodTo'> & {
    sequenceNumber: Generated<number>;
    role: 'user' | 'assistant';
    details: Omit<AssistantReply, 'text' | 'periodFrom' | 'periodTo'> | null;
    query: AssistantQuery | null;
    createdAt: Generated<Date>;
  };

/** The tables in `migrations/`, with camelCase names. The migrations document the columns. */
export type Schema = {
  assistantMessages: AssistantMessageTable;
  attachments: AttachmentTable;
  batches: BatchTable;
  budgets: SyncedRow & Budget;
  categories: SyncedRow & Category & { nameKey: string };
  databaseEpoch: { epoch: string };
  drafts: DraftTable;
  mutationResults: UserRow & { error: string | null };
  passkeyChallenges: { challenge: string; userId: string | null; expiresAt: Date };
  passkeys: PasskeyTable;
  profiles: ProfileTable;
  rateLimitWindows: { subject: string; limitName: string; requestCount: number; endsAt: Date };
  rateSnapshots: RateSnapshot & { fetchedAt: Generated<Date> };
  recurringRules: SyncedRow & RecurringRule;
  sessions: UserRow & { expiresAt: Date };
  signInCodes: { email: string; codeHash: Buffer; attemptCount: number; expiresAt: Date };
  subscriptions: UserRow & {
    providerRef: string;
    status: 'active' | 'past_due' | 'canceled';
    period: 'month' | 'year';
    currentPeriodEnd: Date;
    fetchNumber: Generated<number>;
  };
  tags: SyncedRow & Tag & { nameKey: string };
  tombstones: SyncedRow & Tombstone & { replacementId: string | null; isMerged: Generated<boolean> };
  transactions: TransactionTable;
  transactionTags: { userId: string; transactionId: string; tagId: string };
};
