import type { ReceiptLexicon } from './receipt-lexicon';

export const LITHUANIAN: ReceiptLexicon = {
  payable: 'mokėti, mokėtina suma',
  total: 'iš viso, viso, suma',
  net: 'be pvm',
  tax: 'pvm',
  including: 'su pvm',
  cash: 'grynais, grynieji',
  card: 'kortelė',
  paid: 'sumokėta, mokėta',
  change: 'grąža',
  rounding: 'apvalinimas',
  discount: 'nuolaida',
  taxId: 'pvm mokėtojo kodas, pvm kodas',
  heading: 'kvitas, sąskaita',
  greeting: 'ačiū',
  metadata: 'kasininkas',
  legalForm: 'uab',
};
