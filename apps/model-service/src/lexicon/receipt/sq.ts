import type { ReceiptLexicon } from './receipt-lexicon';

export const ALBANIAN: ReceiptLexicon = {
  payable: 'për të paguar',
  total: 'totali, gjithsej, shuma',
  net: 'pa tvsh',
  tax: 'tvsh',
  including: 'me tvsh',
  cash: 'para në dorë',
  change: 'kusuri',
  discount: 'zbritje',
  taxId: 'nipt',
  heading: 'faturë, kupon fiskal, kupon tatimor',
  greeting: 'faleminderit',
  address: 'rruga',
  legalForm: 'shpk',
};
