import type { DraftFields } from '@expense-tracker/domain';

import type { Extractor } from '../src/features/extraction/extractor';

/** Returns the same draft for every input. */
export function createFakeExtractor(): Extractor {
  return {
    extract(input, { today, categories }) {
      const fields: DraftFields = {
        type: 'expense',
        isRefund: false,
        amount: '23.80',
        currency: 'EUR',
        isCurrencyDefaulted: false,
        date: today,
        merchant: 'Sample Café',
        taxAmount: '3.80',
        categoryId: categories.find(({ key }) => key === 'dining')?.id ?? null,
        note: null,
        tagNames: [],
        confidence: { type: 1, amount: 1, currency: 1, date: 1, merchant: 1, taxAmount: 0.6, categoryId: 1 },
      };
      return Promise.resolve({ drafts: [fields], documentType: input.kind === 'pdf' ? 'invoice' : undefined });
    },
  };
}
