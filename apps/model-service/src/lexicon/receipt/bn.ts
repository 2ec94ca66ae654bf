import type { ReceiptLexicon } from './receipt-lexicon';

export const BENGALI: ReceiptLexicon = {
  payable: 'সর্বমোট',
  total: 'মোট',
  tax: 'ভ্যাট, মূসক',
  cash: 'নগদ',
  change: 'ফেরত',
  discount: 'ছাড়',
  date: 'তারিখ',
  heading: 'রশিদ',
  greeting: 'ধন্যবাদ',
};
