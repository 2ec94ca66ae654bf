import type { StatementLexicon } from './statement-lexicon';

export const HUNGARIAN: StatementLexicon = {
  titles: {
    date: 'könyvelés dátuma, könyvelési nap',
    transactionDate: 'tranzakció dátuma, tranzakció időpontja',
    valueDate: 'értéknap',
    merchant: 'partner neve, kedvezményezett, ellenoldali név',
    description: 'leírás, megnevezés, közlemény',
    note: 'megjegyzés',
    amount: 'összeg',
    debit: 'terhelés, kiadás',
    credit: 'jóváírás, bevétel',
    balance: 'egyenleg',
    currency: 'pénznem, devizanem, deviza',
    type: 'típus, típusa',
    account: 'számla, számlaszám',
  },
  phrases: {
    statement: '*számlakivonat, kivonat',
    opening: 'nyitó egyenleg',
    closing: 'záró egyenleg',
    total: 'összesen',
    income: 'munkabér',
    purchase: 'vásárlás',
    refund: 'visszatérítés',
    ownAccount: 'átvezetés',
    cashWithdrawal: 'készpénzfelvét*',
    pending: 'függőben',
    declined: 'elutasítva',
  },
  prefixes: 'kártyás vásárlás, vásárlás, átutalás, csoportos beszedés',
};
