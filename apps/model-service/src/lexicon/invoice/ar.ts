import type { InvoiceLexicon } from './invoice-lexicon';

export const ARABIC: InvoiceLexicon = {
  title: 'فاتورة, فاتورة ضريبية',
  creditNote: 'إشعار دائن',
  seller: 'البائع, المورد',
  buyer: 'العميل, المشتري, فاتورة إلى',
  salutation: 'السادة',
  nameLabel: 'اسم, الاسم',
  partyDetail: 'بيانات',
  thirdParty: 'بنك, البنك',
  issueDate: 'تاريخ الفاتورة, تاريخ الإصدار, تاريخ إصدار الفاتورة',
  orderDate: 'تاريخ التوريد',
  dueDate: 'الاستحقاق',
  grandTotal: 'إجمالي الفاتورة, شامل الضريبة',
  amountDue: 'المستحق, المتبقي',
  settlement: 'المدفوع',
  netTotal: 'غير شامل الضريبة, قبل الضريبة',
  currency: 'العملة',
  fieldLabel: 'رقم',
};
