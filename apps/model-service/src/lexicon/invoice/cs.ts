import type { InvoiceLexicon } from './invoice-lexicon';

export const CZECH: InvoiceLexicon = {
  title: 'faktura, daňový doklad',
  creditNote: 'dobropis',
  seller: 'dodavatel, prodávající',
  buyer: 'odběratel, kupující, zákazník',
  shipTo: 'příjemce, dodací adresa',
  nameLabel: 'název',
  partyDetail: 'adresa',
  thirdParty: 'banka, vystavil',
  issueDate: 'datum vystavení, vystaveno',
  orderDate: 'plnění, duzp, datum objednávky',
  dueDate: 'splatnost*',
  grandTotal: 'celkem s dph, celkem včetně dph',
  amountDue: 'k úhradě, k platbě, zbývá uhradit',
  settlement: 'záloha, zálohy, uhrazeno',
  netTotal: 'bez dph, základ',
  taxAmount: 'výše dph',
  currency: 'měna',
  fieldLabel: 'číslo, symbol, variabilní, konstantní, strana, forma úhrady',
};
