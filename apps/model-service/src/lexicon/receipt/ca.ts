import type { ReceiptLexicon } from './receipt-lexicon';

export const CATALAN: ReceiptLexicon = {
  total: 'import total',
  net: 'base imposable',
  including: 'inclòs',
  cash: 'efectiu, lliurat',
  card: 'targeta',
  change: 'canvi',
  discount: 'descompte',
  heading: 'rebut, tiquet',
  greeting: 'gràcies',
  address: 'carrer, avinguda, passeig, plaça, rambla',
  metadata: 'taula',
};
