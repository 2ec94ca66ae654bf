import type { ReceiptLexicon } from './receipt-lexicon';

export const UKRAINIAN: ReceiptLexicon = {
  payable: 'до сплати',
  total: 'сума, разом, всього',
  net: 'без пдв',
  tax: 'пдв',
  including: 'у т ч, з пдв',
  cash: 'готівка',
  card: 'картка, безготівкова',
  paid: 'сплачено',
  change: 'решта, здача',
  rounding: 'заокруглення',
  discount: 'знижка',
  refund: 'повернення',
  date: 'дата',
  taxId: 'єдрпоу, іпн',
  heading: 'фіскальний чек, касовий чек, товарний чек',
  greeting: 'дякуємо, дякуємо за покупку',
  address: 'вул',
  metadata: 'касир',
  legalForm: 'тов, фоп',
  merchantLabel: 'вас вітає',
};
