import type { CalendarDate } from '../dates/calendar-date';
import type { Period } from '../dates/period';
import type { DecimalString } from '../money/minor-units';
import type { Charge, DocumentType, TransactionSource, TransactionType } from '../transactions/transaction';

export type DraftSource = Exclude<TransactionSource, 'manual'>;
export type DraftStatus = 'processing' | 'ready' | 'failed' | 'saved' | 'discarded';

export type ExtractedFieldName = 'type' | 'amount' | 'currency' | 'date' | 'merchant' | 'taxAmount' | 'categoryId';

/** A position in the stored image as fractions of its width and height, with the origin at the top left. */
export type ImagePoint = { x: number; y: number };

/** Why a statement row probably moves money between the user's own accounts. */
export type TransferKind = 'cardRepayment' | 'ownAccount' | 'currencyExchange' | 'cashWithdrawal';

/** Extracted values, each null when the input does not state it. Only the app's own CSV export has a charge. */
export type DraftFields = Partial<Charge> & {
  type: TransactionType | null;
  isRefund: boolean;
  amount: DecimalString | null;
  currency: string;
  /** True when no currency was detected, so that `currency` is the home currency. */
  isCurrencyDefaulted: boolean;
  date: CalendarDate | null;
  merchant: string | null;
  taxAmount: DecimalString | null;
  categoryId: string | null;
  note: string | null;
  /** Tags by name, because a message or a CSV file can name tags that do not exist yet. */
  tagNames: string[];
  /** From 0 to 1; 0 for a field that is null. */
  confidence: Record<ExtractedFieldName, number>;
  /** For a photo: the corners of the text that each field was read from. */
  regions?: Partial<Record<ExtractedFieldName, ImagePoint[]>>;
  /** For an invoice: both parties, so that changing `type` can swap `merchant`. */
  parties?: { seller: string | null; buyer: string | null };
  /** For a statement or CSV row. */
  transferKind?: TransferKind;
  /** For a CSV row: a category that the file names and the user does not have yet. */
  newCategoryName?: string;
};

export type DraftErrorCode =
  | 'unreadable'
  | 'timeout'
  | 'unavailable'
  | 'invalid_file'
  | 'limit_exceeded'
  | 'password_required'
  | 'wrong_password'
  | 'ambiguous_date_order'
  | 'ambiguous_decimal_separator'
  | 'no_amount'
  | 'transcription_failed';

export type Draft = {
  id: string;
  batchId: string;
  source: DraftSource;
  status: DraftStatus;
  /** Null until extraction has succeeded. */
  fields: DraftFields | null;
  /** The reason for the status `failed`, written for the user. */
  error: string | null;
  errorCode: DraftErrorCode | null;
  attachmentId: string | null;
  documentType: DocumentType | null;
  createdAt: string;
};

/** A draft that was extracted and awaits review. */
export type ReadyDraft = Draft & { fields: DraftFields };

/** Whether opening balance + rows = closing balance. `difference` is zero when the statement adds up. */
export type BalanceCheck = {
  currency: string;
  openingBalance: DecimalString;
  closingBalance: DecimalString;
  difference: DecimalString;
};

/** `rateToHome` by currency, then by date, for the foreign drafts of a batch. */
export type DraftRates = Record<string, Record<CalendarDate, DecimalString>>;

/** The optional fields describe a batch, so they are present only in a response for one `batchId`. */
export type DraftsResponse = {
  drafts: Draft[];
  rates?: DraftRates;
  transcript?: string;
  fileName?: string;
  balanceCheck?: BalanceCheck;
};

/** A batch with drafts that are neither saved nor discarded. `firstDraft` is the first of those. */
export type OpenBatch = Pick<Draft, 'source' | 'status' | 'createdAt'> & {
  id: string;
  openDraftCount: number;
  firstDraft: Draft;
};

export type BatchesResponse = { batches: OpenBatch[] };

export const UNREADABLE_DOCUMENT_MESSAGE = "Couldn't read this document";
export const TRANSCRIPTION_FAILED_MESSAGE = "Couldn't transcribe";

const LOW_CONFIDENCE_THRESHOLD = 0.8;

/** Review highlights a field with low confidence. */
export function isLowConfidence(confidence: number): boolean {
  return confidence < LOW_CONFIDENCE_THRESHOLD;
}

export function isReadyDraft(draft: Draft): draft is ReadyDraft {
  return draft.status === 'ready';
}

/** True for income and for the refund of an expense. */
export function isMoneyIn({ type, isRefund }: Pick<DraftFields, 'type' | 'isRefund'>): boolean {
  return (type === 'income') !== isRefund;
}

/** Returns the period from the earliest to the latest date of `drafts`, or null when none has a date. */
export function findDraftPeriod(drafts: Draft[]): Period | null {
  const dates = drafts.flatMap(({ fields }) => fields?.date ?? []).sort();
  const [from, to] = [dates.at(0), dates.at(-1)];
  return from && to ? { from, to } : null;
}
