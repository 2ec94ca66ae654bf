import type { ReceiptLexicon } from './receipt-lexicon';

export const AZERBAIJANI: ReceiptLexicon = {
  total: 'cəmi, yekun',
  tax: 'ədv',
  taxTotal: 'toplam vergi',
  cash: 'nağd',
  card: 'nağdsız',
  change: 'qalıq',
  discount: 'endirim',
  date: 'tarix',
  taxId: 'vöen',
  heading: 'satış çeki',
  legalForm: 'mmc',
};
