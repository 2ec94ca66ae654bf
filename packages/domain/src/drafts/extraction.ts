import type { Category } from '../catalog/category';
import type { CalendarDate } from '../dates/calendar-date';
import type { DecimalSeparator } from '../money/amount-input';
import type { DocumentType } from '../transactions/transaction';
import type { BalanceCheck, DraftErrorCode, DraftFields } from './draft';

// The contract between the API and the model service.

/** The user's answers to the question that a previous attempt failed with. */
export type ExtractionOptions = {
  password?: string;
  dateOrder?: 'dayFirst' | 'monthFirst';
  decimalSeparator?: DecimalSeparator;
};

export type FileInput = { kind: 'image' | 'pdf' | 'csv'; bytes: Uint8Array; options?: ExtractionOptions };
export type TextInput = { kind: 'text'; text: string };
export type ExtractionInput = FileInput | TextInput;

/** A merchant from the user's history, with the category that was last saved for it. */
export type KnownMerchant = { name: string; categoryId: string };

export type ExtractionContext = {
  today: CalendarDate;
  timeZone: string;
  locale: string;
  homeCurrency: string;
  businessName: string;
  categories: Pick<Category, 'id' | 'key' | 'name' | 'kind'>[];
  /** Most recently used first. */
  merchants: KnownMerchant[];
};

export type ExtractionResult = {
  /** Never empty: an input without a transaction raises `ExtractionError`. */
  drafts: DraftFields[];
  documentType?: DocumentType;
  balanceCheck?: BalanceCheck;
  /** For a PDF: its first page as a base64 JPEG. */
  thumbnailBase64?: string;
};

export type Transcription = {
  text: string;
  /** An upper bound for the confidence of amounts parsed from `text`; low when two decodings disagree. */
  amountConfidence: number;
};

/** An expected failure to extract or transcribe. `message` is shown to the user. */
export class ExtractionError extends Error {
  override readonly name = 'ExtractionError';
  readonly code: DraftErrorCode;

  constructor(code: DraftErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** The JSON body of the model service's `POST /extract`. */
export type ExtractionRequest = {
  input: (Omit<FileInput, 'bytes'> & { base64: string }) | TextInput;
  context: ExtractionContext;
};

/** The JSON body of the model service's `POST /transcribe`. */
export type TranscriptionRequest = { audioBase64: string; context: ExtractionContext };

/** The status with which the model service returns an `ExtractionError`, as `{ code, message }`. */
export const EXTRACTION_ERROR_STATUS = 422;
