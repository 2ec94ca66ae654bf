import type { InvoiceLexicon } from './invoice-lexicon';

export const HEBREW: InvoiceLexicon = {
  title: 'חשבונית, חשבונית מס',
  creditNote: 'חשבונית זיכוי',
  seller: 'ספק, מאת',
  buyer: 'לקוח',
  salutation: 'לכבוד',
  nameLabel: 'שם',
  partyDetail: 'פרטי',
  thirdParty: 'בנק',
  issueDate: 'תאריך חשבונית, תאריך הפקה',
  dueDate: 'לתשלום עד',
  grandTotal: 'כולל מע"מ',
  amountDue: 'לתשלום',
  settlement: 'מקדמה',
  netTotal: 'לפני מע"מ',
  currency: 'מטבע',
  fieldLabel: 'מספר, מקור',
};
