import type { KeywordList } from '../keyword-list';

/** What a keyword says about the amount beside it. */
export type AmountRole =
  | 'payable' // The final total: "grand total", "to pay".
  | 'total'
  | 'subtotal' // Also any weak word for a total: "gross", "fare".
  | 'net' // An amount without tax.
  | 'tax'
  | 'taxTotal'
  | 'cash' // Tendered, so possibly more than the total.
  | 'card'
  | 'paid'
  | 'change'
  | 'tip'
  | 'suggestion' // Introduces tips that were not given.
  | 'service'
  | 'rounding'
  | 'discount'
  | 'count' // A quantity, which is not money.
  | 'balance'; // Points, a card balance or another amount outside the purchase.

export type KeywordRole =
  | AmountRole
  | 'including' // As in "total including tax".
  | 'refund'
  | 'date'
  | 'otherDate' // An expiry, due or arrival date.
  | 'taxId'
  | 'heading' // The title of a document.
  | 'greeting'
  | 'merchantLabel' // Precedes the merchant's name: "welcome to".
  | 'address'
  | 'metadata' // Phone, cashier, table and other lines that never name the merchant.
  | 'legalForm';

export type ReceiptLexicon = Partial<Record<KeywordRole, KeywordList>>;
