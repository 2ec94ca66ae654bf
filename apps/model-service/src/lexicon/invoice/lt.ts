import type { InvoiceLexicon } from './invoice-lexicon';

export const LITHUANIAN: InvoiceLexicon = {
  title: 'sąskaita faktūra, pvm sąskaita faktūra',
  creditNote: 'kreditinė sąskaita',
  seller: 'pardavėjas, tiekėjas',
  buyer: 'pirkėjas',
  nameLabel: 'pavadinimas',
  thirdParty: 'bankas',
  issueDate: 'išrašymo data, sąskaitos data',
  dueDate: 'apmokėti iki',
  grandTotal: 'viso su pvm, suma su pvm',
  amountDue: 'mokėti',
  settlement: 'avansas',
  netTotal: 'be pvm',
  taxAmount: 'pvm suma',
  currency: 'valiuta',
  fieldLabel: 'serija',
};
