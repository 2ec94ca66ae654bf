import type { ReceiptLexicon } from './receipt-lexicon';

export const VIETNAMESE: ReceiptLexicon = {
  payable: 'tổng thanh toán, phải thanh toán, khách phải trả, phải trả, cần thanh toán',
  total: 'tổng cộng, tổng tiền, tổng',
  subtotal: 'tạm tính, tiền hàng, thành tiền, tổng tiền hàng',
  net: 'trước thuế, chưa thuế',
  tax: 'thuế, gtgt, tiền thuế',
  including: 'bao gồm',
  cash: 'tiền mặt, khách đưa, khách trả',
  card: 'chuyển khoản',
  paid: 'thanh toán',
  change: 'tiền thừa, tiền thối, trả lại, thối lại',
  service: 'phí phục vụ',
  discount: 'giảm giá, chiết khấu',
  count: 'số lượng',
  date: 'ngày',
  taxId: 'mst, mã số thuế',
  heading: 'hóa đơn, phiếu thanh toán, phiếu tính tiền, hóa đơn thanh toán',
  greeting: 'cảm ơn',
  address: 'đường, phường, quận, địa chỉ',
  metadata: 'thu ngân, nhân viên, điện thoại',
  legalForm: 'công ty, tnhh',
};
