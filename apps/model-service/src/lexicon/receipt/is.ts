import type { ReceiptLexicon } from './receipt-lexicon';

export const ICELANDIC: ReceiptLexicon = {
  payable: 'til greiðslu',
  total: 'samtals, alls',
  net: 'án vsk',
  tax: 'vsk',
  including: 'þar af, með vsk',
  cash: 'reiðufé',
  card: 'greiðslukort, kort',
  paid: 'upphæð',
  change: 'til baka',
  discount: 'afsláttur',
  date: 'dagsetning, dags',
  taxId: 'kennitala, vsk nr',
  heading: 'kvittun, reikningur',
  greeting: 'takk fyrir',
  legalForm: 'ehf, hf',
};
