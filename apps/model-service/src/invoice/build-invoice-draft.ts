import { type DraftFields, type ExtractionContext, getMerchantKey } from '@expense-tracker/domain';

import { type CategoryQuery, type CategorySuggestion, suggestCategory } from '../category/suggest-category';
import { toCurrencyAmount } from '../readers/currency-amount';
import { hasLabel } from '../receipt/document-amounts';
import { formatMerchantName, indexKnownNames } from '../receipt/merchant-name';
import type { ParsedDocument } from '../receipt/read-document';
import { CONFIDENCE } from '../receipt/selection';
import { getPartyKey, isSameParty } from './parties/party-name';
import type { Field, Invoice } from './read-invoice';

/** An invoice that the user issued is freelance income unless a word, which scores at least 1, says otherwise. */
const ISSUED_INVOICE_SCORES = new Map([['freelance', 0.9] as const]);

/** The rest of an invoice is about banks, taxes and deliveries, whatever was bought. */
function describeItems({ amounts }: ParsedDocument): string {
  const lastSumIndex = amounts.findLastIndex((amount) => hasLabel(amount, 'subtotal', 'net', 'total', 'payable'));
  const items = amounts.slice(0, lastSumIndex).filter(({ label, isNegative }) => !label?.isClear && !isNegative);
  const itemLines = new Set(items.map(({ line }) => line));
  return [...itemLines].map(({ text }) => `${text}\n`).join('');
}

/** Invoices describe services in words that no lexicon covers, so a category from the items alone is uncertain. */
function selectCategory(
  document: ParsedDocument,
  query: CategoryQuery,
  context: ExtractionContext,
): CategorySuggestion | null {
  const formScores = query.type === 'income' ? ISSUED_INVOICE_SCORES : undefined;
  const suggestion = suggestCategory({ ...query, details: describeItems(document), formScores }, context);
  const isFromMerchant = suggestion?.categoryId === suggestCategory(query, context)?.categoryId;
  return suggestion && !isFromMerchant ? { ...suggestion, confidence: CONFIDENCE.uncertain } : suggestion;
}

/** Users often save a merchant without the legal form that its invoices print. */
function findKnownName(name: string, { merchants }: ExtractionContext): string | undefined {
  const knownNames = indexKnownNames(merchants);
  return knownNames.get(getMerchantKey(name)) ?? knownNames.get(getPartyKey(name));
}

/** An invoice whose seller is the user's business is income from the buyer. Any other is an expense. */
export function buildInvoiceDraft(invoice: Invoice, context: ExtractionContext): DraftFields {
  const { document, total, tax, date, seller, buyer } = invoice;
  const { currency } = invoice.currency;
  const country = document.country?.code;
  const formatName = (party: Field<string> | null): string | null =>
    party && (findKnownName(party.value, context) ?? formatMerchantName(party.value, country));

  const isIssued = seller !== null && isSameParty(seller.value, context.businessName);
  const type = isIssued ? 'income' : 'expense';
  const counterparty = isIssued ? buyer : seller;
  const merchant = formatName(counterparty);
  const amount = toCurrencyAmount(total.value, currency);
  const taxAmount = amount && tax && toCurrencyAmount(tax.value, currency);
  const category = selectCategory(document, { type, merchant, country }, context);

  return {
    type,
    isRefund: invoice.isCreditNote,
    amount,
    currency,
    isCurrencyDefaulted: invoice.currency.isDefaulted,
    date: date?.value ?? null,
    merchant,
    taxAmount,
    categoryId: category?.categoryId ?? null,
    note: null,
    tagNames: [],
    confidence: {
      type: isIssued ? seller.confidence : CONFIDENCE.likely,
      amount: amount ? total.confidence : 0,
      currency: invoice.currency.confidence,
      date: date?.confidence ?? 0,
      merchant: counterparty?.confidence ?? 0,
      taxAmount: taxAmount ? tax.confidence : 0,
      categoryId: category?.confidence ?? 0,
    },
    parties: { seller: formatName(seller), buyer: formatName(buyer) },
  };
}
