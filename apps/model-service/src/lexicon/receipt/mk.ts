import type { ReceiptLexicon } from './receipt-lexicon';

export const MACEDONIAN: ReceiptLexicon = {
  total: 'вкупно, вкупен промет',
  tax: 'ддв',
  cash: 'во готово',
  card: 'картичка',
  change: 'кусур',
  taxId: 'даночен број, ддв број',
  heading: 'фискална сметка',
  greeting: 'благодариме',
  legalForm: 'дооел',
};
