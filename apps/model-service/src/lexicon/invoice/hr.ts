import type { InvoiceLexicon } from './invoice-lexicon';

export const CROATIAN: InvoiceLexicon = {
  title: 'račun',
  creditNote: 'odobrenje',
  seller: 'prodavatelj, dobavljač, izdavatelj',
  buyer: 'kupac, primatelj',
  nameLabel: 'naziv',
  issueDate: 'datum izdavanja, datum računa',
  orderDate: 'datum isporuke',
  dueDate: 'dospijeć*, rok plaćanja',
  grandTotal: 'ukupno s pdv, sveukupno',
  amountDue: 'za platiti, za uplatu',
  settlement: 'predujam',
  netTotal: 'osnovica',
  taxAmount: 'iznos pdv',
  fieldLabel: 'broj',
};
