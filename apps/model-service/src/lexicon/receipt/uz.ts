import type { ReceiptLexicon } from './receipt-lexicon';

export const UZBEK: ReceiptLexicon = {
  payable: "to'lov uchun",
  total: 'jami',
  tax: 'qqs',
  cash: 'naqd',
  change: 'qaytim',
  discount: 'chegirma',
  taxId: 'stir',
  greeting: 'rahmat',
  legalForm: 'mchj',
};
