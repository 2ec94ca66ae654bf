import type { ReceiptLexicon } from './receipt-lexicon';

export const CROATIAN: ReceiptLexicon = {
  payable: 'za platiti, za naplatu, sveukupno, za uplatu',
  total: 'ukupno, ukupan iznos',
  subtotal: 'međuzbroj',
  net: 'osnovica, bez pdv',
  tax: 'pdv, porez, pnp',
  cash: 'gotovina, novčanice',
  card: 'kartica, kartice',
  paid: 'iznos, plaćeno, uplaćeno',
  change: 'povrat, ostatak',
  tip: 'napojnica',
  discount: 'popust',
  count: 'količina',
  date: 'datum',
  taxId: 'oib, jib, jir, zki',
  heading: 'račun, fiskalni račun',
  greeting: 'hvala',
  address: 'ulica, trg, cesta, obala',
  metadata: 'blagajna, blagajnik, konobar, vrijeme',
  legalForm: 'd o o, obrt',
};
