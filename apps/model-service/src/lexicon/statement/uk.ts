import type { StatementLexicon } from './statement-lexicon';

export const UKRAINIAN: StatementLexicon = {
  titles: {
    transactionDate: 'дата операції, дата і час операції',
    merchant: 'отримувач',
    description: 'опис, опис операції, деталі операції, призначення платежу',
    amount: 'сума, сума в валюті картки, сума у валюті картки',
    debit: 'витрати, списання',
    credit: 'надходження, зарахування, дохід',
    balance: 'залишок',
    fee: 'комісія, комісій',
    category: 'категорія',
    account: 'рахунок, картка',
    identifier: 'кешбек*',
  },
  phrases: {
    statement: 'виписка',
    opening: 'вхідний залишок, залишок на початок, баланс на початок',
    closing: 'вихідний залишок, залишок на кінець, баланс на кінець',
    total: 'разом, усього, всього',
    income: 'заробітна плата',
    refund: 'повернення',
    ownAccount: 'на свою картку, зі своєї картки',
    cashWithdrawal: 'зняття готівки',
  },
  prefixes: 'купівля, переказ, повернення',
};
