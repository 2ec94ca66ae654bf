import type { ReceiptLexicon } from './receipt-lexicon';

export const SWAHILI: ReceiptLexicon = {
  total: 'jumla',
  tax: 'kodi, ushuru',
  cash: 'taslimu',
  card: 'm pesa',
  paid: 'malipo, kiasi',
  change: 'chenji',
  discount: 'punguzo',
  date: 'tarehe',
  heading: 'risiti, stakabadhi',
  greeting: 'asante, karibu',
};
