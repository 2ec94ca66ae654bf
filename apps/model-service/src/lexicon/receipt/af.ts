import type { ReceiptLexicon } from './receipt-lexicon';

export const AFRIKAANS: ReceiptLexicon = {
  payable: 'bedrag verskuldig',
  total: 'totaal',
  tax: 'btw',
  change: 'kleingeld',
  discount: 'afslag',
  heading: 'belastingfaktuur, kwitansie',
  greeting: 'dankie',
};
