import type { InvoiceLexicon } from './invoice-lexicon';

export const CHINESE: InvoiceLexicon = {
  title: '发票, 电子发票, 普通发票, 专用发票, 增值税电子普通发票, 增值税专用发票, 增值税普通发票, 账单',
  creditNote: '红字发票',
  seller: '销售方, 销方, 卖方, 供应商, 销, 售',
  buyer: '购买方, 购方, 买方, 客户, 购, 买',
  shipTo: '收货地址',
  nameLabel: '名称, 称',
  partyDetail: '信息, 地址',
  thirdParty: '开户行, 银行, 税务局, 开票人, 收款人, 复核',
  issueDate: '开票日期, 发票日期, 账单日期',
  orderDate: '订单日期',
  dueDate: '到期, 截止, 期限',
  grandTotal: '价税合计, 小写',
  amountDue: '应付',
  settlement: '预付, 已付',
  netTotal: '不含税',
  taxAmount: '税额',
  currency: '币种',
  fieldLabel: '号码, 代码, 编号, 校验码, 备注',
};
