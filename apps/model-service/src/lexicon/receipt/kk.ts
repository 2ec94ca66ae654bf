import type { ReceiptLexicon } from './receipt-lexicon';

export const KAZAKH: ReceiptLexicon = {
  total: 'барлығы, жиыны',
  tax: 'ққс',
  cash: 'қолма қол',
  change: 'қайтарым',
  discount: 'жеңілдік',
  taxId: 'бсн, жсн, бин',
  greeting: 'рахмет',
  legalForm: 'тоо, жшс',
};
