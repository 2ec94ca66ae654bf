import type { StatementLexicon } from './statement-lexicon';

export const LITHUANIAN: StatementLexicon = {
  titles: {
    merchant: 'gavėjas, gavėjas mokėtojas',
    payer: 'mokėtojas',
    description: 'paaiškinimai, paskirtis, mokėjimo paskirtis',
    debit: 'debetas, išlaidos',
    credit: 'kreditas, pajamos',
    balance: 'likutis',
    currency: 'valiuta',
    type: 'd k',
    account: 'sąskaita, sąskaitos',
  },
  phrases: {
    statement: 'sąskaitos išrašas',
    opening: 'likutis pradžiai, pradinis likutis',
    closing: 'likutis pabaigai, galutinis likutis',
    total: 'apyvarta, iš viso',
    income: 'atlyginimas, darbo užmokestis',
    refund: 'grąžinimas',
    cashWithdrawal: 'grynųjų išėmimas',
  },
  prefixes: 'pirkinys, mokėjimas kortele',
};
