import type { InvoiceLexicon } from './invoice-lexicon';

export const VIETNAMESE: InvoiceLexicon = {
  title: 'hóa đơn, hóa đơn giá trị gia tăng',
  seller: 'đơn vị bán hàng, đơn vị bán, người bán',
  buyer: 'người mua hàng, người mua, khách hàng, tên đơn vị',
  nameLabel: 'họ tên, tên',
  partyDetail: 'địa chỉ',
  thirdParty: 'ngân hàng',
  issueDate: 'ngày lập, ngày hóa đơn',
  dueDate: 'hạn thanh toán',
  grandTotal: 'tổng cộng tiền thanh toán, tổng tiền thanh toán',
  settlement: 'tạm ứng',
  netTotal: 'cộng tiền hàng',
  taxAmount: 'tiền thuế',
  fieldLabel: 'ký hiệu, mẫu số',
};
