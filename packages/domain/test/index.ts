import { createSchedule, DEFAULT_CATEGORIES, indexTransaction } from '../src';

/** The default categories, each with its key as its id. */
export const TEST_CATEGORIES = DEFAULT_CATEGORIES.map((category) => ({ ...category, id: category.key }));

/** Builds an expense in the home currency. `amountHome` follows `amount` unless it is given. */
export function buildTransaction(overrides = {}) {
  const { amount = '10.00', date = '2026-03-02' } = overrides;
  return {
    id: crypto.randomUUID(),
    type: 'expense',
    isRefund: false,
    amount,
    currency: 'USD',
    taxAmount: null,
    chargedAmount: null,
    chargedCurrency: null,
    date,
    merchant: '',
    categoryId: 'other',
    tagIds: [],
    note: '',
    rateToHome: '1',
    rateDate: date,
    isRateEstimated: false,
    amountHome: amount,
    source: 'manual',
    attachmentId: null,
    documentType: null,
    recurringRuleId: null,
    createdAt: `${date}T12:00:00.000Z`,
    updatedAt: `${date}T12:00:00.000Z`,
    ...overrides,
  };
}

export function buildIndexedTransaction(overrides = {}, homeCurrency = 'USD') {
  return indexTransaction(buildTransaction({ currency: homeCurrency, ...overrides }), homeCurrency);
}

export function buildRecurringRule(overrides = {}) {
  const { nextDate = '2027-04-01' } = overrides;
  return {
    id: crypto.randomUUID(),
    type: 'expense',
    isRefund: false,
    amount: '1200.00',
    currency: 'USD',
    taxAmount: null,
    merchant: 'Rent',
    categoryId: null,
    tagIds: [],
    note: '',
    ...createSchedule('monthly', nextDate),
    lastDate: null,
    isPaused: false,
    ...overrides,
  };
}

export function buildExtractionContext(overrides = {}) {
  return {
    today: '2026-03-24',
    timeZone: 'UTC',
    locale: 'en-US',
    homeCurrency: 'EUR',
    businessName: '',
    categories: TEST_CATEGORIES,
    merchants: [],
    ...overrides,
  };
}

export function buildDraftFields(overrides = {}) {
  return {
    type: 'expense',
    isRefund: false,
    amount: '23.80',
    currency: 'EUR',
    isCurrencyDefaulted: false,
    date: '2026-03-02',
    merchant: 'Café Linden',
    taxAmount: '3.80',
    categoryId: null,
    note: null,
    tagNames: [],
    ...overrides,
    confidence: {
      type: 1,
      amount: 1,
      currency: 1,
      date: 1,
      merchant: 1,
      taxAmount: 1,
      categoryId: 1,
      ...overrides.confidence,
    },
  };
}

/** Builds the extracted draft of a receipt. */
export function buildDraft(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    batchId: 'batch-id',
    source: 'receipt',
    status: 'ready',
    fields: buildDraftFields(),
    error: null,
    errorCode: null,
    attachmentId: 'attachment-id',
    documentType: 'receipt',
    createdAt: '2027-03-24T10:00:00.000Z',
    ...overrides,
  };
}
