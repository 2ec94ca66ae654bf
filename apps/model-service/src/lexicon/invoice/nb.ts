import type { InvoiceLexicon } from './invoice-lexicon';

export const NORWEGIAN: InvoiceLexicon = {
  title: 'faktura',
  creditNote: 'kreditnota',
  seller: 'selger, leverandør',
  buyer: 'kjøper, kunde, fakturaadresse',
  shipTo: 'leveringsadresse',
  nameLabel: 'navn',
  issueDate: 'fakturadato',
  orderDate: 'ordredato',
  dueDate: 'forfall*, betalingsfrist, leveringsdato',
  grandTotal: 'fakturabeløp, sum inkl*',
  amountDue: 'å betale',
  settlement: 'forskudd, innbetalt',
  netTotal: 'eks mva, ekskl mva, grunnlag',
  taxAmount: 'mva beløp',
  currency: 'beløp i',
  fieldLabel: 'deres, referanse, kid',
};
