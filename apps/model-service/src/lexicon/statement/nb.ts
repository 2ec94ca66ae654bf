import type { StatementLexicon } from './statement-lexicon';

export const NORWEGIAN: StatementLexicon = {
  titles: {
    date: 'dato, bokført dato, bokføringsdato, utført dato',
    merchant: 'mottaker',
    payer: 'avsender',
    description: 'forklaring, tittel',
    note: 'melding',
    amount: 'beløp',
    debit: 'ut, ut fra konto, ut av konto, uttak',
    credit: 'inn, inn på konto, innskudd',
  },
  phrases: {
    statement: 'kontoutskrift',
    opening: 'inngående saldo, saldo fra forrige',
    closing: 'utgående saldo',
    income: 'lønn',
    purchase: 'varekjøp',
    refund: 'tilbakebetaling, refusjon',
    ownAccount: 'egne kontoer, egne konti',
    cashWithdrawal: 'minibank',
    pending: 'reservert',
  },
  prefixes: 'varekjøp, avtalegiro, efaktura, vipps, nettgiro',
};
