import type { KeywordList } from '../keyword-list';

/** The distinctions that an invoice needs beyond those of the receipt lexicon. */
export type InvoiceRole =
  | 'title'
  | 'creditNote'
  | 'seller'
  | 'buyer'
  | 'shipTo'
  | 'salutation' // Stands beside the buyer's name: "Attn", "御中".
  | 'nameLabel'
  | 'partyDetail' // Can accompany a party's label: "customer details", "billing address".
  | 'thirdParty' // A bank, a carrier or a software vendor.
  | 'issueDate'
  | 'orderDate' // The best substitute for a missing issue date: that of the order, sale or payment.
  | 'dueDate' // Also a delivery date, a period or a print date.
  | 'grandTotal'
  | 'amountDue' // The grand total, or what remains of it after a settlement.
  | 'settlement' // A prepayment, or the balance of earlier invoices.
  | 'netTotal'
  | 'taxAmount'
  | 'currency'
  | 'fieldLabel'; // Any other word of a form, which is therefore no name.

export type InvoiceLexicon = Partial<Record<InvoiceRole, KeywordList>>;
