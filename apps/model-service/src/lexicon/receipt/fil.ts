import type { ReceiptLexicon } from './receipt-lexicon';

export const FILIPINO: ReceiptLexicon = {
  total: 'kabuuan',
  tax: 'buwis',
  paid: 'bayad, halaga',
  change: 'sukli',
  date: 'petsa',
  heading: 'resibo',
  greeting: 'salamat',
  address: 'brgy, barangay',
};
