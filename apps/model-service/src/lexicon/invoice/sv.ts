import type { InvoiceLexicon } from './invoice-lexicon';

export const SWEDISH: InvoiceLexicon = {
  title: 'faktura',
  creditNote: 'kreditfaktura, kreditnota',
  seller: 'säljare, leverantör',
  buyer: 'köpare, kund, fakturaadress, fakturamottagare',
  shipTo: 'leveransadress',
  nameLabel: 'namn',
  partyDetail: 'adress',
  thirdParty: 'bankgiro, plusgiro',
  issueDate: 'fakturadatum',
  orderDate: 'orderdatum',
  dueDate: 'förfallo*, tillhanda, leveransdatum',
  grandTotal: 'fakturabelopp, totalt inkl*',
  amountDue: 'att betala',
  settlement: 'förskott, betalt',
  netTotal: 'exkl moms, momsunderlag',
  taxAmount: 'momsbelopp',
  currency: 'valuta, belopp i',
  fieldLabel: '*nummer, *villkor, referens, vår, er, sida',
};
