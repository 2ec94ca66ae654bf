import type { ReceiptLexicon } from './receipt-lexicon';

export const ARMENIAN: ReceiptLexicon = {
  total: 'ընդամենը',
  tax: 'աահ',
  cash: 'կանխիկ',
  card: 'անկանխիկ',
  change: 'մանր',
  discount: 'զեղչ',
  date: 'ամսաթիվ',
  taxId: 'հվհհ',
  heading: 'կտրոն',
  legalForm: 'սպը',
};
