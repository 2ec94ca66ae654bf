import type { InvoiceLexicon } from './invoice-lexicon';

export const SLOVENIAN: InvoiceLexicon = {
  title: 'račun',
  creditNote: 'dobropis',
  seller: 'prodajalec, dobavitelj, izdajatelj',
  buyer: 'kupec, naročnik',
  issueDate: 'datum izdaje',
  orderDate: 'datum storitve',
  dueDate: 'zapadlost*, rok plačila',
  grandTotal: 'skupaj z ddv',
  amountDue: 'za plačilo',
  settlement: 'predplačilo',
  netTotal: 'brez ddv',
  taxAmount: 'znesek ddv',
  fieldLabel: 'številka',
};
