import type { StatementLexicon } from './statement-lexicon';

export const CZECH: StatementLexicon = {
  titles: {
    date: 'datum zaúčtování, zaúčtováno',
    transactionDate: 'datum provedení, datum transakce',
    merchant: 'název protiúčtu, obchodník, příjemce, protistrana',
    description: 'popis, popis transakce',
    note: 'poznámka, zpráva, zpráva pro příjemce',
    amount: 'částka, objem',
    debit: 'výdaj, výdaje, odchozí, na vrub',
    credit: 'příjem, příjmy, příchozí, ve prospěch',
    balance: 'zůstatek',
    fee: 'poplatek',
    currency: 'měna',
    account: 'účet, účtu, protiúčet',
    identifier: 'číslo, symbol, kód, vs, ks, ss',
  },
  phrases: {
    statement: 'výpis z účtu, výpis',
    invoice: 'daňový doklad',
    opening: 'počáteční zůstatek, předchozí zůstatek',
    closing: 'konečný zůstatek, nový zůstatek',
    total: 'celkem, zůstatek',
    income: 'mzda, příchozí platba',
    refund: 'vrácení, vratka',
    fee: 'poplatek',
    cardRepayment: 'splátka kreditní karty',
    ownAccount: 'spořicí účet',
    cashWithdrawal: 'výběr z bankomatu, výběr hotovosti',
    declined: 'zamítnuto, zrušeno',
  },
  prefixes: 'platba kartou, odchozí platba, příchozí platba, trvalý příkaz, inkaso, nákup',
};
