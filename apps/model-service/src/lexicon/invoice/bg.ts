import type { InvoiceLexicon } from './invoice-lexicon';

export const BULGARIAN: InvoiceLexicon = {
  title: 'фактура',
  creditNote: 'кредитно известие',
  seller: 'доставчик',
  buyer: 'получател',
  nameLabel: 'име',
  issueDate: 'дата на издаване',
  orderDate: 'данъчно събитие',
  dueDate: 'падеж',
  grandTotal: 'обща стойност',
  amountDue: 'за плащане',
  netTotal: 'данъчна основа',
  taxAmount: 'начислен ддс',
  fieldLabel: 'оригинал',
};
