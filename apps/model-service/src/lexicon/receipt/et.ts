import type { ReceiptLexicon } from './receipt-lexicon';

export const ESTONIAN: ReceiptLexicon = {
  payable: 'tasuda, maksta',
  total: 'kokku, summa',
  subtotal: 'vahesumma',
  net: 'km ta, neto',
  tax: 'käibemaks',
  including: 'km ga',
  cash: 'sularaha',
  card: 'kaardimakse, pangakaart',
  paid: 'makstud, tasutud',
  change: 'tagasi',
  discount: 'allahindlus, soodustus',
  date: 'kuupäev',
  taxId: 'kmkr, reg kood',
  heading: 'kviitung, arve, tšekk',
  greeting: 'aitäh, täname',
  address: 'mnt',
  legalForm: 'oü',
};
