import type { InvoiceLexicon } from './invoice-lexicon';

export const UKRAINIAN: InvoiceLexicon = {
  title: 'рахунок, рахунок фактура, рахунок на оплату',
  seller: 'постачальник, продавець, виконавець',
  buyer: 'покупець, замовник, платник',
  nameLabel: 'назва',
  issueDate: 'дата рахунку, дата складання',
  dueDate: 'термін, сплатити до, договір',
  grandTotal: 'всього з пдв, усього з пдв, всього із пдв, разом з пдв',
  amountDue: 'до сплати',
  settlement: 'передоплата, сплачено',
  netTotal: 'без пдв',
  taxAmount: 'сума пдв',
  fieldLabel: 'від',
};
