import type { InvoiceLexicon } from './invoice-lexicon';

export const DANISH: InvoiceLexicon = {
  title: 'faktura',
  creditNote: 'kreditnota',
  seller: 'sælger, leverandør',
  buyer: 'køber, kunde, faktureringsadresse',
  shipTo: 'leveringsadresse',
  salutation: 'att',
  nameLabel: 'navn',
  issueDate: 'fakturadato',
  orderDate: 'ordredato',
  dueDate: 'forfald*, betalingsdato, betalingsfrist, leveringsdato',
  grandTotal: 'fakturabeløb, total inkl*, i alt inkl*',
  amountDue: 'til betaling, at betale',
  settlement: 'forudbetalt, aconto',
  netTotal: 'ekskl moms, momsgrundlag',
  taxAmount: 'momsbeløb',
  currency: 'beløb i',
  fieldLabel: 'side, beskrivelse',
};
