import type { StatementLexicon } from './statement-lexicon';

export const SWEDISH: StatementLexicon = {
  titles: {
    date: 'bokföringsdag, bokföringsdatum, bokfört, reskontradatum',
    transactionDate: 'transaktionsdag, köpdatum',
    valueDate: 'valutadag',
    merchant: 'mottagare, namn, inköpsställe',
    payer: 'avsändare',
    description: 'beskrivning, rubrik, transaktion, specifikation',
    note: 'meddelande',
    amount: 'belopp',
    debit: 'uttag, utgift, utgifter',
    credit: 'insättning, insättningar, inkomst',
    balance: 'bokfört saldo',
    category: 'kategori',
    identifier: 'referens',
  },
  phrases: {
    statement: 'kontoutdrag, kontohändelser',
    opening: 'ingående saldo, föregående saldo',
    closing: 'utgående saldo, nytt saldo',
    total: 'summa, totalt',
    income: 'lön',
    purchase: 'kortköp',
    refund: 'återbetalning, återköp, retur',
    fee: 'avgift',
    ownAccount: 'egen överföring',
    cashWithdrawal: 'kontantuttag, uttagsautomat',
    pending: 'reserverat',
  },
  prefixes: 'kortköp, autogiro, swish, överföring, betalning',
};
