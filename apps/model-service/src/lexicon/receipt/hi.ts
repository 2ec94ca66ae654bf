import type { ReceiptLexicon } from './receipt-lexicon';

export const HINDI: ReceiptLexicon = {
  payable: 'कुल देय, देय राशि, कुल योग, महायोग',
  total: 'कुल, कुल राशि, योग, टोटल',
  subtotal: 'उप योग',
  tax: 'जीएसटी, टैक्स, वैट',
  cash: 'नकद, नगद',
  card: 'कार्ड',
  paid: 'राशि, भुगतान, रकम',
  change: 'शेष',
  discount: 'छूट',
  count: 'मात्रा',
  date: 'दिनांक, तारीख, तिथि',
  heading: 'रसीद, बिल, बीजक, कैश मेमो',
  greeting: 'धन्यवाद',
  address: 'मार्ग, रोड',
  metadata: 'फोन, मोबाइल, समय',
};
