import type { ReceiptLexicon } from './receipt-lexicon';

export const PERSIAN: ReceiptLexicon = {
  payable: 'قابل پرداخت',
  total: 'جمع کل, مبلغ کل, جمع',
  tax: 'مالیات, ارزش افزوده',
  cash: 'نقدی',
  card: 'کارتخوان',
  discount: 'تخفیف',
  count: 'تعداد',
  date: 'تاریخ',
  heading: 'فاکتور, رسید',
  metadata: 'تلفن',
};
