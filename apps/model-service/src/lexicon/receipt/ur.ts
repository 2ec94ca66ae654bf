import type { ReceiptLexicon } from './receipt-lexicon';

export const URDU: ReceiptLexicon = {
  total: 'کل رقم, ٹوٹل, میزان',
  tax: 'ٹیکس',
  change: 'بقایا',
  discount: 'رعایت',
  greeting: 'شکریہ',
};
