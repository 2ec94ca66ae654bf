import type { ReceiptLexicon } from './receipt-lexicon';

export const TAMIL: ReceiptLexicon = {
  total: 'மொத்தம்',
  tax: 'வரி',
  cash: 'ரொக்கம்',
  paid: 'தொகை',
  discount: 'தள்ளுபடி',
  date: 'தேதி',
  heading: 'ரசீது',
  greeting: 'நன்றி',
};
