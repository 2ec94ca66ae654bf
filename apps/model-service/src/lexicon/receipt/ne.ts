import type { ReceiptLexicon } from './receipt-lexicon';

export const NEPALI: ReceiptLexicon = {
  total: 'जम्मा, कुल जम्मा',
  tax: 'भ्याट, मूल्य अभिवृद्धि कर',
  change: 'फिर्ता',
  date: 'मिति',
};
