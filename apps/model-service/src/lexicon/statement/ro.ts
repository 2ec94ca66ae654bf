import type { StatementLexicon } from './statement-lexicon';

export const ROMANIAN: StatementLexicon = {
  titles: {
    transactionDate: 'data tranzacției, data tranzacție',
    merchant: 'beneficiar, comerciant',
    description: 'descriere, detalii, detalii tranzacție, explicații',
    amount: 'sumă, valoare',
    debit: 'cheltuieli, plăți',
    credit: 'venituri, încasări',
    balance: 'sold',
    account: 'cont',
    identifier: 'referință',
  },
  phrases: {
    statement: 'extras de cont',
    opening: 'sold inițial, sold anterior',
    closing: 'sold final',
    total: 'rulaj',
    income: 'salariu, încasare',
    refund: 'rambursare, returnare',
    fee: 'comision',
    ownAccount: 'conturi proprii',
    currencyExchange: 'schimb valutar',
    cashWithdrawal: 'retragere numerar',
  },
  prefixes: 'cumpărare pos, plată la pos, plată, încasare',
};
