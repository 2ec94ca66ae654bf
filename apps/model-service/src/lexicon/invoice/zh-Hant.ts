import type { InvoiceLexicon } from './invoice-lexicon';

export const TRADITIONAL_CHINESE: InvoiceLexicon = {
  title: '發票, 電子發票, 帳單, 請款單',
  creditNote: '折讓證明單',
  seller: '賣方, 供應商',
  buyer: '買方, 買受人, 客戶',
  nameLabel: '名稱',
  issueDate: '發票日期, 開立日期',
  dueDate: '到期日, 繳款期限',
  grandTotal: '總計',
  amountDue: '應付, 應繳',
  settlement: '訂金',
  netTotal: '未稅, 銷售額',
  taxAmount: '營業稅',
  currency: '幣別',
  fieldLabel: '號碼, 編號',
};
