import type { InvoiceLexicon } from './invoice-lexicon';

export const HUNGARIAN: InvoiceLexicon = {
  title: 'számla',
  creditNote: 'jóváíró számla, sztornó számla',
  seller: 'eladó, szállító, kibocsátó, szolgáltató',
  buyer: 'vevő, megrendelő',
  shipTo: 'szállítási cím',
  nameLabel: 'név, neve',
  partyDetail: 'adatai, cím',
  issueDate: 'számla kelte, kelte, kelt, kiállítás dátuma',
  orderDate: 'teljesítés*',
  dueDate: 'határidő, esedékesség, időszak',
  grandTotal: 'bruttó összesen, végösszeg*',
  amountDue: 'fizetendő',
  settlement: 'előleg',
  netTotal: 'nettó',
  taxAmount: 'áfa érték*',
  currency: 'pénznem',
  fieldLabel: 'sorszám, fizetési mód, oldal, megnevezés',
};
