import type { StatementLexicon } from './statement-lexicon';

export const BULGARIAN: StatementLexicon = {
  titles: {
    date: 'счетоводна дата',
    valueDate: 'вальор',
    merchant: 'получател',
    payer: 'наредител',
    description: 'основание',
    debit: 'дебит, разход',
    balance: 'салдо, наличност',
    account: 'сметка',
  },
  phrases: {
    statement: 'извлечение',
    invoice: 'фактура',
    opening: 'начално салдо',
    closing: 'крайно салдо',
    total: 'общо',
    income: 'заплата',
    refund: 'възстановяване',
    cashWithdrawal: 'теглене',
  },
  prefixes: 'плащане, превод',
};
