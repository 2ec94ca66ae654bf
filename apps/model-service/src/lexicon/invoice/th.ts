import type { InvoiceLexicon } from './invoice-lexicon';

export const THAI: InvoiceLexicon = {
  title: 'ใบแจ้งหนี้, ใบกำกับภาษี',
  creditNote: 'ใบลดหนี้',
  seller: 'ผู้ขาย, ผู้ออก',
  buyer: 'ลูกค้า, ผู้ซื้อ',
  nameLabel: 'ชื่อ',
  partyDetail: 'ที่อยู่',
  thirdParty: 'ธนาคาร',
  issueDate: 'วันที่ออก',
  dueDate: 'ครบกำหนด',
  grandTotal: 'รวมทั้งสิ้น',
  amountDue: 'ยอดชำระ',
  settlement: 'มัดจำ, หัก ณ ที่จ่าย',
  netTotal: 'ก่อนภาษี',
  currency: 'สกุลเงิน',
  fieldLabel: 'เลขที่, ต้นฉบับ',
};
