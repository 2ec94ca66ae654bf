import type { ReceiptLexicon } from './receipt-lexicon';

export const GEORGIAN: ReceiptLexicon = {
  payable: 'გადასახდელი',
  total: 'ჯამი, სულ',
  tax: 'დღგ',
  cash: 'ნაღდი',
  card: 'ბარათი, უნაღდო',
  paid: 'თანხა',
  change: 'ხურდა',
  discount: 'ფასდაკლება',
  date: 'თარიღი',
  heading: 'ჩეკი',
  legalForm: 'შპს',
};
