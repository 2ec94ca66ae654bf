import type { ReceiptLexicon } from './receipt-lexicon';

export const MALAY: ReceiptLexicon = {
  payable: 'jumlah besar, jumlah perlu dibayar, jumlah keseluruhan',
  total: 'jumlah',
  subtotal: 'jumlah kecil',
  tax: 'cukai',
  including: 'termasuk',
  cash: 'tunai',
  card: 'kad',
  paid: 'bayaran, amaun',
  change: 'baki',
  service: 'caj perkhidmatan',
  rounding: 'pelarasan, pembundaran, penggenapan',
  discount: 'diskaun',
  count: 'kuantiti',
  date: 'tarikh',
  heading: 'resit, invois, invois cukai',
  greeting: 'terima kasih, sila datang lagi',
  address: 'jalan, jln, taman, tmn, lorong, persiaran, bandar, seksyen, kawasan, lebuh',
  metadata: 'juruwang',
  legalForm: 'sdn bhd, sdn, bhd, berhad, s/b, perniagaan, syarikat, m sdn bhd',
};
