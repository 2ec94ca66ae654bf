import type { StatementLexicon } from './statement-lexicon';

export const HINDI: StatementLexicon = {
  titles: {
    date: 'दिनांक, तारीख, तिथि',
    description: 'विवरण',
    amount: 'राशि, रकम',
    debit: 'नामे, निकासी, डेबिट, खर्च, आहरण',
    credit: 'जमा, क्रेडिट, आय',
    balance: 'शेष, शेष राशि, बैलेंस',
    category: 'श्रेणी',
    account: 'खाता',
    identifier: 'संख्या',
  },
  phrases: {
    statement: 'खाता विवरण',
    opening: 'प्रारंभिक शेष',
    closing: 'अंतिम शेष',
    total: 'कुल',
    income: 'वेतन',
    refund: 'वापसी, रिफंड',
    cashWithdrawal: 'नकद निकासी, एटीएम',
  },
  prefixes: 'भुगतान',
};
