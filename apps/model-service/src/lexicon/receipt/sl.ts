import type { ReceiptLexicon } from './receipt-lexicon';

export const SLOVENIAN: ReceiptLexicon = {
  payable: 'za plačilo',
  total: 'skupaj',
  net: 'osnova, brez ddv',
  tax: 'ddv, davek',
  including: 'z ddv',
  cash: 'gotovina',
  card: 'kartica',
  paid: 'znesek, plačano',
  change: 'vračilo',
  discount: 'popust',
  date: 'datum',
  taxId: 'id za ddv, davčna številka',
  heading: 'račun',
  greeting: 'hvala',
  address: 'ulica, cesta',
  legalForm: 'd o o',
};
