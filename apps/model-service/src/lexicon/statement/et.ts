import type { StatementLexicon } from './statement-lexicon';

export const ESTONIAN: StatementLexicon = {
  titles: {
    date: 'kuupäev',
    merchant: 'saaja maksja, saaja maksja nimi',
    description: 'selgitus',
    debit: 'deebet, väljaminek',
    credit: 'kreedit, sissetulek',
    balance: 'jääk',
    fee: 'teenustasu',
    currency: 'valuuta',
    identifier: 'viitenumber, arhiveerimistunnus, reatüüp',
  },
  phrases: {
    statement: 'konto väljavõte',
    invoice: 'arve',
    opening: 'algsaldo',
    closing: 'lõppsaldo',
    total: 'kokku, käive',
    income: 'palk, töötasu',
    refund: 'tagastus',
    cashWithdrawal: 'sularaha väljavõtt',
  },
  prefixes: 'kaardimakse',
};
