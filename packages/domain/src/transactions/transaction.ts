import type { CalendarDate } from '../dates/calendar-date';
import type { DecimalString } from '../money/minor-units';
import type { ExchangeRate } from '../rates/conversion';

export const TRANSACTION_TYPES = ['expense', 'income'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_SOURCES = ['manual', 'receipt', 'pdf', 'voice', 'chat', 'csv'] as const;
export type TransactionSource = (typeof TRANSACTION_SOURCES)[number];

/** What an attachment shows. A receipt is an image; the other two are PDFs. */
export type DocumentType = 'receipt' | 'invoice' | 'statement';

/** What the bank really debited or credited for a foreign amount. Both fields are null when it is unknown. */
export type Charge = {
  chargedAmount: DecimalString | null;
  /** The home currency at the time of entry. */
  chargedCurrency: string | null;
};

/** The fields that a user enters. */
export type TransactionFields = Charge & {
  type: TransactionType;
  /** A refund keeps a positive `amount`, which is subtracted from the totals of its `type`. */
  isRefund: boolean;
  /** Includes `taxAmount`. */
  amount: DecimalString;
  currency: string;
  taxAmount: DecimalString | null;
  date: CalendarDate;
  merchant: string;
  /** Null selects the fallback category of `type`. */
  categoryId: string | null;
  tagIds: string[];
  note: string;
};

export type Transaction = TransactionFields &
  ExchangeRate & {
    id: string;
    categoryId: string;
    amountHome: DecimalString;
    source: TransactionSource;
    attachmentId: string | null;
    documentType: DocumentType | null;
    /** The recurring rule that this is an occurrence of. That rule may have been deleted. */
    recurringRuleId: string | null;
    createdAt: string;
    updatedAt: string;
  };
