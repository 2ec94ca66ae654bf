import type { ReceiptLexicon } from './receipt-lexicon';

export const BULGARIAN: ReceiptLexicon = {
  payable: 'за плащане, обща сума',
  total: 'общо, всичко, сума',
  subtotal: 'междинна сума',
  net: 'данъчна основа, без ддс',
  tax: 'ддс',
  cash: 'в брой',
  card: 'карта',
  paid: 'платено',
  change: 'ресто',
  discount: 'отстъпка, спести*',
  count: 'артикула, артикул',
  balance: 'курс, точки',
  refund: 'сторно',
  date: 'дата',
  taxId: 'еик, зддс, ддс номер, булстат',
  heading: 'фискален бон, касова бележка, системен бон',
  greeting: 'благодарим',
  address: 'ул, бул',
  metadata: 'касиер',
  legalForm: 'еоод, оод, еад',
};
