import type { ReceiptLexicon } from './receipt-lexicon';

export const MARATHI: ReceiptLexicon = {
  total: 'एकूण, एकूण रक्कम',
  cash: 'रोख',
  paid: 'रक्कम',
  discount: 'सवलत',
  heading: 'पावती',
};
