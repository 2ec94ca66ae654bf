import type { ReceiptLexicon } from './receipt-lexicon';

export const SERBIAN: ReceiptLexicon = {
  payable: 'за уплату, za uplatu',
  total: 'укупно, укупан износ, ukupan iznos',
  tax: 'пдв, порез, pdv',
  taxTotal: 'укупан износ пореза, ukupan iznos poreza',
  cash: 'готовина, gotovina',
  card: 'платна картица, platna kartica',
  paid: 'уплаћено',
  change: 'повраћај, povraćaj, кусур',
  discount: 'попуст',
  date: 'пфр време',
  taxId: 'пиб, pib',
  heading: 'фискални рачун',
  greeting: 'хвала',
  metadata: 'касир, kasir',
  legalForm: 'доо',
};
