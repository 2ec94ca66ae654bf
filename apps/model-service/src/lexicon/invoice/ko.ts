import type { InvoiceLexicon } from './invoice-lexicon';

export const KOREAN: InvoiceLexicon = {
  title: '세금계산서, 전자세금계산서, 청구서, 거래명세서',
  seller: '공급자, 판매자',
  buyer: '공급받는자, 구매자, 고객, 수신',
  shipTo: '배송지',
  salutation: '귀하, 귀중',
  nameLabel: '상호, 법인명, 회사명',
  partyDetail: '주소',
  thirdParty: '은행',
  issueDate: '작성일, 발행일, 청구일',
  orderDate: '주문일',
  dueDate: '기한, 납기',
  grandTotal: '합계금액, 청구금액',
  settlement: '선금, 전잔액',
  netTotal: '공급가액',
  taxAmount: '세액',
  currency: '통화',
  fieldLabel: '번호, 비고',
};
