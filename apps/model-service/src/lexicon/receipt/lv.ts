import type { ReceiptLexicon } from './receipt-lexicon';

export const LATVIAN: ReceiptLexicon = {
  payable: 'samaksai, kopā apmaksai, apmaksai',
  total: 'kopā, summa, kopsumma',
  net: 'bez pvn',
  tax: 'pvn',
  including: 'ar pvn',
  cash: 'skaidra nauda, skaidrā naudā',
  card: 'bankas karte, maksājumu karte',
  paid: 'samaksāts',
  change: 'atlikums, izdots',
  discount: 'atlaide',
  date: 'datums',
  taxId: 'pvn nr, pvn maksātāja',
  heading: 'čeks, kvīts',
  greeting: 'paldies',
  address: 'iela',
  legalForm: 'sia',
};
