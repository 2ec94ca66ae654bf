import type { InvoiceLexicon } from './invoice-lexicon';

export const SLOVAK: InvoiceLexicon = {
  title: 'faktúra',
  creditNote: 'dobropis',
  seller: 'dodávateľ, predávajúci',
  buyer: 'odberateľ, kupujúci',
  shipTo: 'príjemca',
  nameLabel: 'názov',
  issueDate: 'dátum vystavenia, dátum vyhotovenia',
  orderDate: 'dátum dodania',
  dueDate: 'splatnosť*',
  grandTotal: 'celkom s dph, spolu s dph, fakturovaná suma',
  amountDue: 'na úhradu, k úhrade',
  settlement: 'preddavok, uhradené',
  netTotal: 'základ dane',
  currency: 'mena',
  fieldLabel: 'číslo, spôsob',
};
