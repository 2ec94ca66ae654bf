import type { InvoiceLexicon } from './invoice-lexicon';

export const JAPANESE: InvoiceLexicon = {
  title: '請求書, 御請求書, ご請求書, 適格請求書, 領収書, 納品書',
  creditNote: '返還請求書, 適格返還請求書',
  seller: '請求元, 発行元, 発行者',
  buyer: '請求先, ご請求先, 宛先',
  shipTo: 'お届け先, 納品先',
  salutation: '御中, 様, 殿',
  nameLabel: '会社名',
  partyDetail: '住所',
  thirdParty: '銀行, 振込先, 信用金庫, 担当',
  issueDate: '請求日, 発行日, 請求年月日, 発行年月日',
  orderDate: '注文日, 取引日',
  dueDate: '期限, 期日, 納品日, 納期, 期間',
  grandTotal: '請求金額, 請求額, 合計金額, 税込合計',
  amountDue: 'お支払金額',
  settlement: '前回請求額, 前回ご請求額, 入金額, 繰越, 源泉',
  netTotal: '税抜',
  taxAmount: '消費税額',
  currency: '通貨',
  fieldLabel: '番号, 件名, 備考, 品目, 単価',
};
