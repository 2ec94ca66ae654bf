import type { InvoiceLexicon } from './invoice-lexicon';

export const ROMANIAN: InvoiceLexicon = {
  title: 'factură, factură fiscală',
  creditNote: 'factură storno',
  seller: 'furnizor, vânzător',
  buyer: 'cumpărător, client, beneficiar',
  shipTo: 'adresa de livrare',
  nameLabel: 'denumire',
  thirdParty: 'banca',
  issueDate: 'data emiterii, data facturii, data emitere',
  orderDate: 'data comenzii',
  dueDate: 'scadență, scadenței, termen, livrării',
  grandTotal: 'total factură, total cu tva',
  amountDue: 'de plată, total plată',
  settlement: 'avans, sold anterior',
  netTotal: 'fără tva',
  taxAmount: 'valoare tva',
  currency: 'moneda',
  fieldLabel: 'seria, număr',
};
