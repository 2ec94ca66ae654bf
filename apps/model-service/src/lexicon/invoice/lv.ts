import type { InvoiceLexicon } from './invoice-lexicon';

export const LATVIAN: InvoiceLexicon = {
  title: 'rēķins',
  creditNote: 'kredītrēķins',
  seller: 'piegādātājs, pārdevējs',
  buyer: 'saņēmējs, pircējs, maksātājs',
  nameLabel: 'nosaukums',
  issueDate: 'rēķina datums',
  dueDate: 'termiņš, apmaksāt līdz',
  grandTotal: 'kopā ar pvn',
  amountDue: 'apmaksai, samaksai',
  settlement: 'avanss',
  netTotal: 'bez pvn',
  fieldLabel: 'numurs',
};
