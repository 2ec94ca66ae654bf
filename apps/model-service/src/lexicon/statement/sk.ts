import type { StatementLexicon } from './statement-lexicon';

export const SLOVAK: StatementLexicon = {
  titles: {
    date: 'dátum, dátum zaúčtovania',
    merchant: 'príjemca, partner',
    amount: 'suma, čiastka',
    debit: 'výdavok, výdavky',
    balance: 'zostatok',
  },
  phrases: {
    statement: 'výpis z účtu',
    opening: 'počiatočný zostatok',
    closing: 'konečný zostatok',
    total: 'spolu, zostatok',
    refund: 'vrátenie',
    cashWithdrawal: 'výber z bankomatu',
  },
  prefixes: 'platba kartou, prijatá platba, odoslaná platba',
};
